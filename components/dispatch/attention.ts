import type { Tone } from '@/constants/theme';
import type { QueueItem } from '@/domain/contracts/dispatch-order';
import type { CustomReason, DispatchAlert } from '@/domain/dispatch-alerts';

export interface AttentionItem {
  code: DispatchAlert | CustomReason;
  tone: Tone;
}

const UNASSIGNED_ALERTS: DispatchAlert[] = ['waiting_for_driver', 'preorder_unassigned'];

/** Alerts first, then custom reasons. */
export function listAttentionItems({
  alerts,
  customReasons,
}: Pick<QueueItem, 'alerts' | 'customReasons'>): AttentionItem[] {
  // No driver can be assigned before approval, so the approval takes over the urgency of those alerts.
  const isAwaitingApproval = customReasons.includes('awaiting_approval');
  const shownAlerts = alerts.filter((alert) => !isAwaitingApproval || !UNASSIGNED_ALERTS.includes(alert));
  const isApprovalUrgent = shownAlerts.length < alerts.length;
  return [
    ...shownAlerts.map((code): AttentionItem => ({ code, tone: 'danger' })),
    ...customReasons.map((code): AttentionItem => ({
      code,
      tone: code === 'awaiting_approval' && isApprovalUrgent ? 'danger' : 'warning',
    })),
  ];
}
