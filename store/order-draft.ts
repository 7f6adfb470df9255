import type { Order } from '@/domain/contracts/order';
import { createDraftFromOrder, createOrderDraft, type OrderDraft } from '@/lib/order-draft';
import { createAccountStore } from './persisted-store';

interface OrderDraftState {
  draft: OrderDraft;
  updateDraft(changes: Partial<OrderDraft>): void;
  startFromOrder(order: Order, options: { isReturn: boolean }): void;
  resetDraft(): void;
}

export const useOrderDraft = createAccountStore<OrderDraftState>('order-draft', (set) => ({
  draft: createOrderDraft(),
  updateDraft: (changes) => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
  startFromOrder: (order, options) => set({ draft: createDraftFromOrder(order, options) }),
  resetDraft: () => set({ draft: createOrderDraft() }),
}));
