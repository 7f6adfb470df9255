import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { useModalFocus } from '@/components/core/use-modal-focus';
import { newPaymentMethodSchema } from '@/domain/contracts/payment-methods';
import { useAddPaymentMethod } from '@/hooks/payment-methods';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';

export function AddCardSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const inputRef = useModalFocus();
  const addPaymentMethod = useAddPaymentMethod();
  const [cardLast4, setCardLast4] = useState('');
  const form = useFormSubmit(newPaymentMethodSchema, { kind: 'card', cardLast4 }, async (request) => {
    await addPaymentMethod.mutateAsync(request);
    onClose();
    showToast(t('profile.payment.cardAdded'));
  });

  return (
    <FormSheet
      form={form}
      title={t('profile.payment.addCard')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {/* No maxLength: it would cut a pasted card number to its first four digits. */}
      <Field
        ref={inputRef}
        icon="card"
        label={t('profile.payment.cardDigits')}
        hint={t('profile.payment.cardHint')}
        inputMode="numeric"
        autoComplete="off"
        value={cardLast4}
        error={form.getFieldError('cardLast4')}
        onChangeText={setCardLast4}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
