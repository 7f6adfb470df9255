import type { Locator, Page } from '@playwright/test';

const MAX_TAB_PRESS_COUNT = 60;

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getOrderPath(order: { id: string }): string {
  return `/dispatch?order=${order.id}`;
}

export function getOrderPanel(page: Page): Locator {
  return page.getByRole('region', { name: 'Order', exact: true });
}

export function getQueueRow(page: Page, order: { number: number }): Locator {
  return page.getByRole('region', { name: 'Queue' }).getByRole('button', { name: `No. ${order.number}` });
}

/** Reaches `control` with the Tab key alone and presses Enter on it. */
export async function pressByKeyboard(control: Locator): Promise<void> {
  const { keyboard } = control.page();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement))
      return keyboard.press('Enter');
    await keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_PRESS_COUNT} Tab presses`);
}
