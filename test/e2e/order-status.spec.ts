import { carColors } from '@/constants/map-colors';
import { postLocation } from '@/test/server/support/locations';
import { advanceTrip, createOrder, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createPassenger } from '@/test/server/support/users';
import { expect, test } from './support/fixtures';
import { readRoubles } from './support/order-builder';
import { advanceServerClock } from './support/server-clock';

async function createApproachingRide(server) {
  const ride = await createRide(server, { state: 'en_route' });
  await postLocation(ride.driver, ride.tripId, PLACES.arbat);
  return ride;
}

/** Counts the map's pixels that have exactly `hexColor`, because a WebGL canvas has no elements to query. */
async function countMapPixels(page, hexColor: string): Promise<number> {
  const screenshot = await page.getByTestId('ride-map').filter({ visible: true }).screenshot();
  return page.evaluate(
    async ([base64, color]) => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
      );
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const pixels = new DataView(context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer);
      let count = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4)
        if (pixels.getUint32(offset) >>> 8 === color) count++;
      return count;
    },
    [screenshot.toString('base64'), parseInt(hexColor.slice(1), 16)],
  );
}

/** Antialiased text can match a color by chance, but in far fewer pixels than a car has. */
const MIN_CAR_PIXEL_COUNT = 50;
const hasCarMarker = async (page, tone: 'default' | 'stale') =>
  (await countMapPixels(page, carColors[tone])) >= MIN_CAR_PIXEL_COUNT;

test('acceptance 7: an added child seat raises the estimate and reaches the driver', async ({
  openApp,
  server,
}) => {
  const { passenger, driver, order } = await createRide(server);
  const driverPage = await openApp(driver, '/driver');
  const page = await openApp(passenger, `/orders/${order.id}`);
  await page.getByRole('button', { name: 'Edit wishes' }).click();
  await page.getByRole('checkbox', { name: /Child seat/ }).click();
  await page.getByLabel('Seat category').selectOption('1');
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect.poll(() => readRoubles(page.getByTestId('receipt-total'))).toBe(order.estimate + 300);
  await expect(driverPage.getByText(/Child seat/).first()).toBeVisible();
});

test('acceptance 8: Edit wishes is disabled once the car has arrived', async ({ openApp, server }) => {
  const { passenger, driver, tripId, order } = await createRide(server);
  const page = await openApp(passenger, `/orders/${order.id}`);
  await expect(page.getByRole('button', { name: 'Edit wishes' })).toBeEnabled();

  await advanceTrip(driver, tripId, 'arrived');

  await expect(page.getByRole('button', { name: 'Edit wishes' })).toBeDisabled();
});

test('a searching order opened after an assigned one shows no driver, plate or marker', async ({
  openApp,
  server,
}) => {
  const { passenger } = await createApproachingRide(server);
  await createOrder(passenger);
  const page = await openApp(passenger, '/trips');
  await page.getByTestId('trip-row').filter({ hasText: 'Driver on the way' }).click();
  await expect(page.getByTestId('driver-details')).toBeVisible();
  await expect.poll(() => hasCarMarker(page, 'default')).toBe(true);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('trip-row').filter({ hasText: 'Finding a driver' }).click();

  await expect(page.getByTestId('order-status')).toHaveText('Finding a driver');
  await expect(page.getByTestId('map-canvas')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByTestId('driver-details')).toHaveCount(0);
  expect(await hasCarMarker(page, 'default')).toBe(false);
});

test('the marker turns gray after 60 s with no new event', async ({ openApp, server }) => {
  const { passenger, order } = await createApproachingRide(server);
  const page = await openApp(passenger, `/orders/${order.id}`);
  await expect.poll(() => hasCarMarker(page, 'default')).toBe(true);

  await advanceServerClock(server, page, { seconds: 61 });

  await expect(page.getByText('Car position is updating')).toBeVisible();
  await expect.poll(() => hasCarMarker(page, 'stale')).toBe(true);
});

test('cancelling one of three cars lowers the total', async ({ openApp, server }) => {
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger, { carCount: 3 });
  const page = await openApp(passenger, `/orders/${order.id}`);
  await page.getByRole('button', { name: /^Car 2/ }).click();
  await page.getByRole('button', { name: 'Cancel this car' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect.poll(() => readRoubles(page.getByTestId('order-total'))).toBe(2 * order.estimate);
});

test('the shared link shows the car, without the price, to someone who is signed out', async ({
  openApp,
  server,
}) => {
  const { passenger, order } = await createApproachingRide(server);
  const page = await openApp(passenger, `/orders/${order.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await page.getByRole('button', { name: 'Share the tracking link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());

  const guestPage = await openApp(null, sharedText.split(' ').at(-1));

  await expect(guestPage.getByTestId('driver-details')).toContainText('Mercedes-Benz E-Class');
  await expect(guestPage.getByText('₽')).toHaveCount(0);
});

test('Cancel is in view while 12 cars wait for approval', async ({ openApp, server }) => {
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger, { carCount: 12 });
  const page = await openApp(passenger, `/orders/${order.id}`);

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
});
