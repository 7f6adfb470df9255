import { useEffect, useState } from 'react';
import { clockStore, getServerNow } from '@/store/clock';

/** The current time by the server's clock, updated every `intervalMs`. */
export function useNow(intervalMs = 1000): Date {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = clockStore.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
