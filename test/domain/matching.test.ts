import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doesDriverFit } from '@/domain/driver-fit';
import { createPickupEstimator, matchTrips } from '@/domain/matching';
import { PROPERTY_OPTIONS } from './arbitraries';

const NOW = new Date('2027-01-11T06:00:00Z');

/** Points lie on one meridian, so distances are differences of `km`. */
const getPoint = (km) => ({ lat: 55.5 + km / 111.2, lng: 37.6 });

function buildTrip(km, overrides = {}) {
  const places = { originPlace: getPoint(km), destPlace: getPoint(km + 10) };
  return {
    class: 'business',
    wishes: [],
    scheduledAt: null,
    minutes: 30,
    createdAt: NOW,
    ...places,
    ...overrides,
  };
}

function buildDriver(km, overrides = {}) {
  const equipment = { childSeats: {}, acceptsPets: false, hasElderlyTraining: false };
  return { class: 'business', position: getPoint(km), nextBooking: null, ...equipment, ...overrides };
}

const kmArbitrary = fc.integer({ min: 0, max: 60 });
const classArbitrary = fc.constantFrom('business', 'vip');
const tripsArbitrary = fc.array(
  fc
    .tuple(kmArbitrary, fc.record({ class: classArbitrary, wishes: fc.constantFrom([], [{ code: 'pet' }]) }))
    .map(([km, overrides]) => buildTrip(km, overrides)),
  { maxLength: 5 },
);
const driversArbitrary = fc.array(
  fc
    .tuple(kmArbitrary, fc.record({ class: classArbitrary, acceptsPets: fc.boolean() }))
    .map(([km, overrides]) => buildDriver(km, overrides)),
  { maxLength: 5 },
);

const getPairCost = ({ trip, driver }) => createPickupEstimator(trip, NOW)(driver) - 10_000;

/** Exhaustive search. The offset in `getPairCost` ranks the number of served trips above pickup time. */
function findLeastCost([trip, ...otherTrips], drivers) {
  if (!trip) return 0;
  const costs = drivers.map(
    (driver) =>
      getPairCost({ trip, driver }) +
      findLeastCost(
        otherTrips,
        drivers.filter((other) => other !== driver),
      ),
  );
  return Math.min(findLeastCost(otherTrips, drivers), ...costs);
}

test('serves the most trips for the least total pickup time', () => {
  fc.assert(
    fc.property(tripsArbitrary, driversArbitrary, (trips, drivers) => {
      const cost = matchTrips(trips, drivers, NOW).reduce((sum, match) => sum + getPairCost(match), 0);
      expect(cost).toBeCloseTo(findLeastCost(trips, drivers), 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives each driver at most one trip, and only one that they fit', () => {
  fc.assert(
    fc.property(tripsArbitrary, driversArbitrary, (trips, drivers) => {
      const matches = matchTrips(trips, drivers, NOW);
      expect(new Set(matches.map(({ driver }) => driver)).size).toBe(matches.length);
      expect(matches.every(({ trip, driver }) => doesDriverFit(driver, trip))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [2, 'near'],
  [30, 'far'],
])(
  'when the far order has waited %d minutes, the only car goes to the %s one',
  (waitingMinutes, expected) => {
    const trips = { near: buildTrip(0), far: buildTrip(30, { createdAt: addMinutes(NOW, -waitingMinutes) }) };
    expect(matchTrips(Object.values(trips), [buildDriver(0)], NOW)[0].trip).toBe(trips[expected]);
  },
);

test('a pre-order that is nearly due outranks a new order', () => {
  const preorder = buildTrip(10, { scheduledAt: addMinutes(NOW, 25) });
  expect(matchTrips([buildTrip(0), preorder], [buildDriver(0)], NOW)[0].trip).toBe(preorder);
});

test('does not send a car that is over an hour away', () => {
  expect(matchTrips([buildTrip(0)], [buildDriver(80)], NOW)).toEqual([]);
});

test.each([
  { condition: 'the ride ends in time', driverKm: 0, bookingKm: 10, startMinutes: 55, matchCount: 1 },
  { condition: 'the ride overlaps it', driverKm: 0, bookingKm: 10, startMinutes: 45, matchCount: 0 },
  { condition: 'the pickup is far', driverKm: 20, bookingKm: 10, startMinutes: 55, matchCount: 0 },
  { condition: 'the ride ends far from it', driverKm: 0, bookingKm: 40, startMinutes: 55, matchCount: 0 },
])(
  'a driver with a next booking gets $matchCount trips if $condition',
  ({ driverKm, bookingKm, startMinutes, matchCount }) => {
    const nextBooking = { start: addMinutes(NOW, startMinutes), originPlace: getPoint(bookingKm) };
    expect(matchTrips([buildTrip(0)], [buildDriver(driverKm, { nextBooking })], NOW)).toHaveLength(
      matchCount,
    );
  },
);
