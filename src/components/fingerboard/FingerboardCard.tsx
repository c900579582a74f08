import type { ReactElement } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatBowLabel, formatPlacementLabel, formatPositionName } from '@/utils/fingering/labels';
import type { Note } from '@/utils/music/types';

import { Fingerboard, type FingerboardProps } from './Fingerboard';

interface FingerboardCardProps extends FingerboardProps {
  note?: Note | null;
  /** Replaces the string's name in the title, such as "F♯". */
  noteName?: string;
  /** The title while there is no `note`. */
  title?: string;
  /** Ignored in the compact card, which has no room for it. */
  showBow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Window width, in points at the default text size, from which both labels fit side by side. */
const MIN_ONE_LINE_HEADER_WIDTH = 380;

/** The card keeps its height while the notes change, and a label still fits 320 points. */
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** The fingerboard under a heading that names the string, finger and position. */
export function FingerboardCard({
  note = null,
  noteName,
  title = 'Fingerboard',
  showBow = false,
  markedNotes,
  isCompact = false,
  style,
}: FingerboardCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isHeaderStacked = !isCompact && width / fontScale < MIN_ONE_LINE_HEADER_WIDTH;
  const bowLabel = note && showBow && !isCompact && formatBowLabel(note.bow);
  const details = [bowLabel, note?.position && formatPositionName(note.position)];
  return (
    <Card style={[styles.card(isCompact), style]}>
      <View style={!isHeaderStacked && styles.headerRow}>
        <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} {...SINGLE_LINE}>
          {note ? formatPlacementLabel(note, noteName) : title}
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
