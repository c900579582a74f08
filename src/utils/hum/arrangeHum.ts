import { estimateKeySig } from '../arrangement/estimateKeySig';
import { quantizeFreeRhythm } from '../arrangement/quantizeFreeRhythm';
import type { Melody, PerformedNote } from '../arrangement/types';
import { clampValue } from '../math/statistics';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../music/limits';
import { fitToCello } from './fitToCello';
import { MIN_HUM_NOTE_COUNT } from './limits';

/** Of the time between two onsets. Consonants and slides make a voice looser than a keyboard. */
const VOICE_TIMING_DEVIATION_SEC = 0.06;

/** Returns a cello part with a suggested tempo and key, or null when there are too few notes. */
export function arrangeHum(detectedNotes: readonly PerformedNote[]): Melody | null {
  if (detectedNotes.length < MIN_HUM_NOTE_COUNT) {
    return null;
  }
  const melody = quantizeFreeRhythm(detectedNotes, VOICE_TIMING_DEVIATION_SEC);
  const tempo = clampValue(Math.round(melody.quartersPerMinute), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  return fitToCello({ ...melody, keySig: estimateKeySig(melody.notes), quartersPerMinute: tempo });
}
