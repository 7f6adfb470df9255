import type { Page } from '@playwright/test';
import { createRide } from '@/test/server/support/orders';
import { connectSocket } from '@/test/server/support/sockets';
import { expect, test } from './support/fixtures';

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

const findMessage = (page: Page, text: string) => page.getByTestId('message').filter({ hasText: text });

/** Drops the page's socket frames in either direction without closing the socket. */
async function interceptSocket(page: Page) {
  const link = { dropsRequests: false, dropsResponses: false };
  await page.routeWebSocket(/\/socket\.io\//, (clientSide) => {
    const serverSide = clientSide.connectToServer();
    clientSide.onMessage((frame) => link.dropsRequests || serverSide.send(frame));
    serverSide.onMessage((frame) => link.dropsResponses || clientSide.send(frame));
  });
  await page.reload();
  await sendMessage(page, 'Hello');
  await expect(findMessage(page, 'Hello')).toContainText('Sent');
  return link;
}

test('acceptance 9: a message sent offline is pending, then reaches the driver', async ({
  server,
  openApp,
}) => {
  const { passenger, driver, tripId } = await createRide(server);
  const driverPage = await openApp(driver, `/chat/${tripId}`);
  const page = await openApp(passenger, `/chat/${tripId}`);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await sendMessage(page, 'Gate 3');
  await expect(page.getByText('No connection — call the dispatcher')).toBeVisible();
  await expect(findMessage(page, 'Gate 3')).toContainText('Pending');
  await expect(driverPage.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(findMessage(driverPage, 'Gate 3')).toHaveCount(1);
  await expect(findMessage(page, 'Gate 3')).toContainText('Read');
});

test('a message sent over a dead link survives a restart and is delivered once', async ({
  server,
  openApp,
}) => {
  const { passenger, driver, tripId } = await createRide(server);
  const driverSocket = await connectSocket(server, driver);
  const page = await openApp(passenger, `/chat/${tripId}`);
  const link = await interceptSocket(page);

  link.dropsRequests = true;
  await sendMessage(page, 'Gate 3');
  await expect(findMessage(page, 'Gate 3')).toContainText('Pending');
  await page.reload();
  await expect(findMessage(page, 'Gate 3')).toContainText('Pending');

  link.dropsRequests = false;
  await expect(findMessage(page, 'Gate 3')).toContainText('Sent');
  await driverSocket.flushEvents();
  expect(driverSocket.listEvents('message:new').map(({ body }) => body)).toEqual(['Hello', 'Gate 3']);
});

test('a lost acknowledgement neither doubles nor reorders messages', async ({ server, openApp }) => {
  const { passenger, driver, tripId } = await createRide(server);
  const driverSocket = await connectSocket(server, driver);
  const listDeliveredBodies = () => driverSocket.listEvents('message:new').map(({ body }) => body);
  const page = await openApp(passenger, `/chat/${tripId}`);
  const link = await interceptSocket(page);

  link.dropsResponses = true;
  await sendMessage(page, 'Gate A');
  await sendMessage(page, 'Gate B');
  await expect.poll(listDeliveredBodies).toContain('Gate A');
  link.dropsResponses = false;

  await expect(findMessage(page, 'Gate B')).toContainText('Sent');
  await expect.poll(listDeliveredBodies).toEqual(['Hello', 'Gate A', 'Gate B']);
  await expect(page.getByTestId('message')).toHaveCount(3);
});

test('the unread badge counts new messages until the chat is opened', async ({ server, openApp }) => {
  const { passenger, driver, order, tripId } = await createRide(server);
  const page = await openApp(passenger, `/orders/${order.id}`);
  await expect(page.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();

  await (await connectSocket(server, driver)).sendMessage(tripId, 'Which entrance?');
  await page.getByRole('button', { name: 'Chat, 1 unread' }).click();
  await expect(findMessage(page, 'Which entrance?')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
});

test('a message toast leaves the back button uncovered', async ({ server, openApp }) => {
  const { passenger, driver, tripId } = await createRide(server);
  const page = await openApp(passenger, '/favorites');
  const backButton = (await page.getByRole('button', { name: 'Back' }).boundingBox())!;
  await sendMessage(await openApp(driver, `/chat/${tripId}`), 'I am at the gate');
  const toast = page.getByRole('button', { name: 'I am at the gate' });

  await expect
    .poll(async () => (await toast.boundingBox())?.y)
    .toBeGreaterThan(backButton.y + backButton.height);
});
