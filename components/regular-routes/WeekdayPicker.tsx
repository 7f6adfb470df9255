import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/core/Chip';
import { Select } from '@/components/core/Select';
import { Column, Row } from '@/components/core/Stack';
import { ALL_WEEKDAYS } from './weekdays';

const PRESETS = { workdays: [1, 2, 3, 4, 5], everyDay: [...ALL_WEEKDAYS], weekends: [6, 7], custom: [] };
const PRESET_NAMES = ['workdays', 'everyDay', 'weekends', 'custom'] as const;

interface WeekdayPickerProps {
  /** ISO weekdays, ascending. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function WeekdayPicker({ value, onChange, error }: WeekdayPickerProps) {
  const { t } = useTranslation();

  function toggleWeekday(toggledWeekday: number) {
    onChange(
      ALL_WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday),
      ),
    );
  }

  return (
    <Column>
      <Select
        label={t('routes.form.weekdays')}
        value={PRESET_NAMES.find((name) => PRESETS[name].join() === value.join()) ?? 'custom'}
        options={PRESET_NAMES.map((name) => ({ value: name, label: t(`routes.form.presets.${name}`) }))}
        error={error}
        onChange={(name) => onChange(PRESETS[name])}
      />
      <Row wrap gap="xs">
        {ALL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={t(`catalog.weekdayShort.${weekday}`)}
            accessibilityLabel={t(`catalog.weekday.${weekday}`)}
            selected={value.includes(weekday)}
            style={styles.weekday}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Five to a row, which puts the weekend on its own row.
  weekday: { width: '18.6%', paddingHorizontal: 0, justifyContent: 'center' },
});
