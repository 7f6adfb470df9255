import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactNameField, ContactPhoneField } from '@/components/core/ContactFields';
import { Column } from '@/components/core/Stack';
import { Switch } from '@/components/core/Switch';
import type { Contact } from '@/domain/contracts/primitives';
import type { GetFieldError } from './section-props';

interface RiderFieldsProps {
  /** Null when the person who books is the one who rides. */
  value: Contact | null;
  onChange: (rider: Contact | null) => void;
  getFieldError: GetFieldError;
}

export function RiderFields({ value, onChange, getFieldError }: RiderFieldsProps) {
  const { t } = useTranslation();
  const [previousRider, setPreviousRider] = useState<Contact>({ name: '', phone: '' });

  function handleToggle(isChecked: boolean) {
    if (value) setPreviousRider(value);
    onChange(isChecked ? previousRider : null);
  }

  return (
    <Column>
      <Switch
        label={t('booking.rider.toggle')}
        description={t('booking.rider.hint')}
        checked={value !== null}
        onChange={handleToggle}
      />
      {value && (
        <>
          <ContactNameField
            label={t('booking.rider.name')}
            value={value.name}
            error={getFieldError('rider.name')}
            onChangeText={(name) => onChange({ ...value, name })}
          />
          <ContactPhoneField
            label={t('booking.rider.phone')}
            value={value.phone}
            error={getFieldError('rider.phone')}
            onChangeText={(phone) => onChange({ ...value, phone })}
          />
        </>
      )}
    </Column>
  );
}
