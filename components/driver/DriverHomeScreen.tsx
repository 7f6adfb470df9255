import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/core/EmptyState';
import { Header } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { SectionLabel } from '@/components/core/Section';
import { Column } from '@/components/core/Stack';
import { NoticesButton } from '@/components/notices/NoticesButton';
import { colors, layout, space } from '@/constants/theme';
import type { TripState } from '@/domain/enums';
import { isTripActive, isTripOpen, isTripPending } from '@/domain/trip-state';
import { useDriver, useDriverTrips } from '@/hooks/driver';
import { DriverTripCard } from './DriverTripCard';
import { LocationWarning } from './LocationWarning';
import { RefusalBanners } from './RefusalBanners';
import { ShiftCard } from './ShiftCard';

const SECTIONS = [
  { key: 'active', includesState: isTripActive },
  { key: 'upcoming', includesState: isTripPending },
  { key: 'finished', includesState: (state: TripState) => !isTripOpen(state) },
] as const;

export function DriverHomeScreen() {
  const { t } = useTranslation();
  const driverQuery = useDriver();
  const { query, trips = [] } = useDriverTrips();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sections = SECTIONS.map(({ key, includesState }) => ({
    key,
    title: t(`driver.sections.${key}`),
    data: trips.filter((trip) => includesState(trip.state)),
  })).filter((section) => section.data.length > 0);

  async function refreshTrips() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), driverQuery.refetch()]);
    setIsRefreshing(false);
  }

  const actions = (
    <>
      <NoticesButton />
      <IconButton
        icon="person"
        label={t('driver.profile.title')}
        onPress={() => router.navigate('/driver/profile')}
      />
    </>
  );
  const emptyMessage = t(driverQuery.data?.isOnShift ? 'driver.empty.onShift' : 'driver.empty.offShift');

  return (
    <Screen scroll={false} padded={false} header={<Header title={t('driver.title')} actions={actions} />}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={(trip) => trip.id}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshTrips} tintColor={colors.link} />
        }
        renderItem={({ item }) => (
          <Column style={styles.item}>
            <DriverTripCard trip={item} />
          </Column>
        )}
        renderSectionHeader={({ section }) => (
          <Column style={styles.sectionHeader}>
            <SectionLabel>{section.title}</SectionLabel>
          </Column>
        )}
        ListHeaderComponent={
          <Column>
            <RefusalBanners />
            <ShiftCard />
            <LocationWarning />
          </Column>
        }
        ListEmptyComponent={
          <QueryState query={{ ...query, refetch: refreshTrips }}>
            {() => <EmptyState icon="car-sport" title={t('driver.empty.title')} message={emptyMessage} />}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: layout.margin, paddingBottom: space.xxl },
  sectionHeader: { paddingTop: space.xl },
  item: { paddingTop: space.sm },
});
