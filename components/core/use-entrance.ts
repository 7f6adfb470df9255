import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { durations } from '@/constants/theme';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** Returns an animated style that fades in on mount while moving up by `distance` points. */
export function useEntrance(distance: number) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durations.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    async function skipIfMotionReduced() {
      if (await AccessibilityInfo.isReduceMotionEnabled()) progress.setValue(1);
    }
    animation.start();
    void skipIfMotionReduced();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
