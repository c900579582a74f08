import { findMinimum } from '../math/findMinimum';
import { computeSum } from '../math/statistics';
import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { Note, Score } from '../music/types';

interface Barring {
  beatsPerBar: number;
  /** The first beat that starts a full bar. */
  firstDownbeat: number;
}

/** In order of preference. */
export const BEATS_PER_BAR_CHOICES: readonly number[] = [4, 3];
const BARRINGS: readonly Barring[] = BEATS_PER_BAR_CHOICES.flatMap((beatsPerBar) =>
  Array.from({ length: beatsPerBar }, (_, firstDownbeat) => ({ beatsPerBar, firstDownbeat })),
);
/** Longer notes suggest a downbeat no more strongly than one of this length. */
const MAX_ACCENT_BEATS = 2;
/** Mean downbeat length, in beats, by which a pickup or 3/4 must beat plain 4/4. */
const PICKUP_COST = 0.55;
const TRIPLE_METER_COST = 0.1;
const BARLINE_TIE_COST = 1;

/** Returns the meter and pickup that best fit `notes`, among the bar lengths in `beatCounts`. */
export function chooseMeter(
  notes: readonly Note[],
  beatCounts: readonly number[] = BEATS_PER_BAR_CHOICES,
): Pick<Score, 'timeSig' | 'pickupBeats'> {
  const { beatsPerBar, firstDownbeat } = findMinimum(
    BARRINGS.filter((barring) => beatCounts.includes(barring.beatsPerBar)),
    (barring) => computeBarringCost(notes, barring),
  );
  return { timeSig: `${beatsPerBar}/4`, pickupBeats: firstDownbeat };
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
  const endBeat = getEndBeat(notes[notes.length - 1]);
  const barCount = Math.max(1, Math.ceil((endBeat - firstDownbeat - BEAT_EPSILON) / beatsPerBar));
  const priorCost =
    (firstDownbeat > 0 ? PICKUP_COST : 0) + (beatsPerBar === 3 ? TRIPLE_METER_COST : 0);
  return computeSum(noteCosts) / barCount + priorCost;
}
