import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, shadows, space, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ink: colors.onCobalt, fill: colors.cobalt, line: colors.cobalt },
  secondary: { ...tones.neutral, ink: colors.ink },
  ghost: { ink: colors.link, fill: colors.transparent, line: colors.transparent },
  danger: tones.danger,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shown at the trailing edge, such as a total. */
  detail?: string;
  /** Shows a spinner and ignores presses while keeping keyboard focus. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  detail,
  loading,
  disabled,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps) {
  const { ink, fill, line } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      testID={testID}
      style={[
        styles.button,
        isLarge && styles.large,
        isLarge && variant === 'primary' && !disabled && styles.glow,
        { backgroundColor: fill, borderColor: line },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size="small" color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        color={ink}
        align={detail ? 'left' : 'center'}
        style={detail ? styles.leadingLabel : styles.label}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="heading" color={ink} tabular>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  large: { minHeight: layout.controlHeight, paddingHorizontal: space.xl },
  glow: { boxShadow: shadows.action },
  label: { flexShrink: 1 },
  leadingLabel: { flex: 1 },
});
