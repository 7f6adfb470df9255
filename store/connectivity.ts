import { create } from 'zustand';

/** `unconfirmed` follows a failed request, until a health check decides. One slow route is not an outage. */
export type Reachability = 'reachable' | 'unconfirmed' | 'unreachable';

export const useConnectivity = create<{ reachability: Reachability }>(() => ({ reachability: 'reachable' }));

export function recordRequestOutcome(hasResponse: boolean): void {
  const { reachability } = useConnectivity.getState();
  if (hasResponse && reachability !== 'reachable') useConnectivity.setState({ reachability: 'reachable' });
  if (!hasResponse && reachability === 'reachable') useConnectivity.setState({ reachability: 'unconfirmed' });
}

/** Offline means that our API does not answer, whatever the phone reports about the internet. */
export function useIsOnline(): boolean {
  return useConnectivity(({ reachability }) => reachability !== 'unreachable');
}

/** Calls `listener` each time the API answers again after an outage. Returns a function that removes it. */
export function subscribeToRecovery(listener: () => void): () => void {
  return useConnectivity.subscribe((current, previous) => {
    if (previous.reachability === 'unreachable' && current.reachability === 'reachable') listener();
  });
}
