import { expect, jest, test } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '@/test/fakes/api';
import { buildDriverTrip } from '@/test/fakes/fixtures';
import { advanceTime, renderApp } from './support/render-app';

async function reportNetworkState(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected, isInternetReachable: isConnected } as NetInfoState);
  await advanceTime(6000);
}

test.each([
  [null, '/trips', 'Get code'],
  [null, '/notices', 'Get code'],
  [null, '/code', 'Get code'],
  ['passenger', '/dispatch', 'Add a place'],
  ['passenger', '/driver', 'Add a place'],
  ['passenger', '/sign-in', 'Add a place'],
  ['driver', '/', 'My trips'],
  ['driver', '/dispatch/fleet', 'My trips'],
  ['dispatcher', '/profile', 'Unassigned'],
] as const)('role %s is redirected from %s to its first screen', async (role, path, expectedText) => {
  await renderApp(path, { role });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an unknown path leads back to the role’s first screen', async () => {
  const app = await renderApp('/no-such-page', { role: 'driver' });
  fireEvent.press(screen.getByText('Go to Home'));

  await waitFor(() => expect(app.getPathname()).toBe('/driver'));
});

test('a screen that throws shows the error screen, which can retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedTrip = buildDriverTrip({}, { wishes: null as never });
  const { api } = await renderApp('/driver', {
    role: 'driver',
    routes: { 'GET /driver/trips': [malformedTrip] },
  });
  await screen.findByText('This screen didn’t open');

  api.setRoutes({ 'GET /driver/trips': [] });
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a token read that throws once signs nobody out', async () => {
  const readToken = jest
    .fn(async () => 'stored-token')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));
  const tokenStore = { readToken, writeToken: async () => {}, deleteToken: async () => {} };
  const app = await renderApp('/driver', { role: 'driver', services: { tokenStore } });

  expect(app.getPathname()).toBe('/driver');
  expect(app.api.listRequests('GET /me')[0]?.headers.authorization).toBe('Bearer stored-token');
});

test('a 401 returns to sign-in and says why', async () => {
  const api = createFakeApi();
  api.refuse('GET /me', 'unauthorized');
  await renderApp('/driver', { role: 'driver', api });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('signing out offline leaves no token, profile or trip in storage', async () => {
  const { api, storage } = await renderApp('/driver/profile', {
    role: 'driver',
    routes: { 'GET /driver/trips': [buildDriverTrip()] },
  });
  await advanceTime(2000);
  expect(JSON.stringify(storage.entries)).toContain('Тверская');
  api.isReachable = false;

  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(screen.getAllByText('Sign out').at(-1)!);
  await advanceTime(2000);

  expect(JSON.stringify(storage.entries)).not.toMatch(/test-token|Сергей|Тверская/);
});

test('the phone says no internet but the API answers: no banner', async () => {
  await renderApp('/trips');
  await reportNetworkState(false);

  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('the phone says connected but the API hangs: the banner’s button calls the dispatcher', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api } = await renderApp('/trips');
  await advanceTime(1000);
  api.delay('GET /health', 60_000);
  await reportNetworkState(true);

  fireEvent.press(within(screen.getByTestId('offline-banner')).getByLabelText('Call dispatcher'));

  expect(openUrl).toHaveBeenLastCalledWith('tel:+74950000000');
});

test('a slow route offers Try again after 15 seconds, without the offline banner', async () => {
  const api = createFakeApi();
  api.delay('GET /driver/trips', 60_000);
  await renderApp('/driver', { role: 'driver', api });
  await advanceTime(14_000);
  expect(screen.queryByText('Try again')).toBeNull();

  await advanceTime(2000);

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('an offline dispatcher is not told to call the dispatcher', async () => {
  const { api } = await renderApp('/notices', { role: 'dispatcher' });
  api.isReachable = false;
  await reportNetworkState(true);

  expect(screen.getByText('No connection — data may be out of date')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Call dispatcher')).toBeNull();
});
