import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { applyLanguage } from '@/lib/i18n';
import { createPersistOptions } from '@/lib/query-cache';
import type { Services } from '@/lib/services';
import { hydrateStoresOnce } from '@/store/persisted-store';
import '@/store/register-stores';
import { expireSession, useSession } from '@/store/session';
import { useSettings } from '@/store/settings';

const TOKEN_RETRY_DELAY_MS = 500;
const MAX_FOREGROUND_FAILURES = 10;

/** Loads the stores, the query cache, the texts and the session token. Returns true once all are in memory. */
export function useRestoredState({ storage, tokenStore }: Services, queryClient: QueryClient): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let foregroundFailureCount = 0;
    const [stopPersisting, cacheRestored] = persistQueryClient(createPersistOptions(queryClient, storage));

    async function restoreToken(): Promise<void> {
      let token: string | null = null;
      try {
        token = useSession.getState().profile && (await tokenStore.readToken());
      } catch {
        // A locked keychain says nothing about the session. One that keeps failing in the foreground is corrupt.
        if (AppState.currentState === 'active') foregroundFailureCount += 1;
        if (foregroundFailureCount < MAX_FOREGROUND_FAILURES) {
          retryTimeoutId = setTimeout(restoreToken, TOKEN_RETRY_DELAY_MS);
          return;
        }
      }
      if (token === null) expireSession();
      else useSession.setState({ token });
      setIsRestored(true);
    }

    // An unreadable cache is discarded, and the app starts without it.
    void Promise.allSettled([hydrateStoresOnce(storage), cacheRestored])
      .then(() => queryClient.invalidateQueries({ refetchType: 'none' }))
      .then(() => applyLanguage(useSettings.getState().language))
      .then(restoreToken);

    return () => {
      clearTimeout(retryTimeoutId);
      stopPersisting();
    };
  }, [queryClient, storage, tokenStore]);

  return isRestored;
}
