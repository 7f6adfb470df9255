import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { SearchField } from '@/components/dispatch/SearchField';
import { colors } from '@/constants/theme';
import type { Company } from '@/domain/contracts/companies';
import { useCompanies } from '@/hooks/companies';
import { useFormat } from '@/hooks/use-format';
import { SpendBar } from './SpendBar';

interface CompanyCardProps {
  company: Company;
  isSelected: boolean;
  onSelect: (companyId: string) => void;
}

const CompanyCard = memo(function CompanyCard({ company, isSelected, onSelect }: CompanyCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { monthSpend, monthlyLimit } = company;

  return (
    <Card tone={isSelected ? 'gold' : undefined} onPress={() => onSelect(company.id)}>
      <Column gap="xs">
        <Text variant="bodyStrong">{company.name}</Text>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="caption" color={colors.inkMuted}>
            {t('companies.memberCount', { count: company.memberCount })}
          </Text>
          {!company.active && <Badge tone="warning" label={t('companies.inactive')} />}
        </Row>
      </Column>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="captionStrong" color={colors.gold} tabular>
          {formatMoney(monthSpend)}
        </Text>
        <Text variant="caption" color={colors.inkMuted}>
          {monthlyLimit === null
            ? t('companies.limit.none')
            : t('companies.limit.of', { limit: formatMoney(monthlyLimit) })}
        </Text>
      </Row>
      {monthlyLimit !== null && <SpendBar spend={monthSpend} limit={monthlyLimit} />}
    </Card>
  );
});

export function CompanyList({
  selectedId,
  onSelect,
}: {
  selectedId?: string;
  onSelect: (companyId: string) => void;
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const companiesQuery = useCompanies(searchText);

  return (
    <PagedList
      query={companiesQuery}
      getKey={(company) => company.id}
      renderItem={(company) => (
        <CompanyCard company={company} isSelected={company.id === selectedId} onSelect={onSelect} />
      )}
      header={
        <SearchField
          label={t('companies.search')}
          placeholder={t('companies.search')}
          onSearch={setSearchText}
        />
      }
      empty={
        searchText ? (
          <EmptyState
            icon="search"
            title={t('companies.noMatches')}
            message={t('companies.noMatchesMessage')}
          />
        ) : (
          <EmptyState
            icon="business"
            title={t('companies.emptyTitle')}
            message={t('companies.emptyMessage')}
          />
        )
      }
    />
  );
}
