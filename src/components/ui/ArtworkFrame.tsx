import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Any smaller, and the artwork is too small to make out. */
const MIN_FRAME_HEIGHT = 96;

/** Takes only the spare height, so that decoration never pushes a control off a small screen. */
export function ArtworkFrame({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_FRAME_HEIGHT && <View style={styles.artwork}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flexGrow: 1 },
  artwork: { position: 'absolute', top: 0, right: 0, bottom: theme.spacing.lg, left: 0 },
}));
