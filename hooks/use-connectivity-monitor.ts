import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { ApiError, NO_RESPONSE_STATUS } from '@/lib/api-error';
import { useServices } from '@/lib/services';
import { subscribeToRecovery, useConnectivity, type Reachability } from '@/store/connectivity';

const HEALTH_TIMEOUT_MS = 5000;
const HEALTH_INTERVALS_MS: Record<Reachability, number> = {
  reachable: 30_000,
  unconfirmed: 3000,
  unreachable: 3000,
};

/** Decides whether the API is reachable, and refetches every screen when it comes back. */
export function useConnectivityMonitor(): void {
  const { api, serverUrl } = useServices();
  const queryClient = useQueryClient();
  const reachability = useConnectivity((connectivity) => connectivity.reachability);

  const checkHealth = useCallback(async () => {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), HEALTH_TIMEOUT_MS);
    const wasUnreachable = useConnectivity.getState().reachability === 'unreachable';
    try {
      await api.request('GET /health', { signal: controller.signal });
      useConnectivity.setState({ reachability: 'reachable' });
    } catch (error) {
      const hasResponse = error instanceof ApiError && error.status !== NO_RESPONSE_STATUS;
      // A check that started during an outage may fail after the outage has ended.
      if (!hasResponse && !wasUnreachable) useConnectivity.setState({ reachability: 'unreachable' });
    } finally {
      clearTimeout(timeoutId);
    }
  }, [api]);

  useEffect(() => {
    if (reachability === 'unconfirmed') void checkHealth();
    const intervalId = setInterval(checkHealth, HEALTH_INTERVALS_MS[reachability]);
    return () => clearInterval(intervalId);
  }, [reachability, checkHealth]);

  useEffect(() => {
    // NetInfo only prompts a check. Its own probe, which calls Google by default, stays off.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/api/health`,
      reachabilityShouldRun: () => false,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(() => void checkHealth());
  }, [serverUrl, checkHealth]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') void checkHealth();
    });
    return () => subscription.remove();
  }, [checkHealth]);

  useEffect(() => subscribeToRecovery(() => void queryClient.invalidateQueries()), [queryClient]);
}
