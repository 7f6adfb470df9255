import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 60_000;
const IDLE_SWEEP_INTERVAL_MS = 25;
const DRAIN_TIMEOUT_MS = 10_000;

/** Returns the bound port, which differs from `port` when that is 0. */
export async function listenOnAddress(
  server: Server,
  { host, port }: { host: string; port: number },
): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  // The backlog absorbs every phone reconnecting at once after a restart.
  await once(server.listen({ host, port, backlog: 4096 }), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot listen on ${host}:${port} (${error.code}). Set HOST or PORT to a free address.`,
      );
    },
  );
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections and waits for the requests in progress. */
export async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at the time of the call.
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'));
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweepTimer);
  clearTimeout(drainTimer);
}
