import '@/lib/polyfills';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '@/lib/services';
import { AppProviders } from './AppProviders';
import { useRoutePreload, type RouterContext } from './use-route-preload';

void preventAutoHideAsync();

interface AppRootProps {
  services: Services;
  routerContext: RouterContext;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function AppRoot({ services, routerContext, children }: AppRootProps) {
  useRoutePreload(routerContext);
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routerContext} />
      {children}
    </AppProviders>
  );
}
