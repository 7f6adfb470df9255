import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/core/Field';
import { Stepper } from '@/components/core/Stepper';
import { Switch } from '@/components/core/Switch';
import type { PastDriver } from '@/domain/contracts/orders';
import type { WishCode } from '@/domain/enums';
import type { FieldErrors } from '@/domain/errors';
import { MAX_SIGN_TEXT_LENGTH } from '@/domain/limits';
import { MAX_BAGS } from '@/domain/wishes';
import { useErrorText } from '@/hooks/use-error-text';
import type { WishForm } from '@/lib/wish-form';
import { ChildSeatDetails } from './ChildSeatDetails';
import { NannyDetails } from './NannyDetails';
import { PetDetails } from './PetDetails';
import { PreferredDriverDetails } from './PreferredDriverDetails';
import { SeatAdviceBanner } from './SeatAdviceBanner';
import { ELDERLY_HELP_OPTIONS } from './use-wish-text';

interface WishDetailsProps {
  code: WishCode;
  form: WishForm;
  errors: FieldErrors;
  pastDrivers: readonly PastDriver[];
  onChange: (changes: Partial<WishForm>) => void;
}

/** The inputs of a checked wish. */
export function WishDetails({ code, form, errors, pastDrivers, onChange }: WishDetailsProps) {
  const { t } = useTranslation();
  const { getFieldErrorText } = useErrorText();

  switch (code) {
    case 'child_seat':
      return (
        <ChildSeatDetails
          categories={form.seatCategories}
          onChange={(seatCategories) => onChange({ seatCategories })}
        />
      );
    case 'nanny':
      return (
        <NannyDetails
          wish={form.nanny}
          childCount={form.seatCategories.length}
          errors={errors}
          seatAdvice={<SeatAdviceBanner form={form} onChange={onChange} />}
          onChange={(nanny) => onChange({ nanny })}
        />
      );
    case 'pet':
      return <PetDetails wish={form.pet} onChange={(pet) => onChange({ pet })} />;
    case 'luggage':
      return (
        <Stepper
          label={t('wishes.luggage.count')}
          value={form.luggage.quantity}
          min={1}
          max={MAX_BAGS}
          onChange={(quantity) => onChange({ luggage: { code, quantity } })}
        />
      );
    case 'elderly_help':
      return (
        <View>
          {ELDERLY_HELP_OPTIONS.map((option) => (
            <Switch
              key={option}
              label={t(`wishes.elderly.${option}`)}
              checked={Boolean(form.elderly_help[option])}
              onChange={(isChecked) =>
                onChange({ elderly_help: { ...form.elderly_help, [option]: isChecked } })
              }
            />
          ))}
        </View>
      );
    case 'sign_meet':
      return (
        <Field
          label={t('wishes.sign.text')}
          placeholder={t('wishes.sign.placeholder')}
          hint={t('wishes.sign.hint')}
          value={form.sign_meet.signText ?? ''}
          maxLength={MAX_SIGN_TEXT_LENGTH}
          onChangeText={(signText) => onChange({ sign_meet: { code, signText } })}
          error={getFieldErrorText(errors['sign_meet.signText'])}
        />
      );
    case 'preferred_driver':
      return (
        <PreferredDriverDetails
          wish={form.preferred_driver}
          pastDrivers={pastDrivers}
          onChange={(wish) => onChange({ preferred_driver: wish })}
        />
      );
    case 'silent':
      return null;
  }
}
