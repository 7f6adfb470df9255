import { createAccountStore } from './persisted-store';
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

interface ChatDraftsState {
  textByTripId: Record<string, string>;
  setText(tripId: string, text: string): void;
}

export const useChatDrafts = createAccountStore<ChatDraftsState>('chat-drafts', (set, get) => ({
  textByTripId: {},
  setText(tripId, text) {
    const textByTripId = { ...get().textByTripId, [tripId]: text };
    if (text === '') delete textByTripId[tripId];
    set({ textByTripId });
  },
}));
