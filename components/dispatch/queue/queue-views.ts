import type { QueueFilters } from '@/hooks/dispatch-orders';

export const OPEN_QUEUE_VIEWS = [
  'open',
  'unassigned',
  'custom',
  'needs_dispatch',
  'confirmed',
  'in_progress',
] as const;
export const FINISHED_QUEUE_VIEWS = ['completed', 'cancelled'] as const;
export type QueueView = (typeof OPEN_QUEUE_VIEWS | typeof FINISHED_QUEUE_VIEWS)[number];

/** A search ignores `view`, because a caller does not know which state their order is in. */
export function getQueueFilters(view: QueueView, searchText: string): QueueFilters {
  if (searchText) return { state: 'all', q: searchText };
  return view === 'unassigned' || view === 'custom' ? { state: 'open', filter: view } : { state: view };
}
