import { useEffect } from 'react';
import { LANGUAGES } from '@/domain/enums';
import { loadTranslations } from '@/lib/load-translations';
import { useIsOnline } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { loadDeferredScreens } from './defer-screen';

/** Leaves the network and the CPU to the first screen. */
const PRELOAD_DELAY_MS = 1000;

async function preloadModules(): Promise<void> {
  try {
    await loadDeferredScreens();
    await Promise.all(LANGUAGES.map(loadTranslations));
  } catch {
    // Whatever needs a module later downloads it again, and shows its own error.
  }
}

/** Loads the remaining screens and languages ahead of use, so that they open at once, also offline. */
export function usePreload(): void {
  const isSignedIn = useSession((session) => session.token !== null);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    const timeoutId = setTimeout(preloadModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isSignedIn, isOnline]);
}
