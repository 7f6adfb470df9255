import { z } from 'zod';
import type { ServerContext } from '@/server/context';
import { createPage, cursorIntegerSchema, parseCursor, type PageQuery } from '@/server/db/pagination';
import type { RouteRecord } from './route-record';
import { loadRouteViews } from './route-view';

const sortKeySchema = z.tuple([cursorIntegerSchema]);

export async function listRoutes(
  context: ServerContext,
  filter: Pick<RouteRecord, 'profileId'> | Pick<RouteRecord, 'state'>,
  { cursor, limit }: PageQuery,
) {
  const [beforeNumber] = parseCursor(cursor, sortKeySchema) ?? [];
  let query = context.db
    .selectFrom('routeRequests')
    .selectAll()
    .where((eb) => eb.and(filter))
    .orderBy('number', 'desc')
    .limit(limit + 1);
  if (beforeNumber !== undefined) query = query.where('number', '<', beforeNumber);
  const { items, next } = createPage(await query.execute(), limit, (route) => [route.number]);
  return { items: await loadRouteViews(context, items), next };
}

export function countOpenRoutes({ db }: ServerContext) {
  return db
    .selectFrom('routeRequests')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('state', '=', 'new').as('new'),
      fn.countAll<number>().filterWhere('state', '=', 'active').as('active'),
    ])
    .where('state', 'in', ['new', 'active'])
    .executeTakeFirstOrThrow();
}
