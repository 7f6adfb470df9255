import type { Order } from '@/domain/contracts/order';
import type { DeliveryDetails } from '@/domain/contracts/order-request';
import type { Place } from '@/domain/contracts/place';
import type { Contact } from '@/domain/contracts/primitives';
import type { WishRequest } from '@/domain/contracts/wish';
import type { ServiceClass } from '@/domain/enums';

/** The last request sent for a draft, whose outcome may be unknown. */
export interface OrderAttempt {
  idempotencyKey: string;
  /** The serialized request without its price. */
  content: string;
  sentAt: string;
}

/** The builder's input as typed. It keeps values that the current class does not use. */
export interface OrderDraft {
  origin: Place | null;
  destination: Place | null;
  serviceClass: ServiceClass;
  /** Null for an immediate order. */
  scheduledAt: string | null;
  carCount: number;
  wishes: WishRequest[];
  /** Null selects the default payment method. */
  paymentMethodId: string | null;
  costCenter: string;
  note: string;
  transferNumber: string;
  delivery: DeliveryDetails;
  rider: Contact | null;
  lastAttempt: OrderAttempt | null;
}

export function createOrderDraft(): OrderDraft {
  return {
    origin: null,
    destination: null,
    serviceClass: 'comfort_plus',
    scheduledAt: null,
    carCount: 1,
    wishes: [],
    paymentMethodId: null,
    costCenter: '',
    note: '',
    transferNumber: '',
    delivery: { recipientName: '', recipientPhone: '', cargo: '' },
    rider: null,
    lastAttempt: null,
  };
}

/** Copies an order without its time and flight. A return trip also drops what belongs to one direction. */
export function createDraftFromOrder(order: Order, { isReturn }: { isReturn: boolean }): OrderDraft {
  const draft = {
    ...createOrderDraft(),
    serviceClass: order.class,
    carCount: order.carCount,
    paymentMethodId: order.paymentMethodId,
    costCenter: order.costCenter ?? '',
    rider: order.rider,
  };
  if (isReturn) {
    return {
      ...draft,
      origin: order.destPlace,
      destination: order.originPlace,
      wishes: getReturnWishes(order.wishes),
    };
  }
  return {
    ...draft,
    origin: order.originPlace,
    destination: order.destPlace,
    wishes: order.wishes,
    note: order.note,
    delivery: order.delivery ?? draft.delivery,
  };
}

/** The sign belongs to the old pickup, and the adult who meets the child to the old destination. */
export function getReturnWishes(wishes: readonly WishRequest[]): WishRequest[] {
  return wishes
    .filter((wish) => wish.code !== 'sign_meet')
    .map((wish) => (wish.code === 'nanny' ? { code: wish.code, children: wish.children } : wish));
}
