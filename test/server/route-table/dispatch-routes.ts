import { getMoscowMonth } from '@/domain/moscow-time';
import { createOrder } from '../support/orders';
import { PLACES } from '../support/places';
import { requestRoute } from '../support/regular-routes';
import { requestRental } from '../support/rentals';
import { createDispatcher } from '../support/users';
import { DISPATCHER } from './access-rules';
import { buildPageRequest, buildPerson, buildRequestFor } from './fixture';
import { buildOrderRequest, prepareOrderRequest, prepareTripRequest } from './ride-routes';

const CANCELLATION = { reason: 'other', comment: 'Перекрыта дорога' };
const CAR = { class: 'vip', car: 'Aurus Senat', plate: 'А001АА77', childSeats: { 1: 1 }, acceptsPets: true };
const TARIFF = {
  base: 1100,
  perKm: 65,
  perMin: 45,
  minFare: 2500,
  wishSurcharges: { pet: 300 },
  freeWaitingMinutes: 15,
};

const buildStaffUpdate = () => ({ ...buildPerson(), isBlocked: false });
const prepareNewRouteRequest =
  (body) =>
  ({ passenger }) =>
    buildRequestFor(requestRoute(passenger), body);

async function buildStatementParams({ createCompany, createTrip }) {
  const { id, paymentMethodId } = await createCompany();
  const { order } = await createTrip('done', { paymentMethodId });
  return { id, month: getMoscowMonth(order.createdAt) };
}

