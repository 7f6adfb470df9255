import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Executor } from '@/server/db/connection';
import { BUNDLED_PLACES } from './gazetteer';
import type { NamedPlace } from './named-place';
import { buildPlaceIndex, type PlaceIndex } from './search/place-index';

/** Keeps the names of the bundled and imported places in memory. Houses stay in PostgreSQL. */
export interface PlaceCatalog {
  /** Rebuilds the index if an import has finished since the previous call. */
  getIndex(): Promise<PlaceIndex>;
}

const PAGE_SIZE = 5000;
/** After this long, searches stop waiting for a rebuild. The previous index works, as place ids are stable. */
const REBUILD_TIMEOUT_MS = 2000;

async function loadImportedPlaces({ db }: Executor): Promise<NamedPlace[]> {
  const places: NamedPlace[] = [];
  for (;;) {
    const page = await db
      .selectFrom('namedPlaces')
      .selectAll()
      .where('id', '>', places.at(-1)?.id ?? -1)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    places.push(...page);
    if (page.length < PAGE_SIZE) return places;
  }
}

export function createPlaceCatalog(executor: Executor, logger: Pick<Logger, 'error'>): PlaceCatalog {
  let readyIndex: PlaceIndex | undefined;
  let build: { importId: string | undefined; index: Promise<PlaceIndex>; waitEnd: Promise<void> } | undefined;

  function startBuild(importId: string | undefined) {
    const index = loadImportedPlaces(executor).then((places) =>
      buildPlaceIndex(BUNDLED_PLACES.concat(places)),
    );
    const completion = index.then(
      (builtIndex) => {
        if (build?.index === index) readyIndex = builtIndex;
      },
      (error: unknown) => {
        logger.error({ err: error }, 'Place index build failed');
        if (build?.index === index) build = undefined;
      },
    );
    const timeout = setTimeout(REBUILD_TIMEOUT_MS, undefined, { ref: false });
    return { importId, index, waitEnd: Promise.race([completion, timeout]) };
  }

  return {
    async getIndex() {
      const { rows } = await executor.client.query<{ id: string }>({
        name: 'get-address-import',
        text: 'SELECT id FROM address_imports',
      });
      const importId = rows[0]?.id;
      if (!build || build.importId !== importId) build = startBuild(importId);
      const { index, waitEnd } = build;
      await waitEnd;
      return readyIndex ?? index;
    },
  };
}
