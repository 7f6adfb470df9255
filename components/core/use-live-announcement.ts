import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out each change of `text` on iOS, which ignores `aria-live`. An alert is also read out on mount. */
export function useLiveAnnouncement(text: string, { isAlert = false } = {}): void {
  const previousText = useRef(isAlert ? null : text);

  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
