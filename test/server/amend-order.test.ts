import { describe, expect, test } from 'vitest';
import { createCompanyAccount } from './support/company-accounts';
import { createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';

const server = setUpServer();

const amendOrder = ({ dispatcher, order }, body) =>
  dispatcher.api.request('PATCH /dispatch/orders/:id', { params: { id: order.id }, body });

describe('amending an order', () => {
  test('reprices a new destination', async () => {
    const order = await amendOrder(await createRide(server), { destPlace: PLACES.arbat });
    expect(order).toMatchObject({ destPlace: PLACES.arbat, estimate: 1100, total: 1100 });
  });

  test('keeps an approved price when only the entrance changes', async () => {
    const ride = await createRide(server);
    await amendOrder(ride, { price: 5000 });
    expect((await amendOrder(ride, { originPlace: { ...PLACES.tverskaya, entrance: '2' } })).estimate).toBe(
      5000,
    );
  });

  test("refuses a time that overlaps the driver's other trip", async () => {
    const scheduledAt = server.clock.getInstantAfter({ hours: 9 });
    const { driver, order } = await createRide(server, { order: { scheduledAt } });
    const request = amendOrder(await createRide(server, { driver }), { scheduledAt });
    await expect(request).rejects.toMatchObject({
      code: 'driver_busy',
      details: { orderNumber: order.number },
    });
  });

  test('refuses to take an immediate order out of the service area', async () => {
    await expect(amendOrder(await createRide(server), { destPlace: PLACES.tver })).rejects.toMatchObject({
      fields: { scheduledAt: 'preorder_required' },
    });
  });

  test('bills a pre-order brought forward to now in the current month, not the month of booking', async () => {
    const { company, employee } = await createCompanyAccount(server);
    const order = {
      scheduledAt: server.clock.getInstantAfter({ days: 41 }),
      paymentMethodId: employee.corporateMethodId,
    };
    const ride = await createRide(server, { passenger: employee, order });
    server.clock.advance({ days: 40 });

    const { total } = await amendOrder(ride, { scheduledAt: null });

    const { monthSpend } = await ride.dispatcher.api.request('GET /dispatch/companies/:id', {
      params: { id: company.id },
    });
    expect(monthSpend).toBe(total);
  });

  test('is refused after the car has set off', async () => {
    await expect(
      amendOrder(await createRide(server, { state: 'en_route' }), { destPlace: PLACES.arbat }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

describe('correcting a fare', () => {
  const correctFare = ({ dispatcher, order, tripId }, amount) =>
    dispatcher.api.request('POST /dispatch/trips/:id/fare-corrections', {
      params: { id: tripId },
      body: { reason: 'toll', amount, currentFare: order.estimate },
    });

  test('adds a receipt line and changes the total', async () => {
    const ride = await createRide(server, { state: 'done' });
    const order = await correctFare(ride, '450,50');
    expect(order.trips[0].receipt.at(-1)).toEqual({ kind: 'correction', reason: 'toll', amount: 450.5 });
    expect(order.total).toBe(ride.order.estimate + 450.5);
  });

  test('is not applied twice by a retry', async () => {
    const ride = await createRide(server, { state: 'done' });
    await correctFare(ride, 450);
    await expect(correctFare(ride, 450)).rejects.toMatchObject({ status: 409 });
  });

  test('cannot make the fare negative', async () => {
    await expect(correctFare(await createRide(server, { state: 'done' }), -100_000)).rejects.toMatchObject({
      fields: { amount: 'too_small' },
    });
  });
});
