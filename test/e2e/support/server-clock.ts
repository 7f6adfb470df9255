import type { Page } from '@playwright/test';
import { milliseconds, type Duration } from 'date-fns';
import type { TestServer } from '@/test/server/support/test-server';

/** The app takes the time from the Date header, which Node fills from the real clock. */
export async function overrideDateHeader(server: TestServer, page: Page): Promise<void> {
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
}

/** Moves the server's and the page's clocks together. */
export async function advanceServerClock(server: TestServer, page: Page, duration: Duration): Promise<void> {
  await overrideDateHeader(server, page);
  server.clock.advance(duration);
  // page.clock would also restart performance.now(), which running animations rely on to be monotonic.
  await page.evaluate((offsetMs) => {
    const getPreviousTime = Date.now;
    Date.now = () => getPreviousTime() + offsetMs;
  }, milliseconds(duration));
}