const REQUEST_BUILDERS = {
  'GET /dispatch/orders': () => buildPageRequest({ state: 'all', q: 'Лебедева' }),
  'GET /dispatch/orders/:id': prepareOrderRequest(),
  'PATCH /dispatch/orders/:id': async ({ server, createTrip }) => {
    const scheduledAt = server.clock.getInstantAfter({ hours: 5 });
    return buildRequestFor((await createTrip()).order, { scheduledAt, destPlace: PLACES.arbat, price: 5000 });
  },
  'POST /dispatch/orders/:id/approve': ({ passenger }) =>
    buildRequestFor(createOrder(passenger, { carCount: 6 }), { price: 5000 }),
  'POST /dispatch/orders/:id/cancel': prepareOrderRequest(CANCELLATION),
  'POST /dispatch/orders/:id/fill': ({ passenger }) =>
    buildRequestFor(createOrder(passenger, { class: 'minivan' })),
  'GET /dispatch/trips/:id/drivers': async ({ createTrip }) => ({
    ...(await buildRequestFor(createTrip())),
    query: { q: 'Волков' },
  }),
  'GET /dispatch/trips/:id/nannies': prepareTripRequest('assigned'),
  'POST /dispatch/trips/:id/assign': async ({ passenger, driver }) => {
    const { trips, wishes } = await createOrder(passenger, { wishes: [{ code: 'pet' }] });
    return buildRequestFor(trips[0], {
      driverId: driver.id,
      replaces: null,
      overriddenWishIds: [wishes[0].id],
    });
  },
  'POST /dispatch/trips/:id/nanny': async ({ createTrip, createNanny }) =>
    buildRequestFor(await createTrip(), { nannyId: (await createNanny()).id }),
  'POST /dispatch/trips/:id/cancel': prepareTripRequest('assigned', CANCELLATION),
  'POST /dispatch/trips/:id/handover': prepareTripRequest('on_trip', { outcome: 'nobody_came', delayMs: 0 }),
  'POST /dispatch/trips/:id/close': prepareTripRequest('en_route', { comment: 'Сел телефон' }),
  'POST /dispatch/trips/:id/fare-corrections': async ({ createTrip }) => {
    const trip = await createTrip('done');
    return buildRequestFor(trip, {
      reason: 'toll',
      amount: 450,
      comment: 'М-11',
      currentFare: trip.order.estimate,
    });
  },

  'POST /dispatch/callers/lookup': ({ passenger }) => ({ body: { phone: passenger.phone } }),
  'POST /dispatch/callers': () => ({ body: buildPerson() }),
  'POST /dispatch/callers/:id/orders': (fixture) => ({
    ...buildOrderRequest(fixture),
    params: { id: fixture.passenger.id },
  }),

  'GET /dispatch/drivers': () => ({}),
  'POST /dispatch/drivers': () => ({ body: { ...buildPerson(), ...CAR } }),
  'PATCH /dispatch/drivers/:id': ({ driver }) => buildRequestFor(driver, { ...buildStaffUpdate(), ...CAR }),
  'GET /dispatch/drivers/:id/week': ({ driver }) => buildRequestFor(driver),
  'GET /dispatch/nannies': () => ({}),
  'POST /dispatch/nannies': () => ({ body: buildPerson() }),
  'PATCH /dispatch/nannies/:id': ({ createNanny }) => buildRequestFor(createNanny(), buildStaffUpdate()),
  'GET /dispatch/dispatchers': () => ({}),
  'POST /dispatch/dispatchers': () => ({ body: buildPerson() }),
  'PATCH /dispatch/dispatchers/:id': ({ server }) =>
    buildRequestFor(createDispatcher(server), buildStaffUpdate()),
  'PUT /dispatch/tariffs/:class': () => ({ params: { class: 'vip' }, body: TARIFF }),
  'GET /dispatch/auto-assign': () => ({}),
  'PUT /dispatch/auto-assign': () => ({ body: { enabled: true, delaySeconds: 60 } }),

  'GET /dispatch/route-requests': () => buildPageRequest({ state: 'new' }),
  'GET /dispatch/route-requests/:id/drivers': prepareNewRouteRequest(),
  'POST /dispatch/route-requests/:id/activate': ({ passenger, driver }) =>
    buildRequestFor(requestRoute(passenger, { weekdays: [1] }), {
      driverId: driver.id,
      nannyId: null,
      price: 5000,
    }),
  'POST /dispatch/route-requests/:id/decline': prepareNewRouteRequest({ reason: 'Нет машин' }),

  'GET /dispatch/companies': () => buildPageRequest({ q: 'Вектор' }),
  'POST /dispatch/companies': () => ({ body: { name: 'ООО «Вектор»', monthlyLimit: 100_000 } }),
  'GET /dispatch/companies/:id': ({ createCompany }) => buildRequestFor(createCompany()),
  'PATCH /dispatch/companies/:id': ({ createCompany }) =>
    buildRequestFor(createCompany(), { name: 'АО «Вектор»', active: false, monthlyLimit: 1000 }),
  'POST /dispatch/companies/:id/code': ({ createCompany }) => buildRequestFor(createCompany()),
  'GET /dispatch/companies/:id/members': async ({ createCompany }) => ({
    ...(await buildRequestFor(createCompany())),
    ...buildPageRequest({ q: 'Вера' }),
  }),
  'DELETE /dispatch/companies/:id/members/:profileId': async ({ createCompany, passenger }) => ({
    params: { id: (await createCompany()).id, profileId: passenger.id },
  }),
  'GET /dispatch/companies/:id/statements/:month': async (fixture) => ({
    params: await buildStatementParams(fixture),
    ...buildPageRequest(),
  }),
  'GET /dispatch/companies/:id/statements/:month/xlsx': async (fixture) => ({
    params: await buildStatementParams(fixture),
    query: { language: 'en' },
  }),

  'GET /dispatch/feedback': () => buildPageRequest({ subject: 'app' }),
  'GET /dispatch/rental-requests': () => buildPageRequest({ state: 'new' }),
  'POST /dispatch/rental-requests/:id/state': ({ passenger }) =>
    buildRequestFor(requestRental(passenger), { state: 'contacted', reply: 'Перезвоним' }),
};

export const DISPATCH_ROUTES = Object.fromEntries(
  Object.entries(REQUEST_BUILDERS).map(([route, buildRequest]) => [route, [DISPATCHER, buildRequest]]),
);
