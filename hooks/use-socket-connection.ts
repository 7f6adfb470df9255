import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/lib/services';
import { subscribeToRecovery } from '@/store/connectivity';
import { useSession } from '@/store/session';

/** Keeps the socket open for as long as there is a session. */
export function useSocketConnection(): void {
  const { realtime } = useServices();
  const token = useSession((session) => session.token);

  useEffect(() => {
    if (token === null) return;
    realtime.connect();

    // After an outage, the old socket may be dead and still appear connected.
    const unsubscribeFromConnectivity = subscribeToRecovery(() => realtime.connect());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && !realtime.isConnected()) realtime.connect();
    });

    return () => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      realtime.disconnect();
    };
  }, [realtime, token]);
}
