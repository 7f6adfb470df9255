import '@/lib/polyfills';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps, ReactNode } from 'react';
import type { Services } from '@/lib/services';
import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

interface AppRootProps {
  services: Services;
  routerContext: ComponentProps<typeof ExpoRoot>['context'];
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function AppRoot({ services, routerContext, children }: AppRootProps) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routerContext} />
      {children}
    </AppProviders>
  );
}
