import { StyleSheet } from 'react-native-unistyles';

import { darkColors, lightColors } from './colors';
import { fonts, typography } from './typography';

export type { ColorName } from './colors';
export type { TextVariant } from './typography';

const lightTheme = {
  isDark: false,
  colors: lightColors,
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radii: { tile: 12, field: 14, card: 20, sheet: 28, pill: 999 },
  sizes: { screenMargin: 20, touchTarget: 44, button: 52, maxContentWidth: 640 },
};

export type Theme = typeof lightTheme;

const darkTheme: Theme = { ...lightTheme, isDark: true, colors: darkColors };

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Must run before any `StyleSheet.create`, so the composition root imports this module first.
StyleSheet.configure({
  themes: { light: lightTheme, dark: darkTheme },
  settings: { adaptiveThemes: true, CSSVars: false },
});
