import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import glyphs from '@/constants/icon-glyphs.json';
import { colors } from '@/constants/theme';

// The glyph map lists a subset of Ionicons' outline code points; the full map adds 36 KB to the bundle.
const Glyph = createIconSet(
  glyphs,
  'ionicons',
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
);

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.inkSecondary }: IconProps) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Glyph name={name} size={size} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
