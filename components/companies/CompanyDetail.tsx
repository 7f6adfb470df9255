import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/core/QueryState';
import { LoadingList } from '@/components/core/Skeleton';
import { Tabs } from '@/components/core/Tabs';
import { layout, space } from '@/constants/theme';
import type { Company } from '@/domain/contracts/companies';
import { useCompany } from '@/hooks/companies';
import { CompanyOverview } from './CompanyOverview';
import { MemberList } from './MemberList';
import { StatementList } from './StatementList';

function CompanySections({ company }: { company: Company }) {
  const { t } = useTranslation();
  const [section, setSection] = useState<'statement' | 'members'>('statement');
  const SectionList = section === 'statement' ? StatementList : MemberList;
  const tabs = [
    { value: 'statement', label: t('companies.statement.title') },
    { value: 'members', label: t('companies.members.title'), count: company.memberCount },
  ] as const;

  return (
    <SectionList
      company={company}
      header={
        <>
          <CompanyOverview company={company} />
          <Tabs label={t('companies.sections')} value={section} options={tabs} onChange={setSection} />
        </>
      }
    />
  );
}

export function CompanyDetail({ companyId }: { companyId: string }) {
  const companyQuery = useCompany(companyId);
  const skeleton = (
    <View style={styles.skeleton}>
      <LoadingList />
    </View>
  );
  return (
    <QueryState query={companyQuery} skeleton={skeleton}>
      {(company) => <CompanySections key={company.id} company={company} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: layout.margin, paddingTop: space.sm },
});
