import type { OrderRecord, TripRecord } from '@/server/orders/order-record';
import { formatCar, formatOrder, joinSentences, type NoticeText } from './format';

/** How many of an order's cars have reached a stage. Cancelled cars are not counted. */
export interface CarProgress {
  count: number;
  total: number;
}

export function describeAssignment(order: OrderRecord, trip: TripRecord): NoticeText {
  return {
    ru: ['Водитель назначен', joinSentences(formatCar(trip), formatOrder(order, 'ru'))],
    en: ['Driver assigned', joinSentences(formatCar(trip), formatOrder(order, 'en'))],
  };
}

export function describeAssignmentProgress(order: OrderRecord, { count, total }: CarProgress): NoticeText {
  return {
    ru: [`Назначено водителей: ${count} из ${total}`, joinSentences(formatOrder(order, 'ru'))],
    en: [`Drivers assigned: ${count} of ${total}`, joinSentences(formatOrder(order, 'en'))],
  };
}

export function describeReplacement(order: OrderRecord, trip: TripRecord): NoticeText {
  return {
    ru: ['Водитель заменён', joinSentences(`Приедет ${formatCar(trip)}`, formatOrder(order, 'ru'))],
    en: ['Driver replaced', joinSentences(`Your driver is now ${formatCar(trip)}`, formatOrder(order, 'en'))],
  };
}

export function describeSubstitute(order: OrderRecord, trip: TripRecord): NoticeText {
  const car = formatCar(trip);
  return {
    ru: ['Приедет другой водитель', `Вашего водителя заменит ${car}. ${formatOrder(order, 'ru')}.`],
    en: [
      'Substitute driver',
      `Your driver is unavailable. The substitute is ${car}. ${formatOrder(order, 'en')}.`,
    ],
  };
}

export function describeDriverRemoval(order: OrderRecord): NoticeText {
  return {
    ru: ['Подбираем другого водителя', `${formatOrder(order, 'ru')} остаётся в силе.`],
    en: ['Finding another driver', `${formatOrder(order, 'en')} still stands.`],
  };
}

export function describeNanny(order: OrderRecord, trip: TripRecord): NoticeText {
  const name = trip.nanny?.name;
  return {
    ru: ['Няня назначена', joinSentences(`Ребёнка сопроводит ${name}`, formatOrder(order, 'ru'))],
    en: ['Nanny assigned', joinSentences(`${name} will accompany your child`, formatOrder(order, 'en'))],
  };
}

export function describeArrival(
  order: OrderRecord,
  trip: TripRecord,
  { count, total }: CarProgress,
): NoticeText {
  const isDelivery = order.class === 'delivery';
  return {
    ru: [
      isDelivery ? 'Водитель приехал за посылкой' : 'Карета подана',
      joinSentences(`Вас ждёт ${formatCar(trip)}`, total > 1 && `Подано машин: ${count} из ${total}`),
    ],
    en: [
      isDelivery ? 'The driver has arrived for the parcel' : 'Your car has arrived',
      joinSentences(formatCar(trip), total > 1 && `Cars arrived: ${count} of ${total}`),
    ],
  };
}

export function describeReminder(order: OrderRecord): NoticeText {
  const [trip] = order.trips;
  const car = order.carCount === 1 && trip && formatCar(trip);
  return {
    ru: ['Напоминание: подача через час', joinSentences(formatOrder(order, 'ru'), car)],
    en: ['Reminder: pickup in an hour', joinSentences(formatOrder(order, 'en'), car)],
  };
}

export function describeHandover(order: OrderRecord, trip: TripRecord): NoticeText {
  const name = trip.handover?.recipientName;
  return {
    ru: ['Ребёнок передан', joinSentences(`Кто встретил: ${name}`, formatOrder(order, 'ru'))],
    en: ['Child handed over', joinSentences(`Met by ${name}`, formatOrder(order, 'en'))],
  };
}

export function describeNobodyCame(supportPhone: string): NoticeText {
  return {
    ru: [
      'Ребёнка никто не встретил',
      `Ребёнок остаётся под присмотром. Позвоните диспетчеру: ${supportPhone}.`,
    ],
    en: [
      'Nobody came to meet your child',
      `Your child is being looked after. Call the dispatcher: ${supportPhone}.`,
    ],
  };
}

export function describeMissingHandover(supportPhone: string): NoticeText {
  return {
    ru: [
      'Передача ребёнка не подтверждена',
      `Поездка завершена, но водитель не отметил, кто встретил ребёнка. Позвоните диспетчеру: ${supportPhone}.`,
    ],
    en: [
      'Handover not confirmed',
      `The trip is closed, but the driver did not report who met your child. Call the dispatcher: ${supportPhone}.`,
    ],
  };
}

/** Holds no text that the booker typed, so the SMS cannot carry a message to a stranger. */
export function describeTrackingLink(order: OrderRecord, trip: TripRecord, trackingUrl: string): NoticeText {
  const isDelivery = order.class === 'delivery';
  return {
    ru: [
      isDelivery ? 'Вам отправили посылку' : 'Для вас заказана машина',
      `${formatOrder(order, 'ru')}. ${formatCar(trip)}. Следить за машиной: ${trackingUrl}`,
    ],
    en: [
      isDelivery ? 'A parcel is being sent to you' : 'A car is booked for you',
      `${formatOrder(order, 'en')}. ${formatCar(trip)}. Follow the car: ${trackingUrl}`,
    ],
  };
}
