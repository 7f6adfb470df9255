import { beforeAll, expect, test } from 'vitest';
import { CLIENT_EVENT_ACCESS } from '@/domain/contracts/socket-events';
import { createHttpApp } from '@/server/http/app';
import { PUBLIC } from './route-table/access-rules';
import { createFixture } from './route-table/fixture';
import { ROUTE_TABLE } from './route-table/route-table';
import { sendRequest } from './route-table/send-request';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { blockStaffMember } from './support/staff';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();
let sessionlessCallers;

beforeAll(async () => {
  const { passenger, driver, dispatcher } = await createFixture(server);
  const signedOutUser = await createDispatcher(server);
  // A cached session must be revoked too.
  for (const user of [passenger, driver, dispatcher]) await user.api.request('GET /me');

  await blockStaffMember(signedOutUser, 'drivers', driver);
  await blockStaffMember(signedOutUser, 'dispatchers', dispatcher);
  await signedOutUser.api.request('DELETE /sessions/current');
  await passenger.api.request('DELETE /me');
  sessionlessCallers = {
    stranger: null,
    unknownToken: { token: 'unknown' },
    signedOutUser,
    blockedDriver: driver,
    blockedDispatcher: dispatcher,
    deletedPassenger: passenger,
  };
});

async function prepareRequest(buildRequest) {
  const [otherPassenger, otherDriver, replacedDriver] = await Promise.all([
    createPassenger(server),
    createDriver(server),
    createDriver(server),
  ]);
  const fixture = await createFixture(server, replacedDriver);
  const outsiders = { otherPassenger, otherDriver, replacedDriver, ...sessionlessCallers };
  return { fixture, outsiders, request: await buildRequest(fixture) };
}

/** What no outsider may read. A tracking link shows the ride, but not its booker. */
async function listPrivateValues({ passenger, driver }, route) {
  const bookerValues = [passenger.id, passenger.name, passenger.phone];
  if (route === 'GET /tracking/:token') return bookerValues;
  const trips = await server.context.db
    .selectFrom('trips')
    .select('id')
    .where('driverId', '=', driver.id)
    .execute();
  return [
    ...bookerValues,
    driver.id,
    driver.name,
    driver.phone,
    PLACES.tverskaya.address,
    ...trips.map(({ id }) => id),
  ];
}

test('the table lists every API route and socket event that the server handles', () => {
  const routes = createHttpApp(server.context).routes.map(
    ({ method, path }) => `${method} ${path.replace(/^\/api/, '')}`,
  );
  const events = Object.keys(CLIENT_EVENT_ACCESS).map((name) => `EVENT ${name}`);
  // The metrics route takes no session. http.test.ts covers its token.
  const listedRoutes = ['GET /metrics', ...ROUTE_TABLE.map(({ route }) => route)];
  expect(listedRoutes.sort()).toEqual([...routes, ...events].sort());
});

test.each(ROUTE_TABLE)('$route admits only its rightful callers', async ({ route, access, buildRequest }) => {
  const sessionlessOutcomes = Object.keys(sessionlessCallers).map((name) => [
    name,
    access === PUBLIC ? 'ok' : 401,
  ]);
  const expectedOutcomes = { ...Object.fromEntries(sessionlessOutcomes), ...access };
  const isAdmitted = (name) => expectedOutcomes[name] === 'ok';
  // Refused callers go first, so the next caller's success proves that they sent a valid request.
  const callerNames = Object.keys(expectedOutcomes).sort(
    (first, second) => isAdmitted(first) - isAdmitted(second),
  );

  const outcomes = {};
  let prepared = null;
  for (const name of callerNames) {
    prepared ??= await prepareRequest(buildRequest);
    const { fixture, outsiders, request } = prepared;
    const isOutsider = name in outsiders;
    const { status, text } = await sendRequest(
      server,
      isOutsider ? outsiders[name] : fixture[name],
      route,
      request,
    );
    const leakedValue =
      isOutsider && (await listPrivateValues(fixture, route)).find((value) => text.includes(value));
    outcomes[name] = status < 300 ? 'ok' : status;
    if (leakedValue) outcomes[name] = `leaked ${leakedValue}`;
    if (status < 300 && !route.startsWith('GET')) prepared = null;
  }

  expect(outcomes).toEqual(expectedOutcomes);
});
