import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useScrollIntoView } from './ScrollArea';

/** On mount, scrolls its area into the enclosing `ScrollArea`. By default it covers its parent. */
export function ScrollAnchor({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View
      ref={useScrollIntoView()}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.anchor, style]}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { pointerEvents: 'none' },
});
