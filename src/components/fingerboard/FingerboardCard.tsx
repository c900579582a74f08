import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatBowLabel, formatHandLabel, formatPlacementLabel } from '@/utils/fingering/labels';
import type { Note } from '@/utils/music/types';

import { Fingerboard, type FingerboardProps } from './Fingerboard';

interface FingerboardCardProps extends FingerboardProps {
  note?: Note | null;
  /** Replaces the string's name in the title, such as "F♯". */
  noteName?: string;
  /** The title while there is no `note`. */
  title?: string;
  showBow?: boolean;
  style?: StyleProp<ViewStyle>;
}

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
  const details = note ? [showBow && formatBowLabel(note.bow), formatHandLabel(note)] : [];
  return (
    <Card style={[styles.card(isCompact), style]}>
      {/* One line each, so that the card keeps its height while the notes change. */}
      <View style={styles.header}>
        <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} numberOfLines={1}>
          {note ? formatPlacementLabel(note, noteName) : title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
          {details.filter(Boolean).join(' · ')}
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
  header: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.md },
  details: { flex: 1, textAlign: 'right' },
}));
