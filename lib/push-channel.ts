import type { Notice } from '@/domain/contracts/notices';

export type PushMessage = Pick<Notice, 'title' | 'body' | 'orderId'> &
  Partial<Pick<Notice, 'kind' | 'routeRequestId'>>;

/** Raises system notifications. Without a channel, or without permission, notices show in the app only. */
export interface PushChannel {
  /** Asks for permission. Resolves with the device's push token, or null if permission is refused. */
  register(): Promise<string | null>;
  /** Calls `listener` with each push that arrives while the app is open. Returns a function that removes it. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}
