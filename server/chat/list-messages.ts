import { z } from 'zod';
import type { MessagePage } from '@/domain/contracts/messages';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { createPage, parseCursor, type PageQuery } from '@/server/db/pagination';
import type { SessionUser } from '@/server/sessions/session-store';
import { loadThread } from './thread-access';

const cursorSchema = z.tuple([z.coerce.number().int()]);

export function selectMessages({ db }: Executor, tripId: string) {
  return db
    .selectFrom('messages')
    .innerJoin('profiles', 'profiles.id', 'messages.senderId')
    .selectAll('messages')
    .select(['profiles.role as senderRole', 'profiles.name as senderName'])
    .where('tripId', '=', tripId);
}

export async function listMessages(
  context: ServerContext,
  user: SessionUser,
  tripId: string,
  page: PageQuery,
): Promise<MessagePage> {
  await loadThread(context, user, tripId);
  const cursor = parseCursor(page.cursor, cursorSchema);
  let query = selectMessages(context, tripId);
  if (cursor) query = query.where('sequence', '<', cursor[0]);
  const rows = await query
    .orderBy('sequence', 'desc')
    .limit(page.limit + 1)
    .execute();
  const { items, next } = createPage(rows, page.limit, (message) => [message.sequence]);
  return { items: items.reverse(), next };
}
