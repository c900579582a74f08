import { createSoundPlayer, type SoundPlayer } from '@/services/audio/soundPlayer';
import type { AudioDriver, DriverListener, MicrophonePermission } from '@/services/audio/types';

const MICROPHONE_CONSTRAINTS: MediaStreamConstraints = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

const PROCESSOR_NAME = 'capture';

/** Collects render quanta into buffers of 1024 samples. */
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    buffer = new Float32Array(1024);
    sampleCount = 0;

    process([[samples]]) {
      if (samples) {
        this.buffer.set(samples, this.sampleCount);
        this.sampleCount += samples.length;
      }
      if (this.sampleCount === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.sampleCount = 0;
      }
      return true;
    }
  });
`;

/** The computer's microphone and speakers, for the browser preview. */
export function createBrowserDriver(): AudioDriver {
  let context: AudioContext | null = null;
  let microphone: MediaStream | null = null;
  let player: SoundPlayer | null = null;

  return {
    hasPermission,
    requestPermission,
    getOutputTimeSec: () => context?.currentTime ?? 0,
    scheduleSound: (sound) => player?.scheduleSound(sound),

    async startStream(mode, listener) {
      if (mode !== 'playback') {
        microphone = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
      }
      context = new AudioContext();
      if (microphone) {
        await connectMicrophone(context, microphone, listener);
      }
      await context.resume();
      player = createSoundPlayer(context);
    },

    async stopStream() {
      if (microphone) {
        stopTracks(microphone);
      }
      await player?.fadeOut();
      await context?.close();
      microphone = null;
      player = null;
      context = null;
    },
  };
}

async function hasPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'granted';
}

async function requestPermission(): Promise<MicrophonePermission> {
  try {
    if (!(await hasPermission())) {
      stopTracks(await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS));
    }
    return 'granted';
  } catch (error) {
    // Any other error recurs in `startStream`, which reports the microphone as busy.
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}

async function connectMicrophone(
  context: AudioContext,
  microphone: MediaStream,
  listener: DriverListener,
): Promise<void> {
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    listener.onBuffer(data, context.sampleRate);
  context.createMediaStreamSource(microphone).connect(processor);
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
