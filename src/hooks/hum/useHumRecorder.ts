import { useEffect, useRef, useState } from 'react';

import { NO_HUM_PROGRESS, useLiveHumStore } from '@/context/liveHumStore';
import type { Melody } from '@/utils/arrangement/types';
import { arrangeHum } from '@/utils/hum/arrangeHum';
import { createHumRecording, type HumRecording } from '@/utils/hum/createHumRecording';
import { MAX_HUM_DURATION_SEC } from '@/utils/hum/limits';
import type { MicrophoneProblem } from '@/utils/practice/types';

import { isMicrophoneProblem, type SampleProcessor, useMicrophone } from '../audio/useMicrophone';
import { usePrefs } from '../settings/usePrefs';

export interface RecordedHum {
  melody: Melody;
  /** The system stopped the microphone before the player did. */
  wasInterrupted: boolean;
}

export type HumPhase = 'ready' | 'recording' | 'tooFewNotes';

interface HumRecorder {
  phase: HumPhase;
  problem: MicrophoneProblem | null;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Calls `onRecorded` when a recording with enough notes ends, however it ends. */
export function useHumRecorder(onRecorded: (hum: RecordedHum) => void): HumRecorder {
  const { a4Hz, confidenceThreshold } = usePrefs().prefs;
  const [phase, setPhase] = useState<HumPhase>('ready');
  const recording = useRef<HumRecording | null>(null);

  function finishRecording({ wasInterrupted }: Pick<RecordedHum, 'wasInterrupted'>): void {
    const melody = arrangeHum(recording.current?.transcribeNotes() ?? []);
    const hasTooFewNotes = recording.current !== null && melody === null && !wasInterrupted;
    recording.current = null;
    setPhase(hasTooFewNotes ? 'tooFewNotes' : 'ready');
    if (melody) {
      onRecorded({ melody, wasInterrupted });
    }
  }

  function processSamples(samples: Float32Array): void {
    const progress = recording.current?.pushSamples(samples);
    if (!progress) {
      return;
    }
    useLiveHumStore.setState(progress);
    if (progress.elapsedSec >= MAX_HUM_DURATION_SEC) {
      finishRecording({ wasInterrupted: false });
    }
  }

  function createProcessor(sampleRateHz: number): SampleProcessor {
    if (recording.current) {
      // Capture restarted after another screen covered this one.
      finishRecording({ wasInterrupted: true });
    } else {
      recording.current = createHumRecording({ sampleRateHz, confidenceThreshold, a4Hz });
    }
    return processSamples;
  }

  const { status, retry } = useMicrophone({
    isEnabled: phase === 'recording',
    createProcessor,
    onStop: () => finishRecording({ wasInterrupted: true }),
  });

  useEffect(() => () => useLiveHumStore.setState(NO_HUM_PROGRESS), [phase]);

  return {
    phase,
    problem: isMicrophoneProblem(status) ? status : null,
    startRecording() {
      recording.current = null;
      retry();
      setPhase('recording');
    },
    stopRecording: () => finishRecording({ wasInterrupted: false }),
  };
}
