import type { StaffMember, StaffRequest, StaffUpdate } from '@/domain/contracts/fleet';
import { createNotFoundError, createValidationError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { isConstraintViolation } from '@/server/db/connection';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { createProfile } from '@/server/profiles/create-profile';
import { revokeSessions } from '@/server/sessions/revoke-sessions';

type StaffRole = 'driver' | 'dispatcher';

export const STAFF_COLUMNS = ['id', 'name', 'phone', 'isBlocked'] as const;

/** Runs a change to the staff, reports a duplicate phone on its field, and refreshes every console. */
export async function runStaffTransaction<Result>(
  context: ServerContext,
  runStatements: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    const result = await runTransaction(context, runStatements);
    context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['dispatch'] });
    return result;
  } catch (error) {
    const isPhoneTaken =
      isConstraintViolation(error, 'profiles_phone_key') || isConstraintViolation(error, 'nannies_phone_key');
    throw isPhoneTaken ? createValidationError({ phone: 'phone_taken' }) : error;
  }
}

/**
 * A new employee may have signed in before being added, so a passenger with no orders or requests is
 * converted. Any other owner of the phone is refused: a typo must not take over a customer's account.
 */
export async function createStaffProfile(
  context: ServerContext,
  tx: Transaction,
  role: StaffRole,
  { name, phone }: StaffRequest,
): Promise<StaffMember> {
  const { id } = await createProfile(tx, { role: 'passenger', name, phone, createdAt: context.now() });
  const member = await tx.db
    .updateTable('profiles')
    .set({ role, name })
    .where('id', '=', id)
    .where('role', '=', 'passenger')
    .where(({ not, exists, selectFrom, and }) =>
      and([
        not(exists(selectFrom('orders').select('id').where('profileId', '=', id))),
        not(exists(selectFrom('routeRequests').select('id').where('profileId', '=', id))),
        not(exists(selectFrom('rentalRequests').select('id').where('profileId', '=', id))),
      ]),
    )
    .returning(STAFF_COLUMNS)
    .executeTakeFirstOrThrow(() => createValidationError({ phone: 'phone_taken' }));
  await revokeSessions(context, tx, id);
  return member;
}

export async function updateStaffProfile(
  context: ServerContext,
  tx: Transaction,
  role: StaffRole,
  profileId: string,
  update: StaffUpdate,
): Promise<StaffMember> {
  const stored = await tx.db
    .selectFrom('profiles')
    .select(STAFF_COLUMNS)
    .where('id', '=', profileId)
    .where('role', '=', role)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(`Profile with role ${role}`));
  const { name = stored.name, phone = stored.phone, isBlocked = stored.isBlocked } = update;

  await tx.db.updateTable('profiles').set({ name, phone, isBlocked }).where('id', '=', profileId).execute();
  if (isBlocked || phone !== stored.phone) await revokeSessions(context, tx, profileId);
  tx.afterCommit(() => context.sessions.invalidateProfile(profileId));
  return { id: profileId, name, phone, isBlocked };
}
