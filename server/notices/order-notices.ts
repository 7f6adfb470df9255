import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import type { OrderChange, OrderRecord } from '@/server/orders/order-record';
import { enqueueTrackingSms } from '@/server/tracking/tracking-sms';
import { createNotice } from './create-notice';
import { planPassengerNotices } from './passenger-notices';
import { syncReminder } from './reminder';
import { planDispatchNotices, planDriverNotices } from './staff-notices';

/** False if `recordOrderNotices` has nothing to write for a new order, which then needs no transaction. */
export function needsCreationNotices(order: Pick<OrderRecord, 'scheduledAt' | 'createdBy' | 'profileId'>) {
  return order.scheduledAt !== null || order.createdBy !== order.profileId;
}

/** Stores the notices, SMS jobs and reminder that follow from a change, in the change's transaction. */
export async function recordOrderNotices(
  context: ServerContext,
  tx: Transaction,
  change: OrderChange,
): Promise<void> {
  const { id: orderId, routeRequestId } = change.order;
  const drafts = [
    ...planPassengerNotices(change, context.config),
    ...planDriverNotices(change),
    ...planDispatchNotices(change),
  ];
  for (const draft of drafts) await createNotice(context, tx, { ...draft, orderId, routeRequestId });
  await syncReminder(context, tx, change);
  await enqueueTrackingSms(context, tx, change);
}
