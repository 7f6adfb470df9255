import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { dismissRefusal, useTripActionRefusals, type TripActionRefusal } from '@/store/trip-actions';

/** Tells the driver which queued taps the server refused, until dismissed. */
export function RefusalBanners() {
  const { t } = useTranslation();
  const { refusals } = useTripActionRefusals();

  function getMessage({ code }: TripActionRefusal): string {
    if (code === 'trip_cancelled') return t('driver.refusal.cancelled');
    return code === 'not_found' ? t('driver.refusal.reassigned') : t(`errors.codes.${code}`);
  }

  return refusals.map((refusal) => (
    <Banner
      key={refusal.orderNumber}
      tone="danger"
      title={t('driver.refusal.title', { number: refusal.orderNumber })}
      message={getMessage(refusal)}
      action={{ label: t('driver.acknowledge'), onPress: () => dismissRefusal(refusal.orderNumber) }}
    />
  ));
}
