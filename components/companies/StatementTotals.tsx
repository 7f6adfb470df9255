import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Statement } from '@/domain/contracts/companies';
import { subtractMoney, sumMoney } from '@/domain/money';
import { useFormat } from '@/hooks/use-format';
import { SpendBar } from './SpendBar';

function Figure({ label, value, color }: { label: string; value: string; color?: string }) {
  return (
    <Column gap="xxs" style={styles.figure}>
      <Text variant="caption" color={colors.inkMuted}>
        {label}
      </Text>
      <Text variant="title" color={color} tabular>
        {value}
      </Text>
    </Column>
  );
}

function LimitUsage({ spend, limit }: { spend: number; limit: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const remaining = subtractMoney(limit, spend);
  const amounts = { amount: formatMoney(Math.abs(remaining)), limit: formatMoney(limit) };
  return (
    <Column gap="sm">
      <SpendBar spend={spend} limit={limit} />
      <Text variant="caption" color={remaining < 0 ? colors.danger : colors.inkSecondary}>
        {t(remaining < 0 ? 'companies.limit.exceeded' : 'companies.limit.remaining', amounts)}
      </Text>
    </Column>
  );
}

export function StatementTotals({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { total, openTotal, tripCount, monthlyLimit } = statement;
  return (
    <Card testID="statement-totals">
      <Row wrap gap="lg">
        <Figure label={t('companies.statement.total')} value={formatMoney(total)} color={colors.gold} />
        <Figure label={t('companies.statement.tripCount')} value={formatNumber(tripCount)} />
        <Figure label={t('companies.statement.openTotal')} value={formatMoney(openTotal)} />
      </Row>
      {monthlyLimit !== null && <LimitUsage spend={sumMoney([total, openTotal])} limit={monthlyLimit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
