import { beforeAll, expect, it } from 'vitest';
import {
  approveOrder,
  cancelTrip,
  CHILD_SEAT,
  collectOutcomes,
  createEmployee,
  getOrder,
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

const createCompany = (monthlyLimit) =>
  dispatcher.api.request('POST /dispatch/companies', { body: { name: 'Вектор', monthlyLimit } });
const deactivateCompany = ({ id }) =>
  dispatcher.api.request('PATCH /dispatch/companies/:id', { params: { id }, body: { active: false } });
const buildShortRide = (employee) => ({
  destPlace: PLACES.arbat,
  paymentMethodId: employee.corporateMethodId,
});
const orderShortRide = (employee, overrides) =>
  createOrder(employee, { ...buildShortRide(employee), ...overrides });

it('accepts exactly three of 20 simultaneous orders when the limit has room for three', async () => {
  const company = await createCompany(3 * BUSINESS_MIN_FARE + 500);
  const employees = await Promise.all(Array.from({ length: 20 }, () => createEmployee(server, company)));
  const outcomes = await collectOutcomes(employees.map((employee) => orderShortRide(employee)));
  expect(outcomes).toEqual([...Array(17).fill('corporate_limit_exceeded'), 'ok', 'ok', 'ok']);
});

it('creates no order for an inactive company', async () => {
  const company = await createCompany();
  const employee = await createEmployee(server, company);
  await deactivateCompany(company);
  await expect(orderShortRide(employee)).rejects.toMatchObject({
    status: 422,
    code: 'corporate_unavailable',
  });
  expect((await employee.api.request('GET /orders', { query: {} })).items).toEqual([]);
});

it('frees the limit when an order is cancelled', async () => {
  const employee = await createEmployee(server, await createCompany(BUSINESS_MIN_FARE));
  await cancelTrip(employee, (await orderShortRide(employee)).trips[0].id);
  expect((await orderShortRide(employee)).purpose).toBe('business');
});

it('counts an order in the month of its pickup', async () => {
  const employee = await createEmployee(server, await createCompany(BUSINESS_MIN_FARE));
  await orderShortRide(employee);
  expect(
    (await orderShortRide(employee, { scheduledAt: server.clock.getInstantAfter({ days: 40 }) })).state,
  ).toBe('confirmed');
});

it('refuses a wish edit over the limit', async () => {
  const employee = await createEmployee(server, await createCompany(BUSINESS_MIN_FARE));
  const order = await orderShortRide(employee);
  await expect(putWishes(employee, order.id, [CHILD_SEAT])).rejects.toMatchObject({
    code: 'corporate_limit_exceeded',
  });
});

it('refuses an approved price over the limit', async () => {
  const employee = await createEmployee(server, await createCompany(5000));
  const order = await orderShortRide(employee, { wishes: [{ code: 'elderly_help' }] });
  await expect(approveOrder(dispatcher, order.id, { price: 5001 })).rejects.toMatchObject({
    code: 'corporate_limit_exceeded',
  });
});

it('finishes a ride whose paid waiting passes the limit', async () => {
  const passenger = await createEmployee(server, await createCompany(BUSINESS_MIN_FARE));
  const { driver, tripId } = await createRide(server, {
    state: 'arrived',
    passenger,
    order: buildShortRide(passenger),
  });
  server.clock.advance({ minutes: 20 });
  expect((await advanceTrip(driver, tripId, 'done')).fare).toBe(BUSINESS_MIN_FARE + 10 * 25);
});

it('lets the passenger move a booked order from an inactive company to cash', async () => {
  const company = await createCompany();
  const employee = await createEmployee(server, company);
  const { id } = await orderShortRide(employee);
  await deactivateCompany(company);
  expect((await getOrder(employee, id)).payment.isUnavailable).toBe(true);

  const order = await employee.api.request('PUT /orders/:id/payment', {
    params: { id },
    body: { paymentMethodId: employee.cashMethodId },
  });

  expect(order).toMatchObject({ purpose: 'personal', payment: { kind: 'cash', isUnavailable: false } });
});
