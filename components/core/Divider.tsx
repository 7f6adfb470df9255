import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[styles.divider, { marginHorizontal: inset }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.line },
});
