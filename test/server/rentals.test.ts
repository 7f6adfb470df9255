import { describe, expect, test } from 'vitest';
import type { RentalStateChange } from '@/domain/contracts/rentals';
import { addCalendarDays, createMoscowInstant, getMoscowDate } from '@/domain/moscow-time';
import { requestRental } from './support/rentals';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createPassenger } from './support/users';

const server = setUpServer();

describe('request', () => {
  test('a retry makes one request', async () => {
    const passenger = await createPassenger(server);
    await Promise.all([1, 2, 3].map(() => requestRental(passenger, {}, 'same-key')));

    expect((await passenger.api.request('GET /rental-requests', { query: {} })).items).toHaveLength(1);
  });

  test('an idempotency key cannot be reused for other terms', async () => {
    const passenger = await createPassenger(server);
    await requestRental(passenger, { months: 1 }, 'same-key');

    await expect(requestRental(passenger, { months: 2 }, 'same-key')).rejects.toMatchObject({
      code: 'idempotency_key_reused',
    });
  });

  test('the earliest start date is today in Moscow', async () => {
    const passenger = await createPassenger(server);
    const yesterday = getMoscowDate(server.clock.now());
    const today = addCalendarDays(yesterday, 1);
    server.clock.set(createMoscowInstant(today, '00:30'));

    expect((await requestRental(passenger, { startDate: today })).startDate).toBe(today);
    await expect(requestRental(passenger, { startDate: yesterday })).rejects.toMatchObject({
      fields: { startDate: 'date_in_past' },
    });
  });

  test.each([
    ['months', 0, 'too_small'],
    ['months', 25, 'too_large'],
    ['class', 'delivery', 'invalid'],
    ['startDate', '2099-02-30', 'invalid_date'],
  ])('%s of %j is refused as %s', async (field, value, code) => {
    await expect(requestRental(await createPassenger(server), { [field]: value })).rejects.toMatchObject({
      fields: { [field]: code },
    });
  });
});

describe('states', () => {
  async function setUpRental() {
    const passenger = await createPassenger(server);
    const dispatcher = await createDispatcher(server);
    const params = { id: (await requestRental(passenger)).id };
    const changeState = (body: RentalStateChange) =>
      dispatcher.api.request('POST /dispatch/rental-requests/:id/state', { params, body });
    return { passenger, params, changeState };
  }

  test('closing without a reply keeps the earlier reply', async () => {
    const { changeState } = await setUpRental();
    await changeState({ state: 'contacted', reply: 'Ждём вас в офисе' });

    expect(await changeState({ state: 'closed', reply: '' })).toMatchObject({
      state: 'closed',
      reply: 'Ждём вас в офисе',
    });
  });

  test('a repeated change sends one notice', async () => {
    const { passenger, changeState } = await setUpRental();
    await Promise.all([changeState({ state: 'contacted' }), changeState({ state: 'contacted' })]);

    expect((await passenger.api.request('GET /notices', { query: {} })).items).toHaveLength(1);
  });

  test('a withdrawn request cannot be reopened', async () => {
    const { passenger, params, changeState } = await setUpRental();
    await passenger.api.request('POST /rental-requests/:id/withdraw', { params });

    await expect(changeState({ state: 'contacted' })).rejects.toMatchObject({ status: 409 });
  });

  test("another passenger's request is reported as missing", async () => {
    const { params } = await setUpRental();
    const { api } = await createPassenger(server);

    expect((await api.requestError('POST /rental-requests/:id/withdraw', { params })).status).toBe(404);
  });
});
