import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/store/toast';
import { describeClass } from '../order-text';
import { useColumnCount } from '../use-column-count';

export function OrderHeader({ order, onClose }: { order?: DispatchOrder; onClose: () => void }) {
  const { t } = useTranslation();
  const isStacked = useColumnCount() === 1;
  const trackingUrl = order?.trackingUrl;

  async function copyTrackingUrl(url: string) {
    if (await setStringAsync(url)) showToast(t('dispatch.order.trackingLinkCopied'));
    else showToast(url, 'info');
  }

  return (
    <Header
      title={order ? t('dispatch.order.title', { number: order.number }) : t('dispatch.order.label')}
      subtitle={order && joinDetails([describeClass(t, order), t(`catalog.orderState.${order.state}`)])}
      onBack={isStacked ? onClose : undefined}
      actions={
        <>
          {trackingUrl ? (
            <IconButton
              icon="link"
              label={t('dispatch.order.copyTrackingLink')}
              onPress={() => void copyTrackingUrl(trackingUrl)}
            />
          ) : null}
          {!isStacked && <IconButton icon="close" label={t('dispatch.order.close')} onPress={onClose} />}
        </>
      }
    />
  );
}
