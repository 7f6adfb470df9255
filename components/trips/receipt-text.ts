import type { TFunction } from 'i18next';
import type { Order } from '@/domain/contracts/order';
import { getMoscowDate, getMoscowTime } from '@/domain/moscow-time';
import { getPickupAt } from '@/domain/schedule';
import { getPaymentTitle } from '@/lib/payment-text';
import { getPriceLineLabel } from './price-line-text';

/** The receipt as plain text. It has a full date and addresses, because it is read outside the app. */
export function createReceiptText(
  order: Order,
  t: TFunction,
  formatMoney: (amount: number) => string,
): string {
  const pickupAt = getPickupAt(order);
  const date = getMoscowDate(pickupAt).split('-').reverse().join('.');
  const heading = [
    t('trips.receipt.heading', { number: order.number }),
    `${date}, ${t('common.moscowTime', { time: getMoscowTime(pickupAt) })} · ${t(`catalog.class.${order.class}`)}`,
    `${t('map.field.origin')}: ${order.originPlace.address}`,
    `${t('map.field.destination')}: ${order.destPlace.address}`,
  ];
  const cars = order.trips.flatMap(({ car, plate, receipt }) => {
    if (!receipt) return [];
    const lines = receipt.map(
      (line) => `${getPriceLineLabel(line, t, order.class === 'delivery')} — ${formatMoney(line.amount)}`,
    );
    return [[`${car}, ${plate}`, ...lines]];
  });
  const summary = [
    `${t('trips.total')}: ${formatMoney(order.total)}`,
    `${t('trips.payment.title')}: ${getPaymentTitle(t, order.payment)}`,
    ...(order.costCenter ? [`${t('tracking.facts.costCenter')}: ${order.costCenter}`] : []),
  ];
  return [heading, ...cars, summary, [t('trips.receipt.notFiscal')]]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
