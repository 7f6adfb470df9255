import { sql } from 'kysely';
import { z } from 'zod';
import { normalizeCompanyCode } from '@/domain/company-code';
import type { Company, CompanySearchQuery } from '@/domain/contracts/companies';
import { idSchema } from '@/domain/contracts/primitives';
import { createNotFoundError } from '@/domain/errors';
import { getMoscowMonth } from '@/domain/moscow-time';
import { normalizeAccountPhone } from '@/domain/phone';
import type { Executor } from '@/server/db/connection';
import { createPage, parseCursor } from '@/server/db/pagination';
import { selectCompanySpend } from './company-spend';

const foldedName = sql`fold_case(name)`;

function containsName(searchText: string) {
  return sql<boolean>`strpos(${foldedName}, fold_case(${searchText})) > 0`;
}

/** The cursor holds only an id, which keeps people's names out of URLs. */
function isAfterCursor(table: 'companies' | 'profiles', cursor: string | undefined) {
  const sortKey = parseCursor(cursor, z.tuple([idSchema]));
  if (!sortKey) return sql.lit(true);
  return sql<boolean>`(${foldedName}, id) > (SELECT ${foldedName}, id FROM ${sql.table(table)} WHERE id = ${sortKey[0]})`;
}

function selectCompanies(executor: Executor, now: Date) {
  const monthSpend = selectCompanySpend(executor, sql.ref<string>('companies.id'), getMoscowMonth(now));
  return executor.db
    .selectFrom('companies')
    .selectAll()
    .select([
      sql<number>`(SELECT count(*) FROM profiles WHERE company_id = companies.id)`.as('memberCount'),
      monthSpend.$asScalar().$notNull().as('monthSpend'),
    ]);
}

export function getCompany(executor: Executor, companyId: string, now: Date): Promise<Company> {
  return selectCompanies(executor, now)
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company'));
}

export async function listCompanies(executor: Executor, { q, cursor, limit }: CompanySearchQuery, now: Date) {
  const companies = await selectCompanies(executor, now)
    .where((eb) => eb.or([containsName(q), eb('code', '=', normalizeCompanyCode(q))]))
    .where(isAfterCursor('companies', cursor))
    .orderBy(foldedName)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(companies, limit, (company) => [company.id]);
}

export async function listMembers(
  { db }: Executor,
  companyId: string,
  { q, cursor, limit }: CompanySearchQuery,
) {
  const phoneFragment = normalizeAccountPhone(q) ?? q.replace(/[\s()-]/g, '');
  const members = await db
    .selectFrom('profiles')
    .select(['id', 'name', 'phone'])
    .where('companyId', '=', companyId)
    .where((eb) => eb.or([containsName(q), sql<boolean>`strpos(phone, ${phoneFragment}) > 0`]))
    .where(isAfterCursor('profiles', cursor))
    .orderBy(foldedName)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(members, limit, (member) => [member.id]);
}
