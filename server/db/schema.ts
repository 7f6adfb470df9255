import type { AccountTables } from './tables/accounts';
import type { FeedbackTables } from './tables/feedback';
import type { FleetTables } from './tables/fleet';
import type { OrderTables } from './tables/orders';
import type { RegularRouteTables } from './tables/regular-routes';

export type Database = AccountTables & FleetTables & OrderTables & RegularRouteTables & FeedbackTables;
