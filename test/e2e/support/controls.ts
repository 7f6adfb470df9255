import type { Locator, Page } from '@playwright/test';

const MAX_TAB_PRESS_COUNT = 60;

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Unlike `getButton`, this matches a part of the name. */
export function pressButton(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('button', { name }).click();
}

/** Waits for the driver's footer button to read `label`, and presses it. */
export function pressDriverAction(page: Page, label: string): Promise<void> {
  return page.getByTestId('next-action').filter({ hasText: label }).click();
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
