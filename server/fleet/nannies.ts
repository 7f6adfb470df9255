import type { StaffMember, StaffRequest, StaffUpdate } from '@/domain/contracts/fleet';
import { createNotFoundError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { removeNanny } from '@/server/dispatch/assign-nanny';
import type { Actor } from '@/server/orders/order-record';
import { releaseTrips } from './release-trips';
import { runStaffTransaction } from './staff-profiles';

export function listNannies({ db }: Executor): Promise<StaffMember[]> {
  return db.selectFrom('nannies').selectAll().orderBy('name').execute();
}

export function addNanny(context: ServerContext, request: StaffRequest): Promise<StaffMember> {
  return runStaffTransaction(context, (tx) =>
    tx.db.insertInto('nannies').values(request).returningAll().executeTakeFirstOrThrow(),
  );
}

export function updateNanny(
  context: ServerContext,
  actor: Actor,
  id: string,
  update: StaffUpdate,
): Promise<StaffMember> {
  return runStaffTransaction(context, async (tx) => {
    const nanny = await tx.db
      .updateTable('nannies')
      // Setting `id` keeps the statement valid when `update` is empty.
      .set({ ...update, id })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('Nanny'));
    if (nanny.isBlocked) await releaseTrips(context, tx, actor, { column: 'nannyId', id }, removeNanny);
    return nanny;
  });
}
