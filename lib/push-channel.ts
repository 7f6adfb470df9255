import type { Notice } from '@/domain/contracts/notices';

/** Raises system notifications. Without a channel, or without permission, notices show in the app only. */
export interface PushChannel {
  /** Asks for permission. Resolves with the device's push token, or null if permission is refused. */
  register(): Promise<string | null>;
  /** Calls `listener` with each notice that arrives by push. Returns a function that removes it. */
  onReceive(listener: (notice: Notice) => void): () => void;
}
