import { type ReactElement, useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { usePrefs } from '@/hooks/settings/usePrefs';
import type { Score } from '@/utils/music/types';
import type { SessionReview } from '@/utils/summary/sessionReview';

import { ScoreView } from '../notation/ScoreView';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { NoteDetailCard } from './NoteDetailCard';

interface ScoreReviewProps {
  /** Has at least one note result. */
  review: SessionReview;
  score: Score;
}

/** The score in the colours of a session's verdicts. It opens on the first note with a fault. */
export function ScoreReview({ review, score }: ScoreReviewProps): ReactElement {
  const { noteResults, scoreTitle } = review.session;
  const { showNoteNames } = usePrefs().prefs;
  const [resultIndex, setResultIndex] = useState(() =>
    Math.max(
      0,
      noteResults.findIndex(({ verdict }) => verdict !== 'inTune' && verdict !== 'unsure'),
    ),
  );
  const selectedNoteIndex = noteResults[resultIndex].noteIndex;
  const cursorNoteIndex = useDerivedValue(() => selectedNoteIndex);
  const verdicts = useMemo(
    () => new Map(noteResults.map(({ noteIndex, verdict }) => [noteIndex, verdict])),
    [noteResults],
  );

  function selectNote(noteIndex: number): void {
    const index = noteResults.findIndex((result) => result.noteIndex === noteIndex);
    if (index >= 0) {
      setResultIndex(index);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={scoreTitle} subtitle="Tap a coloured note" />}
      footer={
        <NoteDetailCard review={review} resultIndex={resultIndex} onSelect={setResultIndex} />
      }
      isScrollable={false}
      isFullWidth
    >
      <Card style={styles.scoreCard}>
        <ScoreView
          score={score}
          verdicts={verdicts}
          cursorNoteIndex={cursorNoteIndex}
          showNoteNames={showNoteNames}
          onNotePress={selectNote}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  scoreCard: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 0,
  },
}));
