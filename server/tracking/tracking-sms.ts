import { subHours } from 'date-fns/subHours';
import { isTripOpen } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { enqueueJob, type Job } from '@/server/jobs/job';
import { MAX_SMS_ATTEMPTS } from '@/server/notices/notice-sms';
import { listEventTrips } from '@/server/notices/order-change';
import { formatSms } from '@/server/notices/texts/format';
import { describeTrackingLink } from '@/server/notices/texts/passenger-trip';
import { findOrderByTripId } from '@/server/orders/load-orders';
import {
  getTrackingUrl,
  type OrderChange,
  type OrderRecord,
  type TripRecord,
} from '@/server/orders/order-record';

export const LIMIT_WINDOW_HOURS = 24;
const MAX_SMS_PER_PHONE_PER_HOUR = 3;
const MAX_SMS_PER_PHONE_PER_DAY = 8;
const MAX_SMS_PER_BOOKER_PER_DAY = 50;

/** The phone of the rider or the parcel's recipient, unless it is the booker's own. */
function findRecipientPhone(order: OrderRecord): string | undefined {
  const phone = order.delivery?.recipientPhone ?? order.rider?.phone;
  return phone === order.passenger?.phone ? undefined : phone;
}

function findTripToAnnounce(change: OrderChange): TripRecord | undefined {
  // A regular route assigns a week of rides at once, so each is announced when its car sets off.
  if (change.order.routeRequestId !== null) return listEventTrips(change, 'en_route')[0];

  // The link shows every car, so only the first assignment of an order is announced.
  const assignedTrips = listEventTrips(change, 'driver_assigned');
  const staffedTrips = change.order.trips.filter(
    (trip) => trip.driverId !== null && trip.state !== 'cancelled',
  );
  const firstAssignedTrip = assignedTrips.length === staffedTrips.length ? assignedTrips[0] : undefined;
  return firstAssignedTrip ?? listEventTrips(change, 'driver_replaced')[0];
}

async function isWithinLimits(tx: Transaction, bookerId: string, phone: string, now: Date): Promise<boolean> {
  // The lock serializes orders to one phone, so each counts the ones before it.
  await tx.client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`tracking-sms-${phone}`]);
  const counts = await tx.db
    .selectFrom('trackingMessages')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('phone', '=', phone)
        .filterWhere('createdAt', '>', subHours(now, 1).toISOString())
        .as('phoneHour'),
      fn.countAll<number>().filterWhere('phone', '=', phone).as('phoneDay'),
      fn.countAll<number>().filterWhere('bookerId', '=', bookerId).as('bookerDay'),
    ])
    .where((builder) => builder.or({ phone, bookerId }))
    .where('createdAt', '>', subHours(now, LIMIT_WINDOW_HOURS).toISOString())
    .executeTakeFirstOrThrow();
  return (
    counts.phoneHour < MAX_SMS_PER_PHONE_PER_HOUR &&
    counts.phoneDay < MAX_SMS_PER_PHONE_PER_DAY &&
    counts.bookerDay < MAX_SMS_PER_BOOKER_PER_DAY
  );
}

export const trackingSmsJob: Job<{ tripId: string; driverId: string | null }> = {
  name: 'send-tracking-sms',
  maxAttempts: MAX_SMS_ATTEMPTS,
  isLowPriority: true,
  async run(context, { tripId, driverId }) {
    const order = await findOrderByTripId(context, tripId);
    const trip = order?.trips.find(({ id }) => id === tripId);
    if (!order?.passenger || !trip || trip.driverId !== driverId || !isTripOpen(trip.state)) return;
    const phone = findRecipientPhone(order);
    const trackingUrl = getTrackingUrl(context.config.publicUrl, order);
    if (!phone || !trackingUrl) return;
    const { language } = order.passenger;
    await context.sms.send(
      phone,
      formatSms(describeTrackingLink(order, trip, trackingUrl)[language], language),
    );
  },
};

/** Sends the car, the plate and the tracking link to the order's rider or recipient, within the limits. */
export async function enqueueTrackingSms(
  context: ServerContext,
  tx: Transaction,
  change: OrderChange,
): Promise<void> {
  const { id: orderId, profileId: bookerId } = change.order;
  const phone = findRecipientPhone(change.order);
  const trip = findTripToAnnounce(change);
  if (!bookerId || !phone || !trip) return;

  const now = context.now();
  if (!(await isWithinLimits(tx, bookerId, phone, now))) {
    context.logger.warn({ orderId }, 'Tracking SMS skipped: rate limit reached');
    return;
  }
  await tx.db.insertInto('trackingMessages').values({ bookerId, phone, createdAt: now }).execute();
  await enqueueJob(tx, trackingSmsJob, { tripId: trip.id, driverId: trip.driverId });
}
