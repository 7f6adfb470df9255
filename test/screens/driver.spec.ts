import { expect, test } from '@/test/e2e/support/fixtures';
import { cancelTrip } from '@/test/server/support/order-actions';
import { advanceTrip, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createDriver, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

const LONG_NAME = 'Константин Константинопольский-Преображенский';
const LONG_PLACE = {
  ...PLACES.tverskaya,
  label: '1-я Тверская-Ямская улица, 21, строение 14',
  address: 'Москва, Центральный административный округ, 1-я Тверская-Ямская улица, 21, строение 14',
  entrance: '3',
};

test('driver lists and profile', async ({ openApp, server, t }) => {
  const driver = await createDriver(server, {
    name: LONG_NAME,
    isOnShift: false,
    childSeats: { '1': 2, '3': 1 },
    acceptsPets: true,
  });
  const page = await openApp(driver, '/driver');
  await expect(page.getByText(t('driver.empty.title'))).toBeVisible();
  await captureScreen(page, 'driver-empty');

  await page.getByRole('switch').click();
  await createRide(server, { driver, state: 'done' });
  await createRide(server, { driver, state: 'en_route', order: { originPlace: LONG_PLACE } });
  const wishes = [{ code: 'child_seat', seatCategory: '1' }, { code: 'pet' }, { code: 'silent' }] as const;
  await createRide(server, {
    driver,
    order: { scheduledAt: server.clock.getInstantAfter({ days: 1 }), wishes: [...wishes] },
  });
  await expect(page.getByText(t('catalog.wish.silent'))).toBeVisible();
  await page.reload();
  await expect(page.getByText(t('driver.location.denied.title'))).toBeVisible();
  await captureScreen(page, 'driver-trips');

  await page.getByRole('button', { name: t('driver.profile.title') }).click();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'driver-profile');
});

test('driver trip with children', async ({ openApp, server, t }) => {
  const { driver, passenger, order, tripId } = await createRide(server, {
    passenger: await createPassenger(server, { name: LONG_NAME }),
    driver: await createDriver(server, { childSeats: { '1': 2 } }),
    order: {
      originPlace: LONG_PLACE,
      note: 'Шлагбаум со стороны переулка, позвоните охране за пять минут',
      transferNumber: 'SU 1234',
      wishes: [
        { code: 'child_seat', seatCategory: '1', quantity: 2 },
        {
          code: 'nanny',
          children: [{ name: 'Миша', age: 4 }],
          guardianName: 'Вера Павловна',
          guardianPhone: '+79165550011',
        },
        { code: 'sign_meet', signText: 'Семья Преображенских' },
        { code: 'silent' },
      ],
    },
  });
  const page = await openApp(driver, `/driver/trips/${tripId}`, { position: { lat: 55.7595, lng: 37.6105 } });
  const nextAction = page.getByTestId('next-action');
  const pressTopmostButton = (name: string) => page.getByRole('button', { name }).last().click();
  await page.getByRole('checkbox').first().click();
  await nextAction.click();
  await captureScreen(page, 'driver-assigned');

  for (const index of [1, 2]) await page.getByRole('checkbox').nth(index).click();
  await nextAction.click();
  await expect(page.getByTestId('queue-status')).toBeHidden();
  const wishes = [
    ...order.wishes.filter(({ code }) => code !== 'silent'),
    { code: 'luggage', quantity: 2 } as const,
  ];
  await passenger.api.request('PUT /orders/:id/wishes', { params: { id: order.id }, body: { wishes } });
  await page.reload();
  await expect(page.getByText(t('driver.wishes.changed'))).toBeVisible();
  await captureScreen(page, 'driver-wishes-changed');

  await pressTopmostButton(t('driver.acknowledge'));
  await nextAction.click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'driver-arrived');

  await pressTopmostButton(t('driver.showSign'));
  await captureScreen(page, 'driver-sign');
  await pressTopmostButton(t('kit.close'));

  await nextAction.click();
  await pressTopmostButton(t('driver.handover.action'));
  await captureScreen(page, 'driver-handover');

  await pressTopmostButton(t('driver.handover.nobodyCame'));
  await captureScreen(page, 'driver-nobody-came');

  await page.context().setOffline(true);
  await pressTopmostButton(t('driver.handover.action'));
  await page.getByRole('radio').click();
  await pressTopmostButton(t('driver.handover.confirm'));
  await nextAction.click();
  await captureScreen(page, 'driver-finish-early');

  await pressTopmostButton(t('driver.passenger.done'));
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen(page, 'driver-done-offline');
});

test('driver trip with a parcel', async ({ openApp, server, t }) => {
  const delivery = {
    recipientName: LONG_NAME,
    recipientPhone: '+79165550022',
    cargo: 'Документы в двух коробках, не переворачивать',
  };
  const { driver, passenger, tripId } = await createRide(server, { order: { class: 'delivery', delivery } });
  await advanceTrip(driver, tripId, 'en_route');
  const page = await openApp(driver, `/driver/trips/${tripId}`, { position: PLACES.arbat });
  await expect(page.getByText(t('driver.parcel.pickup'))).toBeVisible();
  await captureScreen(page, 'driver-parcel');

  await cancelTrip(passenger, tripId);
  await page.reload();
  await expect(page.getByText(t('driver.cancelled.byBooker'))).toBeVisible();
  await captureScreen(page, 'driver-cancelled');

  await page.goto(`/driver/trips/${driver.id}`);
  await expect(page.getByText(t('driver.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'driver-unavailable');
});
