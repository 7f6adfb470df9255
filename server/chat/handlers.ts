import type { messageEndpoints } from '@/domain/contracts/messages';
import type { Handlers } from '@/server/http/handlers';
import { listMessages } from './list-messages';
import { countUnreadMessages, markMessagesRead } from './read-marks';
import { loadThread } from './thread-access';

export const messageHandlers: Handlers<typeof messageEndpoints> = {
  'GET /trips/:id/chat': async (context, { user, params }) =>
    (await loadThread(context, user, params.id)).chat,
  'GET /trips/:id/messages': (context, { user, params, query }) =>
    listMessages(context, user, params.id, query),
  'POST /trips/:id/messages/read': async (context, { user, params, body }) => {
    await markMessagesRead(context, user, params.id, body.sequence);
    return { ok: true };
  },
  'GET /messages/unread': (context, { user }) => countUnreadMessages(context, user),
};
