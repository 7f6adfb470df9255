import { assignDriver } from '@/test/server/support/order-actions';
import { PLACES } from '@/test/server/support/places';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { chooseAddress, findSuggestion, importHouses } from './support/address-search';
import { expect, getSubmitButton, submitOrder, test } from './support/order-builder';

test('acceptance 1: a new account has no trips and no favorites', async ({ openApp, server, t }) => {
  const page = await openApp(await createPassenger(server));
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByText('Your trips will appear here')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(t('profile.favorites.none'))).toBeVisible();
});

test.describe('with imported addresses', () => {
  test.beforeEach(({ server }) => importHouses(server));

  test('acceptance 2: a favorite saved from Home survives a restart', async ({ openApp, server }) => {
    const page = await openApp(await createPassenger(server));
    await page.getByRole('button', { name: 'Add a place' }).click();
    await (await findSuggestion(page, 'пресненская 12', 'Пресненская набережная, 12')).click();
    await page.getByLabel('Name').fill('Office');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByTestId('favorite-chip')).toContainText('Office');

    await page.reload();
    await expect(page.getByTestId('favorite-chip')).toContainText('Office');
  });

  test('acceptance 3: an immediate order is confirmed, searching and then assigned', async ({
    openApp,
    server,
  }) => {
    const passenger = await createPassenger(server);
    const page = await openApp(passenger);
    await chooseAddress(page, 'origin', 'Тверская улица 7');
    await chooseAddress(page, 'destination', 'Пресненская 12');
    await page.getByRole('radio', { name: /^Business/ }).click();
    await expect(getSubmitButton(page)).toContainText('₽');
    const order = await submitOrder(page, passenger);

    expect(order).toMatchObject({
      state: 'confirmed',
      class: 'business',
      scheduledAt: null,
      payment: { kind: 'cash' },
    });
    await expect(page.getByTestId('order-status')).toHaveText('Finding a driver');

    await assignDriver(await createDispatcher(server), order.trips[0].id, await createDriver(server));
    await expect(page.getByTestId('order-status')).toHaveText('Driver assigned');
    await expect(page.getByTestId('driver-details')).toContainText('Сергей Волков');
  });

  test('with a known location, a ride to a favorite takes two taps', async ({ openApp, server }) => {
    const passenger = await createPassenger(server);
    await passenger.api.request('POST /places', { body: { ...PLACES.moscowCity, label: 'Office' } });
    const page = await openApp(passenger, '/', { position: PLACES.tverskaya });
    await expect(page.getByTestId('origin-field')).toContainText('Тверская улица, 7');

    await page.getByTestId('favorite-chip').click();
    await expect(getSubmitButton(page)).toContainText('₽');

    expect(await submitOrder(page, passenger)).toMatchObject({
      originPlace: PLACES.tverskaya,
      destPlace: { label: 'Office' },
    });
  });

  test('the arrow keys and Enter choose a suggestion', async ({ openApp, server }) => {
    const page = await openApp(await createPassenger(server));
    await page.getByTestId('origin-field').press('Enter');
    await expect(page.getByLabel('Address search')).toBeFocused();
    await page.keyboard.insertText('Тверская 7');
    await expect(page.getByTestId('place-row').nth(1)).toContainText('1-я Тверская-Ямская улица, 7');
    for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);

    await expect(page.getByTestId('origin-field')).toContainText('1-я Тверская-Ямская улица, 7');
    await expect(page.getByTestId('origin-field')).toBeFocused();
  });
});

test.describe('on a database with no addresses', () => {
  test.use({ serverOptions: {} });

  test('a pickup chosen on the map is ordered at the pin', async ({ openApp, server }) => {
    const passenger = await createPassenger(server);
    const page = await openApp(passenger);
    await page.getByTestId('origin-field').click();
    await page.getByRole('button', { name: 'Choose on the map' }).click();
    const map = page.getByTestId('map-picker').getByTestId('map-canvas');
    await expect(map).not.toHaveAttribute('aria-busy', 'true');

    const readPoint = (url: string) =>
      Object.fromEntries([...new URL(url).searchParams].map(([name, value]) => [name, Number(value)]));
    const lookup = page.waitForResponse(
      (response) => response.url().includes('/places/nearest') && readPoint(response.url()).lat > 55.76,
    );
    await map.click({ position: { x: 100, y: 100 } });
    const pin = readPoint((await lookup).url());
    await page.getByPlaceholder('Street and house').fill('Страстной бульвар, 4');
    await page.getByLabel('Entrance').fill('2');
    await page.getByRole('button', { name: 'Use this point' }).click();
    await page.getByTestId('destination-field').click();
    await (await findSuggestion(page, 'Шереметьево', 'Аэропорт Шереметьево')).click();
    await page.getByRole('button', { name: 'терминал B' }).click();
    await expect(getSubmitButton(page)).toContainText('₽');

    expect(await submitOrder(page, passenger)).toMatchObject({
      originPlace: { ...pin, address: 'Москва, Страстной бульвар, 4', entrance: '2' },
      destPlace: { kind: 'terminal' },
    });
  });
});
