import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, layout, radii, space, tones } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { DeliveryStatus } from './thread-messages';

const STATUS_MARKS: Record<DeliveryStatus, { icon: IconName; color: string }> = {
  pending: { icon: 'time', color: colors.amber },
  sent: { icon: 'checkmark', color: colors.inkMuted },
  read: { icon: 'checkmark-done', color: colors.mint },
  refused: { icon: 'alert-circle', color: colors.danger },
};

interface MessageRowProps {
  text: string;
  sentAt: string;
  /** Null for someone else's message. */
  status: DeliveryStatus | null;
  senderLabel: string | null;
  isFirstOfDay: boolean;
}

export const MessageRow = memo(function MessageRow({
  text,
  sentAt,
  status,
  senderLabel,
  isFirstOfDay,
}: MessageRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const isOwn = status !== null;

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text variant="label" color={colors.inkMuted} align="center" style={styles.day}>
          {formatDay(sentAt)}
        </Text>
      )}
      <View testID="message" style={[styles.message, isOwn && styles.ownMessage]}>
        <View
          style={[
            styles.bubble,
            isOwn && styles.ownBubble,
            (status === 'pending' || status === 'refused') && styles.unsentBubble,
          ]}
        >
          {senderLabel ? (
            <Text variant="captionStrong" color={colors.link} numberOfLines={1}>
              {senderLabel}
            </Text>
          ) : null}
          <Text selectable color={isOwn ? colors.onCobalt : colors.ink}>
            {text}
          </Text>
        </View>
        <Row gap="xs" style={styles.details}>
          <Text variant="caption" color={colors.inkMuted} tabular>
            {formatTime(sentAt)}
          </Text>
          {isOwn && (
            <>
              <Icon name={STATUS_MARKS[status].icon} size={14} color={STATUS_MARKS[status].color} />
              <Text variant="caption" color={STATUS_MARKS[status].color}>
                {t(`chat.status.${status}`)}
              </Text>
            </>
          )}
        </Row>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: layout.margin, paddingBottom: space.md },
  day: { paddingTop: space.sm, paddingBottom: space.lg },
  message: { width: '86%', alignItems: 'flex-start', gap: space.xs },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.control,
  },
  ownBubble: {
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: space.xs,
    borderColor: colors.cobalt,
    backgroundColor: colors.cobalt,
  },
  unsentBubble: { borderColor: tones.info.line, backgroundColor: tones.info.fill },
  details: { paddingHorizontal: space.xs },
});
