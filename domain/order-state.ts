import type { WishRequest } from './contracts/wish';
import {
  FINISHED_ORDER_STATES,
  REVIEW_REASONS,
  type OrderState,
  type PaymentKind,
  type Purpose,
  type ReviewReason,
  type TripState,
} from './enums';
import { hasCarArrived, isTripActive, isTripOpen, isTripPending, listUncancelledTrips } from './trip-state';
import { findWish, isSameWish } from './wishes';

export const MAX_CAR_COUNT = 20;
export const MAX_CAR_COUNT_WITHOUT_REVIEW = 5;

type Trips = readonly { state: TripState }[];

/** Why a dispatcher must approve the order. Empty for an order that is confirmed at once. */
export function getReviewReasons(order: {
  carCount: number;
  isInServiceArea: boolean;
  wishes: readonly WishRequest[];
}): ReviewReason[] {
  const isRequiredBy: Record<ReviewReason, boolean> = {
    elderly_help: findWish(order.wishes, 'elderly_help') !== undefined,
    out_of_area: !order.isInServiceArea,
    many_cars: order.carCount > MAX_CAR_COUNT_WITHOUT_REVIEW,
    preferred_driver: findWish(order.wishes, 'preferred_driver') !== undefined,
  };
  return REVIEW_REASONS.filter((reason) => isRequiredBy[reason]);
}

/** A reviewed wish that is added or changed needs review again. One that is removed no longer does. */
export function getReviewReasonsAfterEdit(
  order: { reviewReasons: readonly ReviewReason[]; wishes: readonly WishRequest[] },
  newWishes: readonly WishRequest[],
): ReviewReason[] {
  const getWishReasons = (wishes: readonly WishRequest[]) =>
    getReviewReasons({ carCount: 1, isInServiceArea: true, wishes });
  const addedWishes = newWishes.filter((wish) => !order.wishes.some((other) => isSameWish(wish, other)));
  const removedWishes = order.wishes.filter((wish) => !newWishes.some((other) => isSameWish(wish, other)));
  const keptReasons = order.reviewReasons.filter((reason) => !getWishReasons(removedWishes).includes(reason));
  return REVIEW_REASONS.filter(
    (reason) => keptReasons.includes(reason) || getWishReasons(addedWishes).includes(reason),
  );
}

export function deriveOrderState(trips: Trips, isAwaitingApproval: boolean): OrderState {
  if (trips.length === 0) return 'new';
  if (!trips.some((trip) => isTripOpen(trip.state))) {
    return trips.some((trip) => trip.state === 'done') ? 'completed' : 'cancelled';
  }
  if (trips.some((trip) => isTripActive(trip.state))) return 'in_progress';
  return isAwaitingApproval ? 'needs_dispatch' : 'confirmed';
}

export function isOrderOpen(state: OrderState): boolean {
  return !FINISHED_ORDER_STATES.includes(state);
}

export function canEditWishes(trips: Trips): boolean {
  return trips.some((trip) => isTripOpen(trip.state)) && !trips.some((trip) => hasCarArrived(trip.state));
}

/** Time, addresses, price and payment may change until the first car sets off. */
export function canAmendOrder(trips: Trips): boolean {
  const remainingTrips = listUncancelledTrips(trips);
  return remainingTrips.length > 0 && remainingTrips.every((trip) => isTripPending(trip.state));
}

export function getPurpose(paymentKind: PaymentKind): Purpose {
  return paymentKind === 'corporate' ? 'business' : 'personal';
}
