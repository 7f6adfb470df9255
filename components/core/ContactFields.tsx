import type { ComponentProps } from 'react';
import { MAX_NAME_LENGTH, MAX_PHONE_TEXT_LENGTH } from '@/domain/limits';
import { Field } from './Field';

/** The phone number of another person, so autofill of the user's own number is off. */
export function ContactPhoneField(props: ComponentProps<typeof Field>) {
  return (
    <Field inputMode="tel" autoComplete="off" placeholder="+7" maxLength={MAX_PHONE_TEXT_LENGTH} {...props} />
  );
}

/** The name of another person. */
export function ContactNameField(props: ComponentProps<typeof Field>) {
  return (
    <Field
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}
