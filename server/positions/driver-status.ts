import type { TripState } from '@/domain/enums';
import type { ServerContext } from '@/server/context';
import type { OrderRecord } from '@/server/orders/order-record';
import { DRIVERS_CHANGED_TOPIC } from '@/server/realtime/topics';

export interface ActiveTrip {
  id: string;
  state: TripState;
  isWaitingStarted: boolean;
  passengerId: string;
  order: Pick<OrderRecord, 'id' | 'originPlace' | 'destPlace'>;
}

export interface DriverStatus {
  isOnShift: boolean;
  activeTrip: ActiveTrip | null;
}

/** Lets a position be authorized without a query. A change on any server evicts the driver's entry. */
export interface DriverStatusCache {
  getStatus(driverId: string): Promise<DriverStatus>;
  reloadStatus(driverId: string): Promise<DriverStatus>;
}

const SELECT_STATUS = `
  SELECT d.is_on_shift AS "isOnShift",
    (SELECT json_build_object('id', t.id, 'state', t.state, 'isWaitingStarted', t.waiting_started_at IS NOT NULL,
        'passengerId', o.profile_id,
        'order', json_build_object('id', o.id, 'originPlace', o.origin_place, 'destPlace', o.dest_place))
      FROM trips t JOIN orders o ON o.id = t.order_id
      WHERE t.driver_id = d.id AND t.state IN ('en_route', 'arrived', 'on_trip')) AS "activeTrip"
  FROM drivers d WHERE d.id = $1`;

export function createDriverStatusCache({
  client,
  bus,
}: Pick<ServerContext, 'client' | 'bus'>): DriverStatusCache {
  // Holding promises means that an eviction also discards a load that is still in progress.
  const statuses = new Map<string, Promise<DriverStatus>>();

  async function loadStatus(driverId: string): Promise<DriverStatus> {
    const { rows } = await client.query<DriverStatus>({
      name: 'driver-status',
      text: SELECT_STATUS,
      values: [driverId],
    });
    return rows[0] ?? { isOnShift: false, activeTrip: null };
  }

  function reloadStatus(driverId: string): Promise<DriverStatus> {
    const status = loadStatus(driverId);
    if (bus.isConnected()) statuses.set(driverId, status);
    status.catch(() => statuses.delete(driverId));
    return status;
  }

  bus.subscribe(DRIVERS_CHANGED_TOPIC, (driverIds) =>
    driverIds.forEach((driverId) => statuses.delete(driverId)),
  );
  bus.onConnectionChange(() => statuses.clear());
  return { getStatus: (driverId) => statuses.get(driverId) ?? reloadStatus(driverId), reloadStatus };
}
