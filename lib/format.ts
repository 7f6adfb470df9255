import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import type { TFunction } from 'i18next';
import type { Language } from '@/domain/enums';
import { toKopecks } from '@/domain/money';
import {
  addCalendarDays,
  getMoscowDate,
  getMoscowTime,
  MOSCOW_OFFSET_MINUTES,
  type Instant,
} from '@/domain/moscow-time';
import { capitalizeText } from './text';

const NO_BREAK_SPACE = '\u00A0';
const DATE_LOCALES = { ru, en: enGB };
const DECIMAL_SEPARATORS = { ru: ',', en: '.' };

/** Formats a duration as `m:ss`, or `h:mm:ss` from one hour. */
export function formatTimer(totalSeconds: number): string {
  const padUnit = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padUnit(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padUnit(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Dates and times are always Moscow's. Functions that take a date also take `YYYY-MM-DD`. */
export function createFormatters(language: Language, t: TFunction, getNow: () => Date) {
  const isMoscowTimeZone = -getNow().getTimezoneOffset() === MOSCOW_OFFSET_MINUTES;

  function localizeDigits(digits: string): string {
    const [integerPart = '', fractionPart] = digits.replace('-', '−').split('.');
    const groupedPart = integerPart.replace(/(\d)(?=(\d{3})+$)/g, `$1${NO_BREAK_SPACE}`);
    return fractionPart ? `${groupedPart}${DECIMAL_SEPARATORS[language]}${fractionPart}` : groupedPart;
  }

  function formatNumber(value: number, maxFractionDigits = 2): string {
    return localizeDigits(String(Number(value.toFixed(maxFractionDigits))));
  }

  function formatMoney(roubles: number): string {
    const hasKopecks = toKopecks(roubles) % 100 !== 0;
    return `${localizeDigits(roubles.toFixed(hasKopecks ? 2 : 0))}${NO_BREAK_SPACE}₽`;
  }

  function formatDistance(km: number): string {
    const meters = Math.round(km * 100) * 10;
    return meters < 1000
      ? t('common.meters', { value: meters })
      : t('common.kilometers', { value: formatNumber(km, km < 100 ? 1 : 0) });
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    const minutesText = t('common.minutes', { value: minutes });
    if (hours === 0) return minutesText;
    const hoursText = t('common.hours', { value: hours });
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatCalendarDate(date: string, pattern: string): string {
    // Without an offset this is noon in the phone's zone, which is the zone that date-fns formats in.
    return format(new Date(`${date}T12:00:00`), pattern, { locale: DATE_LOCALES[language] });
  }

  function isCurrentYear(date: string): boolean {
    return date.slice(0, 4) === getMoscowDate(getNow()).slice(0, 4);
  }

  function formatDate(instant: Instant): string {
    const date = getMoscowDate(instant);
    return formatCalendarDate(date, isCurrentYear(date) ? 'd MMMM' : 'd MMMM yyyy');
  }

  function formatDay(instant: Instant): string {
    const date = getMoscowDate(instant);
    const today = getMoscowDate(getNow());
    if (date === today) return t('common.today');
    if (date === addCalendarDays(today, 1)) return t('common.tomorrow');
    if (date === addCalendarDays(today, -1)) return t('common.yesterday');
    const weekdayPattern = language === 'ru' ? 'EEEEEE' : 'EEE';
    return formatCalendarDate(date, isCurrentYear(date) ? `${weekdayPattern}, d MMM` : 'd MMM yyyy');
  }

  function formatTime(instant: Instant): string {
    const time = getMoscowTime(instant);
    return isMoscowTimeZone ? time : t('common.moscowTime', { time });
  }

  function formatDateTime(instant: Instant): string {
    return `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  /** `month` is `YYYY-MM`. */
  function formatMonth(month: string): string {
    return capitalizeText(formatCalendarDate(`${month}-01`, 'LLLL yyyy'));
  }

  return {
    isMoscowTimeZone,
    formatNumber,
    formatMoney,
    formatDistance,
    formatDuration,
    formatDate,
    formatDay,
    formatTime,
    formatDateTime,
    formatMonth,
  };
}
