import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, layout, radii, space, tones } from '@/constants/theme';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: 'home' },
  { routeName: 'trips', labelKey: 'common.tabs.trips', icon: 'time' },
  { routeName: 'profile', labelKey: 'common.tabs.profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? colors.gold : colors.inkMuted;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? `${icon}-filled` : icon} color={color} />
              </View>
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm, borderRadius: radii.md },
  indicator: {
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: tones.gold.fill },
  label: { fontSize: 12, lineHeight: 16 },
});
