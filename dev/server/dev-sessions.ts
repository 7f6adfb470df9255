import { createNotFoundError } from '@/domain/errors';
import type { Api } from '@/lib/api';
import { createHttpApi } from '@/lib/http-api';
import type { RunningServer } from '@/server/server';
import { createSession } from '@/server/sessions/session-token';

export interface DevSession {
  profileId: string;
  token: string;
  serverUrl: string;
  api: Api;
}

/** Signs in an existing profile without a code. */
export async function openDevSession({ context, port }: RunningServer, phone: string): Promise<DevSession> {
  const { id } = await context.db
    .selectFrom('profiles')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow(() => createNotFoundError(`Profile ${phone}`));
  const token = await createSession(context, id, context.now());
  const serverUrl = `http://127.0.0.1:${port}`;
  return { profileId: id, token, serverUrl, api: createHttpApi({ serverUrl, getToken: () => token }) };
}
