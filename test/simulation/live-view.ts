import { setTimeout as sleep } from 'node:timers/promises';
import type { ClientEventName, ServerEventName } from '@/domain/contracts/socket-events';
import { ApiError, NO_RESPONSE_STATUS, toApiError } from '@/lib/api-error';
import { connectSocket, type TestSocket } from '@/test/server/support/sockets';
import { sendWithRetry, type Client } from './client';
import type { Environment } from './environment';
import { pollCondition } from './wait-until';

const REFETCH_EVENTS: ServerEventName[] = ['order:update', 'message:new', 'query:invalidate'];

export interface ViewDefinition {
  /** Returns one line for each thing that the screen shows. */
  fetchLines(client: Client): Promise<string[]>;
  /** Selects the same lines for the profile id in `$1`. */
  expectedLinesSql: string;
  throttleMs: number;
}

function throwNetworkError(): never {
  throw new ApiError(NO_RESPONSE_STATUS, { code: 'network', message: 'The socket is disconnected' });
}

export type LiveView = ReturnType<typeof openLiveView>;

/** A screen that refetches only after a socket event or a reconnection, so a lost event leaves it stale. */
export function openLiveView(
  { cluster, ledger, pool, signal }: Environment,
  client: Client,
  view: ViewDefinition,
) {
  let connection: TestSocket | null = null;
  let lines: string[] = [];
  let isStale = true;
  let isClosed = false;

  async function reconnectSocket(): Promise<void> {
    connection = await connectSocket({ url: cluster.pickUrl() }, client).catch(() => null);
    connection?.socket.onAny((name) => (isStale ||= REFETCH_EVENTS.includes(name)));
    isStale = true;
  }

  async function followEvents(): Promise<void> {
    while (!isClosed && !signal.aborted) {
      if (!connection?.socket.connected) await reconnectSocket();
      if (isStale) {
        isStale = false;
        lines = await view.fetchLines(client);
      }
      await sleep(view.throttleMs);
    }
  }

  async function findDifferences(): Promise<string[]> {
    const { rows } = await pool.query<{ line: string }>(view.expectedLinesSql, [client.id]);
    const missingLines = new Set(rows.map(({ line }) => line));
    const extraLines = lines.filter((line) => !missingLines.delete(line));
    return [...extraLines.map((line) => `+${line}`), ...Array.from(missingLines, (line) => `-${line}`)];
  }

  const closing = followEvents()
    .catch((error) => ledger.addViolation('client failure', String(error)))
    .finally(() => connection?.socket.close());

  return {
    dropSocket: () => void connection?.socket.io.engine.close(),
    sendEvent: (name: ClientEventName, payload: object) =>
      sendWithRetry(ledger, async () => {
        if (!connection?.socket.connected) throwNetworkError();
        const reply = await connection.send(name, payload).catch(throwNetworkError);
        if (!reply.ok) throw toApiError(reply.error);
        return reply;
      }),
    /** Reports a violation unless the view comes to match the database. */
    async verifyAndClose(): Promise<void> {
      if (!(await pollCondition(async () => (await findDifferences()).length === 0)))
        ledger.addViolation('stale client', `${client.name}: ${(await findDifferences()).join(', ')}`);
      isClosed = true;
      await closing;
    },
  };
}
