import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, TextVariant } from './theme';
import { MAX_FONT_SCALE } from './theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for numbers that change. */
  isTabular?: boolean;
}

/** Large variants scale less, so that a single word still fits a 320-point screen. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  title: 1.25,
  headline: 1.3,
  heading: 1.5,
  subheading: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text(variant, color),
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
  }),
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
