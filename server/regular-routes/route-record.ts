import type { Selectable } from 'kysely';
import { createNotFoundError, DomainError } from '@/domain/errors';
import type { RouteRequestState } from '@/domain/enums';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import type { Database } from '@/server/db/schema';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import type { Actor } from '@/server/orders/order-record';

export type RouteRecord = Selectable<Database['routeRequests']>;

/** A locked route and the transaction that changes it. */
export interface RouteEdit {
  context: ServerContext;
  tx: Transaction;
  route: RouteRecord;
  actor: Actor;
}

function selectAccessibleRoute({ db }: Executor, routeId: string, actor: Actor) {
  const query = db.selectFrom('routeRequests').selectAll().where('id', '=', routeId);
  return actor?.role === 'passenger' ? query.where('profileId', '=', actor.id) : query;
}

const createRouteNotFoundError = () => createNotFoundError('Regular route');

export function requireRoute(executor: Executor, routeId: string, actor: Actor): Promise<RouteRecord> {
  return selectAccessibleRoute(executor, routeId, actor).executeTakeFirstOrThrow(createRouteNotFoundError);
}

export function assertRouteState(route: RouteRecord, ...allowedStates: RouteRequestState[]): void {
  if (!allowedStates.includes(route.state)) {
    throw new DomainError(
      'invalid_state',
      `Route ${route.number} is ${route.state}, expected ${allowedStates.join(' or ')}`,
    );
  }
}

export function publishRouteChange(context: ServerContext, route: RouteRecord): void {
  context.realtime.publishInvalidation({ profileIds: [route.profileId], queryKey: ['routes'] });
  context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['dispatch', 'routes'] });
}

/** The row lock serializes edits with the job that orders the route's rides. */
export function runWithLockedRoute(
  context: ServerContext,
  routeId: string,
  actor: Actor,
  applyEdit: (edit: RouteEdit) => Promise<void>,
): Promise<RouteRecord> {
  return runTransaction(context, async (tx) => {
    const route = await selectAccessibleRoute(tx, routeId, actor)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createRouteNotFoundError);
    await applyEdit({ context, tx, route, actor });
    tx.afterCommit(() => publishRouteChange(context, route));
    return route;
  });
}

type EditableColumn =
  | 'state'
  | 'driverId'
  | 'nannyId'
  | 'approvedPrice'
  | 'approvedSurcharges'
  | 'paymentMethodId'
  | 'pauseStartDate'
  | 'pauseEndDate'
  | 'declineReason'
  | 'decidedBy';

export async function saveRoute(
  { tx, route }: RouteEdit,
  changes: Partial<Pick<RouteRecord, EditableColumn>>,
): Promise<void> {
  await tx.db.updateTable('routeRequests').set(changes).where('id', '=', route.id).execute();
  Object.assign(route, changes);
}
