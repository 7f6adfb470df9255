import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Message, MessagePage } from '@/domain/contracts/messages';
import type { ReadMark } from '@/domain/contracts/socket-events';
import { messageKeys } from './query-keys';

function updateThread(
  queryClient: QueryClient,
  tripId: string,
  updatePage: (messages: Message[], pageIndex: number) => Message[],
): void {
  const filters = { queryKey: messageKeys.thread(tripId) };
  queryClient.setQueryData<InfiniteData<MessagePage>>(
    filters.queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: updatePage(page.items, index) })),
      },
  );
  // A response that was requested before this update would undo it.
  if (queryClient.isFetching(filters) > 0) {
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }
}

/** Adds a message to its cached thread. The sender gets it twice: as an event and as an acknowledgement. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  updateThread(queryClient, message.tripId, (messages, pageIndex) =>
    pageIndex > 0 || messages.some(({ id }) => id === message.id)
      ? messages
      : [...messages, message].sort((first, second) => first.sequence - second.sequence),
  );
}

export function storeReadMark(
  queryClient: QueryClient,
  { tripId, readerId, sequence, readAt }: ReadMark,
): void {
  updateThread(queryClient, tripId, (messages) =>
    messages.map((message) =>
      message.readAt === null && message.senderId !== readerId && message.sequence <= sequence
        ? { ...message, readAt }
        : message,
    ),
  );
}
