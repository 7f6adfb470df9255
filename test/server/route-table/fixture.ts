import { randomUUID } from 'node:crypto';
import { sendMessage } from '@/server/chat/send-message';
import { linkCompany } from '../support/company-accounts';
import { assignDriver, NANNY_WISHES } from '../support/order-actions';
import { advanceTrip, createOrder } from '../support/orders';
import { activateRoute, requestRoute } from '../support/regular-routes';
import { createNanny } from '../support/staff';
import { createDispatcher, createDriver, createPassenger, generatePhone } from '../support/users';

/** The people whom a request is about, and factories for their data. */
export async function createFixture(server, replacedDriver) {
  const [passenger, driver, dispatcher] = await Promise.all([
    createPassenger(server, { name: 'Вера Лебедева' }),
    createDriver(server, { name: 'Тимур Ахметов' }),
    createDispatcher(server),
  ]);

  /** A trip with a nanny wish and a chat message. `replacedDriver`, if given, had it before `driver`. */
  async function createTrip(state = 'assigned', overrides = {}) {
    const order = await createOrder(passenger, { wishes: NANNY_WISHES, ...overrides });
    const { id } = order.trips[0];
    if (replacedDriver) await assignDriver(dispatcher, id, replacedDriver);
    await assignDriver(dispatcher, id, driver, { replaces: replacedDriver?.id });
    const message = { tripId: id, body: 'Второй подъезд', clientId: randomUUID() };
    await sendMessage(server.context, { ...passenger, role: 'passenger' }, message);
    if (state !== 'assigned') await advanceTrip(driver, id, state);
    return { id, order };
  }

  async function createCompany() {
    const company = await dispatcher.api.request('POST /dispatch/companies', {
      body: { name: 'ООО «Вектор»' },
    });
    return { ...company, paymentMethodId: (await linkCompany(passenger, company.code)).id };
  }

  return {
    server,
    passenger,
    driver,
    dispatcher,
    createTrip,
    createCompany,
    createActiveRoute: async () =>
      activateRoute(dispatcher, await requestRoute(passenger, { weekdays: [1, 4] }), { driverId: driver.id }),
    createNanny: () => createNanny(dispatcher),
    createCard: () =>
      passenger.api.request('POST /payment-methods', { body: { kind: 'card', cardLast4: '4242' } }),
  };
}

export const buildPerson = () => ({ name: 'Мария Орлова', phone: generatePhone() });

export const buildIdempotencyHeaders = () => ({ 'idempotency-key': randomUUID() });

export const buildPageRequest = (query = {}) => ({ query: { limit: 20, cursor: '', ...query } });

/** A request whose `:id` is that of `resource`, which may be a promise. */
export async function buildRequestFor(resource, body) {
  return { params: { id: (await resource).id }, body };
}
