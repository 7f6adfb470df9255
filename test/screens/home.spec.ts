import { findSuggestion, importHouses } from '@/test/e2e/support/address-search';
import { expect, test } from '@/test/e2e/support/fixtures';
import { postLocation } from '@/test/server/support/locations';
import { createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';
import { LONG_PLACES } from './support/long-places';

test.beforeEach(({ server }) => importHouses(server));

test('home of a new account', async ({ openApp, server, t }) => {
  const page = await openApp(await createPassenger(server));
  await expect(page.getByText(t('home.addPlace'))).toBeVisible();
  await captureScreen(page, 'home-new');

  await page.getByText(t('home.addPlace')).click();
  await captureScreen(page, 'address-empty');
  await (await findSuggestion(page, 'Пресненская 12', 'набережная, 12')).click();
  await captureScreen(page, 'address-save-favorite');
});

test('home with favorites and a ride', async ({ openApp, server, t }) => {
  const { passenger, driver, tripId } = await createRide(server, {
    state: 'en_route',
    order: { destPlace: LONG_PLACES.destination },
  });
  await postLocation(driver, tripId, PLACES.arbat);
  await passenger.api.request('POST /places', {
    body: { ...LONG_PLACES.origin, label: t('map.favorite.suggestions.home') },
  });
  await passenger.api.request('POST /places', {
    body: { ...PLACES.moscowCity, label: t('map.favorite.suggestions.office') },
  });
  const page = await openApp(passenger, '/', { position: PLACES.tverskaya });
  await expect(page.getByTestId('origin-field')).toContainText(PLACES.tverskaya.label);
  await captureScreen(page, 'home', { widths: [390, 320, 1440] });

  await page.getByTestId('origin-field').click();
  await captureScreen(page, 'address-known-places');
});

test('address search', async ({ openApp, server, t }) => {
  const page = await openApp(await createPassenger(server));
  const goBack = () => page.getByRole('button', { name: t('kit.back') }).click();
  await page.getByTestId('origin-field').click();
  await expect(await findSuggestion(page, 'Твер', t('map.preorderOnly'))).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await captureScreen(page, 'address-suggestions');

  await (await findSuggestion(page, 'Шереметьево', 'Аэропорт Шереметьево')).click();
  await captureScreen(page, 'address-terminal');
  await goBack();

  await (await findSuggestion(page, 'Тверская улица 99', '99')).click();
  await captureScreen(page, 'address-missing-house');
  await goBack();

  await (await findSuggestion(page, 'Одинцово', 'Одинцово')).click();
  await expect(page.getByPlaceholder(t('map.pin.addressPlaceholder'))).toBeVisible();
  await page.getByText(t('map.pin.confirm')).click();
  await captureScreen(page, 'address-town');
});

test('home without WebGL', async ({ openApp, server, t }) => {
  const page = await openApp(await createPassenger(server), '/api/health');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/');
  await expect(page.getByRole('img', { name: t('map.title') })).toBeVisible();
  await captureScreen(page, 'home-no-webgl', { widths: [390] });
});
