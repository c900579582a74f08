import type { Sound } from '@/utils/synthesis/types';

import { createDriftDetector } from './driftDetector';
import type { AudioDriver, DriverListener, StreamOptions } from './types';

const TICK_INTERVAL_MS = 25;
/** Sounds reach the driver this far ahead, so that a blocked JavaScript thread delays none. */
const SCHEDULE_AHEAD_SEC = 1.5;
/** Buffers that measure the clock offset and are then discarded. */
const CALIBRATION_BUFFER_COUNT = 4;
/** Allows for a Bluetooth route, which can take more than a second to open. */
const START_TIMEOUT_MS = 3000;
const STALL_TIMEOUT_MS = 500;

export interface StreamProcessor {
  /** Call once the driver has started. Earlier buffers are discarded. */
  startProcessing(): void;
  pushBuffer: DriverListener['onBuffer'];
}

/** Gives input and output one clock, feeds queued sounds to the driver and detects a stall. */
export function createStreamProcessor(
  driver: AudioDriver,
  options: StreamOptions,
  signal: AbortSignal,
): StreamProcessor {
  const hasInput = options.mode !== 'playback';
  const detectDrift = createDriftDetector();
  const calibrationOffsetsSec: number[] = [];
  let phase: 'starting' | 'calibrating' | 'running' = 'starting';
  /** Output time at which the stream's clock reads 0. */
  let originSec = 0;
  let inputTimeSec = 0;
  let inputSampleRateHz = 0;
  let lastProgressSec = 0;
  let idleMs = 0;
  let queuedSounds: readonly Sound[] = [];
  let nextSoundIndex = 0;

  function getTimeSec(): number {
    return driver.getOutputTimeSec() - originSec;
  }

  function scheduleSounds(sounds: readonly Sound[]): void {
    queuedSounds = queuedSounds.slice(nextSoundIndex).concat(sounds);
    nextSoundIndex = 0;
    flushDueSounds();
  }

  function flushDueSounds(): void {
    const limitSec = getTimeSec() + SCHEDULE_AHEAD_SEC;
    while (!signal.aborted && queuedSounds[nextSoundIndex]?.startTimeSec <= limitSec) {
      const sound = queuedSounds[nextSoundIndex];
      driver.scheduleSound({ ...sound, startTimeSec: originSec + sound.startTimeSec });
      nextSoundIndex += 1;
    }
  }

  function startClock(outputTimeSec: number): void {
    phase = 'running';
    originSec = outputTimeSec;
    options.onStart?.({ getTimeSec, scheduleSounds });
  }

  function pushBuffer(samples: Float32Array, sampleRateHz: number): void {
    if (signal.aborted || phase === 'starting') {
      return;
    }
    inputTimeSec += samples.length / sampleRateHz;
    const offsetSec = driver.getOutputTimeSec() - inputTimeSec;

    if (phase === 'calibrating') {
      inputSampleRateHz = sampleRateHz;
      calibrationOffsetsSec.push(offsetSec);
      if (calibrationOffsetsSec.length === CALIBRATION_BUFFER_COUNT) {
        // Delivery delay only adds to the offset, so the minimum is the best estimate.
        startClock(inputTimeSec + Math.min(...calibrationOffsetsSec));
      }
    } else if (sampleRateHz !== inputSampleRateHz || detectDrift(inputTimeSec, offsetSec)) {
      options.onStop('routeChanged');
    } else {
      options.onSamples?.(samples, sampleRateHz);
    }
  }

  /** Counts ticks rather than elapsed time, so that a blocked JavaScript thread is no stall. */
  function checkProgress(): void {
    const progressSec = hasInput ? inputTimeSec : getTimeSec();
    idleMs = progressSec === lastProgressSec ? idleMs + TICK_INTERVAL_MS : 0;
    lastProgressSec = progressSec;

    const hasStarted = phase === 'running' && progressSec > 0;
    if (idleMs >= (hasStarted ? STALL_TIMEOUT_MS : START_TIMEOUT_MS)) {
      options.onStop(hasStarted ? 'stalled' : 'busy');
    }
  }

  function handleTick(): void {
    checkProgress();
    if (phase === 'running' && !signal.aborted) {
      flushDueSounds();
      options.onTick?.(getTimeSec());
    }
  }

  function startProcessing(): void {
    if (signal.aborted) {
      return;
    }
    const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(intervalId));
    if (hasInput) {
      phase = 'calibrating';
    } else {
      startClock(driver.getOutputTimeSec());
    }
  }

  return { startProcessing, pushBuffer };
}
