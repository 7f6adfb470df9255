import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Header, navigateBack } from '@/components/core/Header';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { ScrollAnchor } from '@/components/core/ScrollAnchor';
import { SubmitCountContext } from '@/components/core/ScrollArea';
import { LoadingList } from '@/components/core/Skeleton';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import type { DriverTrip } from '@/domain/contracts/driver';
import { isTripActive, isTripOpen } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';
import { useDriverTrips } from '@/hooks/driver';
import { CollectCard } from './CollectCard';
import { DriverWaiting } from './DriverWaiting';
import { DriverWishes } from './DriverWishes';
import { LocationWarning } from './LocationWarning';
import { NextAction } from './NextAction';
import { NextStopCard } from './NextStopCard';
import { QueueStatus } from './QueueStatus';
import { RefusalBanners } from './RefusalBanners';
import { SignButton } from './SignButton';
import { TripAlerts } from './TripAlerts';
import { TripContacts } from './TripContacts';
import { TripFacts, TripNotes } from './TripFacts';
import { TripProgress } from './TripProgress';
import { useSeenReport } from './use-seen-report';

function TripHeader({ trip: { order, state, carNumber } }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const className = t(`catalog.class.${order.class}`);
  const subtitle =
    order.carCount > 1
      ? t('driver.carOfOrder', { className, carNumber, carCount: order.carCount })
      : className;
  return (
    <>
      <Header
        title={t('driver.orderNumber', { number: order.number })}
        subtitle={subtitle}
        backTo="/driver"
        actions={<CallDispatcherButton variant="icon" />}
      />
      {state !== 'cancelled' && <TripProgress state={state} />}
    </>
  );
}

function AssignedTrip({ trip, hasOtherActiveTrip }: { trip: DriverTrip; hasOtherActiveTrip: boolean }) {
  const { t } = useTranslation();
  const [blockedStartCount, setBlockedStartCount] = useState(0);
  const { order, state, cancellation } = trip;
  const signWish =
    state === 'en_route' || state === 'arrived' ? findWish(order.wishes, 'sign_meet') : undefined;
  useSeenReport(trip);

  const footer = (
    <>
      <QueueStatus tripId={trip.id} />
      <NextAction
        trip={trip}
        hasOtherActiveTrip={hasOtherActiveTrip}
        onChecklistRequired={() => setBlockedStartCount(blockedStartCount + 1)}
      />
    </>
  );

  return (
    <Screen header={<TripHeader trip={trip} />} footer={footer}>
      <ScrollAnchor key={state} style={styles.topAnchor} />
      <RefusalBanners />
      {isTripActive(state) && <LocationWarning />}
      <TripAlerts trip={trip} />
      {cancellation && (
        <Card tone="danger" padded={false}>
          <EmptyState
            icon="close-circle"
            tone="danger"
            title={t('driver.cancelled.title')}
            message={t(
              `driver.cancelled.${cancellation.actorRole === 'dispatcher' ? 'byDispatcher' : 'byBooker'}`,
            )}
          />
        </Card>
      )}
      {state === 'done' && <CollectCard trip={trip} />}
      {state === 'arrived' && <DriverWaiting trip={trip} />}
      {isTripOpen(state) && <NextStopCard trip={trip} />}
      {signWish && (
        <SignButton text={signWish.signText || (order.rider ?? order.booker)?.name || t('common.appName')} />
      )}
      {/* Calls and chat matter most on the road, and the checklist before it. */}
      {isTripActive(state) && <TripContacts trip={trip} />}
      {isTripOpen(state) && (
        <SubmitCountContext value={blockedStartCount}>
          <TripNotes order={order} />
          {/* An edit clears the ticks made so far. */}
          <DriverWishes
            key={order.wishes.map(({ id }) => id).join()}
            trip={trip}
            hasError={blockedStartCount > 0}
          />
        </SubmitCountContext>
      )}
      {(state === 'assigned' || state === 'done') && <TripContacts trip={trip} />}
      <TripFacts trip={trip} />
    </Screen>
  );
}

export function DriverTripScreen({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { query, trips = [] } = useDriverTrips();
  const trip = trips.find(({ id }) => id === tripId);
  const hasOtherActiveTrip = trips.some(({ id, state }) => id !== tripId && isTripActive(state));
  if (trip) return <AssignedTrip key={trip.id} trip={trip} hasOtherActiveTrip={hasOtherActiveTrip} />;

  const action = { label: t('driver.backToTrips'), onPress: () => navigateBack('/driver') };
  return (
    <Screen header={<Header title={t('driver.trip')} backTo="/driver" />}>
      <RefusalBanners />
      <QueryState query={query}>
        {() =>
          query.isFetching ? (
            <LoadingList />
          ) : (
            <EmptyState
              icon="swap-horizontal"
              title={t('driver.unavailable.title')}
              message={t('driver.unavailable.message')}
              action={action}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topAnchor: { height: 0 },
});
