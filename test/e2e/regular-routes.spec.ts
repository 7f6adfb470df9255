import { TEST_START_TIME } from '@/test/server/support/clock';
import { listOrders } from '@/test/server/support/order-actions';
import { activateRoute, requestRoute } from '@/test/server/support/regular-routes';
import { createNanny } from '@/test/server/support/staff';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { chooseAddress } from './support/address-search';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.use({ serverOptions: { startTime: TEST_START_TIME } });

async function requestSchoolRun(page) {
  await chooseAddress(page, 'origin', 'Белорусский вокзал');
  await chooseAddress(page, 'destination', 'Киевский вокзал');
  await pressButton(page, 'Add wishes');
  await page.getByRole('checkbox', { name: 'Child seat' }).click();
  await pressButton(page, 'Seats: more');
  await page.getByLabel('Seat 2').selectOption({ index: 3 });
  await page.getByRole('checkbox', { name: 'Nanny' }).click();
  await page.getByLabel('Name of child 1').fill('Маша');
  await page.getByLabel('Name of child 2').fill('Петя');
  await page.getByLabel('Who meets the child').fill('Ирина Сергеевна');
  await page.getByLabel('Their phone').fill('8 916 000-11-22');
  await pressButton(page.getByRole('dialog'), 'Save');
  await pressButton(page, 'Send request');
}

test('two children ride a weekday route with a nanny and a permanent driver', async ({ openApp, server }) => {
  const parent = await createPassenger(server);
  const dispatcher = await createDispatcher(server);
  const driver = await createDriver(server, { class: 'comfort_plus', childSeats: { 1: 1, 3: 1 } });
  await createNanny(dispatcher, 'Вера Белова');

  const page = await openApp(parent, '/routes/new');
  await requestSchoolRun(page);
  await expect(page.getByTestId('route-state')).toHaveText('In review');

  const consolePage = await openApp(dispatcher, '/dispatch/routes');
  await pressButton(consolePage, 'Activate route');
  const sheet = consolePage.getByRole('dialog');
  await sheet.getByRole('radio', { name: driver.name }).filter({ hasText: 'Fits' }).click();
  await sheet.getByLabel('Nanny').selectOption({ label: 'Вера Белова' });
  await pressButton(sheet, 'Activate route');
  await expect(page.getByTestId('route-state')).toHaveText('Active');
  await expect(page.getByText('Вера Белова', { exact: true })).toBeVisible();
  const orders = await listOrders(parent, 'upcoming');
  await expect(page.getByRole('button', { name: /^Skip: / })).toHaveCount(orders.length);

  await page.getByTestId('route-ride').getByText(driver.name).first().click();
  const driverPage = await openApp(driver, `/driver/trips/${orders[0].trips[0].id}`);
  await expect(driverPage.getByRole('checkbox')).toHaveCount(3);
  for (const checkbox of await driverPage.getByRole('checkbox').all()) await checkbox.click();
  await expect(page.getByText('Confirmed by the driver')).toHaveCount(3);

  for (const state of ['en_route', 'arrived', 'on_trip']) {
    await driver.api.request('POST /trips/:id/state', {
      params: { id: orders[0].trips[0].id },
      body: { state },
    });
  }
  await pressButton(driverPage, 'Hand over the child');
  await driverPage.getByLabel('Name of the adult').fill('Ирина Сергеевна');
  await pressButton(driverPage, 'Confirm handover');
  await expect(page.getByText('To Ирина Сергеевна. Confirmed by the driver')).toBeVisible();
});

test.describe('an active route', () => {
  let passenger, route, page;

  test.beforeEach(async ({ openApp, server }) => {
    passenger = await createPassenger(server);
    const driver = await createDriver(server);
    route = await activateRoute(await createDispatcher(server), await requestRoute(passenger), {
      driverId: driver.id,
    });
    page = await openApp(passenger, `/routes/${route.id}`);
  });

  test('skips one day', async () => {
    await page
      .getByRole('button', { name: /^Skip: / })
      .first()
      .click();
    await pressButton(page.getByRole('dialog'), 'Skip');
    await expect(page.getByText('Skipped')).toBeVisible();
    expect(await listOrders(passenger, 'upcoming')).toHaveLength(route.rides.length - 1);
  });

  test('pauses and resumes', async () => {
    await pressButton(page, 'Pause the route');
    await pressButton(page.getByRole('dialog'), 'Pause the route');
    await expect(page.getByText(/^No rides from/)).toBeVisible();
    await pressButton(page, 'Resume');
    await expect(page.getByRole('button', { name: /^Skip: / })).toHaveCount(route.rides.length);
  });

  test('ends with all its rides', async () => {
    await pressButton(page, 'End route');
    await pressButton(page.getByRole('dialog'), 'End route');
    await expect(page.getByTestId('route-state')).toHaveText('Ended');
    expect(await listOrders(passenger, 'upcoming')).toEqual([]);
  });
});

test('the passenger sees why dispatch declined a route', async ({ openApp, server }) => {
  const passenger = await createPassenger(server);
  const page = await openApp(passenger, `/routes/${(await requestRoute(passenger)).id}`);
  const consolePage = await openApp(await createDispatcher(server), '/dispatch/routes');

  await pressButton(consolePage, 'Decline');
  await consolePage.getByLabel('Reason').fill('No driver is free at 08:00');
  await pressButton(consolePage.getByRole('dialog'), 'Decline');

  await expect(page.getByText('No driver is free at 08:00', { exact: true })).toBeVisible();
});
