import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { useModalFocus } from '@/components/core/use-modal-focus';
import { newCompanySchema, type Company, type NewCompany } from '@/domain/contracts/companies';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';

interface CompanySheetProps {
  /** Absent for a new company. */
  company?: Company;
  onSave: (values: NewCompany) => Promise<unknown>;
  onClose: () => void;
}

export function CompanySheet({ company, onSave, onClose }: CompanySheetProps) {
  const { t } = useTranslation();
  const inputRef = useModalFocus();
  const savedName = company?.name ?? '';
  const savedLimitText = String(company?.monthlyLimit ?? '');
  const [name, setName] = useState(savedName);
  const [limitText, setLimitText] = useState(savedLimitText);
  const form = useFormSubmit(
    newCompanySchema,
    { name, monthlyLimit: limitText.trim() || null },
    async (values) => {
      await onSave(values);
      onClose();
      showToast(t('companies.form.saved'));
    },
  );

  return (
    <FormSheet
      form={form}
      hasChanges={name !== savedName || limitText !== savedLimitText}
      title={t(company ? 'companies.form.editTitle' : 'companies.form.newTitle')}
      submitLabel={t(company ? 'common.save' : 'companies.form.create')}
      onClose={onClose}
    >
      <Field
        ref={company ? undefined : inputRef}
        label={t('companies.form.name')}
        value={name}
        error={form.getFieldError('name')}
        onChangeText={setName}
        onSubmitEditing={form.submit}
      />
      <Field
        label={t('companies.form.limit')}
        hint={t('companies.form.limitHint')}
        placeholder={t('companies.limit.none')}
        inputMode="decimal"
        value={limitText}
        error={form.getFieldError('monthlyLimit')}
        onChangeText={setLimitText}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
