import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { ReceiptLines } from '@/components/trips/ReceiptLines';
import { colors } from '@/constants/theme';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import type { WishRequest } from '@/domain/contracts/wish';
import { itemizeEstimate } from '@/domain/fare';
import { multiplyMoney } from '@/domain/money';
import { getReviewReasons } from '@/domain/order-state';
import { useFormat } from '@/hooks/use-format';

interface EstimateSectionProps {
  estimate: number;
  tariff: BookedTariff;
  wishes: readonly WishRequest[];
  carCount: number;
  isDelivery: boolean;
  isInServiceArea: boolean;
}

export const EstimateSection = memo(function EstimateSection({
  estimate,
  tariff,
  wishes,
  carCount,
  isDelivery,
  isInServiceArea,
}: EstimateSectionProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormat();
  const reviewReasons = getReviewReasons({ carCount, isInServiceArea, wishes });
  return (
    <Section title={t('booking.price.title')}>
      <Card>
        <ReceiptLines
          lines={itemizeEstimate(estimate, wishes, tariff.wishSurcharges)}
          total={estimate}
          isDelivery={isDelivery}
          totalLabel={t(carCount > 1 ? 'booking.price.perCar' : 'booking.price.total')}
        />
        {carCount > 1 && (
          <Text variant="bodyStrong" color={colors.gold}>
            {`${t('booking.carCount', { count: carCount })} × ${formatMoney(estimate)} = ${formatMoney(multiplyMoney(estimate, carCount))}`}
          </Text>
        )}
        <Text variant="caption" color={colors.inkMuted}>
          {t('booking.price.waiting', {
            duration: formatDuration(tariff.freeWaitingMinutes),
            price: formatMoney(tariff.perMin),
          })}
        </Text>
      </Card>
      {reviewReasons.length > 0 && (
        <Banner
          icon="headset"
          title={t('booking.review.title')}
          message={reviewReasons.map((reason) => t(`booking.review.${reason}`)).join(' ')}
        />
      )}
    </Section>
  );
});
