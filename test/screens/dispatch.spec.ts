import { getOrderPath } from '@/test/e2e/support/console';
import { getButton } from '@/test/e2e/support/controls';
import { expect, test } from '@/test/e2e/support/fixtures';
import { approveOrder, reportHandover } from '@/test/server/support/order-actions';
import { advanceTrip } from '@/test/server/support/orders';
import { createDispatcher } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';
import { seedNightShift } from './support/night-shift';

test.use({ serverOptions: {} });

async function captureDialog(page, buttonName, screenName) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, screenName);
  await page.keyboard.press('Escape');
}

test('first day', async ({ openApp, server, t }) => {
  const page = await openApp(await createDispatcher(server), '/dispatch');
  await expect(page.getByText(t('dispatch.firstDay.title'))).toBeVisible();
  await captureScreen(page, 'dispatch-first-day');
  await captureDialog(page, t('dispatch.autoAssign.on', { seconds: 60 }), 'dispatch-auto-assign');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('tab', { name: t('dispatch.navigation.more') }).click();
  await captureScreen(page, 'dispatch-more');
});

test('queue and assignment', async ({ openApp, server, t }) => {
  const { dispatcher, orders } = await seedNightShift(server);
  const page = await openApp(dispatcher, '/dispatch');
  const row = page.getByRole('button', { name: t('dispatch.order.number', orders.waiting) });
  await expect(row).toBeVisible();
  await captureScreen(page, 'dispatch-queue', { widths: [1440, 390, 320] });

  await row.click();
  await expect(getButton(page, t('dispatch.trip.assign'))).toBeVisible();
  await captureScreen(page, 'dispatch-order-waiting');

  await getButton(page, t('dispatch.trip.assign')).click();
  const unequippedDriverButton = getButton(page, t('dispatch.assign.selectLabel', { name: 'Руслан Галиев' }));
  await expect(unequippedDriverButton).toBeVisible();
  await captureScreen(page, 'dispatch-assign');
  await unequippedDriverButton.click();
  await captureScreen(page, 'dispatch-assign-override');
});

test('ride under way', async ({ openApp, server, t }) => {
  const { dispatcher, airportRide } = await seedNightShift(server);
  const page = await openApp(dispatcher, getOrderPath(airportRide.order));
  await expect(getButton(page, t('dispatch.trip.replace'))).toBeVisible();
  await captureScreen(page, 'dispatch-order-en-route', { widths: [1440, 390, 320] });
  await captureDialog(page, t('chat.title'), 'dispatch-chat');
  await captureDialog(page, t('dispatch.trip.close'), 'dispatch-close-trip');
  await captureDialog(page, t('dispatch.cancel.order.confirm'), 'dispatch-cancel');
});

test('approval and edits', async ({ openApp, server, t }) => {
  const { dispatcher, orders } = await seedNightShift(server);
  const page = await openApp(dispatcher, getOrderPath(orders.longDistance));
  await captureDialog(page, t('dispatch.approve.action'), 'dispatch-approve');
  await captureScreen(page, 'dispatch-order-approval');
  await captureDialog(page, t('dispatch.order.editRoute'), 'dispatch-amend');
  await captureDialog(page, t('dispatch.order.editPayment'), 'dispatch-payment');
});

test('event', async ({ openApp, server, t }) => {
  const { dispatcher, orders } = await seedNightShift(server);
  await approveOrder(dispatcher, orders.event.id);
  const page = await openApp(dispatcher, getOrderPath(orders.event));
  await getButton(page, t('dispatch.fill.action')).click();
  await captureScreen(page, 'dispatch-fill');
  await getButton(page, t('dispatch.fill.confirm')).click();
  await page.getByRole('button', { name: t('dispatch.trip.numberedTitle', { number: 2 }) }).click();
  await captureScreen(page, 'dispatch-order-event');
});

test('nanny and handover', async ({ openApp, server, t }) => {
  const { dispatcher, nanny, nannyRide } = await seedNightShift(server);
  const page = await openApp(dispatcher, getOrderPath(nannyRide.order));
  await getButton(page, t('dispatch.trip.assignNanny')).click();
  await expect(page.getByText(nanny.name)).toBeVisible();
  await captureScreen(page, 'dispatch-nanny');
  await getButton(page, t('dispatch.assign.selectLabel', nanny)).click();
  await expect(getButton(page, t('dispatch.trip.replaceNanny'))).toBeVisible();

  await advanceTrip(nannyRide.driver, nannyRide.tripId, 'on_trip');
  await reportHandover(nannyRide.driver, nannyRide.tripId, { outcome: 'nobody_came' });
  await captureDialog(page, t('dispatch.trip.handover'), 'dispatch-handover');
  await captureScreen(page, 'dispatch-order-nobody-came');
});

test('finished ride', async ({ openApp, server, t }) => {
  const { dispatcher, finishedRide } = await seedNightShift(server);
  const page = await openApp(dispatcher, getOrderPath(finishedRide.order));
  await page.getByRole('tab', { name: t('dispatch.queue.views.completed') }).click();
  await captureScreen(page, 'dispatch-order-done');
  await getButton(page, t('dispatch.trip.correctFare')).click();
  await page.getByLabel(t('dispatch.correction.amount')).fill('650');
  await captureScreen(page, 'dispatch-correct-fare');
});

test('phone order', async ({ openApp, server, t }) => {
  const { dispatcher, passenger } = await seedNightShift(server);
  const page = await openApp(dispatcher, '/dispatch/phone-order');
  const phoneField = page.getByLabel(t('dispatch.phoneOrder.phone'));
  await phoneField.fill('8 916 000-11-22');
  await captureScreen(page, 'dispatch-call-start');
  await phoneField.press('Enter');
  await expect(page.getByLabel(t('dispatch.phoneOrder.name'))).toBeVisible();
  await captureScreen(page, 'dispatch-call-new');

  await phoneField.fill(passenger.phone);
  await phoneField.press('Enter');
  await page.getByRole('button', { name: 'Офис' }).click();
  await page.getByRole('button', { name: /^Дом/ }).click();
  await expect(page.getByTestId('submit-order')).toContainText('₽');
  await captureScreen(page, 'dispatch-call-builder');
  await page.getByTestId('submit-order').click();
  await expect(getButton(page, t('dispatch.phoneOrder.endCall'))).toBeVisible();
  await captureScreen(page, 'dispatch-call-placed', { widths: [1440] });
});

test('fleet and tariffs', async ({ openApp, server, t }) => {
  const { dispatcher } = await seedNightShift(server);
  const page = await openApp(dispatcher, '/dispatch/fleet');
  const driverRow = page.getByRole('button', { name: 'Артём Лебедев' });
  await expect(driverRow).toBeVisible();
  await captureScreen(page, 'dispatch-drivers', { widths: [1440, 390, 320] });
  await driverRow.click();
  await captureScreen(page, 'dispatch-driver-form');
  await getButton(page, t('fleet.block.action')).click();
  await captureScreen(page, 'dispatch-driver-block');

  await page.reload();
  await page.getByRole('tab', { name: t('fleet.nannies.title') }).click();
  await captureDialog(page, t('fleet.add'), 'dispatch-nanny-form');

  await page.getByRole('tab', { name: t('dispatch.navigation.tariffs') }).click();
  const editButton = getButton(page, t('fleet.tariffs.editLabel', { name: t('catalog.class.business') }));
  await expect(editButton).toBeVisible();
  await captureScreen(page, 'dispatch-tariffs');
  await editButton.click();
  await page.getByLabel(t('fleet.tariffs.perKm')).fill('38,50');
  await captureScreen(page, 'dispatch-tariff-form');
});
