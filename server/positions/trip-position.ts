import { getEtaMinutes } from '@/domain/eta';
import type { OrderRecord, TripRecord } from '@/server/orders/order-record';
import { PositionStore } from './position-store';

/** The fields of a trip view or a `trip:update` event that say where the car is. */
export function getTripPositionFields(positions: PositionStore, order: OrderRecord, trip: TripRecord) {
  const position = positions.getTripPosition(trip);
  return {
    driverLat: position?.lat ?? null,
    driverLng: position?.lng ?? null,
    heading: position?.heading ?? null,
    positionAt: position?.positionAt ?? null,
    etaMin: position ? getEtaMinutes(order, trip.state, position) : null,
  };
}
