import { PLACES } from '@/test/server/support/places';
import { createDispatcher, createDriver, generatePhone } from '@/test/server/support/users';
import { chooseAddress, importHouses } from './support/address-search';
import { pressDriverAction } from './support/controls';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { getSubmitButton, readRoubles } from './support/order-builder';
import { signIn } from './support/sign-in';

test.use({ serverOptions: {} });

test('one whole ride: a passenger orders, a dispatcher assigns and a driver drives', async ({
  openApp,
  server,
}) => {
  test.slow();
  await importHouses(server);
  const driver = await createDriver(server);
  const dispatcher = await createDispatcher(server);
  const passengerPage = await openApp(null);
  const dispatcherPage = await openApp(null, '/', { viewport: VIEWPORTS[1440] });
  const driverPage = await openApp(null, '/', { position: PLACES.tverskaya });
  const orderStatus = passengerPage.getByTestId('order-status');

  await test.step('all three sign in by SMS', async () => {
    await signIn(dispatcherPage, server, dispatcher.phone);
    await signIn(driverPage, server, driver.phone);
    await signIn(passengerPage, server, generatePhone());
    await passengerPage.getByLabel('Your name').fill('Анна');
    await passengerPage.keyboard.press('Enter');
    await expect(driverPage.getByText('No trips yet')).toBeVisible();
  });

  const estimate = await test.step('the passenger orders', async () => {
    await chooseAddress(passengerPage, 'origin', 'Тверская 7');
    await chooseAddress(passengerPage, 'destination', 'Шереметьево терминал B');
    await passengerPage.getByRole('radio', { name: /^Business/ }).click();
    await expect(getSubmitButton(passengerPage)).toContainText('₽');
    const shownEstimate = await readRoubles(getSubmitButton(passengerPage));
    await getSubmitButton(passengerPage).click();
    await expect(orderStatus).toHaveText('Finding a driver');
    return shownEstimate;
  });

  await test.step('the dispatcher assigns', async () => {
    await dispatcherPage.getByRole('button', { name: /Тверская улица, 7/ }).click();
    await dispatcherPage.getByRole('button', { name: 'Assign a driver' }).click();
    await dispatcherPage.getByRole('button', { name: `Assign ${driver.name}` }).click();
    await expect(passengerPage.getByTestId('driver-details')).toContainText(driver.name);
  });

  await test.step('the driver drives while the passenger watches', async () => {
    await driverPage.getByTestId('driver-trip').click();
    await pressDriverAction(driverPage, 'En route');
    await expect(orderStatus).toHaveText('Driver on the way');
    await expect(passengerPage.getByText(/At the pickup around/)).toBeVisible();
    await pressDriverAction(driverPage, 'Arrived');
    await expect(passengerPage.getByTestId('waiting-meter')).toBeVisible();
    await pressDriverAction(driverPage, 'On trip');
    await expect(orderStatus).toHaveText('On the trip');
    await pressDriverAction(driverPage, 'Done');
    // The browser's position is still the pickup, so the app asks before finishing.
    await driverPage.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  });

  await expect(orderStatus).toHaveText('Trip completed');
  await expect(driverPage.getByTestId('collect-card')).toContainText('Collect in cash');
  expect(await readRoubles(passengerPage.getByTestId('receipt-total'))).toBe(estimate);
  expect(await readRoubles(driverPage.getByTestId('receipt-total'))).toBe(estimate);
});
