import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Stack';
import { colors, layout, space } from '@/constants/theme';
import { getServerNow } from '@/store/clock';
import { getNextAction } from '../actions/order-action';
import type { OrderSectionProps } from './order-section-props';

/** The one step that the order waits for. It never scrolls away. */
export function NextActionBar({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation();
  const action = getNextAction(order, getServerNow());
  if (!action) return null;

  return (
    <Row wrap gap="sm" style={styles.bar}>
      {order.state === 'needs_dispatch' && (
        <Button
          variant="secondary"
          label={t('dispatch.cancel.decline.action')}
          onPress={() => onAction({ kind: 'cancelOrder' })}
        />
      )}
      <Button
        label={action.trip ? t(`dispatch.trip.${action.kind}`) : t(`dispatch.${action.kind}.action`)}
        onPress={() => onAction(action)}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: layout.margin,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  primary: { flexGrow: 1 },
});
