import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { StaffExcerpt, type StaffExcerptProps } from '@/components/notation/StaffExcerpt';
import { Card } from '@/components/ui/Card';

interface StaffCardProps extends StaffExcerptProps {
  highlightedNoteIndex: number | null;
  /** False when a diagram needs the room. */
  canEnlarge?: boolean;
}

/** More notes than this would not fit on one enlarged line. */
const MAX_LARGE_NOTE_COUNT = 4;

export function StaffCard({
  highlightedNoteIndex,
  canEnlarge = true,
  ...excerptProps
}: StaffCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StaffExcerpt
        isLarge={canEnlarge && excerptProps.score.notes.length <= MAX_LARGE_NOTE_COUNT}
        {...excerptProps}
        highlightedNoteIndices={highlightedNoteIndex === null ? undefined : [highlightedNoteIndex]}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
}));
