import { toMapCar } from '@/components/map/map-cars';
import { createArc } from '@/components/map/map-geometry';
import type { MapPadding, MapRoute } from '@/components/map/map-props';
import { RideMap } from '@/components/map/RideMap';
import type { OrderTracking } from '@/domain/contracts/tracking';
import type { TripState } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import { getOrderStatus } from '@/lib/order-status';
import type { TripSelection } from './CarList';

interface OrderMapProps extends TripSelection {
  order: OrderTracking;
  padding: Partial<MapPadding>;
}

interface Leg {
  state: TripState;
  car: Coordinates;
  target: Coordinates;
}

/** Each car with the point that it is driving to. */
function getLegs(order: OrderTracking, trips: OrderTracking['trips']): Leg[] {
  return trips.flatMap((trip) => {
    const car = toMapCar(trip);
    return car
      ? { state: trip.state, car, target: trip.state === 'on_trip' ? order.destPlace : order.originPlace }
      : [];
  });
}

/** The line ahead of a single car. Undefined leaves the order's whole route. */
function getLegRoute(order: OrderTracking, [leg, ...otherLegs]: Leg[]): MapRoute | null | undefined {
  if (!leg || otherLegs.length > 0 || (leg.state === 'on_trip' && order.routePath)) return undefined;
  return leg.state === 'arrived' ? null : { path: createArc(leg.car, leg.target), isSchematic: true };
}

export function OrderMap({ order, selectedTripId, onSelectTrip, padding }: OrderMapProps) {
  const hasSeveralCars = order.trips.length > 1;
  const cars = order.trips.flatMap((trip) => {
    const car = toMapCar(trip);
    return car ? { ...car, label: hasSeveralCars ? String(trip.carNumber) : undefined } : [];
  });
  const selectedTrip = order.trips.find((trip) => trip.id === selectedTripId && toMapCar(trip));
  const legs = getLegs(order, selectedTrip ? [selectedTrip] : order.trips);

  return (
    <RideMap
      pickup={order.originPlace}
      destination={order.destPlace}
      routePath={order.routePath}
      route={getLegRoute(order, legs)}
      cars={cars}
      selectedCarId={selectedTripId}
      onSelectCar={hasSeveralCars ? onSelectTrip : undefined}
      focus={legs.flatMap((leg) => [leg.car, leg.target])}
      focusKey={`${getOrderStatus(order)} ${selectedTripId}`}
      padding={padding}
    />
  );
}
