import { createHttpApi } from '@/lib/http-api';
import type { Services } from '@/lib/services';
import { createSocketRealtime } from '@/lib/socket-realtime';
import { recordServerTime } from './clock';
import { recordRequestOutcome } from './connectivity';
import { expireSession, useSession } from './session';

const getToken = () => useSession.getState().token;

/** The HTTP and socket clients, connected to the session, connectivity and clock stores. */
export function createServerClients(serverUrl: string): Pick<Services, 'serverUrl' | 'api' | 'realtime'> {
  return {
    serverUrl,
    api: createHttpApi({
      serverUrl,
      getToken,
      onUnauthorized(token) {
        if (token === getToken()) expireSession();
      },
      onReachability: recordRequestOutcome,
      onServerTime: recordServerTime,
    }),
    realtime: createSocketRealtime({ serverUrl, readToken: getToken }),
  };
}
