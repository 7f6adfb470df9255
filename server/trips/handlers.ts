import type { driverEndpoints } from '@/domain/contracts/driver';
import type { ServerContext } from '@/server/context';
import { requireDriver } from '@/server/fleet/load-drivers';
import { setDriverShift } from '@/server/fleet/manage-drivers';
import type { Handlers } from '@/server/http/handlers';
import type { Actor, TripRecord } from '@/server/orders/order-record';
import { requireTrip, updateTrip, type OrderEdit } from '@/server/orders/update-order';
import { advanceTrip } from './advance-trip';
import { confirmWishes, markTripSeen, recordHandover } from './driver-confirmations';
import { listDriverTrips, toDriverTripView } from './driver-trip-view';

async function updateDriverTrip(
  context: ServerContext,
  tripId: string,
  driver: Actor,
  applyEdit: (edit: OrderEdit, trip: TripRecord) => void,
) {
  const order = await updateTrip(context, tripId, driver, applyEdit);
  return toDriverTripView(context, order, requireTrip(order, tripId));
}

export const driverHandlers: Handlers<typeof driverEndpoints> = {
  'GET /driver/me': (context, { user }) => requireDriver(context, user.id),

  'PUT /driver/shift': (context, { user, body }) => setDriverShift(context, user.id, body.isOnShift),

  'GET /driver/trips': (context, { user }) => listDriverTrips(context, user.id),

  'POST /trips/:id/seen': (context, { user, params }) =>
    updateDriverTrip(context, params.id, user, markTripSeen),

  'POST /trips/:id/checklist': (context, { user, params, body }) =>
    updateDriverTrip(context, params.id, user, (edit, trip) => confirmWishes(edit, trip, body.wishIds)),

  'POST /trips/:id/state': (context, { user, params, body }) =>
    updateDriverTrip(context, params.id, user, (edit, trip) =>
      advanceTrip(edit, trip, body, context.positions.getLatest(user.id)),
    ),

  'POST /trips/:id/handover': (context, { user, params, body }) =>
    updateDriverTrip(context, params.id, user, (edit, trip) => recordHandover(edit, trip, body)),
};
