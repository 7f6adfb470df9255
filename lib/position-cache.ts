import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { FleetDriver } from '@/domain/contracts/fleet';
import type { Order } from '@/domain/contracts/order';
import type { DriverPosition } from '@/domain/contracts/positions';
import type { TripUpdate } from '@/domain/contracts/socket-events';
import { FLEET_DRIVERS_KEY, orderKeys } from './query-keys';

/** Unlike a plain `setQueryData`, it does not make the rest of the data count as fresh. */
function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patch: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state?.data) return;
  queryClient.setQueryData(queryKey, patch(state.data), { updatedAt: state.dataUpdatedAt });
  if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/** Moves a car of a cached order. A new state or driver comes by refetch, together with its details. */
export function patchTripPosition(queryClient: QueryClient, update: TripUpdate): void {
  const { driverLat, driverLng, heading, positionAt, etaMin } = update;
  if (positionAt === null) return;
  patchQueryData<Order>(queryClient, orderKeys.detail(update.orderId), (order) => ({
    ...order,
    trips: order.trips.map((trip) => {
      const isSameCar = trip.id === update.tripId && trip.driverId === update.driverId;
      const isCurrent = trip.state === update.state && (trip.positionAt ?? '') <= positionAt;
      return isSameCar && isCurrent ? { ...trip, driverLat, driverLng, heading, positionAt, etaMin } : trip;
    }),
  }));
}

export function patchFleetPositions(queryClient: QueryClient, positions: DriverPosition[]): void {
  const positionsByDriver = new Map(positions.map((position) => [position.driverId, position]));
  patchQueryData<FleetDriver[]>(queryClient, FLEET_DRIVERS_KEY, (drivers) =>
    drivers.map((driver) => {
      const position = positionsByDriver.get(driver.id);
      if (!position || position.positionAt < (driver.position?.positionAt ?? '')) return driver;
      const { lat, lng, heading, positionAt } = position;
      return { ...driver, position: { lat, lng, heading, positionAt } };
    }),
  );
}
