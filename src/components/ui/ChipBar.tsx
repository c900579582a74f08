import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** One line of chips that scrolls to the edges of the screen, past its margins. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.chips}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { marginHorizontal: -theme.sizes.screenMargin },
  chips: {
    flexDirection: 'row',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.sizes.screenMargin,
  },
}));
