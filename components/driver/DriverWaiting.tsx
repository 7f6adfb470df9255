import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { WaitingMeter } from '@/components/tracking/WaitingMeter';
import type { DriverTrip } from '@/domain/contracts/driver';

export function DriverWaiting({ trip: { order, waitingStartedAt } }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  if (waitingStartedAt) return <WaitingMeter tariff={order.tariff} startedAt={waitingStartedAt} />;
  return (
    <Banner
      icon="timer"
      title={t('driver.waiting.notStartedTitle')}
      message={t('driver.waiting.notStartedMessage')}
    />
  );
}
