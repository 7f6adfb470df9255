import pg from 'pg';
import { createTestDatabase } from '@/test/server/support/database';
import { startGatewayStub } from './gateway-stub';
import { createLedger } from './ledger';
import { createServerCluster } from './server-cluster';

export type Environment = Awaited<ReturnType<typeof createEnvironment>>;

/** Creates the database and the gateways of one run. No server is started yet. */
export async function createEnvironment(serverArguments?: string[]) {
  const database = await createTestDatabase();
  const gateway = await startGatewayStub();
  const ledger = createLedger();
  const cluster = createServerCluster({
    serverArguments,
    databaseUrl: database.url,
    gatewayUrl: gateway.url,
    ledger,
  });
  const pool = new pg.Pool({ connectionString: database.url, application_name: 'kareta-simulation', max: 2 });
  // Dropping the database terminates connections that are still closing.
  pool.on('error', () => undefined);
  const abortController = new AbortController();

  return {
    gateway,
    ledger,
    cluster,
    pool,
    signal: abortController.signal,
    async stop(): Promise<void> {
      abortController.abort();
      await cluster.stop();
      gateway.stop();
      await pool.end();
      await database.drop();
    },
  };
}
