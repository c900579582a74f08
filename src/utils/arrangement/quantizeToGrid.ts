import { findMinimum } from '../math/findMinimum';
import { computeSum } from '../math/statistics';
import { parseTimeSig } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { MeterChange } from '../music/types';
import { roundToGrid } from '../notation/writing/noteValues';
import { quantizeDurations } from './quantizeDurations';
import { removeTimingOffset, type Timing } from './timing';
import type { SourceNote } from './types';

type GridTiming = Exclude<Timing, 'free'>;

/** One beat of the grid, and the onsets that fall in it. */
interface GridCell {
  startBeat: number;
  durationBeats: number;
  onsetBeats: number[];
}

/** Standard deviation of an onset from its written position. */
const ONSET_DEVIATION_BEATS: Readonly<Record<GridTiming, number>> = {
  exact: 0.01,
  metronomic: 0.05,
};
/** Ways to divide a beat. `cost` is how hard each is to read, in units of log probability. */
const SUBDIVISIONS = [
  { count: 1, cost: 0 },
  { count: 2, cost: 1 },
  { count: 4, cost: 3 },
  { count: 3, cost: 4.5 },
  { count: 6, cost: 8 },
  { count: 8, cost: 9 },
  { count: 5, cost: 14 },
  { count: 12, cost: 18 },
];
/** Two onsets in one slot lose a note, which is worse than any subdivision. */
const COLLISION_COST = 12;

/**
 * Rounds a line to the simplest subdivision that fits each beat. `meterChanges` starts at beat 0.
 * Of two notes that round to one position, the second is kept.
 */
export function quantizeToGrid(
  notes: readonly SourceNote[],
  meterChanges: readonly MeterChange[],
  timing: GridTiming,
): SourceNote[] {
  const isPlayedLive = timing === 'metronomic';
  const centeredNotes = isPlayedLive ? removeTimingOffset(notes) : notes;
  const startBeats = groupOnsetsByCell(centeredNotes, meterChanges).flatMap((cell) => {
    const { count } = findMinimum(
      SUBDIVISIONS,
      (subdivision) => subdivision.cost + computeFitCost(cell, subdivision.count, timing),
    );
    return snapOnsets(cell, count);
  });
  return quantizeDurations(
    notes.map((note, index) => ({ ...note, startBeat: startBeats[index] })),
    { isPlayedLive },
  );
}

/** A cell is a quarter note, or the meter's own unit when that is shorter. */
function groupOnsetsByCell(
  notes: readonly SourceNote[],
  meterChanges: readonly MeterChange[],
): GridCell[] {
  const cells: GridCell[] = [];
  let meterIndex = 0;
  for (const { startBeat: onsetBeat } of notes) {
    while (
      meterIndex + 1 < meterChanges.length &&
      meterChanges[meterIndex + 1].startBeat <= onsetBeat
    ) {
      meterIndex += 1;
    }
    const meter = meterChanges[meterIndex];
    const durationBeats = Math.min(1, 4 / parseTimeSig(meter.timeSig).denominator);
    const cellIndex = Math.floor((onsetBeat - meter.startBeat) / durationBeats);
    const startBeat = meter.startBeat + cellIndex * durationBeats;
    if (cells[cells.length - 1]?.startBeat !== startBeat) {
      cells.push({ startBeat, durationBeats, onsetBeats: [] });
    }
    cells[cells.length - 1].onsetBeats.push(onsetBeat);
  }
  return cells;
}

function computeFitCost(cell: GridCell, slotCount: number, timing: GridTiming): number {
  const costs = snapOnsets(cell, slotCount).map((beat, index, snappedBeats) => {
    const deviation = (beat - cell.onsetBeats[index]) / ONSET_DEVIATION_BEATS[timing];
    const isCollision = index > 0 && beat - snappedBeats[index - 1] < BEAT_EPSILON;
    return deviation ** 2 / 2 + (isCollision ? COLLISION_COST : 0);
  });
  return computeSum(costs);
}

function snapOnsets(
  { startBeat, durationBeats, onsetBeats }: GridCell,
  slotCount: number,
): number[] {
  return onsetBeats.map(
    (beat) => startBeat + roundToGrid(beat - startBeat, durationBeats / slotCount),
  );
}
