import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';

import { AppText } from './AppText';
import { MAX_FONT_SCALE } from './theme/typography';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage ?? null);

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        accessibilityLabel={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.accent}
        {...inputProps}
        style={styles.input(hasError)}
      />
      {hasError && (
        <AppText variant="caption" color="accent">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing.xs },
  input: (hasError: boolean) => ({
    minHeight: theme.sizes.button,
    paddingHorizontal: theme.spacing.lg,
    borderWidth: 1,
    borderColor: hasError ? theme.colors.accent : theme.colors.border,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.surfaceMuted,
    color: theme.colors.text,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.body.fontSize,
  }),
}));
