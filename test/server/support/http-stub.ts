import { createServer, type RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import { listenOnAddress } from '@/server/http/listener';

/** Serves `listener` on loopback until the current test ends, and returns its origin. */
export async function startHttpStub(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  const port = await listenOnAddress(server, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${port}`;
}
