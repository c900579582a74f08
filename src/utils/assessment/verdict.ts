import type { NoteResult, Verdict } from './types';

export const PITCH_TOLERANCE_CENTS = 10;
export const TIMING_TOLERANCE_MS = 80;
export const TIMING_TOLERANCE_SEC = TIMING_TOLERANCE_MS / 1000;

/** Share of a note that a sustained-intonation lesson requires within the pitch tolerance. */
const MIN_IN_TUNE_FRACTION = 0.7;

type Measurements = Pick<NoteResult, 'centsOff' | 'onsetErrorMs' | 'inTuneFraction'>;

export function isInTune(result: Measurements): boolean {
  return isCenteredInTune(result) && !hasWavered(result);
}

/** True for a sustained note that is in tune at its centre but for too little of its length. */
export function hasWavered(result: Measurements): boolean {
  return isCenteredInTune(result) && (result.inTuneFraction ?? 1) < MIN_IN_TUNE_FRACTION;
}

export function isOnTime({ onsetErrorMs }: Measurements): boolean {
  return onsetErrorMs !== null && Math.abs(onsetErrorMs) <= TIMING_TOLERANCE_MS;
}

/** Returns the verdict of a note whose pitch was measured. Pitch takes precedence over timing. */
export function selectVerdict(result: Measurements & { centsOff: number }): Verdict {
  if (!isInTune(result)) {
    return result.centsOff < 0 ? 'flat' : 'sharp';
  }
  if (result.onsetErrorMs === null || isOnTime(result)) {
    return 'inTune';
  }
  return result.onsetErrorMs < 0 ? 'early' : 'late';
}

function isCenteredInTune({ centsOff }: Measurements): boolean {
  return centsOff !== null && Math.abs(centsOff) <= PITCH_TOLERANCE_CENTS;
}
