import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getMoscowMonthRange } from '@/domain/moscow-time';
import { doSchedulesOverlap, listComingRideDates } from '@/domain/regular-route';
import { findScheduleError } from '@/domain/schedule';
import { PROPERTY_OPTIONS } from './arbitraries';

describe('pre-order window', () => {
  test.each([
    ['2027-01-15T10:29:59Z', 'scheduled_too_soon'],
    ['2027-01-15T13:30:00+03:00', null],
    ['2027-04-15T10:00:00Z', null],
    ['2027-04-15T10:00:01Z', 'scheduled_too_far'],
  ])('at 10:00 UTC on 15 January, %s gives %s', (scheduledAt, expectedError) => {
    expect(findScheduleError(scheduledAt, true, new Date('2027-01-15T10:00:00Z'))).toBe(expectedError);
  });
});

describe('Moscow calendar', () => {
  test('starts and ends a month at 21:00 UTC', () => {
    expect(getMoscowMonthRange('2027-02')).toEqual({
      start: new Date('2027-01-31T21:00:00Z'),
      end: new Date('2027-02-28T21:00:00Z'),
    });
  });

  test('counts the route horizon from the Moscow date', () => {
    const sundayEveningUtc = new Date('2027-01-17T21:10:00Z');
    expect(listComingRideDates({ weekdays: [1], time: '00:30' }, sundayEveningUtc)).toEqual([
      '2027-01-18',
      '2027-01-25',
    ]);
  });
});

describe('weekly schedules', () => {
  test('overlap across the end of the week', () => {
    expect(
      doSchedulesOverlap(
        { weekdays: [7], time: '23:50', minutes: 40 },
        { weekdays: [1], time: '00:20', minutes: 10 },
      ),
    ).toBe(true);
  });

  test('overlap exactly when they share a minute of the week', () => {
    const minutesPerWeek = 7 * 24 * 60;
    const scheduleArbitrary = fc
      .record({
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        minuteOfDay: fc.integer({ min: 0, max: 1439 }),
        minutes: fc.integer({ min: 1, max: 600 }),
      })
      .map((schedule) => ({
        ...schedule,
        time: new Date(schedule.minuteOfDay * 60_000).toISOString().slice(11, 16),
      }));
    // A ride occupies 15 minutes of approach before it and 5 minutes after it.
    const listBusyMinutes = ({ weekdays, minuteOfDay, minutes }) =>
      weekdays.flatMap((weekday) =>
        Array.from(
          { length: minutes + 20 },
          (_, index) => (weekday * 1440 + minuteOfDay - 15 + index) % minutesPerWeek,
        ),
      );

    fc.assert(
      fc.property(scheduleArbitrary, scheduleArbitrary, (first, second) => {
        const firstMinutes = new Set(listBusyMinutes(first));
        expect(doSchedulesOverlap(first, second)).toBe(
          listBusyMinutes(second).some((minute) => firstMinutes.has(minute)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
