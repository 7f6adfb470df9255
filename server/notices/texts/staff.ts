import type { NoticeKind } from '@/domain/contracts/notices';
import { formatOrder, joinSentences, type NoticeText } from './format';

// These notices outlive a driver's access to the trip, so they name no passenger, child or address.

export const DRIVER_TEXTS = {
  driver_assigned: {
    ru: ['Новая поездка', 'Посмотрите маршрут и пожелания'],
    en: ['New trip', 'Check the route and wishes'],
  },
  driver_removed: {
    ru: ['Вас сняли с поездки', 'Ехать не нужно'],
    en: ['You were taken off a trip', 'There is no need to go'],
  },
  cancelled: {
    ru: ['Поездка отменена', 'Проверьте список поездок'],
    en: ['Trip cancelled', 'Check your list of trips'],
  },
  time_changed: {
    ru: ['Время подачи изменено', 'Проверьте поездку'],
    en: ['Pickup time changed', 'Check the trip'],
  },
  address_changed: {
    ru: ['Адрес изменён', 'Проверьте маршрут'],
    en: ['Address changed', 'Check the route'],
  },
  wishes_changed: {
    ru: ['Пожелания изменены', 'Проверьте, что нужно взять с собой'],
    en: ['Wishes changed', 'Check what must be on board'],
  },
  payment_changed: {
    ru: ['Способ оплаты изменён', 'Проверьте, как принять оплату'],
    en: ['Payment changed', 'Check how to take payment'],
  },
  reminder: {
    ru: ['Подача через час', 'Выезжайте заранее'],
    en: ['Pickup in an hour', 'Leave in good time'],
  },
} satisfies Partial<Record<NoticeKind, NoticeText>>;

export const DISPATCH_TEXTS = {
  wishes_need_attention: {
    ru: ['Проверьте новые пожелания', 'Нужно ваше решение или другая машина'],
    en: ['Review the new wishes', 'They need your decision or another car'],
  },
  nobody_came: {
    ru: ['Ребёнка никто не встретил', 'Срочно свяжитесь с родителем'],
    en: ['Nobody came to meet a child', 'Contact the parent now'],
  },
  handover_missing: {
    ru: ['Передача ребёнка не подтверждена', 'Поездка завершена. Выясните, кто встретил ребёнка'],
    en: ['Handover not confirmed', 'The trip is closed. Find out who met the child'],
  },
} satisfies Partial<Record<NoticeKind, NoticeText>>;

/** Puts the order's number and time before the body of `text`. */
export function prependOrder(order: Parameters<typeof formatOrder>[0], { ru, en }: NoticeText): NoticeText {
  return {
    ru: [ru[0], joinSentences(formatOrder(order, 'ru'), ru[1])],
    en: [en[0], joinSentences(formatOrder(order, 'en'), en[1])],
  };
}
