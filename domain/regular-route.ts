import type { WeeklySchedule } from './contracts/regular-routes';
import {
  addCalendarDays,
  createMoscowInstant,
  getIsoWeekday,
  getMoscowDate,
  MINUTE_MS,
  toEpochMs,
} from './moscow-time';
import { doPeriodsOverlap, getRidePeriod, type Period } from './schedule';

/** An active route has real orders from today through this many days ahead. */
export const ROUTE_HORIZON_DAYS = 7;

/** Any week serves to compare two weekly schedules. */
const REFERENCE_WEEK = { firstDate: '2024-01-01', lastDate: '2024-01-07' };

interface TimedSchedule extends WeeklySchedule {
  /** The duration of one ride. */
  minutes: number;
}

function listRideDates(schedule: WeeklySchedule, firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) {
    if (schedule.weekdays.includes(getIsoWeekday(date))) dates.push(date);
  }
  return dates;
}

function getScheduledPeriod(schedule: TimedSchedule, date: string): Period {
  return getRidePeriod(createMoscowInstant(date, schedule.time), schedule.minutes);
}

/** The Moscow dates within the horizon on which the route runs, today included. */
export function listComingRideDates(schedule: WeeklySchedule, now: Date): string[] {
  const today = getMoscowDate(now);
  return listRideDates(schedule, today, addCalendarDays(today, ROUTE_HORIZON_DAYS));
}

export function isRideInFuture(schedule: WeeklySchedule, date: string, now: Date): boolean {
  return createMoscowInstant(date, schedule.time) > now;
}

export function isDatePaused(
  route: { pauseStartDate: string | null; pauseEndDate: string | null },
  date: string,
): boolean {
  return (
    route.pauseStartDate !== null &&
    route.pauseEndDate !== null &&
    route.pauseStartDate <= date &&
    date <= route.pauseEndDate
  );
}

/** The first date on which a ride of `schedule` overlaps `period`, or null. */
export function findOverlappingRideDate(schedule: TimedSchedule, period: Period): string | null {
  const earliestPickup = new Date(toEpochMs(period.start) - schedule.minutes * MINUTE_MS);
  // One more day on each side covers an approach or a drop-off that crosses midnight.
  const dates = listRideDates(
    schedule,
    addCalendarDays(getMoscowDate(earliestPickup), -1),
    addCalendarDays(getMoscowDate(period.end), 1),
  );
  return dates.find((date) => doPeriodsOverlap(getScheduledPeriod(schedule, date), period)) ?? null;
}

export function doSchedulesOverlap(first: TimedSchedule, second: TimedSchedule): boolean {
  return listRideDates(first, REFERENCE_WEEK.firstDate, REFERENCE_WEEK.lastDate).some(
    (date) => findOverlappingRideDate(second, getScheduledPeriod(first, date)) !== null,
  );
}
