import { getActiveRange, selectPassage } from '@/utils/practice/barRange';
import type { Pass, PassProgress } from '@/utils/practice/pass';
import { type PassPlan, planPass } from '@/utils/practice/passPlan';
import { createTimedPass } from '@/utils/practice/timedPass';
import type { RunActivity, PassResult, RunSettings } from '@/utils/practice/types';
import { createWaitPass } from '@/utils/practice/waitPass';

import { createSilentAudioService } from './silentAudioService';
import type { AudioService, AudioStream, StreamMode, StreamStopReason } from './types';

const STREAM_MODES: Readonly<Record<RunActivity, StreamMode>> = {
  metronome: 'duplex',
  wait: 'capture',
  reading: 'playback',
  listen: 'playback',
};

export interface RunListener {
  onProgress(plan: PassPlan, progress: PassProgress): void;
  /** Follows every pass that started, whether it completed or was stopped. */
  onPassEnd(result: PassResult): void;
  /** `reason` is null at the end of the score. Not called after `PracticeRun.stop`. */
  onStop(reason: StreamStopReason | null): void;
}

export interface PracticeRun {
  skipNote(): void;
  stop(): void;
}

/** Plays one pass, or one after another in a loop, on a single audio stream. */
export function startPracticeRun(
  audio: AudioService,
  settings: RunSettings,
  listener: RunListener,
): PracticeRun {
  const range = getActiveRange(settings);
  const isLooping = settings.loopRange !== null && selectPassage(settings, range).notes.length > 0;
  let current: { stream: AudioStream; plan: PassPlan; pass: Pass } | null = null;
  let sampleCount = 0;

  function startPass(stream: AudioStream, fromBar: number): void {
    const plan = planPass(settings, { ...range, fromBar }, stream.getTimeSec());
    const pass = plan.timeline
      ? createTimedPass(settings, plan.passage, plan.timeline)
      : createWaitPass(settings, plan.passage);
    current = { stream, plan, pass };
    stream.scheduleSounds(plan.sounds);
  }

  function endPass(): void {
    const result = current?.pass.getResult();
    current = null;
    if (result) {
      listener.onPassEnd(result);
    }
  }

  function handleTick(timeSec: number): void {
    if (!current) {
      return;
    }
    const { stream, plan, pass } = current;
    pass.advanceTo?.(timeSec);
    listener.onProgress(plan, pass.getProgress());
    if (!pass.isComplete()) {
      return;
    }
    endPass();
    if (isLooping) {
      startPass(stream, range.fromBar);
    } else {
      closeStream();
      listener.onStop(null);
    }
  }

  const isSilent = settings.activity === 'reading' && !settings.hasClicks;
  const closeStream = (isSilent ? createSilentAudioService() : audio).openStream({
    mode: STREAM_MODES[settings.activity],
    onStart: (stream) => startPass(stream, settings.startBar),
    onTick: handleTick,
    onSamples(samples, sampleRateHz) {
      current?.pass.pushSamples(samples, sampleRateHz, sampleCount / sampleRateHz);
      sampleCount += samples.length;
    },
    onStop(reason) {
      endPass();
      listener.onStop(reason);
    },
  });

  return {
    skipNote() {
      if (current && !current.pass.isComplete()) {
        current.pass.skipNote?.();
      }
    },
    stop() {
      closeStream();
      endPass();
    },
  };
}
