import { findPartitionIndex } from '../math/search';
import { clampValue } from '../math/statistics';
import { type Bar, findBar, getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { Note } from '../music/types';
import type { BarRange, BarredScore, RunSettings } from './types';

/** The bars of a range and the notes that start in them. */
export interface Passage {
  bars: readonly Bar[];
  notes: readonly Note[];
  /** Index of `notes[0]` in the score. */
  firstNoteIndex: number;
}

/** The usual length of a phrase. */
const DEFAULT_LOOP_BAR_COUNT = 4;

export function getFullRange(bars: readonly Bar[]): BarRange {
  return { fromBar: bars[0].number, toBar: bars[bars.length - 1].number };
}

/** Returns the bars that are being practised: the loop, or else the whole score. */
export function getActiveRange({
  bars,
  loopRange,
}: Pick<RunSettings, 'bars' | 'loopRange'>): BarRange {
  return loopRange ?? getFullRange(bars);
}

export function clampBarNumber(barNumber: number, range: BarRange): number {
  return clampValue(barNumber, range.fromBar, range.toBar);
}

/** Returns a range within `bars` whose end is not before its start. */
export function clampBarRange(range: BarRange, bars: readonly Bar[]): BarRange {
  const fullRange = getFullRange(bars);
  const fromBar = clampBarNumber(range.fromBar, fullRange);
  return { fromBar, toBar: clampValue(range.toBar, fromBar, fullRange.toBar) };
}

/** A pickup, bar 0, comes in addition to the full bars. */
export function getDefaultLoopRange({
  bars,
  startBar,
}: Pick<RunSettings, 'bars' | 'startBar'>): BarRange {
  const toBar = Math.max(1, startBar) + DEFAULT_LOOP_BAR_COUNT - 1;
  return clampBarRange({ fromBar: startBar, toBar }, bars);
}

export function getNoteBarNumber({ score, bars }: BarredScore, noteIndex: number): number {
  return findBar(bars, score.notes[noteIndex].startBeat).number;
}

export function selectPassage({ score, bars }: BarredScore, range: BarRange): Passage {
  const rangeBars = bars.slice(range.fromBar - bars[0].number, range.toBar - bars[0].number + 1);
  const firstNoteIndex = countNotesBefore(score.notes, rangeBars[0].startBeat);
  const endNoteIndex = countNotesBefore(score.notes, getEndBeat(rangeBars[rangeBars.length - 1]));
  return {
    bars: rangeBars,
    notes: score.notes.slice(firstNoteIndex, endNoteIndex),
    firstNoteIndex,
  };
}

/** Returns the first note that starts in or after the bar, or else the score's last note. */
export function findFirstNoteIndex({ score, bars }: BarredScore, barNumber: number): number {
  const { startBeat } = bars[barNumber - bars[0].number];
  return Math.min(countNotesBefore(score.notes, startBeat), score.notes.length - 1);
}

function countNotesBefore(notes: readonly Note[], beat: number): number {
  return findPartitionIndex(notes, (note) => note.startBeat < beat - BEAT_EPSILON);
}
