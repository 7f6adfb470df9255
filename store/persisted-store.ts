import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/lib/storage';

const ACCOUNT_KEY_PREFIX = 'kareta.account.';
const DEVICE_KEY_PREFIX = 'kareta.device.';

interface RegisteredStore {
  key: string;
  hydrate(): Promise<void>;
  reset(): void;
}

type SelectPersisted<State> = (state: State) => Partial<State>;

const registeredStores: RegisteredStore[] = [];
let attachedStorage: KeyValueStorage | null = null;
let hydration: Promise<unknown> | undefined;

function createPersistedStore<State>(
  key: string,
  initializer: StateCreator<State>,
  selectPersisted: SelectPersisted<State> = (state) => state,
) {
  const useStore = create<State>()(
    persist(initializer, {
      name: key,
      partialize: selectPersisted,
      // Stores are created on import, before the entry point hands in the storage.
      skipHydration: attachedStorage === null,
      storage: createJSONStorage(() => ({
        getItem: (name) => attachedStorage?.getItem(name) ?? null,
        setItem: (name, value) => attachedStorage?.setItem(name, value),
        removeItem: (name) => attachedStorage?.removeItem(name),
      })),
    }),
  );
  registeredStores.push({
    key,
    hydrate: async () => useStore.persist.rehydrate(),
    reset: () => useStore.setState(useStore.getInitialState(), true),
  });
  return useStore;
}

/** A persisted store that is reset on sign-out. */
export function createAccountStore<State>(
  name: string,
  initializer: StateCreator<State>,
  selectPersisted?: SelectPersisted<State>,
) {
  return createPersistedStore(ACCOUNT_KEY_PREFIX + name, initializer, selectPersisted);
}

/** A persisted store that outlives sign-out. */
export function createDeviceStore<State>(
  name: string,
  initializer: StateCreator<State>,
  selectPersisted?: SelectPersisted<State>,
) {
  return createPersistedStore(DEVICE_KEY_PREFIX + name, initializer, selectPersisted);
}

/** Replaces the state of every persisted store with the contents of `storage`, unless it is attached already. */
export async function hydrateStoresOnce(storage: KeyValueStorage): Promise<void> {
  if (attachedStorage !== storage) {
    attachedStorage = null;
    for (const store of registeredStores) store.reset();
    attachedStorage = storage;
    hydration = Promise.all(registeredStores.map((store) => store.hydrate()));
  }
  await hydration;
}

/** Also removes the stored query cache, whose key has the same prefix. */
export async function clearAccountStores(storage: KeyValueStorage): Promise<void> {
  const isAccountKey = (key: string) => key.startsWith(ACCOUNT_KEY_PREFIX);
  for (const store of registeredStores) {
    if (isAccountKey(store.key)) store.reset();
  }
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(isAccountKey).map((key) => storage.removeItem(key)));
}
