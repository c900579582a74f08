import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ScoreView } from '@/components/notation/ScoreView';
import { useLivePassStore } from '@/context/livePassStore';
import type { PracticeControls } from '@/hooks/usePracticeSession';
import type { Verdict } from '@/utils/assessment/types';
import { findFirstNoteIndex } from '@/utils/practice/barRange';
import type { PracticeAttempt } from '@/utils/practice/practiceState';

interface PracticeScoreProps extends PracticeControls {
  showNoteNames: boolean;
}

export function PracticeScore({
  state,
  dispatch,
  showNoteNames,
}: PracticeScoreProps): ReactElement {
  const startNoteIndex = findFirstNoteIndex(state, state.startBar);
  const cursorNoteIndex = useSharedValue(startNoteIndex);
  const isRunning = state.activity !== null;
  const verdicts = useVerdicts(state.attempt);
  const selectBar = useCallback(
    (barNumber: number) => dispatch({ type: 'barSelected', barNumber }),
    [dispatch],
  );

  // The cursor moves through a shared value, so that a new note does not re-render the score.
  useEffect(() => {
    cursorNoteIndex.set(startNoteIndex);
    return isRunning
      ? useLivePassStore.subscribe(({ progress }, previous) => {
          if (progress && progress.noteIndex !== previous.progress?.noteIndex) {
            cursorNoteIndex.set(progress.noteIndex);
          }
        })
      : undefined;
  }, [cursorNoteIndex, isRunning, startNoteIndex]);

  return (
    <ScoreView
      score={state.score}
      cursorNoteIndex={cursorNoteIndex}
      verdicts={verdicts}
      loopRange={state.loopRange ?? undefined}
      showNoteNames={showNoteNames}
      onBarPress={selectBar}
    />
  );
}

/** Notes that a pass replays keep their earlier colours until its count-in ends. */
function useVerdicts(attempt: PracticeAttempt | null): ReadonlyMap<number, Verdict> {
  const liveResults = useLivePassStore(({ progress }) => progress?.noteResults);
  const firstReplayedIndex = useLivePassStore(({ plan, progress }) =>
    plan && progress?.isAssessing ? plan.passage.firstNoteIndex : Infinity,
  );

  return useMemo(() => {
    const earlierResults = attempt?.noteResults.filter(
      ({ noteIndex }) => noteIndex < firstReplayedIndex,
    );
    const results = [...(earlierResults ?? []), ...(liveResults ?? [])];
    return new Map(results.map(({ noteIndex, verdict }) => [noteIndex, verdict]));
  }, [attempt, firstReplayedIndex, liveResults]);
}
