import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { PastDriver } from '@/domain/contracts/orders';
import type { TariffRates } from '@/domain/contracts/tariffs';
import type { ServiceClass, WishCode } from '@/domain/enums';
import type { FieldErrors } from '@/domain/errors';
import { getWishSurcharge } from '@/domain/fare';
import { getAvailableWishCodes } from '@/domain/wishes';
import { getFormWishes, setWishesChecked, type WishForm } from '@/lib/wish-form';
import { CapacityBanner } from './CapacityBanner';
import { useSurchargeText } from './use-surcharge-text';
import { WishDetails } from './WishDetails';
import { WishOption } from './WishOption';

export interface WishChecklistOptions {
  serviceClass: ServiceClass;
  /** Prices are hidden while this is undefined. */
  tariff: TariffRates | undefined;
  pastDrivers?: readonly PastDriver[];
  /** Offered when the class has too little room. The owner then changes `serviceClass` and `tariff`. */
  onChooseMinivan?: () => void;
}

interface WishChecklistProps extends WishChecklistOptions {
  form: WishForm;
  errors: FieldErrors;
  onChange: (form: WishForm) => void;
}

export function WishChecklist({
  form,
  errors,
  onChange,
  serviceClass,
  tariff,
  pastDrivers = [],
  onChooseMinivan,
}: WishChecklistProps) {
  const { t } = useTranslation();
  const formatSurcharge = useSurchargeText();
  const [nannyNotice, setNannyNotice] = useState<'needsSeat' | 'removed' | null>(null);
  const isChecked = (code: WishCode) => form.checkedCodes.includes(code);

  function handleCheck(code: WishCode, checked: boolean) {
    if (code === 'nanny') setNannyNotice(isChecked('child_seat') ? null : 'needsSeat');
    if (code === 'child_seat') setNannyNotice(isChecked('nanny') ? 'removed' : null);
    onChange(setWishesChecked(form, [code], checked));
  }

  function addSeatAndNanny() {
    setNannyNotice(null);
    onChange(setWishesChecked(form, ['child_seat', 'nanny'], true));
  }

  function getPriceText(code: WishCode): string | undefined {
    if (!tariff) return undefined;
    const { wishSurcharges } = tariff;
    return formatSurcharge(
      code,
      code === 'pet' ? getWishSurcharge(form.pet, wishSurcharges) : wishSurcharges[code],
    );
  }

  function renderDetails(code: WishCode) {
    if (code === 'nanny' && nannyNotice) {
      return (
        <Banner
          message={t(`wishes.nanny.${nannyNotice}`)}
          action={{ label: t('wishes.nanny.addWithSeat'), onPress: addSeatAndNanny }}
        />
      );
    }
    if (!isChecked(code)) return null;
    const isParcel = code === 'luggage' && serviceClass === 'delivery';
    return (
      <>
        <Text variant="caption" color={colors.inkSecondary}>
          {t(`wishes.description.${isParcel ? 'parcels' : code}`)}
        </Text>
        <WishDetails
          code={code}
          form={form}
          errors={errors}
          pastDrivers={pastDrivers}
          onChange={(changes) => onChange({ ...form, ...changes })}
        />
        <CapacityBanner
          serviceClass={serviceClass}
          wishes={getFormWishes(form).filter((wish) => wish.code === code)}
          onChooseMinivan={onChooseMinivan}
        />
      </>
    );
  }

  return (
    <Column gap="sm">
      {getAvailableWishCodes(serviceClass).map((code) => (
        <WishOption
          key={code}
          code={code}
          priceText={getPriceText(code)}
          checked={isChecked(code)}
          onChange={(checked) => handleCheck(code, checked)}
        >
          {renderDetails(code)}
        </WishOption>
      ))}
    </Column>
  );
}
