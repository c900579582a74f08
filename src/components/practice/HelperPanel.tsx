import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import { describeInterruption } from '@/utils/practice/labels';
import { getBlockingProblem } from '@/utils/practice/practiceState';

import { MicrophoneProblemCard } from '../audio/MicrophoneProblemCard';
import { OutputBusyNotice } from '../audio/OutputBusyNotice';
import { LessonProgressCard } from '../course/LessonProgressCard';
import { Notice } from '../ui/Notice';
import { PracticeFingerboard } from './PracticeFingerboard';

interface HelperPanelProps extends PracticeControls {
  showsFingerboard: boolean;
}

/** The fingerboard, unless a problem or a finished lesson needs its room. */
export function HelperPanel(props: HelperPanelProps): ReactNode {
  const content = renderContent(props);
  return (
    content && (
      <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0 }}>
        {content}
      </ScrollView>
    )
  );
}

function renderContent({ state, dispatch, showsFingerboard }: HelperPanelProps): ReactNode {
  const blockingProblem = getBlockingProblem(state);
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
  if (state.isOutputBusy) {
    return <OutputBusyNotice />;
  }
  if (state.problem === 'interrupted') {
    return <Notice tone="status" icon={CirclePause} message={describeInterruption(state)} />;
  }
  // Reading has no summary, which is where a lesson otherwise offers the way on.
  const lesson = findLessonByScoreId(state.score.id);
  if (lesson && state.mode === 'reading' && state.isFinished && state.activity === null) {
    return <LessonProgressCard lesson={lesson} />;
  }
  return showsFingerboard && <PracticeFingerboard state={state} />;
}
