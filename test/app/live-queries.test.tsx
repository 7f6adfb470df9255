import { afterEach, expect, jest, test } from '@jest/globals';
import { QueryClient, QueryObserver, type QueryKey } from '@tanstack/react-query';
import { createInProcessRealtime } from '@/dev/in-process-realtime';
import type { TripUpdate } from '@/domain/contracts/socket-events';
import { startLiveQueries } from '@/lib/live-queries';
import { buildOrder, buildTrip, IDS } from '@/test/fakes/fixtures';

const ORDER_KEY = ['orders', 'detail', IDS.order];
const RESPONSE_DELAY_MS = 100;
const TRIP = buildTrip({ state: 'en_route', driverLat: 55.7, positionAt: '2027-01-15T07:00:10.000Z' });
const UPDATE: TripUpdate = {
  ...TRIP,
  tripId: TRIP.id,
  driverLat: 55.8,
  positionAt: '2027-01-15T07:00:20.000Z',
};

afterEach(() => void jest.clearAllTimers());

function observeQuery(queryKey: QueryKey) {
  const queryClient = new QueryClient();
  const realtime = createInProcessRealtime();
  realtime.connect();
  startLiveQueries(realtime, queryClient);
  const queryFn = jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return buildOrder({ trips: [TRIP] });
  });
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  observer.subscribe(() => undefined);
  return { realtime, queryFn, getLatitude: () => observer.getCurrentResult().data?.trips[0]?.driverLat };
}

test('a position moves the car without a refetch', async () => {
  const { realtime, queryFn, getLatitude } = observeQuery(ORDER_KEY);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  realtime.emit('trip:update', UPDATE);
  await jest.advanceTimersByTimeAsync(5000);
  expect(getLatitude()).toBe(55.8);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test.each([{ positionAt: '2027-01-15T07:00:00.000Z' }, { driverId: 'replaced-driver' }])(
  'a position with %j does not move the car',
  async (overrides) => {
    const { realtime, getLatitude } = observeQuery(ORDER_KEY);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
    realtime.emit('trip:update', { ...UPDATE, ...overrides });
    expect(getLatitude()).toBe(55.7);
  },
);

test('a change during the first fetch causes a second one', async () => {
  const { realtime, queryFn } = observeQuery(ORDER_KEY);
  realtime.emit('order:update', { orderId: IDS.order });
  await jest.advanceTimersByTimeAsync(5000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a reconnect refetches the open screens', async () => {
  const { realtime, queryFn } = observeQuery(['driver', 'trips']);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  realtime.disconnect();
  realtime.connect();
  await jest.advanceTimersByTimeAsync(5000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('200 order changes within a second refetch the queue twice', async () => {
  const { realtime, queryFn } = observeQuery(['dispatch', 'orders', 'queue', {}]);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  queryFn.mockClear();
  for (let index = 0; index < 200; index++) {
    realtime.emit('order:update', { orderId: `order-${index}` });
    await jest.advanceTimersByTimeAsync(4);
  }
  await jest.advanceTimersByTimeAsync(5000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
