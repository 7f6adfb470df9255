import { startServerProcess, type ServerProcess } from '@/test/server/support/server-process';
import { TEST_SETTINGS } from '@/test/server/support/test-server';
import type { Ledger } from './ledger';

interface ClusterOptions {
  serverArguments: string[] | undefined;
  databaseUrl: string;
  gatewayUrl: string;
  ledger: Ledger;
}

export type ServerCluster = ReturnType<typeof createServerCluster>;

export function createServerCluster({ serverArguments, databaseUrl, gatewayUrl, ledger }: ClusterOptions) {
  const servers: ServerProcess[] = [];
  let requestCount = 0;
  const settings = {
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    SMS_GATEWAY_URL: `${gatewayUrl}/sms?to={to}&text={text}`,
    SMS_TIMEOUT_MS: '2000',
    VALHALLA_URL: gatewayUrl,
    RATE_LIMIT_PER_USER: '1000000',
  };

  function startServer(): Promise<void> {
    const server = startServerProcess(settings, serverArguments);
    servers.push(server);
    server.child.on('close', () => {
      if (!server.child.killed) ledger.addViolation('server exit', server.describeExit());
    });
    server.logLines.on('line', (line) => {
      if (line.includes('"Unhandled error"')) ledger.addViolation('unhandled error', line);
    });
    return server.waitUntilListening();
  }

  return {
    startServer,
    killOldestServer: () => servers.shift()?.kill(),
    /** Round robin, so that two requests sent together reach different servers. */
    pickUrl(): string {
      const urls = servers.flatMap((server) => server.url ?? []);
      const url = urls[requestCount++ % urls.length];
      if (!url) throw new Error('No server is running');
      return url;
    },
    stop: () => Promise.all(servers.splice(0).map((server) => server.kill())),
  };
}
