import { useTranslation } from 'react-i18next';
import { OrderWishesSheet } from '@/components/wishes/OrderWishesSheet';
import type { WishRequest } from '@/domain/contracts/wish';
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
    <OrderWishesSheet order={order} pastDrivers={caller?.pastDrivers} onSave={saveWishes} onClose={onClose} />
  );
}
