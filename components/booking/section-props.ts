import type { OrderDraft } from '@/lib/order-draft';

/** Returns the message for a request path, such as `delivery.recipientPhone`. */
export type GetFieldError = (path: string) => string | undefined;

export interface SectionProps {
  draft: OrderDraft;
  onChange: (changes: Partial<OrderDraft>) => void;
  getFieldError: GetFieldError;
}
