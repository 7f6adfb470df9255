import type { PriceLine } from './contracts/price';
import type { BookedTariff } from './contracts/tariffs';
import type { WishRequest } from './contracts/wish';
import { itemizeEstimate } from './fare';
import { calculatePaidWaiting, type WaitingTerms } from './waiting';

export function getWaitingTerms(tariff: BookedTariff): WaitingTerms {
  return { freeMinutes: tariff.freeWaitingMinutes, perMinute: tariff.perMin };
}

/** The lines of one finished car. Their sum is the trip's fare. */
export function buildReceipt(
  order: { estimate: number; wishes: readonly WishRequest[]; tariff: BookedTariff },
  trip: { waitingStartedAt: string | null; onTripAt: string | null },
): PriceLine[] {
  const lines = itemizeEstimate(order.estimate, order.wishes, order.tariff.wishSurcharges);
  if (trip.waitingStartedAt === null || trip.onTripAt === null) return lines;
  const waiting = calculatePaidWaiting(getWaitingTerms(order.tariff), trip.waitingStartedAt, trip.onTripAt);
  return waiting.minutes > 0 ? [...lines, { kind: 'waiting', ...waiting }] : lines;
}
