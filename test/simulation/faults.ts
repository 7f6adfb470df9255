import type { Simulation } from './population';

/** Ends the servers' connections to the simulation's own database, and no others. */
const TERMINATE_SERVER_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend' AND usename = current_user
    AND application_name <> current_setting('application_name')`;

/** Each function resolves once its fault has ended. */
export const FAULTS = {
  stallGateways: ({ gateway }) => gateway.stallRequests(),
  dropSockets: ({ liveViews }) => liveViews.forEach((view) => view.dropSocket()),
  cutDatabaseConnections: ({ pool }) => pool.query(TERMINATE_SERVER_CONNECTIONS_SQL),
  async killServer({ cluster }) {
    await cluster.killOldestServer();
    await cluster.startServer();
  },
} satisfies Record<string, (simulation: Simulation) => unknown>;
