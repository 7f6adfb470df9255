import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryState } from '@/components/core/QueryState';
import { Tabs } from '@/components/core/Tabs';
import { ConsolePage } from '@/components/dispatch/ConsolePage';
import { SearchField } from '@/components/dispatch/SearchField';
import { space } from '@/constants/theme';
import type { StaffMember } from '@/domain/contracts/fleet';
import { matchesDriver, parseSearchTerms } from '@/domain/search-terms';
import { useDriverRoster, useStaff, type RosterDriver } from '@/hooks/fleet';
import { DriverSheet } from './DriverSheet';
import { RosterRow } from './RosterRow';
import { StaffSheet } from './StaffSheet';

const GROUPS = ['drivers', 'nannies', 'dispatchers'] as const;

export function FleetScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('drivers');
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState<{ memberId?: string } | null>(null);
  const queries = {
    drivers: useDriverRoster(),
    nannies: useStaff('nannies'),
    dispatchers: useStaff('dispatchers'),
  };
  const members: (StaffMember | RosterDriver)[] = queries[group].data ?? [];
  const terms = parseSearchTerms(searchText);
  const addAction = { label: t(`fleet.${group}.add`), onPress: () => setEditor({}) };
  const isEdited = (member: StaffMember) => member.id === editor?.memberId;
  const closeEditor = () => setEditor(null);

  const emptyState = terms ? (
    <EmptyState
      icon="search"
      title={t('dispatch.queue.empty.search.title')}
      message={t('dispatch.assign.notFoundMessage')}
    />
  ) : (
    <EmptyState
      icon="person-add"
      title={t('fleet.emptyTitle')}
      message={t(`fleet.${group}.hint`)}
      action={addAction}
    />
  );

  return (
    <ConsolePage
      scroll={false}
      title={t('dispatch.navigation.fleet')}
      actions={<Button size="small" icon="add" label={t('fleet.add')} onPress={addAction.onPress} />}
    >
      <Tabs
        label={t('dispatch.navigation.fleet')}
        value={group}
        options={GROUPS.map((value) => ({
          value,
          label: t(`fleet.${value}.title`),
          count: queries[value].data?.length,
        }))}
        onChange={setGroup}
      />
      <SearchField
        label={t('fleet.search')}
        placeholder={t(group === 'drivers' ? 'dispatch.assign.searchHint' : 'fleet.searchHint')}
        onSearch={setSearchText}
      />
      <FlatList
        key={group}
        data={terms ? members.filter((member) => matchesDriver(terms, member)) : members}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => <RosterRow member={item} onEdit={setEditor} />}
        ListEmptyComponent={<QueryState<unknown> query={queries[group]}>{() => emptyState}</QueryState>}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        contentContainerStyle={styles.list}
      />
      {editor && group === 'drivers' && (
        <DriverSheet driver={queries.drivers.data?.find(isEdited)} onClose={closeEditor} />
      )}
      {editor && group !== 'drivers' && (
        <StaffSheet group={group} member={members.find(isEdited)} onClose={closeEditor} />
      )}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 6, paddingBottom: space.xxl },
});
