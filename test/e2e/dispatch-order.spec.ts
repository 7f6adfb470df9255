import { postLocation } from '@/test/server/support/locations';
import { getOrder } from '@/test/server/support/order-actions';
import { createOrder, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { chooseAddress, importHouses } from './support/address-search';
import { getOrderPanel, getOrderPath, getQueueRow } from './support/console';
import { getButton, pressByKeyboard } from './support/controls';
import { expect, test } from './support/fixtures';
import { getSubmitButton } from './support/order-builder';

test.use({ serverOptions: {} });

test('a phone order is taken from the keyboard alone, and the caller gets a tracking link', async ({
  openApp,
  server,
}) => {
  await importHouses(server);
  const page = await openApp(await createDispatcher(server), '/dispatch');

  async function typeIntoFocused(input, text) {
    await expect(input).toBeFocused();
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }

  await pressByKeyboard(page.getByRole('tab', { name: 'Call' }));
  await typeIntoFocused(page.getByLabel('Caller’s phone'), '8 916 000-11-22');
  await typeIntoFocused(page.getByLabel('Caller’s name'), 'Анна');
  for (const [target, query] of [
    ['origin', 'Тверская 7'],
    ['destination', 'Пресненская набережная 12'],
  ]) {
    await pressByKeyboard(page.getByTestId(`${target}-field`));
    await typeIntoFocused(page.getByTestId('address-search').getByRole('textbox'), query);
    await expect(page.getByTestId('address-search')).toBeHidden();
  }
  await pressByKeyboard(page.getByRole('radio', { name: /^Business/ }));
  await expect(getSubmitButton(page)).toContainText(/Business.*₽/);
  await pressByKeyboard(getSubmitButton(page));

  await expect(page.getByText(/is placed/)).toBeVisible();
  await server.runDueJobs();
  expect(server.sms.listTexts('+79160001122').join()).toContain(`${server.url}/track/`);
});

test('a caller’s current order says where the car is and how many minutes away', async ({
  openApp,
  server,
}) => {
  await importHouses(server);
  const { passenger, dispatcher, driver, tripId } = await createRide(server, { state: 'en_route' });
  await postLocation(driver, tripId, PLACES.moscowCity);
  const page = await openApp(dispatcher, '/dispatch/phone-order');

  await page.getByLabel('Caller’s phone').fill(passenger.phone);
  await getButton(page, 'Find').click();

  await expect(page.getByText(/\d+\smin from the pickup/)).toBeVisible();
  await expect(page.getByText('Near Москва, Пресненская набережная, 12')).toBeVisible();
});

test('search finds a finished order by a plate typed in Latin letters', async ({ openApp, server }) => {
  const driver = await createDriver(server, { plate: 'К741МН797' });
  const { dispatcher, order } = await createRide(server, { driver, state: 'done' });
  const otherRide = await createRide(server);
  const page = await openApp(dispatcher, '/dispatch');

  await page.getByLabel('Search orders').fill('k741 mh');

  await expect(getQueueRow(page, order)).toBeVisible();
  await expect(getQueueRow(page, otherRide.order)).toBeHidden();
});

test('a long-distance order is approved at the price that the dispatcher types', async ({
  openApp,
  server,
}) => {
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger, {
    destPlace: PLACES.tver,
    scheduledAt: server.clock.getInstantAfter({ days: 1 }),
  });
  const page = await openApp(await createDispatcher(server), getOrderPath(order));

  await getButton(page, 'Approve').click();
  await page.getByLabel('Price per car').fill('12 500,50');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Assign a driver')).toBeVisible();
  expect(await getOrder(passenger, order.id)).toMatchObject({ state: 'confirmed', estimate: 12_500.5 });
});

test('a new address is saved at the price that the form showed', async ({ openApp, server }) => {
  await importHouses(server);
  const { passenger, dispatcher, order } = await createRide(server);
  const page = await openApp(dispatcher, getOrderPath(order));

  await getButton(page, 'Edit time, address or price').click();
  await chooseAddress(page, 'destination', 'Пресненская набережная 12');
  await expect(page.getByText('The new route is')).toBeVisible();
  const shownPrice = Number(await page.getByLabel('Price per car').getAttribute('placeholder'));
  await getButton(page, 'Save').click();

  await expect(getOrderPanel(page)).toContainText('Price changed');
  expect((await getOrder(passenger, order.id)).estimate).toBe(shownPrice);
});

test('an immediate order can be moved to a later time', async ({ openApp, server }) => {
  const { passenger, dispatcher, order } = await createRide(server);
  const page = await openApp(dispatcher, getOrderPath(order));

  await getButton(page, 'Edit time, address or price').click();
  await page.getByRole('radio', { name: 'Pre-order' }).click();
  await getButton(page, 'Save').click();

  await expect(getOrderPanel(page)).toContainText('Time changed');
  expect((await getOrder(passenger, order.id)).scheduledAt).not.toBeNull();
});

test('a no-show is cancelled with its reason', async ({ openApp, server }) => {
  const { passenger, dispatcher, order } = await createRide(server, { state: 'arrived' });
  const page = await openApp(dispatcher, getOrderPath(order));

  await getButton(page, 'Cancel order').click();
  await page.getByRole('radio', { name: 'Passenger did not show' }).click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();

  await expect(getOrderPanel(page)).toContainText('Business · Cancelled');
  expect((await getOrder(passenger, order.id)).trips[0].cancellation.reason).toBe('no_show');
});

test('a toll is added to the receipt of a trip that dispatch closed', async ({ openApp, server }) => {
  const { passenger, dispatcher, order } = await createRide(server, { state: 'on_trip' });
  const page = await openApp(dispatcher, getOrderPath(order));
  await getButton(page, 'Close for the driver').click();
  await getButton(page, 'Close the trip').click();

  await getButton(page, 'Correct the fare').click();
  await page.getByLabel('Amount').fill('650');
  await getButton(page, 'Add to the receipt').click();

  await expect(getOrderPanel(page)).toContainText('Fare corrected');
  expect((await getOrder(passenger, order.id)).total).toBe(order.estimate + 650);
});
