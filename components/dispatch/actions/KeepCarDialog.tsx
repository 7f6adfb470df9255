import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { showToast } from '@/store/toast';
import { describeUnmetWishes } from '../order-text';
import type { TripActionProps } from './order-action';

/** Overrides the wishes that the assigned car cannot meet. */
export function KeepCarDialog({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  const { assignDriver } = useDispatchActions();
  const unmetTexts = describeUnmetWishes(t, order, trip.unmetWishIds).map(({ text }) => text);

  async function keepCar() {
    if (!trip.driverId) return;
    await assignDriver(trip.id, {
      driverId: trip.driverId,
      replaces: trip.driverId,
      overriddenWishIds: trip.unmetWishIds,
    });
    showToast(t('dispatch.keepCar.done'));
  }

  return (
    <ConfirmDialog
      destructive={false}
      title={t('dispatch.keepCar.title')}
      message={[...unmetTexts, t('dispatch.keepCar.message')].join('. ')}
      confirmLabel={t('dispatch.trip.override')}
      onConfirm={keepCar}
      onClose={onClose}
    />
  );
}
