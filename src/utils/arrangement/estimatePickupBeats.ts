import { findMinimum } from '../math/findMinimum';
import { computeSum } from '../math/statistics';
import { getBarDurationBeats, parseTimeSig } from '../music/bars';
import { isOnGrid } from '../notation/writing/noteValues';
import type { SourceNote } from './types';

/** No pickup, then one to three sixteenths and three eighths. */
const CANDIDATE_PICKUP_BEATS = [0, 0.25, 0.5, 0.75, 1.5];
/** Syncopation can improve the fit of a false pickup slightly; a true one gains about 50%. */
const MIN_FIT_RATIO = 1.25;

/**
 * Finds the pickup that puts long notes on strong beats, or returns 0. A pickup of whole beats is
 * never returned, because it cannot be told from the long second beat of a sarabande.
 */
export function estimatePickupBeats(notes: readonly SourceNote[], timeSig: string): number {
  const { numerator, denominator } = parseTimeSig(timeSig);
  const barBeats = getBarDurationBeats(timeSig);
  const unitBeats = 4 / denominator;
  const groupBeats = (numerator % 3 === 0 ? 3 : 2) * unitBeats;
  const computeFit = (pickupBeats: number): number =>
    computeSum(
      [barBeats, groupBeats, unitBeats].map((gridBeats) =>
        sumAlignedDurations(notes, pickupBeats, gridBeats),
      ),
    );

  const candidates = CANDIDATE_PICKUP_BEATS.filter((beats) => beats < barBeats / 2);
  const pickupBeats = findMinimum(candidates, (candidate) => -computeFit(candidate));
  return computeFit(pickupBeats) > MIN_FIT_RATIO * computeFit(0) ? pickupBeats : 0;
}

function sumAlignedDurations(
  notes: readonly SourceNote[],
  originBeat: number,
  gridBeats: number,
): number {
  const alignedNotes = notes.filter((note) => isOnGrid(note.startBeat - originBeat, gridBeats));
  return computeSum(alignedNotes.map((note) => note.durationBeats));
}
