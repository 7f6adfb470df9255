import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent, which lets text inside wrap. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  const stackStyle = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[stackStyle, fill && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
