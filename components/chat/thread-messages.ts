import type { IMessage } from 'react-native-gifted-chat';
import type { Message } from '@/domain/contracts/messages';
import type { Profile } from '@/domain/contracts/profile';
import type { Role } from '@/domain/enums';
import type { OutgoingMessage } from '@/store/chat';

export type DeliveryStatus = 'pending' | 'sent' | 'read' | 'refused';

export interface ThreadMessage extends IMessage {
  sentAt: string;
  senderRole: Role;
  /** Null for someone else's message. */
  status: DeliveryStatus | null;
}

interface ThreadSources {
  tripId: string;
  /** Newest first. */
  stored: readonly Message[];
  pending: readonly OutgoingMessage[];
  refused: readonly OutgoingMessage[];
}

/** Returns the thread newest first, with the user's unsent messages at its end. */
export function buildThreadMessages(
  user: Pick<Profile, 'id' | 'role'>,
  sources: ThreadSources,
): ThreadMessage[] {
  // A message keeps its key once it is stored, so it is never listed twice and its row is not remounted.
  const messagesByKey = new Map<string, ThreadMessage>();

  function addMessage(
    message: Pick<Message, 'clientId' | 'senderId' | 'senderRole' | 'senderName' | 'body' | 'sentAt'>,
    status: DeliveryStatus | null,
  ) {
    const { clientId, senderId, senderRole, senderName, body, sentAt } = message;
    const key = `${senderId}:${clientId}`;
    if (messagesByKey.has(key)) return;
    const sender = { _id: senderId, name: senderName };
    messagesByKey.set(key, {
      _id: key,
      text: body,
      createdAt: Date.parse(sentAt),
      user: sender,
      sentAt,
      senderRole,
      status,
    });
  }

  for (const message of [...sources.stored].reverse()) {
    const ownStatus = message.readAt ? 'read' : 'sent';
    addMessage(message, message.senderId === user.id ? ownStatus : null);
  }
  for (const status of ['refused', 'pending'] as const) {
    for (const { id, body, createdAt } of sources[status].filter(({ tripId }) => tripId === sources.tripId)) {
      addMessage(
        { clientId: id, senderId: user.id, senderRole: user.role, senderName: '', body, sentAt: createdAt },
        status,
      );
    }
  }
  return [...messagesByKey.values()].reverse();
}
