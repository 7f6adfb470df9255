import { beforeAll, describe, expect, test } from 'vitest';
import { getOrder } from './support/order-actions';
import { buildOrderBody, createRide } from './support/orders';
import { requestRental } from './support/rentals';
import { setUpServer } from './support/set-up-server';
import { blockStaffMember } from './support/staff';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();
let dispatcher;

beforeAll(async () => {
  dispatcher = await createDispatcher(server);
});

describe('drivers', () => {
  const addDriver = (phone) =>
    dispatcher.api.request('POST /dispatch/drivers', {
      body: { name: 'Олег', phone, class: 'vip', car: 'BMW 7', plate: 'a 001 mp 77' },
    });
  const updateDriver = ({ id }, body) =>
    dispatcher.api.request('PATCH /dispatch/drivers/:id', { params: { id }, body });

  test('stores the phone and the plate in normal form', async () => {
    expect(await addDriver('8 (925) 111-22-33')).toMatchObject({ phone: '+79251112233', plate: 'А001МР77' });
  });

  test('converts someone who signed in before being added', async () => {
    const passenger = await createPassenger(server);
    expect((await addDriver(passenger.phone)).id).toBe(passenger.id);
  });

  test("refuses a customer's phone", async () => {
    const { passenger } = await createRide(server);
    await expect(addDriver(passenger.phone)).rejects.toMatchObject({ fields: { phone: 'phone_taken' } });
  });

  test('refuses the phone of a customer who has only a rental request', async () => {
    const passenger = await createPassenger(server);
    await requestRental(passenger);
    await expect(addDriver(passenger.phone)).rejects.toMatchObject({ fields: { phone: 'phone_taken' } });
  });

  test('keeps the fields that an edit omits', async () => {
    const driver = await createDriver(server, { childSeats: { 2: 1 }, acceptsPets: true });
    expect(await updateDriver(driver, { car: 'Audi A6' })).toMatchObject({
      car: 'Audi A6',
      childSeats: { 2: 1 },
      acceptsPets: true,
      isOnShift: true,
    });
  });

  test("returns a blocked driver's future trips to the queue", async () => {
    const { passenger, driver, order } = await createRide(server);
    await updateDriver(driver, { isBlocked: true });
    expect((await getOrder(passenger, order.id)).trips).toMatchObject([
      { state: 'searching', driver: null, plate: null },
    ]);
  });

  test("ends a blocked driver's sessions", async () => {
    const driver = await createDriver(server);
    await driver.api.request('GET /driver/me');
    await updateDriver(driver, { isBlocked: true });
    await expect(driver.api.request('GET /driver/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('dispatchers', () => {
  test('cannot block themselves', async () => {
    const request = blockStaffMember(dispatcher, 'dispatchers', dispatcher);
    await expect(request).rejects.toMatchObject({ code: 'cannot_block_self' });
  });
});

describe('tariffs', () => {
  test('accepts a decimal comma and keeps omitted surcharges', async () => {
    await dispatcher.api.request('PUT /dispatch/tariffs/:class', {
      params: { class: 'minivan' },
      body: { base: 400, perKm: '18,50', perMin: 20, minFare: 900, wishSurcharges: { pet: 450 } },
    });
    const tariffs = await dispatcher.api.request('GET /tariffs');
    expect(tariffs.find((tariff) => tariff.class === 'minivan')).toMatchObject({
      perKm: 18.5,
      wishSurcharges: { pet: 450, nanny: 2000 },
    });
  });
});

describe('phone orders', () => {
  test("appear among the caller's own orders", async () => {
    const passenger = await createPassenger(server);
    const { caller } = await dispatcher.api.request('POST /dispatch/callers/lookup', {
      body: { phone: passenger.phone.replace('+7', '8 ') },
    });
    const { id } = await dispatcher.api.request('POST /dispatch/callers/:id/orders', {
      params: { id: caller.id },
      headers: { 'idempotency-key': 'call' },
      body: buildOrderBody(passenger),
    });
    expect(await getOrder(passenger, id)).toMatchObject({
      profileId: passenger.id,
      createdBy: dispatcher.id,
    });
  });
});
