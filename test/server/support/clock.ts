import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';

export type TestClock = ReturnType<typeof createTestClock>;

/** Starts at the real time and keeps ticking until it is frozen. */
export function createTestClock() {
  let offsetMs = 0;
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
      offsetMs = 0;
      frozenRealTime = null;
    },
  };
}
