import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, shadows } from '@/constants/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is opaque, for use over a map. */
  variant?: 'filled' | 'plain' | 'floating' | 'primary';
  color?: string;
  badgeCount?: number;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = colors.ink,
  badgeCount = 0,
  loading,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.control },
  plain: { backgroundColor: colors.transparent },
  primary: { backgroundColor: colors.cobalt },
  floating: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    boxShadow: shadows.floating,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
});
