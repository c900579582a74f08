import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { getMicrophoneProblem } from '@/services/audio/problems';
import type { StreamStopReason } from '@/services/audio/types';
import type { MicrophoneProblem } from '@/utils/practice/types';

import { useForegroundEffect } from '../shell/useForegroundEffect';
import { useWakeLock } from './useWakeLock';

export type MicrophoneStatus = 'idle' | 'starting' | 'listening' | MicrophoneProblem;

export type SampleProcessor = (samples: Float32Array) => void;

interface MicrophoneOptions {
  isEnabled: boolean;
  /** Called each time capture starts; the samples that follow are continuous. */
  createProcessor: (sampleRateHz: number) => SampleProcessor;
  /** Called when capture stops for any reason but `isEnabled` or a loss of focus. */
  onStop?: (reason: StreamStopReason) => void;
}

interface Microphone {
  /** A problem stays until `retry` or the next successful start, whatever `isEnabled` is. */
  status: MicrophoneStatus;
  retry: () => void;
}

export function isMicrophoneProblem(status: MicrophoneStatus): status is MicrophoneProblem {
  return status === 'denied' || status === 'busy' || status === 'interrupted';
}

/** Captures while `isEnabled`, the screen has focus and the app is in the foreground. */
export function useMicrophone({
  isEnabled,
  createProcessor,
  onStop,
}: MicrophoneOptions): Microphone {
  const { audio } = useServices();
  const shouldCapture = useIsFocused() && isEnabled;
  const [problem, setProblem] = useState<MicrophoneProblem | null>(null);
  const [isListening, setIsListening] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const hasStopped = useRef(false);
  const handleStart = useEffectEvent(createProcessor);
  const handleStop = useEffectEvent((reason: StreamStopReason) => onStop?.(reason));

  useEffect(() => {
    if (!shouldCapture) {
      return undefined;
    }
    let processSamples: SampleProcessor | null = null;
    hasStopped.current = false;
    const closeStream = audio.openStream({
      mode: 'capture',
      onStart() {
        setProblem(null);
        setIsListening(true);
      },
      onSamples(samples, sampleRateHz) {
        processSamples ??= handleStart(sampleRateHz);
        processSamples(samples);
      },
      onStop(reason) {
        hasStopped.current = true;
        setProblem(getMicrophoneProblem(reason));
        setIsListening(false);
        handleStop(reason);
      },
    });
    return () => {
      closeStream();
      setIsListening(false);
    };
  }, [audio, shouldCapture, retryCount]);

  const retry = useCallback(() => {
    setProblem(null);
    setRetryCount((count) => count + 1);
  }, []);

  // Checks without prompting: on Android a prompt backgrounds the app, which would loop.
  const resumeCapture = useCallback(async () => {
    if (hasStopped.current && (await audio.hasPermission())) {
      retry();
    }
  }, [audio, retry]);

  useForegroundEffect(resumeCapture);
  useWakeLock(isEnabled && problem === null);

  const captureStatus = isListening ? 'listening' : 'starting';
  return { status: problem ?? (shouldCapture ? captureStatus : 'idle'), retry };
}
