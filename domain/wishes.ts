import type { Trip } from './contracts/order';
import type { WishRequest } from './contracts/wish';
import { WISH_CODES, type ServiceClass, type WishCode } from './enums';
import type { FieldErrorCode } from './errors';
import { listUncancelledTrips } from './trip-state';

export const MAX_CHILD_SEATS = 3;
export const MAX_BAGS = 8;

const DELIVERY_WISH_CODES: readonly WishCode[] = ['luggage', 'preferred_driver'];
const CHECKLIST_WISH_CODES: readonly WishCode[] = [
  'child_seat',
  'nanny',
  'pet',
  'luggage',
  'elderly_help',
  'sign_meet',
];

export function getAvailableWishCodes(serviceClass: ServiceClass): readonly WishCode[] {
  return serviceClass === 'delivery' ? DELIVERY_WISH_CODES : WISH_CODES;
}

export function findWish<Wish extends WishRequest, Code extends WishCode>(
  wishes: readonly Wish[],
  code: Code,
) {
  return wishes.find((wish): wish is Extract<Wish, { code: Code }> => wish.code === code);
}

export function getWishQuantity(wish: WishRequest): number {
  return wish.code === 'child_seat' || wish.code === 'luggage' ? wish.quantity : 1;
}

export function countWishUnits(wishes: readonly WishRequest[], code: WishCode): number {
  return wishes.reduce((count, wish) => (wish.code === code ? count + getWishQuantity(wish) : count), 0);
}

/** Identifies a wish within its order: one per code, and one per category for child seats. */
export function getWishKey(wish: WishRequest): string {
  return wish.code === 'child_seat' ? `${wish.code}:${wish.seatCategory}` : wish.code;
}

function serializeWishContent(wish: WishRequest): string {
  const entries = Object.entries(wish).filter(
    ([key, value]) => key !== 'id' && key !== 'orderId' && value !== null && value !== undefined,
  );
  // A replacer array fixes the key order, also inside `children`.
  return JSON.stringify(Object.fromEntries(entries), [...entries.map(([key]) => key).sort(), 'name', 'age']);
}

/** Compares content, ignoring ids, key order and absent fields. */
export function isSameWish(first: WishRequest, second: WishRequest): boolean {
  return serializeWishContent(first) === serializeWishContent(second);
}

export function findWishesError(
  serviceClass: ServiceClass,
  wishes: readonly WishRequest[],
): FieldErrorCode | null {
  const availableCodes = getAvailableWishCodes(serviceClass);
  if (wishes.some((wish) => !availableCodes.includes(wish.code))) return 'wish_not_for_delivery';
  if (new Set(wishes.map(getWishKey)).size < wishes.length) return 'duplicate_wish';
  const childSeatCount = countWishUnits(wishes, 'child_seat');
  if (childSeatCount > MAX_CHILD_SEATS) return 'too_many_child_seats';
  if (childSeatCount === 0 && findWish(wishes, 'nanny')) return 'nanny_requires_child_seat';
  return null;
}

/** The wishes that the driver confirms before En route. */
export function getChecklistWishes<Wish extends WishRequest>(wishes: readonly Wish[]): Wish[] {
  return wishes.filter((wish) => CHECKLIST_WISH_CODES.includes(wish.code));
}

/** A wish applies to every car, so it counts as confirmed only when every driver has confirmed it. */
export function listConfirmedWishIds(trips: readonly Pick<Trip, 'state' | 'confirmedWishIds'>[]): string[] {
  const [firstTrip, ...otherTrips] = listUncancelledTrips(trips);
  return (firstTrip?.confirmedWishIds ?? []).filter((id) =>
    otherTrips.every((trip) => trip.confirmedWishIds.includes(id)),
  );
}

/** Also true for a trip that dispatch closed, because closing never records a handover. */
export function isHandoverDue(
  { state, handover }: Pick<Trip, 'state' | 'handover'>,
  wishes: readonly WishRequest[],
): boolean {
  const hasBoarded = state === 'on_trip' || state === 'done';
  return hasBoarded && findWish(wishes, 'nanny') !== undefined && handover?.outcome !== 'handed_over';
}
