import pg from 'pg';
import type { Logger } from 'pino';
import { ANNOUNCE_SHUTDOWN_SQL, trackPeers, type PeerTracker } from './peers';

const CHANNEL_NAME = 'kareta_cluster';
const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 2000;
const TIMEOUT_MS = 10_000;

interface NotifyChannelOptions {
  databaseUrl: string;
  logger: Logger;
  onPayload(payload: string): void;
  onConnectionChange(isConnected: boolean): void;
  onPeerJoined(): void;
  /** Another server has crashed or lost its connection. */
  onPeerLost(): void;
}

/** A dedicated LISTEN connection that reconnects. Rejects if the first connection fails. */
export async function openNotifyChannel(options: NotifyChannelOptions) {
  const { databaseUrl, logger, onPayload, onConnectionChange, onPeerJoined, onPeerLost } = options;
  let activeClient: pg.Client | null = null;
  let peerTracker: PeerTracker;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingReconnect = Promise.resolve();
  let isClosed = false;

  function handleConnectionLoss(client: pg.Client, error: unknown): void {
    if (client !== activeClient) return;
    activeClient = null;
    void client.end();
    logger.warn({ err: error }, 'Cluster bus disconnected');
    onConnectionChange(false);
    scheduleReconnect();
  }

  async function openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'kareta-bus',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (error) => handleConnectionLoss(client, error));
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === CHANNEL_NAME) onPayload(payload);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL_NAME}`);
      peerTracker = await trackPeers(client, onPeerJoined);
    } catch (error) {
      void client.end();
      throw error;
    }
    activeClient = client;
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      pendingReconnect = openConnection().then(() => {
        logger.info('Cluster bus reconnected');
        if (!isClosed) onConnectionChange(true);
      }, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  let lastQuery = Promise.resolve();

  /** Runs statements one at a time, in call order. A failure counts as a lost connection. */
  function enqueueQuery(runQuery: (client: pg.Client) => Promise<unknown>): Promise<void> {
    lastQuery = lastQuery.then(async () => {
      const client = activeClient;
      if (client) await runQuery(client).catch((error) => handleConnectionLoss(client, error));
    });
    return lastQuery;
  }

  /** Also detects that this connection died without a TCP reset, which looks the same as a quiet channel. */
  async function checkPeers(): Promise<void> {
    if (await peerTracker.detectLostPeer()) onPeerLost();
  }

  await openConnection();
  const heartbeatTimer = setInterval(() => void enqueueQuery(checkPeers), HEARTBEAT_INTERVAL_MS);

  return {
    isConnected: () => activeClient !== null,
    hasPeers: () => peerTracker.hasPeers(),
    /** Sends `payloads` in one transaction. They are dropped while the channel is disconnected. */
    notify: (payloads: string[]) =>
      enqueueQuery((client) =>
        client.query(`SELECT pg_notify('${CHANNEL_NAME}', unnest($1::text[]))`, [payloads]),
      ),
    async close(): Promise<void> {
      isClosed = true;
      clearInterval(heartbeatTimer);
      clearTimeout(reconnectTimer);
      await pendingReconnect;
      await enqueueQuery((client) => client.query(ANNOUNCE_SHUTDOWN_SQL));
      const client = activeClient;
      activeClient = null;
      await client?.end();
    },
  };
}
