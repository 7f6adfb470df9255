import type { TFunction } from 'i18next';
import type { Order, Trip } from '@/domain/contracts/order';
import type { Place } from '@/domain/contracts/place';
import type { Wish } from '@/domain/contracts/wish';
import { joinDetails } from '@/lib/text';

/** The label, unless it says too little: a passenger's own, such as "Home", or a street in another city. */
export function describePlace({ label, address, inServiceArea }: Place): string {
  return inServiceArea && address.toLowerCase().includes(label.toLowerCase())
    ? label
    : address.replace(/^Москва, /, '');
}

export function describeClass(t: TFunction, order: Pick<Order, 'class' | 'carCount'>): string {
  return joinDetails([
    t(`catalog.class.${order.class}`),
    order.carCount > 1 && t('dispatch.order.carCount', { count: order.carCount }),
  ]);
}

export function describeTrip(t: TFunction, { number, carCount }: Order, { carNumber }: Trip): string {
  return carCount > 1
    ? t('dispatch.trip.subject', { number, carNumber, carCount })
    : t('dispatch.order.title', { number });
}

function describeUnmetWish(t: TFunction, wish: Wish): string {
  switch (wish.code) {
    case 'child_seat':
      return t('dispatch.lacks.child_seat', { category: wish.seatCategory });
    case 'luggage':
    case 'pet':
    case 'elderly_help':
      return t(`dispatch.lacks.${wish.code}`);
    default:
      return t(`catalog.wish.${wish.code}`);
  }
}

/** Says what a car lacks for each of the order's wishes in `unmetWishIds`. */
export function describeUnmetWishes(t: TFunction, order: Order, unmetWishIds: readonly string[]) {
  return order.wishes
    .filter((wish) => unmetWishIds.includes(wish.id))
    .map((wish) => ({ id: wish.id, name: t(`catalog.wish.${wish.code}`), text: describeUnmetWish(t, wish) }));
}
