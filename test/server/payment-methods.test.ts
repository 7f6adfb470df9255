import { describe, expect, test } from 'vitest';
import { createCompanyAccount, linkCompany } from './support/company-accounts';
import { setUpServer } from './support/set-up-server';
import { createPassenger, type TestUser } from './support/users';

const server = setUpServer();

const addCard = ({ api }: TestUser, cardLast4: string) =>
  api.request('POST /payment-methods', { body: { kind: 'card', cardLast4 } });
const listMethods = ({ api }: TestUser) => api.request('GET /payment-methods');

async function createPassengerWithDefaultCard() {
  const passenger = await createPassenger(server);
  const params = { id: (await addCard(passenger, '0042')).id };
  await passenger.api.request('POST /payment-methods/:id/default', { params });
  return { passenger, params };
}

describe('cash and cards', () => {
  test('adding a card twice keeps one', async () => {
    const passenger = await createPassenger(server);
    await Promise.all([addCard(passenger, '0042'), addCard(passenger, ' 00 42 ')]);

    expect(await listMethods(passenger)).toMatchObject([{ kind: 'cash' }, { cardLast4: '0042' }]);
  });

  test('a full card number is refused', async () => {
    await expect(addCard(await createPassenger(server), '4242 4242 4242 4242')).rejects.toMatchObject({
      fields: { cardLast4: 'invalid_card_digits' },
    });
  });

  test('a new default replaces the previous one', async () => {
    const { passenger } = await createPassengerWithDefaultCard();

    expect(await listMethods(passenger)).toMatchObject([{ isDefault: false }, { isDefault: true }]);
  });

  test('cash replaces a removed default', async () => {
    const { passenger, params } = await createPassengerWithDefaultCard();
    await passenger.api.request('DELETE /payment-methods/:id', { params });

    expect(await listMethods(passenger)).toMatchObject([{ kind: 'cash', isDefault: true }]);
  });

  test('cash cannot be removed', async () => {
    const { api, cashMethodId } = await createPassenger(server);

    expect(
      (await api.requestError('DELETE /payment-methods/:id', { params: { id: cashMethodId } })).status,
    ).toBe(409);
  });

  test("another passenger's method is reported as missing", async () => {
    const { params } = await createPassengerWithDefaultCard();
    const { api } = await createPassenger(server);

    expect((await api.requestError('POST /payment-methods/:id/default', { params })).status).toBe(404);
    expect((await api.requestError('DELETE /payment-methods/:id', { params })).status).toBe(404);
  });
});

describe('company link', () => {
  test('a code links in any case and with stray spaces', async () => {
    const { company } = await createCompanyAccount(server);
    const passenger = await createPassenger(server);
    const method = await linkCompany(passenger, ` ${[...company.code.toLowerCase()].join(' ')} `);

    expect(method).toMatchObject({ kind: 'corporate', companyName: company.name });
    expect((await passenger.api.request('GET /me')).companyId).toBe(company.id);
  });

  test('linking again keeps the same method', async () => {
    const { company, employee } = await createCompanyAccount(server);

    expect((await linkCompany(employee, company.code)).id).toBe(employee.corporateMethodId);
  });

  test('a second company replaces the first', async () => {
    const { employee } = await createCompanyAccount(server);
    const { company } = await createCompanyAccount(server);
    await linkCompany(employee, company.code);

    expect(await listMethods(employee)).toMatchObject([{ kind: 'cash' }, { companyId: company.id }]);
  });

  test('unlinking clears the profile’s company', async () => {
    const { employee } = await createCompanyAccount(server);
    await employee.api.request('DELETE /payment-methods/:id', { params: { id: employee.corporateMethodId } });

    expect((await employee.api.request('GET /me')).companyId).toBeNull();
  });

  test('after ten wrong codes even the right one is refused', async () => {
    const { company } = await createCompanyAccount(server);
    const passenger = await createPassenger(server);
    for (let attempt = 0; attempt < 10; attempt++) {
      await expect(linkCompany(passenger, '00000000')).rejects.toMatchObject({
        fields: { companyCode: 'company_code_unknown' },
      });
    }

    await expect(linkCompany(passenger, company.code)).rejects.toMatchObject({ status: 429 });
  });
});
