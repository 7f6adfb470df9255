import { expect, test } from '@/test/e2e/support/fixtures';
import { advanceServerClock } from '@/test/e2e/support/server-clock';
import { createCompanyAccount, deactivateCompany } from '@/test/server/support/company-accounts';
import { buildLocationReport } from '@/test/server/support/locations';
import {
  approveOrder,
  assignDriver,
  cancelTrip,
  NANNY_WISHES,
  reportHandover,
} from '@/test/server/support/order-actions';
import { advanceTrip, createOrder, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { assignNanny, createNanny } from '@/test/server/support/staff';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';
import { LONG_PLACES } from './support/long-places';

const LONG_ROUTE = { originPlace: LONG_PLACES.origin, destPlace: LONG_PLACES.destination };
const LONG_DRIVER = { name: 'Константин Константинопольский', car: 'Чёрный Mercedes-Benz E-Class Long' };
const MAYAKOVSKAYA = { lat: 55.7725, lng: 37.592 };

function reportPosition(driver, tripId, point, seconds = 0) {
  return driver.api.request('POST /driver/location', {
    body: { ...buildLocationReport(tripId, point, seconds), heading: 137 },
  });
}

test('a ride from search to receipt', async ({ openApp, server, t }) => {
  const passenger = await createPassenger(server);
  const driver = await createDriver(server);
  const order = await createOrder(passenger, {
    wishes: [{ code: 'luggage', quantity: 2 }],
    transferNumber: 'SU 1402',
  });
  const tripId = order.trips[0].id;
  const page = await openApp(passenger, `/orders/${order.id}`);
  async function captureStatus(status, name, options?) {
    await expect(page.getByTestId('order-status')).toHaveText(t(`tracking.ride.status.${status}`));
    await captureScreen(page, name, options);
  }
  await captureStatus('searching', 'order-searching');

  await assignDriver(await createDispatcher(server), tripId, driver);
  await driver.api.request('POST /trips/:id/checklist', {
    params: { id: tripId },
    body: { wishIds: [order.wishes[0].id] },
  });
  await advanceTrip(driver, tripId, 'en_route');
  await reportPosition(driver, tripId, MAYAKOVSKAYA);
  await captureStatus('en_route', 'order-en-route', { widths: [390, 320, 1440] });

  await advanceServerClock(server, page, { minutes: 6 });
  await expect(page.getByText(t('tracking.positionUpdating'))).toBeVisible();
  await captureScreen(page, 'order-stale');

  await reportPosition(driver, tripId, { lat: 55.7586, lng: 37.6125 }, 360);
  await advanceTrip(driver, tripId, 'arrived');
  await captureStatus('arrived', 'order-arrived');

  await advanceServerClock(server, page, { minutes: 14 });
  await expect(page.getByText(t('tracking.waiting.paid'), { exact: true })).toBeVisible();
  await captureStatus('arrived', 'order-paid-waiting');

  await advanceTrip(driver, tripId, 'done');
  await captureStatus('done', 'order-receipt');
});

test('a child with a nanny', async ({ openApp, server, t }) => {
  const { passenger, dispatcher, driver, tripId, order } = await createRide(server, {
    driver: await createDriver(server, LONG_DRIVER),
    order: {
      ...LONG_ROUTE,
      wishes: NANNY_WISHES,
      note: 'Шлагбаум со стороны Арбата, позвоните в домофон 14, и мы выйдем.',
    },
  });
  const params = { id: tripId };
  const nanny = await createNanny(dispatcher, 'Елизавета Преображенская');
  await assignNanny(dispatcher, params.id, nanny);
  await advanceTrip(driver, tripId, 'on_trip');
  await reportPosition(driver, tripId, { lat: 55.7135, lng: 37.386 });
  await reportHandover(driver, params.id, { outcome: 'nobody_came' });
  const page = await openApp(passenger, `/orders/${order.id}`);
  await expect(page.getByText(t('tracking.handover.nobodyTitle')).first()).toBeVisible();
  await captureScreen(page, 'order-nobody-came');

  await reportHandover(driver, params.id, { outcome: 'handed_over', recipientName: 'Ирина' });
  await expect(page.getByText(t('tracking.handover.doneTitle')).first()).toBeVisible();
  await captureScreen(page, 'order-handed-over');
});

test('several cars', async ({ openApp, server }) => {
  const { passenger, driver, tripId, order } = await createRide(server, {
    state: 'en_route',
    driver: await createDriver(server, { class: 'minivan', car: 'Mercedes-Benz V-Class' }),
    order: { class: 'minivan', carCount: 3 },
  });
  await reportPosition(driver, tripId, MAYAKOVSKAYA);
  await cancelTrip(passenger, order.trips[2].id);
  const page = await openApp(passenger, `/orders/${order.id}`);
  await page.getByTestId('car-card').first().click();
  await captureScreen(page, 'order-several-cars');
});

test('a pre-order outside the area', async ({ openApp, server, t }) => {
  const { dispatcher, company, employee } = await createCompanyAccount(server);
  const order = await createOrder(employee, {
    destPlace: PLACES.tver,
    scheduledAt: server.clock.getInstantAfter({ days: 2 }),
    paymentMethodId: employee.corporateMethodId,
  });
  const page = await openApp(employee, `/orders/${order.id}`);
  await expect(page.getByText(t('tracking.review.out_of_area'))).toBeVisible();
  await captureScreen(page, 'order-awaiting-approval');

  await approveOrder(dispatcher, order.id, { price: 14500 });
  await deactivateCompany(dispatcher, company.id);
  await expect(page.getByText(t('trips.payment.change'))).toBeVisible();
  await captureScreen(page, 'order-payment-unavailable');
  await page.getByText(t('trips.payment.change')).click();
  await captureScreen(page, 'order-change-payment');
  await page.keyboard.press('Escape');

  await page.getByText(t('tracking.cancel.order.action'), { exact: true }).click();
  await captureScreen(page, 'order-cancel');
  await page.getByText(t('tracking.cancel.confirm')).click();
  await expect(page.getByTestId('order-status')).toHaveText(t('tracking.ride.status.cancelled'));
  await captureScreen(page, 'order-cancelled');
});

test('the tracking page of a parcel', async ({ openApp, server, t }) => {
  const delivery = { recipientName: 'Пётр Иванов', recipientPhone: '+79160000002', cargo: 'Документы' };
  const driver = await createDriver(server, { class: 'delivery', car: 'Lada Largus', plate: 'КМ48277' });
  const { tripId, order } = await createRide(server, {
    state: 'on_trip',
    driver,
    order: { ...LONG_ROUTE, class: 'delivery', delivery },
  });
  await reportPosition(driver, tripId, { lat: 55.7365, lng: 37.516 });
  const page = await openApp(null, order.trackingUrl);
  await expect(page.getByText(t('tracking.parcel.status.on_trip'))).toBeVisible();
  await captureScreen(page, 'track-parcel');

  await page.goto('/track/unknown');
  await expect(page.getByText(t('tracking.link.expiredTitle'))).toBeVisible();
  await captureScreen(page, 'track-expired');
});

test('trips', async ({ openApp, server, t }) => {
  const { employee } = await createCompanyAccount(server);
  const page = await openApp(employee, '/trips');
  await expect(page.getByText(t('trips.empty.title'))).toBeVisible();
  await captureScreen(page, 'trips-empty');

  await createRide(server, {
    passenger: employee,
    state: 'done',
    order: { ...LONG_ROUTE, class: 'vip', paymentMethodId: employee.corporateMethodId },
  });
  await cancelTrip(employee, (await createOrder(employee, { class: 'comfort_plus' })).trips[0].id);
  await createRide(server, { passenger: employee, state: 'arrived' });
  await createOrder(employee, {
    ...LONG_ROUTE,
    class: 'minivan',
    carCount: 6,
    scheduledAt: server.clock.getInstantAfter({ days: 3 }),
    paymentMethodId: employee.corporateMethodId,
  });
  await page.reload();
  await expect(page.getByTestId('trip-row')).toHaveCount(2);
  await captureScreen(page, 'trips-upcoming');
  await page.getByText(t('trips.scope.past')).click();
  await captureScreen(page, 'trips-past');
});
