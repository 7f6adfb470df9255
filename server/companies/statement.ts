import { sql, type NotNull } from 'kysely';
import { z } from 'zod';
import type { Statement, StatementLine } from '@/domain/contracts/companies';
import { instantSchema } from '@/domain/contracts/primitives';
import { createNotFoundError } from '@/domain/errors';
import { getMoscowMonthRange } from '@/domain/moscow-time';
import type { Executor } from '@/server/db/connection';
import { createPage, cursorIntegerSchema, parseCursor, type PageQuery } from '@/server/db/pagination';

const sortKeySchema = z.tuple([instantSchema, cursorIntegerSchema, cursorIntegerSchema]);

/** Every car that the company pays for, by the Moscow month of its pickup. */
function selectMonthTrips({ db }: Executor, companyId: string, month: string) {
  const { start, end } = getMoscowMonthRange(month);
  return db
    .selectFrom('orders')
    .innerJoin('trips', 'trips.orderId', 'orders.id')
    .where('orders.companyId', '=', companyId)
    .where('orders.pickupAt', '>=', start.toISOString())
    .where('orders.pickupAt', '<', end.toISOString());
}

function selectLines(executor: Executor, companyId: string, month: string) {
  return selectMonthTrips(executor, companyId, month)
    .leftJoin('profiles', 'profiles.id', 'orders.profileId')
    .select([
      'trips.id as tripId',
      'orders.id as orderId',
      'orders.number as orderNumber',
      'trips.carNumber',
      'orders.pickupAt',
      'profiles.name as employeeName',
      sql<string | null>`orders.rider ->> 'name'`.as('riderName'),
      sql<string>`orders.origin_place ->> 'address'`.as('originAddress'),
      sql<string>`orders.dest_place ->> 'address'`.as('destAddress'),
      'orders.class',
      'orders.costCenter',
      'trips.fare',
    ])
    .where('trips.state', '=', 'done')
    .orderBy('orders.pickupAt')
    .orderBy('orders.number')
    .orderBy('trips.carNumber')
    .$narrowType<{ fare: NotNull }>();
}

export function listStatementLines(
  executor: Executor,
  companyId: string,
  month: string,
): Promise<StatementLine[]> {
  return selectLines(executor, companyId, month).execute();
}

function getTotals(executor: Executor, companyId: string, month: string) {
  const totals = selectMonthTrips(executor, companyId, month).select([
    sql<number>`coalesce(sum(trips.fare), 0)`.as('total'),
    sql<number>`count(trips.fare)`.as('tripCount'),
    sql<number>`coalesce(sum(orders.estimate) FILTER (WHERE trips.state NOT IN ('done', 'cancelled')), 0)`.as(
      'openTotal',
    ),
  ]);
  return executor.db
    .selectFrom(['companies', totals.as('totals')])
    .select(['monthlyLimit', 'total', 'tripCount', 'openTotal'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Company'));
}

export async function getStatement(
  executor: Executor,
  companyId: string,
  month: string,
  { cursor, limit }: PageQuery,
): Promise<Statement> {
  let linesQuery = selectLines(executor, companyId, month).limit(limit + 1);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) {
    const [pickupAt, orderNumber, carNumber] = sortKey;
    // The row comparison spans two tables, so the index needs its own bound on pickup_at.
    linesQuery = linesQuery
      .where('orders.pickupAt', '>=', pickupAt)
      .where(
        sql<boolean>`(orders.pickup_at, orders.number, trips.car_number) > (${pickupAt}, ${orderNumber}, ${carNumber}::integer)`,
      );
  }
  const [totals, lines] = await Promise.all([getTotals(executor, companyId, month), linesQuery.execute()]);
  return {
    month,
    ...totals,
    ...createPage(lines, limit, (line) => [line.pickupAt, line.orderNumber, line.carNumber]),
  };
}
