import type { ComponentProps } from 'react';
import { Field } from './Field';

/** The phone number of another person, so autofill of the user's own number is off. */
export function ContactPhoneField(props: ComponentProps<typeof Field>) {
  return <Field inputMode="tel" autoComplete="off" placeholder="+7" maxLength={40} {...props} />;
}

/** The name of another person. */
export function ContactNameField(props: ComponentProps<typeof Field>) {
  return <Field autoCapitalize="words" autoComplete="off" autoCorrect={false} maxLength={100} {...props} />;
}
