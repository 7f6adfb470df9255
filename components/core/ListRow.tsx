import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, type Tone } from '@/constants/theme';
import { CheckMark } from './CheckMark';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tints the icon; `danger` also tints the title. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content at the trailing edge, such as a badge. */
  trailing?: ReactNode;
  /** Controls at the trailing edge, outside the row's own press area. */
  actions?: ReactNode;
  /** Makes the row a radio button. */
  selected?: boolean;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  actions,
  selected,
  chevron,
  onPress,
  disabled,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const isRadio = selected !== undefined;
  const hasChevron = chevron ?? (Boolean(onPress) && !isRadio && !actions);
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={selected ? 'gold' : tone} />)}
      <View style={styles.texts}>
        <Text color={tone === 'danger' ? colors.danger : colors.ink}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={colors.inkMuted}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color={colors.inkSecondary} align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isRadio && <CheckMark round checked={selected} />}
      {hasChevron && <Icon name="chevron-forward" size={16} color={colors.inkMuted} />}
    </>
  );

  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          aria-checked={selected}
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.lg,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
