import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

/** These chunks load after the first screen has drawn. */
export const LATER_CHUNK_PATTERN = /\/(MapLibreCanvas|deferred-screens)-\w+\.js$/;

/**
 * Opens the app with the later chunks blocked, and returns the gzipped bytes of every script that
 * Chromium has received once `exerciseScreen` has shown the screen to be usable.
 */
export async function measureFirstScreenBytes(
  page: Page,
  exerciseScreen: (page: Page) => Promise<void>,
): Promise<number> {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });
  await page.route(LATER_CHUNK_PATTERN, (route) => route.abort());
  await page.goto('/');
  await exerciseScreen(page);
  return (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script, { level: 9 }).length, 0);
}

export function typePhoneNumber(page: Page): Promise<void> {
  return page.getByRole('textbox').fill('9001234567');
}

export async function searchDestination(page: Page): Promise<void> {
  await page.getByTestId('destination-field').click();
  const search = page.getByTestId('address-search');
  await search.locator('input').fill('Подольск');
  await search.getByTestId('place-row').getByText('Подольск').first().waitFor();
}
