import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import type { UserSocket } from './local-sockets';

export const CONNECTION_TTL_SECONDS = 75;
const RENEWAL_INTERVAL_MS = 30_000;

// Expiry uses the database's clock, which all servers share. A closed socket's row expires at once.
const UPSERT_CONNECTIONS = `
  INSERT INTO driver_connections (driver_id, socket_id, expires_at)
  SELECT driver_id, socket_id, now() + make_interval(secs => ttl_seconds)
  FROM unnest($1::uuid[], $2::text[], $3::integer[]) AS batch (driver_id, socket_id, ttl_seconds)
  ON CONFLICT (driver_id, socket_id) DO UPDATE SET expires_at = excluded.expires_at`;

/** True if the driver has an open socket on any server. */
export async function isDriverConnected({ client }: Executor, driverId: string): Promise<boolean> {
  const { rows } = await client.query(
    'SELECT 1 FROM driver_connections WHERE driver_id = $1 AND expires_at > now() LIMIT 1',
    [driverId],
  );
  return rows.length > 0;
}

/** Mirrors this server's driver sockets to the database, one statement at a time. */
export function startDriverPresence({ client, logger }: ServerContext) {
  const openSockets = new Set<UserSocket>();
  const unwrittenSockets = new Set<UserSocket>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function writeBatch(): Promise<void> {
    const sockets = [...unwrittenSockets];
    if (sockets.length === 0) return;
    unwrittenSockets.clear();
    await client.query(UPSERT_CONNECTIONS, [
      sockets.map((socket) => socket.data.user.id),
      sockets.map((socket) => socket.id),
      sockets.map((socket) => (openSockets.has(socket) ? CONNECTION_TTL_SECONDS : -1)),
    ]);
  }

  /** A failed write needs no retry: the next renewal or the expiry repairs it. */
  function enqueueWrite(write: () => Promise<unknown>): void {
    lastWrite = lastWrite
      .then(write)
      .catch((error) => logger.warn({ err: error }, 'Driver presence not written'));
  }

  const timer = setInterval(() => {
    for (const socket of openSockets) unwrittenSockets.add(socket);
    enqueueWrite(writeBatch);
    enqueueWrite(() => client.query('DELETE FROM driver_connections WHERE expires_at < now()'));
  }, RENEWAL_INTERVAL_MS);

  function recordConnection(socket: UserSocket, isOpen: boolean): void {
    if (socket.data.user.role !== 'driver') return;
    if (isOpen) openSockets.add(socket);
    else openSockets.delete(socket);
    unwrittenSockets.add(socket);
    enqueueWrite(writeBatch);
  }

  return {
    recordConnection,
    async stop(): Promise<void> {
      clearInterval(timer);
      await lastWrite;
    },
  };
}
