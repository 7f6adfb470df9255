import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, StyleSheet } from 'react-native';
import { HAS_NATIVE_DRIVER } from '@/components/core/use-entrance';
import { radii } from '@/constants/theme';

const PULSE_DURATION_MS = 1800;

/** A ring that keeps expanding from its parent, unless the user has asked for reduced motion. */
export function SearchPulse({ color }: { color: string }) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isMounted && !isReduced && animation.start(),
    );
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.7, 0] });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 1.5] });
  return <Animated.View style={[styles.ring, { borderColor: color, opacity, transform: [{ scale }] }]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill, borderWidth: 1.5 },
});
