import { isAtAirport } from '@/domain/airports';
import type { QuoteRequest } from '@/domain/contracts/order-request';
import type { Quote } from '@/domain/contracts/orders';
import type { Place, PlaceInput } from '@/domain/contracts/place';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import { SERVICE_CLASSES } from '@/domain/enums';
import { calculateEstimate } from '@/domain/fare';
import type { Coordinates } from '@/domain/geometry';
import { multiplyMoney } from '@/domain/money';
import { getReviewReasons } from '@/domain/order-state';
import { isInServiceArea } from '@/domain/service-area';
import { getFreeWaitingMinutes } from '@/domain/waiting';
import type { ServerContext } from '@/server/context';

/** The server decides the service area, whatever the client sent. */
export function resolvePlace(place: PlaceInput): Place {
  return Object.assign({}, place, { inServiceArea: isInServiceArea(place) });
}

export function toBookedTariff(tariff: BookedTariff, pickup: Coordinates): BookedTariff {
  const { base, perKm, perMin, minFare, wishSurcharges } = tariff;
  const freeWaitingMinutes = getFreeWaitingMinutes(tariff.freeWaitingMinutes, isAtAirport(pickup));
  return { base, perKm, perMin, minFare, wishSurcharges, freeWaitingMinutes };
}

export async function createQuote(context: ServerContext, request: QuoteRequest): Promise<Quote> {
  const { originPlace, destPlace, carCount } = request;
  const wishes = request.wishes ?? [];
  const [tariffs, route] = await Promise.all([
    context.tariffs.getAll(),
    context.router.findRoute(originPlace, destPlace),
  ]);
  const estimate = calculateEstimate(tariffs[request.class], route, wishes);
  const areBothInServiceArea = isInServiceArea(originPlace) && isInServiceArea(destPlace);
  const bookedTariffs = SERVICE_CLASSES.map((serviceClass) => [
    serviceClass,
    toBookedTariff(tariffs[serviceClass], originPlace),
  ]);

  return {
    ...route,
    estimate,
    total: multiplyMoney(estimate, carCount),
    isInServiceArea: areBothInServiceArea,
    reviewReasons: getReviewReasons({ carCount, wishes, isInServiceArea: areBothInServiceArea }),
    tariffs: Object.fromEntries(bookedTariffs) as Quote['tariffs'],
  };
}
