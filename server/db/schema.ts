import type { AccountTables } from './tables/accounts';
import type { FeedbackTables } from './tables/feedback';
import type { FleetTables } from './tables/fleet';
import type { OrderTables } from './tables/orders';
import type { RegularRouteTables } from './tables/regular-routes';
import type { SessionTables } from './tables/sessions';
import type { CommunicationTables } from './tables/communication';
import type { RentalTables } from './tables/rentals';
import type { AddressTables } from './tables/addresses';
import type { AutoAssignTables } from './tables/auto-assign';

export type Database = AccountTables &
  FleetTables &
  OrderTables &
  RegularRouteTables &
  FeedbackTables &
  SessionTables &
  CommunicationTables &
  RentalTables &
  AddressTables &
  AutoAssignTables;
