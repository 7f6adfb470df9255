import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryState } from '@/components/core/QueryState';
import { ScrollArea } from '@/components/core/ScrollArea';
import { layout } from '@/constants/theme';
import { enqueueMessage, useChat, useMarkMessagesRead, useMessages } from '@/hooks/messages';
import { hasErrorCode } from '@/lib/api-error';
import { playSelectionHaptic } from '@/lib/haptics';
import { useChatOutbox, useRefusedMessages } from '@/store/chat';
import { useSession } from '@/store/session';
import { LazyMessageList, usePreloadMessageList } from './LazyMessageList';
import { buildThreadMessages } from './thread-messages';
import { ThreadFooter } from './ThreadFooter';

interface ChatThreadProps {
  tripId: string;
  /** False while another screen covers the thread, so that new messages stay unread. */
  isVisible?: boolean;
}

/** The messages of one trip with their composer. Fills its parent. */
export function ChatThread({ tripId, isVisible = true }: ChatThreadProps) {
  const { t } = useTranslation();
  const profile = useSession((session) => session.profile);
  const chatQuery = useChat(tripId);
  const query = useMessages(tripId);
  const pending = useChatOutbox((outbox) => outbox.items);
  const refused = useRefusedMessages((queue) => queue.items);
  const messages = useMemo(
    () =>
      profile ? buildThreadMessages(profile, { tripId, stored: query.data ?? [], pending, refused }) : [],
    [profile, tripId, query.data, pending, refused],
  );
  const lastIncoming = query.data?.find((message) => message.senderId !== profile?.id);

  usePreloadMessageList();
  useMarkMessagesRead(tripId, isVisible ? lastIncoming?.sequence : undefined);

  const sendMessage = useCallback(
    (text: string) => {
      playSelectionHaptic();
      enqueueMessage(tripId, text);
    },
    [tripId],
  );

  if (!profile) return null;
  if (hasErrorCode(chatQuery.error, 'not_found')) {
    return (
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t('chat.unavailableTitle')}
        message={t('chat.unavailableMessage')}
      />
    );
  }

  return (
    <View style={styles.thread}>
      {messages.length > 0 ? (
        <LazyMessageList
          messages={messages}
          hasEarlier={query.hasNextPage}
          isLoadingEarlier={query.isFetchingNextPage}
          onLoadEarlier={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <ScrollArea contentStyle={styles.placeholder}>
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="chatbubbles"
                title={t('chat.emptyTitle')}
                message={t(`chat.emptyMessage.${profile.role}`)}
              />
            )}
          </QueryState>
        </ScrollArea>
      )}
      <ThreadFooter tripId={tripId} role={profile.role} onSend={sendMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  placeholder: { paddingHorizontal: layout.margin },
});
