import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { showToast } from '@/store/toast';
import { listSearchingTrips, type OrderActionProps } from './order-action';

export function FillDialog({ order, onClose }: OrderActionProps) {
  const { t } = useTranslation();
  const { fillOrder } = useDispatchActions();
  const [count] = useState(listSearchingTrips(order).length);

  async function fillCars() {
    const unfilledCount = listSearchingTrips(await fillOrder(order.id)).length;
    if (unfilledCount === 0) showToast(t('dispatch.fill.done'));
    else
      showToast(t('dispatch.queue.assignedCount', { assigned: count - unfilledCount, total: count }), 'info');
  }

  return (
    <ConfirmDialog
      destructive={false}
      title={t('dispatch.fill.title', { count })}
      message={t('dispatch.fill.message', { count })}
      confirmLabel={t('dispatch.fill.confirm')}
      onConfirm={fillCars}
      onClose={onClose}
    />
  );
}
