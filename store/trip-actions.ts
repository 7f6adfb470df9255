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

/** Refused taps that the driver has not been told about yet, oldest first. */
export const useTripActionRefusals = createAccountStore<{ refusals: TripActionRefusal[] }>(
  'trip-action-refusals',
  () => ({ refusals: [] }),
);

export function addRefusal(refusal: TripActionRefusal): void {
  useTripActionRefusals.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
}

export function dismissFirstRefusal(): void {
  useTripActionRefusals.setState(({ refusals }) => ({ refusals: refusals.slice(1) }));
}
