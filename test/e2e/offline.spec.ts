import { cancelTrip, getDispatchOrder } from '@/test/server/support/order-actions';
import { createOrder, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createPassenger } from '@/test/server/support/users';
import { createApiLink } from './support/network';
import { expect, submitOrder, test } from './support/order-builder';
import { signIn } from './support/sign-in';

const readStorage = () => JSON.stringify(localStorage);

test('the phone says connected but the API does not answer: banner, cached trips and a call button', async ({
  openApp,
  server,
}) => {
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger);
  const page = await openApp(passenger, '/trips');
  const link = await createApiLink(page);
  await expect.poll(() => page.evaluate(readStorage)).toContain(order.id);

  await link.disconnect();
  await page.reload();

  const banner = page.getByTestId('offline-banner');
  await expect(banner).toContainText('No connection — call the dispatcher');
  await expect(banner.getByRole('button', { name: 'Call dispatcher' })).toBeEnabled();
  await expect(page.getByTestId('trip-row')).toContainText(PLACES.sheremetyevo.label);

  link.reconnect();
  await expect(banner).toBeHidden();
});

test('taps made offline survive a restart and reach the server once', async ({ openApp, server }) => {
  const { driver, dispatcher, order, tripId } = await createRide(server, { state: 'en_route' });
  const page = await openApp(driver, `/driver/trips/${tripId}`, { position: PLACES.tverskaya });
  const link = await createApiLink(page);
  await expect.poll(() => page.evaluate(readStorage)).toContain(PLACES.sheremetyevo.label);

  await link.disconnect();
  await page.getByRole('button', { name: 'Arrived' }).click();
  await page.getByRole('button', { name: 'On trip' }).click();
  await page.reload();
  await expect(page.getByText('2 updates are waiting for a connection')).toBeVisible();
  link.reconnect();

  await expect(page.getByTestId('queue-status')).toBeHidden();
  const { events } = await getDispatchOrder(dispatcher, order.id);
  const eventTypes = events
    .map(({ type }) => type)
    .filter((type) => type === 'arrived' || type === 'on_trip');
  expect(eventTypes.sort()).toEqual(['arrived', 'on_trip']);
});

test('the passenger cancels while the driver is offline: the driver sees it on reconnect', async ({
  openApp,
  server,
}) => {
  const { driver, passenger, tripId } = await createRide(server);
  const page = await openApp(driver, `/driver/trips/${tripId}`, { position: PLACES.arbat });
  await expect(page.getByTestId('next-action')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'En route' }).click();
  await cancelTrip(passenger, tripId);
  await page.context().setOffline(false);

  await expect(page.getByText('The customer cancelled. You don’t need to go.')).toBeVisible();
  await expect(page.getByText('The trip was cancelled before they arrived.')).toBeVisible();
});

test('after sign-out the next account finds nothing of the previous one', async ({ openApp, server }) => {
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger);
  const page = await openApp(passenger, '/trips');
  await expect.poll(() => page.evaluate(readStorage)).toContain(order.id);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, server, (await createPassenger(server)).phone);
  await page.getByRole('tab', { name: 'Trips' }).click();

  await expect(page.getByText('Your trips will appear here')).toBeVisible();
  expect(await page.evaluate(readStorage)).not.toContain(order.id);
  expect((await passenger.api.requestError('GET /me')).status).toBe(401);
});

test('the phone says no internet but the API answers: no banner, and ordering works', async ({
  openBuilder,
  server,
}) => {
  const passenger = await createPassenger(server);
  const page = await openBuilder(passenger);
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });

  const order = await submitOrder(page, passenger);

  expect(order.state).toBe('confirmed');
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});
