import { createQueueStore } from './queue-store';

export interface OutgoingMessage {
  /** Sent as `clientId`, by which the server recognizes a resend. */
  id: string;
  tripId: string;
  body: string;
  createdAt: string;
}

/** Messages that the server has not acknowledged yet. */
export const useChatOutbox = createQueueStore<OutgoingMessage>('chat-outbox');

/** Messages that the server refused. They stay in their thread, marked as not delivered. */
export const useRefusedMessages = createQueueStore<OutgoingMessage>('chat-refused');

/** The key of the thread's unsent text in the text drafts. */
export function getChatDraftKey(tripId: string): string {
  return `chat-${tripId}`;
}
