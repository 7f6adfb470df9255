import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { cancelRequestSchema } from '@/domain/contracts/dispatch';
import type { DispatchTrip } from '@/domain/contracts/dispatch-order';
import { DISPATCH_CANCEL_REASONS, type CancelReason } from '@/domain/enums';
import { isBeforeBoarding } from '@/domain/trip-state';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';
import type { OrderActionProps } from './order-action';

/** Cancels `trip` if it is given, and otherwise declines or cancels the whole order. */
export function CancelSheet({ order, trip, onClose }: OrderActionProps & { trip?: DispatchTrip }) {
  const { t } = useTranslation();
  const { cancelOrder, cancelTrip } = useDispatchActions();
  const [orderScope] = useState<'decline' | 'order'>(order.state === 'needs_dispatch' ? 'decline' : 'order');
  const [trips] = useState(trip ? [trip] : order.trips.filter(({ state }) => isBeforeBoarding(state)));
  const scope = trip ? 'trip' : orderScope;
  const [reason, setReason] = useState<CancelReason>(scope === 'decline' ? 'declined' : 'passenger_request');
  const [comment, setComment] = useState('');
  const hasArrivedCar = trips.some(({ state }) => state === 'arrived');
  const reasons = DISPATCH_CANCEL_REASONS.filter((candidate) => candidate !== 'no_show' || hasArrivedCar);

  const form = useFormSubmit(cancelRequestSchema, { reason, comment }, async (cancellation) => {
    await (trip ? cancelTrip(trip.id, cancellation) : cancelOrder(order.id, cancellation));
    onClose();
    showToast(t(`dispatch.cancel.${scope}.done`));
  });

  return (
    <FormSheet
      destructive
      form={form}
      hasChanges={comment !== ''}
      title={t(`dispatch.cancel.${scope}.title`, { number: trip?.carNumber ?? order.number })}
      subtitle={t('dispatch.cancel.message', { count: trips.length })}
      submitLabel={t(`dispatch.cancel.${scope}.confirm`)}
      onClose={onClose}
    >
      <ListGroup title={t('dispatch.cancel.reason')}>
        {reasons.map((option) => (
          <ListRow
            key={option}
            title={t(`dispatch.cancel.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
      <Field
        label={t('dispatch.cancel.comment')}
        value={comment}
        error={form.getFieldError('comment')}
        onChangeText={setComment}
      />
    </FormSheet>
  );
}
