import { readSheet } from 'read-excel-file/node';
import { TEST_START_TIME } from '@/test/server/support/clock';
import { createCompanyAccount } from '@/test/server/support/company-accounts';
import { createRide } from '@/test/server/support/orders';
import { createDispatcher, createPassenger } from '@/test/server/support/users';
import { expect, test } from './support/fixtures';

test.use({ serverOptions: { startTime: TEST_START_TIME } });

test('an employee links a new company and the accountant gets the month’s statement', async ({
  openApp,
  server,
}) => {
  const consolePage = await openApp(await createDispatcher(server), '/dispatch/companies');
  await consolePage.getByRole('button', { name: 'Add a company' }).click();
  await consolePage.getByLabel('Name', { exact: true }).fill('Volga "North/South"');
  await consolePage.getByLabel('Monthly limit, ₽').fill('50 000');
  await consolePage.keyboard.press('Enter');
  const code = await consolePage.getByTestId('company-code').innerText();

  const passenger = await createPassenger(server);
  const passengerPage = await openApp(passenger, '/profile');
  await passengerPage.getByRole('button', { name: 'Payment methods' }).click();
  await passengerPage.getByRole('button', { name: 'Link a company' }).click();
  await passengerPage.getByLabel('Company code').fill(` ${code.toLowerCase()} `);
  await passengerPage.keyboard.press('Enter');
  await passengerPage.getByRole('radio', { name: 'Volga' }).click();
  await expect(passengerPage.getByRole('radio', { name: 'Volga' })).toBeChecked();

  const defaultMethod = (await passenger.api.request('GET /payment-methods')).find(
    (method) => method.isDefault,
  );
  const { order } = await createRide(server, {
    state: 'done',
    passenger,
    order: { paymentMethodId: defaultMethod!.id },
  });
  await createRide(server, { state: 'done', passenger });
  await consolePage.reload();
  await expect(consolePage.getByText(`Order No. ${order.number}`)).toBeVisible();
  const [download] = await Promise.all([
    consolePage.waitForEvent('download'),
    consolePage.getByRole('button', { name: 'Download .xlsx' }).click(),
  ]);
  const rows = await readSheet(await download.createReadStream(), 'Trips');

  expect(download.suggestedFilename()).toMatch(/^Kareta-Volga-North-South-\d{4}-\d\d\.xlsx$/);
  expect(rows.map((row) => row.at(-1))).toEqual(['Fare, ₽', order.total, order.total]);
});

test('an employee unlinks the company', async ({ openApp, server }) => {
  const { employee, company } = await createCompanyAccount(server);
  const page = await openApp(employee, '/payment-methods');
  await page.getByRole('button', { name: 'Edit the list' }).click();
  await page.getByRole('button', { name: `Remove: ${company.name}` }).click();
  await page.getByRole('button', { name: 'Unlink' }).click();

  await expect(page.getByRole('button', { name: 'Link a company' })).toBeVisible();
});

test('removing a member replaces the code and takes the company off their phone', async ({
  openApp,
  server,
}) => {
  const { dispatcher, company, employee } = await createCompanyAccount(server);
  const passengerPage = await openApp(employee, '/payment-methods');
  await expect(passengerPage.getByRole('radio', { name: company.name })).toBeVisible();

  const consolePage = await openApp(dispatcher, `/dispatch/companies?company=${company.id}`);
  await consolePage.getByRole('tab', { name: 'Members' }).click();
  await consolePage.getByRole('button', { name: `Remove: ${employee.name}` }).click();
  await consolePage.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(consolePage.getByTestId('company-code')).not.toHaveText(company.code);
  await expect(passengerPage.getByRole('button', { name: 'Link a company' })).toBeVisible();
});
