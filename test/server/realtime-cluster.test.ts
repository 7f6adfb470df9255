import { afterEach, beforeEach, expect, test } from 'vitest';
import { isDriverConnected } from '@/server/realtime/driver-presence';
import { buildLocationReport } from './support/locations';
import { cancelTrip } from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { startTestServer, type TestServer } from './support/test-server';
import { createDriver, createPassenger } from './support/users';

const server = setUpServer();
let peer: TestServer;

beforeEach(async () => {
  peer = await startTestServer({ peer: server });
});
afterEach(() => peer.stop());

test('stores and delivers a message once when both servers receive it', async () => {
  const { passenger, driver, tripId } = await createRide(server);
  const driverSocket = await connectSocket(peer, driver);
  const passengerSockets = [await connectSocket(server, passenger), await connectSocket(peer, passenger)];

  await Promise.all(passengerSockets.map((socket) => socket.sendMessage(tripId, 'A', 'client-A')));
  await passengerSockets[0]!.sendMessage(tripId, 'B');

  await expect
    .poll(() => driverSocket.listEvents('message:new'))
    .toMatchObject([{ body: 'A' }, { body: 'B' }]);
});

test("filters a fix against the driver's track from the other server", async () => {
  const { passenger, driver, tripId } = await createRide(server, { state: 'en_route' });
  const passengerSocket = await connectSocket(server, passenger);
  const driverSocket = await connectSocket(peer, driver);

  await driverSocket.send('driver:location', buildLocationReport(tripId, PLACES.tverskaya, 0));
  await expect
    .poll(() => passengerSocket.listEvents('trip:update'))
    .toMatchObject([{ driverLat: PLACES.tverskaya.lat }]);

  const body = buildLocationReport(tripId, PLACES.sheremetyevo, 10);
  expect(await driver.api.request('POST /driver/location', { body })).toEqual({ isAccepted: false });
});

test('refuses fixes for a trip that was cancelled on the other server', async () => {
  const { passenger, driver, tripId } = await createRide(server, { state: 'en_route' });
  const driverSocket = await connectSocket(peer, driver);
  await driverSocket.send('driver:location', buildLocationReport(tripId, PLACES.arbat, 0));

  await cancelTrip(passenger, tripId);
  await expect.poll(() => driverSocket.listEvents('trip:update').at(-1)?.state).toBe('cancelled');

  expect(
    await driverSocket.send('driver:location', buildLocationReport(tripId, PLACES.arbat, 10)),
  ).toMatchObject({ ok: false });
});

test('restores positions after a restart', async () => {
  const driver = await createDriver(server);
  await (await connectSocket(peer, driver)).send('driver:location', buildLocationReport(null, PLACES.arbat));

  await peer.stop();
  peer = await startTestServer({ peer: server });

  expect(peer.context.positions.getLatest(driver.id)).toMatchObject({
    lat: PLACES.arbat.lat,
    lng: PLACES.arbat.lng,
  });
});

test('closes the sockets of an account that was deleted on the other server', async () => {
  const passenger = await createPassenger(server);
  const { socket } = await connectSocket(peer, passenger);
  await passenger.api.request('DELETE /me');
  await expect.poll(() => socket.connected).toBe(false);
});

test('sends no SMS to a driver who is connected to the other server', async () => {
  const driver = await createDriver(server);
  await connectSocket(peer, driver);
  await expect.poll(() => isDriverConnected(server.context, driver.id)).toBe(true);

  await createRide(server, { driver });
  await server.runDueJobs();
  server.clock.advance({ minutes: 2 });
  await server.runDueJobs();

  expect(server.sms.listTexts(driver.phone)).toEqual([]);
});

test('sends a reminder once when both servers run jobs', async () => {
  const passenger = await createPassenger(server);
  await createOrder(passenger, { scheduledAt: server.clock.getInstantAfter({ hours: 3 }) });
  server.clock.advance({ hours: 2 });

  await Promise.all([server.runDueJobs(), peer.runDueJobs()]);
  await server.runDueJobs();

  expect(server.sms.listTexts(passenger.phone)).toEqual([expect.stringContaining('подача через час')]);
});

test('tells clients to refetch after the cluster bus reconnects', async () => {
  const passengerSocket = await connectSocket(peer, await createPassenger(server));
  await server.context.client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE application_name = 'kareta-bus' AND datname = current_database()`,
  );
  await expect.poll(() => passengerSocket.listEvents('query:invalidate')).toContainEqual({ queryKey: [] });
});
