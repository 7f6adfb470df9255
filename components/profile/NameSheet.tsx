import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { useModalFocus } from '@/components/core/use-modal-focus';
import { profileChangesSchema } from '@/domain/contracts/profile';
import { useUpdateProfile } from '@/hooks/session';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { showToast } from '@/store/toast';

export function NameSheet({ initialName, onClose }: { initialName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const inputRef = useModalFocus();
  const updateProfile = useUpdateProfile();
  const [name, setName] = useState(initialName);
  const form = useFormSubmit(profileChangesSchema, { name }, async (changes) => {
    await updateProfile.mutateAsync(changes);
    onClose();
    showToast(t('profile.name.saved'));
  });

  return (
    <FormSheet
      form={form}
      hasChanges={name !== initialName}
      title={t('profile.name.edit')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Field
        ref={inputRef}
        label={t('profile.name.label')}
        hint={t('profile.name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        value={name}
        error={form.getFieldError('name')}
        onChangeText={setName}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
