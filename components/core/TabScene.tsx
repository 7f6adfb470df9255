import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser an inactive tab stays in the document, so it is hidden to keep it out of the focus order. */
export function TabScene({ children }: { children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={isHidden ? styles.hidden : styles.visible}>{children}</View>;
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
