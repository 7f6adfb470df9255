import type pg from 'pg';

const CHANNEL_NAME = 'kareta_peers';

const SELECT_PEERS_SQL = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = current_setting('application_name')`;

export const ANNOUNCE_SHUTDOWN_SQL = `NOTIFY ${CHANNEL_NAME}, 'leave'`;

/**
 * Tracks the bus connection of every server by its backend process id. The returned function resolves to
 * true if, since its previous call, one of them has ended without announcing a shutdown.
 */
export async function trackPeers(client: pg.Client): Promise<() => Promise<boolean>> {
  const peerIds = new Set<number>();
  const listConnectedIds = async () =>
    (await client.query<{ pid: number }>(SELECT_PEERS_SQL)).rows.map(({ pid }) => pid);

  client.on('notification', ({ channel, payload, processId }) => {
    if (channel !== CHANNEL_NAME) return;
    if (payload === 'join') peerIds.add(processId);
    else peerIds.delete(processId);
  });
  await client.query(`LISTEN ${CHANNEL_NAME}; NOTIFY ${CHANNEL_NAME}, 'join'`);
  for (const id of await listConnectedIds()) peerIds.add(id);

  return async () => {
    // A peer that joins or leaves during the query is not lost.
    const expectedIds = [...peerIds];
    const connectedIds = await listConnectedIds();
    const lostIds = expectedIds.filter((id) => peerIds.has(id) && !connectedIds.includes(id));
    for (const id of lostIds) peerIds.delete(id);
    return lostIds.length > 0;
  };
}
