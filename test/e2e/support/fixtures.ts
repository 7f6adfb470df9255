import { test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import { buildStoredEntries } from '@/test/fakes/storage';
import { createTranslator } from '@/test/fakes/translations';
import { findEphemeralPort } from '@/test/server/support/ports';
import { startTestServer, type TestServer, type TestServerOptions } from '@/test/server/support/test-server';
import type { TestUser } from '@/test/server/support/users';
import { recordPageProblems, takePageProblems } from './page-problems';
import { overrideDateHeader } from './server-clock';
import { routeBundlerRequests, withWebDirectory } from './web-app';

export { expect } from '@playwright/test';

export const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  1440: { width: 1440, height: 900 },
};

interface OpenAppOptions extends BrowserContextOptions {
  /** Grants the location permission. Without it the permission is denied. */
  position?: Coordinates;
}

interface TestFixtures {
  /** Setting this gives each test a server and database of its own instead of the worker's. */
  serverOptions: TestServerOptions | null;
  server: TestServer;
  language: Language;
  t: TFunction;
  /** Opens `path` in a new browser context, signed in as `user`, or signed out for null. */
  openApp(
    user: Pick<TestUser, 'token' | 'api'> | null,
    path?: string,
    options?: OpenAppOptions,
  ): Promise<Page>;
}

async function withServer(options: TestServerOptions, callback: (server: TestServer) => Promise<void>) {
  // Tracking links are built from PUBLIC_URL, so the port must be known before the server starts.
  const port = await findEphemeralPort();
  const settings = { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}`, ...options.settings };
  const server = await startTestServer({ ...options, settings });
  await callback(server).finally(server.stop);
}

export const test = baseTest.extend<TestFixtures, { webDirectory: string; workerServer: TestServer }>({
  // Playwright reads a fixture's dependencies from this pattern, so it is needed even when empty.
  webDirectory: [({}, provide) => withWebDirectory(provide), { scope: 'worker', timeout: 300_000 }],
  workerServer: [({ webDirectory }, provide) => withServer({ webDirectory }, provide), { scope: 'worker' }],
  serverOptions: [null, { option: true }],

  async server({ workerServer, webDirectory, serverOptions }, provide) {
    if (serverOptions) return withServer({ webDirectory, ...serverOptions }, provide);
    await provide(workerServer);
    workerServer.clock.reset();
    workerServer.sms.isFailing = false;
  },

  language: ({ locale }, provide) => provide(locale?.startsWith('ru') ? 'ru' : 'en'),
  t: ({ language }, provide) => provide(createTranslator(language)),

  async openApp({ browser, server, serverOptions, language }, provide, testInfo) {
    const pages: Page[] = [];
    await provide(async (user, path = '/', { position, ...options } = {}) => {
      const session = user && {
        token: user.token,
        profile: await user.api.request('PATCH /me', { body: { language } }),
      };
      const localStorage = Object.entries(buildStoredEntries(language, session)).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: VIEWPORTS[session?.profile.role === 'dispatcher' ? 1440 : 390],
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        permissions: position ? ['geolocation'] : [],
        geolocation: position && { latitude: position.lat, longitude: position.lng },
        ...options,
      });
      await routeBundlerRequests(context);
      const page = await context.newPage();
      pages.push(page);
      recordPageProblems(page, server.url);
      if (serverOptions?.startTime) await overrideDateHeader(server, page);
      await page.goto(path);
      return page;
    });
    const problems = pages.flatMap(takePageProblems);
    if (problems.length > 0) await testInfo.attach('page problems', { body: problems.join('\n') });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
