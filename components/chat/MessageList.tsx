import { useEffect, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { disableMaintenanceNotice, GiftedChat, type MessageProps } from 'react-native-gifted-chat';
import { Button } from '@/components/core/Button';
import { space } from '@/constants/theme';
import { getMoscowDate } from '@/domain/moscow-time';
import { joinDetails } from '@/lib/text';
import { MessageRow } from './MessageRow';
import type { ThreadMessage } from './thread-messages';

disableMaintenanceNotice();

type GiftedChatProps = ComponentProps<typeof GiftedChat<ThreadMessage>>;

/** The enclosing screen or sheet already makes room for the keyboard. */
const KEYBOARD_PROPS: GiftedChatProps['keyboardAvoidingViewProps'] = { enabled: false };

const renderNothing = () => null;

interface MessageListProps {
  /** Newest first. */
  messages: ThreadMessage[];
  hasEarlier: boolean;
  isLoadingEarlier: boolean;
  onLoadEarlier: () => void;
}

export function MessageList({ messages, hasEarlier, isLoadingEarlier, onLoadEarlier }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const lastPendingId = messages[0]?.status === 'pending' ? messages[0]._id : null;

  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastPendingId]);

  function renderMessage({ currentMessage, previousMessage }: MessageProps<ThreadMessage>) {
    const { text, sentAt, status, user, senderRole } = currentMessage;
    // The library passes an empty object as the message before the first.
    const previous = previousMessage?.sentAt ? previousMessage : undefined;
    const isNewSender = status === null && previous?.user._id !== user._id;
    return (
      <MessageRow
        text={text}
        sentAt={sentAt}
        status={status}
        senderLabel={isNewSender ? joinDetails([t(`chat.roles.${senderRole}`), user.name]) : null}
        isFirstOfDay={!previous || getMoscowDate(previous.sentAt) !== getMoscowDate(sentAt)}
      />
    );
  }

  return (
    <GiftedChat<ThreadMessage>
      messages={messages}
      messagesContainerRef={listRef as GiftedChatProps['messagesContainerRef']}
      colorScheme="dark"
      // A phone has one provider, at the root.
      disableKeyboardProvider={Platform.OS !== 'web'}
      keyboardAvoidingViewProps={KEYBOARD_PROPS}
      renderMessage={renderMessage}
      // The library splits days in the phone's time zone. MessageRow draws Moscow days instead.
      renderDay={renderNothing}
      isDayAnimationEnabled={false}
      renderTypingIndicator={renderNothing}
      renderInputToolbar={renderNothing}
      loadEarlierMessagesProps={{
        isAvailable: hasEarlier,
        isLoading: isLoadingEarlier,
        isInfiniteScrollEnabled: true,
        onPress: onLoadEarlier,
      }}
      renderLoadEarlier={() => (
        <Button
          label={t('chat.loadEarlier')}
          variant="ghost"
          size="small"
          loading={isLoadingEarlier}
          onPress={onLoadEarlier}
        />
      )}
      listProps={{
        role: 'log',
        'aria-label': t('chat.messages'),
        tabIndex: Platform.OS === 'web' ? 0 : undefined,
        windowSize: 5,
        contentContainerStyle: styles.content,
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm },
});
