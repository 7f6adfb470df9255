import { expect, test } from '@/test/e2e/support/fixtures';
import { assignDriver } from '@/test/server/support/order-actions';
import { advanceTrip, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createDriver, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

test('notices of a passenger', async ({ server, openApp, t }) => {
  const passenger = await createPassenger(server);
  const page = await openApp(passenger, '/notices');
  await expect(page.getByText(t('notices.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notices-empty');

  const scheduledAt = server.clock.getInstantAfter({ minutes: 45 });
  const { dispatcher, driver, order, tripId } = await createRide(server, {
    passenger,
    order: { scheduledAt },
  });
  const replacement = await createDriver(server, { name: 'Константин Преображенский' });
  await dispatcher.api.request('PATCH /dispatch/orders/:id', {
    params: { id: order.id },
    body: { destPlace: PLACES.moscowCity },
  });
  await assignDriver(dispatcher, tripId, replacement, { replaces: driver.id });
  await expect(page.getByText(replacement.name)).toBeVisible();
  await captureScreen(page, 'notices-list');

  await page.getByRole('button', { name: t('kit.back') }).click();
  await expect(page.getByTestId('open-order-card')).toBeVisible();
  await advanceTrip(replacement, tripId, 'arrived');
  await expect(page.getByRole('alert').filter({ hasText: replacement.name })).toBeVisible();
  await captureScreen(page, 'notices-toast');
});
