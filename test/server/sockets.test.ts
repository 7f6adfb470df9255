import { expect, test } from 'vitest';
import { cancelTrip } from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();

test('accepts the bearer header', async () => {
  const { token } = await createPassenger(server);
  const { socket } = await connectSocket(server, null, {
    extraHeaders: { Authorization: `Bearer ${token}` },
  });
  expect(socket.connected).toBe(true);
});

test.each([undefined, 'unknown', { nested: true }])('refuses the token %j', async (token) => {
  await expect(connectSocket(server, null, { auth: { token } })).rejects.toThrow('unauthorized');
});

test('closes the socket of a session that signs out', async () => {
  const passenger = await createPassenger(server);
  const { socket } = await connectSocket(server, passenger);
  await passenger.api.request('DELETE /sessions/current');
  await expect.poll(() => socket.connected).toBe(false);
});

test.each([null, 'text', 7, [], { tripId: {} }, Buffer.from('binary')])(
  'refuses the payload %j',
  async (payload) => {
    const driverSocket = await connectSocket(server, await createDriver(server));
    for (const name of ['message:send', 'driver:location'] as const) {
      expect(await driverSocket.send(name, payload)).toMatchObject({ error: { code: 'validation_failed' } });
    }
  },
);

test.each(['error', 'constructor', '__proto__'])('refuses the unknown event %s', async (name) => {
  const { socket } = await connectSocket(server, await createPassenger(server));
  expect(await socket.emitWithAck(name, {})).toMatchObject({ error: { code: 'not_found' } });
});

test('closes the connection on an oversized packet', async () => {
  const { socket } = await connectSocket(server, await createPassenger(server));
  socket.emit('message:send', { body: 'x'.repeat(100_000) });
  await expect.poll(() => socket.connected).toBe(false);
});

test('announces a new order to its booker and to dispatch only', async () => {
  const passenger = await createPassenger(server);
  const users = [
    passenger,
    await createDispatcher(server),
    await createPassenger(server),
    await createDriver(server),
  ];
  const sockets = await Promise.all(users.map((user) => connectSocket(server, user)));

  await createOrder(passenger);

  await Promise.all(sockets.map((socket) => socket.flushEvents()));
  expect(sockets.map((socket) => socket.listEvents('order:update').length)).toEqual([1, 1, 0, 0]);
});

test('sends a cancellation to the driver as trip:update', async () => {
  const { passenger, driver, tripId } = await createRide(server);
  const driverSocket = await connectSocket(server, driver);
  await cancelTrip(passenger, tripId);
  await expect
    .poll(() => driverSocket.listEvents('trip:update'))
    .toMatchObject([{ tripId, state: 'cancelled' }]);
});
