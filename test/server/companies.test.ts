import { describe, expect, test } from 'vitest';
import {
  createCompanyAccount,
  createEmployee,
  deactivateCompany,
  linkCompany,
} from './support/company-accounts';
import { advanceTrip, createOrder, createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { createPassenger, type TestUser } from './support/users';

const server = setUpServer();
const UNKNOWN_CODE_ERROR = { fields: { companyCode: 'company_code_unknown' } };

async function listCompanyNotices({ api }: TestUser) {
  const { items } = await api.request('GET /notices', { query: {} });
  return items.filter((notice) => notice.kind === 'company_unavailable');
}

describe('settings', () => {
  test('a code has 8 characters and none that is easy to misread', async () => {
    const { company } = await createCompanyAccount(server);

    expect(company.code).toMatch(/^[^0OQ1IL2Z5S6G8BUV]{8}$/);
  });

  test.each([
    ['150 000,50', 150_000.5],
    [0, 0],
    [null, null],
  ])('a limit of %j is stored as %j', async (monthlyLimit, expected) => {
    const { dispatcher, company } = await createCompanyAccount(server, { monthlyLimit: 1000 });
    const updated = await dispatcher.api.request('PATCH /dispatch/companies/:id', {
      params: { id: company.id },
      body: { monthlyLimit },
    });

    expect(updated.monthlyLimit).toBe(expected);
  });

  test('deactivation keeps the limit', async () => {
    const { dispatcher, company } = await createCompanyAccount(server, { monthlyLimit: 1000 });

    expect(await deactivateCompany(dispatcher, company.id)).toMatchObject({
      active: false,
      monthlyLimit: 1000,
    });
  });

  test('a replaced code stops working while members stay', async () => {
    const { dispatcher, company } = await createCompanyAccount(server);
    const updated = await dispatcher.api.request('POST /dispatch/companies/:id/code', {
      params: { id: company.id },
    });

    expect(updated.memberCount).toBe(1);
    await expect(linkCompany(await createPassenger(server), company.code)).rejects.toMatchObject(
      UNKNOWN_CODE_ERROR,
    );
  });

  test('search ignores case and ё', async () => {
    const { dispatcher, company } = await createCompanyAccount(server, { name: 'АО «Зелёный берег»' });
    const { items } = await dispatcher.api.request('GET /dispatch/companies', { query: { q: 'ЗЕЛЕНЫЙ' } });

    expect(items).toMatchObject([{ id: company.id }]);
  });
});

describe('members', () => {
  test('members are paged by name', async () => {
    const { dispatcher, company } = await createCompanyAccount(server);
    await createEmployee(server, company, 'Яков');
    await createEmployee(server, company, 'борис');
    const listMembers = (cursor?: string) =>
      dispatcher.api.request('GET /dispatch/companies/:id/members', {
        params: { id: company.id },
        query: { limit: 2, cursor },
      });
    const firstPage = await listMembers();

    expect(firstPage.items).toMatchObject([{ name: 'Анна Смирнова' }, { name: 'борис' }]);
    expect(await listMembers(firstPage.next!)).toMatchObject({ items: [{ name: 'Яков' }], next: null });
  });

  test('a member is found by a phone typed with 8', async () => {
    const { dispatcher, company } = await createCompanyAccount(server);
    const member = await createEmployee(server, company);
    const { items } = await dispatcher.api.request('GET /dispatch/companies/:id/members', {
      params: { id: company.id },
      query: { q: member.phone.replace('+7', '8 ') },
    });

    expect(items).toMatchObject([{ id: member.id }]);
  });

  test('a removed member cannot rejoin with the code they know', async () => {
    const { dispatcher, company, employee } = await createCompanyAccount(server);
    await dispatcher.api.request('DELETE /dispatch/companies/:id/members/:profileId', {
      params: { id: company.id, profileId: employee.id },
    });

    expect(await employee.api.request('GET /payment-methods')).toMatchObject([{ kind: 'cash' }]);
    await expect(linkCompany(employee, company.code)).rejects.toMatchObject(UNKNOWN_CODE_ERROR);
  });
});

describe('deactivation', () => {
  test('a booked ride is flagged to the passenger and to dispatch', async () => {
    const { dispatcher, company, employee } = await createCompanyAccount(server);
    const order = await createOrder(employee, { paymentMethodId: employee.corporateMethodId });
    await deactivateCompany(dispatcher, company.id);

    expect(await listCompanyNotices(employee)).toMatchObject([{ orderId: order.id }]);
    expect(await listCompanyNotices(dispatcher)).toMatchObject([{ orderId: order.id }]);
  });

  test('a ride under way finishes without a notice', async () => {
    const { dispatcher, company, employee } = await createCompanyAccount(server);
    const { driver, tripId } = await createRide(server, {
      state: 'en_route',
      passenger: employee,
      order: { paymentMethodId: employee.corporateMethodId },
    });
    await deactivateCompany(dispatcher, company.id);

    expect((await advanceTrip(driver, tripId, 'done')).state).toBe('done');
    expect(await listCompanyNotices(employee)).toEqual([]);
  });
});
