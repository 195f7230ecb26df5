import { StyleSheet, type TextStyle } from 'react-native';
import { scaled } from './sizes';

/** Each weight is a family of its own: with `fontWeight`, Android drops the font. */
export const fonts = {
  regular: 'Metropolis-Regular',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  reading: 'Inter-Regular',
  readingStrong: 'Inter-SemiBold',
} as const;

export const MAX_FONT_SCALE = 2;
/** Text that is large to begin with grows less, as the systems' own does. */
export const MAX_LARGE_FONT_SCALE = 1.5;

function face(fontFamily: string, size: number, leading: number): TextStyle {
  return { fontFamily, fontSize: scaled(size), lineHeight: scaled(leading) };
}

function tabular(size: number, leading: number): TextStyle {
  return {
    ...face(fonts.readingStrong, size, leading),
    fontVariant: ['tabular-nums'],
  };
}

const largeStyles = {
  display: face(fonts.bold, 46, 58),
  headline: face(fonts.bold, 32, 41),
  title: face(fonts.bold, 24, 31),
  timerLarge: tabular(44, 54),
};

export const textStyles = StyleSheet.create({
  ...largeStyles,
  heading: face(fonts.bold, 20, 26),
  subheading: face(fonts.bold, 18, 24),
  button: face(fonts.bold, 16, 21),
  body: face(fonts.regular, 16, 22),
  bodyStrong: face(fonts.semiBold, 16, 22),
  small: face(fonts.regular, 14, 20),
  label: face(fonts.semiBold, 14, 20),
  caption: face(fonts.regular, 13, 18),
  captionStrong: face(fonts.semiBold, 13, 18),
  // It shrinks to fit, and with a line height iOS can shrink it to a speck.
  tab: {
    fontFamily: fonts.semiBold,
    fontSize: scaled(11),
    letterSpacing: -0.2,
    paddingVertical: 2,
  },
  reading: face(fonts.reading, 16, 24),
  readingStrong: face(fonts.readingStrong, 16, 24),
  readingSmall: face(fonts.reading, 14, 21),
  timer: tabular(17, 22),
});

export type TextVariant = keyof typeof textStyles;

export function maxFontScaleOf(variant: TextVariant): number {
  return variant in largeStyles ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE;
}
