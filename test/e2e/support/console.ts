import type { Locator, Page } from '@playwright/test';

export function getOrderPath(order: { id: string }): string {
  return `/dispatch?order=${order.id}`;
}

export function getOrderPanel(page: Page): Locator {
  return page.getByRole('region', { name: 'Order', exact: true });
}

export function getQueueRow(page: Page, order: { number: number }): Locator {
  return page.getByRole('region', { name: 'Queue' }).getByRole('button', { name: `No. ${order.number}` });
}
