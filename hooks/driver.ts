import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import type { DriverTrip } from '@/domain/contracts/driver';
import { MINUTE_MS } from '@/domain/moscow-time';
import { isPostTripAccessExpired } from '@/domain/trip-state';
import { ApiError, isTransientError } from '@/lib/api-error';
import { driverKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';
import { applyQueuedActions, sendTripAction, type TripAction } from '@/lib/trip-actions';
import { getServerNow } from '@/store/clock';
import { addRefusal, useTripActionQueue } from '@/store/trip-actions';
import { useNow } from './use-now';
import { useQueueSender } from './use-queue-sender';

export function useDriver() {
  const { api } = useServices();
  return useQuery({ queryKey: driverKeys.me, queryFn: () => api.request('GET /driver/me') });
}

export function useSetShift() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isOnShift: boolean) => api.request('PUT /driver/shift', { body: { isOnShift } }),
    async onSuccess(driver) {
      await queryClient.cancelQueries({ queryKey: driverKeys.me });
      queryClient.setQueryData(driverKeys.me, driver);
    },
  });
}

/** `query.data` is the server's view. `trips` also reflects the taps that are still queued. */
export function useDriverTrips() {
  const { api } = useServices();
  const actions = useTripActionQueue((queue) => queue.items);
  const now = useNow(MINUTE_MS);
  const query = useQuery({ queryKey: driverKeys.trips, queryFn: () => api.request('GET /driver/trips') });
  const trips = useMemo(
    () =>
      query.data
        // The cache must not keep phones and a child's details on screen longer than the server would.
        ?.filter((trip) => !isPostTripAccessExpired(trip.finishedAt, now))
        .map((trip) => applyQueuedActions(trip, actions)),
    [query.data, actions, now],
  );
  return { query, trips };
}

async function storeTrip(queryClient: QueryClient, updatedTrip: DriverTrip): Promise<void> {
  const filters = { queryKey: driverKeys.trips };
  // A list requested before the action would undo it on screen.
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);
  queryClient.setQueryData<DriverTrip[]>(driverKeys.trips, (trips) =>
    trips?.map((trip) =>
      trip.id === updatedTrip.id && trip.updatedAt <= updatedTrip.updatedAt ? updatedTrip : trip,
    ),
  );
  if (wasFetching) void queryClient.invalidateQueries(filters);
}

export function useMarkTripSeen() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.request('POST /trips/:id/seen', { params: { id } }),
    onSuccess: (trip) => storeTrip(queryClient, trip),
  });
}

export function enqueueTripAction(trip: DriverTrip, action: TripAction): void {
  useTripActionQueue.getState().enqueue({
    ...action,
    id: randomUUID(),
    tripId: trip.id,
    orderNumber: trip.order.number,
    tappedAtMs: Date.now(),
    tappedAt: getServerNow().toISOString(),
  });
}

export function useQueuedActionCount(tripId: string): number {
  return useTripActionQueue(({ items }) => items.filter((action) => action.tripId === tripId).length);
}

/** Replays the queued taps. A refusal drops the rest of that trip's taps, since each builds on the last. */
export function useTripActionSender(): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  useQueueSender(useTripActionQueue, async (action) => {
    try {
      await storeTrip(queryClient, await sendTripAction(api, action));
    } catch (error) {
      if (!(error instanceof ApiError) || isTransientError(error) || error.code === 'unauthorized')
        throw error;
      addRefusal({ orderNumber: action.orderNumber, code: error.code });
      useTripActionQueue.getState().removeWhere(({ tripId }) => tripId === action.tripId);
      void queryClient.invalidateQueries({ queryKey: driverKeys.trips });
    }
  });
}
