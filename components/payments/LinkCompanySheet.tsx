import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { useModalFocus } from '@/components/core/use-modal-focus';
import { newPaymentMethodSchema } from '@/domain/contracts/payment-methods';
import { useAddPaymentMethod } from '@/hooks/payment-methods';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';

export function LinkCompanySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const inputRef = useModalFocus();
  const addPaymentMethod = useAddPaymentMethod();
  const [companyCode, setCompanyCode] = useState('');
  const form = useFormSubmit(newPaymentMethodSchema, { kind: 'corporate', companyCode }, async (request) => {
    const method = await addPaymentMethod.mutateAsync(request);
    onClose();
    showToast(t('profile.payment.companyLinked', { name: method.companyName }));
  });

  return (
    <FormSheet
      form={form}
      title={t('profile.payment.linkCompany')}
      submitLabel={t('profile.payment.link')}
      onClose={onClose}
    >
      <Field
        ref={inputRef}
        icon="briefcase"
        label={t('profile.payment.companyCode')}
        hint={t('profile.payment.companyCodeHint')}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={companyCode}
        error={form.getFieldError('companyCode')}
        onChangeText={setCompanyCode}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
