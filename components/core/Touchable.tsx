import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { colors } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const SELECTION_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: pressed, hover, focus and disabled states, and a haptic on selection. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }: TouchableProps) {
  const isSelection = SELECTION_ROLES.includes(role);

  function handlePress() {
    if (isSelection) playSelectionHaptic();
    onPress?.();
  }

  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    handlePress();
  }
  const keyboardProps: object = Platform.OS === 'web' && isSelection ? { onKeyDown: handleKeyDown } : {};

  return (
    <Pressable
      {...props}
      {...keyboardProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed, hovered }) => [
        styles.focusRing,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineColor: colors.link, outlineOffset: -1 },
  hovered: { filter: 'brightness(1.06)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
