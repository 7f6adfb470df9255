import { expect, test } from 'vitest';
import { approveOrder, CHILD_SEAT, getDispatchOrder, putWishes, setTripState } from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createPassenger } from './support/users';

const server = setUpServer();

test('shows an added wish to the driver', async () => {
  const { passenger, driver, order } = await createRide(server);
  await putWishes(passenger, order.id, [CHILD_SEAT]);
  expect(await driver.api.request('GET /driver/trips')).toMatchObject([
    { order: { wishes: [CHILD_SEAT], estimate: order.estimate + 300 } },
  ]);
});

test('reprices on the booked tariff after the tariff has changed', async () => {
  const { passenger, dispatcher, order } = await createRide(server, { order: { class: 'vip' } });
  await dispatcher.api.request('PUT /dispatch/tariffs/:class', {
    params: { class: 'vip' },
    body: { base: 9000, perKm: 100, perMin: 100, minFare: 9000, wishSurcharges: { child_seat: 999 } },
  });
  expect((await putWishes(passenger, order.id, [CHILD_SEAT])).estimate).toBe(order.estimate + 300);
});

test('moves an approved price by the surcharge alone', async () => {
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger, {
    destPlace: PLACES.tver,
    scheduledAt: server.clock.getInstantAfter({ days: 1 }),
  });
  await approveOrder(await createDispatcher(server), order.id, { price: '15 000' });
  expect((await putWishes(passenger, order.id, [{ code: 'luggage', quantity: 2 }])).estimate).toBe(15_200);
});

test('refuses an edit once any car has arrived', async () => {
  const { passenger, order } = await createRide(server, { state: 'arrived', order: { carCount: 2 } });
  await expect(putWishes(passenger, order.id, [CHILD_SEAT])).rejects.toMatchObject({
    status: 409,
    code: 'wishes_locked',
  });
});

test('either shows an edit that races Arrived to the driver, or refuses it', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    const { passenger, driver, order, tripId } = await createRide(server, { state: 'en_route' });
    const [edit, arrival] = await Promise.allSettled([
      putWishes(passenger, order.id, [CHILD_SEAT]),
      setTripState(driver, tripId, 'arrived'),
    ]);
    expect([edit.reason?.code ?? 'saved', arrival.value.order.wishes.length]).toBeOneOf([
      ['saved', 1],
      ['wishes_locked', 0],
    ]);
  }
});

test("keeps the driver's confirmation only for unchanged wishes", async () => {
  const { passenger, driver, order, tripId } = await createRide(server, {
    order: { wishes: [CHILD_SEAT, { code: 'pet' }] },
  });
  await driver.api.request('POST /trips/:id/checklist', {
    params: { id: tripId },
    body: { wishIds: order.wishes.map(({ id }) => id) },
  });
  const editedOrder = await putWishes(passenger, order.id, [{ ...CHILD_SEAT, quantity: 2 }, { code: 'pet' }]);
  expect(editedOrder.trips[0].confirmedWishIds).toEqual([order.wishes[1].id]);
});

test('flags a wish that the assigned car cannot meet', async () => {
  const { passenger, dispatcher, order } = await createRide(server);
  await putWishes(passenger, order.id, [{ code: 'pet' }]);
  expect((await getDispatchOrder(dispatcher, order.id)).customReasons).toEqual(['wish_unmet']);
});

test('flags added elderly help until dispatch reviews it', async () => {
  const [passenger, dispatcher] = [await createPassenger(server), await createDispatcher(server)];
  const order = await createOrder(passenger);
  await putWishes(passenger, order.id, [{ code: 'elderly_help' }]);
  expect(await getDispatchOrder(dispatcher, order.id)).toMatchObject({
    state: 'confirmed',
    customReasons: ['wishes_to_review'],
  });
  expect((await approveOrder(dispatcher, order.id)).customReasons).toEqual([]);
});
