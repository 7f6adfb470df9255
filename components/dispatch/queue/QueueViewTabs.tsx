import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/core/Icon';
import { Tabs } from '@/components/core/Tabs';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, tones } from '@/constants/theme';
import { useQueueCounts } from '@/hooks/dispatch-orders';
import { FINISHED_QUEUE_VIEWS, OPEN_QUEUE_VIEWS, type QueueView } from './queue-views';

const FINISHED_VIEW_ICONS = { completed: 'checkmark-done', cancelled: 'close-circle' } as const;

interface QueueViewTabsProps {
  value: QueueView;
  /** One row to swipe instead of a grid, which suits a phone but not a mouse. */
  isScrollable: boolean;
  onChange: (view: QueueView) => void;
}

export function QueueViewTabs({ value, isScrollable, onChange }: QueueViewTabsProps) {
  const { t } = useTranslation();
  const counts = useQueueCounts().data;
  const label = t('dispatch.queue.viewLabel');
  const options: { value: QueueView; label: string; count?: number; icon?: IconName }[] = [
    ...OPEN_QUEUE_VIEWS.map((view) => ({ value: view, count: counts?.[view] })),
    ...FINISHED_QUEUE_VIEWS.map((view) => ({ value: view, icon: FINISHED_VIEW_ICONS[view] })),
  ].map((option) => ({ ...option, label: t(`dispatch.queue.views.${option.value}`) }));
  if (isScrollable) return <Tabs label={label} value={value} options={options} onChange={onChange} />;

  return (
    <View role="tablist" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const labelColor = isSelected ? colors.gold : colors.inkMuted;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text variant="caption" color={labelColor} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
            <View style={styles.figure}>
              {option.icon ? (
                <Icon name={option.icon} size={18} color={labelColor} />
              ) : (
                <Text variant="heading" color={option.count && !isSelected ? colors.ink : labelColor} tabular>
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '25%',
    minHeight: 50,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: tones.gold.line, backgroundColor: tones.gold.fill },
  figure: { minHeight: 24, justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: 14 },
});
