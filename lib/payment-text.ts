import type { TFunction } from 'i18next';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';

export const PAYMENT_ICONS = { cash: 'cash', card: 'card', corporate: 'briefcase' } as const;

export function getPaymentTitle(
  t: TFunction,
  { kind, cardLast4, companyName }: Pick<PaymentMethod, 'kind' | 'cardLast4' | 'companyName'>,
): string {
  if (cardLast4) return t('profile.payment.cardTitle', { digits: cardLast4 });
  return companyName ?? t(`catalog.paymentKind.${kind}`);
}

/** Says whether `method` makes the ride personal or business, or that its company is inactive. */
export function getPaymentPurposeHint(t: TFunction, method: PaymentMethod): string {
  return t(`booking.payment.${method.isCompanyActive === false ? 'inactive' : method.kind}`);
}
