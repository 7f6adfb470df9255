import { useTranslation } from 'react-i18next';
import { WishesSheet } from '@/components/wishes/WishesSheet';
import type { WishRequest } from '@/domain/contracts/wish';
import { repriceForWishes } from '@/domain/fare';
import { useCaller } from '@/hooks/callers';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { showToast } from '@/store/toast';
import type { OrderActionProps } from './order-action';

export function EditWishesSheet({ order, onClose }: OrderActionProps) {
  const { t } = useTranslation();
  const { replaceWishes } = useDispatchActions();
  const caller = useCaller(order.passenger?.phone).data;

  async function saveWishes(wishes: WishRequest[]) {
    await replaceWishes(order.id, { wishes });
    showToast(t('dispatch.order.saved'));
  }

  return (
    <WishesSheet
      visible
      wishes={order.wishes}
      serviceClass={order.class}
      tariff={order.tariff}
      carCount={order.trips.filter((trip) => trip.state !== 'cancelled').length}
      pastDrivers={caller?.pastDrivers}
      getEstimate={(wishes) => repriceForWishes(order, wishes)}
      onSave={saveWishes}
      onClose={onClose}
    />
  );
}
