import { Animated, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { useEntrance } from './use-entrance';

export function FadeIn({ distance = space.sm, style, ...props }: ViewProps & { distance?: number }) {
  const entrance = useEntrance(distance);
  return <Animated.View {...props} style={[style, entrance]} />;
}
