import { ChatButton } from '@/components/chat/ChatButton';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { TripRating } from '@/components/trips/TripRating';
import type { Order, Trip } from '@/domain/contracts/order';
import { isTripOpen } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';
import { CancelButton } from './CancelButton';
import { CarList, type TripSelection } from './CarList';
import { DriverDetails } from './DriverDetails';
import { NannyStatus } from './NannyStatus';
import { TripTimeline } from './TripTimeline';
import { WaitingMeter } from './WaitingMeter';

interface TripProps {
  order: Order;
  trip: Trip;
}

function hasNannyStatus({ order, trip }: TripProps): boolean {
  return trip.nanny !== null || (isTripOpen(trip.state) && findWish(order.wishes, 'nanny') !== undefined);
}

function TripWaiting({ order, trip }: TripProps) {
  if (trip.state !== 'arrived' || !trip.waitingStartedAt) return null;
  return <WaitingMeter tariff={order.tariff} startedAt={trip.waitingStartedAt} />;
}

function TripStaff({ order, trip }: TripProps) {
  return (
    <>
      <DriverDetails trip={trip} serviceClass={order.class} action={<ChatButton tripId={trip.id} />} />
      {hasNannyStatus({ order, trip }) && <NannyStatus trip={trip} />}
    </>
  );
}

/** The order's only car, or an expandable card for each of its cars. */
export function OrderCars({ order, ...selection }: TripSelection & { order: Order }) {
  const [firstTrip, ...otherTrips] = order.trips;

  if (otherTrips.length > 0) {
    return (
      <CarList
        order={order}
        {...selection}
        renderDetails={(trip) => (
          <>
            {trip.state === 'done' && <TripRating order={order} trip={trip} />}
            <TripStaff order={order} trip={trip} />
            <TripWaiting order={order} trip={trip} />
            {trip.driver && <Divider />}
            {trip.driver && <TripTimeline order={order} trip={trip} />}
            <CancelButton order={order} trip={trip} />
          </>
        )}
      />
    );
  }

  if (!firstTrip || firstTrip.state === 'cancelled') return null;
  const tripProps = { order, trip: firstTrip };
  return (
    <>
      {(firstTrip.driver || hasNannyStatus(tripProps)) && (
        <Card>
          <TripStaff {...tripProps} />
        </Card>
      )}
      <TripWaiting {...tripProps} />
    </>
  );
}
