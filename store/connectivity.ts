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
