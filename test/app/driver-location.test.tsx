import { beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createInProcessRealtime } from '@/dev/in-process-realtime';
import { createStorageTokenStore } from '@/lib/storage';
import { createLocationReporter } from '@/store/location-reporter';
import { fakeLocation } from '@/test/fakes/expo-location';
import { buildDriverTrip, IDS } from '@/test/fakes/fixtures';
import { createMemoryStorage } from '@/test/fakes/storage';
import { PLACES } from '@/test/server/support/places';
import { pressNextAction, renderDriverTrip } from './support/driver-app';
import { advanceTime } from './support/render-app';

const WARNING = 'Your location isn’t getting through';
const buildFix = () => ({ lat: 55.75, lng: 37.6, heading: 90, takenAtMs: Date.now() - 500 });

/** Leaves an active trip in storage and returns the task handler of a process started without any view. */
async function startHeadlessTask() {
  const {
    api,
    services,
    storage: previousStorage,
  } = await renderDriverTrip(buildDriverTrip({ state: 'en_route' }));
  screen.unmount();
  const storage = createMemoryStorage(previousStorage.entries);
  const tokenStore = createStorageTokenStore(storage);
  return {
    api,
    handleFix: createLocationReporter({
      ...services,
      storage,
      tokenStore,
      realtime: createInProcessRealtime(),
    }),
  };
}

beforeEach(() => {
  fakeLocation.position = PLACES.tverskaya;
});

test.each([
  ['en_route', false, 10_000],
  ['assigned', true, 60_000],
  ['assigned', false, undefined],
] as const)(
  'with a trip in %s and isOnShift %s, the update interval is %s',
  async (state, isOnShift, expectedMs) => {
    await renderDriverTrip(buildDriverTrip({ state }), { isOnShift });

    expect(fakeLocation.taskOptions?.timeInterval).toBe(expectedMs);
  },
);

test('updates stop when the trip ends off shift', async () => {
  await renderDriverTrip(buildDriverTrip({ state: 'on_trip' }));
  await pressNextAction();

  expect(fakeLocation.taskOptions).toBeNull();
});

test('updates resume after a relaunch without a connection', async () => {
  const { api, restart } = await renderDriverTrip(buildDriverTrip({ state: 'on_trip' }));
  api.isReachable = false;
  fakeLocation.taskOptions = null;
  await restart('/driver');

  expect(fakeLocation.taskOptions).toMatchObject({ timeInterval: 10_000 });
});

test('a task started without any view reports over HTTP with the stored token', async () => {
  const { api, handleFix } = await startHeadlessTask();
  await handleFix(buildFix());

  expect(api.listRequests('POST /driver/location')).toMatchObject([
    { headers: { authorization: 'Bearer test-token' }, body: { tripId: IDS.trip, lat: 55.75, ageMs: 500 } },
  ]);
});

test('a fix every second is reported once per interval', async () => {
  const { api, handleFix } = await startHeadlessTask();
  for (let second = 0; second < 25; second++) {
    await handleFix(buildFix());
    await advanceTime(1000);
  }

  expect(api.listRequests('POST /driver/location')).toHaveLength(3);
});

test('the task stops itself once the server says that the trip is over', async () => {
  const { api, handleFix } = await startHeadlessTask();
  api.refuse('POST /driver/location', 'invalid_state');
  await handleFix(buildFix());
  await handleFix(buildFix());

  expect(fakeLocation.taskOptions).toBeNull();
});

test('the driver is warned while fixes do not get through', async () => {
  const { services, realtime } = await renderDriverTrip(buildDriverTrip({ state: 'en_route' }));
  await advanceTime(40_000);
  expect(screen.getByText(WARNING)).toBeOnTheScreen();

  realtime.handlers['driver:location'] = async () => ({ ok: true, isAccepted: true });
  await act(() => createLocationReporter(services)(buildFix()));

  expect(screen.queryByText(WARNING)).toBeNull();
});

test('a denied permission offers the settings', async () => {
  fakeLocation.position = null;
  await renderDriverTrip(buildDriverTrip({ state: 'en_route' }));

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('background location is requested only after its explanation', async () => {
  fakeLocation.isPermissionDetermined = false;
  await renderDriverTrip(buildDriverTrip({ state: 'en_route' }));
  const continueButton = await screen.findByRole('button', { name: 'Continue' });
  expect(fakeLocation.isBackgroundRequested).toBe(false);

  fireEvent.press(continueButton);

  expect(fakeLocation.isBackgroundRequested).toBe(true);
});
