import { createTestApi } from '@/test/server/support/api-client';
import { assignDriver } from '@/test/server/support/order-actions';
import { advanceTrip } from '@/test/server/support/orders';
import type { TestServer } from '@/test/server/support/test-server';
import { generatePhone } from '@/test/server/support/users';
import { chooseAddress } from './support/address-search';
import { expect } from './support/fixtures';
import { getSubmitButton, readRoubles } from './support/order-builder';
import { takePageProblems } from './support/page-problems';
import { DISPATCHER_PHONE, test } from './support/production-server';
import { signIn } from './support/sign-in';

async function signInThroughApi({ api, sms, url }: TestServer, phone: string) {
  await api.request('POST /sessions/code', { body: { phone } });
  const body = { phone, code: sms.getLatestCode(phone), consent: true as const };
  const { token, profile } = await api.request('POST /sessions', { body });
  return { ...profile, token, api: createTestApi(url, token) };
}

test('npm start serves a whole ride on an empty database', async ({ openApp, server }) => {
  test.slow();
  const dispatcher = await signInThroughApi(server, DISPATCHER_PHONE);
  const { phone: driverPhone } = await dispatcher.api.request('POST /dispatch/drivers', {
    body: { name: 'Сергей', phone: generatePhone(), class: 'business', car: 'Audi A6', plate: 'А123ВС777' },
  });
  const driver = await signInThroughApi(server, driverPhone);

  const page = await openApp(null);
  await signIn(page, server, generatePhone());
  await page.getByLabel('Your name').fill('Анна');
  await page.keyboard.press('Enter');

  await page.getByTestId('origin-field').click();
  await page.getByRole('button', { name: 'Choose on the map' }).click();
  await expect(page.getByTestId('map-picker').getByTestId('map-canvas')).not.toHaveAttribute(
    'aria-busy',
    'true',
  );
  await page.getByPlaceholder('Street and house').fill('Манежная площадь, 1');
  await page.getByRole('button', { name: 'Use this point' }).click();
  await chooseAddress(page, 'destination', 'Шереметьево терминал B');
  await page.getByRole('radio', { name: /^Business/ }).click();
  await expect(getSubmitButton(page)).toContainText('₽');
  const estimate = await readRoubles(getSubmitButton(page));
  await getSubmitButton(page).click();
  await expect(page.getByTestId('order-status')).toHaveText('Finding a driver');

  const { items } = await dispatcher.api.request('GET /dispatch/orders', { query: {} });
  const params = { id: items[0].trips[0].id };
  await assignDriver(dispatcher, params.id, driver);
  await advanceTrip(driver, params.id, 'done');

  await expect(page.getByTestId('order-status')).toHaveText('Trip completed');
  expect(await readRoubles(page.getByTestId('receipt-total'))).toBe(estimate);
  expect(takePageProblems(page)).toEqual([]);
});
