import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isAtAirport } from '@/domain/airports';
import { getDistanceKm, MOSCOW_CENTER } from '@/domain/geometry';
import { createContainmentTest } from '@/domain/polygon';
import { estimateDriving, estimateRoute } from '@/domain/route-estimate';
import { isInServiceArea } from '@/domain/service-area';
import { PROPERTY_OPTIONS } from './arbitraries';

const getPointNorth = (km) => ({ ...MOSCOW_CENTER, lat: MOSCOW_CENTER.lat + km / 111.195 });
const kmArbitrary = fc.integer({ min: 0, max: 20_000 }).map((hundredths) => hundredths / 100);

describe('service area', () => {
  test.each([
    ['the Kremlin', 55.752, 37.6175, true],
    ['Dubna', 56.74, 37.17, true],
    ['Serpukhov', 54.92, 37.41, true],
    ['Kimry', 56.87, 37.36, false],
    ['Obninsk', 55.1, 36.61, false],
    ['the South Pole', -90, 0, false],
  ])('%s at %d, %d: %s', (_name, lat, lng, expected) => {
    expect(isInServiceArea({ lat, lng })).toBe(expected);
  });

  test('a polygon excludes its hole', () => {
    const createDiamond = (size) =>
      [
        [0, size],
        [size, 0],
        [0, -size],
        [-size, 0],
        [0, size],
      ].map(([lat, lng]) => ({ lat, lng }));
    const contains = createContainmentTest([createDiamond(4), createDiamond(1)]);
    expect([0, 2, 5].map((lng) => contains({ lat: 0, lng }))).toEqual([false, true, false]);
  });
});

describe('route estimate', () => {
  test('never decreases with distance', () => {
    fc.assert(
      fc.property(kmArbitrary, kmArbitrary, (km, extraKm) => {
        const shorter = estimateRoute(MOSCOW_CENTER, getPointNorth(km));
        const longer = estimateRoute(MOSCOW_CENTER, getPointNorth(km + extraKm / 100));
        expect(longer.km).toBeGreaterThanOrEqual(shorter.km);
        expect(longer.minutes).toBeGreaterThanOrEqual(shorter.minutes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [3, 1.47],
    [27, 1.27],
    [60, 1.21],
    [140, 1.16],
  ])('at %d km is %d times the straight line', (km, factor) => {
    const destination = getPointNorth(km);
    const actualFactor =
      estimateDriving(MOSCOW_CENTER, destination).km / getDistanceKm(MOSCOW_CENTER, destination);
    expect(Math.abs(actualFactor - factor)).toBeLessThan(0.02);
  });

  test('has one decimal of kilometers and whole minutes', () => {
    expect(estimateRoute(MOSCOW_CENTER, getPointNorth(10))).toEqual({ km: 13.2, minutes: 26 });
  });
});

test.each([
  ['Sheremetyevo terminal D', 55.963, 37.406, true],
  ['the Vnukovo terminal', 55.606, 37.288, true],
  ['Pulkovo', 59.8, 30.272, true],
  ['the town of Domodedovo', 55.44, 37.76, false],
  ['Khimki', 55.89, 37.44, false],
])('isAtAirport for %s at %d, %d: %s', (_name, lat, lng, expected) => {
  expect(isAtAirport({ lat, lng })).toBe(expected);
});
