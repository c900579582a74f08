import type { Sound } from '@/utils/synthesis/types';

export type MicrophonePermission = 'granted' | 'denied';

/**
 * - `capture`: microphone only, with as little input processing as the platform allows.
 * - `duplex`: microphone and output together, for the metronome.
 * - `playback`: output only; needs no permission.
 */
export type StreamMode = 'capture' | 'duplex' | 'playback';

/**
 * - `denied`: there is no microphone permission.
 * - `busy`: the hardware did not start, usually because a call or another app holds it.
 * - `interrupted`: a call, an alarm or another app took the audio session.
 * - `routeChanged`: headphones or a microphone were connected or removed.
 * - `stalled`: the hardware stopped without notice.
 * - `backgrounded`: the app left the foreground.
 * - `replaced`: another stream was opened.
 */
export type StreamStopReason =
  'denied' | 'busy' | 'interrupted' | 'routeChanged' | 'stalled' | 'backgrounded' | 'replaced';

/** A running stream. Its clock reads 0 at the first sample passed to `onSamples`. */
export interface AudioStream {
  getTimeSec(): number;
  /** Queues `sounds`, sorted by start time on the stream's clock, after those already queued. */
  scheduleSounds(sounds: readonly Sound[]): void;
}

export interface StreamOptions {
  mode: StreamMode;
  onStart?(stream: AudioStream): void;
  /** Mono PCM without gaps. `sampleRateHz` is constant. Do not retain `samples`. */
  onSamples?(samples: Float32Array, sampleRateHz: number): void;
  /** Reports the stream's clock about 40 times a second. */
  onTick?(timeSec: number): void;
  /** Called at most once, and not for a stream that its owner closed. No callback follows it. */
  onStop(reason: StreamStopReason): void;
}

/** Closes a stream, also one that is still starting. Further calls do nothing. */
export type CloseStream = () => void;

export interface AudioService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts unless the user has already decided. */
  requestPermission(): Promise<MicrophonePermission>;
  /** One stream runs at a time, so playback can never sound while the microphone is analysed. */
  openStream(options: StreamOptions): CloseStream;
}

export interface DriverListener {
  onBuffer(samples: Float32Array, sampleRateHz: number): void;
  onFailure(reason: StreamStopReason): void;
}

/** The platform calls behind an `AudioService`. Starts and stops never overlap. */
export interface AudioDriver extends Pick<AudioService, 'hasPermission' | 'requestPermission'> {
  /** Rejects when the hardware is unavailable. `stopStream` follows in either case. */
  startStream(mode: StreamMode, listener: DriverListener): Promise<void>;
  /** Cancels scheduled sounds and releases everything that `startStream` acquired. */
  stopStream(): Promise<void>;
  /** The output clock, which shares no origin with the input's sample count. */
  getOutputTimeSec(): number;
  /** `sound.startTimeSec` is on the output clock. */
  scheduleSound(sound: Sound): void;
}
