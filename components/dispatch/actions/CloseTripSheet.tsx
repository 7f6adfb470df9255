import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { dispatchEndpoints } from '@/domain/contracts/dispatch';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';
import { describeTrip } from '../order-text';
import type { TripActionProps } from './order-action';

const closeRequestSchema = dispatchEndpoints['POST /dispatch/trips/:id/close'].body;

export function CloseTripSheet({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  const { closeTrip } = useDispatchActions();
  const [comment, setComment] = useState('');
  const form = useFormSubmit(closeRequestSchema, { comment }, async (request) => {
    await closeTrip(trip.id, request);
    onClose();
    showToast(t('dispatch.closeTrip.done'));
  });

  return (
    <FormSheet
      form={form}
      hasChanges={comment !== ''}
      title={t('dispatch.closeTrip.title')}
      subtitle={describeTrip(t, order, trip)}
      submitLabel={t('dispatch.closeTrip.confirm')}
      onClose={onClose}
    >
      <Banner tone="warning" message={t('dispatch.closeTrip.message')} />
      <Field
        label={t('dispatch.closeTrip.comment')}
        value={comment}
        error={form.getFieldError('comment')}
        onChangeText={setComment}
      />
    </FormSheet>
  );
}
