import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/core/Button';
import { CountBadge } from '@/components/core/CountBadge';
import { useUnreadMessageCount } from '@/hooks/messages';
import { usePreloadMessageList } from './LazyMessageList';

export function ChatButton({ tripId, style }: { tripId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount(tripId);
  usePreloadMessageList();
  return (
    <View style={style}>
      <Button
        icon="chatbubble"
        variant="secondary"
        size="small"
        label={t('chat.title')}
        accessibilityLabel={unreadCount > 0 ? t('chat.titleWithUnread', { unreadCount }) : undefined}
        onPress={() => router.push(`/chat/${tripId}`)}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: 0, pointerEvents: 'none' },
});
