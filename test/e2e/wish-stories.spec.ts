import type { Page } from '@playwright/test';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { getOrderPath } from './support/console';
import { pressButton, pressDriverAction } from './support/controls';
import { expect, getSubmitButton, readRoubles, submitOrder, test } from './support/order-builder';

async function assignDriver(consolePage: Page, driverName: string) {
  await pressButton(consolePage, 'Assign a driver');
  await pressButton(consolePage, `Assign ${driverName}`);
  await expect(consolePage.getByText(`${driverName} is assigned`)).toBeVisible();
}

async function confirmChecklist(driverPage: Page, itemNames: string[]) {
  for (const name of itemNames) await driverPage.getByRole('checkbox', { name }).click();
}

async function completeTrip(driverPage: Page) {
  for (const label of ['En route', 'Arrived', 'On trip', 'Done']) {
    await pressDriverAction(driverPage, label);
  }
}

test('a dog and five bags ride to the airport', async ({ openApp, openBuilder, server }) => {
  const passenger = await createPassenger(server);
  const driver = await createDriver(server, { name: 'Павел Орлов', class: 'minivan', acceptsPets: true });
  const page = await openBuilder(passenger, { serviceClass: 'business' });
  const rideFare = await readRoubles(page.getByRole('radio', { name: 'Minivan' }));
  const expectedFare = rideFare + 300 + 5 * 100;

  await pressButton(page, 'Add wishes');
  await page.getByRole('checkbox', { name: 'Pet' }).click();
  await page.getByRole('radio', { name: 'Dog' }).click();
  await page.getByRole('radio', { name: '10–25 kg' }).click();
  await page.getByRole('checkbox', { name: 'Extra luggage' }).click();
  await page.getByRole('button', { name: 'Bags: more' }).click({ clickCount: 4 });
  await expect(page.getByText('Business holds up to 3 bags')).toBeVisible();
  await pressButton(page, 'Switch to Minivan');
  await pressButton(page, 'Save');
  await expect.poll(() => readRoubles(getSubmitButton(page))).toBe(expectedFare);
  const order = await submitOrder(page, passenger);

  await assignDriver(await openApp(await createDispatcher(server), getOrderPath(order)), driver.name);
  const driverPage = await openApp(driver, `/driver/trips/${order.trips[0]!.id}`);
  await expect(driverPage.getByText('Dog · 10–25 kg')).toBeVisible();
  await expect(driverPage.getByText('5 bags')).toBeVisible();
  await confirmChecklist(driverPage, ['Pet', 'Extra luggage']);
  await expect(page.getByText('Confirmed by the driver')).toHaveCount(2);
  await completeTrip(driverPage);

  await expect(page.getByTestId('order-status')).toHaveText('Trip completed');
  await expect(page.getByText('Extra luggage × 5')).toBeVisible();
  expect(await readRoubles(page.getByTestId('receipt-total'))).toBe(expectedFare);
});

test('a relative books a ride for an elderly parent with a wheelchair', async ({
  openApp,
  openBuilder,
  server,
}) => {
  const relative = await createPassenger(server);
  const driver = await createDriver(server, {
    name: 'Олег Зайцев',
    class: 'comfort_plus',
    hasElderlyTraining: true,
  });
  const page = await openBuilder(relative);
  const rideFare = await readRoubles(getSubmitButton(page));

  await pressButton(page, 'Add wishes');
  await page.getByRole('checkbox', { name: 'Help for an elderly passenger' }).click();
  await page.getByRole('switch', { name: 'Door to door' }).click();
  await page.getByRole('switch', { name: 'Folding wheelchair' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('switch', { name: 'Someone else is riding' }).click();
  await page.getByLabel('Rider’s name').fill('Нина Петровна');
  await page.getByLabel('Rider’s phone').fill('8 916 555 01 02');
  await expect(page.getByText('A dispatcher will confirm this order')).toBeVisible();
  const order = await submitOrder(page, relative);
  await expect(page.getByTestId('order-status')).toHaveText('Awaiting approval');

  const consolePage = await openApp(await createDispatcher(server), getOrderPath(order));
  await consolePage.getByRole('button', { name: 'Approve', exact: true }).click();
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await assignDriver(consolePage, driver.name);

  const driverPage = await openApp(driver, `/driver/trips/${order.trips[0]!.id}`);
  await expect(driverPage.getByText('Нина Петровна')).toBeVisible();
  await expect(driverPage.getByText('Door to door · Folding wheelchair')).toBeVisible();
  await confirmChecklist(driverPage, ['Help for an elderly passenger']);
  await expect(page.getByText('Confirmed by the driver')).toBeVisible();
  await completeTrip(driverPage);

  await expect(page.getByTestId('order-status')).toHaveText('Trip completed');
  expect(await readRoubles(page.getByTestId('receipt-total'))).toBe(rideFare + 300);
});
