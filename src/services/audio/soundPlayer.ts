import { CLICK_DURATION_SEC } from '@/utils/assessment/click';
import { renderClick } from '@/utils/synthesis/click';
import { renderToneLoop, TONE_ATTACK_SEC, TONE_RELEASE_SEC } from '@/utils/synthesis/tone';
import type { Sound, ToneSound } from '@/utils/synthesis/types';

/** Cutting a tone off in mid-cycle makes the speaker pop. */
const FADE_OUT_SEC = 0.04;

// The parts of the Web Audio API that the player uses. react-native-audio-api implements them with
// classes that are not assignable to the standard types.
interface WebAudioBuffer {
  copyToChannel(source: Float32Array<ArrayBuffer>, channelNumber: number): void;
}

interface WebAudioNode {
  connect(destination: object): unknown;
  disconnect(): void;
}

interface WebAudioGain extends WebAudioNode {
  gain: {
    setValueAtTime(value: number, timeSec: number): unknown;
    linearRampToValueAtTime(value: number, timeSec: number): unknown;
  };
}

interface WebAudioSource extends WebAudioNode {
  buffer: WebAudioBuffer | null;
  loop: boolean;
  start(timeSec: number): void;
  stop(timeSec: number): void;
}

export interface WebAudioContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: object;
  createBuffer(channelCount: number, length: number, sampleRateHz: number): WebAudioBuffer;
  createBufferSource(): WebAudioSource;
  createGain(): WebAudioGain;
}

export interface SoundPlayer {
  /** `sound.startTimeSec` is on the context's clock. */
  scheduleSound(sound: Sound): void;
  /** Resolves once the output has faded to silence. */
  fadeOut(): Promise<void>;
  /** Cancels every sound. The player cannot be used afterwards. */
  cancelSounds(): void;
}

/** Plays sounds from buffer sources, which start on the exact sample; oscillators do not. */
export function createSoundPlayer(context: WebAudioContext): SoundPlayer {
  const buffers = new Map<string, WebAudioBuffer>();
  const output = context.createGain();
  let voices: { source: WebAudioSource; endTimeSec: number }[] = [];
  output.connect(context.destination);

  /** Renders at the context's rate, because a native buffer source does not resample. */
  function getBuffer(sound: Sound): WebAudioBuffer {
    const key =
      sound.kind === 'click' ? `click:${sound.isAccented}` : `${sound.timbre}:${sound.hz}`;
    let buffer = buffers.get(key);
    if (!buffer) {
      const samples =
        sound.kind === 'click'
          ? renderClick(sound.isAccented, context.sampleRate)
          : renderToneLoop(sound.timbre, sound.hz, context.sampleRate);
      buffer = context.createBuffer(1, samples.length, context.sampleRate);
      buffer.copyToChannel(samples, 0);
      buffers.set(key, buffer);
    }
    return buffer;
  }

  function createEnvelope({ startTimeSec, durationSec }: ToneSound): WebAudioGain {
    const envelope = context.createGain();
    const releaseTimeSec = startTimeSec + durationSec;
    const attackSec = Math.min(TONE_ATTACK_SEC, durationSec / 2);
    envelope.gain.setValueAtTime(0, startTimeSec);
    envelope.gain.linearRampToValueAtTime(1, startTimeSec + attackSec);
    envelope.gain.setValueAtTime(1, releaseTimeSec);
    envelope.gain.linearRampToValueAtTime(0, releaseTimeSec + TONE_RELEASE_SEC);
    envelope.connect(output);
    return envelope;
  }

  function scheduleSound(sound: Sound): void {
    const nowSec = context.currentTime;
    // A click that sounds late would mislead the player more than a missing one.
    if (sound.startTimeSec < nowSec) {
      return;
    }
    const isTone = sound.kind === 'tone';
    const endTimeSec =
      sound.startTimeSec + (isTone ? sound.durationSec + TONE_RELEASE_SEC : CLICK_DURATION_SEC);
    const source = context.createBufferSource();
    source.buffer = getBuffer(sound);
    source.loop = isTone;
    source.connect(isTone ? createEnvelope(sound) : output);
    source.start(sound.startTimeSec);
    source.stop(endTimeSec);
    voices = [...voices.filter((voice) => voice.endTimeSec > nowSec), { source, endTimeSec }];
  }

  function fadeOut(): Promise<void> {
    output.gain.setValueAtTime(1, context.currentTime);
    output.gain.linearRampToValueAtTime(0, context.currentTime + FADE_OUT_SEC);
    return new Promise((resolve) => setTimeout(resolve, 1000 * FADE_OUT_SEC));
  }

  function cancelSounds(): void {
    voices.forEach(({ source }) => source.stop(0));
    output.disconnect();
  }

  return { scheduleSound, fadeOut, cancelSounds };
}
