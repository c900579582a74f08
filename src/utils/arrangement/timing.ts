import { findMinimum } from '../math/findMinimum';
import { clampValue, computeMean } from '../math/statistics';
import { roundToGrid } from '../notation/writing/noteValues';
import type { SourceNote } from './types';

/** "exact" was entered in an editor, "metronomic" played to a click, and "free" played without. */
export type Timing = 'exact' | 'metronomic' | 'free';

/** Contains every position of 32nd notes and their triplets. */
const EXACT_GRID_BEATS = 1 / 24;
const EXACT_TOLERANCE_BEATS = 0.003;
/** Leaves room for the played-out trills and grace notes of a notation program's export. */
const MIN_EXACT_FRACTION = 0.75;
const METRONOMIC_GRIDS_BEATS = [1 / 2, 1 / 3, 1 / 4];
const MIN_GRID_ALIGNMENT = 0.3;
/** Unrelated onsets exceed this divided by √count, on any of the grids, once in a hundred files. */
const CHANCE_ALIGNMENT = 2.4;
/** A short line can never exceed the chance level, so this alignment is always enough. */
const SUFFICIENT_GRID_ALIGNMENT = 0.8;

/** The circular mean of the onsets' phases in a grid. */
interface GridFit {
  /** 1 when every onset is at the same distance from the grid, and about 0 when unrelated to it. */
  alignment: number;
  /** Positive when the onsets are late. */
  offsetBeats: number;
}

export function classifyTiming(notes: readonly SourceNote[]): Timing {
  const exactNotes = notes.filter(
    ({ startBeat }) =>
      Math.abs(startBeat - roundToGrid(startBeat, EXACT_GRID_BEATS)) < EXACT_TOLERANCE_BEATS,
  );
  if (exactNotes.length >= MIN_EXACT_FRACTION * notes.length) {
    return 'exact';
  }
  const minAlignment = clampValue(
    CHANCE_ALIGNMENT / Math.sqrt(notes.length),
    MIN_GRID_ALIGNMENT,
    SUFFICIENT_GRID_ALIGNMENT,
  );
  return findBestGridFit(notes).alignment >= minAlignment ? 'metronomic' : 'free';
}

/** Removes the constant delay of a recording, or the constant advance given to slow string samples. */
export function removeTimingOffset(notes: readonly SourceNote[]): SourceNote[] {
  const { offsetBeats } = findBestGridFit(notes);
  return notes.map((note) => ({ ...note, startBeat: Math.max(0, note.startBeat - offsetBeats) }));
}

function findBestGridFit(notes: readonly SourceNote[]): GridFit {
  const fits = METRONOMIC_GRIDS_BEATS.map((gridBeats) => computeGridFit(notes, gridBeats));
  return findMinimum(fits, (fit) => -fit.alignment);
}

function computeGridFit(notes: readonly SourceNote[], gridBeats: number): GridFit {
  const radiansPerBeat = (2 * Math.PI) / gridBeats;
  const phases = notes.map((note) => note.startBeat * radiansPerBeat);
  const meanCosine = computeMean(phases.map(Math.cos));
  const meanSine = computeMean(phases.map(Math.sin));
  return {
    alignment: Math.hypot(meanCosine, meanSine),
    offsetBeats: Math.atan2(meanSine, meanCosine) / radiansPerBeat,
  };
}
