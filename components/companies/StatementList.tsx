import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { IconButton } from '@/components/core/IconButton';
import { PagedList } from '@/components/core/PagedList';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { useColumnCount } from '@/components/dispatch/use-column-count';
import type { Company } from '@/domain/contracts/companies';
import { addCalendarDays, getMoscowMonth, getMoscowMonthRange, MONTH_PATTERN } from '@/domain/moscow-time';
import { useDownloadStatement, useStatement } from '@/hooks/companies';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { getServerNow } from '@/store/clock';
import { showToast } from '@/store/toast';
import { StatementRow } from './StatementRow';
import { StatementTotals } from './StatementTotals';

/** The month is kept in the URL, so that it stays chosen from one company to the next. */
function selectMonth(month: string): void {
  router.setParams({ month });
}

function getPreviousMonth(month: string): string {
  return getMoscowMonth(addCalendarDays(`${month}-01`, -1));
}

function getNextMonth(month: string): string {
  return getMoscowMonth(getMoscowMonthRange(month).end);
}

export function StatementList({ company, header }: { company: Company; header: ReactNode }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { getErrorText } = useErrorText();
  const isWide = useColumnCount() > 1;
  const { month: monthParam = '' } = useLocalSearchParams<{ month?: string }>();
  const month = MONTH_PATTERN.test(monthParam) ? monthParam : getMoscowMonth(getServerNow());
  const statementQuery = useStatement(company.id, month);
  const download = useDownloadStatement(company);
  const statement = statementQuery.data?.pages[0];

  function handleDownload() {
    download.mutate(month, { onError: (error) => showToast(getErrorText(error), 'danger') });
  }

  return (
    <PagedList
      query={statementQuery}
      getKey={(line) => line.tripId}
      renderItem={(line) => <StatementRow line={line} />}
      header={
        <Column gap="lg">
          {header}
          <Column style={isWide && styles.wideToolbar}>
            <Row gap="xs" justify="space-between">
              <IconButton
                icon="chevron-back"
                label={t('companies.statement.previousMonth')}
                onPress={() => selectMonth(getPreviousMonth(month))}
              />
              <Text aria-live="polite" variant="heading" align="center" style={styles.month}>
                {formatMonth(month)}
              </Text>
              <IconButton
                icon="chevron-forward"
                label={t('companies.statement.nextMonth')}
                onPress={() => selectMonth(getNextMonth(month))}
              />
            </Row>
            <Button
              size="small"
              icon="download"
              label={t('companies.statement.download')}
              loading={download.isPending}
              onPress={handleDownload}
            />
          </Column>
          {statement && <StatementTotals statement={statement} />}
        </Column>
      }
      empty={
        <EmptyState
          icon="receipt"
          title={t('companies.statement.emptyTitle')}
          message={t('companies.statement.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  wideToolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  month: { minWidth: 144 },
});
