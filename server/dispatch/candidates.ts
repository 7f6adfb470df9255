import type { DriverCandidate, NannyCandidate } from '@/domain/contracts/dispatch-order';
import { findUnmetWishes } from '@/domain/driver-fit';
import { rankCandidates } from '@/domain/driver-ranking';
import { estimateRoute } from '@/domain/route-estimate';
import { doPeriodsOverlap, planTripPeriod, type Period } from '@/domain/schedule';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { listFleetDrivers } from '@/server/fleet/load-drivers';
import { listNannies } from '@/server/fleet/nannies';
import { getRequestedDriverId, type OrderRecord, type TripRecord } from '@/server/orders/order-record';
import { getNannyPeriod } from './assign-nanny';
import { loadBookings, loadRouteConflicts, toBookingView, type AssigneeColumn } from './bookings';

type Availability = Pick<DriverCandidate, 'conflict' | 'nextBooking'>;

async function loadAvailability(executor: Executor, column: AssigneeColumn, tripId: string, period: Period) {
  const availabilityById = new Map<string, Availability>();
  for (const booking of await loadBookings(executor, { column })) {
    if (booking.tripId === tripId) continue;
    const availability = availabilityById.get(booking.assigneeId) ?? { conflict: null, nextBooking: null };
    if (doPeriodsOverlap(booking, period)) availability.conflict ??= toBookingView(booking);
    else if (new Date(booking.start) > new Date(period.start))
      availability.nextBooking ??= toBookingView(booking);
    availabilityById.set(booking.assigneeId, availability);
  }
  return availabilityById;
}

/** Ranks every unblocked driver other than the trip's current one. */
export async function listDriverCandidates(
  context: ServerContext,
  executor: Executor,
  order: OrderRecord,
  trip: TripRecord,
): Promise<DriverCandidate[]> {
  const period = planTripPeriod(order, context.now());
  const drivers = await listFleetDrivers(context, executor);
  const availabilityById = await loadAvailability(executor, 'driverId', trip.id, period);
  const routeConflicts = await loadRouteConflicts(executor, { column: 'driverId' }, period, context.now());
  const routeNumberByDriverId = new Map(routeConflicts.map((route) => [route.assigneeId, route.number]));
  const requestedDriverId = getRequestedDriverId(order);

  const candidates = drivers
    .filter((driver) => !driver.isBlocked && driver.id !== trip.driverId)
    .map(({ activeTrip, position, ...driver }): DriverCandidate => {
      const approach = position && estimateRoute(position, order.originPlace);
      return {
        ...driver,
        isPreferred: driver.id === requestedDriverId,
        isClassMatch: driver.class === order.class,
        unmetWishIds: findUnmetWishes(driver, order.wishes).map((wish) => wish.id),
        hasActiveTrip: activeTrip !== null,
        distanceKm: approach?.km ?? null,
        etaMin: approach?.minutes ?? null,
        conflict: availabilityById.get(driver.id)?.conflict ?? null,
        conflictingRouteNumber: routeNumberByDriverId.get(driver.id) ?? null,
        nextBooking: availabilityById.get(driver.id)?.nextBooking ?? null,
      };
    });
  return rankCandidates(candidates);
}

export async function listNannyCandidates(
  context: ServerContext,
  order: OrderRecord,
  trip: TripRecord,
): Promise<NannyCandidate[]> {
  const [nannies, availabilityById] = await Promise.all([
    listNannies(context),
    loadAvailability(context, 'nannyId', trip.id, getNannyPeriod(order, trip, context.now())),
  ]);
  return nannies
    .filter((nanny) => !nanny.isBlocked && nanny.id !== trip.nannyId)
    .map((nanny) => ({ ...nanny, conflict: availabilityById.get(nanny.id)?.conflict ?? null }))
    .sort((first, second) => Number(first.conflict !== null) - Number(second.conflict !== null));
}
