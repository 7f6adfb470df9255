import { afterEach, expect, test, vi } from 'vitest';
import type { Language } from '@/domain/enums';
import { createFormatters, formatTimer } from '@/lib/format';
import { createTranslator } from '@/test/fakes/translations';

const NOW = new Date('2027-01-14T12:00:00Z');
const replaceSpaces = (text: string) => text.replace(/\u00A0/g, ' ');

function getFormatters(language: Language, timeZone = 'Europe/Moscow') {
  vi.stubEnv('TZ', timeZone);
  return createFormatters(language, createTranslator(language), () => new Date(NOW));
}

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['ru', 1500, '1 500 ₽'],
  ['ru', 1_234_567.5, '1 234 567,50 ₽'],
  ['ru', -300, '−300 ₽'],
  ['en', 18.5, '18.50 ₽'],
] as const)('in %s, %d roubles read %s', (language, amount, expected) => {
  expect(replaceSpaces(getFormatters(language).formatMoney(amount))).toBe(expected);
});

test.each([
  ['2027-01-14T20:59:00Z', 'Сегодня, 23:59'],
  ['2027-01-14T22:30:00Z', 'Завтра, 01:30'],
  ['2027-01-18T05:00:00Z', 'пн, 18 янв., 08:00'],
  ['2026-12-31T09:00:00Z', '31 дек. 2026, 12:00'],
])('%s reads %s in Moscow', (instant, expected) => {
  expect(getFormatters('ru').formatDateTime(instant)).toBe(expected);
});

test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a phone in %s shows labelled Moscow time',
  (timeZone) => {
    const text = getFormatters('en', timeZone).formatDateTime('2027-01-17T22:30:00Z');

    expect(replaceSpaces(text)).toBe('Mon, 18 Jan, 01:30 MSK');
  },
);

test.each([
  [0.344, '340 м'],
  [0.999, '1 км'],
  [35.24, '35,2 км'],
  [1204.6, '1 205 км'],
])('%d km reads %s', (km, expected) => {
  expect(replaceSpaces(getFormatters('ru').formatDistance(km))).toBe(expected);
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [135, '2 h 15 min'],
])('%d minutes read %s', (minutes, expected) => {
  expect(replaceSpaces(getFormatters('en').formatDuration(minutes))).toBe(expected);
});

test.each([
  [5, '0:05'],
  [600, '10:00'],
  [3661, '1:01:01'],
])('a timer at %d seconds reads %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});
