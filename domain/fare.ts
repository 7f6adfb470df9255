import type { PriceLine } from './contracts/price';
import type { TariffRates, WishSurcharges } from './contracts/tariffs';
import type { WishRequest } from './contracts/wish';
import type { TripState } from './enums';
import { multiplyMoney, subtractMoney, sumMoney, toKopecks } from './money';
import { listUncancelledTrips } from './trip-state';
import { getWishQuantity } from './wishes';

export interface RouteLength {
  km: number;
  minutes: number;
}

// Rates are in kopecks and distance is in meters, so the exact fare is an integer count of millikopecks.
const MILLI = 1000;
const MILLIKOPECKS_PER_ROUBLE = 100 * MILLI;

export function getWishSurcharge(wish: WishRequest, surcharges: WishSurcharges): number {
  if (wish.code === 'pet' && wish.isGuideDog) return 0;
  return multiplyMoney(surcharges[wish.code], getWishQuantity(wish));
}

export function sumWishSurcharges(wishes: readonly WishRequest[], surcharges: WishSurcharges): number {
  return sumMoney(wishes.map((wish) => getWishSurcharge(wish, surcharges)));
}

/** The price of one car: max(minFare, base + perKm·km + perMin·minutes) + surcharges, rounded to a rouble. */
export function calculateEstimate(
  tariff: TariffRates,
  route: RouteLength,
  wishes: readonly WishRequest[],
): number {
  const meteredFare =
    toKopecks(tariff.base) * MILLI +
    toKopecks(tariff.perKm) * Math.round(route.km * MILLI) +
    toKopecks(tariff.perMin) * route.minutes * MILLI;
  const rideFare = Math.max(toKopecks(tariff.minFare) * MILLI, meteredFare);
  const surcharges = toKopecks(sumWishSurcharges(wishes, tariff.wishSurcharges)) * MILLI;
  return Math.round((rideFare + surcharges) / MILLIKOPECKS_PER_ROUBLE);
}

interface PricedOrder extends RouteLength {
  tariff: TariffRates;
  wishes: readonly WishRequest[];
  estimate: number;
  isPriceApproved: boolean;
}

/** Reprices on the booked tariff. A price that dispatch approved moves by the surcharge difference alone. */
export function repriceForWishes(order: PricedOrder, newWishes: readonly WishRequest[]): number {
  if (!order.isPriceApproved) return calculateEstimate(order.tariff, order, newWishes);
  const { wishSurcharges } = order.tariff;
  const rideFare = subtractMoney(order.estimate, sumWishSurcharges(order.wishes, wishSurcharges));
  return sumMoney([rideFare, sumWishSurcharges(newWishes, wishSurcharges)]);
}

/** Itemizes `estimate`. The ride line absorbs rounding, so the lines always add up to it. */
export function itemizeEstimate(
  estimate: number,
  wishes: readonly WishRequest[],
  surcharges: WishSurcharges,
): PriceLine[] {
  const wishLines = wishes.map((wish): PriceLine => ({
    kind: 'wish',
    code: wish.code,
    seatCategory: wish.code === 'child_seat' ? wish.seatCategory : undefined,
    quantity: getWishQuantity(wish),
    amount: getWishSurcharge(wish, surcharges),
  }));
  return [{ kind: 'ride', amount: subtractMoney(estimate, sumPriceLines(wishLines)) }, ...wishLines];
}

export function sumPriceLines(lines: readonly PriceLine[]): number {
  return sumMoney(lines.map((line) => line.amount));
}

/** Final fares of finished cars plus the estimate for each open car. Cancelled cars cost nothing. */
export function calculateOrderTotal(
  estimate: number,
  trips: readonly { state: TripState; fare: number | null }[],
): number {
  return sumMoney(listUncancelledTrips(trips).map((trip) => trip.fare ?? estimate));
}
