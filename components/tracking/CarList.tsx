import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { ServiceClass } from '@/domain/enums';
import { getOrderStatus, type StatusOrder } from '@/lib/order-status';
import { CarCard } from './CarCard';
import type { TrackedTrip } from './use-status-message';

export interface TripSelection {
  selectedTripId: string | null;
  onSelectTrip: (tripId: string | null) => void;
}

interface CarListProps<Trip> extends TripSelection {
  order: Omit<StatusOrder, 'trips'> & { class: ServiceClass; trips: readonly Trip[] };
  renderDetails: (trip: Trip) => ReactNode;
}

export function CarList<Trip extends TrackedTrip>({
  order,
  selectedTripId,
  onSelectTrip,
  renderDetails,
}: CarListProps<Trip>) {
  const { t } = useTranslation();
  return (
    <Section title={t('tracking.cars')}>
      {order.trips.map((trip) => (
        <CarCard
          key={trip.id}
          trip={trip}
          status={trip.state === 'searching' ? getOrderStatus({ ...order, trips: [trip] }) : trip.state}
          serviceClass={order.class}
          isExpanded={trip.id === selectedTripId}
          onToggle={() => onSelectTrip(trip.id === selectedTripId ? null : trip.id)}
        >
          {trip.state === 'searching' && <Text color={colors.inkSecondary}>{t('tracking.noDriverYet')}</Text>}
          {trip.state === 'cancelled' ? (
            <Text color={colors.inkSecondary}>
              {t(`tracking.cancelReason.${trip.cancellation?.reason ?? 'unknown'}`)}
            </Text>
          ) : (
            renderDetails(trip)
          )}
        </CarCard>
      ))}
    </Section>
  );
}
