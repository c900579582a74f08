import type { Melody } from './types';

export const DEFAULT_TIME_SIG = '4/4';
export const DEFAULT_KEY_SIG = 'C';
/** A comfortable reading speed, for music that gives no tempo. */
export const DEFAULT_QUARTERS_PER_MINUTE = 80;

/** Creates a melody in C major and 4/4, with no changes, unless `fields` says otherwise. */
export function createMelody(fields: Pick<Melody, 'notes'> & Partial<Melody>): Melody {
  return {
    keySig: DEFAULT_KEY_SIG,
    timeSig: DEFAULT_TIME_SIG,
    pickupBeats: 0,
    quartersPerMinute: DEFAULT_QUARTERS_PER_MINUTE,
    keyChanges: [],
    meterChanges: [],
    clefChanges: [],
    ...fields,
  };
}
