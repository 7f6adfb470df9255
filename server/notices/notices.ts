import { z } from 'zod';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { createPage, parseCursor, type PageQuery } from '@/server/db/pagination';

/** The badge shows `99+`, so counting further is wasted work. */
const MAX_UNREAD_COUNT = 100;

export const NOTICE_COLUMNS = [
  'id',
  'kind',
  'title',
  'body',
  'orderId',
  'routeRequestId',
  'createdAt',
  'readAt',
] as const;

const cursorSchema = z.tuple([z.coerce.number().int()]);

export async function listNotices({ db }: Executor, profileId: string, page: PageQuery) {
  const cursor = parseCursor(page.cursor, cursorSchema);
  let query = db.selectFrom('notices').select(NOTICE_COLUMNS).where('profileId', '=', profileId);
  if (cursor) query = query.where('id', '<', cursor[0]);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(page.limit + 1)
    .execute();
  return createPage(rows, page.limit, (notice) => [notice.id]);
}

export async function countUnreadNotices({ db }: Executor, profileId: string): Promise<number> {
  const rows = await db
    .selectFrom('notices')
    .select('id')
    .where('profileId', '=', profileId)
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

export async function markNoticesRead(
  context: ServerContext,
  profileId: string,
  lastId: number,
): Promise<void> {
  await context.db
    .updateTable('notices')
    .set({ readAt: context.now() })
    .where('profileId', '=', profileId)
    .where('readAt', 'is', null)
    .where('id', '<=', lastId)
    .execute();
  context.realtime.publishInvalidation({ profileIds: [profileId], queryKey: ['notices', 'unread'] });
}
