import type {
  Acknowledgement,
  ClientEventName,
  ClientRequests,
  ServerEvents,
} from '@/domain/contracts/socket-events';

/** The server's events, plus the connection's own. */
export interface RealtimeEvents extends ServerEvents {
  connect: undefined;
  disconnect: undefined;
}

export interface Realtime {
  /** Opens a new connection as the signed-in user, and keeps reconnecting until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Returns a function that removes the listener. */
  subscribe<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  /**
   * Resolves with the server's answer, which may be a refusal. Rejects when there is no connection or
   * no acknowledgement in time. Nothing is buffered: retrying is the caller's decision.
   */
  send<Name extends ClientEventName>(
    name: Name,
    payload: ClientRequests[Name]['payload'],
  ): Promise<Acknowledgement<ClientRequests[Name]['result']>>;
}
