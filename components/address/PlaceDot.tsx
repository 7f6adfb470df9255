import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

export const PLACE_DOT_SIZE = 12;

export type RouteEnd = 'origin' | 'destination';

/** Has the shape and color of the matching map pin. */
export function PlaceDot({ target }: { target: RouteEnd }) {
  return <View style={[styles.dot, styles[target]]} />;
}

const styles = StyleSheet.create({
  dot: { width: PLACE_DOT_SIZE, height: PLACE_DOT_SIZE, borderWidth: 3.5 },
  origin: { borderRadius: radii.pill, borderColor: colors.mint },
  destination: { borderRadius: 3.5, borderColor: colors.gold },
});
