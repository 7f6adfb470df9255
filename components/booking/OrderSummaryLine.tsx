import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, layout, radii, space } from '@/constants/theme';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { useFormat } from '@/hooks/use-format';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';

export type SummarySection = 'time' | 'payment';

interface OrderSummaryLineProps {
  scheduledAt: string | null;
  paymentMethod: PaymentMethod | undefined;
  onRevealSection: (section: SummarySection) => void;
}

/** The pickup time and who pays, kept beside the submit button while their sections are scrolled away. */
export const OrderSummaryLine = memo(function OrderSummaryLine({
  scheduledAt,
  paymentMethod,
  onRevealSection,
}: OrderSummaryLineProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isCorporate = paymentMethod?.kind === 'corporate';
  return (
    <Row justify="space-between" gap="sm" style={styles.line}>
      <SummaryItem
        icon={scheduledAt ? 'calendar' : 'flash'}
        text={scheduledAt ? formatDateTime(scheduledAt) : t('booking.time.asap')}
        onPress={() => onRevealSection('time')}
      />
      {paymentMethod && (
        <SummaryItem
          icon={PAYMENT_ICONS[paymentMethod.kind]}
          text={isCorporate ? t('booking.payment.companyPays') : getPaymentTitle(t, paymentMethod)}
          color={isCorporate ? colors.gold : undefined}
          onPress={() => onRevealSection('payment')}
        />
      )}
    </Row>
  );
});

interface SummaryItemProps {
  icon: IconName;
  text: string;
  color?: string;
  onPress: () => void;
}

function SummaryItem({ icon, text, color = colors.link, onPress }: SummaryItemProps) {
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets take up the footer's padding and gap.
  line: { marginTop: -space.md, marginBottom: -space.sm },
  item: {
    minHeight: layout.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
  },
  text: { flexShrink: 1 },
});
