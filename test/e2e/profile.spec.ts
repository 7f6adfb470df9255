import { getOrder } from '@/test/server/support/order-actions';
import { createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createDispatcher, createPassenger } from '@/test/server/support/users';
import { expect, test } from './support/fixtures';

test('acceptance 11: trip feedback is saved, and a second rating is refused after 24 hours', async ({
  openApp,
  server,
  t,
}) => {
  const { passenger, order, tripId } = await createRide(server, { state: 'done' });
  const page = await openApp(passenger, `/orders/${order.id}`);
  await page.getByRole('button', { name: /^Rate/ }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment', { exact: true }).fill('Smooth ride');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Thank you for your feedback')).toBeVisible();
  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();

  await page.goto(`/feedback?orderId=${order.id}&tripId=${tripId}`);
  await page.getByRole('radio', { name: '1 star' }).click();
  // The window expires while the second rating is on its way, so the refusal comes from the server.
  await page.route('**/api/trips/*/feedback', (route) => {
    server.clock.advance({ hours: 24, minutes: 1 });
    return route.fallback();
  });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(t('errors.codes.feedback_locked'))).toBeVisible();
  const { trips } = await getOrder(passenger, order.id);
  expect(trips[0]?.feedback).toMatchObject({ stars: 4, comment: 'Smooth ride' });
});

test('a rental goes from request to closed', async ({ openApp, server }) => {
  const consolePage = await openApp(await createDispatcher(server), '/dispatch/rentals');
  const page = await openApp(await createPassenger(server), '/profile');
  await page.getByRole('button', { name: 'Self-drive rental' }).click();
  await page.getByRole('button', { name: 'Request a rental' }).click();
  await page.getByRole('radio', { name: 'Minivan' }).click();
  await page.getByRole('group', { name: 'Months' }).getByRole('button').last().click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await expect(consolePage.getByText('2 months from')).toBeVisible();

  await consolePage.getByRole('button', { name: 'Mark contacted' }).click();
  await consolePage.getByLabel('Reply to the passenger').fill('The contract is ready');
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Mark contacted' }).click();
  await expect(page.getByText('The contract is ready')).toBeVisible();

  await consolePage.getByRole('tab', { name: 'Contacted' }).click();
  await consolePage.getByRole('button', { name: 'Close request' }).click();
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Close request' }).click();
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});

test('a favorite is renamed and deleted', async ({ openApp, server }) => {
  const passenger = await createPassenger(server);
  await passenger.api.request('POST /places', { body: { ...PLACES.arbat, label: 'Office' } });
  const page = await openApp(passenger, '/favorites');
  await page.getByRole('button', { name: 'Rename “Office”' }).click();
  await page.getByRole('textbox').fill('Studio');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Delete “Studio”' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No favourite places yet')).toBeVisible();
});

test('deleting the account signs out and leaves nothing on the device', async ({ openApp, server }) => {
  const { passenger } = await createRide(server);
  const page = await openApp(passenger, '/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Upcoming orders')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(passenger.id);
});
