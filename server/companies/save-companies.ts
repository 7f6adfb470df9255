import { randomInt, randomUUID } from 'node:crypto';
import { COMPANY_CODE_ALPHABET, COMPANY_CODE_LENGTH } from '@/domain/company-code';
import type { Company, CompanyChanges, NewCompany } from '@/domain/contracts/companies';
import { createNotFoundError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { publishAvailabilityChange } from './availability';
import { getCompany } from './load-companies';
import { unlinkCompany } from './membership';

function generateCompanyCode(): string {
  const pickCharacter = () => COMPANY_CODE_ALPHABET.charAt(randomInt(COMPANY_CODE_ALPHABET.length));
  return Array.from({ length: COMPANY_CODE_LENGTH }, pickCharacter).join('');
}

async function regenerateCode({ db }: Transaction, companyId: string): Promise<void> {
  await db
    .updateTable('companies')
    .set({ code: generateCompanyCode() })
    .where('id', '=', companyId)
    .execute();
}

/** Runs `write` in a transaction, refreshes every console and returns the company as saved. */
function saveCompany(
  context: ServerContext,
  companyId: string,
  write: (tx: Transaction) => Promise<unknown>,
): Promise<Company> {
  return runTransaction(context, async (tx) => {
    await write(tx);
    tx.afterCommit(() =>
      context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['companies'] }),
    );
    return getCompany(tx, companyId, context.now());
  });
}

export function createCompany(context: ServerContext, newCompany: NewCompany): Promise<Company> {
  const company = { ...newCompany, id: randomUUID(), code: generateCompanyCode(), createdAt: context.now() };
  return saveCompany(context, company.id, (tx) => tx.db.insertInto('companies').values(company).execute());
}

export function updateCompany(
  context: ServerContext,
  companyId: string,
  changes: CompanyChanges,
): Promise<Company> {
  return saveCompany(context, companyId, async (tx) => {
    const previous = await tx.db
      .selectFrom('companies')
      .select(['name', 'active', 'monthlyLimit'])
      .where('id', '=', companyId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Company'));
    const updated = { ...previous, ...changes };
    await tx.db.updateTable('companies').set(updated).where('id', '=', companyId).execute();
    if (updated.active === previous.active) return;

    const members = await tx.db
      .selectFrom('profiles')
      .select('id')
      .where('companyId', '=', companyId)
      .execute();
    await publishAvailabilityChange(
      context,
      tx,
      companyId,
      members.map((member) => member.id),
    );
  });
}

export function replaceCompanyCode(context: ServerContext, companyId: string): Promise<Company> {
  return saveCompany(context, companyId, (tx) => regenerateCode(tx, companyId));
}

/** Also replaces the code, which the removed member knows. */
export function removeMember(context: ServerContext, companyId: string, profileId: string): Promise<Company> {
  return saveCompany(context, companyId, async (tx) => {
    const member = await tx.db
      .selectFrom('profiles')
      .select(['id', 'companyId'])
      .where('id', '=', profileId)
      .where('companyId', '=', companyId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Member'));
    await unlinkCompany(context, tx, member);
    await regenerateCode(tx, companyId);
  });
}
