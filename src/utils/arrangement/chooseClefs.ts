import { findMinimum } from '../math/findMinimum';
import { findBarIndex, listBars } from '../music/bars';
import type { Clef, ClefChange } from '../music/types';
import type { Melody } from './types';

/** The cheapest clefs so far that end in `clef`, as a list linked from the last change back. */
interface ClefPath {
  cost: number;
  change: ClefChange;
  previous: ClefPath | null;
}

/**
 * The MIDI range that a cellist reads easily in each clef. `noteCost` prefers the more familiar
 * clef where two would do. Costs are in semitones outside that range.
 */
const CLEF_RANGES: Readonly<Record<Clef, { minMidi: number; maxMidi: number; noteCost: number }>> =
  {
    bass: { minMidi: 0, maxMidi: 67, noteCost: 0 },
    tenor: { minMidi: 48, maxMidi: 74, noteCost: 0.15 },
    treble: { minMidi: 57, maxMidi: Infinity, noteCost: 0.4 },
  };
const CLEFS: readonly Clef[] = ['bass', 'tenor', 'treble'];
/** One or two high notes are easier on ledger lines than behind a clef change. */
const CLEF_CHANGE_COST = 6;
/** For opening in any clef but bass. Below CLEF_CHANGE_COST, so that no change falls on beat 0. */
const OPENING_CLEF_COST = 3;

/** Chooses a clef for each bar, with few ledger lines and few changes. The first is at beat 0. */
export function chooseClefs(melody: Melody): ClefChange[] {
  const bars = listBars(melody);
  const midisByBar = bars.map((): number[] => []);
  for (const note of melody.notes) {
    midisByBar[findBarIndex(bars, note.startBeat)].push(note.midi);
  }

  let paths: ClefPath[] = CLEFS.map((clef) => ({
    cost: clef === 'bass' ? 0 : OPENING_CLEF_COST,
    change: { startBeat: 0, clef },
    previous: null,
  }));
  midisByBar.forEach((midis, index) => {
    const bestPath = findMinimum(paths, (path) => path.cost);
    paths = paths.map((path) => extendPath(path, bestPath, bars[index].startBeat, midis));
  });

  const changes: ClefChange[] = [];
  let path: ClefPath | null = findMinimum(paths, ({ cost }) => cost);
  for (; path; path = path.previous) {
    changes.push(path.change);
  }
  return changes.reverse();
}

/** Adds a bar to `path`, or changes to its clef from `bestPath` where that costs no more. */
function extendPath(
  path: ClefPath,
  bestPath: ClefPath,
  startBeat: number,
  midis: readonly number[],
): ClefPath {
  const { clef } = path.change;
  const { minMidi, maxMidi, noteCost } = CLEF_RANGES[clef];
  const barCost = midis.reduce(
    (cost, midi) => cost + noteCost + Math.max(0, minMidi - midi, midi - maxMidi),
    0,
  );
  const changeCost = bestPath.cost + CLEF_CHANGE_COST;
  return changeCost <= path.cost
    ? { cost: changeCost + barCost, change: { startBeat, clef }, previous: bestPath }
    : { ...path, cost: path.cost + barCost };
}
