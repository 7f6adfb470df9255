import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Chip } from '@/components/core/Chip';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { Row } from '@/components/core/Stack';
import { fareCorrectionSchema, type FareCorrection } from '@/domain/contracts/dispatch';
import { FARE_CORRECTION_REASONS } from '@/domain/enums';
import { parseMoney, sumMoney } from '@/domain/money';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { hasErrorCode } from '@/lib/api-error';
import { showToast } from '@/store/toast';
import { DetailRow } from '../DetailRow';
import { describeTrip } from '../order-text';
import type { TripActionProps } from './order-action';

/** A phone's decimal keypad has no minus key, so a discount is negative however it is typed. */
function parseSignedAmount(text: string, reason: FareCorrection['reason']): number | null {
  const amount = parseMoney(text);
  return amount !== null && reason === 'discount' ? -Math.abs(amount) : amount;
}

export function FareCorrectionSheet({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { correctFare } = useDispatchActions();
  const [reason, setReason] = useState<FareCorrection['reason']>('toll');
  const [amountText, setAmountText] = useState('');
  const [comment, setComment] = useState('');
  const amount = parseSignedAmount(amountText, reason);
  const currentFare = trip.fare ?? 0;

  async function saveCorrection(correction: FareCorrection) {
    try {
      await correctFare(trip.id, correction);
      showToast(t('dispatch.correction.done'));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_state')) throw error;
      // An earlier attempt may have been applied, so the dispatcher must see the receipt before retrying.
      showToast(t('dispatch.correction.fareChanged'), 'danger');
    }
    onClose();
  }
  const form = useFormSubmit(
    fareCorrectionSchema,
    { reason, amount: amount ?? amountText, comment, currentFare },
    saveCorrection,
  );

  return (
    <FormSheet
      form={form}
      hasChanges={amountText !== '' || comment !== ''}
      title={t('dispatch.trip.correctFare')}
      subtitle={describeTrip(t, order, trip)}
      submitLabel={t('dispatch.correction.save')}
      onClose={onClose}
    >
      <Row wrap gap="sm" role="radiogroup" aria-label={t('dispatch.correction.reason')}>
        {FARE_CORRECTION_REASONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`dispatch.correction.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Row>
      <Field
        label={t('dispatch.correction.amount')}
        hint={reason === 'discount' ? undefined : t('dispatch.correction.amountHint')}
        inputMode="decimal"
        value={amountText}
        error={form.getFieldError('amount')}
        onChangeText={setAmountText}
      />
      <Field
        label={t('dispatch.correction.comment')}
        value={comment}
        error={form.getFieldError('comment')}
        onChangeText={setComment}
      />
      <Card>
        <DetailRow label={t('dispatch.correction.currentFare')} value={formatMoney(currentFare)} />
        <DetailRow
          isTotal
          label={t('dispatch.correction.newFare')}
          value={formatMoney(sumMoney([currentFare, amount ?? 0]))}
        />
      </Card>
    </FormSheet>
  );
}
