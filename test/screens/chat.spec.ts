import { expect, test } from '@/test/e2e/support/fixtures';
import { createRide } from '@/test/server/support/orders';
import { connectSocket } from '@/test/server/support/sockets';
import { createDriver } from '@/test/server/support/users';
import { captureScreen } from './support/capture-screen';

test('chat between a passenger and a driver', async ({ server, openApp, t }) => {
  const driver = await createDriver(server, { name: 'Константин Преображенский' });
  const { passenger, dispatcher, tripId } = await createRide(server, { driver, state: 'en_route' });
  const page = await openApp(passenger, `/chat/${tripId}`);
  await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  const input = page.getByRole('textbox', { name: t('chat.message') });
  await input.fill('Заезжайте со стороны Газетного переулка, шлагбаум откроет охрана. Второй подъезд.');
  await input.press('Enter');
  await expect(page.getByText(t('chat.status.sent'))).toBeVisible();
  await (await connectSocket(server, driver)).sendMessage(tripId, 'Понял, буду через 7 минут');
  await (
    await connectSocket(server, dispatcher)
  ).sendMessage(tripId, 'Пропуск: https://pass.example/0123456789abcdef0123456789abcdef');
  await driver.api.request('POST /trips/:id/messages/read', {
    params: { id: tripId },
    body: { sequence: Number.MAX_SAFE_INTEGER },
  });
  await page.getByRole('button', { name: t('chat.quickReplies.comingOut') }).click();
  await expect(page.getByTestId('message')).toHaveCount(4);
  await captureScreen(page, 'chat-thread');

  const driverPage = await openApp(driver, `/chat/${tripId}`);
  await expect(driverPage.getByTestId('message')).toHaveCount(4);
  await driverPage
    .getByRole('textbox', { name: t('chat.message') })
    .fill('Стою у второго подъезда. '.repeat(41));
  await captureScreen(driverPage, 'chat-driver-too-long');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('chat.quickReplies.atEntrance') }).click();
  await expect(page.getByText(t('chat.status.pending'))).toBeVisible();
  await captureScreen(page, 'chat-offline');
});

test('chat an hour after the trip', async ({ server, openApp, t }) => {
  const { passenger, driver, tripId } = await createRide(server, { state: 'done' });
  await (await connectSocket(server, driver)).sendMessage(tripId, 'Вы забыли зонт, передам его диспетчеру');
  server.clock.advance({ hours: 1 });

  const page = await openApp(passenger, `/chat/${tripId}`);
  await expect(page.getByText(t('chat.closed'))).toBeVisible();
  await expect(page.getByTestId('message')).toBeVisible();
  await captureScreen(page, 'chat-closed');

  const driverPage = await openApp(driver, `/chat/${tripId}`);
  await expect(driverPage.getByText(t('chat.unavailableTitle'))).toBeVisible();
  await captureScreen(driverPage, 'chat-unavailable');
});
