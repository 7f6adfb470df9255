import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Row } from '@/components/core/Stack';
import { Stars } from '@/components/core/Stars';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Order, Trip } from '@/domain/contracts/order';
import { canEditFeedback } from '@/domain/feedback';
import { MINUTE_MS } from '@/domain/moscow-time';
import { useNow } from '@/hooks/use-now';

export function TripRating({ order, trip: { id, feedback } }: { order: Order; trip: Trip }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const openFeedback = () =>
    router.push({ pathname: '/feedback', params: { tripId: id, orderId: order.id } });

  if (!feedback) {
    return (
      <Button
        label={t(order.class === 'delivery' ? 'trips.feedback.rateDelivery' : 'trips.feedback.rate')}
        icon="star"
        onPress={openFeedback}
      />
    );
  }
  return (
    <Card testID="trip-rating">
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{t('trips.feedback.given')}</Text>
        <Stars value={feedback.stars} size={18} />
      </Row>
      {feedback.comment ? <Text color={colors.inkSecondary}>{feedback.comment}</Text> : null}
      {canEditFeedback(feedback, now) && (
        <Button label={t('trips.feedback.edit')} variant="secondary" size="small" onPress={openFeedback} />
      )}
    </Card>
  );
}
