import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Stack';
import type { Order } from '@/domain/contracts/order';
import { useShareText } from '@/hooks/use-share-text';
import { CancelButton } from './CancelButton';
import { getWording } from './status-appearance';

export function OpenOrderActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const linkText =
    order.trackingUrl && t(`tracking.${getWording(order.class)}.shareText`, { url: order.trackingUrl });

  return (
    <Row gap="sm" wrap>
      {linkText ? (
        <Button
          label={t('tracking.share')}
          accessibilityLabel={t('tracking.shareLabel')}
          icon="share"
          variant="secondary"
          size="small"
          onPress={() => shareText(linkText, t('tracking.linkCopied'))}
          style={styles.button}
        />
      ) : null}
      <CancelButton order={order} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
