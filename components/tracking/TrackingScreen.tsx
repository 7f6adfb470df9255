import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { Header } from '@/components/core/Header';
import { Logo } from '@/components/core/Logo';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { LoadingList } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import { LanguageSwitch } from '@/components/support/LanguageSwitch';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { colors } from '@/constants/theme';
import type { OrderTracking } from '@/domain/contracts/tracking';
import { useOrderTracking } from '@/hooks/tracking';
import { CarList, type TripSelection } from './CarList';
import { DriverDetails } from './DriverDetails';
import { RideLayout } from './RideLayout';
import type { TrackedTrip } from './use-status-message';

function TrackedCars({ order, ...selection }: TripSelection & { order: OrderTracking }) {
  const [firstTrip, ...otherTrips] = order.trips;
  const renderDetails = (trip: TrackedTrip) => <DriverDetails trip={trip} serviceClass={order.class} />;
  if (otherTrips.length > 0) return <CarList order={order} {...selection} renderDetails={renderDetails} />;
  return firstTrip?.driver && firstTrip.state !== 'cancelled' ? (
    <Card>{renderDetails(firstTrip)}</Card>
  ) : null;
}

/** The page behind a tracking link, for a rider or a recipient with no account. */
export function TrackingScreen({ token }: { token: string }) {
  const { t } = useTranslation();
  const query = useOrderTracking(token);
  const order = query.data;

  if (!order) {
    return (
      <Screen
        header={<Header title={t('common.appName')} actions={<LanguageSwitch compact />} />}
        footer={<CallDispatcherButton />}
      >
        <QueryState query={query} skeleton={<LoadingList height={180} />}>
          {() => (
            <EmptyState
              icon="link"
              title={t('tracking.link.expiredTitle')}
              message={t('tracking.link.expired')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  return (
    <RideLayout
      key={token}
      order={order}
      leading={<Logo size={44} />}
      actions={<CallDispatcherButton variant="floating" />}
    >
      {(selection) => (
        <>
          <TrackedCars order={order} {...selection} />
          <Section title={t('tracking.route')}>
            <Card>
              <RouteSummary origin={order.originPlace} destination={order.destPlace} />
            </Card>
          </Section>
          <LanguageSwitch />
          <Text variant="caption" color={colors.inkMuted} align="center">
            {t('tracking.link.note')}
          </Text>
        </>
      )}
    </RideLayout>
  );
}
