import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function Switch(props: ToggleProps) {
  const track = (
    <View style={[styles.track, props.checked && styles.checkedTrack]}>
      <View style={[styles.thumb, props.checked && styles.checkedThumb]} />
    </View>
  );
  return <ToggleRow {...props} role="switch" trailing={track} />;
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineControl,
    backgroundColor: colors.control,
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.gold, backgroundColor: colors.gold },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.inkMuted },
  checkedThumb: { backgroundColor: colors.onGold },
});
