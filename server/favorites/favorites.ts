import type { Favorite } from '@/domain/contracts/favorites';
import type { PlaceInput } from '@/domain/contracts/place';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { MAX_FAVORITE_COUNT } from '@/domain/limits';
import { isInServiceArea } from '@/domain/service-area';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { runTransaction } from '@/server/db/transaction';
import { lockProfile } from '@/server/profiles/profiles';

const FAVORITE_COLUMNS = [
  'id',
  'profileId',
  'label',
  'address',
  'lat',
  'lng',
  'kind',
  'entrance',
  'inServiceArea',
] as const;

export function listFavorites({ db }: Executor, profileId: string): Promise<Favorite[]> {
  return db
    .selectFrom('places')
    .select(FAVORITE_COLUMNS)
    .where('profileId', '=', profileId)
    .orderBy('number')
    .execute();
}

function isSameFavorite(favorite: Favorite, place: PlaceInput): boolean {
  return (
    favorite.label === place.label &&
    favorite.lat === place.lat &&
    favorite.lng === place.lng &&
    (favorite.entrance ?? '') === (place.entrance ?? '')
  );
}

/** Saving the same label and point again returns the first favorite, which makes a retry safe. */
export function createFavorite(
  context: ServerContext,
  profileId: string,
  place: PlaceInput,
): Promise<Favorite> {
  return runTransaction(context, async (tx) => {
    await lockProfile(tx, profileId);
    const favorites = await listFavorites(tx, profileId);
    const duplicate = favorites.find((favorite) => isSameFavorite(favorite, place));
    if (duplicate) return duplicate;
    if (favorites.length >= MAX_FAVORITE_COUNT) {
      throw new DomainError('limit_reached', `A profile has at most ${MAX_FAVORITE_COUNT} favorites`);
    }
    return tx.db
      .insertInto('places')
      .values({ ...place, profileId, inServiceArea: isInServiceArea(place), createdAt: context.now() })
      .returning(FAVORITE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function renameFavorite(
  { db }: Executor,
  profileId: string,
  favoriteId: string,
  label: string,
): Promise<Favorite> {
  return db
    .updateTable('places')
    .set({ label })
    .where('id', '=', favoriteId)
    .where('profileId', '=', profileId)
    .returning(FAVORITE_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('Favorite'));
}

export async function deleteFavorite({ db }: Executor, profileId: string, favoriteId: string): Promise<void> {
  await db
    .deleteFrom('places')
    .where('id', '=', favoriteId)
    .where('profileId', '=', profileId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Favorite'));
}
