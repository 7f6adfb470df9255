import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet, type DimensionValue } from 'react-native';
import { colors, durations, radii } from '@/constants/theme';
import { Column } from './Stack';
import { HAS_NATIVE_DRIVER } from './use-entrance';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 16, radius = radii.sm }: SkeletonProps) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const createFade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: durations.pulse,
        useNativeDriver: HAS_NATIVE_DRIVER,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([createFade(0.4), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={[styles.block, { width, height, borderRadius: radius, opacity }]} />;
}

export function LoadingList({ count = 3, height = 88 }: { count?: number; height?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('kit.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} radius={radii.lg} />
      ))}
      <ActivityIndicator aria-hidden color={colors.link} style={[styles.spinner, { height }]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.control },
  spinner: { position: 'absolute', top: 0, left: 0, right: 0 },
});
