import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message, MessagePage } from '@/domain/contracts/messages';
import { isTransientError, toApiError } from '@/lib/api-error';
import { storeMessage } from '@/lib/message-cache';
import { CURSOR_PAGING } from '@/lib/paging';
import { messageKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';
import { useChatOutbox, useRefusedMessages } from '@/store/chat';
import { getServerNow } from '@/store/clock';
import { useIsOnline } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { useIsAppActive } from './use-is-app-active';
import { useQueueSender } from './use-queue-sender';

export function useChat(tripId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: messageKeys.chat(tripId),
    queryFn: () => api.request('GET /trips/:id/chat', { params: { id: tripId } }),
  });
}

function selectNewestFirst({ pages }: { pages: MessagePage[] }): Message[] {
  return pages.flatMap((page) => [...page.items].reverse());
}

export function useMessages(tripId: string) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: messageKeys.thread(tripId),
    queryFn: ({ pageParam }) =>
      api.request('GET /trips/:id/messages', { params: { id: tripId }, query: { cursor: pageParam } }),
    ...CURSOR_PAGING,
    select: selectNewestFirst,
  });
}

/** Dispatchers may open any thread, and have no read marks. */
function useHasReadMarks(): boolean {
  return useSession(({ profile }) => profile !== null && profile.role !== 'dispatcher');
}

export function useUnreadMessageCount(tripId: string): number {
  const { api } = useServices();
  const { data: count } = useQuery({
    queryKey: messageKeys.unread,
    queryFn: () => api.request('GET /messages/unread'),
    select: (counts) => counts[tripId] ?? 0,
    enabled: useHasReadMarks(),
  });
  return count ?? 0;
}

/** Marks the thread as read up to `sequence`, once the app is in the foreground and online. */
export function useMarkMessagesRead(tripId: string, sequence: number | undefined): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const hasReadMarks = useHasReadMarks();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { mutate: markRead } = useMutation({
    mutationFn: (body: { sequence: number }) =>
      api.request('POST /trips/:id/messages/read', { params: { id: tripId }, body }),
    retry: (failureCount, error) => failureCount < 3 && isTransientError(error),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: messageKeys.unread }),
  });

  useEffect(() => {
    if (sequence && hasReadMarks && isOnline && isAppActive) markRead({ sequence });
  }, [sequence, hasReadMarks, isOnline, isAppActive, markRead]);
}

export function enqueueMessage(tripId: string, body: string): void {
  useChatOutbox
    .getState()
    .enqueue({ id: randomUUID(), tripId, body, createdAt: getServerNow().toISOString() });
}

/** Sends the outbox in order. A message leaves it only once the server has stored or refused it. */
export function useOutboxSender(): void {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const queryClient = useQueryClient();

  const flushOutbox = useQueueSender(useChatOutbox, async (message) => {
    const { id: clientId, tripId, body } = message;
    const acknowledgement = await realtime.send('message:send', { tripId, body, clientId });
    if (acknowledgement.ok) return storeMessage(queryClient, acknowledgement.message);

    const error = toApiError(acknowledgement.error);
    if (isTransientError(error)) throw error;
    useRefusedMessages.getState().enqueue(message);
    showToast(t('chat.refusedToast'), 'danger');
  });

  useEffect(() => realtime.subscribe('connect', flushOutbox), [realtime, flushOutbox]);
}
