import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateEstimate, calculateOrderTotal, repriceForWishes } from '@/domain/fare';
import { buildReceipt } from '@/domain/receipt';
import {
  createMoneyArbitrary,
  PROPERTY_OPTIONS,
  routeArbitrary,
  tariffArbitrary,
  wishesArbitrary,
} from './arbitraries';

// The expected values use BigInt on decimal digits, independently of domain/money.ts.
const toExactKopecks = (roubles) => BigInt(roubles.toFixed(2).replace('.', ''));

function sumExpectedSurcharges(tariff, wishes) {
  return wishes
    .filter((wish) => !wish.isGuideDog)
    .reduce(
      (sum, wish) => sum + toExactKopecks(tariff.wishSurcharges[wish.code]) * BigInt(wish.quantity ?? 1),
      0n,
    );
}

describe('calculateEstimate', () => {
  test('equals max(minFare, base + perKm·km + perMin·min) + surcharges, rounded to a rouble', () => {
    fc.assert(
      fc.property(tariffArbitrary, routeArbitrary, wishesArbitrary, (tariff, route, wishes) => {
        const meteredTenths =
          toExactKopecks(tariff.base) * 10n +
          toExactKopecks(tariff.perKm) * BigInt(Math.round(route.km * 10)) +
          toExactKopecks(tariff.perMin) * BigInt(route.minutes) * 10n;
        const minimumTenths = toExactKopecks(tariff.minFare) * 10n;
        const totalTenths =
          (meteredTenths > minimumTenths ? meteredTenths : minimumTenths) +
          sumExpectedSurcharges(tariff, wishes) * 10n;
        expect(calculateEstimate(tariff, route, wishes)).toBe(Number((totalTenths + 500n) / 1000n));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rounds an exact half rouble up, where a float product falls just below it', () => {
    const tariff = { base: 0, perKm: 25, perMin: 0, minFare: 0, wishSurcharges: {} };
    expect(calculateEstimate(tariff, { km: 2.3, minutes: 0 }, [])).toBe(58);
  });
});

describe('repriceForWishes', () => {
  test('moves an approved price by the surcharge difference alone', () => {
    fc.assert(
      fc.property(
        tariffArbitrary,
        routeArbitrary,
        wishesArbitrary,
        wishesArbitrary,
        (tariff, route, wishes, newWishes) => {
          const order = { ...route, tariff, wishes, estimate: 90_000, isPriceApproved: true };
          const expectedKopecks =
            9_000_000n + sumExpectedSurcharges(tariff, newWishes) - sumExpectedSurcharges(tariff, wishes);
          expect(repriceForWishes(order, newWishes)).toBe(Number(expectedKopecks) / 100);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buildReceipt', () => {
  test('adds up to the estimate plus each whole minute of waiting after the free minutes', () => {
    const waitingSecondsArbitrary = fc.integer({ min: -600, max: 7200 });
    fc.assert(
      fc.property(
        tariffArbitrary,
        routeArbitrary,
        wishesArbitrary,
        waitingSecondsArbitrary,
        (tariff, route, wishes, waitingSeconds) => {
          const estimate = calculateEstimate(tariff, route, wishes);
          const trip = {
            waitingStartedAt: new Date(0).toISOString(),
            onTripAt: new Date(waitingSeconds * 1000).toISOString(),
          };
          const paidMinutes = Math.max(0, Math.floor(waitingSeconds / 60) - tariff.freeWaitingMinutes);

          const lineSum = buildReceipt({ estimate, wishes, tariff }, trip).reduce(
            (sum, line) => sum + toExactKopecks(line.amount),
            0n,
          );

          expect(lineSum).toBe(
            toExactKopecks(estimate) + toExactKopecks(tariff.perMin) * BigInt(paidMinutes),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('has one line for each wish', () => {
    fc.assert(
      fc.property(tariffArbitrary, wishesArbitrary, (tariff, wishes) => {
        const receipt = buildReceipt(
          { estimate: 50_000, wishes, tariff },
          { waitingStartedAt: null, onTripAt: null },
        );
        expect(receipt.map((line) => line.code ?? line.kind)).toEqual([
          'ride',
          ...wishes.map((wish) => wish.code),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateOrderTotal', () => {
  test('is the estimate times the number of cars that are not cancelled', () => {
    const statesArbitrary = fc.array(fc.constantFrom('searching', 'cancelled'), { maxLength: 20 });
    fc.assert(
      fc.property(createMoneyArbitrary(100_000), statesArbitrary, (estimate, states) => {
        const total = calculateOrderTotal(
          estimate,
          states.map((state) => ({ state, fare: null })),
        );
        const carCount = states.filter((state) => state === 'searching').length;
        expect(total).toBe(Number(toExactKopecks(estimate) * BigInt(carCount)) / 100);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
