import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Chip } from '@/components/core/Chip';
import { ContactNameField, ContactPhoneField } from '@/components/core/ContactFields';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { Section } from '@/components/core/Section';
import { Row } from '@/components/core/Stack';
import { Stepper } from '@/components/core/Stepper';
import { Switch } from '@/components/core/Switch';
import { LicensePlate } from '@/components/vehicles/LicensePlate';
import { driverRequestSchema, type Driver, type DriverRequest } from '@/domain/contracts/fleet';
import { SEAT_CATEGORIES, SERVICE_CLASSES } from '@/domain/enums';
import { formatPlainPhone } from '@/domain/phone';
import { parsePlate } from '@/domain/plate';
import { MAX_CHILD_SEATS } from '@/domain/wishes';
import { useSaveDriver } from '@/hooks/fleet';
import { useForm } from '@/hooks/use-form';
import { showToast } from '@/store/toast';
import { BlockButton } from './BlockButton';

const NEW_DRIVER: Required<DriverRequest> = {
  name: '',
  phone: '',
  class: 'comfort_plus',
  car: '',
  plate: '',
  childSeats: {},
  acceptsPets: false,
  hasElderlyTraining: false,
};

/** Edits `driver`, or adds one if it is not given. */
export function DriverSheet({ driver, onClose }: { driver?: Driver; onClose: () => void }) {
  const { t } = useTranslation();
  const saveDriver = useSaveDriver(driver?.id);
  const initialValues: typeof NEW_DRIVER = driver
    ? { ...driver, phone: formatPlainPhone(driver.phone) }
    : NEW_DRIVER;
  const form = useForm(driverRequestSchema, initialValues, async (request) => {
    await saveDriver.mutateAsync(request);
    onClose();
    showToast(t(driver ? 'fleet.saved' : 'fleet.drivers.added'));
  });
  const { values, setValue } = form;

  return (
    <FormSheet
      form={form}
      hasChanges={form.hasChanges}
      title={t(driver ? 'fleet.drivers.edit' : 'fleet.drivers.add')}
      subtitle={t('fleet.drivers.hint')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ContactNameField label={t('fleet.name')} {...form.getFieldProps('name')} />
      <ContactPhoneField label={t('fleet.phone')} {...form.getFieldProps('phone')} />
      <Section title={t('fleet.class')}>
        <Row wrap gap="sm" role="radiogroup" aria-label={t('fleet.class')}>
          {SERVICE_CLASSES.map((serviceClass) => (
            <Chip
              key={serviceClass}
              role="radio"
              label={t(`catalog.class.${serviceClass}`)}
              selected={serviceClass === values.class}
              onPress={() => setValue('class', serviceClass)}
            />
          ))}
        </Row>
      </Section>
      <Field
        label={t('fleet.car')}
        placeholder={t('fleet.carExample')}
        autoCorrect={false}
        {...form.getFieldProps('car')}
      />
      <Field
        label={t('fleet.plate')}
        hint={t('fleet.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={parsePlate(values.plate) && <LicensePlate plate={values.plate} size="small" />}
        {...form.getFieldProps('plate')}
      />
      <Section title={t('fleet.childSeats')}>
        <Card>
          {SEAT_CATEGORIES.map((category) => (
            <Stepper
              key={category}
              label={t(`catalog.seatCategory.${category}`)}
              value={values.childSeats[category] ?? 0}
              min={0}
              max={MAX_CHILD_SEATS}
              onChange={(count) => setValue('childSeats', { ...values.childSeats, [category]: count })}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <Switch
          label={t('fleet.acceptsPets')}
          checked={values.acceptsPets}
          onChange={(isChecked) => setValue('acceptsPets', isChecked)}
        />
        <Switch
          label={t('fleet.hasElderlyTraining')}
          checked={values.hasElderlyTraining}
          onChange={(isChecked) => setValue('hasElderlyTraining', isChecked)}
        />
      </Card>
      {driver && <BlockButton group="drivers" member={driver} onChanged={onClose} />}
    </FormSheet>
  );
}
