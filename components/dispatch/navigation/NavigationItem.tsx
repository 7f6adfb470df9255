import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from '@/components/core/CountBadge';
import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';

interface NavigationItemProps {
  label: string;
  icon: IconName;
  count: number;
  isActive: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function NavigationItem({ label, icon, count, isActive, onPress, style }: NavigationItemProps) {
  const { t } = useTranslation();
  const color = isActive ? colors.gold : colors.inkMuted;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t('dispatch.navigation.withCount', { section: label, total: count }) : label}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={icon} size={20} color={color} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radii.md,
  },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeIndicator: { backgroundColor: tones.gold.fill },
  count: { position: 'absolute', top: -4, left: 34 },
  label: { fontSize: 11, lineHeight: 14 },
});
