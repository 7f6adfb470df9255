import { randomUUID } from 'node:crypto';
import type { Wish, WishRequest } from '@/domain/contracts/wish';
import { createValidationError, DomainError } from '@/domain/errors';
import { repriceForWishes } from '@/domain/fare';
import { canEditWishes, getReviewReasonsAfterEdit } from '@/domain/order-state';
import { isTripOpen } from '@/domain/trip-state';
import { findWish, findWishesError, isSameWish } from '@/domain/wishes';
import { removeNanny } from '@/server/dispatch/assign-nanny';
import { resolvePreferredDriver } from './passenger-history';
import type { OrderEdit } from './update-order';

/** Reuses the stored wish for each unchanged request, so that the driver's confirmation of it still holds. */
async function resolveWishes({ tx, order }: OrderEdit, requests: WishRequest[]): Promise<Wish[]> {
  const storedPreference = findWish(order.wishes, 'preferred_driver');
  const requestedPreference = findWish(requests, 'preferred_driver');
  // An unchanged preference is not validated again: its driver may have been blocked since.
  const resolvedRequests =
    storedPreference?.driverId && storedPreference.driverId === requestedPreference?.driverId
      ? requests.map((request) => (request === requestedPreference ? storedPreference : request))
      : await resolvePreferredDriver(tx, order.profileId, requests);

  return resolvedRequests.map(
    (request) =>
      order.wishes.find((wish) => isSameWish(wish, request)) ?? {
        ...request,
        id: randomUUID(),
        orderId: order.id,
      },
  );
}

export async function editWishes(edit: OrderEdit, requests: WishRequest[]): Promise<void> {
  const { order } = edit;
  if (!canEditWishes(order.trips)) {
    throw new DomainError(
      'wishes_locked',
      `Order ${order.number} is finished or one of its cars has arrived`,
    );
  }
  const wishesError = findWishesError(order.class, requests);
  if (wishesError) throw createValidationError({ wishes: wishesError });

  const wishes = await resolveWishes(edit, requests);
  const isUnchanged =
    wishes.length === order.wishes.length && wishes.every((wish) => order.wishes.includes(wish));
  if (isUnchanged) return;

  const previousEstimate = order.estimate;
  order.estimate = repriceForWishes(order, wishes);
  order.reviewReasons = getReviewReasonsAfterEdit(order, wishes);
  order.wishes = wishes;

  const isCurrentWishId = (wishId: string) => wishes.some((wish) => wish.id === wishId);
  for (const trip of order.trips.filter(({ state }) => isTripOpen(state))) {
    trip.seenAt = null;
    if (!findWish(wishes, 'nanny')) removeNanny(edit, trip);
    trip.confirmedWishIds = trip.confirmedWishIds.filter(isCurrentWishId);
    trip.overriddenWishIds = trip.overriddenWishIds.filter(isCurrentWishId);
  }
  edit.addEvent('wishes_changed', { details: { previousEstimate, estimate: order.estimate } });
}
