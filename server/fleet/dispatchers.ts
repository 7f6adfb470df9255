import type { StaffMember, StaffRequest, StaffUpdate } from '@/domain/contracts/fleet';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { createStaffProfile, runStaffTransaction, STAFF_COLUMNS, updateStaffProfile } from './staff-profiles';

export function listDispatchers({ db }: Executor): Promise<StaffMember[]> {
  return db
    .selectFrom('profiles')
    .select(STAFF_COLUMNS)
    .where('role', '=', 'dispatcher')
    .orderBy('name')
    .execute();
}

export function addDispatcher(context: ServerContext, request: StaffRequest): Promise<StaffMember> {
  return runStaffTransaction(context, (tx) => createStaffProfile(context, tx, 'dispatcher', request));
}

export async function updateDispatcher(
  context: ServerContext,
  actorId: string,
  dispatcherId: string,
  update: StaffUpdate,
): Promise<StaffMember> {
  if (update.isBlocked && dispatcherId === actorId)
    throw new DomainError('cannot_block_self', 'A dispatcher cannot block their own profile');
  return runStaffTransaction(context, (tx) =>
    updateStaffProfile(context, tx, 'dispatcher', dispatcherId, update),
  );
}
