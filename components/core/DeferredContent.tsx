import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children in an interruptible render after the first frame, so that a screen opens without them. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? null : children;
}
