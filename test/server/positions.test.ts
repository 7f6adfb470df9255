import { describe, expect, test, vi } from 'vitest';
import type { Coordinates } from '@/domain/geometry';
import { estimateRoute } from '@/domain/route-estimate';
import { buildLocationReport, postLocation } from './support/locations';
import { assignDriver, getOrder } from './support/order-actions';
import { advanceTrip, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { createDispatcher, createDriver } from './support/users';

const server = setUpServer();
const { tverskaya, arbat, sheremetyevo } = PLACES;
const NORTH_OF_TVERSKAYA = { lat: tverskaya.lat + 0.001, lng: tverskaya.lng };

async function startRide(options: Parameters<typeof createRide>[1] = { state: 'en_route' }) {
  const ride = await createRide(server, options);
  const driverSocket = await connectSocket(server, ride.driver);
  const passengerSocket = await connectSocket(server, ride.passenger);
  async function listUpdates() {
    await passengerSocket.flushEvents();
    return passengerSocket.listEvents('trip:update');
  }
  return {
    ...ride,
    passengerSocket,
    listUpdates,
    listLatitudes: async () => (await listUpdates()).map((update) => update.driverLat),
    sendFix: (point: Coordinates, seconds = 0) =>
      driverSocket.send('driver:location', buildLocationReport(ride.tripId, point, seconds)),
    getTrip: async () => (await getOrder(ride.passenger, ride.order.id)).trips[0]!,
  };
}

describe('relay', () => {
  test.each([
    { state: 'en_route', target: tverskaya },
    { state: 'on_trip', target: sheremetyevo },
  ] as const)('sends the position and the ETA to $target.label while $state', async ({ state, target }) => {
    const ride = await startRide({ state });
    await ride.sendFix(arbat);
    const etaMin = estimateRoute(arbat, target).minutes;
    expect(await ride.listUpdates()).toMatchObject([
      { tripId: ride.tripId, state, driverLat: arbat.lat, driverLng: arbat.lng, etaMin },
    ]);
  });

  test('turns the car in its direction of travel', async () => {
    const ride = await startRide();
    await ride.sendFix(NORTH_OF_TVERSKAYA, 0);
    await ride.sendFix(tverskaya, 10);
    expect(await ride.getTrip()).toMatchObject({ heading: 180 });
  });

  test("dates a fix by the server's clock and the fix's age", async () => {
    const ride = await startRide();
    server.clock.freeze();
    const body = { ...buildLocationReport(ride.tripId, arbat), ageMs: 20_000 };
    await ride.driver.api.request('POST /driver/location', { body });
    expect(await ride.listUpdates()).toMatchObject([
      { positionAt: server.clock.getInstantAfter({ seconds: -20 }) },
    ]);
  });

  test("sends an idle driver's position to dispatch", async () => {
    const dispatcherSocket = await connectSocket(server, await createDispatcher(server));
    const driver = await createDriver(server);
    await postLocation(driver, null, arbat);
    await expect
      .poll(() => dispatcherSocket.listEvents('fleet:positions').flat())
      .toContainEqual(expect.objectContaining({ driverId: driver.id, lat: arbat.lat }));
  });

  test('starts the waiting time when an arrived car reaches the pickup', async () => {
    const ride = await startRide();
    await ride.driver.api.request('POST /trips/:id/state', {
      params: { id: ride.tripId },
      body: { state: 'arrived' },
    });
    await ride.sendFix(arbat, 0);
    expect((await ride.getTrip()).waitingStartedAt).toBeNull();
    await ride.sendFix(tverskaya, 300);
    expect((await ride.getTrip()).waitingStartedAt).not.toBeNull();
  });
});

describe('filtering', () => {
  test('stays at the 10:00:20 fix when the 10:00:10 fix arrives after it', async () => {
    const ride = await startRide();
    await ride.sendFix(NORTH_OF_TVERSKAYA, 20);
    expect(await ride.sendFix(tverskaya, 10)).toEqual({ ok: true, isAccepted: false });
    expect(await ride.getTrip()).toMatchObject({ driverLat: NORTH_OF_TVERSKAYA.lat });
  });

  test('ignores Sheremetyevo between two fixes on Tverskaya', async () => {
    const ride = await startRide();
    for (const [index, point] of [tverskaya, sheremetyevo, tverskaya].entries())
      await ride.sendFix(point, index * 10);
    expect(await ride.listLatitudes()).toEqual([tverskaya.lat, tverskaya.lat]);
  });

  test('recovers from a false first fix', async () => {
    const ride = await startRide();
    for (const [index, point] of [sheremetyevo, tverskaya, tverskaya].entries())
      await ride.sendFix(point, index * 10);
    expect(await ride.getTrip()).toMatchObject({ driverLat: tverskaya.lat });
  });
});

describe('authorization', () => {
  test('loads the trip once for a series of fixes', async () => {
    const ride = await startRide();
    const querySpy = vi.spyOn(server.context.client, 'query');
    for (const seconds of [0, 10, 20]) await ride.sendFix(tverskaya, seconds);
    const statusQueries = querySpy.mock.calls.filter(([query]) =>
      JSON.stringify(query).includes('driver-status'),
    );
    querySpy.mockRestore();
    expect(statusQueries).toHaveLength(1);
  });

  test('refuses a fix from the passenger', async () => {
    const { passengerSocket, tripId } = await startRide();
    const acknowledgement = await passengerSocket.send('driver:location', buildLocationReport(tripId, arbat));
    expect(acknowledgement).toMatchObject({ error: { code: 'forbidden' } });
  });

  test('refuses a fix from a driver who was replaced', async () => {
    const ride = await startRide();
    await ride.sendFix(arbat, 0);
    await assignDriver(ride.dispatcher, ride.tripId, await createDriver(server), {
      replaces: ride.driver.id,
    });
    expect(await ride.sendFix(arbat, 10)).toMatchObject({ error: { code: 'not_found' } });
  });

  test('refuses a fix before the driver sets off', async () => {
    const ride = await startRide({ state: 'assigned' });
    expect(await ride.sendFix(arbat)).toMatchObject({ error: { code: 'not_found' } });
  });

  test('refuses a fix after the trip has ended', async () => {
    const ride = await startRide();
    await ride.sendFix(tverskaya, 0);
    await advanceTrip(ride.driver, ride.tripId, 'done');
    expect(await ride.sendFix(tverskaya, 10)).toMatchObject({ error: { code: 'not_found' } });
  });

  test('refuses an idle fix once the driver is off shift', async () => {
    const { api } = await createDriver(server);
    await api.request('POST /driver/location', { body: buildLocationReport(null, arbat, 0) });
    await api.request('PUT /driver/shift', { body: { isOnShift: false } });
    const error = await api.requestError('POST /driver/location', {
      body: buildLocationReport(null, arbat, 60),
    });
    expect(error.status).toBe(409);
  });
});
