import type { Language } from '@/domain/enums';
import { getMoscowTime, toEpochMs, type Instant } from '@/domain/moscow-time';

type TitleAndBody = readonly [title: string, body: string];

export type NoticeText = Record<Language, TitleAndBody>;

const LOCALES: Record<Language, string> = { ru: 'ru-RU', en: 'en-GB' };
const BRAND_NAMES: Record<Language, string> = { ru: 'Карета', en: 'Kareta' };

const DATE_OPTIONS = { day: 'numeric', month: 'long', timeZone: 'Europe/Moscow' } as const;
const DATE_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  ru: new Intl.DateTimeFormat(LOCALES.ru, DATE_OPTIONS),
  en: new Intl.DateTimeFormat(LOCALES.en, DATE_OPTIONS),
};
const MONEY_FORMAT = new Intl.NumberFormat(LOCALES.ru, {
  style: 'currency',
  currency: 'RUB',
  trailingZeroDisplay: 'stripIfInteger',
});

export function formatMoney(amount: number): string {
  return MONEY_FORMAT.format(amount);
}

export function formatDate(instant: Instant, language: Language): string {
  return DATE_FORMATS[language].format(toEpochMs(instant));
}

/** Names an order, with the Moscow time of a pre-order. */
export function formatOrder(
  order: { number: number; scheduledAt?: string | null },
  language: Language,
): string {
  const name = language === 'ru' ? `Заказ № ${order.number}` : `Order No. ${order.number}`;
  if (!order.scheduledAt) return name;
  const dateAndTime = `${formatDate(order.scheduledAt, language)}, ${getMoscowTime(order.scheduledAt)}`;
  return `${name} ${language === 'ru' ? 'на' : 'for'} ${dateAndTime}`;
}

export function formatCar(trip: {
  driver: { name: string } | null;
  car: string | null;
  plate: string | null;
}) {
  return [trip.driver?.name, trip.car, trip.plate].filter(Boolean).join(', ');
}

/** Joins the sentences that are present, and ends each with a period unless it has its own punctuation. */
export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences
    .flatMap((sentence) => sentence || [])
    .map((sentence) => (/[.!?…]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

export function formatSms([title, body]: TitleAndBody, language: Language): string {
  const brandName = BRAND_NAMES[language];
  return title.includes(brandName) ? `${title}. ${body}` : `${brandName}: ${title}. ${body}`;
}
