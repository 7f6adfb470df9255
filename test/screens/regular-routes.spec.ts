import { expect, test } from '@/test/e2e/support/fixtures';
import { createCompany, createEmployee } from '@/test/server/support/company-accounts';
import { NANNY_WISHES } from '@/test/server/support/order-actions';
import { PLACES } from '@/test/server/support/places';
import { activateRoute, requestRoute } from '@/test/server/support/regular-routes';
import { createNanny } from '@/test/server/support/staff';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

test.use({ serverOptions: {} });

const SCHOOL_RUN = {
  dest: { ...PLACES.moscowCity, label: 'Международная гимназия имени Петра Чайковского' },
  weekdays: [1, 2, 3, 4, 5],
  wishes: NANNY_WISHES,
  note: 'Заезд со стороны двора, шлагбаум откроет охрана',
};

test('route request', async ({ openApp, server, t }) => {
  const page = await openApp(await createPassenger(server), '/routes');
  await expect(page.getByText(t('routes.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'routes-empty');
  await page.getByRole('button', { name: t('routes.create') }).click();
  await page.getByRole('button', { name: t('routes.form.send') }).click();
  await captureScreen(page, 'routes-new');
});

test('route activation', async ({ openApp, server, t }) => {
  const passenger = await createPassenger(server, { name: 'Александра Константинопольская' });
  const dispatcher = await createDispatcher(server);
  const driver = await createDriver(server, { name: 'Константин Преображенский', childSeats: { 1: 1 } });
  const busyDriver = await createDriver(server, { class: 'minivan' });
  await activateRoute(dispatcher, await requestRoute(passenger, { time: '18:30' }), { driverId: driver.id });
  await activateRoute(dispatcher, await requestRoute(passenger), { driverId: busyDriver.id });
  await createNanny(dispatcher, 'Вера Белова');
  const route = await requestRoute(passenger, SCHOOL_RUN);

  const consolePage = await openApp(dispatcher, '/dispatch/routes');
  const activateButton = consolePage.getByRole('button', { name: t('routes.console.activate') });
  await expect(activateButton).toBeVisible();
  await captureScreen(consolePage, 'routes-console');
  await activateButton.click();
  await consolePage.getByRole('radio', { name: driver.name }).click();
  await consolePage.getByRole('combobox').selectOption({ label: 'Вера Белова' });
  await expect(consolePage.getByText(t('routes.console.freeDay')).first()).toBeVisible();
  await captureScreen(consolePage, 'routes-activation');
  await activateButton.last().click();
  await expect(consolePage.getByText(t('routes.console.empty.new'))).toBeVisible();

  const page = await openApp(passenger, '/routes');
  await expect(page.getByTestId('route-state')).toHaveCount(3);
  await captureScreen(page, 'routes-list');
  await page.goto(`/routes/${route.id}`);
  await expect(page.getByText(t('routes.rides.title'))).toBeVisible();
  await captureScreen(page, 'routes-active');
  await page.getByRole('button', { name: t('routes.pause.submit') }).click();
  await captureScreen(page, 'routes-pause');
});

test('route with refused payment', async ({ openApp, server, t }) => {
  const dispatcher = await createDispatcher(server);
  const company = await createCompany(dispatcher, { monthlyLimit: 100 });
  const passenger = await createEmployee(server, company);
  const route = await requestRoute(passenger, {
    permanentDriver: false,
    paymentMethodId: passenger.corporateMethodId,
  });
  await activateRoute(dispatcher, route, {});

  const page = await openApp(passenger, `/routes/${route.id}`);
  await expect(page.getByText(t('routes.rides.failed'))).toBeVisible();
  await captureScreen(page, 'routes-payment-refused');
});
