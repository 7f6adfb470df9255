import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { ConsolePage } from '@/components/dispatch/ConsolePage';
import { useColumnCount } from '@/components/dispatch/use-column-count';
import type { NewCompany } from '@/domain/contracts/companies';
import { useCompanies, useCreateCompany } from '@/hooks/companies';
import { CompanyDetail } from './CompanyDetail';
import { CompanyList } from './CompanyList';
import { CompanySheet } from './CompanySheet';

function selectCompany(companyId: string | undefined): void {
  router.setParams({ company: companyId });
}

export function CompaniesConsole() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ company?: string }>();
  const isWide = useColumnCount() > 1;
  const createCompany = useCreateCompany();
  const [isCreating, setIsCreating] = useState(false);
  const firstCompany = useCompanies('').data?.pages[0]?.items[0];
  const companyId = params.company ?? (isWide ? firstCompany?.id : undefined);
  const isListVisible = isWide || !companyId;

  async function handleCreate(values: NewCompany) {
    const company = await createCompany.mutateAsync(values);
    selectCompany(company.id);
  }

  const addAction = { icon: 'add', label: t('companies.add'), onPress: () => setIsCreating(true) } as const;
  return (
    <ConsolePage
      title={t('companies.title')}
      scroll={false}
      padded={false}
      onBack={isListVisible ? undefined : () => selectCompany(undefined)}
      actions={
        isWide ? (
          <Button {...addAction} size="small" variant="secondary" />
        ) : (
          isListVisible && <IconButton {...addAction} variant="primary" />
        )
      }
    >
      <View style={styles.panes}>
        {isListVisible && (
          <View style={companyId ? styles.listPane : styles.fillPane}>
            <CompanyList selectedId={companyId} onSelect={selectCompany} />
          </View>
        )}
        {companyId ? (
          <View style={styles.fillPane}>
            <CompanyDetail companyId={companyId} />
          </View>
        ) : null}
      </View>
      {isCreating && <CompanySheet onSave={handleCreate} onClose={() => setIsCreating(false)} />}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 340 },
  fillPane: { flex: 1 },
});
