import type { Message, MessageRequest } from '@/domain/contracts/messages';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { SessionUser } from '@/server/sessions/session-store';
import { selectMessages } from './list-messages';
import { loadThread } from './thread-access';

/** Returns undefined if the sender already has a message with this `clientId`, or the booker is deleted. */
async function insertMessage(
  context: ServerContext,
  sender: SessionUser,
  { tripId, clientId, body }: MessageRequest,
  bookerId: string | null,
) {
  const row = await context.db
    .insertInto('messages')
    .columns(['tripId', 'clientId', 'body', 'senderId', 'sentAt'])
    .expression(({ selectFrom, val }) =>
      selectFrom('profiles')
        .select([
          val(tripId).as('tripId'),
          val(clientId).as('clientId'),
          val(body).as('body'),
          val(sender.id).as('senderId'),
          val(context.now()).as('sentAt'),
        ])
        .where('id', '=', bookerId)
        // Waits for an account deletion in progress, which would otherwise leave this message behind.
        .forKeyShare(),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && { ...row, senderRole: sender.role, senderName: sender.name };
}

/** Stores a message and publishes it. A repeated request returns the stored one, even in a closed chat. */
export async function sendMessage(
  context: ServerContext,
  sender: SessionUser,
  request: MessageRequest,
): Promise<Message> {
  const { chat, audience, bookerId } = await loadThread(context, sender, request.tripId);
  const message = chat.isOpen ? await insertMessage(context, sender, request, bookerId) : undefined;
  if (message) {
    context.realtime.publishEvent(audience, 'message:new', message);
    return message;
  }

  const storedMessage = await selectMessages(context, request.tripId)
    .where('senderId', '=', sender.id)
    .where('clientId', '=', request.clientId)
    .executeTakeFirst();
  if (!storedMessage) throw new DomainError('chat_closed', 'The chat closed an hour after the trip ended');
  // The server that stored the message may have crashed before publishing it.
  context.realtime.publishEvent(audience, 'query:invalidate', { queryKey: ['messages'] });
  return storedMessage;
}
