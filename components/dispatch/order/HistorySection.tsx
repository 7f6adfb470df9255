import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, radii } from '@/constants/theme';
import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import type { OrderEvent } from '@/domain/contracts/order-event';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';

const COLLAPSED_EVENT_COUNT = 6;

function joinChange(previousValue: string | undefined, value: string | undefined): string {
  return [previousValue, value].filter(Boolean).join(' → ');
}

function EventRow({ event, carNumber }: { event: OrderEvent; carNumber?: number }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const { details, actorRole } = event;
  const formatAmount = (amount?: number) => (amount === undefined ? undefined : formatMoney(amount));
  const detailsText = joinDetails([
    joinChange(details.previousDriverName, details.driverName),
    details.nannyName,
    details.estimate !== details.previousEstimate &&
      joinChange(formatAmount(details.previousEstimate), formatAmount(details.estimate)),
    details.scheduledAt === null
      ? t('dispatch.queue.immediate')
      : details.scheduledAt && formatDateTime(details.scheduledAt),
    details.paymentKind && t(`catalog.paymentKind.${details.paymentKind}`),
    details.cancelReason && t(`dispatch.cancel.reasons.${details.cancelReason}`),
    details.correctionReason && t(`dispatch.correction.reasons.${details.correctionReason}`),
    formatAmount(details.amount),
    details.comment,
  ]);
  const actorText = actorRole
    ? [t(`dispatch.history.roles.${actorRole}`), event.actorName].join(' ')
    : t('dispatch.history.system');

  return (
    <Row align="flex-start">
      <View style={styles.dot} />
      <Column fill gap="xxs">
        <Text variant="captionStrong">
          {joinDetails([
            t(`dispatch.history.events.${event.type}`),
            carNumber !== undefined && t('dispatch.trip.numberedTitle', { number: carNumber }),
          ])}
        </Text>
        {detailsText ? (
          <Text variant="caption" color={colors.inkSecondary}>
            {detailsText}
          </Text>
        ) : null}
        <Text variant="caption" color={colors.inkMuted}>
          {joinDetails([formatDateTime(event.createdAt), actorText])}
        </Text>
      </Column>
    </Row>
  );
}

/** Who did what, newest first. */
export function HistorySection({ order }: { order: DispatchOrder }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = [...order.events].sort((first, second) => second.id - first.id);
  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  const getCarNumber = ({ tripId }: OrderEvent) =>
    order.carCount > 1 ? order.trips.find((trip) => trip.id === tripId)?.carNumber : undefined;

  return (
    <Section title={t('dispatch.history.title')}>
      <Card>
        {shownEvents.map((event) => (
          <EventRow key={event.id} event={event} carNumber={getCarNumber(event)} />
        ))}
        {shownEvents.length < events.length && (
          <Button
            size="small"
            variant="ghost"
            label={t('dispatch.history.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, marginTop: 6, borderRadius: radii.pill, backgroundColor: colors.lineControl },
});
