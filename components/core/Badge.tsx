import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a status dot before the label. */
  dot?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, dot, style, testID }: BadgeProps) {
  const { ink, fill } = tones[tone];
  return (
    // The outer row keeps the badge at its content width in a column without overriding a row's alignment.
    <View style={[styles.container, style]} testID={testID}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        {dot && <View style={[styles.dot, { backgroundColor: ink }]} />}
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="captionStrong" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  dot: { width: 6, height: 6, marginRight: space.xxs, borderRadius: radii.pill },
  label: { flexShrink: 1, fontSize: 12 },
});
