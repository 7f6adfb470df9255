import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { KeyboardProvider } from '@/components/core/keyboard-avoidance';
import { fontAssets } from '@/constants/fonts';
import { useRestoredState } from '@/hooks/use-restored-state';
import { createQueryClient } from '@/lib/query-cache';
import { ServicesContext, type Services } from '@/lib/services';

/** Renders nothing until the session is known, so that a deep link is not redirected to sign-in. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const isRestored = useRestoredState(services, queryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!isRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        {/* Preloading flashes the keyboard over the first screen on iOS. */}
        <KeyboardProvider preload={false}>{children}</KeyboardProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
