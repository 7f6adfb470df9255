import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors } from '@/constants/theme';
import { MAX_FONT_SCALE, MAX_FONT_SCALES, textStyles, type TextVariant } from '@/constants/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A value from `colors` or `tones`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for prices and timers that change in place. */
  tabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = colors.ink,
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[styles[variant], { color, textAlign: align }, tabular && styles.tabular, style]}
    />
  );
});

const styles = StyleSheet.create({
  ...textStyles,
  tabular: { fontVariant: ['tabular-nums'] },
});
