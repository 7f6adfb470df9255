import { Gauge, Histogram, register as processRegistry, Registry } from 'prom-client';
import { createNotFoundError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { matchesSecret, parseBearerToken } from '@/server/sessions/session-token';
import { createResponse } from './responses';

export interface Metrics {
  recordRequest(route: string, status: number, durationMs: number): void;
  /** Rejects with `not_found` unless the header carries `METRICS_TOKEN`. */
  serveScrape(authorizationHeader: string | undefined): Promise<Response>;
}

const JOB_COUNTS_SQL = `
  SELECT count(*) FILTER (WHERE attempts < max_attempts AND run_at < now() - interval '1 minute') AS overdue,
         count(*) FILTER (WHERE attempts >= max_attempts AND locked_at IS NULL) AS failed
  FROM graphile_worker.jobs`;

export function createMetrics({ config, pool, bus }: ServerContext): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const requestDuration = new Histogram({
    name: 'kareta_http_request_duration_seconds',
    help: 'API request duration',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers,
  });
  const labelNames = ['state'];
  const connections = new Gauge({
    name: 'kareta_database_connections',
    help: 'Pool usage',
    labelNames,
    registers,
  });
  const jobs = new Gauge({ name: 'kareta_jobs', help: 'Jobs that need attention', labelNames, registers });
  const busConnected = new Gauge({
    name: 'kareta_cluster_bus_connected',
    help: '1 while LISTEN is up',
    registers,
  });

  async function updateGauges(): Promise<void> {
    connections.set({ state: 'open' }, pool.totalCount);
    connections.set({ state: 'idle' }, pool.idleCount);
    connections.set({ state: 'waiting' }, pool.waitingCount);
    busConnected.set(Number(bus.isConnected()));
    // The other metrics matter most while the database is down.
    if (!bus.isConnected()) return;
    const { rows } = await pool.query<Record<string, number>>(JOB_COUNTS_SQL);
    for (const [state, count] of Object.entries(rows[0] ?? {})) jobs.set({ state }, count);
  }

  return {
    recordRequest(route, status, durationMs) {
      if (config.metricsToken) requestDuration.observe({ route, status }, durationMs / 1000);
    },
    async serveScrape(authorizationHeader) {
      const token = parseBearerToken(authorizationHeader);
      if (!token || !config.metricsToken || !matchesSecret(token, config.metricsToken))
        throw createNotFoundError('Route');
      await updateGauges();
      const text = await Registry.merge([processRegistry, registry]).metrics();
      return createResponse(text, 200, registry.contentType);
    },
  };
}
