import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Icon } from './Icon';

/** The indicator of a checkbox, or of a radio button when `round`. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={18} color={colors.onGold} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.lineControl,
  },
  round: { borderRadius: radii.pill },
  checked: { borderColor: colors.gold, backgroundColor: colors.gold },
});
