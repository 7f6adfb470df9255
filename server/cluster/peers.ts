import type pg from 'pg';

const CHANNEL_NAME = 'kareta_peers';

const SELECT_SERVERS_SQL = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = current_setting('application_name')`;

export const ANNOUNCE_SHUTDOWN_SQL = `NOTIFY ${CHANNEL_NAME}, 'leave'`;

export interface PeerTracker {
  hasPeers(): boolean;
  /** True if, since the previous call, a peer's connection has ended without announcing a shutdown. */
  detectLostPeer(): Promise<boolean>;
}

/** Tracks the bus connection of every server, this one included, by its backend process id. */
export async function trackPeers(client: pg.Client, onPeerJoined: () => void): Promise<PeerTracker> {
  const serverIds = new Set<number>();
  const listConnectedIds = async () =>
    (await client.query<{ pid: number }>(SELECT_SERVERS_SQL)).rows.map(({ pid }) => pid);

  client.on('notification', ({ channel, payload, processId }) => {
    if (channel !== CHANNEL_NAME) return;
    if (payload === 'leave') return void serverIds.delete(processId);
    serverIds.add(processId);
    if (serverIds.size > 1) onPeerJoined();
  });
  await client.query(`LISTEN ${CHANNEL_NAME}; NOTIFY ${CHANNEL_NAME}, 'join'`);
  for (const id of await listConnectedIds()) serverIds.add(id);

  return {
    hasPeers: () => serverIds.size > 1,
    async detectLostPeer() {
      // A peer that joins or leaves during the query is not lost.
      const expectedIds = [...serverIds];
      const connectedIds = await listConnectedIds();
      const lostIds = expectedIds.filter((id) => serverIds.has(id) && !connectedIds.includes(id));
      for (const id of lostIds) serverIds.delete(id);
      return lostIds.length > 0;
    },
  };
}
