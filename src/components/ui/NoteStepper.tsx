import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './IconButton';

interface NoteStepperProps {
  /** -1 while no note is selected. */
  selectedIndex: number;
  noteCount: number;
  onSelect: (index: number) => void;
  /** Names the selected note. */
  children: ReactNode;
}

/** Arrows that reach every note, including those drawn too close together for a thumb. */
export function NoteStepper({
  selectedIndex,
  noteCount,
  onSelect,
  children,
}: NoteStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous note"
        isDisabled={selectedIndex <= 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View style={styles.label}>{children}</View>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next note"
        isDisabled={selectedIndex >= noteCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  label: { flex: 1 },
}));
