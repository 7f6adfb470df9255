import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, space } from '@/constants/theme';
import type { StatementLine } from '@/domain/contracts/companies';
import { useFormat } from '@/hooks/use-format';
import { getQueueOrderPath } from '@/lib/console-paths';

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" color={colors.inkMuted}>
      {children}
    </Text>
  );
}

export const StatementRow = memo(function StatementRow({ line }: { line: StatementLine }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();

  return (
    <Touchable onPress={() => router.navigate(getQueueOrderPath(line.orderId))} style={styles.row}>
      <Row fill wrap gap="sm" align="flex-start">
        <Column gap="xxs" style={styles.cell}>
          <Text variant="captionStrong">{line.employeeName ?? t('companies.deletedAccount')}</Text>
          <Caption>{formatDateTime(line.pickupAt)}</Caption>
          <Caption>{`${t('profile.feedback.order', { number: line.orderNumber })} · ${t(`catalog.class.${line.class}`)}`}</Caption>
        </Column>
        <Column gap="xxs" style={[styles.cell, styles.routeCell]}>
          <Text
            variant="caption"
            color={colors.inkSecondary}
          >{`${line.originAddress} → ${line.destAddress}`}</Text>
          {line.riderName ? (
            <Caption>{t('companies.statement.rider', { name: line.riderName })}</Caption>
          ) : null}
          {line.costCenter ? (
            <Caption>{t('companies.statement.costCenter', { name: line.costCenter })}</Caption>
          ) : null}
        </Column>
      </Row>
      <Text variant="bodyStrong" color={colors.gold} align="right" tabular style={styles.fare}>
        {formatMoney(line.fare)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  routeCell: { flexGrow: 4 },
  fare: { minWidth: 96 },
});
