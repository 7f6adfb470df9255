import { beforeAll, expect, test } from 'vitest';
import { createCompany, createEmployee, deactivateCompany } from './support/company-accounts';
import {
  approveOrder,
  cancelTrip,
  CHILD_SEAT,
  collectOutcomes,
  getOrder,
  listOrders,
  putWishes,
} from './support/order-actions';
import { advanceTrip, createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { createDispatcher } from './support/users';

const server = setUpServer();
const BUSINESS_MIN_FARE = 1100;
let dispatcher;

beforeAll(async () => {
  dispatcher = await createDispatcher(server);
});

const buildShortRide = (employee) => ({
  destPlace: PLACES.arbat,
  paymentMethodId: employee.corporateMethodId,
});
const orderShortRide = (employee, overrides) =>
  createOrder(employee, { ...buildShortRide(employee), ...overrides });

test('accepts exactly three of 20 simultaneous orders when the limit has room for three', async () => {
  const company = await createCompany(dispatcher, { monthlyLimit: 3 * BUSINESS_MIN_FARE + 500 });
  const employees = await Promise.all(Array.from({ length: 20 }, () => createEmployee(server, company)));
  const outcomes = await collectOutcomes(employees.map((employee) => orderShortRide(employee)));
  expect(outcomes).toEqual([...Array(17).fill('corporate_limit_exceeded'), 'ok', 'ok', 'ok']);
});

test('creates no order for an inactive company', async () => {
  const company = await createCompany(dispatcher);
  const employee = await createEmployee(server, company);
  await deactivateCompany(dispatcher, company.id);
  await expect(orderShortRide(employee)).rejects.toMatchObject({
    status: 422,
    code: 'corporate_unavailable',
  });
  expect(await listOrders(employee)).toEqual([]);
});

test('frees the limit when an order is cancelled', async () => {
  const employee = await createEmployee(
    server,
    await createCompany(dispatcher, { monthlyLimit: BUSINESS_MIN_FARE }),
  );
  await cancelTrip(employee, (await orderShortRide(employee)).trips[0].id);
  expect((await orderShortRide(employee)).purpose).toBe('business');
});

test('counts an order in the month of its pickup', async () => {
  const employee = await createEmployee(
    server,
    await createCompany(dispatcher, { monthlyLimit: BUSINESS_MIN_FARE }),
  );
  await orderShortRide(employee);
  expect(
    (await orderShortRide(employee, { scheduledAt: server.clock.getInstantAfter({ days: 40 }) })).state,
  ).toBe('confirmed');
});

test('refuses a wish edit over the limit', async () => {
  const employee = await createEmployee(
    server,
    await createCompany(dispatcher, { monthlyLimit: BUSINESS_MIN_FARE }),
  );
  const order = await orderShortRide(employee);
  await expect(putWishes(employee, order.id, [CHILD_SEAT])).rejects.toMatchObject({
    code: 'corporate_limit_exceeded',
  });
});

test('refuses an approved price over the limit', async () => {
  const employee = await createEmployee(server, await createCompany(dispatcher, { monthlyLimit: 5000 }));
  const order = await orderShortRide(employee, { wishes: [{ code: 'elderly_help' }] });
  await expect(approveOrder(dispatcher, order.id, { price: 5001 })).rejects.toMatchObject({
    code: 'corporate_limit_exceeded',
  });
});

test('finishes a ride whose paid waiting passes the limit', async () => {
  const passenger = await createEmployee(
    server,
    await createCompany(dispatcher, { monthlyLimit: BUSINESS_MIN_FARE }),
  );
  const { driver, tripId } = await createRide(server, {
    state: 'arrived',
    passenger,
    order: buildShortRide(passenger),
  });
  server.clock.advance({ minutes: 20 });
  expect((await advanceTrip(driver, tripId, 'done')).fare).toBe(BUSINESS_MIN_FARE + 10 * 25);
});

test('lets the passenger move a booked order from an inactive company to cash', async () => {
  const company = await createCompany(dispatcher);
  const employee = await createEmployee(server, company);
  const { id } = await orderShortRide(employee);
  await deactivateCompany(dispatcher, company.id);
  expect((await getOrder(employee, id)).payment.isUnavailable).toBe(true);

  const order = await employee.api.request('PUT /orders/:id/payment', {
    params: { id },
    body: { paymentMethodId: employee.cashMethodId },
  });

  expect(order).toMatchObject({ purpose: 'personal', payment: { kind: 'cash', isUnavailable: false } });
});
