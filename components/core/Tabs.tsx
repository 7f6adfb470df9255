import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout, radii, space, tones } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  /** The accessible name of the tab list. */
  label: string;
  value: Value;
  options: readonly { value: Value; label: string; count?: number }[];
  onChange: (value: Value) => void;
}

/** Underlined tabs with counts. They scroll sideways when they do not fit. */
export function Tabs<Value extends string>({ label, value, options, onChange }: TabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="tablist" aria-label={label} style={styles.list}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const { ink, fill } = isSelected ? tones.gold : tones.neutral;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text variant="captionStrong" color={ink}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <View style={[styles.count, { backgroundColor: fill }]}>
                  <Text variant="captionStrong" color={ink} tabular style={styles.countText}>
                    {option.count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  list: { flexDirection: 'row' },
  tab: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.gold },
  count: { minWidth: 20, alignItems: 'center', paddingHorizontal: 6, borderRadius: radii.pill },
  countText: { fontSize: 11 },
});
