import type { Locator, Page } from '@playwright/test';
import { buildStoredDraft } from '@/test/fakes/order-draft';
import type { OrderDraft } from '@/lib/order-draft';
import type { TestPassenger } from '@/test/server/support/users';
import { expect, test as baseTest } from './fixtures';

export { expect } from './fixtures';

type OpenBuilder = (
  passenger: TestPassenger,
  draft?: Partial<OrderDraft>,
  options?: { timezoneId?: string },
) => Promise<Page>;

export const test = baseTest.extend<{ openBuilder: OpenBuilder }>({
  /** Opens the builder on a stored draft, by default from Тверская 7 to Шереметьево, and waits for the price. */
  async openBuilder({ openApp }, provide) {
    await provide(async (passenger, draft, options) => {
      // This page has the app's origin without loading the app.
      const page = await openApp(passenger, '/api/health', options);
      await page.evaluate((entries) => void Object.assign(localStorage, entries), buildStoredDraft(draft));
      await page.goto('/order/new');
      await expect(getSubmitButton(page)).toContainText('₽');
      return page;
    });
  },
});

export function getSubmitButton(page: Page) {
  return page.getByTestId('submit-order');
}

/** Waits for the status screen and returns its order as the server has it. */
export async function readOpenedOrder(page: Page, passenger: TestPassenger) {
  await page.waitForURL(/\/orders\//);
  return passenger.api.request('GET /orders/:id', { params: { id: page.url().split('/').at(-1)! } });
}

export async function submitOrder(page: Page, passenger: TestPassenger) {
  await getSubmitButton(page).click();
  return readOpenedOrder(page, passenger);
}

/** Parses the amount that ends the text of `locator`, such as `3 032 ₽`. */
export async function readRoubles(locator: Locator): Promise<number> {
  const [amount] = /[\d\u00A0]+₽$/.exec((await locator.innerText()).trim())!;
  return Number(amount.replace(/\D/g, ''));
}
