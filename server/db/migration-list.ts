import { accountsMigration } from './migrations/001-accounts';
import { fleetMigration } from './migrations/002-fleet';
import { ordersMigration } from './migrations/003-orders';
import { regularRoutesMigration } from './migrations/004-regular-routes';
import { feedbackMigration } from './migrations/005-feedback';
import { sessionsMigration } from './migrations/006-sessions';
import { communicationMigration } from './migrations/007-communication';
import { rentalsMigration } from './migrations/008-rentals';
import { addressesMigration } from './migrations/009-addresses';
import { autoAssignMigration } from './migrations/010-auto-assign';

/** SQL by migration name, applied in name order. A released migration is never edited. */
export const MIGRATION_SQL: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-fleet': fleetMigration,
  '003-orders': ordersMigration,
  '004-regular-routes': regularRoutesMigration,
  '005-feedback': feedbackMigration,
  '006-sessions': sessionsMigration,
  '007-communication': communicationMigration,
  '008-rentals': rentalsMigration,
  '009-addresses': addressesMigration,
  '010-auto-assign': autoAssignMigration,
};
