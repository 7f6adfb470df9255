import type { favoriteEndpoints } from '@/domain/contracts/favorites';
import type { Handlers } from '@/server/http/handlers';
import { createFavorite, deleteFavorite, listFavorites, renameFavorite } from './favorites';

export const favoriteHandlers: Handlers<typeof favoriteEndpoints> = {
  'GET /places': (context, { user }) => listFavorites(context, user.id),
  'POST /places': (context, { user, body }) => createFavorite(context, user.id, body),
  'PATCH /places/:id': (context, { user, params, body }) =>
    renameFavorite(context, user.id, params.id, body.label),
  'DELETE /places/:id': async (context, { user, params }) => {
    await deleteFavorite(context, user.id, params.id);
    return { ok: true };
  },
};
