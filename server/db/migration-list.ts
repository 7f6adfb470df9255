import { accountsMigration } from './migrations/001-accounts';
import { fleetMigration } from './migrations/002-fleet';
import { ordersMigration } from './migrations/003-orders';
import { regularRoutesMigration } from './migrations/004-regular-routes';
import { feedbackMigration } from './migrations/005-feedback';

/** SQL by migration name, applied in name order. A released migration is never edited. */
export const MIGRATION_SQL: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-fleet': fleetMigration,
  '003-orders': ordersMigration,
  '004-regular-routes': regularRoutesMigration,
  '005-feedback': feedbackMigration,
};
