import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import type { Realtime } from './realtime';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;
const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 5000;
const HANDSHAKE_RETRY_DELAY_MS = 3000;

interface SocketRealtimeOptions {
  serverUrl: string;
  readToken(): string | null;
}

export function createSocketRealtime({ serverUrl, readToken }: SocketRealtimeOptions): Realtime {
  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    // Long polling is the fallback for networks that block WebSocket.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: CONNECTION_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    socket.disconnect();
    clearTimeout(retryTimeoutId);
  }

  function connect(): void {
    disconnect();
    const token = readToken();
    // A browser cannot set a header on a WebSocket.
    if (Platform.OS === 'web') socket.auth = { token };
    else socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
    socket.connect();
  }

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(connect, delayMs);
  }

  /** Socket.IO reconnects by itself, except after the server refuses or ends the session. */
  function retryIfInactive(): void {
    clearTimeout(retryTimeoutId);
    if (!socket.active) scheduleReconnect(HANDSHAKE_RETRY_DELAY_MS);
  }

  // The `timeout` option covers opening the transport, but not the handshake that follows it.
  socket.io.on('open', () => scheduleReconnect(ACKNOWLEDGEMENT_TIMEOUT_MS));
  socket.on('connect', () => clearTimeout(retryTimeoutId));
  socket.on('connect_error', retryIfInactive);
  socket.on('disconnect', retryIfInactive);

  return {
    connect,
    disconnect,
    isConnected: () => socket.connected,
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    async send(name, payload) {
      if (!socket.connected) throw new Error(`Cannot send ${name}: the socket is not connected`);
      const connectionId = socket.id;
      try {
        return await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(name, payload);
      } catch (error) {
        // The link died without closing. Heartbeats would take up to 45 s to notice.
        if (socket.id === connectionId) connect();
        throw error;
      }
    },
  };
}
