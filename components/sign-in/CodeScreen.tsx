import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Header } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { colors } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { useRequestCode, useSignIn } from '@/hooks/session';
import { useErrorText } from '@/hooks/use-error-text';
import { useNow } from '@/hooks/use-now';
import { getFieldErrors } from '@/lib/api-error';
import { formatTimer } from '@/lib/format';
import { playErrorHaptic } from '@/lib/haptics';
import { formatPhone } from '@/lib/phone-text';
import type { CodeRequest } from '@/store/code-request';
import { showToast } from '@/store/toast';
import { CodeInput } from './CodeInput';
import { SignInError } from './SignInError';
import { StepIntro } from './StepIntro';

export function CodeScreen({ phone, resendAtMs }: CodeRequest) {
  const { t } = useTranslation();
  const { getFieldErrorText } = useErrorText();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const secondsUntilResend = Math.ceil((resendAtMs - useNow().getTime()) / 1000);
  const codeError = getFieldErrors(signIn.error).code;
  const requestError = requestCode.error ?? (codeError ? null : signIn.error);

  function submitCode(enteredCode: string) {
    if (signIn.isPending) return;
    setCode(enteredCode);
    if (signIn.isError) signIn.reset();
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return;
    requestCode.reset();
    // A code is requested only after consent is given.
    signIn.mutate(
      { phone, code: enteredCode, consent: true },
      {
        onError(error) {
          playErrorHaptic();
          if (getFieldErrors(error).code) setCode('');
        },
      },
    );
  }

  function resendCode() {
    signIn.reset();
    setCode('');
    requestCode.mutate(phone, { onSuccess: () => showToast(t('signIn.codeResent'), 'success') });
  }

  return (
    <Screen
      header={
        <Header
          title={t('signIn.title')}
          backTo="/sign-in"
          actions={<CallDispatcherButton variant="icon" />}
        />
      }
      footer={
        <Button
          label={t('signIn.submit')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepIntro
        icon="chatbubble"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeSent', { phone: formatPhone(phone) })}
      />
      <CodeInput
        label={t('signIn.code')}
        value={code}
        error={getFieldErrorText(codeError)}
        onChange={submitCode}
        onSubmit={() => submitCode(code)}
      />
      {requestError && <SignInError error={requestError} />}
      {secondsUntilResend > 0 ? (
        <Text color={colors.inkMuted} tabular>
          {t('signIn.resendIn', { time: formatTimer(secondsUntilResend) })}
        </Text>
      ) : (
        <Column>
          <Button
            label={t('signIn.resend')}
            icon="refresh"
            variant="secondary"
            loading={requestCode.isPending}
            onPress={resendCode}
          />
          <Text variant="caption" color={colors.inkMuted} align="center">
            {t('signIn.noSms')}
          </Text>
        </Column>
      )}
    </Screen>
  );
}
