import { beforeEach, describe, expect, test } from 'vitest';
import { addCalendarDays, createMoscowInstant, getMoscowDate } from '@/domain/moscow-time';
import { regularRidesJob } from '@/server/regular-routes/jobs';
import { TEST_START_DATE } from './support/clock';
import { createCompany, createEmployee } from './support/company-accounts';
import { listNoticeKinds } from './support/notices';
import { assignDriver, getDispatchOrder, listOrders, NANNY_WISHES, putWishes } from './support/order-actions';
import { createRide } from './support/orders';
import { PLACES } from './support/places';
import { activateRoute, requestRoute } from './support/regular-routes';
import { setUpServer } from './support/set-up-server';
import { assignNanny, blockStaffMember, createNanny } from './support/staff';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();
const sunday = TEST_START_DATE;
const [monday, tuesday, wednesday] = [1, 2, 3].map((dayCount) => addCalendarDays(sunday, dayCount));
let passenger, dispatcher, driver;

beforeEach(async () => {
  passenger = await createPassenger(server);
  dispatcher = await createDispatcher(server);
  driver = await createDriver(server);
});

const createActiveRoute = async (overrides) =>
  activateRoute(dispatcher, await requestRoute(passenger, overrides), { driverId: driver.id });
const runRidesJob = () => regularRidesJob.run(server.context, {});

const listUpcomingDates = async () =>
  (await listOrders(passenger, 'upcoming')).map((order) => getMoscowDate(order.scheduledAt));

describe('activation', () => {
  test('orders a week of approved rides, assigned to the permanent driver', async () => {
    await createActiveRoute({ wishes: [{ code: 'elderly_help' }] });
    expect(await listOrders(passenger, 'upcoming')).toMatchObject(
      Array(3).fill({ state: 'confirmed', trips: [{ state: 'assigned', driverId: driver.id }] }),
    );
  });

  test("runs a Monday 00:30 route on Moscow's Monday", async () => {
    await createActiveRoute({ weekdays: [1], time: '00:30' });
    expect((await listOrders(passenger, 'upcoming')).map((order) => order.scheduledAt)).toEqual([
      `${sunday}T21:30:00.000Z`,
    ]);
  });

  test('names the same nanny on every ride', async () => {
    const nanny = await createNanny(dispatcher, 'Вера');
    const { rides } = await activateRoute(
      dispatcher,
      await requestRoute(passenger, { wishes: NANNY_WISHES }),
      {
        driverId: driver.id,
        nannyId: nanny.id,
      },
    );
    const orders = await Promise.all(rides.map((ride) => getDispatchOrder(dispatcher, ride.order.id)));
    expect(orders.map((order) => order.trips[0].nanny.id)).toEqual(Array(3).fill(nanny.id));
  });

  test('refuses a second Monday 08:00 route for the same driver, naming the first', async () => {
    const { number } = await createActiveRoute({ weekdays: [1] });
    await expect(createActiveRoute({ weekdays: [1] })).rejects.toMatchObject({
      code: 'driver_route_conflict',
      details: { routeNumber: number },
    });
  });

  test('refuses a driver whose pre-order next month overlaps, naming the order', async () => {
    const scheduledAt = createMoscowInstant(addCalendarDays(monday, 28), '08:10').toISOString();
    const { order } = await createRide(server, { driver, order: { scheduledAt } });
    await expect(createActiveRoute()).rejects.toMatchObject({
      code: 'driver_busy',
      details: { orderNumber: order.number },
    });
  });

  test('keeps the permanent driver from a pre-order that overlaps a ride next month', async () => {
    await createActiveRoute();
    const scheduledAt = createMoscowInstant(addCalendarDays(monday, 28), '08:10').toISOString();
    await expect(createRide(server, { driver, order: { scheduledAt } })).rejects.toMatchObject({
      code: 'driver_route_conflict',
    });
  });

  test('requires a driver when a permanent one was asked for', async () => {
    await expect(activateRoute(dispatcher, await requestRoute(passenger), {})).rejects.toMatchObject({
      fields: { driverId: 'required' },
    });
  });

  test('requires a price when the route leaves the service area', async () => {
    await expect(createActiveRoute({ dest: PLACES.tver })).rejects.toMatchObject({
      fields: { price: 'required' },
    });
  });

  test('moves coming rides to a new permanent driver', async () => {
    const newDriver = await createDriver(server);
    const { rides } = await activateRoute(dispatcher, await createActiveRoute(), { driverId: newDriver.id });
    expect(rides.map((ride) => ride.order.driverId)).toEqual(Array(3).fill(newDriver.id));
  });
});

