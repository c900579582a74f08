import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { PartPreview } from '@/hooks/usePartReview';
import {
  describeChanges,
  describeDraft,
  describeRangeFix,
  describeRangeProblem,
} from '@/utils/arrangement/arrangementText';
import type { RangeFix } from '@/utils/arrangement/range';

import { ScoreView } from '../notation/ScoreView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface PartPreviewPanelProps {
  preview: PartPreview;
  rangeFix: RangeFix | null;
  onChangeRangeFix: () => void;
}

const NO_CURSOR = -1;

/** The engraved part, with its range problem above it and what was left out below. */
export function PartPreviewPanel({
  preview,
  rangeFix,
  onChangeRangeFix,
}: PartPreviewPanelProps): ReactElement {
  const { melody, changes, draft, outOfRangeIndices } = preview;
  const cursorNoteIndex = useSharedValue(NO_CURSOR);
  const changesMessage = describeChanges(changes);

  useEffect(() => cursorNoteIndex.set(NO_CURSOR), [cursorNoteIndex, draft]);

  function showNextOutOfRangeNote(): void {
    const shownIndex = cursorNoteIndex.get();
    cursorNoteIndex.set(
      outOfRangeIndices.find((index) => index > shownIndex) ?? outOfRangeIndices[0],
    );
  }

  return (
    <>
      {outOfRangeIndices.length > 0 && (
        <Notice
          tone="error"
          message={describeRangeProblem(melody)}
          action={{ label: 'Show', onPress: showNextOutOfRangeNote }}
        />
      )}
      {rangeFix && (
        <Notice
          tone="status"
          icon={CircleCheck}
          message={describeRangeFix(melody, rangeFix).outcome}
          action={{ label: 'Change', onPress: onChangeRangeFix }}
        />
      )}
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {describeDraft(draft)}
        </AppText>
        <View style={styles.scoreFrame}>
          <View style={styles.score}>
            <ScoreView
              score={draft}
              highlightedNoteIndices={outOfRangeIndices}
              cursorNoteIndex={cursorNoteIndex}
            />
          </View>
        </View>
      </Card>
      {changesMessage !== '' && <Notice message={changesMessage} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, padding: theme.spacing.sm },
  caption: { paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  scoreFrame: { flexGrow: 1, minHeight: 120 },
  // Positioned absolutely, so that the list of systems has a bounded height in a scrolling screen.
  score: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
