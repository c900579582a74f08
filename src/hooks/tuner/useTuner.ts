import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { createTunerStore, type TunerStore } from '@/context/tunerStore';
import { getOpenStringHz } from '@/utils/music/tuning';
import type { StringName } from '@/utils/music/types';
import { createPitchTracker } from '@/utils/pitch/createPitchTracker';
import { getTargetString } from '@/utils/tuner/updateTunerState';

import { type MicrophoneStatus, useMicrophone } from '../audio/useMicrophone';
import { usePrefs } from '../settings/usePrefs';
import { useReferenceTone } from './useReferenceTone';

interface Tuner {
  store: TunerStore;
  microphoneStatus: MicrophoneStatus;
  retryMicrophone: () => void;
  isTonePlaying: boolean;
  toggleTone: () => void;
  toggleAutoMode: () => void;
  /** Answers "Which string?" when it is showing, and otherwise selects the string. */
  chooseString: (string: StringName) => void;
}

/** Runs the tuner. Readings go to `store`, so a pitch frame does not re-render the caller. */
export function useTuner(): Tuner {
  const { haptics } = useServices();
  const { a4Hz, temperament, confidenceThreshold } = usePrefs().prefs;
  const tuning = useMemo(() => ({ a4Hz, temperament }), [a4Hz, temperament]);
  const [store] = useState(() => createTunerStore(tuning));
  const { applyEvent, applyFrames, setTuning } = store.getInitialState();
  const tone = useReferenceTone();

  const { status, retry } = useMicrophone({
    isEnabled: !tone.isPlaying,
    createProcessor(sampleRateHz) {
      const tracker = createPitchTracker({ sampleRateHz, confidenceThreshold });
      applyEvent({ type: 'restartCapture' });
      return (samples) => applyFrames(tracker.pushSamples(samples));
    },
    onStop(reason) {
      // The player may come back tomorrow, when the ticks would no longer be true.
      if (reason === 'backgrounded') applyEvent({ type: 'clearTicks' });
    },
  });

  useEffect(() => setTuning(tuning), [setTuning, tuning]);

  useEffect(() => {
    if (status !== 'listening') applyEvent({ type: 'restartCapture' });
  }, [applyEvent, status]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const wasInTune = previousState.tuner.reading.hint === 'inTune';
        if (state.tuner.reading.hint === 'inTune' && !wasInTune) haptics.notifySuccess();
      }),
    [haptics, store],
  );

  return {
    store,
    microphoneStatus: status,
    retryMicrophone: retry,
    isTonePlaying: tone.isPlaying,
    toggleTone() {
      if (tone.isPlaying) {
        tone.stop();
      } else {
        tone.play(getOpenStringHz(getTargetString(store.getState().tuner), tuning));
      }
    },
    toggleAutoMode() {
      const { tuner } = store.getState();
      applyEvent({
        type: 'selectString',
        string: tuner.selectedString ? null : getTargetString(tuner),
      });
    },
    chooseString(string) {
      const isAnswer = store.getState().tuner.reading.hint === 'confirmString';
      applyEvent({ type: isAnswer ? 'confirmString' : 'selectString', string });
    },
  };
}
