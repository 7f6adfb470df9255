// Moscow is UTC+3 all year. A fixed offset gives the same result on the server and on Hermes,
// whose Intl has incomplete time zone support.
export const MOSCOW_OFFSET_MINUTES = 180;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** A month as `YYYY-MM`. */
export const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

/** A Date or an ISO 8601 string with an offset. */
export type Instant = Date | string;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.getTime();
}

function toMoscowIsoString(instant: Instant): string {
  return new Date(toEpochMs(instant) + MOSCOW_OFFSET_MINUTES * MINUTE_MS).toISOString();
}

/** Returns the Moscow calendar date as `YYYY-MM-DD`. */
export function getMoscowDate(instant: Instant): string {
  return toMoscowIsoString(instant).slice(0, 10);
}

/** Returns the Moscow time of day as `HH:mm`. */
export function getMoscowTime(instant: Instant): string {
  return toMoscowIsoString(instant).slice(11, 16);
}

/** Returns the Moscow calendar month as `YYYY-MM`. */
export function getMoscowMonth(instant: Instant): string {
  return toMoscowIsoString(instant).slice(0, 7);
}

/** Combines a `YYYY-MM-DD` date and an `HH:mm` time, both in Moscow time. */
export function createMoscowInstant(date: string, time: string): Date {
  return new Date(`${date}T${time}:00+03:00`);
}

/** Returns the half-open interval of a `YYYY-MM` month in Moscow time. */
export function getMoscowMonthRange(month: string): { start: Date; end: Date } {
  const firstDate = `${month}-01`;
  const nextMonth = addCalendarDays(firstDate, 31).slice(0, 7);
  return {
    start: createMoscowInstant(firstDate, '00:00'),
    end: createMoscowInstant(`${nextMonth}-01`, '00:00'),
  };
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the weekday of a `YYYY-MM-DD` date, from 1 (Monday) to 7 (Sunday). */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return (toEpochMs(end) - toEpochMs(start)) / MINUTE_MS;
}

export function getLaterInstant(first: Instant, second: Instant): Date {
  return new Date(Math.max(toEpochMs(first), toEpochMs(second)));
}
