import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '@/components/core/Banner';
import { Divider } from '@/components/core/Divider';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryState } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import { Column } from '@/components/core/Stack';
import { layout, space } from '@/constants/theme';
import type { DriverCandidate } from '@/domain/contracts/dispatch-order';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useDriverCandidates } from '@/hooks/dispatch-orders';
import { useErrorText } from '@/hooks/use-error-text';
import { hasErrorCode } from '@/lib/api-error';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/store/toast';
import { describePlace, describeTrip } from '../order-text';
import { SearchField } from '../SearchField';
import { ConfirmAssignmentDialog } from './ConfirmAssignmentDialog';
import { DriverCandidateRow, isFullMatch } from './DriverCandidateRow';
import type { TripActionProps } from './order-action';

interface Assignment {
  driver: DriverCandidate;
  overriddenWishIds?: string[];
}

export function AssignDriverSheet({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const { assignDriver } = useDispatchActions();
  const [searchText, setSearchText] = useState('');
  const [driverToConfirm, setDriverToConfirm] = useState<DriverCandidate | null>(null);
  const candidates = useDriverCandidates(trip.id, searchText);
  const isReplacement = trip.driverId !== null;

  const assignment = useMutation({
    mutationFn: ({ driver, overriddenWishIds }: Assignment) =>
      assignDriver(trip.id, { driverId: driver.id, replaces: trip.driverId, overriddenWishIds }),
    onSuccess: (_order, { driver }) => {
      onClose();
      showToast(t('dispatch.assign.done', { name: driver.name }));
    },
    onError: (error) => {
      setDriverToConfirm(null);
      if (!hasErrorCode(error, 'assignment_changed')) return;
      // No retry can succeed, and the order behind this sheet shows who was assigned instead.
      onClose();
      showToast(getErrorText(error), 'danger');
    },
  });

  function selectDriver(driver: DriverCandidate) {
    if (assignment.isPending) return;
    if (isReplacement || !isFullMatch(driver)) setDriverToConfirm(driver);
    else assignment.mutate({ driver });
  }

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      title={t('dispatch.queue.empty.search.title')}
      message={t('dispatch.assign.notFoundMessage')}
    />
  ) : (
    <EmptyState
      icon="car-sport"
      title={t('dispatch.assign.emptyTitle')}
      message={t('dispatch.assign.emptyMessage')}
    />
  );

  return (
    <Sheet
      visible
      fullHeight
      scroll={false}
      padded={false}
      title={t(isReplacement ? 'dispatch.trip.replace' : 'dispatch.trip.assign')}
      subtitle={joinDetails([
        describeTrip(t, order, trip),
        t(`catalog.class.${order.class}`),
        describePlace(order.originPlace),
      ])}
      onClose={onClose}
    >
      <Column style={styles.search}>
        <SearchField
          label={t('dispatch.assign.search')}
          placeholder={t('dispatch.assign.searchHint')}
          onSearch={setSearchText}
        />
        {assignment.error && <Banner tone="danger" message={getErrorText(assignment.error)} />}
      </Column>
      <FlatList
        data={candidates.data?.filter((driver) => driver.id !== trip.driverId)}
        keyExtractor={(driver) => driver.id}
        renderItem={({ item: driver, index }) => (
          <DriverCandidateRow
            order={order}
            driver={driver}
            isRecommended={index === 0 && isFullMatch(driver)}
            isAssigning={assignment.isPending && assignment.variables.driver.id === driver.id}
            onSelect={() => selectDriver(driver)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<QueryState query={candidates}>{() => emptyState}</QueryState>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {driverToConfirm && (
        <ConfirmAssignmentDialog
          order={order}
          trip={trip}
          driver={driverToConfirm}
          isAssigning={assignment.isPending}
          onConfirm={(overriddenWishIds) => assignment.mutate({ driver: driverToConfirm, overriddenWishIds })}
          onClose={() => setDriverToConfirm(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.margin, paddingBottom: space.sm },
  list: { flexGrow: 1, paddingHorizontal: layout.margin, paddingBottom: space.lg },
});
