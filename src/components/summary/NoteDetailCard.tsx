import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { formatNoteName, formatSpokenName } from '@/utils/music/spelling';
import { getResultSpelling } from '@/utils/summary/faultGroups';
import { describePitch, describeTiming, type Finding } from '@/utils/summary/faultText';
import type { SessionReview } from '@/utils/summary/sessionReview';
import { formatBarName } from '@/utils/text/formatBarName';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { NoteStepper } from '../ui/NoteStepper';
import type { ColorName } from '../ui/theme';

const STATUS_COLORS: Record<Finding['status'], ColorName> = {
  correct: 'inTune',
  fault: 'offPitchText',
  unassessed: 'unsureText',
};

interface NoteDetailCardProps {
  review: SessionReview;
  /** Index into the session's results. */
  resultIndex: number;
  onSelect: (resultIndex: number) => void;
}

export function NoteDetailCard({
  review,
  resultIndex,
  onSelect,
}: NoteDetailCardProps): ReactElement {
  const { noteResults } = review.session;
  const result = noteResults[resultIndex];
  const spelling = getResultSpelling(result, review);
  const barName = formatBarName(result.barNumber);
  const pitch = describePitch(result, review);
  const timing = describeTiming(result, review);
  useAnnouncement(
    `${formatSpokenName(spelling)} in ${barName}. Pitch: ${pitch.label}. Timing: ${timing.label}.`,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.section}>
        <NoteStepper selectedIndex={resultIndex} noteCount={noteResults.length} onSelect={onSelect}>
          <AppText
            variant="subheading"
            isCentered
          >{`${formatNoteName(spelling)} in ${barName}`}</AppText>
        </NoteStepper>
      </View>
      <View style={[styles.section, styles.findings]}>
        <FindingCell aspect="Pitch" finding={pitch} />
        <FindingCell aspect="Timing" finding={timing} />
      </View>
    </Card>
  );
}

function FindingCell({ aspect, finding }: { aspect: string; finding: Finding }): ReactElement {
  const { label, amount, status } = finding;
  return (
    <View accessible accessibilityLabel={`${aspect}: ${label}, ${amount}`} style={styles.cell}>
      <AppText variant="overline" color="textSecondary" isCentered>
        {aspect}
      </AppText>
      <AppText variant="bodyStrong" color={STATUS_COLORS[status]} isCentered>
        {label}
      </AppText>
      <AppText variant="label" color="textSecondary" isCentered isTabular>
        {amount || '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Side by side in landscape, which leaves the height to the score.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
  },
  section: { flexGrow: 1, flexBasis: 240, justifyContent: 'center' },
  findings: { flexDirection: 'row' },
  cell: { flex: 1 },
}));
