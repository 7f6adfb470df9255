import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * The iOS counterpart of `Modal`. A `Modal` is a view controller there, and dismissing one that presents
 * another leaves it on screen, blocking every touch. An overlay is a plain view, so any number can close at once.
 */
export function WindowOverlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  // The covered input would otherwise keep the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        // Touches must not bubble to a pressable ancestor in the React tree.
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
