import { expect, test } from '@/test/e2e/support/fixtures';
import {
  createCompanyAccount,
  createEmployee,
  deactivateCompany,
} from '@/test/server/support/company-accounts';
import { createOrder, createRide } from '@/test/server/support/orders';
import { PLACES } from '@/test/server/support/places';
import { requestRental } from '@/test/server/support/rentals';
import { createDispatcher, createPassenger } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

const LONG_NAME = 'Владислава Преображенская-Воскресенская';

test.use({ serverOptions: {} });

test('console companies', async ({ openApp, server, t }) => {
  const page = await openApp(await createDispatcher(server), '/dispatch/companies');
  await expect(page.getByText(t('companies.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'companies-empty');

  const { company, employee, dispatcher } = await createCompanyAccount(server, {
    name: 'АО «Среднерусская инвестиционно-строительная компания»',
    monthlyLimit: 25_000,
  });
  const { company: inactiveCompany } = await createCompanyAccount(server);
  await deactivateCompany(dispatcher, inactiveCompany.id);
  const colleague = await createEmployee(server, company, LONG_NAME);
  await createRide(server, {
    state: 'done',
    passenger: employee,
    order: { paymentMethodId: employee.corporateMethodId },
  });
  await createRide(server, {
    state: 'done',
    passenger: colleague,
    order: {
      paymentMethodId: colleague.corporateMethodId,
      class: 'vip',
      originPlace: PLACES.moscowCity,
      costCenter: 'Департамент развития',
      rider: { name: 'Томас Вебер', phone: '+79160000001' },
    },
  });
  await createOrder(employee, { paymentMethodId: employee.corporateMethodId });
  await page.reload();
  const companyRow = page.getByRole('button', { name: company.name });
  await expect(companyRow).toBeVisible();
  await captureScreen(page, 'companies-list', { widths: [390] });

  await companyRow.click();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'companies-statement');

  await page.getByRole('tab', { name: t('companies.members.title') }).click();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'companies-members');

  await page.getByRole('button', { name: t('companies.form.editTitle') }).click();
  await captureScreen(page, 'companies-form');
});

test('console rentals and feedback', async ({ openApp, server }) => {
  const passenger = await createPassenger(server, { name: LONG_NAME });
  await requestRental(await createPassenger(server), { class: 'minivan', months: 2 });
  await requestRental(passenger, {
    comment: 'Нужен полный привод и зимняя резина. Оформление на юридическое лицо.',
  });
  for (const body of [
    { stars: 5 },
    {
      stars: 2,
      comment: 'Машина приехала к другому подъезду, пришлось искать её под дождём с двумя чемоданами.',
    },
  ]) {
    const { tripId } = await createRide(server, { state: 'done', passenger });
    await passenger.api.request('PUT /trips/:id/feedback', { params: { id: tripId }, body });
  }

  const page = await openApp(await createDispatcher(server), '/dispatch/rentals');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'console-rentals');

  await page.goto('/dispatch/feedback');
  await expect(page.getByText(LONG_NAME)).toHaveCount(2);
  await captureScreen(page, 'console-feedback');
});
