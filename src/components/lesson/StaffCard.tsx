import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { StaffExcerpt, type StaffExcerptProps } from '../notation/StaffExcerpt';
import { Card } from '../ui/Card';

interface StaffCardProps extends StaffExcerptProps {
  highlightedNoteIndex: number | null;
}

export function StaffCard({ highlightedNoteIndex, ...excerptProps }: StaffCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StaffExcerpt
        {...excerptProps}
        highlightedNoteIndices={highlightedNoteIndex === null ? undefined : [highlightedNoteIndex]}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
}));
