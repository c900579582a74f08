import type {
  AudioDriver,
  DriverListener,
  MicrophonePermission,
  StreamMode,
  StreamStopReason,
} from '@/services/audio/types';
import { renderClick } from '@/utils/synthesis/click';
import type { Sound } from '@/utils/synthesis/types';

import { mixSamples } from './mixSamples';
import { DEFAULT_SAMPLE_RATE_HZ } from './synthesizePerformance';

export interface SimulatedHardware {
  sampleRateHz: number;
  bufferLength: number;
  permission: MicrophonePermission;
  /** Every stream fails to start, as during a call. */
  isBusy: boolean;
  /** The microphone delivers nothing, and reports no error. */
  isStalled: boolean;
  /** Delay of the clicks that reach the microphone; null with headphones. */
  clickLatencyMs: number | null;
}

export interface SimulatedDriver extends AudioDriver {
  /** Read on each use, so a change applies at once. */
  readonly hardware: SimulatedHardware;
  /** Makes `samples` sound at the microphone, starting `delaySec` from now. */
  playInput(samples: Float32Array, delaySec?: number): void;
  interrupt(reason?: StreamStopReason): void;
  getActiveMode(): StreamMode | null;
}

const DEFAULT_HARDWARE: SimulatedHardware = {
  sampleRateHz: DEFAULT_SAMPLE_RATE_HZ,
  bufferLength: 1024,
  permission: 'granted',
  isBusy: false,
  isStalled: false,
  clickLatencyMs: 0,
};

const POLL_INTERVAL_MS = 10;
/** Attenuation from the speaker to the microphone. */
const CLICK_GAIN = 0.3;

/** Audio hardware that runs on timers, so it follows Jest's fake clock as well as a real one. */
export function createSimulatedDriver(
  overrides: Partial<SimulatedHardware>,
  onSound: (sound: Sound) => void,
): SimulatedDriver {
  const hardware = { ...DEFAULT_HARDWARE, ...overrides };
  let inputs: { samples: Float32Array; startIndex: number }[] = [];
  let activeStream: { mode: StreamMode; listener: DriverListener } | null = null;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function getOutputTimeSec(): number {
    return performance.now() / 1000;
  }

  function getSampleIndex(delaySec = 0): number {
    return Math.round((getOutputTimeSec() + delaySec) * hardware.sampleRateHz);
  }

  function playInput(samples: Float32Array, delaySec = 0): void {
    inputs.push({ samples, startIndex: getSampleIndex(delaySec) });
  }

  function readBuffer(firstIndex: number): Float32Array {
    const buffer = new Float32Array(hardware.bufferLength);
    inputs = inputs.filter(({ samples, startIndex }) => startIndex + samples.length > firstIndex);
    inputs.forEach(({ samples, startIndex }) =>
      mixSamples(buffer, samples, startIndex - firstIndex),
    );
    return buffer;
  }

  function startCapture(listener: DriverListener): void {
    let nextIndex = getSampleIndex();
    intervalId = setInterval(() => {
      while (!hardware.isStalled && nextIndex + hardware.bufferLength <= getSampleIndex()) {
        listener.onBuffer(readBuffer(nextIndex), hardware.sampleRateHz);
        nextIndex += hardware.bufferLength;
      }
    }, POLL_INTERVAL_MS);
  }

  return {
    hardware,
    playInput,
    getOutputTimeSec,
    getActiveMode: () => activeStream?.mode ?? null,
    interrupt: (reason = 'interrupted') => activeStream?.listener.onFailure(reason),
    hasPermission: async () => hardware.permission === 'granted',
    requestPermission: async () => hardware.permission,

    async startStream(mode, listener) {
      activeStream = { mode, listener };
      if (hardware.isBusy) {
        throw new Error(`Cannot start mode "${mode}" while hardware.isBusy is true`);
      }
      if (mode !== 'playback') {
        startCapture(listener);
      }
    },

    async stopStream() {
      clearInterval(intervalId);
      activeStream = null;
      inputs = inputs.filter(({ startIndex }) => startIndex <= getSampleIndex());
    },

    scheduleSound(sound) {
      onSound(sound);
      if (sound.kind === 'click' && hardware.clickLatencyMs !== null) {
        const delaySec = sound.startTimeSec - getOutputTimeSec() + hardware.clickLatencyMs / 1000;
        playInput(
          renderClick(sound.isAccented, hardware.sampleRateHz).map((sample) => sample * CLICK_GAIN),
          delaySec,
        );
      }
    },
  };
}
