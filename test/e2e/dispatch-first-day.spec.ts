import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { chooseAddress } from './support/address-search';
import { getOrderPanel } from './support/console';
import { getButton, pressDriverAction } from './support/controls';
import { expect, test, VIEWPORTS } from './support/fixtures';
import { getSubmitButton } from './support/order-builder';
import { signIn } from './support/sign-in';

const PHONES = { dispatcher: '+79161110001', driver: '+79161110002', caller: '+79161110003' };

test.use({ serverOptions: {} });

test('a first dispatcher sets up an empty fleet and sees a phone order through', async ({
  openApp,
  server,
}) => {
  test.slow();
  const page = await openApp(null, '/', { viewport: VIEWPORTS[1440] });

  await test.step('sign in as the dispatcher that the command made', async () => {
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/commands/add-dispatcher.ts', PHONES.dispatcher, 'Ольга Соколова'],
      { env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl } },
    );
    await signIn(page, server, PHONES.dispatcher);
    await expect(page.getByText('Welcome to Kareta')).toBeVisible();
  });

  await test.step('add a driver', async () => {
    await page.getByRole('button', { name: 'Add a driver' }).click();
    await page.getByLabel('Full name').fill('Сергей Волков');
    await page.getByLabel('Phone', { exact: true }).fill('8 (916) 111-00-02');
    await page.getByLabel('Model and colour').fill('Toyota Camry');
    await page.getByLabel('Plate', { exact: true }).fill('a123bc 777');
    await getButton(page, 'Save').click();
    await expect(page.getByText('The fleet has a driver')).toBeVisible();
  });

  await test.step('set a tariff', async () => {
    await page.getByRole('button', { name: 'Check the tariffs' }).click();
    await getButton(page, 'Edit tariff: Comfort+').click();
    await page.getByLabel('Per kilometre').fill('18,50');
    await page.getByLabel('Minimum fare').fill('3 000');
    await getButton(page, 'Save').click();
    await expect(page.getByText('18.50 ₽')).toBeVisible();
  });

  await test.step('take a phone order on that tariff', async () => {
    await page.getByRole('tab', { name: 'Call' }).click();
    await page.getByLabel('Caller’s phone').fill(PHONES.caller);
    await getButton(page, 'Find').click();
    await page.getByLabel('Caller’s name').fill('Анна');
    await getButton(page, 'Continue').click();
    await chooseAddress(page, 'origin', 'Белорусский вокзал');
    await chooseAddress(page, 'destination', 'Шереметьево терминал B');
    await expect(getSubmitButton(page)).toContainText('3 000 ₽');
    await getSubmitButton(page).click();
    await getButton(page, 'Go to the order').click();
  });

  await test.step('assign the driver, who is still off shift', async () => {
    await getButton(page, 'Assign a driver').click();
    await getButton(page, 'Assign Сергей Волков').click();
    await expect(getOrderPanel(page).getByRole('img', { name: 'А 123 ВС 777' })).toBeVisible();
  });

  await test.step('the driver drives it', async () => {
    const driverPage = await openApp(null);
    await signIn(driverPage, server, PHONES.driver);
    await driverPage.getByTestId('driver-trip').click();
    for (const label of ['En route', 'Arrived', 'On trip', 'Done']) {
      await pressDriverAction(driverPage, label);
      await expect(getOrderPanel(page).getByText(label, { exact: true })).toBeVisible();
    }
  });

  await expect(getOrderPanel(page)).toContainText('Comfort+ · Completed');
});
