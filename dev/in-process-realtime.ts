import type { Acknowledgement, ClientEventName, ClientRequests } from '@/domain/contracts/socket-events';
import type { Realtime, RealtimeEvents } from '@/lib/realtime';

type ClientEventHandlers = {
  [Name in ClientEventName]?: (
    payload: ClientRequests[Name]['payload'],
  ) => Promise<Acknowledgement<ClientRequests[Name]['result']>>;
};

export interface InProcessRealtime extends Realtime {
  /** The server's side of each client event. An event with no handler is never acknowledged. */
  handlers: ClientEventHandlers;
  /** Delivers an event as if the server had sent it. It is lost while disconnected. */
  emit<Name extends keyof RealtimeEvents>(name: Name, payload: RealtimeEvents[Name]): void;
}

/** A `Realtime` with the socket's event names and no network. */
export function createInProcessRealtime(): InProcessRealtime {
  const subscriptions = new Set<{ name: string; listener: (payload: never) => void }>();
  const handlers: ClientEventHandlers = {};
  let isConnected = false;

  function notifyListeners(name: string, payload?: unknown): void {
    for (const subscription of [...subscriptions]) {
      if (subscription.name === name) subscription.listener(payload as never);
    }
  }

  return {
    handlers,
    isConnected: () => isConnected,
    connect() {
      isConnected = true;
      notifyListeners('connect');
    },
    disconnect() {
      isConnected = false;
      notifyListeners('disconnect');
    },
    emit(name, payload) {
      if (isConnected) notifyListeners(name, payload);
    },
    subscribe(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    async send(name, payload) {
      const handler = handlers[name];
      if (!isConnected || !handler) throw new Error(`${name} was not acknowledged`);
      return handler(payload);
    },
  };
}
