import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { ensureLocationPermission } from '@/lib/location-permission';
import { fakeLocation } from '@/test/fakes/expo-location';
import { PLACES } from '@/test/server/support/places';
import { advanceTime, renderApp } from './support/render-app';

test('a denial that may be asked about again is asked about once a launch', async () => {
  fakeLocation.canAskAgain = true;

  expect(await ensureLocationPermission()).toMatchObject({ wasRequested: true });
  expect(await ensureLocationPermission()).toMatchObject({ wasRequested: false });
});

test.each([
  [20, /Тверская/],
  [2000, /Where from\?/],
])('with a position accurate to %i m, the pickup field shows %s', async (accuracyMeters, expectedText) => {
  Object.assign(fakeLocation, { position: PLACES.tverskaya, accuracyMeters });
  await renderApp('/', { routes: { 'GET /places/nearest': { ...PLACES.tverskaya, inServiceArea: true } } });
  // One step resolves the position, and the next one its address.
  await advanceTime(1000);
  await advanceTime(1000);

  expect(screen.getByTestId('origin-field')).toHaveTextContent(expectedText);
});
