import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, space } from '@/constants/theme';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { useFormat } from '@/hooks/use-format';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';

interface OrderSummaryLineProps {
  scheduledAt: string | null;
  paymentMethod: PaymentMethod | undefined;
}

/** The pickup time and who pays, kept beside the submit button while their sections are scrolled away. */
export const OrderSummaryLine = memo(function OrderSummaryLine({
  scheduledAt,
  paymentMethod,
}: OrderSummaryLineProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isCorporate = paymentMethod?.kind === 'corporate';
  return (
    <Row justify="space-between" gap="xxs" wrap style={styles.line}>
      <SummaryItem
        icon={scheduledAt ? 'calendar' : 'flash'}
        text={scheduledAt ? formatDateTime(scheduledAt) : t('booking.time.asap')}
      />
      {paymentMethod && (
        <SummaryItem
          icon={PAYMENT_ICONS[paymentMethod.kind]}
          text={isCorporate ? t('booking.payment.companyPays') : getPaymentTitle(t, paymentMethod)}
          color={isCorporate ? colors.gold : undefined}
        />
      )}
    </Row>
  );
});

function SummaryItem({
  icon,
  text,
  color = colors.inkSecondary,
}: {
  icon: IconName;
  text: string;
  color?: string;
}) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.md, paddingHorizontal: space.xs },
  shrink: { flexShrink: 1 },
});
