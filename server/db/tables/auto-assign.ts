import type { AutoAssignSettings } from '@/domain/contracts/auto-assign';

export interface AutoAssignTables {
  autoAssignSettings: AutoAssignSettings;
}
