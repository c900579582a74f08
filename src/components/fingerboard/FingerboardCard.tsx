import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
  formatBowLabel,
  formatPlacementLabel,
  formatPositionName,
  formatShortPositionName,
} from '@/utils/fingering/labels';
import type { Note } from '@/utils/music/types';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Fingerboard, type FingerboardProps } from './Fingerboard';

interface FingerboardCardProps extends FingerboardProps {
  note?: Note | null;
  /** Replaces the string's name in the title, such as "F♯". */
  noteName?: string;
  showBow?: boolean;
}

/** Window width, in points at the default text size, from which both labels fit side by side. */
const MIN_ONE_LINE_HEADER_WIDTH = 380;

/** The card keeps its height while the notes change, and a label still fits 320 points. */
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** The fingerboard under a heading that names the string, finger and position. */
export function FingerboardCard({
  note = null,
  noteName,

  showBow = false,
  markedNotes,
  isCompact = false,
}: FingerboardCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isHeaderStacked = !isCompact && width / fontScale < MIN_ONE_LINE_HEADER_WIDTH;
  const formatPosition = isCompact ? formatShortPositionName : formatPositionName;
  const details = note
    ? [showBow && formatBowLabel(note.bow), note.position && formatPosition(note.position)]
    : [];
  return (
    <Card style={styles.card(isCompact)}>
      <View style={!isHeaderStacked && styles.headerRow}>
        <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} {...SINGLE_LINE}>
          {note ? formatPlacementLabel(note, noteName) : 'Fingerboard'}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          {...SINGLE_LINE}
          style={!isHeaderStacked && styles.details}
        >
          {details.filter(Boolean).join(' · ') || ' '}
        </AppText>
      </View>
      <Fingerboard note={note} markedNotes={markedNotes} isCompact={isCompact} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isCompact: boolean) => ({
    gap: isCompact ? theme.spacing.sm : theme.spacing.md,
    padding: isCompact ? theme.spacing.md : theme.spacing.lg,
  }),
  headerRow: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.md },
  details: { flex: 1, textAlign: 'right' },
}));
