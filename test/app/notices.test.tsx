import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createInProcessRealtime } from '@/dev/in-process-realtime';
import { createLocalPushChannel } from '@/dev/local-push-channel';
import type { Notice } from '@/domain/contracts/notices';
import { buildDriverTrip, buildOrder, buildTrip, IDS } from '@/test/fakes/fixtures';
import { buildDispatchOrder, EMPTY_FLEET_ROUTES } from './support/console';
import { advanceTime, renderApp } from './support/render-app';

const NOTICE: Notice = {
  id: 7,
  kind: 'arrived',
  title: 'Your car has arrived',
  body: 'Sergey, BMW 5.',
  orderId: IDS.order,
  routeRequestId: null,
  createdAt: '2027-01-15T07:00:00.000Z',
  readAt: null,
};

test('opening the list marks its notices as read', async () => {
  const { api } = await renderApp('/notices', {
    routes: { 'GET /notices': { items: [NOTICE], next: null }, 'POST /notices/read': { ok: true } },
  });
  await screen.findByText(NOTICE.title);
  await advanceTime(0);
  expect(api.listRequests('POST /notices/read')).toMatchObject([{ body: { lastId: 7 } }]);
});

test('with no push channel, a notice is a toast that opens its order', async () => {
  const { realtime, getPathname } = await renderApp('/trips', {
    routes: { 'GET /orders/:id': buildOrder() },
  });
  act(() => realtime.emit('notice:new', NOTICE));
  fireEvent.press(await screen.findByText('Your car has arrived. Sergey, BMW 5.'));
  await advanceTime(0);
  expect(getPathname()).toBe(`/orders/${IDS.order}`);
});

test.each([
  ['driver', '/driver', '/driver'],
  ['dispatcher', '/dispatch/fleet', '/dispatch'],
])('a notice returns a %s to the screens that are already open', async (role, path, expectedPath) => {
  const { getPathname } = await renderApp(path, {
    role,
    routes: {
      ...EMPTY_FLEET_ROUTES,
      'GET /notices': { items: [NOTICE], next: null },
      'GET /dispatch/orders/:id': buildDispatchOrder(),
      'GET /driver/trips': [buildDriverTrip()],
    },
  });
  fireEvent.press(await screen.findByLabelText('Notifications'));
  fireEvent.press(await screen.findByText(NOTICE.title));

  expect(await screen.findByText(/Order No\. 1042/)).toBeOnTheScreen();
  expect(getPathname()).toBe(expectedPath);
  expect(router.canDismiss()).toBe(false);
});

test('a toast over a sheet cannot open a screen underneath it', async () => {
  const { realtime, getPathname } = await renderApp('/profile');
  fireEvent.press(await screen.findByLabelText('Edit name'));
  act(() => realtime.emit('notice:new', NOTICE));
  fireEvent.press(await screen.findByText('Your car has arrived. Sergey, BMW 5.'));
  await advanceTime(0);
  expect(getPathname()).toBe('/profile');
});

test.each([
  { pushToken: 'device-1', expectedRequests: [{ body: { pushToken: 'device-1' } }] },
  { pushToken: null, expectedRequests: [] },
])('saves the push token only if there is one ($pushToken)', async ({ pushToken, expectedRequests }) => {
  const push = { register: async () => pushToken, onReceive: () => () => undefined };
  const { api } = await renderApp('/trips', { services: { push } });
  await advanceTime(1000);
  expect(api.listRequests('PATCH /me')).toMatchObject(expectedRequests);
});

test('the local push channel raises a notification when a trip changes state', async () => {
  const realtime = createInProcessRealtime();
  await renderApp('/trips', { services: { realtime, push: createLocalPushChannel(realtime) } });
  for (const state of ['assigned', 'en_route'] as const) {
    act(() => realtime.emit('trip:update', { ...buildTrip({ state }), tripId: IDS.trip }));
  }
  expect(await screen.findByText(/^Kareta\. /)).toBeTruthy();
});
