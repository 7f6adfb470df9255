import type { Tone } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import type { TripState } from '@/domain/enums';
import { isBeforeBoarding } from '@/domain/trip-state';
import { getChecklistWishes } from '@/domain/wishes';

export const DRIVER_STATE_TONES: Record<TripState, Tone> = {
  searching: 'neutral',
  assigned: 'info',
  en_route: 'success',
  arrived: 'gold',
  on_trip: 'success',
  done: 'neutral',
  cancelled: 'danger',
};

/** Selects the wording: a delivery's screens speak of a parcel. */
export function getWordingKey({ order }: DriverTrip): 'parcel' | 'passenger' {
  return order.class === 'delivery' ? 'parcel' : 'passenger';
}

export function getNextStop({ state, order }: DriverTrip) {
  return isBeforeBoarding(state) ? order.originPlace : order.destPlace;
}

export function listUnconfirmedWishIds({ state, order, confirmedWishIds }: DriverTrip): string[] {
  if (!isBeforeBoarding(state)) return [];
  return getChecklistWishes(order.wishes)
    .map(({ id }) => id)
    .filter((id) => !confirmedWishIds.includes(id));
}
