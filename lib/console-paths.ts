/** The queue with the order `orderId` selected. */
export function getQueueOrderPath(orderId: string) {
  return `/dispatch?order=${orderId}` as const;
}
