import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { FieldError } from './FieldError';
import { Select } from './Select';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MINUTE_STEP = 5;

function createOptions(count: number, step: number) {
  return Array.from({ length: count }, (_, index) => {
    const digits = String(index * step).padStart(2, '0');
    return { value: digits, label: digits };
  });
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(60 / MINUTE_STEP, MINUTE_STEP);

interface TimePickerProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** A 24-hour time as `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  error?: string | null;
}

export function TimePicker({ label, hideLabel, value, onChange, error }: TimePickerProps) {
  const { t } = useTranslation();
  const [hour = '00', minute = '00'] = value.split(':');
  return (
    <Column role="group" aria-label={label} gap="sm">
      {!hideLabel && (
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
      )}
      <Row gap="sm">
        <Select
          label={t('kit.hour')}
          value={hour}
          options={HOUR_OPTIONS}
          onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
          style={styles.select}
        />
        <Select
          label={t('kit.minute')}
          value={minute}
          placeholder={minute}
          options={MINUTE_OPTIONS}
          onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
          style={styles.select}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.xs },
  select: { flex: 1 },
});
