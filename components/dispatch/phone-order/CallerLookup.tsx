import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ContactNameField, ContactPhoneField } from '@/components/core/ContactFields';
import { FormFooter } from '@/components/core/FormSheet';
import { IconTile } from '@/components/core/IconTile';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, space } from '@/constants/theme';
import { callerEndpoints } from '@/domain/contracts/callers';
import { useCaller, useCreateCaller } from '@/hooks/callers';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { getFieldErrors } from '@/lib/api-error';
import { useColumnCount } from '../use-column-count';

const lookupSchema = callerEndpoints['POST /dispatch/callers/lookup'].body;
const newCallerSchema = callerEndpoints['POST /dispatch/callers'].body.pick({ name: true });

function NewCallerForm({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const createCaller = useCreateCaller();
  const [name, setName] = useState('');
  const form = useFormSubmit(newCallerSchema, { name }, (caller) =>
    createCaller.mutateAsync({ ...caller, phone }),
  );
  return (
    <>
      <Banner
        icon="person-add"
        title={t('dispatch.phoneOrder.newCaller')}
        message={t('dispatch.phoneOrder.newCallerHint')}
      />
      <ContactNameField
        autoFocus
        label={t('dispatch.phoneOrder.name')}
        value={name}
        error={form.getFieldError('name')}
        onChangeText={setName}
        onSubmitEditing={form.submit}
      />
      <FormFooter form={form} submitLabel={t('common.continue')} />
    </>
  );
}

interface CallerLookupProps {
  /** The number that was last submitted, in E.164 form. */
  phone: string | undefined;
  onChange: (phone: string | undefined) => void;
}

export function CallerLookup({ phone, onChange }: CallerLookupProps) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const isWide = useColumnCount() > 1;
  const phoneInputRef = useRef<TextInput>(null);
  const [phoneText, setPhoneText] = useState('');
  const lookup = useCaller(phone);
  const form = useFormSubmit(lookupSchema, { phone: phoneText }, async (request) =>
    request.phone === phone ? lookup.refetch() : onChange(request.phone),
  );

  // On a phone the keyboard would cover the navigation bar.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') phoneInputRef.current?.focus();
    }, []),
  );

  function changePhoneText(text: string) {
    setPhoneText(text);
    onChange(undefined);
  }

  function getPhoneError(): string | undefined {
    if (!lookup.error) return form.getFieldError('phone');
    return getFieldErrors(lookup.error).phone === 'phone_taken'
      ? t('dispatch.phoneOrder.staffPhone')
      : getErrorText(lookup.error);
  }

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Column gap="sm" align="center">
        <IconTile icon="headset" size={56} />
        <Text variant="heading" align="center">
          {t('dispatch.phoneOrder.startTitle')}
        </Text>
        <Text variant="caption" color={colors.inkMuted} align="center">
          {t('dispatch.phoneOrder.startMessage')}
        </Text>
      </Column>
      <ContactPhoneField
        ref={phoneInputRef}
        label={t('dispatch.phoneOrder.phone')}
        value={phoneText}
        error={getPhoneError()}
        onChangeText={changePhoneText}
        onSubmitEditing={form.submit}
      />
      {phone && lookup.data === null ? (
        <NewCallerForm phone={phone} />
      ) : (
        <Button label={t('dispatch.phoneOrder.find')} loading={lookup.isFetching} onPress={form.submit} />
      )}
      {isWide && (
        <Text variant="caption" color={colors.inkMuted} align="center">
          {t('dispatch.phoneOrder.keyboardHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: space.lg },
  wideCard: { marginTop: 72, padding: space.xxxl },
});
