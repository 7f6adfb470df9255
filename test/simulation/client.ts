import { setTimeout as sleep } from 'node:timers/promises';
import type { EndpointKey } from '@/domain/contracts/endpoints';
import type { ApiInput, ApiResponse } from '@/lib/api';
import { ApiError, type ApiErrorCode } from '@/lib/api-error';
import { createTestApi } from '@/test/server/support/api-client';
import type { Ledger } from './ledger';
import type { ServerCluster } from './server-cluster';

const RETRY_TIMEOUT_MS = 60_000;
const RETRY_DELAY_MS = 100;
const TRANSIENT_CODES: ApiErrorCode[] = ['network', 'timeout', 'service_unavailable'];
/** No request of the simulation justifies these, whichever race it loses. */
const UNEXPECTED_CODES: ApiErrorCode[] = [
  'internal_error',
  'unauthorized',
  'forbidden',
  'validation_failed',
  'idempotency_key_reused',
];

/** Repeats `send` until it gets a definite answer, as the app does. Resolves to null if that is a refusal. */
export async function sendWithRetry<Result>(
  ledger: Ledger,
  send: () => Promise<Result>,
): Promise<Result | null> {
  const deadline = performance.now() + RETRY_TIMEOUT_MS;
  while (performance.now() < deadline) {
    try {
      const result = await send();
      ledger.countOutcome('ok');
      return result;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      ledger.countOutcome(error.code);
      if (UNEXPECTED_CODES.includes(error.code)) ledger.addViolation('unexpected error', error.message);
      if (!TRANSIENT_CODES.includes(error.code)) return null;
      await sleep(RETRY_DELAY_MS);
    }
  }
  throw new Error(`A request got no definite answer within ${RETRY_TIMEOUT_MS} ms`);
}

export type Client = ReturnType<typeof createClient>;

export function createClient(
  { cluster, ledger }: { cluster: ServerCluster; ledger: Ledger },
  user: { id: string; name: string; token: string },
) {
  return {
    ...user,
    request: <Key extends EndpointKey>(key: Key, input: ApiInput<Key>): Promise<ApiResponse<Key> | null> =>
      sendWithRetry(ledger, () =>
        createTestApi(cluster.pickUrl(), user.token).request(key, ...([input] as never)),
      ),
  };
}
