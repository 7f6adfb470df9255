import type { WishRequest } from './contracts/wish';
import type { ServiceClass } from './enums';
import { countWishUnits } from './wishes';

interface ClassCapacity {
  seats: number;
  bags: number;
  childSeats: number;
}

export const CLASS_CAPACITIES: Record<ServiceClass, ClassCapacity> = {
  comfort_plus: { seats: 4, bags: 3, childSeats: 2 },
  minivan: { seats: 7, bags: 8, childSeats: 3 },
  business: { seats: 4, bags: 3, childSeats: 2 },
  vip: { seats: 3, bags: 2, childSeats: 2 },
  delivery: { seats: 0, bags: 8, childSeats: 0 },
};

/** Names what `serviceClass` has too little room for. A Minivan holds every valid set of wishes. */
export function findCapacityOverflow(
  serviceClass: ServiceClass,
  wishes: readonly WishRequest[],
): 'bags' | 'childSeats' | null {
  const capacity = CLASS_CAPACITIES[serviceClass];
  if (countWishUnits(wishes, 'child_seat') > capacity.childSeats) return 'childSeats';
  if (countWishUnits(wishes, 'luggage') > capacity.bags) return 'bags';
  return null;
}
