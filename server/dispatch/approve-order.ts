import type { WishSurcharges } from '@/domain/contracts/tariffs';
import type { WishRequest } from '@/domain/contracts/wish';
import { createValidationError, DomainError } from '@/domain/errors';
import { sumWishSurcharges } from '@/domain/fare';
import { isOrderOpen } from '@/domain/order-state';
import { assertOrderAmendable } from '@/server/orders/order-payment';
import type { OrderRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';

/** A lower price would become negative when the passenger removes the wishes. */
export function assertPriceCoversSurcharges(
  price: number,
  wishes: readonly WishRequest[],
  surcharges: WishSurcharges,
): void {
  if (price < sumWishSurcharges(wishes, surcharges))
    throw createValidationError({ price: 'price_below_surcharges' });
}

export function setApprovedPrice(order: OrderRecord, price: number): void {
  if (price !== order.estimate) assertOrderAmendable(order);
  assertPriceCoversSurcharges(price, order.wishes, order.tariff.wishSurcharges);
  order.estimate = price;
  order.isPriceApproved = true;
}

/** Approves an order in needs_dispatch, or the wishes that were added to a confirmed one. */
export function approveOrder({ order, addEvent }: OrderEdit, price: number | null): void {
  const needsReview =
    order.state === 'needs_dispatch' || (isOrderOpen(order.state) && order.reviewReasons.length > 0);
  if (!needsReview) throw new DomainError('invalid_state', `Order ${order.number} has nothing to approve`);

  const previousEstimate = order.estimate;
  if (price !== null || order.reviewReasons.includes('out_of_area'))
    setApprovedPrice(order, price ?? order.estimate);
  order.state = 'confirmed';
  order.reviewReasons = [];
  addEvent('approved', { details: { previousEstimate, estimate: order.estimate } });
}
