import { expect, test } from '@/test/e2e/support/fixtures';
import { generatePhone } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

test('sign-in', async ({ openApp, server, t }) => {
  const page = await openApp(null);
  const phone = generatePhone();
  const getCodeButton = page.getByRole('button', { name: t('signIn.getCode') });
  await expect(getCodeButton).toBeVisible();
  await captureScreen(page, 'sign-in-phone');

  await getCodeButton.click();
  await captureScreen(page, 'sign-in-phone-errors');

  server.sms.isFailing = true;
  await page.getByLabel(t('signIn.phone')).fill(generatePhone());
  await page.getByRole('checkbox').click();
  await getCodeButton.click();
  await expect(page.getByText(t('errors.codes.sms_unavailable'))).toBeVisible();
  await captureScreen(page, 'sign-in-sms-failed');

  server.sms.isFailing = false;
  await page.getByLabel(t('signIn.phone')).fill(phone);
  await getCodeButton.click();
  await page.getByLabel(t('signIn.code')).fill('482');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel(t('signIn.code')).fill(server.sms.getLatestCode(phone));
  await expect(page.getByLabel(t('signIn.name'))).toBeVisible();
  await captureScreen(page, 'sign-in-name');
});

test('unknown page', async ({ openApp, t }) => {
  const page = await openApp(null, '/no-such-page');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await captureScreen(page, 'not-found');
});
