import type { noticeEndpoints } from '@/domain/contracts/notices';
import type { Handlers } from '@/server/http/handlers';
import { countUnreadNotices, listNotices, markNoticesRead } from './notices';

export const noticeHandlers: Handlers<typeof noticeEndpoints> = {
  'GET /notices': (context, { user, query }) => listNotices(context, user.id, query),
  'GET /notices/unread': async (context, { user }) => ({ count: await countUnreadNotices(context, user.id) }),
  'POST /notices/read': async (context, { user, body }) => {
    await markNoticesRead(context, user.id, body.lastId);
    return { ok: true };
  },
};
