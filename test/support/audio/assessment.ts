import type { Assessment } from '@/utils/assessment/assessor';
import type { PracticeAssessorOptions } from '@/utils/assessment/practiceAssessor';
import { getSecondsPerQuarter } from '@/utils/music/bars';
import { convertMidiToHz } from '@/utils/music/tuning';
import { renderClick } from '@/utils/synthesis/click';

import { mixSamples } from '../../../dev/audio/mixSamples';
import {
  type NoteDeviation,
  synthesizePerformance,
} from '../../../dev/audio/synthesizePerformance';
import { createTestScore, parseNotes } from '../music/scores';
import { assessRecording } from './assessRecording';
import { concatenateSignals, generateSilence, generateTone, type ToneOptions } from './signals';

/** The lowest supported rate, which keeps these tests quick. */
export const SAMPLE_RATE_HZ = 16_000;
/** At this tempo a quarter note lasts one second, so beats and seconds are interchangeable. */
const TEMPO_BPM = 60;
export const FIRST_BEAT_TIME_SEC = 1;

export interface MelodyOptions extends Partial<PracticeAssessorOptions> {
  tempo?: number;
  /** By note index. */
  deviations?: Record<number, NoteDeviation>;
}

export function getNoteHz(name: string): number {
  return convertMidiToHz(parseNotes(name)[0].midi, 440);
}

export function createAssessorOptions(
  melody: string,
  options: MelodyOptions = {},
): PracticeAssessorOptions {
  return {
    sampleRateHz: SAMPLE_RATE_HZ,
    notes: parseNotes(melody),
    secondsPerQuarter: getSecondsPerQuarter(options.tempo ?? TEMPO_BPM, 1),
    firstBeatTimeSec: FIRST_BEAT_TIME_SEC,
    latencySec: 0,
    ...options,
  };
}

export function synthesizeMelody(melody: string, options: MelodyOptions = {}): Float32Array {
  const { sampleRateHz, firstBeatTimeSec } = createAssessorOptions(melody, options);
  return synthesizePerformance(createTestScore(melody, { tempo: options.tempo ?? TEMPO_BPM }), {
    sampleRateHz,
    firstBeatTimeSec,
    getDeviation: (noteIndex) => options.deviations?.[noteIndex],
  });
}

/** One unbroken tone that starts `startSec` after the first beat. */
export function generateToneAt(startSec: number, options: ToneOptions): Float32Array {
  return delaySignal(generateTone({ sampleRateHz: SAMPLE_RATE_HZ, ...options }), startSec);
}

/** Prepends silence, so that `samples` start `startSec` after the first beat. */
export function delaySignal(samples: Float32Array, startSec: number): Float32Array {
  return concatenateSignals(
    generateSilence(FIRST_BEAT_TIME_SEC + startSec, SAMPLE_RATE_HZ),
    samples,
  );
}

/** Lets a signal die away from `startSec` after the first beat. */
export function applyDecay(
  samples: Float32Array,
  startSec: number,
  dbPerSec: number,
): Float32Array {
  return samples.map((sample, index) => {
    const elapsedSec = Math.max(0, index / SAMPLE_RATE_HZ - FIRST_BEAT_TIME_SEC - startSec);
    return sample * 10 ** ((-dbPerSec * elapsedSec) / 20);
  });
}

export function generateClicks(timesSec: number[], sampleRateHz = SAMPLE_RATE_HZ): Float32Array {
  const samples = generateSilence(Math.max(...timesSec) + 1, sampleRateHz);
  for (const timeSec of timesSec) {
    mixSamples(samples, renderClick(false, sampleRateHz), Math.round(timeSec * sampleRateHz));
  }
  return samples;
}

export function assessSignal(
  melody: string,
  samples: Float32Array,
  options: MelodyOptions = {},
): Assessment {
  return assessRecording(samples, createAssessorOptions(melody, options));
}

/** Plays `melody` with `options.deviations` and assesses that against the melody as written. */
export function assessMelody(melody: string, options: MelodyOptions = {}): Assessment {
  return assessSignal(melody, synthesizeMelody(melody, options), options);
}

export function listVerdicts({ noteResults }: Pick<Assessment, 'noteResults'>): string {
  return noteResults.map(({ verdict }) => verdict).join(' ');
}
