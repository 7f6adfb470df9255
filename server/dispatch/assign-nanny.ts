import type { StaffMember } from '@/domain/contracts/fleet';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { planTripPeriod } from '@/domain/schedule';
import { findWish } from '@/domain/wishes';
import type { Transaction } from '@/server/db/transaction';
import type { OrderRecord, TripRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';
import { assertTripAssignable } from './assign-driver';
import { assertAssigneeFree, setPlannedPeriod } from './bookings';

/** A nanny shares the period of the trip's driver, if it has one. */
export function getNannyPeriod(order: OrderRecord, trip: TripRecord, now: Date) {
  if (trip.driverId && trip.plannedStart && trip.plannedEnd)
    return { start: new Date(trip.plannedStart), end: new Date(trip.plannedEnd) };
  return planTripPeriod(order, now);
}

/** The lock serializes the nanny's assignments with each other and with blocking. */
export async function lockAssignableNanny(tx: Transaction, nannyId: string): Promise<StaffMember> {
  const nanny = await tx.db
    .selectFrom('nannies')
    .selectAll()
    .where('id', '=', nannyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Nanny'));
  if (nanny.isBlocked) throw new DomainError('nanny_blocked', `Nanny ${nannyId} is blocked`);
  return nanny;
}

export async function assignNanny(
  { tx, order, now, addEvent }: OrderEdit,
  trip: TripRecord,
  nannyId: string,
): Promise<void> {
  assertTripAssignable(trip);
  if (!findWish(order.wishes, 'nanny'))
    throw new DomainError('invalid_state', `Order ${order.number} has no nanny wish`);
  if (trip.nannyId === nannyId) return;

  const { id, name, phone } = await lockAssignableNanny(tx, nannyId);
  const period = getNannyPeriod(order, trip, now);
  await assertAssigneeFree({ tx, now }, { column: 'nannyId', id }, trip.id, period);

  setPlannedPeriod(trip, period);
  trip.nannyId = id;
  trip.nanny = { id, name, phone };
  addEvent('nanny_assigned', { tripId: trip.id, details: { nannyName: name } });
}

export function removeNanny(edit: OrderEdit, trip: TripRecord): void {
  if (!trip.nanny) return;
  edit.addEvent('nanny_removed', { tripId: trip.id, details: { nannyName: trip.nanny.name } });
  trip.nannyId = null;
  trip.nanny = null;
}
