import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the phone is locked, or the app or its tab is in the background. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
