import { toMapCar } from '@/components/map/map-cars';
import type { MapPadding } from '@/components/map/map-props';
import { RideMap } from '@/components/map/RideMap';
import type { TrackedOrder } from '@/domain/contracts/tracking';
import type { Coordinates } from '@/domain/geometry';
import { getOrderStatus } from '@/lib/order-status';
import type { TripSelection } from './CarList';

interface OrderMapProps extends TripSelection {
  order: TrackedOrder;
  padding: Partial<MapPadding>;
}

/** Each car with the point that it is driving to. */
function getFocusPoints(order: TrackedOrder, trips: TrackedOrder['trips']): Coordinates[] {
  return trips.flatMap((trip) => {
    const car = toMapCar(trip);
    return car ? [car, trip.state === 'on_trip' ? order.destPlace : order.originPlace] : [];
  });
}

export function OrderMap({ order, selectedTripId, onSelectTrip, padding }: OrderMapProps) {
  const hasSeveralCars = order.trips.length > 1;
  const cars = order.trips.flatMap((trip) => {
    const car = toMapCar(trip);
    return car ? { ...car, label: hasSeveralCars ? String(trip.carNumber) : undefined } : [];
  });
  const selectedTrip = order.trips.find((trip) => trip.id === selectedTripId && toMapCar(trip));

  return (
    <RideMap
      pickup={order.originPlace}
      destination={order.destPlace}
      routePath={order.routePath}
      cars={cars}
      selectedCarId={selectedTripId}
      onSelectCar={hasSeveralCars ? onSelectTrip : undefined}
      focus={getFocusPoints(order, selectedTrip ? [selectedTrip] : order.trips)}
      focusKey={`${getOrderStatus(order)} ${selectedTripId}`}
      padding={padding}
    />
  );
}
