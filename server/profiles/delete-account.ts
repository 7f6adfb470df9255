import type { DeletionPreview } from '@/domain/contracts/profile';
import { FINISHED_ORDER_STATES } from '@/domain/enums';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { cancelOrderInTransaction } from '@/server/orders/cancel-order';
import { revokeSessions } from '@/server/sessions/revoke-sessions';
import { anonymizeOrders } from './anonymize-orders';
import { lockProfileForDeletion } from './profiles';

/** The console's queries that can show a passenger's details. */
const CONSOLE_RESOURCES = ['dispatch', 'routes', 'rentals', 'companies', 'feedback', 'messages'];

function selectOpenOrders({ db }: Executor, profileId: string) {
  return db
    .selectFrom('orders')
    .select(['id', 'state'])
    .where('profileId', '=', profileId)
    .where('state', 'not in', FINISHED_ORDER_STATES)
    .orderBy('number');
}

export async function previewDeletion(executor: Executor, profileId: string): Promise<DeletionPreview> {
  const { db } = executor;
  const [orders, routes, rentals] = await Promise.all([
    selectOpenOrders(executor, profileId).execute(),
    db
      .selectFrom('routeRequests')
      .select('id')
      .where('profileId', '=', profileId)
      .where('state', 'in', ['new', 'active'])
      .execute(),
    db
      .selectFrom('rentalRequests')
      .select('id')
      .where('profileId', '=', profileId)
      .where('state', '<>', 'closed')
      .execute(),
  ]);
  return {
    activeOrderId: orders.find((order) => order.state === 'in_progress')?.id ?? null,
    openOrderCount: orders.length,
    openRouteCount: routes.length,
    openRentalCount: rentals.length,
  };
}

async function cancelOpenOrders(context: ServerContext, tx: Transaction, profileId: string): Promise<void> {
  // The lock keeps a driver from setting off between this check and the cancellation.
  const orders = await selectOpenOrders(tx, profileId).forNoKeyUpdate().execute();
  if (orders.some((order) => order.state === 'in_progress')) {
    throw new DomainError(
      'ride_in_progress',
      'An account cannot be deleted while one of its trips is active',
    );
  }
  for (const order of orders) {
    await cancelOrderInTransaction(
      context,
      tx,
      order.id,
      { id: profileId, role: 'passenger' },
      { reason: 'account_deleted' },
    );
  }
}

/** Trip ratings keep their stars, so that a driver's rating still matches the feedback behind it. */
async function anonymizeFeedback({ db }: Transaction, profileId: string): Promise<void> {
  await db.deleteFrom('feedback').where('profileId', '=', profileId).where('tripId', 'is', null).execute();
  await db
    .updateTable('feedback')
    .set({ profileId: null, comment: '' })
    .where('profileId', '=', profileId)
    .execute();
}

export function deleteAccount(context: ServerContext, profileId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const profile = await lockProfileForDeletion(tx, profileId);
    await cancelOpenOrders(context, tx, profileId);
    await anonymizeOrders(tx, profile);
    await anonymizeFeedback(tx, profileId);
    await revokeSessions(context, tx, profileId);
    await tx.db.deleteFrom('signInCodes').where('phone', '=', profile.phone).execute();
    await tx.db.deleteFrom('rateLimits').where('key', 'in', [profile.phone, profileId]).execute();
    // Places, payment methods, regular routes, rentals and notices are removed by ON DELETE CASCADE.
    await tx.db.deleteFrom('profiles').where('id', '=', profileId).execute();
    tx.afterCommit(() => {
      for (const resource of CONSOLE_RESOURCES)
        context.realtime.publishInvalidation({ dispatchers: true, queryKey: [resource] });
    });
  });
}
