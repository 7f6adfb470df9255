import { sql, type Expression } from 'kysely';
import { getMoscowMonthRange } from '@/domain/moscow-time';
import type { Executor } from '@/server/db/connection';

/** Selects finished fares plus open estimates with a pickup in the Moscow `month` (`YYYY-MM`). */
export function selectCompanySpend({ db }: Executor, companyId: string | Expression<string>, month: string) {
  const { start, end } = getMoscowMonthRange(month);
  return db
    .selectFrom('orders')
    .select(sql<number>`coalesce(sum(total), 0)`.as('spend'))
    .where('companyId', '=', companyId)
    .where('pickupAt', '>=', start.toISOString())
    .where('pickupAt', '<', end.toISOString());
}
