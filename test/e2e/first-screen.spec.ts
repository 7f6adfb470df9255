import { LANGUAGES } from '@/domain/enums';
import { createPassenger } from '@/test/server/support/users';
import {
  LATER_CHUNK_PATTERN,
  measureFirstScreenBytes,
  searchDestination,
  typePhoneNumber,
} from './support/first-screen';
import { expect, test } from './support/fixtures';

const MAX_GZIPPED_BYTES = 500_000;
/** This page has the app's origin without loading the app. */
const BLANK_PATH = '/api/health';

test.skip(Boolean(process.env.E2E_BUNDLER_URL), 'Only the production export is split into chunks');

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('sign-in works with at most 500 KB of gzipped script', async ({ openApp }) => {
      const page = await openApp(null, BLANK_PATH);

      expect(await measureFirstScreenBytes(page, typePhoneNumber)).toBeLessThanOrEqual(MAX_GZIPPED_BYTES);
    });

    test('Home finds an address with at most 500 KB of gzipped script', async ({ openApp, server }) => {
      const page = await openApp(await createPassenger(server), BLANK_PATH);

      expect(await measureFirstScreenBytes(page, searchDestination)).toBeLessThanOrEqual(MAX_GZIPPED_BYTES);
    });
  });
}

test('a screen whose download failed opens on Try again', async ({ openApp, server }) => {
  const page = await openApp(await createPassenger(server), BLANK_PATH);
  await page.route(LATER_CHUNK_PATTERN, (route) => route.abort());
  // A socket that connects refetches every query, which would retry the download by itself.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto('/trips');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();

  await page.unroute(LATER_CHUNK_PATTERN);
  await retryButton.click();

  await expect(page.getByRole('heading', { name: 'Trips', exact: true })).toBeVisible();
});

test('a language that cannot be downloaded leaves the current one', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await page.route('**/*.js', (route) => route.abort());

  await page.getByRole('button', { name: 'Русский' }).click();

  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await expect(page.getByLabel('Phone number')).toBeVisible();
});
