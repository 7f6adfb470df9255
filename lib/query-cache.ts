import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { DAY_MS } from '@/domain/moscow-time';
import { hasErrorCode, isTransientError } from './api-error';
import type { KeyValueStorage } from './storage';

const PERSISTED_RESOURCES = [
  'config',
  'orders',
  'favorites',
  'driver',
  'tariffs',
  'payment-methods',
  'messages',
  'routes',
];
const PERSISTED_MAX_AGE_MS = 14 * DAY_MS;
const PERSISTED_PAGE_COUNT = 2;
const STALE_TIME_MS = 15_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The network state that the OS reports is unreliable, so a request is always attempted.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // A timeout is not retried, because "Try again" must appear after 15 seconds.
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && !hasErrorCode(error, 'timeout'),
      },
      mutations: { networkMode: 'always' },
    },
  });
  for (const resource of PERSISTED_RESOURCES) {
    queryClient.setQueryDefaults([resource], { gcTime: PERSISTED_MAX_AGE_MS });
  }
  return queryClient;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The cache is stored as one value, and Android cannot read a value over 2 MB. */
function dropLaterPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

export function createPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'kareta.account.queries' }),
    maxAge: PERSISTED_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      serializeData: dropLaterPages,
      // Includes a query whose last refetch failed, so that its data survives a restart while offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        Date.now() - state.dataUpdatedAt < PERSISTED_MAX_AGE_MS &&
        PERSISTED_RESOURCES.includes(String(queryKey[0])),
    },
  };
}

/** Keeps `config`, which is public and holds the support phone for the sign-in screen. */
export function clearAccountQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' });
  queryClient.getMutationCache().clear();
}
