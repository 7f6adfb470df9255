import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { StoreApi } from 'zustand';
import { useIsOnline } from '@/store/connectivity';
import { startQueueSender } from '@/store/queue-sender';
import type { QueueState } from '@/store/queue-store';
import { useSession } from '@/store/session';

/** Drains `queue` while there is a session. Returns a function that retries without waiting for the backoff. */
export function useQueueSender<Item extends { id: string }>(
  queue: Pick<StoreApi<QueueState<Item>>, 'getState' | 'subscribe'>,
  sendItem: (item: Item) => Promise<unknown>,
): () => void {
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();
  const senderRef = useRef<ReturnType<typeof startQueueSender>>(null);
  const onSendItem = useEffectEvent(sendItem);
  const flushQueue = useCallback(() => void senderRef.current?.flushQueue(), []);

  useEffect(() => {
    if (token === null) return;
    const sender = startQueueSender(queue, (item) => onSendItem(item));
    senderRef.current = sender;
    return sender.stop;
  }, [queue, token]);

  useEffect(() => {
    if (isOnline) flushQueue();
  }, [isOnline, flushQueue]);

  return flushQueue;
}