describe('the rides job', () => {
  test('makes one order per date however often it runs', async () => {
    await createActiveRoute({ weekdays: [1] });
    server.clock.advance({ days: 1 });
    await Promise.all([runRidesJob(), runRidesJob(), runRidesJob()]);
    expect(await listUpcomingDates()).toEqual([monday, addCalendarDays(monday, 7)]);
  });

  test('leaves a ride to dispatch when the permanent driver is blocked', async () => {
    const { rides } = await createActiveRoute();
    await blockStaffMember(dispatcher, 'drivers', driver);
    const order = await getDispatchOrder(dispatcher, rides[0].order.id);
    expect(order.customReasons).toEqual(['requested_driver']);
  });

  test('records another driver on a ride as a substitute', async () => {
    const { rides } = await createActiveRoute();
    await blockStaffMember(dispatcher, 'drivers', driver);
    const order = await getDispatchOrder(dispatcher, rides[0].order.id);
    const { events } = await assignDriver(dispatcher, order.trips[0].id, await createDriver(server));

    expect(events.at(-1).details.isSubstitute).toBe(true);
  });

  test("reports a ride over the company's limit once, to the passenger and to dispatch", async () => {
    const company = await createCompany(dispatcher, { monthlyLimit: 100 });
    passenger = await createEmployee(server, company);
    const { rides } = await createActiveRoute({
      weekdays: [1],
      paymentMethodId: passenger.corporateMethodId,
    });
    await runRidesJob();

    expect(rides).toMatchObject([{ status: 'failed', failureReason: 'corporate_limit_exceeded' }]);
    for (const user of [passenger, dispatcher]) {
      expect((await listNoticeKinds(user)).filter((kind) => kind === 'route_ride_failed')).toHaveLength(1);
    }
  });
});

describe('the passenger', () => {
  const setSkipped = ({ id }, date, isSkipped) =>
    passenger.api.request('PUT /route-requests/:id/rides/:date', {
      params: { id, date },
      body: { isSkipped },
    });
  const setPause = ({ id }, pause) =>
    passenger.api.request('PUT /route-requests/:id/pause', { params: { id }, body: { pause } });

  test('skips a day, which the job does not order again', async () => {
    await setSkipped(await createActiveRoute(), tuesday, true);
    await runRidesJob();
    expect(await listUpcomingDates()).toEqual([monday, wednesday]);
  });

  test('restores a skipped day', async () => {
    const route = await createActiveRoute();
    await setSkipped(route, tuesday, true);
    await setSkipped(route, tuesday, false);
    expect(await listUpcomingDates()).toEqual([monday, tuesday, wednesday]);
  });

  test('pauses a range of dates', async () => {
    await setPause(await createActiveRoute(), { startDate: monday, endDate: tuesday });
    await runRidesJob();
    expect(await listUpcomingDates()).toEqual([wednesday]);
  });

  test('resumes a paused route', async () => {
    const route = await createActiveRoute();
    await setPause(route, { startDate: monday, endDate: tuesday });
    await setPause(route, null);
    expect(await listUpcomingDates()).toEqual([monday, tuesday, wednesday]);
  });

  test('ends the route and its coming rides', async () => {
    const { id } = await createActiveRoute();
    await passenger.api.request('POST /route-requests/:id/end', { params: { id } });
    await runRidesJob();
    expect(await listUpcomingDates()).toEqual([]);
  });
});

describe('a route with a nanny', () => {
  const listNannyIds = async () =>
    (await driver.api.request('GET /driver/trips')).map((trip) => trip.nanny?.id);
  let route;

  beforeEach(async () => {
    const nanny = await createNanny(dispatcher);
    route = await activateRoute(dispatcher, await createActiveRoute({ wishes: NANNY_WISHES }), {
      nannyId: nanny.id,
    });
  });

  test("leaves a substitute on her ride when the route's nanny changes", async () => {
    const [substitute, newNanny] = [await createNanny(dispatcher), await createNanny(dispatcher)];
    const [{ id }] = await driver.api.request('GET /driver/trips');
    await assignNanny(dispatcher, id, substitute);
    await activateRoute(dispatcher, route, { nannyId: newNanny.id });
    expect(await listNannyIds()).toEqual([substitute.id, newNanny.id, newNanny.id]);
  });

  test('takes a removed nanny off the coming rides', async () => {
    await activateRoute(dispatcher, route, { nannyId: null });
    expect(await listNannyIds()).toEqual([undefined, undefined, undefined]);
  });
});

test('prices a wish edit on the surcharges that the approved price of a route included', async () => {
  await activateRoute(dispatcher, await requestRoute(passenger, { class: 'vip', wishes: NANNY_WISHES }), {
    driverId: driver.id,
    price: 3000,
  });
  await dispatcher.api.request('PUT /dispatch/tariffs/:class', {
    params: { class: 'vip' },
    body: { base: 1100, perKm: 65, perMin: 45, minFare: 2500, wishSurcharges: { nanny: 3500 } },
  });
  server.clock.advance({ days: 7 });
  await runRidesJob();

  const { id } = (await listOrders(passenger, 'upcoming')).at(-1);
  expect((await putWishes(passenger, id, [])).estimate).toBe(3000 - 2000 - 300);
});
