import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Checkbox } from '@/components/core/Checkbox';
import { Field } from '@/components/core/Field';
import { Logo } from '@/components/core/Logo';
import { Screen } from '@/components/core/Screen';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { LanguageSwitch } from '@/components/support/LanguageSwitch';
import { layout, space } from '@/constants/theme';
import { MAX_PHONE_TEXT_LENGTH } from '@/domain/limits';
import { normalizeAccountPhone } from '@/domain/phone';
import { useRequestCode } from '@/hooks/session';
import { useErrorText } from '@/hooks/use-error-text';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { getFieldErrors } from '@/lib/api-error';
import { hasRecentCode } from '@/store/code-request';
import { useSession } from '@/store/session';
import { BrandHero } from './BrandHero';
import { LegalLinks } from './LegalLinks';
import { SignInError } from './SignInError';

export function PhoneScreen() {
  const { t } = useTranslation();
  const { getFieldErrorText } = useErrorText();
  const requestCode = useRequestCode();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSessionExpired = useSession((session) => session.expiredProfileId !== null);
  const [phoneText, setPhoneText] = useState('');
  const [hasConsent, setHasConsent] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const phone = normalizeAccountPhone(phoneText);
  const phoneError = isSubmitted && !phone ? 'invalid_phone' : getFieldErrors(requestCode.error).phone;

  function handleSubmit() {
    setIsSubmitted(true);
    if (!phone || !hasConsent || requestCode.isPending) return;
    const openCodeScreen = () => router.navigate('/code');
    if (hasRecentCode(phone)) openCodeScreen();
    else requestCode.mutate(phone, { onSuccess: openCodeScreen });
  }

  function handlePhoneChange(text: string) {
    setPhoneText(text);
    setIsSubmitted(false);
    if (requestCode.isError) requestCode.reset();
  }

  return (
    <Screen
      header={
        <Row style={styles.header}>
          <Logo size={36} />
          <Text variant="title" style={styles.brand}>
            {t('common.appName')}
          </Text>
          <LanguageSwitch compact />
        </Row>
      }
      footer={
        <>
          {requestCode.isError && !phoneError && <SignInError error={requestCode.error} />}
          <Button label={t('signIn.getCode')} loading={requestCode.isPending} onPress={handleSubmit} />
        </>
      }
    >
      <Column gap="xl" justify="center" style={styles.content}>
        {!isKeyboardVisible && <BrandHero />}
        <Field
          label={t('signIn.phone')}
          hint={t(isSessionExpired ? 'signIn.sessionExpired' : 'signIn.phoneHint')}
          error={getFieldErrorText(phoneError)}
          icon="call"
          placeholder="+7 900 000 00 00"
          keyboardType="phone-pad"
          autoComplete="tel"
          maxLength={MAX_PHONE_TEXT_LENGTH}
          value={phoneText}
          onChangeText={handlePhoneChange}
          onSubmitEditing={handleSubmit}
        />
        <Column gap="xxs">
          <Checkbox
            label={t('signIn.consent')}
            checked={hasConsent}
            onChange={setHasConsent}
            error={isSubmitted && !hasConsent ? getFieldErrorText('consent_required') : null}
          />
          <LegalLinks />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.margin, paddingVertical: space.md },
  brand: { flex: 1 },
  content: { flexGrow: 1 },
});
