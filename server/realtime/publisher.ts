import type { ServerEventName, ServerEvents, TripUpdate } from '@/domain/contracts/socket-events';
import type { ServerContext } from '@/server/context';
import type { OrderChange, OrderRecord, TripRecord } from '@/server/orders/order-record';
import type { PositionStore } from '@/server/positions/position-store';
import { getTripPositionFields } from '@/server/positions/trip-position';
import { DISCONNECT_TOPIC, DRIVERS_CHANGED_TOPIC, EVENT_TOPIC, type Audience } from './topics';

/** Reaches the connected clients of every server. Call it after the change has committed. */
export interface RealtimePublisher {
  publishEvent<Name extends ServerEventName>(
    audience: Audience,
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  publishOrderChange(change: OrderChange): void;
  /** Makes the audience's apps refetch the queries under `queryKey`. */
  publishInvalidation(invalidation: Audience & { queryKey: readonly string[] }): void;
  disconnectProfile(profileId: string): void;
}

function toTripUpdate(positions: PositionStore, order: OrderRecord, trip: TripRecord): TripUpdate {
  return {
    tripId: trip.id,
    orderId: order.id,
    state: trip.state,
    driverId: trip.driverId,
    ...getTripPositionFields(positions, order, trip),
  };
}

/** Includes drivers whom the change took off the order. */
function listAffectedDriverIds({ order, events }: OrderChange): string[] {
  const currentIds = order.trips.flatMap((trip) => trip.driverId ?? []);
  const previousIds = events.flatMap((event) => event.details.previousDriverId ?? []);
  return [...currentIds, ...previousIds];
}

export function createRealtimePublisher({
  bus,
  positions,
}: Pick<ServerContext, 'bus' | 'positions'>): RealtimePublisher {
  const publishEvent: RealtimePublisher['publishEvent'] = (audience, name, payload) =>
    bus.publish(EVENT_TOPIC, { audience, name, payload });

  function publishOrderChange(change: OrderChange): void {
    const { order, events } = change;
    const driverIds = listAffectedDriverIds(change);
    if (driverIds.length > 0) bus.publish(DRIVERS_CHANGED_TOPIC, driverIds);

    for (const trip of order.trips) {
      const isChanged = events.some(
        ({ type, tripId }) => type !== 'created' && (tripId ?? trip.id) === trip.id,
      );
      if (!isChanged) continue;
      const profileIds = [order.profileId, trip.driverId].filter((id) => id !== null);
      publishEvent({ profileIds }, 'trip:update', toTripUpdate(positions, order, trip));
    }

    const profileIds = [order.profileId, ...driverIds].filter((id) => id !== null);
    publishEvent({ profileIds, dispatchers: true }, 'order:update', { orderId: order.id });
  }

  return {
    publishEvent,
    publishOrderChange,
    publishInvalidation({ queryKey, ...audience }) {
      if (audience.profileIds) bus.publish(DRIVERS_CHANGED_TOPIC, audience.profileIds);
      publishEvent(audience, 'query:invalidate', { queryKey });
    },
    disconnectProfile: (profileId) => bus.publish(DISCONNECT_TOPIC, profileId),
  };
}
