import { isDeepStrictEqual } from 'node:util';
import { DomainError } from '@/domain/errors';
import { isConstraintViolation } from '@/server/db/connection';
import { toNullableJson } from '@/server/db/tables/columns';
import type { Transaction } from '@/server/db/transaction';
import type { OrderChange, OrderRecord, TripRecord } from './order-record';

function toOrderColumns(order: OrderRecord) {
  return {
    state: order.state,
    reviewReasons: order.reviewReasons,
    originPlace: JSON.stringify(order.originPlace),
    destPlace: JSON.stringify(order.destPlace),
    scheduledAt: order.scheduledAt,
    paymentMethodId: order.paymentMethodId,
    paymentKind: order.paymentKind,
    cardLast4: order.cardLast4,
    companyId: order.companyId,
    purpose: order.purpose,
    costCenter: order.costCenter,
    wishes: JSON.stringify(order.wishes),
    km: order.km,
    minutes: order.minutes,
    routeSource: order.routeSource,
    routePath: toNullableJson(order.routePath),
    tariff: JSON.stringify(order.tariff),
    estimate: order.estimate,
    isPriceApproved: order.isPriceApproved,
    total: order.total,
  };
}

function toTripColumns(trip: TripRecord) {
  const { id, orderId, carNumber, driver, nanny, feedback, ...columns } = trip;
  return {
    ...columns,
    handover: toNullableJson(trip.handover),
    cancellation: toNullableJson(trip.cancellation),
    receipt: toNullableJson(trip.receipt),
  };
}

async function saveTrip(tx: Transaction, trip: TripRecord): Promise<void> {
  try {
    await tx.db.updateTable('trips').set(toTripColumns(trip)).where('id', '=', trip.id).execute();
  } catch (error) {
    if (isConstraintViolation(error, 'trips_one_active_per_driver')) {
      throw new DomainError('driver_has_active_trip', `Driver ${trip.driverId} has another active trip`);
    }
    if (isConstraintViolation(error, 'trips_one_active_per_nanny')) {
      throw new DomainError('nanny_busy', `Nanny ${trip.nannyId} has another active trip`);
    }
    if (isConstraintViolation(error, 'trips_driver_overlap')) {
      throw new DomainError('driver_busy', `Driver ${trip.driverId} has an overlapping booking`);
    }
    if (isConstraintViolation(error, 'trips_nanny_overlap')) {
      throw new DomainError('nanny_busy', `Nanny ${trip.nannyId} has an overlapping booking`);
    }
    throw error;
  }
}

/** Writes the rows that differ from `storedOrder`, and the events. */
export async function saveOrderChange(
  tx: Transaction,
  storedOrder: OrderRecord,
  { order, actor, events }: OrderChange,
  now: Date,
): Promise<void> {
  const orderColumns = toOrderColumns(order);
  if (!isDeepStrictEqual(orderColumns, toOrderColumns(storedOrder))) {
    await tx.db.updateTable('orders').set(orderColumns).where('id', '=', order.id).execute();
  }

  for (const [index, trip] of order.trips.entries()) {
    if (isDeepStrictEqual(trip, storedOrder.trips[index])) continue;
    trip.updatedAt = now.toISOString();
    await saveTrip(tx, trip);
  }

  const eventRows = events.map((event) => ({
    ...event,
    orderId: order.id,
    actorId: actor?.id ?? null,
    actorRole: actor?.role ?? null,
    details: JSON.stringify(event.details),
  }));
  await tx.db.insertInto('orderEvents').values(eventRows).execute();
}
