import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ButtonRowProps {
  /** For a pair of buttons whose labels change, so that neither moves under the thumb. */
  hasEqualWidths?: boolean;
  children: ReactNode;
}

/** Buttons that share a line, and stack when their labels do not fit on it. */
export function ButtonRow({ hasEqualWidths = false, children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell(hasEqualWidths)}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  cell: (hasEqualWidths: boolean) => ({
    flexGrow: 1,
    minWidth: hasEqualWidths ? '48%' : 0,
    maxWidth: '100%',
  }),
}));
