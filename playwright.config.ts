import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

export default defineConfig({
  workers: 1,
  // A flow that passes only on its retry is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    timezoneId: 'Europe/Moscow',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { locale: 'en-GB' } },
    { name: 'ru', testDir: 'test/screens', use: { locale: 'ru-RU' }, timeout: 300_000 },
    { name: 'en', testDir: 'test/screens', use: { locale: 'en-GB' }, timeout: 300_000 },
  ],
});
