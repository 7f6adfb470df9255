import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { WISH_ICONS } from '@/components/wishes/wish-icons';
import { colors, radii, space } from '@/constants/theme';
import type { QueueItem } from '@/domain/contracts/dispatch-order';
import { getMinutesBetween } from '@/domain/moscow-time';
import { isOrderOpen } from '@/domain/order-state';
import { getPickupAt } from '@/domain/schedule';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';
import { listAttentionItems, type AttentionItem } from '../attention';
import { describeClass, describePlace } from '../order-text';
import { OrderProgressBadge } from '../OrderProgressBadge';

interface QueueRowProps {
  order: QueueItem;
  now: Date;
  isSelected: boolean;
  onSelect: (orderId: string) => void;
}

export const QueueRow = memo(function QueueRow({ order, now, isSelected, onSelect }: QueueRowProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatMoney } = useFormat();
  const [attentionItem, ...otherAttentionItems] = listAttentionItems(order);
  const icons = [
    ...order.wishCodes.map((code) => ({ name: WISH_ICONS[code], label: t(`catalog.wish.${code}`) })),
    ...(order.isRegularRide ? [{ name: 'repeat', label: t('dispatch.queue.regularRide') } as const] : []),
  ];

  function describeAttention({ code }: AttentionItem): string {
    const [reviewReason] = order.reviewReasons;
    return code === 'awaiting_approval' && reviewReason
      ? t(`dispatch.queue.approvals.${reviewReason}`)
      : t(`dispatch.alerts.${code}.title`);
  }

  function describePickupTime(): string {
    if (order.scheduledAt || !isOrderOpen(order.state)) return formatDateTime(getPickupAt(order));
    const ageMinutes = Math.floor(getMinutesBetween(order.createdAt, now));
    return ageMinutes < 1
      ? t('dispatch.queue.immediate')
      : t('dispatch.queue.age', { duration: formatDuration(ageMinutes) });
  }

  return (
    <Touchable
      aria-expanded={isSelected}
      onPress={() => onSelect(order.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Row gap="sm">
        <Text variant="captionStrong" color={isSelected ? colors.gold : colors.ink}>
          {t('dispatch.order.number', { number: order.number })}
        </Text>
        <Text variant="caption" color={colors.inkMuted} numberOfLines={1} style={styles.fill}>
          {describeClass(t, order)}
        </Text>
        <Text variant="captionStrong" color={order.scheduledAt ? colors.link : colors.inkSecondary}>
          {describePickupTime()}
        </Text>
      </Row>
      <Text
        variant="caption"
        numberOfLines={2}
      >{`${describePlace(order.originPlace)} → ${describePlace(order.destPlace)}`}</Text>
      <Row gap="sm">
        <Text variant="caption" color={colors.inkMuted} numberOfLines={1} style={styles.fill}>
          {order.passenger?.name ?? t('dispatch.order.deletedPassenger')}
        </Text>
        {icons.map(({ name, label }) => (
          <View key={label} role="img" aria-label={label}>
            <Icon name={name} size={14} color={colors.link} />
          </View>
        ))}
      </Row>
      <Row gap="sm" justify="space-between" style={styles.status}>
        {attentionItem ? (
          <Badge
            tone={attentionItem.tone}
            icon={attentionItem.tone === 'danger' ? 'alert-circle' : 'flag'}
            label={joinDetails([
              describeAttention(attentionItem),
              otherAttentionItems.length > 0 && `+${otherAttentionItems.length}`,
            ])}
          />
        ) : (
          <OrderProgressBadge order={order} />
        )}
        {order.total > 0 && (
          <Text variant="captionStrong" color={colors.gold}>
            {formatMoney(order.total)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.control },
  fill: { flex: 1 },
  status: { marginTop: space.xs },
});
