import { useIsFocused, useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useWakeLock } from '@/hooks/audio/useWakeLock';
import { usePracticeSession } from '@/hooks/practice/usePracticeSession';
import { usePrefs } from '@/hooks/settings/usePrefs';
import type { Score } from '@/utils/music/types';
import {
  getBlockingProblem,
  type PracticeOptions,
  type PracticeState,
} from '@/utils/practice/practiceState';

import { HelperPanel } from './HelperPanel';
import { PracticeHeader } from './PracticeHeader';
import { PracticeLayout } from './PracticeLayout';
import { PracticeScore } from './PracticeScore';
import { PracticeSheet, type PracticeSheetName } from './PracticeSheet';
import { ScoreFootnote } from './ScoreFootnote';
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

  useWakeLock(true);
  useSummaryRedirect(state);

  function openSheet(name: PracticeSheetName): void {
    dispatch({ type: 'runStopped' });
    setSheetName(name);
  }

  return (
    <>
      <PracticeLayout
        header={<PracticeHeader state={state} onOptionsPress={() => openSheet('options')} />}
        score={<PracticeScore {...controls} showNoteNames={prefs.showNoteNames} />}
        status={
          !getBlockingProblem(state) && (
            <>
              <ScoreFootnote state={state} onPress={() => openSheet('details')} />
              <StatusStrip
                {...controls}
                onModePress={() => openSheet('options')}
                onSkipPress={skipNote}
              />
            </>
          )
        }
        helper={<HelperPanel {...controls} showsFingerboard={showsFingerboard} />}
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
