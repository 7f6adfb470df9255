import type { TripState } from './enums';
import type { Coordinates } from './geometry';
import { estimateRoute } from './route-estimate';

interface OrderEndpoints {
  originPlace: Coordinates;
  destPlace: Coordinates;
}

/** Minutes from `position` to the pickup in en_route and to the destination in on_trip. Null in other states. */
export function getEtaMinutes(
  order: OrderEndpoints,
  tripState: TripState,
  position: Coordinates,
): number | null {
  if (tripState !== 'en_route' && tripState !== 'on_trip') return null;
  const target = tripState === 'en_route' ? order.originPlace : order.destPlace;
  return Math.max(1, estimateRoute(position, target).minutes);
}

/** Minutes until an active trip ends. With no position, the whole ride is assumed to remain. */
export function getRemainingTripMinutes(
  order: OrderEndpoints & { minutes: number },
  tripState: TripState,
  position: Coordinates | undefined,
): number {
  const etaMinutes = position ? getEtaMinutes(order, tripState, position) : null;
  if (tripState === 'on_trip') return etaMinutes ?? order.minutes;
  return (etaMinutes ?? 0) + order.minutes;
}
