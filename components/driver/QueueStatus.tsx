import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import { useQueuedActionCount } from '@/hooks/driver';
import { useIsOnline } from '@/store/connectivity';

/** Shown for as long as the screen is ahead of the server. */
export function QueueStatus({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const count = useQueuedActionCount(tripId);
  const isOnline = useIsOnline();
  if (count === 0) return null;

  const color = isOnline ? colors.inkMuted : colors.amber;
  return (
    <Row role="status" gap="sm" justify="center" testID="queue-status">
      <Icon name="cloud-upload" size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {isOnline ? t('driver.queue.sending') : t('driver.queue.waiting', { count })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
