import { beforeAll, expect, test, vi } from 'vitest';
import { createFixture } from './route-table/fixture';
import { buildLocationReport } from './support/locations';
import { setTripState } from './support/order-actions';
import { PLACES } from './support/places';
import { requestRental } from './support/rentals';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { blockStaffMember } from './support/staff';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const EXPECTED_RECIPIENTS = {
  'trip:update': ['passenger', 'driver'],
  'order:update': ['passenger', 'driver', 'dispatcher'],
  'message:new': ['passenger', 'driver', 'dispatcher'],
  'message:read': ['passenger', 'driver', 'dispatcher'],
  'notice:new': ['passenger'],
  'fleet:positions': ['dispatcher'],
  'query:invalidate': ['passenger', 'dispatcher'],
};

const server = setUpServer();
const connections = {};

beforeAll(async () => {
  const replacedDriver = await createDriver(server);
  const { passenger, driver, dispatcher, createTrip } = await createFixture(server, replacedDriver);
  const { id } = await createTrip('en_route');

  const blockedDispatcher = await createDispatcher(server);
  connections.blockedDispatcher = await connectSocket(server, blockedDispatcher);
  await blockStaffMember(dispatcher, 'dispatchers', blockedDispatcher);

  const outsiders = {
    replacedDriver,
    otherPassenger: await createPassenger(server),
    otherDriver: await createDriver(server),
  };
  const users = { passenger, driver, dispatcher, ...outsiders };
  for (const [name, user] of Object.entries(users)) connections[name] = await connectSocket(server, user);

  await connections.driver.send('driver:location', buildLocationReport(id, PLACES.arbat));
  await setTripState(driver, id, 'arrived');
  const { message } = await connections.passenger.sendMessage(id, 'Выхожу');
  await driver.api.request('POST /trips/:id/messages/read', {
    params: { id },
    body: { sequence: message.sequence },
  });
  await requestRental(passenger);

  await vi.waitUntil(() => connections.dispatcher.listEvents('fleet:positions').length, { timeout: 20_000 });
  for (const name of Object.keys(users)) await connections[name].flushEvents();
});

test.each(Object.entries(EXPECTED_RECIPIENTS))('%s reaches only %j', (eventName, expectedRecipients) => {
  const recipients = Object.keys(connections).filter(
    (name) => connections[name].listEvents(eventName).length > 0,
  );
  expect(recipients).toEqual(expectedRecipients);
});
