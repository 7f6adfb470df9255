import type { Page, WebSocketRoute } from '@playwright/test';

/**
 * Controls the link between a page and the API. Unlike `setOffline`, the browser still reports a
 * connection and can reload the app. Reloads the page, because only new sockets can be intercepted.
 */
export async function createApiLink(page: Page) {
  const context = page.context();
  const sockets: WebSocketRoute[] = [];
  let isConnected = true;

  await context.route(/\/(api|socket\.io)\//, (route) => (isConnected ? route.fallback() : route.abort()));
  await context.routeWebSocket(/\/socket\.io\//, (socket) => {
    if (isConnected) sockets.push(socket, socket.connectToServer());
    else void socket.close();
  });
  await page.reload();

  return {
    async disconnect() {
      isConnected = false;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    reconnect() {
      isConnected = true;
    },
  };
}
