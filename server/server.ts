import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Logger } from 'pino';
import { startAutoAssign } from './auto-assign/scheduler';
import { connectClusterBus } from './cluster/bus';
import type { Config } from './config';
import type { ServerContext } from './context';
import { createPool, createQueryBuilder } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createOpenOrderCache } from './dispatch/open-order-cache';
import type { PushGateway } from './gateways/push-gateway';
import { createRoadRouter, type RoadRouter } from './gateways/road-router';
import type { SmsSender } from './gateways/sms';
import { createHttpApp } from './http/app';
import { closeHttpServer, listenOnAddress } from './http/listener';
import { startJobWorker } from './jobs/worker';
import { createLogger } from './logger';
import { createPersonalOrderBatcher } from './orders/insert-orders';
import { createPlaceCatalog } from './places/place-catalog';
import { createDriverStatusCache } from './positions/driver-status';
import { PositionStore } from './positions/position-store';
import { createRealtimePublisher } from './realtime/publisher';
import { startRealtime } from './realtime/start-realtime';
import { createSessionStore } from './sessions/session-store';
import { createTariffCache } from './tariffs/tariff-cache';

const STATEMENT_TIMEOUT_MS = 30_000;

export interface ServerOptions {
  config: Config;
  sms: SmsSender;
  push?: PushGateway;
  router?: RoadRouter;
  logger?: Logger;
  now?: () => Date;
  /** The exported web app. Without it, only the API and the sockets are served. */
  webDirectory?: string;
  /** Routes that the entry point serves on the same port. */
  extraRoutes?: Hono;
  /** Whether this server runs queued jobs and auto-assignment. Defaults to true. */
  runsBackgroundWork?: boolean;
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

async function createContext(options: ServerOptions): Promise<ServerContext> {
  const {
    config,
    sms,
    push = null,
    logger = createLogger(config.logLevel),
    now = () => new Date(),
  } = options;
  const pool = createPool(
    {
      connectionString: config.databaseUrl,
      application_name: 'kareta',
      max: config.databasePoolSize,
      // Reconnecting would discard the prepared statements.
      idleTimeoutMillis: 600_000,
      keepAlive: true,
      // On a large database, compiling a query or starting workers for it takes longer than running it.
      options: '-c jit=off -c max_parallel_workers_per_gather=0',
      statement_timeout: STATEMENT_TIMEOUT_MS,
      // Releases the row locks of a server that crashed in the middle of a transaction.
      idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    },
    (error) => logger.warn({ err: error }, 'Database connection lost'),
  );
  const bus = await connectClusterBus(config.databaseUrl, logger);
  const core = { config, logger, now, sms, push, pool, client: pool, db: createQueryBuilder(pool), bus };
  const positions = new PositionStore();
  return {
    ...core,
    router: options.router ?? createRoadRouter({ valhallaUrl: config.valhallaUrl, logger }),
    sessions: createSessionStore(core),
    tariffs: createTariffCache(core),
    openOrders: createOpenOrderCache(core),
    personalOrderBatcher: createPersonalOrderBatcher(core),
    places: createPlaceCatalog(core, logger),
    positions,
    driverStatuses: createDriverStatusCache(core),
    realtime: createRealtimePublisher({ bus, positions }),
  };
}

/** Migrates the database, then serves the API, the sockets and the web app on one port. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, webDirectory, extraRoutes, runsBackgroundWork = true } = options;
  await migrateDatabase(config.databaseUrl);
  const context = await createContext(options);
  await context.places.getIndex();

  const app = createHttpApp(context, webDirectory);
  if (extraRoutes) app.route('/', extraRoutes);
  const httpServer = createServer(getRequestListener(app.fetch));
  const stopRealtime = await startRealtime(context, httpServer);
  const port = await listenOnAddress(httpServer, config);
  const backgroundStops = runsBackgroundWork ? [await startJobWorker(context), startAutoAssign(context)] : [];
  context.logger.info({ host: config.host, port }, 'Server listening');

  return {
    port,
    context,
    async stop() {
      await Promise.all([
        closeHttpServer(httpServer),
        stopRealtime(),
        ...backgroundStops.map((stop) => stop()),
      ]);
      await context.bus.close();
      await context.pool.end();
      context.logger.info('Server stopped');
    },
  };
}
