import type { TextStyle } from 'react-native';

export const fontFamilies = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

const { regular, strong } = fontFamilies;

export const textStyles = {
  display: { fontFamily: strong, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: strong, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: strong, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: strong, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: strong, fontSize: 11, lineHeight: 16, letterSpacing: 1.1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** Large styles grow less, as the system's own do, so that a long word or a fare still fits one line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.6 };
