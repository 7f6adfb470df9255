import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** In a browser, makes the next Tab press go to the first control inside. */
export function FocusOnMount({ style, ...props }: ViewProps) {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') viewRef.current?.focus();
  }, []);
  return <View {...props} ref={viewRef} tabIndex={-1} style={[styles.container, style]} />;
}

const styles = StyleSheet.create({
  container: { outlineStyle: 'solid', outlineWidth: 0 },
});
