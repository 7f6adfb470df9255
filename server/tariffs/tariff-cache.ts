import type { Tariff } from '@/domain/contracts/tariffs';
import type { ServiceClass } from '@/domain/enums';
import { defineTopic, type ClusterBus } from '@/server/cluster/bus';
import type { Executor } from '@/server/db/connection';

export type TariffTable = Record<ServiceClass, Tariff>;

export interface TariffCache {
  getAll(): Promise<TariffTable>;
  invalidate(): void;
}

/** Bounds how long a server that missed an invalidation prices on the previous tariff. */
const MAX_AGE_MS = 1000;
const TARIFFS_CHANGED_TOPIC = defineTopic<null>('tariffs-changed');

export async function loadTariffs({ db }: Pick<Executor, 'db'>): Promise<TariffTable> {
  const tariffs = await db.selectFrom('tariffs').selectAll().orderBy('class').execute();
  return Object.fromEntries(tariffs.map((tariff) => [tariff.class, tariff])) as TariffTable;
}

export function createTariffCache({ db, bus }: Pick<Executor, 'db'> & { bus: ClusterBus }): TariffCache {
  let entry: { tariffs: Promise<TariffTable>; expiresAt: number } | null = null;
  bus.subscribe(TARIFFS_CHANGED_TOPIC, () => {
    entry = null;
  });
  return {
    getAll() {
      if (!entry || entry.expiresAt < performance.now()) {
        entry = { tariffs: loadTariffs({ db }), expiresAt: performance.now() + MAX_AGE_MS };
      }
      return entry.tariffs;
    },
    invalidate: () => bus.publish(TARIFFS_CHANGED_TOPIC, null),
  };
}
