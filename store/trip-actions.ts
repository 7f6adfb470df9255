import type { ApiErrorCode } from '@/lib/api-error';
import type { QueuedTripAction } from '@/lib/trip-actions';
import { createAccountStore } from './persisted-store';
import { createQueueStore } from './queue-store';

/** The driver's taps that the server has not accepted yet. */
export const useTripActionQueue = createQueueStore<QueuedTripAction>('trip-actions');

export interface TripActionRefusal {
  orderNumber: number;
  code: ApiErrorCode;
}

/** The latest refusal of each order, until the driver dismisses it. */
export const useTripActionRefusals = createAccountStore<{ refusals: TripActionRefusal[] }>(
  'trip-action-refusals',
  () => ({ refusals: [] }),
);

export function dismissRefusal(orderNumber: number): void {
  useTripActionRefusals.setState(({ refusals }) => ({
    refusals: refusals.filter((refusal) => refusal.orderNumber !== orderNumber),
  }));
}

export function addRefusal(refusal: TripActionRefusal): void {
  dismissRefusal(refusal.orderNumber);
  useTripActionRefusals.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
}
