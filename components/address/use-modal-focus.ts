import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/**
 * Focuses an input once its modal is open. `autoFocus` runs earlier, so on the web the modal would
 * forget which control opened it, and a modal underneath would take the focus back.
 */
export function useModalFocus() {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timeoutId);
  }, []);
  return inputRef;
}
