import type { profileEndpoints } from '@/domain/contracts/profile';
import type { Handlers } from '@/server/http/handlers';
import { deleteAccount, previewDeletion } from './delete-account';
import { getProfile, updateProfile } from './profiles';

export const profileHandlers: Handlers<typeof profileEndpoints> = {
  'GET /me': (context, { user }) => getProfile(context, user.id),
  'PATCH /me': (context, { user, body }) => updateProfile(context, user.id, body),
  'GET /me/deletion': (context, { user }) => previewDeletion(context, user.id),
  'DELETE /me': async (context, { user }) => {
    await deleteAccount(context, user.id);
    return { ok: true };
  },
};
