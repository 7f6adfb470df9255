import { describe, expect, test, vi } from 'vitest';
import { isDriverConnected } from '@/server/realtime/driver-presence';
import { deliverSms, listNoticeKinds } from './support/notices';
import { cancelOrder } from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const sendNotice = vi.fn(async () => undefined);
const server = setUpServer({ push: { sendNotice } });

describe('channels', () => {
  test.each([
    { language: 'ru', title: 'Водитель назначен' },
    { language: 'en', title: 'Driver assigned' },
  ] as const)('sends a notice to the socket in $language', async ({ language, title }) => {
    const passenger = await createPassenger(server, { language });
    const socket = await connectSocket(server, passenger);
    await createRide(server, { passenger });
    await expect
      .poll(() => socket.listEvents('notice:new'))
      .toMatchObject([{ title, body: expect.stringContaining('А123ВС777') }]);
  });

  test("pushes a notice to the profile's push token", async () => {
    const passenger = await createPassenger(server);
    await passenger.api.request('PATCH /me', { body: { pushToken: 'device-1' } });
    await createRide(server, { passenger });
    expect(sendNotice).toHaveBeenCalledExactlyOnceWith(
      'device-1',
      expect.objectContaining({ kind: 'driver_assigned' }),
    );
  });

  test('marks notices as read up to an id', async () => {
    const { api } = (await createRide(server, { state: 'arrived' })).passenger;
    const { items } = await api.request('GET /notices', { query: {} });
    await api.request('POST /notices/read', { body: { lastId: items[1]!.id } });
    expect(await api.request('GET /notices/unread')).toEqual({ count: 1 });
  });

  test('stores a due reminder before working through a backlog of SMS', async () => {
    const { passenger } = await createRide(server, { state: 'arrived' });
    await createOrder(passenger, { scheduledAt: server.clock.getInstantAfter({ minutes: 70 }) });
    server.clock.advance({ minutes: 11 });
    let kindsAtFirstSms;
    vi.spyOn(server.sms, 'send').mockImplementationOnce(async () => {
      kindsAtFirstSms = await listNoticeKinds(passenger);
    });
    await server.runDueJobs();
    expect(kindsAtFirstSms).toContain('reminder');
  });

  test('retries an SMS that the gateway refused', async () => {
    const { passenger } = await createRide(server, { state: 'arrived' });
    server.sms.isFailing = true;
    expect(await deliverSms(server, passenger.phone)).toEqual([]);

    server.sms.isFailing = false;
    server.clock.advance({ minutes: 1 });
    expect(await deliverSms(server, passenger.phone)).toEqual([
      'Карета подана. Вас ждёт Сергей Волков, Mercedes-Benz E-Class, А123ВС777.',
    ]);
  });

  test('sends an SMS to a driver who is not connected', async () => {
    const { driver, order } = await createRide(server);
    expect(await deliverSms(server, driver.phone)).toEqual([
      `Карета: Новая поездка. Заказ № ${order.number}. Посмотрите маршрут и пожелания.`,
    ]);
  });

  test("sends an SMS when the driver's socket times out before the trip is seen", async () => {
    const driver = await createDriver(server);
    const { socket } = await connectSocket(server, driver);
    await expect.poll(() => isDriverConnected(server.context, driver.id)).toBe(true);
    await createRide(server, { driver });
    expect(await deliverSms(server, driver.phone)).toEqual([]);

    socket.disconnect();
    await expect.poll(() => isDriverConnected(server.context, driver.id)).toBe(false);
    server.clock.advance({ minutes: 2 });
    expect(await deliverSms(server, driver.phone)).toHaveLength(1);
  });
});

describe('reminder', () => {
  async function createPreorder(minutes: number) {
    const passenger = await createPassenger(server);
    const order = await createOrder(passenger, { scheduledAt: server.clock.getInstantAfter({ minutes }) });
    async function countSmsAfter(elapsedMinutes: number) {
      server.clock.advance({ minutes: elapsedMinutes });
      return (await deliverSms(server, passenger.phone)).length;
    }
    return { passenger, params: { id: order.id }, countSmsAfter };
  }

  test('is sent 60 minutes before the pickup', async () => {
    const { passenger, countSmsAfter } = await createPreorder(180);
    expect(await countSmsAfter(119)).toBe(0);
    expect(await countSmsAfter(1)).toBe(1);
    expect(await listNoticeKinds(passenger)).toEqual(['reminder']);
  });

  test('moves with the pickup time', async () => {
    const { params, countSmsAfter } = await createPreorder(180);
    const body = { scheduledAt: server.clock.getInstantAfter({ minutes: 240 }) };
    await (await createDispatcher(server)).api.request('PATCH /dispatch/orders/:id', { params, body });
    expect(await countSmsAfter(120)).toBe(0);
    expect(await countSmsAfter(60)).toBe(1);
  });

  test('is dropped on cancel', async () => {
    const { passenger, params, countSmsAfter } = await createPreorder(180);
    await cancelOrder(passenger, params.id);
    expect(await countSmsAfter(120)).toBe(0);
  });

  test('is not sent for a pickup booked less than an hour ahead', async () => {
    const { countSmsAfter } = await createPreorder(40);
    expect(await countSmsAfter(1)).toBe(0);
  });
});
