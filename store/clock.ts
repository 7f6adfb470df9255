import { createStore } from 'zustand';

// The Date header is truncated to a second, and Node caches it for up to another.
const DATE_HEADER_ERROR_MS = 2000;

/** The server's clock minus the phone's clock. */
export const clockStore = createStore(() => ({ offsetMs: 0 }));

/** Keeps the current offset while the sample allows it, so that timers do not jitter. */
export function recordServerTime(sample: {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}): void {
  const minOffsetMs = sample.serverTimeMs - sample.receivedAtMs;
  const maxOffsetMs = sample.serverTimeMs + DATE_HEADER_ERROR_MS - sample.sentAtMs;
  const { offsetMs } = clockStore.getState();
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    clockStore.setState({ offsetMs: Math.round((minOffsetMs + maxOffsetMs) / 2) });
  }
}

export function toServerTime(phoneTimeMs: number): Date {
  return new Date(phoneTimeMs + clockStore.getState().offsetMs);
}

export function getServerNow(): Date {
  return toServerTime(Date.now());
}
