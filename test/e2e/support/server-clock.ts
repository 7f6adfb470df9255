import type { Page } from '@playwright/test';
import { milliseconds, type Duration } from 'date-fns';
import type { TestServer } from '@/test/server/support/test-server';

/** Moves the server's and the page's clocks together. Node's Date header, which the app follows, is real time. */
export async function advanceServerClock(server: TestServer, page: Page, duration: Duration): Promise<void> {
  await page.route('**/api/**', async (route) => {
    try {
      const response = await route.fetch();
      await route.fulfill({
        response,
        headers: { ...response.headers(), date: server.clock.now().toUTCString() },
      });
    } catch {
      // The test ended while a poll was in flight.
    }
  });
  server.clock.advance(duration);
  // page.clock would also restart performance.now(), which running animations rely on to be monotonic.
  await page.evaluate((offsetMs) => {
    const getPreviousTime = Date.now;
    Date.now = () => getPreviousTime() + offsetMs;
  }, milliseconds(duration));
}
