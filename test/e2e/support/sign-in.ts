import type { Page } from '@playwright/test';
import type { TestServer } from '@/test/server/support/test-server';

/** Signs in from the sign-in screen, typing `phone` with a leading 8 as people do. */
export async function signIn(page: Page, server: TestServer, phone: string): Promise<void> {
  await page.getByRole('checkbox').click();
  await page.getByLabel('Phone number').fill(phone.replace('+7', '8 '));
  await page.keyboard.press('Enter');
  const codeInput = page.getByLabel('SMS code');
  await codeInput.waitFor();
  await codeInput.fill(server.sms.getLatestCode(phone));
  await codeInput.waitFor({ state: 'detached' });
}
