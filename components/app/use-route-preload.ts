import type { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentProps } from 'react';
import { Platform } from 'react-native';
import { useIsOnline } from '@/store/connectivity';
import { useSession } from '@/store/session';

export type RouterContext = ComponentProps<typeof ExpoRoot>['context'];

/** Leaves the network to the first screen. */
const PRELOAD_DELAY_MS = 3000;
const SHARED_ROUTE_PREFIXES = ['./chat/', './notices', './(sign-in)/'];
const ROLE_ROUTE_PREFIXES = { passenger: './(passenger)/', driver: './driver/', dispatcher: './dispatch/' };

/** On the web each route is a chunk. Loading the role's chunks ahead lets its screens open offline. */
export function useRoutePreload(routerContext: RouterContext): void {
  const role = useSession((session) => session.profile?.role);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (Platform.OS !== 'web' || !role || !isOnline) return;
    const prefixes = [ROLE_ROUTE_PREFIXES[role], ...SHARED_ROUTE_PREFIXES];
    const keys = routerContext.keys().filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
    const timeoutId = setTimeout(
      () => Promise.allSettled(keys.map((key) => routerContext(key))),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [routerContext, role, isOnline]);
}
