import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { ContactNameField, ContactPhoneField } from '@/components/core/ContactFields';
import { Field } from '@/components/core/Field';
import { Section } from '@/components/core/Section';
import type { DeliveryDetails } from '@/domain/contracts/order-request';
import { MAX_CARGO_LENGTH } from '@/domain/limits';
import type { SectionProps } from './section-props';

export function DeliverySection({ draft, onChange, getFieldError }: SectionProps) {
  const { t } = useTranslation();

  function getFieldProps(name: keyof DeliveryDetails) {
    return {
      label: t(`booking.delivery.${name}`),
      value: draft.delivery[name],
      error: getFieldError(`delivery.${name}`),
      onChangeText: (text: string) => onChange({ delivery: { ...draft.delivery, [name]: text } }),
    };
  }

  return (
    <Section title={t('booking.delivery.title')}>
      <Card>
        <ContactNameField {...getFieldProps('recipientName')} />
        <ContactPhoneField {...getFieldProps('recipientPhone')} />
        <Field
          {...getFieldProps('cargo')}
          multiline
          maxLength={MAX_CARGO_LENGTH}
          placeholder={t('booking.delivery.cargoPlaceholder')}
        />
      </Card>
    </Section>
  );
}
