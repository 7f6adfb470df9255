import fc from 'fast-check';
import { SEAT_CATEGORIES, TRIP_STATES, WISH_CODES } from '@/domain/enums';
import { getWishKey } from '@/domain/wishes';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

export function createMoneyArbitrary(maxRoubles) {
  return fc.integer({ min: 0, max: maxRoubles * 100 }).map((kopecks) => kopecks / 100);
}

export const tariffArbitrary = fc.record({
  base: createMoneyArbitrary(2000),
  perKm: createMoneyArbitrary(100),
  perMin: createMoneyArbitrary(100),
  minFare: createMoneyArbitrary(5000),
  freeWaitingMinutes: fc.integer({ min: 0, max: 60 }),
  wishSurcharges: fc.record(Object.fromEntries(WISH_CODES.map((code) => [code, createMoneyArbitrary(2000)]))),
});

export const routeArbitrary = fc.record({
  km: fc.integer({ min: 0, max: 5000 }).map((tenths) => tenths / 10),
  minutes: fc.integer({ min: 0, max: 600 }),
});

export const wishesArbitrary = fc.uniqueArray(
  fc.oneof(
    fc.record({
      code: fc.constant('child_seat'),
      seatCategory: fc.constantFrom(...SEAT_CATEGORIES),
      quantity: fc.integer({ min: 1, max: 3 }),
    }),
    fc.record({ code: fc.constant('luggage'), quantity: fc.integer({ min: 1, max: 8 }) }),
    fc.record({ code: fc.constant('pet'), isGuideDog: fc.boolean() }),
    fc.record({ code: fc.constantFrom('nanny', 'elderly_help', 'sign_meet', 'preferred_driver', 'silent') }),
  ),
  { selector: getWishKey },
);

export const tripsArbitrary = fc.array(fc.record({ state: fc.constantFrom(...TRIP_STATES) }), {
  minLength: 1,
  maxLength: 4,
});
