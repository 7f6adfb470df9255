import type { AssignRequest } from '@/domain/contracts/dispatch';
import type { OrderEventDetails } from '@/domain/contracts/order-event';
import { findUnresolvedWishes } from '@/domain/dispatch-alerts';
import { DomainError } from '@/domain/errors';
import { planTripPeriod } from '@/domain/schedule';
import { isBeforeBoarding } from '@/domain/trip-state';
import { lockAssignableDriver } from '@/server/fleet/load-drivers';
import { getRequestedDriverId, type OrderRecord, type TripRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';
import { assertAssigneeFree, setPlannedPeriod } from './bookings';

type Assignment = AssignRequest & Pick<OrderEventDetails, 'isRouteAssignment'>;

export function assertOrderApproved(order: OrderRecord): void {
  if (order.state === 'needs_dispatch')
    throw new DomainError('order_not_approved', `Order ${order.number} awaits approval`);
}

export function assertTripAssignable(trip: TripRecord): void {
  if (!isBeforeBoarding(trip.state))
    throw new DomainError('invalid_state', `A trip in state ${trip.state} cannot be assigned`);
}

/** The next driver inherits none of the previous one's confirmations, progress or waiting time. */
function resetAssignment(trip: TripRecord): void {
  const unassignedFields: Partial<TripRecord> = {
    state: 'searching',
    driverId: null,
    driver: null,
    car: null,
    plate: null,
    confirmedWishIds: [],
    overriddenWishIds: [],
    unfilledReason: null,
    assignedAt: null,
    seenAt: null,
    enRouteAt: null,
    arrivedAt: null,
    waitingStartedAt: null,
  };
  Object.assign(trip, unassignedFields);
}

function getPreviousDriverDetails({ driver }: TripRecord) {
  return driver ? { previousDriverId: driver.id, previousDriverName: driver.name } : {};
}

function overrideUnmetWishes(edit: OrderEdit, trip: TripRecord, wishIds: string[] = []): void {
  const overriddenWishes = findUnresolvedWishes(trip, edit.order.wishes).filter((wish) =>
    wishIds.includes(wish.id),
  );
  if (overriddenWishes.length === 0) return;
  trip.overriddenWishIds.push(...overriddenWishes.map((wish) => wish.id));
  edit.addEvent('equipment_overridden', { tripId: trip.id });
}

async function changeDriver(
  { tx, order, now, addEvent }: OrderEdit,
  trip: TripRecord,
  request: Assignment,
): Promise<void> {
  if ((request.replaces ?? null) !== trip.driverId) {
    const message = `replaces is ${request.replaces ?? 'absent'}, but the trip's driver is ${trip.driverId}`;
    throw new DomainError(
      'assignment_changed',
      message,
      undefined,
      trip.driver ? { driverName: trip.driver.name } : undefined,
    );
  }
  const driver = await lockAssignableDriver(tx, request.driverId);
  const period = planTripPeriod(order, now);
  await assertAssigneeFree({ tx, now }, { column: 'driverId', id: driver.id }, trip.id, period);

  const isSubstitute = (getRequestedDriverId(order) ?? driver.id) !== driver.id;
  addEvent(trip.driver ? 'driver_replaced' : 'driver_assigned', {
    tripId: trip.id,
    details: {
      ...getPreviousDriverDetails(trip),
      driverName: driver.name,
      isSubstitute,
      isRouteAssignment: request.isRouteAssignment,
    },
  });
  resetAssignment(trip);
  setPlannedPeriod(trip, period);
  trip.state = 'assigned';
  trip.assignedAt = now.toISOString();
  trip.driverId = driver.id;
  trip.driver = driver;
  trip.car = driver.car;
  trip.plate = driver.plate;
}

/**
 * Assigns or replaces the driver. For the trip's current driver it only records overrides, so a retry is safe.
 * When it throws a DomainError, the trip is unchanged.
 */
export async function assignDriver(edit: OrderEdit, trip: TripRecord, request: Assignment): Promise<void> {
  assertTripAssignable(trip);
  assertOrderApproved(edit.order);
  if (trip.driverId !== request.driverId) await changeDriver(edit, trip, request);
  overrideUnmetWishes(edit, trip, request.overriddenWishIds);
}

export function removeDriver(edit: OrderEdit, trip: TripRecord): void {
  edit.addEvent('driver_removed', { tripId: trip.id, details: getPreviousDriverDetails(trip) });
  resetAssignment(trip);
}

/** Resolves to false if the assignment is refused with a DomainError, as for a busy or blocked assignee. */
export async function tryAssignment(assignment: Promise<void>): Promise<boolean> {
  try {
    await assignment;
    return true;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}
