import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, space, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  count?: number;
  /** Omit for a chip that runs an action. */
  selected?: boolean;
  /** The role of a selectable chip. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({
  label,
  icon,
  count,
  selected,
  role = 'checkbox',
  accessibilityLabel,
  style,
  ...props
}: ChipProps) {
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : role}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={selected ? colors.gold : colors.link} />}
      <Text
        variant="captionStrong"
        color={selected ? colors.gold : colors.ink}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="captionStrong" color={selected ? colors.gold : colors.inkMuted} tabular>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.gold, backgroundColor: tones.gold.fill },
  label: { flexShrink: 1 },
});
