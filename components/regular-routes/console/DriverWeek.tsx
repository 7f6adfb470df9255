import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { QueryState } from '@/components/core/QueryState';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { DriverWeek as Week } from '@/domain/contracts/regular-routes';
import {
  addCalendarDays,
  createMoscowInstant,
  getIsoWeekday,
  getMoscowDate,
  getMoscowTime,
  MINUTE_MS,
  toEpochMs,
} from '@/domain/moscow-time';
import { getRidePeriod } from '@/domain/schedule';
import { useDriverWeek } from '@/hooks/regular-routes';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

const DAYS_PER_WEEK = 7;

function DayRow({ week, date }: { week: Week; date: string }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const routePeriods = week.routes
    .filter((route) => route.weekdays.includes(getIsoWeekday(date)))
    .map((route) => ({
      ...getRidePeriod(createMoscowInstant(date, route.time), route.minutes),
      label: t('routes.number', { number: route.number }),
    }));
  const orderPeriods = week.bookings
    .filter((booking) => getMoscowDate(booking.start) === date)
    .map((booking) => ({
      ...booking,
      label: t('routes.console.orderNumber', { number: booking.orderNumber }),
    }));
  const periods = [...routePeriods, ...orderPeriods].sort(
    (first, second) => toEpochMs(first.start) - toEpochMs(second.start),
  );

  return (
    <Row align="flex-start">
      <Text variant="captionStrong" style={styles.day}>
        {formatDay(date)}
      </Text>
      <Column fill gap="xs">
        {periods.length === 0 && (
          <Text variant="caption" color={colors.inkMuted}>
            {t('routes.console.freeDay')}
          </Text>
        )}
        {periods.map(({ start, end, label }) => (
          <Text key={label} tabular variant="caption" color={colors.gold}>
            {`${getMoscowTime(start)}–${formatTime(end)} · ${label}`}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** The periods for which the driver is booked in the next seven days, the drive to each pickup included. */
export function DriverWeek({ driverId }: { driverId: string }) {
  const today = getMoscowDate(useNow(MINUTE_MS));
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(today, index));
  return (
    <QueryState query={useDriverWeek(driverId)}>
      {(week) => (
        <Card>
          {dates.map((date) => (
            <DayRow key={date} week={week} date={date} />
          ))}
        </Card>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  day: { width: 92 },
});
