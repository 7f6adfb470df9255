import { expect, test } from 'vitest';
import { cancelOrder } from './support/order-actions';
import { createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createDriver } from './support/users';

const server = setUpServer();

const getQueueCounts = async ({ api }) => (await api.request('GET /dispatch/orders', { query: {} })).counts;

test('the queue shows a change to an order that it has already listed', async () => {
  const { open: initialCount } = await getQueueCounts(await createDispatcher(server));
  const { passenger, dispatcher, order } = await createRide(server);
  expect((await getQueueCounts(dispatcher)).open).toBe(initialCount + 1);
  await cancelOrder(passenger, order.id);
  expect((await getQueueCounts(dispatcher)).open).toBe(initialCount);
});

test("the queue flags an order that it has already listed when its driver's equipment changes", async () => {
  const driver = await createDriver(server, { acceptsPets: true });
  const { dispatcher } = await createRide(server, { driver, order: { wishes: [{ code: 'pet' }] } });
  const { custom: initialCount } = await getQueueCounts(dispatcher);
  await dispatcher.api.request('PATCH /dispatch/drivers/:id', {
    params: { id: driver.id },
    body: { acceptsPets: false },
  });
  expect((await getQueueCounts(dispatcher)).custom).toBe(initialCount + 1);
});
