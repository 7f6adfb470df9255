import { useEffect } from 'react';
import { LANGUAGES } from '@/domain/enums';
import { loadTranslations } from '@/lib/load-translations';
import { useIsOnline } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { loadDeferredScreens } from './defer-screen';

/** Leaves the network and the CPU to the first screen. */
const PRELOAD_DELAY_MS = 1000;

/** Loads the remaining screens and languages ahead of use, so that they open at once, also offline. */
export function usePreload(): void {
  const isSignedIn = useSession((session) => session.token !== null);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    const timeoutId = setTimeout(
      () => Promise.allSettled([loadDeferredScreens(), ...LANGUAGES.map(loadTranslations)]),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isSignedIn, isOnline]);
}
