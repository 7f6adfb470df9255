import type { TripState } from '@/domain/enums';
import { i18n } from '@/lib/i18n';
import type { PushChannel, PushMessage } from '@/lib/push-channel';
import type { Realtime } from '@/lib/realtime';

const LOCAL_PUSH_TOKEN = 'local-device';

/** The server sends a notice of its own for the other states. */
const ANNOUNCED_STATES: readonly TripState[] = ['en_route', 'on_trip', 'done'];

const hasNotificationApi = typeof Notification !== 'undefined';

/** Raises notifications from socket events while the app is open: as browser notifications in a hidden tab. */
export function createLocalPushChannel(realtime: Realtime): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();
  const statesByTripId = new Map<string, TripState>();
  let isPermitted = false;

  function raiseNotification({ title, body }: PushMessage): void {
    if (isPermitted && hasNotificationApi && document.hidden) new Notification(title, { body });
  }

  // A visible app already shows the server's notices.
  realtime.subscribe('notice:new', raiseNotification);
  realtime.subscribe('trip:update', ({ tripId, orderId, state }) => {
    const previousState = statesByTripId.get(tripId);
    statesByTripId.set(tripId, state);
    if (!previousState || previousState === state || !ANNOUNCED_STATES.includes(state)) return;
    const message = { title: i18n.t('common.appName'), body: i18n.t(`catalog.tripState.${state}`), orderId };
    raiseNotification(message);
    if (isPermitted) listeners.forEach((listener) => listener(message));
  });

  return {
    async register() {
      isPermitted = !hasNotificationApi || (await Notification.requestPermission()) === 'granted';
      return isPermitted ? LOCAL_PUSH_TOKEN : null;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
