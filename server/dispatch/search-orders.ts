import { sql, type RawBuilder } from 'kysely';
import type { OrderState } from '@/domain/enums';
import type { SearchTerms } from '@/domain/search-terms';
import type { Executor } from '@/server/db/connection';

// A search of the history reads a bounded number of rows, however many orders there are.
const MAX_MATCHED_PROFILES = 100;
const MAX_ORDERS_PER_MATCH = 200;

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function buildPersonCondition(terms: SearchTerms, name: RawBuilder<unknown>, phone: RawBuilder<unknown>) {
  if (terms.phoneDigits !== null) return sql<boolean>`${phone} LIKE ${toSubstringPattern(terms.phoneDigits)}`;
  const wordConditions = terms.nameWords.map(
    (word) => sql`fold_case(${name}) LIKE ${toSubstringPattern(word)}`,
  );
  return sql<boolean>`(${sql.join(wordConditions, sql` AND `)})`;
}

function buildPlateCondition(terms: SearchTerms) {
  return sql<boolean>`plate LIKE ${terms.plate && toSubstringPattern(terms.plate)}`;
}

/** Matches the number, the booker, the rider, a parcel's recipient, a driver or a plate. */
export async function searchOpenOrderIds({ db }: Executor, terms: SearchTerms): Promise<Set<string>> {
  const profileMatches = buildPersonCondition(terms, sql`p.name`, sql`p.phone`);
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM orders o
    WHERE state NOT IN ('completed', 'cancelled') AND (
      number = ${terms.orderNumber}
      OR (SELECT ${profileMatches} FROM profiles p WHERE p.id = o.profile_id)
      OR ${buildPersonCondition(terms, sql`rider ->> 'name'`, sql`rider ->> 'phone'`)}
      OR ${buildPersonCondition(terms, sql`delivery ->> 'recipientName'`, sql`delivery ->> 'recipientPhone'`)}
      OR (SELECT bool_or(${buildPlateCondition(terms)} OR ${profileMatches})
          FROM trips t JOIN profiles p ON p.id = t.driver_id WHERE t.order_id = o.id))`.execute(db);
  return new Set(rows.map((row) => row.id));
}

function buildHistoryCondition(terms: SearchTerms) {
  return sql<boolean>`id = ANY(ARRAY(
    WITH people AS (
      SELECT id FROM profiles WHERE ${buildPersonCondition(terms, sql`name`, sql`phone`)} LIMIT ${MAX_MATCHED_PROFILES}
    ), plates AS (
      (SELECT plate FROM drivers WHERE ${buildPlateCondition(terms)} LIMIT ${MAX_MATCHED_PROFILES}) UNION SELECT ${terms.plate}
    )
    SELECT id FROM orders WHERE number = ${terms.orderNumber}
    UNION SELECT matched.id FROM people, LATERAL (
      SELECT id FROM orders WHERE profile_id = people.id ORDER BY number DESC LIMIT ${MAX_ORDERS_PER_MATCH}) matched
    UNION SELECT order_id FROM people, LATERAL (
      SELECT order_id FROM trips WHERE driver_id = people.id ORDER BY finished_at DESC LIMIT ${MAX_ORDERS_PER_MATCH}) matched
    UNION SELECT order_id FROM plates, LATERAL (
      SELECT order_id FROM trips WHERE plate = plates.plate ORDER BY finished_at DESC LIMIT ${MAX_ORDERS_PER_MATCH}) matched))`;
}

interface HistoryQuery {
  states: OrderState[];
  terms: SearchTerms | null;
  beforeNumber: number | null;
  limit: number;
}

/** Lists finished orders, newest first. */
export async function searchFinishedOrderIds(
  { db }: Executor,
  { states, terms, beforeNumber, limit }: HistoryQuery,
): Promise<string[]> {
  let query = db
    .selectFrom('orders')
    .select('id')
    .where('state', 'in', states)
    .orderBy('number', 'desc')
    .limit(limit);
  if (terms) query = query.where(buildHistoryCondition(terms));
  if (beforeNumber !== null) query = query.where('number', '<', beforeNumber);
  return (await query.execute()).map((row) => row.id);
}
