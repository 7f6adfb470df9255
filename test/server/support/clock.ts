import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';
import { addCalendarDays, createMoscowInstant, getIsoWeekday } from '@/domain/moscow-time';

export type TestClock = ReturnType<typeof createTestClock>;

const NEXT_JANUARY_10 = `${new Date().getUTCFullYear() + 1}-01-10`;

/** A Sunday in mid-January. It is in the future, because new jobs are dated by the database's real clock. */
export const TEST_START_DATE = addCalendarDays(NEXT_JANUARY_10, 7 - getIsoWeekday(NEXT_JANUARY_10));
export const TEST_START_TIME = createMoscowInstant(TEST_START_DATE, '12:00');

/** Keeps ticking from `startTime` until it is frozen. `reset` undoes `advance`, `set` and `freeze`. */
export function createTestClock(startTime?: Date) {
  const initialOffsetMs = startTime ? startTime.getTime() - Date.now() : 0;
  let offsetMs = initialOffsetMs;
  let frozenRealTime: number | null = null;
  const getRealTime = () => frozenRealTime ?? Date.now();
  const now = () => new Date(getRealTime() + offsetMs);

  return {
    now,
    /** The ISO instant that is `duration` ahead, for fields such as `scheduledAt`. */
    getInstantAfter: (duration: Duration) => new Date(now().getTime() + milliseconds(duration)).toISOString(),
    advance(duration: Duration) {
      offsetMs += milliseconds(duration);
    },
    set(time: Date | string) {
      offsetMs = new Date(time).getTime() - getRealTime();
    },
    freeze() {
      frozenRealTime = getRealTime();
    },
    reset() {
      offsetMs = initialOffsetMs;
      frozenRealTime = null;
    },
  };
}
