import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** The cobalt glow at the top of a screen. */
export const Glow = memo(function Glow() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={0} r={85} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.cobalt} stopOpacity={0.22} />
            <Stop offset={0.5} stopColor={colors.cobalt} stopOpacity={0.07} />
            <Stop offset={1} stopColor={colors.cobalt} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360, pointerEvents: 'none' },
});
