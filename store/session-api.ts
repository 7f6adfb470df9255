import type { Api } from '@/lib/api';
import { createHttpApi } from '@/lib/http-api';
import { recordServerTime } from './clock';
import { recordRequestOutcome } from './connectivity';
import { expireSession, useSession } from './session';

/** The HTTP client, connected to the session, connectivity and clock stores. */
export function createSessionApi(serverUrl: string): Api {
  return createHttpApi({
    serverUrl,
    getToken: () => useSession.getState().token,
    onUnauthorized(token) {
      if (token === useSession.getState().token) expireSession();
    },
    onReachability: recordRequestOutcome,
    onServerTime: recordServerTime,
  });
}
