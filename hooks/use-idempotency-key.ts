import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Returns a function that gives a retried request its previous key, and a changed request a new one. */
export function useIdempotencyKey() {
  const lastAttempt = useRef<{ body: string; key: string }>(null);
  return (request: object): string => {
    const body = JSON.stringify(request);
    if (lastAttempt.current?.body !== body) lastAttempt.current = { body, key: randomUUID() };
    return lastAttempt.current.key;
  };
}
