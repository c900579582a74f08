import Mic from 'lucide-react-native/icons/mic';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MicrophoneProblemCard } from '@/components/audio/MicrophoneProblemCard';
import { FingerboardCard } from '@/components/fingerboard/FingerboardCard';
import { Button } from '@/components/ui/Button';
import { usePrefs } from '@/hooks/usePrefs';
import { useStepExample } from '@/hooks/useStepExample';
import type { LessonStep, StepExample } from '@/utils/course/types';
import { isOpenString } from '@/utils/music/score';
import type { Note } from '@/utils/music/types';

import { FeedbackCard } from './FeedbackCard';
import type { Pagination } from './LessonPage';
import { PlaybackButton } from './PlaybackButton';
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
      <View style={styles.buttons}>
        <PlaybackButton
          isPlaying={state.isPlaying}
          onPress={state.togglePlayback}
          style={styles.button}
        />
        <Button
          label={isListening ? 'Stop' : tryLabel}
          icon={isListening ? CircleStop : Mic}
          variant="secondary"
          onPress={state.toggleListening}
          style={styles.button}
        />
      </View>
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
        <ExampleFingerboard notes={example.score.notes} activeNoteIndex={activeNoteIndex} />
      )}
    </StepPage>
  );
}

interface ExampleFingerboardProps {
  notes: readonly Note[];
  activeNoteIndex: number | null;
}

/** Leaves out the hand and its position for open strings alone, which come before either is taught. */
function ExampleFingerboard({ notes, activeNoteIndex }: ExampleFingerboardProps): ReactElement {
  const note = activeNoteIndex === null ? null : notes[activeNoteIndex];
  return notes.every(isOpenString) ? (
    <FingerboardCard note={note && { ...note, position: null }} markedNotes={notes} />
  ) : (
    <FingerboardCard note={note} />
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { flexDirection: 'row', gap: theme.spacing.sm },
  button: { flex: 1, paddingHorizontal: theme.spacing.sm },
}));
