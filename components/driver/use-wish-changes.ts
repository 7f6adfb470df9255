import type { DriverTrip } from '@/domain/contracts/driver';
import { isTripOpen } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';
import { useAcknowledgedWishes } from '@/store/acknowledged-wishes';

/** What the passenger has edited since the driver acknowledged the wishes. An edited wish has a new id. */
export function useWishChanges({ id: tripId, state, order: { wishes } }: DriverTrip) {
  const storedWishes = useAcknowledgedWishes(({ wishesByTripId }) => wishesByTripId[tripId]);
  const knownWishes = storedWishes && isTripOpen(state) ? storedWishes : wishes;
  const newWishIds = wishes.map(({ id }) => id).filter((id) => !knownWishes.some((wish) => wish.id === id));
  const removedCodes = [...new Set(knownWishes.map(({ code }) => code))].filter(
    (code) => !findWish(wishes, code),
  );
  return { newWishIds, removedCodes, hasChanges: newWishIds.length + removedCodes.length > 0 };
}
