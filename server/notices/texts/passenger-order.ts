import type { OrderEventDetails } from '@/domain/contracts/order-event';
import type { CancelReason, Language } from '@/domain/enums';
import type { OrderRecord, TripRecord } from '@/server/orders/order-record';
import { formatMoney, formatOrder, joinSentences, type NoticeText } from './format';

type Translations = Record<Language, string>;

const AMENDMENT_TITLES = {
  time_changed: { ru: 'Время подачи изменено', en: 'Pickup time changed' },
  address_changed: { ru: 'Адрес изменён', en: 'Address changed' },
  price_changed: { ru: 'Стоимость изменена', en: 'Price changed' },
} satisfies Record<string, Translations>;

const CANCEL_REASONS: Partial<Record<CancelReason, Translations>> = {
  passenger_request: { ru: 'Отмена по вашей просьбе', en: 'Cancelled at your request' },
  no_show: { ru: 'Водитель вас не дождался', en: 'Nobody came to the car' },
  no_car: { ru: 'Свободной машины не нашлось', en: 'No car was available' },
  declined: { ru: 'Мы не сможем его выполнить', en: 'We are unable to take it' },
};

const CORRECTION_REASONS: Record<NonNullable<OrderEventDetails['correctionReason']>, Translations> = {
  toll: { ru: 'Платная дорога', en: 'Toll road' },
  parking: { ru: 'Парковка', en: 'Parking' },
  discount: { ru: 'Скидка', en: 'Discount' },
  other: { ru: 'Корректировка', en: 'Adjustment' },
};

export function describePhoneOrder(order: OrderRecord, trackingUrl: string | null): NoticeText {
  const total = formatMoney(order.total);
  return {
    ru: ['Заказ принят', `${formatOrder(order, 'ru')}, около ${total}. Следить за машиной: ${trackingUrl}`],
    en: ['Order received', `${formatOrder(order, 'en')}, about ${total}. Follow the car: ${trackingUrl}`],
  };
}

export function describeApproval(order: OrderRecord): NoticeText {
  return {
    ru: ['Заказ подтверждён', `${formatOrder(order, 'ru')}. Диспетчер подбирает водителя.`],
    en: ['Order confirmed', `${formatOrder(order, 'en')}. The dispatcher is choosing a driver.`],
  };
}

export function describeApprovedPrice(order: OrderRecord): NoticeText {
  const total = formatMoney(order.total);
  return {
    ru: ['Цена согласована', `${formatOrder(order, 'ru')} стоит ${total}. Отменить можно бесплатно.`],
    en: ['Price approved', `${formatOrder(order, 'en')} costs ${total}. You can cancel for free.`],
  };
}

export function describeAmendment(order: OrderRecord, kind: keyof typeof AMENDMENT_TITLES): NoticeText {
  const route = `${order.originPlace.label} — ${order.destPlace.label}`;
  const total = formatMoney(order.total);
  return {
    ru: [AMENDMENT_TITLES[kind].ru, joinSentences(formatOrder(order, 'ru'), route, `Стоимость: ${total}`)],
    en: [AMENDMENT_TITLES[kind].en, joinSentences(formatOrder(order, 'en'), route, `Price: ${total}`)],
  };
}

export function describeWishEdit(order: OrderRecord): NoticeText {
  const total = formatMoney(order.total);
  return {
    ru: ['Диспетчер изменил пожелания', `${formatOrder(order, 'ru')}. Стоимость: ${total}.`],
    en: ['The dispatcher changed your wishes', `${formatOrder(order, 'en')}. Price: ${total}.`],
  };
}

export function describeCancellation(order: OrderRecord, trips: TripRecord[]): NoticeText {
  const cancellation = trips[0]?.cancellation;
  const reason = cancellation && CANCEL_REASONS[cancellation.reason];
  const isWholeOrder = order.state === 'cancelled';
  return {
    ru: [
      isWholeOrder ? 'Заказ отменён' : `Отменено машин: ${trips.length} из ${order.carCount}`,
      joinSentences(formatOrder(order, 'ru'), reason?.ru, cancellation?.comment),
    ],
    en: [
      isWholeOrder ? 'Order cancelled' : `Cars cancelled: ${trips.length} of ${order.carCount}`,
      joinSentences(formatOrder(order, 'en'), reason?.en, cancellation?.comment),
    ],
  };
}

export function describeFareCorrection(order: OrderRecord, details: OrderEventDetails): NoticeText {
  const { amount = 0, correctionReason = 'other' } = details;
  const reason = CORRECTION_REASONS[correctionReason];
  const difference = `${amount < 0 ? '−' : '+'}${formatMoney(Math.abs(amount))}`;
  const total = formatMoney(order.total);
  return {
    ru: ['Стоимость уточнена', `${formatOrder(order, 'ru')}. ${reason.ru}: ${difference}. Итого ${total}.`],
    en: ['Fare corrected', `${formatOrder(order, 'en')}. ${reason.en}: ${difference}. Total ${total}.`],
  };
}
