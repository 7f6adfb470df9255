import type { Selectable } from 'kysely';
import type { DriverEquipment } from '@/domain/contracts/fleet';
import type { Trip } from '@/domain/contracts/order';
import type { OrderEventDetails, OrderEventType } from '@/domain/contracts/order-event';
import type { Contact } from '@/domain/contracts/primitives';
import type { Language, Role } from '@/domain/enums';
import { canAmendOrder } from '@/domain/order-state';
import { findWish } from '@/domain/wishes';
import type { Database } from '@/server/db/schema';

export interface Person extends Contact {
  id: string;
  language: Language;
}

export interface TripDriver extends Person, DriverEquipment {
  rating: number | null;
}

export interface TripRecord extends Selectable<Database['trips']>, Pick<Trip, 'nanny' | 'feedback'> {
  driver: TripDriver | null;
}

/** An order with everything that its views and rules read. */
export interface OrderRecord extends Omit<
  Selectable<Database['orders']>,
  'idempotencyKey' | 'requestHash' | 'pickupAt'
> {
  /** Null after account deletion. */
  passenger: Person | null;
  /** `isAvailable` is false once the company is inactive or the passenger has left it. */
  company: { name: string; isAvailable: boolean } | null;
  permanentDriverId: string | null;
  trips: TripRecord[];
}

/** Who makes a change. Null is the server itself, as in auto-assign. */
export type Actor = { id: string; role: Role } | null;

export interface NewOrderEvent {
  type: OrderEventType;
  tripId: string | null;
  details: OrderEventDetails;
  /** Earlier than the request for a tap that the driver's phone queued offline. */
  createdAt: string;
}

/** The input of notices and realtime updates. `order` is the state after the change. */
export interface OrderChange {
  order: OrderRecord;
  actor: Actor;
  events: NewOrderEvent[];
}

export function getRequestedDriverId(order: OrderRecord): string | null {
  return order.permanentDriverId ?? findWish(order.wishes, 'preferred_driver')?.driverId ?? null;
}

/** A ride that has set off finishes on the company's account, so only a booked order is affected. */
export function isPaymentUnavailable(order: OrderRecord): boolean {
  return order.company !== null && !order.company.isAvailable && canAmendOrder(order.trips);
}

/** The token is the order number, which is indexed, followed by a random secret. */
export function getTrackingUrl(
  publicUrl: string,
  order: Pick<OrderRecord, 'number' | 'trackingSecret'>,
): string | null {
  return order.trackingSecret === null ? null : `${publicUrl}/track/${order.number}-${order.trackingSecret}`;
}
