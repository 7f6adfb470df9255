import { describe, expect, test } from 'vitest';
import { assignDriver } from './support/order-actions';
import { createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { createDriver, createPassenger, type TestUser } from './support/users';

const server = setUpServer();

async function openChat(options?: Parameters<typeof createRide>[1]) {
  const ride = await createRide(server, options);
  const params = { id: ride.tripId };
  const passengerSocket = await connectSocket(server, ride.passenger);
  const listMessages = async (user: TestUser = ride.passenger) =>
    (await user.api.request('GET /trips/:id/messages', { params, query: {} })).items;

  return {
    ...ride,
    params,
    passengerSocket,
    listMessages,
    listBodies: async (user?: TestUser) => (await listMessages(user)).map(({ body }) => body),
    sendAsPassenger: (body: string, clientId?: string) =>
      passengerSocket.sendMessage(ride.tripId, body, clientId),
    markAllRead: (user: TestUser) =>
      user.api.request('POST /trips/:id/messages/read', {
        params,
        body: { sequence: Number.MAX_SAFE_INTEGER },
      }),
    async replaceDriver() {
      const driver = await createDriver(server);
      await assignDriver(ride.dispatcher, ride.tripId, driver, { replaces: ride.driver.id });
      return driver;
    },
  };
}

describe('sending', () => {
  test('stores and delivers exactly A, B when both are resent', async () => {
    const chat = await openChat();
    const driverSocket = await connectSocket(server, chat.driver);

    for (const body of ['A', 'B', 'A', 'B']) {
      expect(await chat.sendAsPassenger(body, `client-${body}`)).toMatchObject({
        ok: true,
        message: { body },
      });
    }

    await driverSocket.flushEvents();
    expect(driverSocket.listEvents('message:new').map(({ body }) => body)).toEqual(['A', 'B']);
    expect(await chat.listBodies()).toEqual(['A', 'B']);
  });

  test('keeps the order of a burst', async () => {
    const chat = await openChat();
    const bodies = Array.from({ length: 30 }, (_, index) => `Message ${index}`);
    await Promise.all(bodies.map((body) => chat.sendAsPassenger(body)));
    expect(await chat.listBodies()).toEqual(bodies);
  });

  test('scopes a clientId to its sender', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('Question', '1');
    await (await connectSocket(server, chat.driver)).sendMessage(chat.tripId, 'Answer', '1');
    expect(await chat.listBodies()).toEqual(['Question', 'Answer']);
  });

  test.each([
    ['required', '  '],
    ['too_long', 'я'.repeat(1001)],
    ['invalid_characters', 'a\0b'],
  ])('refuses a body with the error %s', async (code, body) => {
    const chat = await openChat();
    expect(await chat.sendAsPassenger(body)).toMatchObject({ error: { fields: { body: code } } });
  });

  test('refuses more than 120 messages a minute', async () => {
    const chat = await openChat();
    await Promise.all(Array.from({ length: 120 }, () => chat.sendAsPassenger('')));
    expect(await chat.sendAsPassenger('Hello')).toMatchObject({ error: { code: 'rate_limited' } });
  });

  test('pages from the latest messages to earlier ones', async () => {
    const { sendAsPassenger, passenger, params } = await openChat();
    for (const body of ['A', 'B', 'C']) await sendAsPassenger(body);

    const firstPage = await passenger.api.request('GET /trips/:id/messages', { params, query: { limit: 2 } });
    const query = { limit: 2, cursor: firstPage.next! };
    const secondPage = await passenger.api.request('GET /trips/:id/messages', { params, query });

    expect(firstPage.items).toMatchObject([{ body: 'B' }, { body: 'C' }]);
    expect(secondPage).toMatchObject({ items: [{ body: 'A' }], next: null });
  });
});

