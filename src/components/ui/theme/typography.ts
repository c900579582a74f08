import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a weight within a runtime-loaded family. */
export const fonts = {
  display: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const fontAssets: Record<string, number> = {
  [fonts.display]: require('../../../../assets/fonts/Fraunces_600SemiBold.ttf'),
  [fonts.regular]: require('../../../../assets/fonts/Inter_400Regular.ttf'),
  [fonts.medium]: require('../../../../assets/fonts/Inter_500Medium.ttf'),
  [fonts.semibold]: require('../../../../assets/fonts/Inter_600SemiBold.ttf'),
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 80, lineHeight: 92 },
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.display, fontSize: 27, lineHeight: 33, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.display, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Enlarges a length given at the default text size by as much as body text is enlarged. */
export function scaleWithText(length: number, fontScale: number): number {
  return length * Math.min(fontScale, MAX_FONT_SCALE);
}
