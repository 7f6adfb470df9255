import { beforeAll, expect, test } from 'vitest';
import { createOrder, createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();
const orders = {};
let dispatcher;

beforeAll(async () => {
  dispatcher = await createDispatcher(server);
  const passenger = await createPassenger(server, { name: 'Пётр Ковалёв', phone: '+79165554433' });
  const driver = await createDriver(server, { plate: 'М555ОР197' });
  const otherPassenger = await createPassenger(server);
  orders.finished = (await createRide(server, { state: 'done', passenger, driver })).order;
  orders.assigned = (await createRide(server, { passenger, driver })).order;
  orders.searching = await createOrder(otherPassenger, {
    rider: { name: 'John Smith', phone: '+447911123456' },
  });
  orders.elderly = await createOrder(otherPassenger, {
    scheduledAt: server.clock.getInstantAfter({ days: 3 }),
    wishes: [{ code: 'elderly_help' }],
  });
});

const getQueue = (query) => dispatcher.api.request('GET /dispatch/orders', { query });
const getOrderNames = (items) =>
  items.map(({ id }) => Object.keys(orders).find((name) => orders[name].id === id));

test.each([
  [{}, ['elderly', 'searching', 'assigned']],
  [{ filter: 'unassigned' }, ['elderly', 'searching']],
  [{ filter: 'custom' }, ['elderly']],
  [{ state: 'confirmed', filter: 'unassigned' }, ['searching']],
  [{ state: 'completed' }, ['finished']],
  [{ q: 'smith' }, ['searching']],
  [{ state: 'all', q: '№ 1001' }, ['finished']],
  [{ state: 'all', q: '%' }, []],
])('lists %j as %j', async (query, expectedNames) => {
  expect(getOrderNames((await getQueue(query)).items)).toEqual(expectedNames);
});

test.each(['8 (916) 555-44-33', '44-33', 'КОВАЛЕВ петр', 'm555op 197', 'м 555'])(
  'finds open and finished orders by "%s"',
  async (q) => {
    expect(getOrderNames((await getQueue({ state: 'all', q })).items)).toEqual(['assigned', 'finished']);
  },
);

test('counts open orders by state and filter', async () => {
  expect((await getQueue({ q: 'smith' })).counts).toEqual({
    open: 3,
    needs_dispatch: 1,
    confirmed: 2,
    in_progress: 0,
    unassigned: 2,
    custom: 1,
  });
});

test('pages from open orders into finished ones', async () => {
  const items = [];
  let cursor;
  do {
    const page = await getQueue({ state: 'all', limit: 1, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  expect(getOrderNames(items)).toEqual(['elderly', 'searching', 'assigned', 'finished']);
});
