import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/core/Chip';
import { layout, space } from '@/constants/theme';
import type { Role } from '@/domain/enums';

const REPLY_KEYS = {
  passenger: ['comingOut', 'atEntrance', 'whereIsCar', 'needFiveMinutes'],
  driver: ['onMyWay', 'waitingAtEntrance', 'whichEntrance', 'inTraffic'],
} as const;

interface QuickRepliesProps {
  role: Exclude<Role, 'dispatcher'>;
  onSend: (text: string) => void;
}

export const QuickReplies = memo(function QuickReplies({ role, onSend }: QuickRepliesProps) {
  const { t } = useTranslation();
  const replies = REPLY_KEYS[role].map((key) => t(`chat.quickReplies.${key}`));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {replies.map((reply) => (
        <Chip key={reply} label={reply} onPress={() => onSend(reply)} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: layout.margin, paddingTop: space.sm, paddingBottom: space.xs },
});
