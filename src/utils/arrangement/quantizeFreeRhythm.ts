import { findMinimum } from '../math/findMinimum';
import { computeMedian, computeSum } from '../math/statistics';
import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { createNote } from '../music/score';
import type { Note } from '../music/types';
import { createBeatTracker, type TrackedOnset } from './createBeatTracker';
import { createMelody } from './melody';
import { quantizeDurations } from './quantizeDurations';
import type { CooperativeTask, Melody } from './types';

export interface PerformedNote {
  midi: number;
  onsetSec: number;
  offsetSec: number;
}

interface Barring {
  beatsPerBar: number;
  /** The first beat that starts a full bar. */
  firstDownbeat: number;
}

/** In order of preference. */
const BARRINGS: readonly Barring[] = [4, 3].flatMap((beatsPerBar) =>
  Array.from({ length: beatsPerBar }, (_, firstDownbeat) => ({ beatsPerBar, firstDownbeat })),
);
/** Longer notes suggest a downbeat no more strongly than one of this length. */
const MAX_ACCENT_BEATS = 2;
/** Mean downbeat length, in beats, by which a pickup or 3/4 must beat plain 4/4. */
const PICKUP_COST = 0.55;
const TRIPLE_METER_COST = 0.1;
const BARLINE_TIE_COST = 1;

/**
 * Finds a tempo, a meter and readable note values for a line played without a metronome. It keeps
 * every note. `performedNotes` must be sorted by onset and not empty. The key is left at C major.
 */
export function quantizeFreeRhythm(performedNotes: readonly PerformedNote[]): Melody {
  const tracker = createBeatTracker();
  performedNotes.forEach((note) => tracker.pushOnset(note.onsetSec));
  return createTrackedMelody(performedNotes, tracker.listOnsets());
}

/** `quantizeFreeRhythm` for a line long enough to hold up the screen. */
export async function quantizeFreeRhythmAsync(
  performedNotes: readonly PerformedNote[],
  task: CooperativeTask,
): Promise<Melody> {
  const tracker = createBeatTracker();
  for (const [index, note] of performedNotes.entries()) {
    tracker.pushOnset(note.onsetSec);
    if (task.shouldYield()) {
      await task.yieldProgress(index / performedNotes.length);
    }
  }
  return createTrackedMelody(performedNotes, tracker.listOnsets());
}

function createTrackedMelody(
  performedNotes: readonly PerformedNote[],
  onsets: readonly TrackedOnset[],
): Melody {
  const trackedNotes = performedNotes.map(({ midi, onsetSec, offsetSec }, index) => {
    const { secondsPerBeat } = onsets[index + 1] ?? onsets[index];
    const durationBeats = (offsetSec - onsetSec) / secondsPerBeat;
    return createNote({ midi, startBeat: onsets[index].beat, durationBeats });
  });
  const notes = quantizeDurations(trackedNotes, { isPlayedLive: true });
  const barring = findMinimum(BARRINGS, (candidate) => computeBarringCost(notes, candidate));
  return createMelody({
    notes,
    timeSig: `${barring.beatsPerBar}/4`,
    pickupBeats: barring.firstDownbeat,
    quartersPerMinute: 60 / computeMedian(onsets.map((onset) => onset.secondsPerBeat)),
  });
}

/** A good barring starts bars with long notes, and ties few notes across a barline. */
function computeBarringCost(
  notes: readonly Note[],
  { beatsPerBar, firstDownbeat }: Barring,
): number {
  const noteCosts = notes.map(({ startBeat, durationBeats }) => {
    const beatInBar = (startBeat - firstDownbeat + beatsPerBar) % beatsPerBar;
    if (beatInBar === 0) {
      return -Math.min(durationBeats, MAX_ACCENT_BEATS);
    }
    return beatInBar + durationBeats > beatsPerBar + BEAT_EPSILON ? BARLINE_TIE_COST : 0;
  });
  const barCount = Math.max(1, getEndBeat(notes[notes.length - 1]) / beatsPerBar);
  const priorCost =
    (firstDownbeat > 0 ? PICKUP_COST : 0) + (beatsPerBar === 3 ? TRIPLE_METER_COST : 0);
  return computeSum(noteCosts) / barCount + priorCost;
}
