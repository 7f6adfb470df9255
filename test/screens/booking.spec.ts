import type { Page } from '@playwright/test';
import { pressButton } from '@/test/e2e/support/controls';
import { expect, getSubmitButton, test } from '@/test/e2e/support/order-builder';
import { TARIFF } from '@/test/fakes/fixtures';
import { buildPlace } from '@/test/fakes/order-draft';
import { createCompanyAccount } from '@/test/server/support/company-accounts';
import { createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { createDispatcher, createDriver, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

const LONG_PLACE = buildPlace({
  ...PLACES.tver,
  label: 'Набережная Афанасия Никитина, 144 корпус 4',
  address: 'Тверская область, Тверь, набережная Афанасия Никитина, 144 корпус 4',
});

const toggleWish = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

test('builder and class sheet', async ({ openBuilder, server, t }) => {
  const page = await openBuilder(await createPassenger(server), { serviceClass: 'business' });
  await captureScreen(page, 'booking-builder', { widths: [390, 320, 1440] });

  await page.getByRole('radio', { name: 'VIP' }).click();
  await pressButton(page, t('booking.class.about', { className: 'VIP' }));
  await captureScreen(page, 'booking-class-sheet');
});

test('empty delivery with errors', async ({ openApp, server, t }) => {
  const page = await openApp(await createPassenger(server), '/order/new');
  await page.getByRole('radio', { name: t('catalog.class.delivery') }).click();
  await getSubmitButton(page).click();
  await expect(page.getByRole('alert')).toHaveCount(5);
  await captureScreen(page, 'booking-delivery-errors');
});

test('corporate transfer over the limit', async ({ openBuilder, server, t }) => {
  const { employee } = await createCompanyAccount(server, {
    name: 'ООО «Северо-Западная инвестиционная компания»',
    monthlyLimit: 1000,
  });
  await employee.api.request('POST /payment-methods', { body: { kind: 'card', cardLast4: '4417' } });
  const page = await openBuilder(employee, {
    origin: buildPlace({ ...PLACES.sheremetyevo, kind: 'terminal' }),
    destination: LONG_PLACE,
    serviceClass: 'vip',
    carCount: 12,
    wishes: [{ code: 'luggage', quantity: 4 }, { code: 'silent' }],
    rider: { name: 'Александра Константинопольская', phone: '8 916 123-45-67' },
    paymentMethodId: employee.corporateMethodId,
  });
  await getSubmitButton(page).click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'booking-corporate-transfer');
});

test('wishes sheet', async ({ openBuilder, server, t }) => {
  const driver = await createDriver(server, { name: 'Константин Преображенский' });
  const { passenger } = await createRide(server, { state: 'done', driver });
  const page = await openBuilder(passenger, { carCount: 2 });
  await pressButton(page, t('wishes.add'));
  await toggleWish(page, t('catalog.wish.nanny'));
  await captureScreen(page, 'wishes-nanny-needs-seat');

  await pressButton(page, t('wishes.nanny.addWithSeat'));
  await pressButton(page, t('kit.increase', { label: t('wishes.seat.count') }));
  await page.getByLabel(t('wishes.seat.numbered', { number: 2 })).selectOption('3');
  await page.getByLabel(t('wishes.nanny.numberedChildName', { number: 1 })).fill('Александра');
  await page.getByLabel(t('wishes.nanny.age'), { exact: true }).last().selectOption('10');
  await page.getByLabel(t('wishes.nanny.guardianPhone')).fill('8 916');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'wishes-children-errors');

  for (const code of [
    'child_seat',
    'pet',
    'luggage',
    'elderly_help',
    'sign_meet',
    'preferred_driver',
    'silent',
  ] as const) {
    await toggleWish(page, t(`catalog.wish.${code}`));
  }
  await page.getByRole('radio', { name: t('wishes.pet.kinds.dog') }).click();
  await page
    .getByRole('button', { name: t('kit.increase', { label: t('wishes.luggage.count') }) })
    .click({ clickCount: 4 });
  await captureScreen(page, 'wishes-other');

  await pressButton(page, t('kit.close'));
  await captureScreen(page, 'wishes-discard');
});

test('failed submit and offline', async ({ openBuilder, server, t }) => {
  const page = await openBuilder(await createPassenger(server));
  await page.route('**/api/orders', (route) => route.fulfill({ status: 503 }));
  await getSubmitButton(page).click();
  await expect(getSubmitButton(page)).toContainText(t('kit.tryAgain'));
  await captureScreen(page, 'booking-submit-failed');

  await page.context().setOffline(true);
  await expect(getSubmitButton(page)).toBeDisabled();
  await captureScreen(page, 'booking-offline');
});

test.describe('with its own tariffs', () => {
  test.use({ serverOptions: {} });

  test('changed price', async ({ openBuilder, server }) => {
    const page = await openBuilder(await createPassenger(server));
    const dispatcher = await createDispatcher(server);
    await dispatcher.api.request('PUT /dispatch/tariffs/:class', {
      params: { class: 'comfort_plus' },
      body: TARIFF,
    });
    await getSubmitButton(page).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'booking-price-changed');
  });
});
