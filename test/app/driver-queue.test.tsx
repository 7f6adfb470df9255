import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildDriverTrip, buildProfile } from '@/test/fakes/fixtures';
import { pressNextAction, renderDriverTrip } from './support/driver-app';
import { advanceTime } from './support/render-app';
import { enterCode, requestCode, SIGN_IN_ROUTES } from './support/sign-in';

const STATE_ROUTE = 'POST /trips/:id/state';

/** Taps En route and Arrived with no connection. */
async function queueTwoTaps() {
  const app = await renderDriverTrip(buildDriverTrip());
  app.api.isReachable = false;
  await pressNextAction();
  await pressNextAction();
  return app;
}

test('offline taps replay once and in order after a restart', async () => {
  const { api, restart } = await queueTwoTaps();
  await restart();
  expect(screen.getByTestId('next-action')).toHaveTextContent(/On trip/);

  api.isReachable = true;
  await advanceTime(20_000);

  expect(api.listRequests(STATE_ROUTE).map(({ body }) => body.state)).toEqual(['en_route', 'arrived']);
});

test('a replayed tap carries the time since it was made', async () => {
  const { api } = await queueTwoTaps();
  await advanceTime(60_000);
  api.isReachable = true;
  await advanceTime(5000);

  const [enRouteDelayMs, arrivedDelayMs] = api
    .listRequests(STATE_ROUTE)
    .map(({ body }) => Number(body.delayMs));
  expect(enRouteDelayMs).toBeGreaterThanOrEqual(62_000);
  expect(enRouteDelayMs! - arrivedDelayMs!).toBe(1000);
});

test.each([
  ['trip_cancelled', 'The trip was cancelled before they arrived.'],
  ['not_found', 'The dispatcher took you off the trip before they arrived.'],
] as const)('a %s refusal drops the remaining taps and tells the driver', async (code, expectedMessage) => {
  const { api } = await queueTwoTaps();
  api.refuse(STATE_ROUTE, code);
  api.isReachable = true;
  await advanceTime(20_000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.listRequests(STATE_ROUTE)).toHaveLength(1);
});

test('a server error keeps the tap queued', async () => {
  const { api } = await renderDriverTrip(buildDriverTrip());
  api.refuse(STATE_ROUTE, 'service_unavailable');
  await pressNextAction();
  expect(screen.getByTestId('queue-status')).toBeOnTheScreen();

  api.restore(STATE_ROUTE);
  await advanceTime(20_000);

  expect(screen.queryByTestId('queue-status')).toBeNull();
  expect(screen.getByTestId('next-action')).toHaveTextContent(/Arrived/);
});

test.each([
  ['the same account', buildProfile({ role: 'driver' }), 2],
  ['another account', buildProfile({ role: 'driver', id: 'another-driver' }), 0],
])('after a 401, signing in as %s decides whether the queue is sent', async (_, profile, expectedCount) => {
  const { api } = await queueTwoTaps();
  api.refuse(STATE_ROUTE, 'unauthorized');
  api.isReachable = true;
  await advanceTime(5000);
  const refusedCount = api.listRequests(STATE_ROUTE).length;

  api.restore(STATE_ROUTE);
  api.setRoutes({ ...SIGN_IN_ROUTES, 'POST /sessions': { token: 'new-token', profile }, 'GET /me': profile });
  await requestCode();
  await enterCode();
  await screen.findByText('My trips');
  await advanceTime(1000);

  expect(api.listRequests(STATE_ROUTE).slice(refusedCount)).toHaveLength(expectedCount);
});
