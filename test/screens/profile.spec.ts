import { pressButton } from '@/test/e2e/support/controls';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createCompanyAccount, linkCompany } from '@/test/server/support/company-accounts';
import { advanceTrip, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { requestRental } from '@/test/server/support/rentals';
import { createDispatcher, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

const LONG_NAME = 'Александра Константинопольская-Рождественская';

test('profile, favorites and payment methods', async ({ openApp, server, t }) => {
  const passenger = await createPassenger(server, { name: LONG_NAME });
  const page = await openApp(passenger, '/favorites');

  await expect(page.getByText(t('profile.favorites.none'))).toBeVisible();
  await captureScreen(page, 'favorites-empty');

  await page.goto('/payment-methods');
  await pressButton(page, t('profile.payment.linkCompany'));
  await page.getByLabel(t('profile.payment.companyCode')).fill('AAAA 3333');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('errors.fields.company_code_unknown'))).toBeVisible();
  await captureScreen(page, 'payment-link-company');

  const { company } = await createCompanyAccount(server, {
    name: 'АО «Среднерусская инвестиционно-строительная компания»',
  });
  await linkCompany(passenger, company.code);
  await passenger.api.request('POST /payment-methods', { body: { kind: 'card', cardLast4: '4417' } });
  await passenger.api.request('POST /places', { body: { ...PLACES.moscowCity, label: 'Офис' } });
  await passenger.api.request('POST /places', {
    body: { ...PLACES.sheremetyevo, label: 'Встречать родителей с самолёта' },
  });
  const profilePage = await openApp(passenger, '/profile');
  await expect(profilePage.getByText(company.name)).toBeVisible();
  await captureScreen(profilePage, 'profile');

  await profilePage.goto('/payment-methods');
  await expect(profilePage.getByText('4417')).toBeVisible();
  await captureScreen(profilePage, 'payment-methods');

  await profilePage.goto('/favorites');
  await expect(profilePage.getByText(PLACES.moscowCity.address)).toBeVisible();
  await captureScreen(profilePage, 'favorites');
});

test('feedback', async ({ openApp, server, t }) => {
  const { passenger, order, tripId } = await createRide(server, { state: 'done' });
  const comment = 'Водитель помог с чемоданами и довёз вовремя, но в салоне было прохладно.';
  await passenger.api.request('PUT /trips/:id/feedback', {
    params: { id: tripId },
    body: { stars: 4, comment },
  });
  const page = await openApp(passenger, `/feedback?orderId=${order.id}&tripId=${tripId}`);
  await expect(page.getByText(t('profile.feedback.grades.good'))).toBeVisible();
  await captureScreen(page, 'feedback-trip');

  const createdAt = server.clock.getInstantAfter({ days: -2 });
  await server.context.db.updateTable('feedback').set({ createdAt }).where('tripId', '=', tripId).execute();
  const lockedPage = await openApp(passenger, page.url());
  await expect(lockedPage.getByText(t('profile.feedback.locked'))).toBeVisible();
  await captureScreen(lockedPage, 'feedback-locked');

  await page.goto('/feedback');
  await page.getByRole('button', { name: t('profile.feedback.send') }).click();
  await captureScreen(page, 'feedback-app');
});

test('rentals', async ({ openApp, server, t }) => {
  const passenger = await createPassenger(server, { name: LONG_NAME });
  const dispatcher = await createDispatcher(server);
  const page = await openApp(passenger, '/rentals');
  await expect(page.getByText(t('profile.rentals.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'rentals-empty');

  await page.getByRole('button', { name: t('profile.rentals.create') }).click();
  await page
    .getByLabel(t('profile.rentals.comment'))
    .fill('Тёмный цвет, зимняя резина, около 3 000 км в месяц');
  await captureScreen(page, 'rentals-new');

  const { id } = await requestRental(passenger, { class: 'vip', months: 24 });
  await dispatcher.api.request('POST /dispatch/rental-requests/:id/state', {
    params: { id },
    body: { state: 'contacted', reply: 'Договор готов. Возьмите паспорт и водительское удостоверение.' },
  });
  await page.getByRole('button', { name: t('profile.rentals.send') }).click();
  await expect(page.getByText(t('profile.rentals.reply'))).toBeVisible();
  await captureScreen(page, 'rentals');
});

test('account deletion', async ({ openApp, server, t }) => {
  const { passenger, driver, tripId } = await createRide(server);
  await requestRental(passenger);
  const page = await openApp(passenger, '/delete-account');
  await expect(page.getByText(t('profile.deletion.orders'))).toBeVisible();
  await captureScreen(page, 'deletion-review');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'deletion-confirm');

  await advanceTrip(driver, tripId, 'en_route');
  await page.reload();
  await expect(page.getByText(t('profile.deletion.activeRideTitle'))).toBeVisible();
  await captureScreen(page, 'deletion-blocked');
});

test('legal pages', async ({ openApp, t }) => {
  for (const document of ['privacy', 'terms']) {
    const page = await openApp(null, `/legal/${document}`);
    await expect(page.getByText(t('legal.operator'))).toBeVisible();
    await captureScreen(page, `legal-${document}`);
  }
});
