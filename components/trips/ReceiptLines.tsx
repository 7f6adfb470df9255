import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '@/components/core/Divider';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { PriceLine } from '@/domain/contracts/price';
import { useFormat } from '@/hooks/use-format';
import { getPriceLineLabel } from './price-line-text';

interface ReceiptLinesProps {
  lines: readonly PriceLine[];
  total: number;
  totalLabel?: string;
  isDelivery?: boolean;
}

export function TotalLine({ label, amount, testID }: { label: string; amount: number; testID: string }) {
  const { formatMoney } = useFormat();
  return (
    <Row>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Text variant="heading" color={colors.gold} tabular testID={testID}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

export function ReceiptLines({ lines, total, totalLabel, isDelivery = false }: ReceiptLinesProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Column>
      <Column gap="sm">
        {lines.map((line, index) => (
          <Row key={index} align="flex-start" testID="receipt-line">
            <Text color={colors.inkSecondary} style={styles.label}>
              {getPriceLineLabel(line, t, isDelivery)}
            </Text>
            <Text color={line.amount < 0 ? colors.mint : colors.ink} tabular>
              {formatMoney(line.amount)}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <TotalLine label={totalLabel ?? t('trips.total')} amount={total} testID="receipt-total" />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
