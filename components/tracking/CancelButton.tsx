import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import type { Order, Trip } from '@/domain/contracts/order';
import { isBeforeBoarding } from '@/domain/trip-state';
import { useCancelOrder } from '@/hooks/orders';
import { useErrorText } from '@/hooks/use-error-text';

function getCancelScope(order: Order, trip?: Trip) {
  if (trip) return 'car';
  if (order.trips.some(({ state }) => state === 'on_trip' || state === 'done')) return 'remaining';
  return order.trips.length > 1 ? 'all' : 'order';
}

/** Cancels `trip`, or every car of the order that has not picked up yet. */
export function CancelButton({ order, trip }: { order: Order; trip?: Trip }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useCancelOrder(order.id);
  const scope = getCancelScope(order, trip);
  const canCancel = (trip ? [trip] : order.trips).some(({ state }) => isBeforeBoarding(state));

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      {canCancel && (
        <Button
          label={t(`tracking.cancel.${scope}.action`)}
          icon="close"
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        visible={isConfirming}
        title={t(`tracking.cancel.${scope}.title`, { number: trip?.carNumber })}
        message={t(`tracking.cancel.${scope}.message`)}
        confirmLabel={t('tracking.cancel.confirm')}
        cancelLabel={t('tracking.cancel.keep')}
        destructive
        loading={isPending}
        error={error && getErrorText(error)}
        onConfirm={() => mutate(trip?.id ?? null, { onSuccess: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
