import { getSecondsPerQuarter } from '@/utils/music/bars';
import { isSlurredToNext } from '@/utils/music/score';
import { convertMidiToHz, DEFAULT_TUNING } from '@/utils/music/tuning';
import type { Score } from '@/utils/music/types';
import { VIBRATO_RATE_HZ } from '@/utils/synthesis/tone';
import { createWavetable, readWavetable } from '@/utils/synthesis/wavetable';

import { mixSamples } from './mixSamples';

export const DEFAULT_SAMPLE_RATE_HZ = 44_100;

const DEFAULT_GAIN = 0.25;
const RAMP_SEC = 0.02;
/** The bow stops for this long before a note that is not slurred. */
const BOW_CHANGE_SEC = 0.015;
const TRAILING_SILENCE_SEC = 1;

export interface PerformedTone {
  hz: number;
  durationSec: number;
  /** Peak amplitude. */
  gain?: number;
  /** Peak deviation on each side of `hz`. */
  vibratoCents?: number;
}

export interface ScheduledTone extends PerformedTone {
  startTimeSec: number;
}

/** How one note departs from the score. A `gain` of 0 leaves it out. */
export interface NoteDeviation extends Pick<PerformedTone, 'gain' | 'vibratoCents'> {
  centsOff?: number;
  onsetErrorMs?: number;
}

export interface PerformanceOptions {
  /** Time of beat 0 in the output. */
  firstBeatTimeSec?: number;
  a4Hz?: number;
  sampleRateHz?: number;
  getDeviation?: (noteIndex: number) => NoteDeviation | undefined;
}

type PerformedScore = Pick<Score, 'notes' | 'tempo' | 'beatUnit'>;

/** Renders `score` as a cellist would play it, followed by a second of silence. */
export function synthesizePerformance(
  score: PerformedScore,
  options: PerformanceOptions = {},
): Float32Array {
  const { sampleRateHz = DEFAULT_SAMPLE_RATE_HZ } = options;
  const notes = planPerformance(score, options);
  const endTimeSec = Math.max(0, ...notes.map((note) => note.startTimeSec + note.durationSec));
  const samples = new Float32Array(Math.ceil((endTimeSec + TRAILING_SILENCE_SEC) * sampleRateHz));
  for (const note of notes) {
    const startIndex = Math.round(note.startTimeSec * sampleRateHz);
    mixSamples(samples, synthesizeTone(note, sampleRateHz), startIndex);
  }
  return samples;
}

/** Returns the frequency, time and length at which each note of `score` is played. */
export function planPerformance(
  score: PerformedScore,
  { firstBeatTimeSec = 0, a4Hz = DEFAULT_TUNING.a4Hz, getDeviation }: PerformanceOptions,
): ScheduledTone[] {
  const secondsPerQuarter = getSecondsPerQuarter(score.tempo, score.beatUnit);
  const deviations = score.notes.map((_, noteIndex) => getDeviation?.(noteIndex) ?? {});

  return score.notes.map((note, noteIndex) => {
    const { centsOff = 0, onsetErrorMs = 0, gain, vibratoCents } = deviations[noteIndex];
    // A note is held until the next one starts, and a slur crossfades into it.
    const extensionSec =
      ((deviations[noteIndex + 1]?.onsetErrorMs ?? onsetErrorMs) - onsetErrorMs) / 1000;
    const overlapSec = isSlurredToNext(note) ? RAMP_SEC : -BOW_CHANGE_SEC;
    return {
      hz: convertMidiToHz(note.midi + centsOff / 100, a4Hz),
      startTimeSec: firstBeatTimeSec + note.startBeat * secondsPerQuarter + onsetErrorMs / 1000,
      durationSec: Math.max(0, note.durationBeats * secondsPerQuarter + extensionSec + overlapSec),
      gain,
      vibratoCents,
    };
  });
}

/** Renders one bowed tone. */
export function synthesizeTone(
  { hz, durationSec, gain = DEFAULT_GAIN, vibratoCents = 0 }: PerformedTone,
  sampleRateHz: number = DEFAULT_SAMPLE_RATE_HZ,
): Float32Array {
  const wavetable = createWavetable('cello', hz);
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz));
  const vibratoRadiansPerSec = 2 * Math.PI * VIBRATO_RATE_HZ;
  const vibratoDepthSec = (2 ** (vibratoCents / 1200) - 1) / vibratoRadiansPerSec;

  for (let index = 0; index < samples.length; index += 1) {
    const timeSec = index / sampleRateHz;
    const warpedTimeSec = timeSec + vibratoDepthSec * Math.sin(vibratoRadiansPerSec * timeSec);
    const envelope = Math.min(1, timeSec / RAMP_SEC, (durationSec - timeSec) / RAMP_SEC);
    samples[index] = gain * envelope * readWavetable(wavetable, hz * warpedTimeSec);
  }
  return samples;
}
