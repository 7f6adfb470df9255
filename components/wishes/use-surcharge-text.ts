import { useTranslation } from 'react-i18next';
import type { WishCode } from '@/domain/enums';
import { useFormat } from '@/hooks/use-format';

/** Returns a formatter for the unit price of a wish, such as `300 ₽ per seat`. */
export function useSurchargeText() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return function formatSurcharge(code: WishCode, amount: number): string {
    if (amount === 0) return t('wishes.free');
    const price = formatMoney(amount);
    return code === 'child_seat' || code === 'luggage' ? t(`wishes.unitPrice.${code}`, { price }) : price;
  };
}
