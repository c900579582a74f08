import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { MicrophoneProblemCard } from '@/components/audio/MicrophoneProblemCard';
import { LessonProgressCard } from '@/components/course/LessonProgressCard';
import { usePracticeSession } from '@/hooks/usePracticeSession';
import { usePrefs } from '@/hooks/usePrefs';
import { useWakeLock } from '@/hooks/useWakeLock';
import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import type { Score } from '@/utils/music/types';
import type { PracticeOptions } from '@/utils/practice/practiceState';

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
  const router = useRouter();
  const { prefs } = usePrefs();
  const { skipNote, ...controls } = usePracticeSession(score, options);
  const { state, dispatch } = controls;
  const [showsFingerboard, setShowsFingerboard] = useState(prefs.fingerHelperDefault);
  const [sheetName, setSheetName] = useState<PracticeSheetName | null>(null);
  const finishedSessionId = state.isFinished ? state.attempt?.id : undefined;

  useWakeLock(true);
  useEffect(() => {
    if (finishedSessionId !== undefined) {
      router.replace(`/summary/${finishedSessionId}`);
    }
  }, [finishedSessionId, router]);

  function openSheet(name: PracticeSheetName): void {
    dispatch({ type: 'runStopped' });
    setSheetName(name);
  }

  function readSilently(): void {
    dispatch({ type: 'modeSelected', mode: 'reading' });
  }

  const problemCard = (state.problem === 'denied' || state.problem === 'busy') &&
    state.activity === null && (
      <MicrophoneProblemCard
        problem={state.problem}
        onRetry={() => dispatch({ type: 'playingStarted' })}
        secondaryAction={{ label: 'Read silently', onPress: readSilently }}
      />
    );

  // Reading has no summary, which is where a lesson otherwise offers the way on.
  const readLesson = state.isFinished && state.mode === 'reading' && findLessonByScoreId(score.id);
  const lessonCard = readLesson && <LessonProgressCard lesson={readLesson} />;

  return (
    <>
      <PracticeLayout
        header={<PracticeHeader state={state} onOptionsPress={() => openSheet('options')} />}
        score={<PracticeScore {...controls} showNoteNames={prefs.showNoteNames} />}
        status={
          !problemCard && (
            <StatusStrip
              {...controls}
              onModePress={() => openSheet('options')}
              onSkipPress={skipNote}
            />
          )
        }
        helper={
          problemCard || lessonCard || (showsFingerboard && <PracticeFingerboard state={state} />)
        }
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
