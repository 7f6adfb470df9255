import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { WishRequest } from '@/domain/contracts/wish';
import { getWishQuantity } from '@/domain/wishes';
import { formatPhone } from '@/lib/phone-text';
import { joinDetails } from '@/lib/text';

export const ELDERLY_HELP_OPTIONS = ['isDoorToDoor', 'hasWheelchair', 'needsBagHelp'] as const;

function listDetails(t: TFunction, wish: WishRequest): (string | false | null | undefined)[] {
  switch (wish.code) {
    case 'child_seat':
      return [t(`catalog.seatCategory.${wish.seatCategory}`), t(`wishes.seat.weight.${wish.seatCategory}`)];
    case 'nanny': {
      const children = (wish.children ?? []).map(({ name, age }) =>
        typeof age === 'number' ? `${name}, ${formatAge(t, age)}` : name,
      );
      const guardian = [wish.guardianName, wish.guardianPhone && formatPhone(wish.guardianPhone)]
        .filter(Boolean)
        .join(', ');
      return [...children, guardian && t('wishes.nanny.metBy', { guardian })];
    }
    case 'pet':
      return [
        wish.isGuideDog ? t('wishes.pet.guideDog') : wish.petKind && t(`wishes.pet.kinds.${wish.petKind}`),
        wish.petSize && t(`wishes.pet.sizes.${wish.petSize}`),
        wish.hasCarrier && t('wishes.pet.carrier'),
      ];
    case 'luggage':
      return [t('wishes.luggage.bagCount', { count: wish.quantity })];
    case 'elderly_help':
      return ELDERLY_HELP_OPTIONS.map((option) => wish[option] && t(`wishes.elderly.${option}`));
    case 'sign_meet':
      return [wish.signText && t('wishes.sign.quoted', { text: wish.signText })];
    case 'preferred_driver':
      return [wish.driverId ? wish.driverName : t('wishes.driver.dispatchChooses')];
    case 'silent':
      return [];
  }
}

export function formatAge(t: TFunction, age: number): string {
  return age === 0 ? t('wishes.nanny.infant') : t('wishes.nanny.years', { count: age });
}

export function useWishText() {
  const { t } = useTranslation();

  function getWishTitle(wish: WishRequest): string {
    const name = t(`catalog.wish.${wish.code}`);
    const quantity = getWishQuantity(wish);
    return wish.code === 'child_seat' && quantity > 1 ? `${name} ×\u00A0${quantity}` : name;
  }

  /** Returns an empty string for a wish without details. */
  function getWishDetails(wish: WishRequest): string {
    return joinDetails(listDetails(t, wish));
  }

  return { getWishTitle, getWishDetails };
}
