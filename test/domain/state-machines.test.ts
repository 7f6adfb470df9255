import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TRIP_STATES } from '@/domain/enums';
import { canEditWishes, deriveOrderState, getReviewReasons } from '@/domain/order-state';
import { getNextDriverState, getTapTime, isBeforeBoarding } from '@/domain/trip-state';
import { PROPERTY_OPTIONS, tripsArbitrary, wishesArbitrary } from './arbitraries';

const countTrips = (trips, ...states) => trips.filter((trip) => states.includes(trip.state)).length;

describe('trip states', () => {
  test('pass through en_route, arrived, on_trip and done in order, whatever the driver requests', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...TRIP_STATES), { minLength: 20, maxLength: 60 }),
        (requestedStates) => {
          const history = ['assigned'];
          for (const state of requestedStates)
            if (getNextDriverState(history.at(-1)) === state) history.push(state);
          expect(history).toEqual(
            ['assigned', 'en_route', 'arrived', 'on_trip', 'done'].slice(0, history.length),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('give the driver no move in searching, done or cancelled', () => {
    expect(TRIP_STATES.filter((state) => getNextDriverState(state) === null)).toEqual([
      'searching',
      'done',
      'cancelled',
    ]);
  });

  test('allow cancelling only before on_trip', () => {
    expect(TRIP_STATES.filter(isBeforeBoarding)).toEqual(['searching', 'assigned', 'en_route', 'arrived']);
  });

  test('date a queued tap between the previous step and now, for any delay', () => {
    const trip = {
      assignedAt: '2027-01-15T09:00:00Z',
      enRouteAt: '2027-01-15T09:30:00Z',
      arrivedAt: null,
      onTripAt: null,
    };
    const now = new Date('2027-01-15T10:00:00Z');
    fc.assert(
      fc.property(fc.maxSafeInteger(), (delayMs) => {
        const tapMs = Date.parse(getTapTime(trip, delayMs, now));
        expect(tapMs).toBeGreaterThanOrEqual(Date.parse(trip.enRouteAt));
        expect(tapMs).toBeLessThanOrEqual(now.getTime());
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('order state', () => {
  test.each([
    ['in_progress', 'a trip is active', (trips) => countTrips(trips, 'en_route', 'arrived', 'on_trip') > 0],
    ['cancelled', 'every trip is cancelled', (trips) => countTrips(trips, 'cancelled') === trips.length],
    [
      'completed',
      'every trip has ended and one is done',
      (trips) => countTrips(trips, 'done', 'cancelled') === trips.length && countTrips(trips, 'done') > 0,
    ],
  ])('is %s exactly when %s', (state, _description, isExpected) => {
    fc.assert(
      fc.property(tripsArbitrary, fc.boolean(), (trips, isAwaitingApproval) => {
        expect(deriveOrderState(trips, isAwaitingApproval) === state).toBe(isExpected(trips));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('starts as needs_dispatch exactly for over five cars, out of area, a preferred driver or elderly help', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 8 }),
        fc.boolean(),
        wishesArbitrary,
        (carCount, isInServiceArea, wishes) => {
          const hasReviewedWish = wishes.some(
            ({ code }) => code === 'preferred_driver' || code === 'elderly_help',
          );
          const reasons = getReviewReasons({ carCount, isInServiceArea, wishes });
          expect(deriveOrderState([{ state: 'searching' }], reasons.length > 0)).toBe(
            carCount > 5 || !isInServiceArea || hasReviewedWish ? 'needs_dispatch' : 'confirmed',
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('allows wish edits exactly while a car is still coming and none has arrived', () => {
    fc.assert(
      fc.property(tripsArbitrary, (trips) => {
        const isExpected =
          countTrips(trips, 'searching', 'assigned', 'en_route') > 0 &&
          countTrips(trips, 'arrived', 'on_trip', 'done') === 0;
        expect(canEditWishes(trips)).toBe(isExpected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
