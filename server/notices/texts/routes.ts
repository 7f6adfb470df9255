import type { RideFailureReason } from '@/domain/contracts/regular-routes';
import type { Language } from '@/domain/enums';
import { formatCar, formatDate, formatMoney, joinSentences, type NoticeText } from './format';

export interface RouteFacts {
  number: number;
  time: string;
  approvedPrice: number | null;
  declineReason: string | null;
  driver: { name: string } | null;
  car: string | null;
  plate: string | null;
}

const FAILURE_REASONS: Record<RideFailureReason, Record<Language, string>> = {
  corporate_unavailable: { ru: 'Корпоративный счёт недоступен', en: 'The corporate account is unavailable' },
  corporate_limit_exceeded: {
    ru: 'Лимит компании на месяц исчерпан',
    en: "The company's monthly limit is used up",
  },
  payment_method_removed: { ru: 'Способ оплаты удалён', en: 'The payment method was removed' },
};

function formatRoute({ number, time }: RouteFacts, language: Language): string {
  return language === 'ru'
    ? `Маршрут № ${number}, подача в ${time}`
    : `Route No. ${number}, pickup at ${time}`;
}

export function describeRouteActivation(route: RouteFacts): NoticeText {
  const car = formatCar(route);
  const price = route.approvedPrice !== null && formatMoney(route.approvedPrice);
  return {
    ru: [
      'Регулярный маршрут подтверждён',
      joinSentences(
        formatRoute(route, 'ru'),
        car && `Ваш водитель: ${car}`,
        price && `Поездка стоит ${price}`,
      ),
    ],
    en: [
      'Regular route confirmed',
      joinSentences(
        formatRoute(route, 'en'),
        car && `Your driver: ${car}`,
        price && `Each ride costs ${price}`,
      ),
    ],
  };
}

export function describeRouteDecline(route: RouteFacts): NoticeText {
  return {
    ru: ['Регулярный маршрут отклонён', joinSentences(formatRoute(route, 'ru'), route.declineReason)],
    en: ['Regular route declined', joinSentences(formatRoute(route, 'en'), route.declineReason)],
  };
}

export function describeRouteDriverChange(route: RouteFacts): NoticeText {
  const car = formatCar(route);
  return {
    ru: [
      'Водитель маршрута заменён',
      joinSentences(formatRoute(route, 'ru'), car || 'Диспетчер подбирает замену'),
    ],
    en: [
      'Route driver replaced',
      joinSentences(formatRoute(route, 'en'), car || 'The dispatcher is choosing a substitute'),
    ],
  };
}

export function describeRouteAssignment(route: RouteFacts): NoticeText {
  return {
    ru: ['За вами закреплён маршрут', `${formatRoute(route, 'ru')}. Поездки уже в вашем списке.`],
    en: ['You have a regular route', `${formatRoute(route, 'en')}. Its rides are in your list.`],
  };
}

export function describeRideFailure(route: RouteFacts, date: string, reason: RideFailureReason): NoticeText {
  return {
    ru: [
      `Поездка на ${formatDate(date, 'ru')} не заказана`,
      joinSentences(formatRoute(route, 'ru'), FAILURE_REASONS[reason].ru),
    ],
    en: [
      `The ride on ${formatDate(date, 'en')} was not ordered`,
      joinSentences(formatRoute(route, 'en'), FAILURE_REASONS[reason].en),
    ],
  };
}
