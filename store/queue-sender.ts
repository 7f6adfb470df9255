import type { StoreApi } from 'zustand';
import type { QueueState } from './queue-store';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Sends the queue's items one at a time, oldest first. An item is removed once `sendItem` resolves.
 * A rejection keeps it at the head of the queue and schedules a retry with exponential backoff.
 */
export function startQueueSender<Item extends { id: string }>(
  queue: Pick<StoreApi<QueueState<Item>>, 'getState' | 'subscribe'>,
  sendItem: (item: Item) => Promise<unknown>,
) {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function flushQueue(): Promise<void> {
    const item = queue.getState().items[0];
    if (isSending || isStopped || !item) return;
    clearTimeout(retryTimeoutId);
    isSending = true;
    try {
      await sendItem(item);
    } catch {
      if (!isStopped) retryTimeoutId = setTimeout(flushQueue, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return;
    } finally {
      isSending = false;
    }
    retryDelayMs = MIN_RETRY_DELAY_MS;
    // The removal notifies the subscription, which sends the next item.
    queue.getState().removeWhere(({ id }) => id === item.id);
  }

  const unsubscribe = queue.subscribe(flushQueue);
  void flushQueue();

  return {
    flushQueue,
    stop() {
      isStopped = true;
      clearTimeout(retryTimeoutId);
      unsubscribe();
    },
  };
}
