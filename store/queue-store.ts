import { createAccountStore } from './persisted-store';

export interface QueueState<Item> {
  /** Oldest first. */
  items: Item[];
  enqueue(item: Item): void;
  removeWhere(predicate: (item: Item) => boolean): void;
}

/** A persisted FIFO queue. `useQueueSender` drains it. */
export function createQueueStore<Item extends { id: string }>(name: string) {
  return createAccountStore<QueueState<Item>>(name, (set) => ({
    items: [],
    enqueue: (item) => set(({ items }) => ({ items: [...items, item] })),
    removeWhere: (predicate) => set(({ items }) => ({ items: items.filter((item) => !predicate(item)) })),
  }));
}
