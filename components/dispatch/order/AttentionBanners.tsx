import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Column } from '@/components/core/Stack';
import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import { joinDetails } from '@/lib/text';
import { listSearchingTrips } from '@/components/dispatch/actions/order-action';
import { listAttentionItems, type AttentionItem } from '@/components/dispatch/attention';

/** What is wrong with the order and what to do about it. */
export function AttentionBanners({ order }: { order: DispatchOrder }) {
  const { t } = useTranslation();
  const items = listAttentionItems(order);
  const searchingTrips = listSearchingTrips(order);
  const unfilledReason = searchingTrips.find((trip) => trip.unfilledReason)?.unfilledReason;
  if (items.length === 0 && !unfilledReason) return null;

  function getTitle({ code }: AttentionItem): string {
    const carNumbers = order.trips
      .filter((trip) => trip.alerts.some((alert) => alert === code))
      .map((trip) => trip.carNumber);
    return joinDetails([
      t(`dispatch.alerts.${code}.title`),
      order.carCount > 1 &&
        carNumbers.length > 0 &&
        t('dispatch.trip.numberedTitle', { number: carNumbers.join(', ') }),
    ]);
  }

  function getAdvice({ code }: AttentionItem): string {
    const isReview = code === 'awaiting_approval' || code === 'wishes_to_review';
    const reasons = isReview
      ? order.reviewReasons.map((reason) => t(`dispatch.reviewReasons.${reason}`))
      : [];
    return [...reasons, t(`dispatch.alerts.${code}.advice`)].join('. ');
  }

  return (
    <Column gap="sm">
      {items.map((item) => (
        <Banner key={item.code} tone={item.tone} title={getTitle(item)} message={getAdvice(item)} />
      ))}
      {unfilledReason && (
        <Banner
          tone="warning"
          title={t('dispatch.fill.shortfall', { count: searchingTrips.length })}
          message={t(`dispatch.fill.reasons.${unfilledReason}`)}
        />
      )}
    </Column>
  );
}
