import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';

type DeferredScreens = typeof import('./deferred-screens');

let loadedScreens: DeferredScreens | undefined;

export async function loadDeferredScreens(): Promise<DeferredScreens> {
  loadedScreens ??= await import('./deferred-screens');
  return loadedScreens;
}

/** Unlike React.lazy, this renders a preloaded screen without a fallback frame and retries a failed download. */
export function deferScreen(name: keyof DeferredScreens) {
  return function DeferredScreen(props: object) {
    const query = useQuery({
      queryKey: ['modules', 'deferred-screens'],
      queryFn: loadDeferredScreens,
      initialData: loadedScreens,
      select: (screens) => screens[name] as ComponentType,
      staleTime: Infinity,
      structuralSharing: false,
    });
    if (query.data) return <query.data {...props} />;

    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  };
}
