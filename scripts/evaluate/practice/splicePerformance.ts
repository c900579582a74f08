import { clampValue } from '@/utils/math/statistics';
import { getEndBeat, getSecondsPerQuarter } from '@/utils/music/bars';
import { isInCelloRange } from '@/utils/music/limits';
import { createNote } from '@/utils/music/score';
import type { Note } from '@/utils/music/types';

import { createSeededRandom, pickRandom, type RandomGenerator } from '../../../dev/random';
import { generateSilence, scaleToLevel } from '../../../test/support/audio/signals';
import { measureMedianCents, type SourceNote } from './sourceNotes';

export const SPLICE_SAMPLE_RATE_HZ = 44_100;
export const FIRST_BEAT_TIME_SEC = 1;

const NOTE_COUNT = 32;
const REPEAT_PROBABILITY = 0.2;
const FAULT_PROBABILITY = 0.35;
const MAX_TRANSPOSITION_SEMITONES = 2;
const MAX_LEVEL_DBFS = -24;
const LEVEL_SPREAD_DB = 6;
/** A slurred note is cut from this far after the recorded attack. */
const SLUR_OFFSET_SEC = 0.4;
/** The median deviation leaves out this much of the note's start. */
const ATTACK_DURATION_SEC = 0.093;

const FAULTS = ['sharp', 'flat', 'early', 'late', 'silent', 'semitone'] as const;
export type Fault = (typeof FAULTS)[number] | 'none';
const FAULT_CENTS: Partial<Record<Fault, number>> = { sharp: 25, flat: -25, semitone: -100 };
const FAULT_SHIFT_SEC: Partial<Record<Fault, number>> = { early: -0.15, late: 0.15 };

export interface SpliceStyle {
  slurProbability: number;
  /** Length of the fade-out, which overlaps the next note. */
  releaseSec: number;
  /** Share of its written length that a note is held; when absent, it lasts until the next onset. */
  heldFraction?: number;
}

export interface SplicePlan {
  sources: readonly SourceNote[];
  style: SpliceStyle;
  tempoBpm: number;
  durationsBeats: readonly number[];
  seed: number;
}

export interface SplicedPerformance {
  samples: Float32Array;
  notes: Note[];
  faults: Fault[];
}

/** Splices a random melody from recorded notes, with a known fault on some of them. */
export function splicePerformance(plan: SplicePlan): SplicedPerformance {
  const getRandom = createSeededRandom(plan.seed);
  const notes = generateMelody(plan, getRandom);
  const faults = notes.map(() =>
    getRandom() < FAULT_PROBABILITY ? pickRandom(FAULTS, getRandom) : 'none',
  );
  const secondsPerQuarter = getSecondsPerQuarter(plan.tempoBpm, 1);
  const boundariesSec = [0, ...notes.map(getEndBeat)].map(
    (beat, index) =>
      FIRST_BEAT_TIME_SEC + beat * secondsPerQuarter + (FAULT_SHIFT_SEC[faults[index]] ?? 0),
  );
  const samples = generateSilence(boundariesSec[notes.length] + 1, SPLICE_SAMPLE_RATE_HZ);

  notes.forEach((note, index) => {
    if (faults[index] === 'silent') return;
    const durationSec = plan.style.heldFraction
      ? plan.style.heldFraction * note.durationBeats * secondsPerQuarter
      : boundariesSec[index + 1] - boundariesSec[index];
    const tone = { midi: note.midi, cents: FAULT_CENTS[faults[index]], durationSec };
    const offset = Math.round(boundariesSec[index] * SPLICE_SAMPLE_RATE_HZ);
    renderNote(plan, tone, getRandom).forEach((sample, sampleIndex) => {
      samples[offset + sampleIndex] += sample;
    });
  });
  return { samples, notes, faults };
}

function generateMelody(plan: SplicePlan, getRandom: RandomGenerator): Note[] {
  const playableMidis = Array.from({ length: 128 }, (_, midi) => midi).filter(
    (midi) => isInCelloRange(midi) && listNearbySources(plan.sources, midi).length > 0,
  );
  const notes: Note[] = [];
  let midi = pickRandom(playableMidis, getRandom);
  let startBeat = 0;
  while (notes.length < NOTE_COUNT) {
    const durationBeats = pickRandom(plan.durationsBeats, getRandom);
    notes.push(createNote({ midi, startBeat, durationBeats }));
    startBeat += durationBeats;
    if (getRandom() >= REPEAT_PROBABILITY) {
      const maxInterval = pickRandom([2, 2, 5, 12], getRandom);
      const candidates = playableMidis.filter(
        (candidate) => candidate !== midi && Math.abs(candidate - midi) <= maxInterval,
      );
      midi = pickRandom(candidates, getRandom);
    }
  }
  return notes;
}

/** Resamples a recording so that the median pitch of the part used is `cents` from `midi`. */
export function renderNote(
  { sources, style }: Pick<SplicePlan, 'sources' | 'style'>,
  { midi, cents = 0, durationSec }: { midi: number; cents?: number; durationSec: number },
  getRandom: RandomGenerator,
): Float32Array {
  const source = pickRandom(listNearbySources(sources, midi), getRandom);
  const isSlurred = getRandom() < style.slurProbability;
  const startSec = source.attackSec + (isSlurred ? SLUR_OFFSET_SEC : 0);
  const nominalSpeed = 2 ** ((midi - source.midi) / 12);
  const sourceCents = measureMedianCents(
    source,
    startSec + ATTACK_DURATION_SEC * nominalSpeed,
    startSec + durationSec * nominalSpeed,
  );
  const speed = nominalSpeed * 2 ** ((cents - sourceCents) / 1200);
  const fadeInSec = isSlurred ? 0.04 : 0.005;
  const samples = generateSilence(durationSec + style.releaseSec, SPLICE_SAMPLE_RATE_HZ).map(
    (_, index) => {
      const timeSec = index / SPLICE_SAMPLE_RATE_HZ;
      const releaseGain = clampValue(1 - (timeSec - durationSec) / style.releaseSec, 0, 1) ** 2;
      const gain = Math.min(1, timeSec / fadeInSec) * releaseGain;
      return gain * interpolateSample(source, startSec + timeSec * speed);
    },
  );
  return scaleToLevel(samples, MAX_LEVEL_DBFS - LEVEL_SPREAD_DB * getRandom());
}

function interpolateSample({ samples, sampleRateHz }: SourceNote, timeSec: number): number {
  const position = timeSec * sampleRateHz;
  const index = Math.floor(position);
  if (index + 1 >= samples.length) return 0;
  return samples[index] + (samples[index + 1] - samples[index]) * (position - index);
}

export function listNearbySources(sources: readonly SourceNote[], midi: number): SourceNote[] {
  return sources.filter((source) => Math.abs(source.midi - midi) <= MAX_TRANSPOSITION_SEMITONES);
}
