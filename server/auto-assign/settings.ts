import type { AutoAssignSettings } from '@/domain/contracts/auto-assign';
import type { Executor } from '@/server/db/connection';

export function loadAutoAssignSettings({ db }: Executor): Promise<AutoAssignSettings> {
  return db.selectFrom('autoAssignSettings').select(['enabled', 'delaySeconds']).executeTakeFirstOrThrow();
}

export async function saveAutoAssignSettings({ db }: Executor, settings: AutoAssignSettings): Promise<void> {
  await db.updateTable('autoAssignSettings').set(settings).execute();
}
