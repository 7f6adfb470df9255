import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { Section } from '@/components/core/Section';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import { tariffUpdateSchema, type Tariff } from '@/domain/contracts/tariffs';
import type { WishCode } from '@/domain/enums';
import { getAvailableWishCodes } from '@/domain/wishes';
import { useSaveTariff } from '@/hooks/tariffs';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { toIntegerInput } from '@/lib/integer-input';
import { showToast } from '@/store/toast';
import { SampleFares } from './SampleFares';

export const RATE_NAMES = ['base', 'minFare', 'perKm', 'perMin'] as const;
type FieldName = (typeof RATE_NAMES)[number] | WishCode | 'freeWaitingMinutes';

export function TariffSheet({ tariff, onClose }: { tariff: Tariff; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const saveTariff = useSaveTariff(tariff.class);
  const [typedTexts, setTypedTexts] = useState<Partial<Record<FieldName, string>>>({});
  const wishCodes = getAvailableWishCodes(tariff.class);
  const savedValues = { ...tariff, ...tariff.wishSurcharges };
  const getText = (name: FieldName) => typedTexts[name] ?? formatNumber(savedValues[name]);
  const getTexts = (names: readonly FieldName[]) =>
    Object.fromEntries(names.map((name) => [name, getText(name)]));

  const values: Record<string, unknown> = {
    ...getTexts(RATE_NAMES),
    wishSurcharges: getTexts(wishCodes),
    freeWaitingMinutes: toIntegerInput(getText('freeWaitingMinutes')),
  };
  const form = useFormSubmit(tariffUpdateSchema, values, async (update) => {
    await saveTariff.mutateAsync(update);
    onClose();
    showToast(t('fleet.tariffs.saved'));
  });

  function renderField(name: FieldName, label: string, errorPath: string = name) {
    const isDuration = name === 'freeWaitingMinutes';
    return (
      <Field
        key={name}
        selectTextOnFocus
        label={label}
        inputMode={isDuration ? 'numeric' : 'decimal'}
        trailing={<Text color={colors.inkMuted}>{isDuration ? t('fleet.tariffs.minuteUnit') : '₽'}</Text>}
        value={getText(name)}
        error={form.getFieldError(errorPath)}
        onChangeText={(text) => setTypedTexts((texts) => ({ ...texts, [name]: text }))}
        style={styles.field}
      />
    );
  }

  return (
    <FormSheet
      form={form}
      hasChanges={Object.keys(typedTexts).length > 0}
      title={t('fleet.tariffs.title', { name: t(`catalog.class.${tariff.class}`) })}
      subtitle={t('fleet.tariffs.rules.bookedOrders')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Row wrap align="flex-start">
        {RATE_NAMES.map((name) => renderField(name, t(`fleet.tariffs.${name}`)))}
      </Row>
      <SampleFares tariff={tariff} update={tariffUpdateSchema.safeParse(values).data} />
      <Row>{renderField('freeWaitingMinutes', t('fleet.tariffs.freeWaiting'))}</Row>
      <Section title={t('fleet.tariffs.surchargesTitle')}>
        <Row wrap align="flex-start">
          {wishCodes.map((code) =>
            renderField(code, t(`fleet.tariffs.surcharges.${code}`), `wishSurcharges.${code}`),
          )}
        </Row>
      </Section>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