describe('access', () => {
  test('lets dispatch read and write', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('Gate 3');
    await (await connectSocket(server, chat.dispatcher)).sendMessage(chat.tripId, 'Noted');
    expect(await chat.listMessages(chat.dispatcher)).toMatchObject([
      { body: 'Gate 3' },
      { senderRole: 'dispatcher' },
    ]);
  });

  test.each([createPassenger, createDriver])(
    'hides the thread from an unrelated user (%#)',
    async (createUser) => {
      const { params, tripId } = await openChat();
      const user = await createUser(server);
      const socket = await connectSocket(server, user);
      expect(await user.api.requestError('GET /trips/:id/messages', { params })).toMatchObject({
        status: 404,
      });
      expect(await socket.sendMessage(tripId, 'Hello')).toMatchObject({ error: { code: 'not_found' } });
    },
  );

  test('cuts off a replaced driver at once', async () => {
    const chat = await openChat();
    const driverSocket = await connectSocket(server, chat.driver);
    await chat.replaceDriver();

    await chat.sendAsPassenger('Gate 3');

    expect(await driverSocket.sendMessage(chat.tripId, 'Hello')).toMatchObject({
      error: { code: 'not_found' },
    });
    expect(driverSocket.listEvents('message:new')).toEqual([]);
  });

  test("ends the driver's access an hour after the trip", async () => {
    const { driver, params, listBodies } = await openChat({ state: 'done' });
    server.clock.advance({ minutes: 59 });
    expect(await listBodies(driver)).toEqual([]);
    server.clock.advance({ minutes: 1 });
    expect(await driver.api.requestError('GET /trips/:id/messages', { params })).toMatchObject({
      status: 404,
    });
  });

  test('leaves a closed thread readable by the booker', async () => {
    const chat = await openChat({ state: 'done' });
    await chat.sendAsPassenger('Thank you');
    server.clock.advance({ hours: 1 });
    expect(await chat.sendAsPassenger('Too late')).toMatchObject({ error: { code: 'chat_closed' } });
    expect(await chat.listBodies()).toEqual(['Thank you']);
  });

  test('acknowledges a resend after the thread has closed', async () => {
    const chat = await openChat({ state: 'done' });
    await chat.sendAsPassenger('Thank you', 'client-1');
    server.clock.advance({ hours: 1 });
    expect(await chat.sendAsPassenger('Thank you', 'client-1')).toMatchObject({ ok: true });
  });
});

describe('read marks', () => {
  test('counts only the messages of others as unread', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('A');
    await chat.sendAsPassenger('B');
    await (await connectSocket(server, chat.driver)).sendMessage(chat.tripId, 'C');
    expect(await chat.driver.api.request('GET /messages/unread')).toEqual({ [chat.tripId]: 2 });
    expect(await chat.passenger.api.request('GET /messages/unread')).toEqual({ [chat.tripId]: 1 });
  });

  test('tells the sender that a message was read', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('A');
    await chat.markAllRead(chat.driver);
    const [message] = await chat.listMessages();
    await expect
      .poll(() => chat.passengerSocket.listEvents('message:read'))
      .toEqual([
        {
          tripId: chat.tripId,
          readerId: chat.driver.id,
          sequence: message!.sequence,
          readAt: message!.readAt,
        },
      ]);
  });

  test('does not let the sender mark their own message as read', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('A');
    await chat.markAllRead(chat.passenger);
    expect(await chat.listMessages()).toMatchObject([{ readAt: null }]);
  });

  test('leaves a message sent after the mark unread', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('A');
    await chat.markAllRead(chat.driver);
    await chat.sendAsPassenger('B');
    expect(await chat.driver.api.request('GET /messages/unread')).toEqual({ [chat.tripId]: 1 });
  });

  test('shows a replacement driver the earlier messages as unread', async () => {
    const chat = await openChat();
    await chat.sendAsPassenger('Gate 3');
    await chat.markAllRead(chat.driver);
    const replacement = await chat.replaceDriver();
    expect(await replacement.api.request('GET /messages/unread')).toEqual({ [chat.tripId]: 1 });
  });
});
