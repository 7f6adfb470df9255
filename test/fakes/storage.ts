import type { Profile } from '@/domain/contracts/profile';
import type { Language } from '@/domain/enums';
import { TOKEN_KEY, type KeyValueStorage } from '@/lib/storage';

const serializeStore = (state: object) => JSON.stringify({ state, version: 0 });

/** What a device stores after its user has chosen `language` and signed in. */
export function buildStoredEntries(
  language: Language,
  session: { token: string; profile: Profile } | null,
): Record<string, string> {
  return {
    'kareta.device.settings': serializeStore({ language }),
    ...(session && {
      [TOKEN_KEY]: session.token,
      'kareta.device.session': serializeStore({ profile: session.profile }),
    }),
  };
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}) {
  const entries = { ...initialEntries };
  const storage: KeyValueStorage = {
    getItem: async (key) => entries[key] ?? null,
    setItem: async (key, value) => void (entries[key] = value),
    removeItem: async (key) => void delete entries[key],
    getAllKeys: async () => Object.keys(entries),
  };
  return { ...storage, entries };
}
