import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useLivePassStore } from '@/context/livePassStore';
import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { findFirstNoteIndex } from '@/utils/practice/barRange';
import type { PracticeAttempt } from '@/utils/practice/practiceAttempt';

import { ScoreView } from '../notation/ScoreView';
import type { VerdictLookup } from '../notation/types';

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

/**
 * Notes that a pass replays keep their earlier colours until its count-in ends. The live results
 * are indexed in place, so a new verdict costs the same at any point of a long score.
 */
function useVerdicts(attempt: PracticeAttempt | null): VerdictLookup {
  const liveResults = useLivePassStore(({ progress }) => progress?.noteResults);
  const firstLiveIndex = useLivePassStore(({ plan, progress }) =>
    plan && progress?.isAssessing ? plan.passage.firstNoteIndex : Infinity,
  );
  const savedVerdicts = useMemo(
    () => new Map(attempt?.noteResults.map(({ noteIndex, verdict }) => [noteIndex, verdict])),
    [attempt],
  );

  return useMemo(() => {
    const getVerdict: VerdictLookup['get'] = (noteIndex) =>
      noteIndex < firstLiveIndex
        ? savedVerdicts.get(noteIndex)
        : liveResults?.[noteIndex - firstLiveIndex]?.verdict;
    return { get: getVerdict, has: (noteIndex) => getVerdict(noteIndex) !== undefined };
  }, [firstLiveIndex, liveResults, savedVerdicts]);
}
