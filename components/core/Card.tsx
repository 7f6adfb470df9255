import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space, tones, type Tone } from '@/constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  padded?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ tone, padded = true, onPress, accessibilityLabel, style, ...props }: CardProps) {
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].line },
    style,
  ];
  if (!onPress) return <View {...props} style={cardStyle} />;
  return <Touchable {...props} aria-label={accessibilityLabel} onPress={onPress} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
});
