import { useState } from 'react';

import type { Verdict } from '@/utils/assessment/types';
import {
  createExampleListener,
  EMPTY_ATTEMPT,
  type ExampleAttempt,
} from '@/utils/course/exampleListener';
import { getAttemptFeedback, type StepFeedback } from '@/utils/course/stepFeedback';
import type { StepExample } from '@/utils/course/types';
import { getSecondsPerQuarter } from '@/utils/music/bars';
import type { MicrophoneProblem } from '@/utils/practice/types';

import { isMicrophoneProblem, useMicrophone } from '../audio/useMicrophone';
import { useNotePlayback } from '../audio/useNotePlayback';
import { usePrefs } from '../settings/usePrefs';

interface StepExampleState {
  isPlaying: boolean;
  isOutputBusy: boolean;
  isListening: boolean;
  /** The note that is sounding, or awaited, or else the example's focus. */
  activeNoteIndex: number | null;
  /** Undefined until "Try it" is used. */
  verdicts: ReadonlyMap<number, Verdict> | undefined;
  feedback: StepFeedback | null;
  microphoneProblem: MicrophoneProblem | null;
  togglePlayback(): void;
  toggleListening(): void;
  retryMicrophone(): void;
}

/** "Hear it" and "Try it". Starting one stops the other, so the app never assesses its own sound. */
export function useStepExample({ score, focusNoteIndex }: StepExample): StepExampleState {
  const { prefs } = usePrefs();
  const playback = useNotePlayback();
  const [attempt, setAttempt] = useState<ExampleAttempt | null>(null);
  const isListening = attempt !== null && !attempt.isFinished;

  const { status, retry } = useMicrophone({
    isEnabled: isListening,
    createProcessor(sampleRateHz) {
      const processSamples = createExampleListener({
        sampleRateHz,
        notes: score.notes,
        secondsPerQuarter: getSecondsPerQuarter(score.tempo, score.beatUnit),
        tuning: prefs,
        confidenceThreshold: prefs.confidenceThreshold,
      });
      return (samples) => {
        const nextAttempt = processSamples(samples);
        if (nextAttempt) {
          // A buffer that arrives after "Stop" must not restart the attempt.
          setAttempt((currentAttempt) => currentAttempt && nextAttempt);
        }
      };
    },
  });

  const awaitedNoteIndex = isListening
    ? Math.min(attempt.noteResults.length, score.notes.length - 1)
    : null;

  return {
    isPlaying: playback.isPlaying,
    isOutputBusy: playback.isOutputBusy,
    isListening,
    activeNoteIndex: playback.isPlaying ? playback.noteIndex : (awaitedNoteIndex ?? focusNoteIndex),
    verdicts: attempt
      ? new Map(attempt.noteResults.map(({ noteIndex, verdict }) => [noteIndex, verdict]))
      : undefined,
    feedback: attempt && getAttemptFeedback(attempt, score, prefs),
    microphoneProblem: isListening && isMicrophoneProblem(status) ? status : null,

    togglePlayback() {
      setAttempt(null);
      if (playback.isPlaying) {
        playback.stop();
      } else {
        playback.play(score);
      }
    },

    toggleListening() {
      playback.stop();
      setAttempt(isListening ? null : EMPTY_ATTEMPT);
    },

    retryMicrophone: retry,
  };
}
