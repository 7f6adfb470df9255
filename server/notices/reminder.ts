import { subMinutes } from 'date-fns/subMinutes';
import { getMinutesBetween } from '@/domain/moscow-time';
import { REMINDER_LEAD_MINUTES } from '@/domain/schedule';
import { hasCarArrived, isTripOpen } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { enqueueJob, type Job } from '@/server/jobs/job';
import { findOrder } from '@/server/orders/load-orders';
import type { OrderChange } from '@/server/orders/order-record';
import { createNotice } from './create-notice';
import { findEvent } from './order-change';
import { describeReminder } from './texts/passenger-trip';
import { DRIVER_TEXTS, prependOrder } from './texts/staff';

interface ReminderPayload {
  orderId: string;
  /** The pickup time that the job was scheduled for. */
  scheduledAt: string;
}

async function sendReminder(
  context: ServerContext,
  tx: Transaction,
  { orderId, scheduledAt }: ReminderPayload,
) {
  // The lock makes a concurrent cancellation or time change commit before the order is read.
  await tx.db.selectFrom('orders').select('id').where('id', '=', orderId).forShare().execute();
  const order = await findOrder(tx, orderId);
  if (!order?.profileId || !order.scheduledAt) return;
  const awaitedTrips = order.trips.filter(({ state }) => isTripOpen(state) && !hasCarArrived(state));
  const isRescheduled = getMinutesBetween(order.scheduledAt, scheduledAt) !== 0;
  const isPickupPast = getMinutesBetween(context.now(), scheduledAt) < 0;
  if (awaitedTrips.length === 0 || isRescheduled || isPickupPast) return;

  const notice = {
    kind: 'reminder',
    orderId,
    deduplicationKey: `reminder-${orderId}-${order.scheduledAt}`,
  } as const;
  await createNotice(context, tx, {
    ...notice,
    recipient: order.profileId,
    text: describeReminder(order),
    hasSms: true,
  });
  for (const recipient of awaitedTrips.flatMap((trip) => trip.driverId ?? [])) {
    await createNotice(context, tx, {
      ...notice,
      recipient,
      text: prependOrder(order, DRIVER_TEXTS.reminder),
    });
  }
}

export const reminderJob: Job<ReminderPayload> = {
  name: 'send-reminder',
  run: (context, payload) => runTransaction(context, (tx) => sendReminder(context, tx, payload)),
};

/** Schedules, moves or drops the order's reminder. An order booked within the last hour gets none. */
export async function syncReminder(
  context: ServerContext,
  tx: Transaction,
  change: OrderChange,
): Promise<void> {
  const { id: orderId, scheduledAt, state } = change.order;
  const jobKey = `reminder-${orderId}`;
  const isTimeChanged = findEvent(change, 'time_changed') !== undefined;
  const isReminderAhead =
    scheduledAt !== null && Math.ceil(getMinutesBetween(context.now(), scheduledAt)) >= REMINDER_LEAD_MINUTES;

  if (isReminderAhead && (isTimeChanged || findEvent(change, 'created'))) {
    const runAt = subMinutes(scheduledAt, REMINDER_LEAD_MINUTES);
    await enqueueJob(tx, reminderJob, { orderId, scheduledAt }, { runAt, jobKey });
  } else if (isTimeChanged || (state === 'cancelled' && scheduledAt !== null)) {
    await tx.client.query('SELECT 1 FROM graphile_worker.remove_job($1)', [jobKey]);
  }
}
