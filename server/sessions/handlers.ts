import type { sessionEndpoints } from '@/domain/contracts/sessions';
import type { Handlers } from '@/server/http/handlers';
import { signIn, signOut } from './sign-in';
import { sendSignInCode } from './sign-in-codes';

export const sessionHandlers: Handlers<typeof sessionEndpoints> = {
  'POST /sessions/code': (context, { body, clientAddress }) => sendSignInCode(context, body, clientAddress),
  'POST /sessions': (context, { body }) => signIn(context, body),
  'DELETE /sessions/current': async (context, { user, token }) => {
    await signOut(context, user.id, token);
    return { ok: true };
  },
};
