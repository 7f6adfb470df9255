import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { Header } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { SignOutButton } from '@/components/support/SignOutButton';
import { useUpdateProfile } from '@/hooks/session';
import { useErrorText } from '@/hooks/use-error-text';
import { StepIntro } from './StepIntro';

export function NameScreen() {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const updateProfile = useUpdateProfile();
  const [name, setName] = useState('');

  function handleChange(text: string) {
    setName(text);
    if (updateProfile.isError) updateProfile.reset();
  }

  function handleSubmit() {
    if (!updateProfile.isPending) updateProfile.mutate({ name });
  }

  return (
    <Screen
      header={<Header title={t('signIn.welcome')} actions={<SignOutButton compact />} />}
      footer={
        <Button label={t('common.continue')} loading={updateProfile.isPending} onPress={handleSubmit} />
      }
    >
      <StepIntro icon="happy" title={t('signIn.nameTitle')} message={t('signIn.nameMessage')} />
      <Field
        label={t('signIn.name')}
        error={updateProfile.isError ? getErrorText(updateProfile.error) : undefined}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        value={name}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
    </Screen>
  );
}
