import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '@/constants/theme';

const HEAD_SIZE = 34;
const STEM_HEIGHT = 18;

/** A pin whose tip marks the center of its parent. */
export function CenterPin({ color }: { color: string }) {
  return (
    <View style={styles.layer}>
      <View style={styles.tip} />
      <View style={styles.pin}>
        <View style={[styles.head, { borderColor: color }]} />
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tip: {
    position: 'absolute',
    width: 10,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.lineControl,
  },
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: radii.pill,
    borderWidth: 11,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
  stem: { width: 2.5, height: STEM_HEIGHT },
});
