import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { durations } from '@/constants/theme';

/** Android shows no keyboard for an input that is focused before the modal's window is. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? durations.normal : 0;

/**
 * Focuses an input once its modal is open. `autoFocus` runs earlier, so on the web the modal would
 * forget which control opened it, and a modal underneath would take the focus back.
 */
export function useModalFocus() {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return inputRef;
}
