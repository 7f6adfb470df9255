import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays, getIsoWeekday } from '@/domain/moscow-time';
import type { FieldFrameProps } from './FieldFrame';
import { Select } from './Select';

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;
const WEEKDAY_KEYS = ['1', '2', '3', '4', '5', '6', '7'] as const;

/** Dates are Moscow calendar dates as `YYYY-MM-DD`. */
interface DatePickerProps extends FieldFrameProps {
  value: string | null;
  onChange: (date: string) => void;
  today: string;
  /** The first option. Defaults to `today`. */
  firstDate?: string;
  dayCount: number;
  testID?: string;
}

export function DatePicker({ today, firstDate = today, dayCount, ...props }: DatePickerProps) {
  const { t } = useTranslation();

  const options = useMemo(() => {
    function formatDayName(date: string): string {
      if (date === today) return t('common.today');
      if (date === addCalendarDays(today, 1)) return t('common.tomorrow');
      return t(`catalog.weekdayShort.${WEEKDAY_KEYS[getIsoWeekday(date) - 1] ?? '1'}`);
    }

    return Array.from({ length: dayCount }, (_, index) => {
      const date = addCalendarDays(firstDate, index);
      const [year = '', month, day] = date.split('-');
      const monthName = t(`kit.months.${MONTH_KEYS[Number(month) - 1] ?? 'jan'}`);
      const yearSuffix = today.startsWith(year) ? '' : ` ${year}`;
      return { value: date, label: `${formatDayName(date)}, ${Number(day)} ${monthName}${yearSuffix}` };
    });
  }, [t, today, firstDate, dayCount]);

  return <Select {...props} options={options} />;
}
