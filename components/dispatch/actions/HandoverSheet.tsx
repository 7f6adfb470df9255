import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { handoverRequestSchema } from '@/domain/contracts/driver';
import type { Handover } from '@/domain/contracts/order';
import { findWish } from '@/domain/wishes';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';
import { describeTrip } from '../order-text';
import type { TripActionProps } from './order-action';

const OUTCOMES: Handover['outcome'][] = ['handed_over', 'nobody_came'];

export function HandoverSheet({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  const { recordHandover } = useDispatchActions();
  const [outcome, setOutcome] = useState<Handover['outcome']>('handed_over');
  const [recipientName, setRecipientName] = useState(findWish(order.wishes, 'nanny')?.guardianName ?? '');
  const form = useFormSubmit(handoverRequestSchema, { outcome, recipientName }, async (handover) => {
    await recordHandover(trip.id, handover);
    onClose();
    showToast(t('dispatch.handover.done'));
  });

  return (
    <FormSheet
      form={form}
      title={t('dispatch.handover.title')}
      subtitle={describeTrip(t, order, trip)}
      submitLabel={t('dispatch.handover.save')}
      onClose={onClose}
    >
      <Banner message={t('dispatch.handover.message')} />
      <SegmentedControl
        label={t('dispatch.handover.title')}
        value={outcome}
        options={OUTCOMES.map((value) => ({ value, label: t(`dispatch.handover.outcomes.${value}`) }))}
        onChange={setOutcome}
      />
      {outcome === 'handed_over' && (
        <Field
          label={t('dispatch.handover.recipient')}
          autoCapitalize="words"
          value={recipientName}
          error={form.getFieldError('recipientName')}
          onChangeText={setRecipientName}
        />
      )}
    </FormSheet>
  );
}
