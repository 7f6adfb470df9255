import type { Wish } from '@/domain/contracts/wish';
import { createAccountStore } from './persisted-store';

const MAX_TRIP_COUNT = 100;

type WishIdentity = Pick<Wish, 'id' | 'code'>;

/** The wishes of each trip as the driver last acknowledged them. A difference is an edit to point out. */
export const useAcknowledgedWishes = createAccountStore<{ wishesByTripId: Record<string, WishIdentity[]> }>(
  'acknowledged-wishes',
  () => ({ wishesByTripId: {} }),
);

export function acknowledgeWishes(tripId: string, wishes: readonly Wish[]): void {
  useAcknowledgedWishes.setState(({ wishesByTripId }) => ({
    wishesByTripId: {
      ...Object.fromEntries(Object.entries(wishesByTripId).slice(-MAX_TRIP_COUNT)),
      [tripId]: wishes.map(({ id, code }) => ({ id, code })),
    },
  }));
}
