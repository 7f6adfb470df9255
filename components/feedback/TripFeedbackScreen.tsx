import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { Banner } from '@/components/core/Banner';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Header, navigateBack } from '@/components/core/Header';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Column } from '@/components/core/Stack';
import { Stars } from '@/components/core/Stars';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Trip } from '@/domain/contracts/order';
import { canEditFeedback, getFeedbackEditDeadline } from '@/domain/feedback';
import { MINUTE_MS } from '@/domain/moscow-time';
import { useSaveTripFeedback } from '@/hooks/feedback';
import { useOrder } from '@/hooks/orders';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { FeedbackForm } from './FeedbackForm';

function RatedDriver({ trip }: { trip: Trip }) {
  return (
    <Column align="center" gap="sm">
      <Avatar name={trip.driver?.name ?? null} size={64} />
      <Column align="center" gap="xxs">
        <Text variant="bodyStrong" align="center">
          {trip.driver?.name}
        </Text>
        <Text variant="caption" color={colors.inkMuted} align="center">
          {trip.car}
        </Text>
      </Column>
    </Column>
  );
}

function TripFeedback({ trip, header }: { trip: Trip; header: ReactNode }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const now = useNow(MINUTE_MS);
  const saveFeedback = useSaveTripFeedback(trip);
  const { feedback } = trip;

  if (feedback && !canEditFeedback(feedback, now)) {
    return (
      <Screen header={header}>
        <Card>
          <Column align="center">
            <RatedDriver trip={trip} />
            <Stars value={feedback.stars} size={28} />
            {feedback.comment ? (
              <Text color={colors.inkSecondary} align="center">
                {feedback.comment}
              </Text>
            ) : null}
          </Column>
        </Card>
        <Banner icon="lock-closed" message={t('profile.feedback.locked')} />
      </Screen>
    );
  }

  const deadline = feedback && getFeedbackEditDeadline(feedback);
  return (
    <FeedbackForm
      header={header}
      subject={<RatedDriver trip={trip} />}
      question={t('profile.feedback.tripQuestion')}
      hint={
        deadline
          ? t('profile.feedback.editDeadline', { time: formatTime(deadline), date: formatDate(deadline) })
          : t('profile.feedback.editWindow')
      }
      draftKey={`trip-feedback-${trip.id}`}
      savedFeedback={feedback}
      onSend={saveFeedback.mutateAsync}
      onSent={() => navigateBack(`/orders/${trip.orderId}`)}
    />
  );
}

export function TripFeedbackScreen({ orderId, tripId }: { orderId: string; tripId: string }) {
  const { t } = useTranslation();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const trip = order?.trips.find(({ id }) => id === tripId);
  const header = (
    <Header
      title={t('profile.feedback.tripTitle')}
      subtitle={order && t('profile.feedback.order', { number: order.number })}
      backTo={`/orders/${orderId}`}
    />
  );

  if (trip?.state === 'done') return <TripFeedback trip={trip} header={header} />;
  return (
    <Screen header={header}>
      <QueryState query={orderQuery}>
        {() => (
          <EmptyState
            icon="star"
            title={t('profile.feedback.unavailableTitle')}
            message={t('profile.feedback.unavailableMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
