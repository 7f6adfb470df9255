import { expect, test } from 'vitest';
import { getMoscowTime } from '@/domain/moscow-time';
import { deliverSms, listNoticeKinds } from './support/notices';
import { assignDriver } from './support/order-actions';
import { advanceTrip } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createDriver, createPassenger, generatePhone } from './support/users';

const server = setUpServer();

async function activateDailyRoute() {
  const passenger = await createPassenger(server);
  const dispatcher = await createDispatcher(server);
  const driver = await createDriver(server);
  const rider = { name: 'Миша', phone: generatePhone() };
  const route = await passenger.api.request('POST /route-requests', {
    headers: {},
    body: {
      origin: PLACES.tverskaya,
      dest: PLACES.arbat,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      time: getMoscowTime(server.clock.getInstantAfter({ minutes: 90 })),
      class: 'business',
      permanentDriver: true,
      rider,
    },
  });
  const params = { id: route.id };
  const setDriver = (driverId: string) =>
    dispatcher.api.request('POST /dispatch/route-requests/:id/activate', { params, body: { driverId } });
  await setDriver(driver.id);
  const [firstTrip] = await driver.api.request('GET /driver/trips');
  return { passenger, dispatcher, driver, rider, params, setDriver, firstTripId: firstTrip!.id };
}

test('announces a route once, not each of its rides', async () => {
  const { passenger, driver } = await activateDailyRoute();
  expect(await listNoticeKinds(passenger)).toEqual(['route_activated']);
  expect(await listNoticeKinds(driver)).toEqual(['route_activated']);
});

test('sends the rider a link only when a ride sets off', async () => {
  const { driver, rider, firstTripId } = await activateDailyRoute();
  expect(await deliverSms(server, rider.phone)).toHaveLength(0);
  await advanceTrip(driver, firstTripId, 'en_route');
  expect(await deliverSms(server, rider.phone)).toHaveLength(1);
});

test('sends one SMS to each person when the permanent driver changes', async () => {
  const { passenger, driver, setDriver } = await activateDailyRoute();
  await server.runDueJobs();
  const newDriver = await createDriver(server);

  await setDriver(newDriver.id);

  expect(await deliverSms(server, passenger.phone)).toEqual([
    expect.stringContaining('Водитель маршрута заменён'),
  ]);
  expect(server.sms.listTexts(newDriver.phone)).toHaveLength(1);
  expect(server.sms.listTexts(driver.phone).slice(1)).toEqual([expect.stringContaining('Вас сняли')]);
});

test('announces a substitute for one ride, and the return of the permanent driver', async () => {
  const { passenger, dispatcher, driver, firstTripId } = await activateDailyRoute();
  const substitute = await createDriver(server);
  const params = { id: firstTripId };

  await assignDriver(dispatcher, params.id, substitute, { replaces: driver.id });
  await assignDriver(dispatcher, params.id, driver, { replaces: substitute.id });

  expect(await listNoticeKinds(passenger)).toEqual([
    'route_activated',
    'driver_substituted',
    'driver_replaced',
  ]);
  expect(await listNoticeKinds(driver)).toEqual(['route_activated', 'driver_removed', 'driver_assigned']);
});

test('sends an SMS for each of two rides cancelled while the first SMS is still queued', async () => {
  const { passenger, dispatcher, driver } = await activateDailyRoute();
  for (const { id } of (await driver.api.request('GET /driver/trips')).slice(0, 2)) {
    await dispatcher.api.request('POST /dispatch/trips/:id/cancel', {
      params: { id },
      body: { reason: 'no_car' },
    });
  }
  expect(await deliverSms(server, passenger.phone)).toHaveLength(2);
});

test("names the nearest ride in the driver's SMS when the route ends", async () => {
  const { passenger, driver, params } = await activateDailyRoute();
  const [{ order }] = await driver.api.request('GET /driver/trips');
  await passenger.api.request('POST /route-requests/:id/end', { params });
  expect((await deliverSms(server, driver.phone)).at(-1)).toContain(String(order.number));
});
