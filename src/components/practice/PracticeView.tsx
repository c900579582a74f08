import { useIsFocused, useRouter } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { MicrophoneProblemCard } from '@/components/audio/MicrophoneProblemCard';
import { LessonProgressCard } from '@/components/course/LessonProgressCard';
import { Notice } from '@/components/ui/Notice';
import { useWakeLock } from '@/hooks/audio/useWakeLock';
import { usePracticeSession } from '@/hooks/practice/usePracticeSession';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import type { Score } from '@/utils/music/types';
import { describeInterruption } from '@/utils/practice/labels';
import type { PracticeOptions, PracticeState } from '@/utils/practice/practiceState';
import type { MicrophoneProblem } from '@/utils/practice/types';

import { PracticeFingerboard } from './PracticeFingerboard';
import { PracticeHeader } from './PracticeHeader';
import { PracticeLayout } from './PracticeLayout';
import { PracticeScore } from './PracticeScore';
import { PracticeSheet, type PracticeSheetName } from './PracticeSheet';
import { StatusStrip } from './StatusStrip';
import { TransportBar } from './TransportBar';

interface PracticeViewProps {
  score: Score;
  options: PracticeOptions;
}

export function PracticeView({ score, options }: PracticeViewProps): ReactElement {
  const { prefs } = usePrefs();
  const { skipNote, ...controls } = usePracticeSession(score, options);
  const { state, dispatch } = controls;
  const [showsFingerboard, setShowsFingerboard] = useState(prefs.fingerHelperDefault);
  const [sheetName, setSheetName] = useState<PracticeSheetName | null>(null);
  const blockingProblem = getBlockingProblem(state);

  useWakeLock(true);
  useSummaryRedirect(state);

  function openSheet(name: PracticeSheetName): void {
    dispatch({ type: 'runStopped' });
    setSheetName(name);
  }

  function renderHelper(): ReactNode {
    if (blockingProblem) {
      return (
        <MicrophoneProblemCard
          problem={blockingProblem}
          onRetry={() => dispatch({ type: 'playingStarted' })}
          secondaryAction={{
            label: 'Read silently',
            onPress: () => dispatch({ type: 'modeSelected', mode: 'reading' }),
          }}
        />
      );
    }
    if (state.problem === 'interrupted') {
      return <Notice tone="status" icon={CirclePause} message={describeInterruption(state)} />;
    }
    // Reading has no summary, which is where a lesson otherwise offers the way on.
    const lesson = findLessonByScoreId(score.id);
    if (lesson && state.mode === 'reading' && state.isFinished && state.activity === null) {
      return <LessonProgressCard lesson={lesson} />;
    }
    return showsFingerboard && <PracticeFingerboard state={state} />;
  }

  return (
    <>
      <PracticeLayout
        header={<PracticeHeader state={state} onOptionsPress={() => openSheet('options')} />}
        score={<PracticeScore {...controls} showNoteNames={prefs.showNoteNames} />}
        status={
          !blockingProblem && (
            <StatusStrip
              {...controls}
              onModePress={() => openSheet('options')}
              onSkipPress={skipNote}
            />
          )
        }
        helper={renderHelper()}
        transport={
          <TransportBar
            {...controls}
            showsFingerboard={showsFingerboard}
            onFingerboardPress={() => setShowsFingerboard(!showsFingerboard)}
            onTempoPress={() => openSheet('tempo')}
            onLoopPress={() => openSheet('loop')}
          />
        }
      />
      {sheetName && (
        <PracticeSheet {...controls} name={sheetName} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

/** An interruption blocks nothing, and listening needs no microphone. */
function getBlockingProblem({ problem, activity }: PracticeState): MicrophoneProblem | null {
  return problem === 'interrupted' || activity !== null ? null : problem;
}

/** Waits for focus, because `replace` acts on whichever screen is on top. */
function useSummaryRedirect({ isFinished, attempt }: PracticeState): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const sessionId = attempt?.id;

  useEffect(() => {
    if (isFocused && isFinished && sessionId !== undefined) {
      router.replace(`/summary/${sessionId}`);
    }
  }, [isFinished, isFocused, router, sessionId]);
}
