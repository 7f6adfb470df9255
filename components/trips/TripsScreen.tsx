import { router, usePathname } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/core/Chip';
import { EmptyState } from '@/components/core/EmptyState';
import { Header } from '@/components/core/Header';
import { PagedList } from '@/components/core/PagedList';
import { Screen } from '@/components/core/Screen';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Row } from '@/components/core/Stack';
import { layout, space } from '@/constants/theme';
import { PURPOSES, type Purpose } from '@/domain/enums';
import { useOrderList, useOrderListTrimming, type OrderScope } from '@/hooks/orders';
import { TripRow } from './TripRow';

const SCOPES = ['upcoming', 'past'] as const;
const OTHER_TAB_PATHS = ['/', '/profile'];
const VISIBLE_ROW_COUNT = 4;

export function TripsScreen() {
  const { t } = useTranslation();
  const [chosenScope, setScope] = useState<OrderScope>();
  const [purpose, setPurpose] = useState<Purpose>();
  // Both lists load at once, so that switching is instant and both are cached for offline use.
  const queries = { upcoming: useOrderList('upcoming', purpose), past: useOrderList('past', purpose) };
  const countTrips = (countedScope: OrderScope) => queries[countedScope].data?.pages[0]?.items.length;
  const scope = chosenScope ?? (countTrips('upcoming') === 0 && countTrips('past') ? 'past' : 'upcoming');
  // The control answers a tap at once, and the list follows.
  const listScope = useDeferredValue(scope);
  useOrderListTrimming(OTHER_TAB_PATHS.includes(usePathname()));

  function choosePurpose(nextPurpose?: Purpose) {
    setScope(scope);
    setPurpose(nextPurpose);
  }

  const filter = (
    <Row role="radiogroup" aria-label={t('trips.purpose.label')} gap="sm" wrap>
      {[undefined, ...PURPOSES].map((value) => (
        <Chip
          key={value ?? 'all'}
          role="radio"
          label={t(`trips.purpose.${value ?? 'all'}`)}
          selected={value === purpose}
          onPress={() => choosePurpose(value)}
        />
      ))}
    </Row>
  );

  const empty = purpose ? (
    <EmptyState
      icon="briefcase"
      title={t(`trips.empty.${purpose}`)}
      message={t('trips.empty.filtered')}
      action={{ label: t('trips.empty.showAll'), onPress: () => choosePurpose() }}
    />
  ) : (
    <EmptyState
      icon="car-sport"
      title={t('trips.empty.title')}
      message={t(`trips.empty.${listScope}`)}
      action={{ label: t('trips.empty.action'), onPress: () => router.navigate('/') }}
    />
  );

  return (
    <Screen scroll={false} padded={false} edges={['top']} header={<Header title={t('trips.title')} />}>
      <SegmentedControl
        label={t('trips.scope.label')}
        value={scope}
        options={SCOPES.map((value) => ({ value, label: t(`trips.scope.${value}`) }))}
        onChange={setScope}
        style={styles.scopes}
      />
      <PagedList
        key={listScope}
        query={queries[listScope]}
        rowsPerBatch={VISIBLE_ROW_COUNT}
        getKey={(order) => order.id}
        renderItem={(order) => <TripRow order={order} />}
        header={countTrips(listScope) || purpose ? filter : undefined}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { marginHorizontal: layout.margin, marginBottom: space.xs },
});
