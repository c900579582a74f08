import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card of rows, which bring their own vertical padding. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.card, styles.list]}>{children}</View>;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: theme.spacing.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  list: { paddingVertical: theme.spacing.xs },
}));
