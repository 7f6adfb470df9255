import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Divider } from '@/components/core/Divider';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors, radii, space, tones } from '@/constants/theme';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { createMoscowInstant, getMoscowDate, MINUTE_MS } from '@/domain/moscow-time';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { ALL_WEEKDAYS } from './weekdays';

const STATUS_TONES = {
  new: 'info',
  active: 'success',
  paused: 'warning',
  declined: 'danger',
  ended: 'neutral',
} as const;

function WeekdayStrip({ weekdays }: { weekdays: number[] }) {
  const { t } = useTranslation();
  const names = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    t(`catalog.weekday.${weekday}`),
  );
  return (
    <Row accessible role="img" aria-label={names.join(', ')} gap="xs">
      {ALL_WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <View key={weekday} style={[styles.weekday, isSelected && styles.selectedWeekday]}>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? colors.gold : colors.inkMuted}
              maxFontSizeMultiplier={1.2}
            >
              {t(`catalog.weekdayShort.${weekday}`)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

/** The schedule, addresses, class and price of a route. The caller wraps it in a card. */
export function RouteOverview({ route }: { route: RouteRequest }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormat();
  const today = getMoscowDate(useNow(MINUTE_MS));
  const isPaused = route.state === 'active' && route.pause !== null && route.pause.startDate <= today;
  const status = isPaused ? 'paused' : route.state;

  return (
    <>
      <Row wrap justify="space-between">
        <Text tabular variant="title">
          {formatTime(createMoscowInstant(today, route.time))}
        </Text>
        <Badge dot testID="route-state" tone={STATUS_TONES[status]} label={t(`routes.states.${status}`)} />
      </Row>
      <WeekdayStrip weekdays={route.weekdays} />
      <RouteSummary origin={route.origin} destination={route.dest} />
      <Divider />
      <Row>
        <CarIllustration serviceClass={route.class} width={84} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t(`catalog.class.${route.class}`)}</Text>
          <Text variant="captionStrong" color={colors.gold}>
            {t('routes.perRide', { price: formatMoney(route.estimate) })}
          </Text>
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flex: 1,
    maxWidth: 48,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  selectedWeekday: { backgroundColor: tones.gold.fill },
});
