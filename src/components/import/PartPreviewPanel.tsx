import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { PartPreview } from '@/hooks/usePartReview';
import {
  describeChanges,
  describeRangeFix,
  describeRangeProblem,
} from '@/utils/arrangement/arrangementText';
import type { RangeFix } from '@/utils/arrangement/range';

import { ScoreView } from '../notation/ScoreView';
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
        <View style={styles.score}>
          <ScoreView
            score={draft}
            highlightedNoteIndices={outOfRangeIndices}
            cursorNoteIndex={cursorNoteIndex}
          />
        </View>
      </Card>
      {changesMessage !== '' && <Notice message={changesMessage} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, minHeight: 160, overflow: 'hidden' },
  // Positioned absolutely, so that the list of systems has a bounded height in a scrolling screen.
  score: {
    position: 'absolute',
    top: 0,
    right: theme.spacing.sm,
    bottom: 0,
    left: theme.spacing.sm,
  },
}));
