import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { DatePicker } from '@/components/core/DatePicker';
import { FieldError } from '@/components/core/FieldError';
import { Icon } from '@/components/core/Icon';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { TimePicker } from '@/components/core/TimePicker';
import { colors } from '@/constants/theme';
import { createMoscowInstant, getMoscowDate, getMoscowTime, MINUTE_MS } from '@/domain/moscow-time';
import { MAX_PREORDER_DAYS } from '@/domain/schedule';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { getDefaultPickupTime } from './pickup-time';

interface PickupTimePickerProps {
  /** An ISO 8601 instant, or null for an immediate order. */
  value: string | null;
  onChange: (value: string | null) => void;
  error?: string;
  /** Disables the immediate option, for a route outside the service area. */
  preorderOnly?: boolean;
}

export const PickupTimePicker = memo(function PickupTimePicker({
  value,
  onChange,
  error,
  preorderOnly,
}: PickupTimePickerProps) {
  const { t } = useTranslation();
  const { isMoscowTimeZone } = useFormat();
  const now = useNow(MINUTE_MS);
  const setMoscowDateTime = (date: string, time: string) =>
    onChange(createMoscowInstant(date, time).toISOString());

  return (
    <Column>
      <SegmentedControl
        label={t('booking.time.title')}
        value={value === null ? 'now' : 'preorder'}
        options={[
          { value: 'now', label: t('booking.time.now'), icon: 'flash', disabled: preorderOnly },
          { value: 'preorder', label: t('booking.time.preorder'), icon: 'calendar' },
        ]}
        onChange={(mode) => onChange(mode === 'now' ? null : (value ?? getDefaultPickupTime(now)))}
      />
      {preorderOnly && <Banner icon="map" message={t('booking.time.outOfArea')} />}
      {value !== null && (
        <>
          <DatePicker
            label={t('booking.time.date')}
            value={getMoscowDate(value)}
            today={getMoscowDate(now)}
            dayCount={MAX_PREORDER_DAYS + 1}
            onChange={(date) => setMoscowDateTime(date, getMoscowTime(value))}
          />
          <TimePicker
            hideLabel
            label={t('booking.time.time')}
            value={getMoscowTime(value)}
            onChange={(time) => setMoscowDateTime(getMoscowDate(value), time)}
          />
        </>
      )}
      <FieldError message={error} />
      {value !== null && !isMoscowTimeZone && (
        <Row gap="xs">
          <Icon name="globe" size={16} color={colors.link} />
          <Text variant="caption" color={colors.link}>
            {t('booking.time.moscowTime')}
          </Text>
        </Row>
      )}
    </Column>
  );
});
