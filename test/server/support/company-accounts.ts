import type { Company, NewCompany } from '@/domain/contracts/companies';
import type { TestServer } from './test-server';
import { createDispatcher, createPassenger, type TestUser } from './users';

export function createCompany({ api }: TestUser, overrides: Partial<NewCompany> = {}) {
  return api.request('POST /dispatch/companies', { body: { name: 'ООО «Северный мост»', ...overrides } });
}

export function deactivateCompany({ api }: TestUser, id: string) {
  return api.request('PATCH /dispatch/companies/:id', { params: { id }, body: { active: false } });
}

export function linkCompany(passenger: TestUser, companyCode: string) {
  return passenger.api.request('POST /payment-methods', { body: { kind: 'corporate', companyCode } });
}

export async function createEmployee(server: TestServer, company: Company, name?: string) {
  const passenger = await createPassenger(server, { name });
  const method = await linkCompany(passenger, company.code);
  return { ...passenger, corporateMethodId: method.id };
}

/** A company with one employee, and the dispatcher who created it. */
export async function createCompanyAccount(server: TestServer, overrides: Partial<NewCompany> = {}) {
  const dispatcher = await createDispatcher(server);
  const company = await createCompany(dispatcher, overrides);
  return { dispatcher, company, employee: await createEmployee(server, company) };
}
