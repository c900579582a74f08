import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { useStepExample } from '@/hooks/course/useStepExample';
import { usePrefs } from '@/hooks/settings/usePrefs';
import type { LessonStep, StepExample } from '@/utils/course/types';

import { MicrophoneProblemCard } from '../audio/MicrophoneProblemCard';
import { OutputBusyNotice } from '../audio/OutputBusyNotice';
import { PlaybackButton } from '../audio/PlaybackButton';
import { MelodyFingerboardCard } from '../fingerboard/MelodyFingerboardCard';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FeedbackCard } from './FeedbackCard';
import type { Pagination } from './LessonPage';
import { StaffCard } from './StaffCard';
import { StepPage } from './StepPage';

interface ExamplePageProps {
  step: LessonStep;
  example: StepExample;
  pagination: Pagination;
}

/** A step with notes to hear and to try. */
export function ExamplePage({ step, example, pagination }: ExamplePageProps): ReactElement {
  const { showNoteNames } = usePrefs().prefs;
  const state = useStepExample(example);
  const { activeNoteIndex, feedback, isListening, microphoneProblem } = state;
  const { notes } = example.score;
  const tryLabel = feedback ? 'Try again' : 'Try it';

  const controls = microphoneProblem ? (
    <MicrophoneProblemCard
      problem={microphoneProblem}
      onRetry={state.retryMicrophone}
      secondaryAction={{ label: 'Not now', onPress: state.toggleListening }}
    />
  ) : (
    <>
      {feedback && <FeedbackCard feedback={feedback} shouldAnnounce={!isListening} />}
      {state.isOutputBusy && <OutputBusyNotice />}
      <ButtonRow hasEqualWidths>
        <PlaybackButton isPlaying={state.isPlaying} onPress={state.togglePlayback} />
        <Button
          label={isListening ? 'Stop' : tryLabel}
          icon={isListening ? CircleStop : Mic}
          variant="secondary"
          onPress={state.toggleListening}
        />
      </ButtonRow>
    </>
  );

  return (
    <StepPage step={step} pagination={pagination} controls={controls}>
      {example.showsStaff && (
        <StaffCard
          score={example.score}
          highlightedNoteIndex={activeNoteIndex}
          isLarge={!example.showsFingerboard && !step.bow}
          verdicts={state.verdicts}
          showBows={example.showsBowSigns}
          showNoteNames={showNoteNames}
        />
      )}
      {example.showsFingerboard && (
        <MelodyFingerboardCard
          notes={notes}
          note={activeNoteIndex === null ? null : notes[activeNoteIndex]}
        />
      )}
    </StepPage>
  );
}
