import type { Page } from '@playwright/test';
import { buildPlace } from '@/test/fakes/order-draft';
import { createCompanyAccount, deactivateCompany } from '@/test/server/support/company-accounts';
import { listOrders } from '@/test/server/support/order-actions';
import { PLACES } from '@/test/server/support/places';
import { createDispatcher, createPassenger } from '@/test/server/support/users';
import { getOrderPath } from './support/console';
import {
  expect,
  getSubmitButton,
  readOpenedOrder,
  readRoubles,
  submitOrder,
  test,
} from './support/order-builder';

async function choosePickupTime(page: Page, hour: string, minute: string) {
  await page.getByRole('radio', { name: 'Pre-order' }).click();
  await page.getByLabel('Hour').selectOption(hour);
  await page.getByLabel('Minute').selectOption(minute);
}

test('acceptance 5: an out-of-area destination forces a pre-order that needs dispatch', async ({
  openBuilder,
  server,
}) => {
  const passenger = await createPassenger(server);
  const page = await openBuilder(passenger, { destination: buildPlace(PLACES.tver), scheduledAt: null });
  await expect(page.getByRole('radio', { name: 'Pre-order' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Now' })).toBeDisabled();

  expect(await submitOrder(page, passenger)).toMatchObject({
    state: 'needs_dispatch',
    scheduledAt: expect.any(String),
  });
  await expect(page.getByTestId('order-status')).toHaveText('Awaiting approval');
});

test('acceptance 6: three Minivans make three trips and cost three times the estimate', async ({
  openBuilder,
  server,
}) => {
  const passenger = await createPassenger(server);
  const page = await openBuilder(passenger);
  const minivanOption = page.getByRole('radio', { name: 'Minivan' });
  await minivanOption.click();
  const estimate = await readRoubles(minivanOption);
  await page.getByRole('button', { name: 'Number of cars: more' }).click({ clickCount: 2 });
  await expect.poll(() => readRoubles(getSubmitButton(page))).toBe(3 * estimate);

  expect(await submitOrder(page, passenger)).toMatchObject({
    class: 'minivan',
    estimate,
    total: 3 * estimate,
  });
  await expect(page.getByTestId('car-card')).toHaveCount(3);
  expect(await readRoubles(page.getByTestId('order-total'))).toBe(3 * estimate);
});

test('acceptance 10: an inactive company is refused and no order is created', async ({
  openBuilder,
  server,
}) => {
  const { company, dispatcher, employee } = await createCompanyAccount(server);
  await deactivateCompany(dispatcher, company.id);
  const page = await openBuilder(employee);
  await page.getByRole('radio', { name: company.name }).click();
  await getSubmitButton(page).click();

  await expect(page.getByText('Corporate account unavailable — choose another payment')).toBeInViewport();
  expect(await listOrders(employee)).toEqual([]);
});

test('acceptance 12: a delivery without a recipient phone is blocked on that field', async ({
  openBuilder,
  server,
}) => {
  const passenger = await createPassenger(server);
  const page = await openBuilder(passenger);
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await page.getByLabel('Recipient’s name').fill('Игорь');
  await page.getByLabel('What we’re carrying').fill('Documents');
  await page.getByLabel('Note to the driver').fill('Reception desk');
  await getSubmitButton(page).click();

  const phoneField = page.getByLabel('Recipient’s phone');
  await expect(phoneField).toHaveAttribute('aria-invalid', 'true');
  await expect(phoneField).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveCount(1);
  expect(await listOrders(passenger)).toEqual([]);

  await phoneField.fill('8 (916) 123-45-67');
  await phoneField.press('Enter');
  expect((await readOpenedOrder(page, passenger)).delivery?.recipientPhone).toBe('+79161234567');
});

test('a ride over the company limit names the remainder and can be paid in cash', async ({
  openBuilder,
  server,
}) => {
  const { employee } = await createCompanyAccount(server, { monthlyLimit: 900 });
  const page = await openBuilder(employee, { paymentMethodId: employee.corporateMethodId });
  await getSubmitButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Only 900 ₽ of the company’s monthly limit is left');

  await page.getByRole('radio', { name: 'Cash' }).click();
  expect((await submitOrder(page, employee)).purpose).toBe('personal');
});

test('a retry after a lost response and a reload makes one order', async ({ openBuilder, server }) => {
  const passenger = await createPassenger(server);
  const page = await openBuilder(passenger);
  await page.route(
    '**/api/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getSubmitButton(page).click();
  await expect(getSubmitButton(page)).toContainText('Try again');

  await page.reload();
  await expect(getSubmitButton(page)).toContainText('₽');
  await submitOrder(page, passenger);
  expect(await listOrders(passenger)).toHaveLength(1);
});

test('the builder and the wishes sheet work from the keyboard', async ({ openBuilder, server }) => {
  const passenger = await createPassenger(server);
  const page = await openBuilder(passenger);
  await page.getByRole('radio', { name: 'Comfort+' }).focus();
  for (const key of ['Tab', 'Tab', 'Space']) await page.keyboard.press(key);
  await page.getByRole('button', { name: 'Add wishes' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.getByRole('checkbox', { name: 'Silent ride' }).press('Space');
  for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('button', { name: 'Edit wishes' })).toBeFocused();
  await getSubmitButton(page).press('Enter');

  expect(await readOpenedOrder(page, passenger)).toMatchObject({
    class: 'business',
    wishes: [{ code: 'silent' }],
  });
});

test.describe('with its own clock and tariffs', () => {
  const nextYear = new Date().getUTCFullYear() + 1;
  test.use({ serverOptions: { startTime: new Date(`${nextYear}-01-10T12:00:00+03:00`) } });

  test('acceptance 4: a pre-order 10 minutes ahead is blocked', async ({ openBuilder, server }) => {
    const passenger = await createPassenger(server);
    const page = await openBuilder(passenger);
    await choosePickupTime(page, '12', '10');
    await expect(page.getByLabel('Date')).toHaveValue(`${nextYear}-01-10`);
    await getSubmitButton(page).click();

    await expect(page.getByText('at least 30 minutes ahead')).toBeInViewport();
    expect(await listOrders(passenger)).toEqual([]);
  });

  test('a phone in London that picks 15 January 01:30 books Moscow time', async ({
    openApp,
    openBuilder,
    server,
  }) => {
    const passenger = await createPassenger(server);
    const page = await openBuilder(passenger, {}, { timezoneId: 'Europe/London' });
    await choosePickupTime(page, '01', '30');
    await page.getByLabel('Date').selectOption(`${nextYear}-01-15`);
    await expect(page.getByText('Moscow time')).toBeVisible();

    const order = await submitOrder(page, passenger);
    expect(order.scheduledAt).toBe(`${nextYear}-01-14T22:30:00.000Z`);
    await expect(page.getByText('15 January at 01:30 MSK')).toBeVisible();
    const consolePage = await openApp(await createDispatcher(server), getOrderPath(order));
    await expect(consolePage.getByText(/15 Jan.*, 01:30/).first()).toBeVisible();
  });

  test('a changed price is booked only after the passenger accepts it', async ({ openBuilder, server }) => {
    const passenger = await createPassenger(server);
    const dispatcher = await createDispatcher(server);
    const page = await openBuilder(passenger, { serviceClass: 'vip' });
    await dispatcher.api.request('PUT /dispatch/tariffs/:class', {
      params: { class: 'vip' },
      body: { base: 0, perKm: 0, perMin: 0, minFare: 9000, wishSurcharges: {} },
    });
    await getSubmitButton(page).click();
    await expect(page.getByRole('dialog', { name: 'The price has changed' })).toBeVisible();
    expect(await listOrders(passenger)).toEqual([]);

    await page.getByRole('button', { name: 'Order for 9 000 ₽' }).click();
    expect((await readOpenedOrder(page, passenger)).estimate).toBe(9000);
  });
});

test('the payment in the footer leads to the payment methods', async ({ openBuilder, server }) => {
  const page = await openBuilder(await createPassenger(server));
  const cashOption = page.getByRole('radio', { name: 'Cash' });
  await expect(cashOption).not.toBeInViewport();

  await page.getByRole('button', { name: 'Cash' }).click();

  await expect(cashOption).toBeInViewport();
});
