import { findMinimum } from '../math/findMinimum';
import { clampValue } from '../math/statistics';
import { getBarDurationBeats, parseTimeSig } from '../music/bars';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../music/limits';
import type { Score } from '../music/types';

/**
 * Expresses a speed as a metronome mark within 40 to 160 BPM. It keeps the speed by counting a
 * longer or shorter beat where the meter allows one, and clamps it otherwise.
 */
export function chooseTempo(
  quartersPerMinute: number,
  timeSig: string,
): Pick<Score, 'tempo' | 'beatUnit'> {
  const marks = listBeatUnits(timeSig).map((beatUnit) => {
    const exactTempo = Math.round(quartersPerMinute / beatUnit);
    const tempo = clampValue(exactTempo, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
    return { tempo, beatUnit, error: Math.abs(tempo - exactTempo) * beatUnit };
  });
  const { tempo, beatUnit } = findMinimum(marks, (mark) => mark.error);
  return { tempo, beatUnit };
}

/** Returns the beat lengths, in quarter notes, that divide the bar; the meter's own is first. */
function listBeatUnits(timeSig: string): number[] {
  const { numerator, denominator } = parseTimeSig(timeSig);
  if (denominator >= 8) {
    return denominator === 8 && numerator % 3 === 0 ? [1.5, 0.5] : [0.5];
  }
  // 6/4 and 12/4 are in dotted halves, which a half-note click would contradict.
  const isCompound = denominator === 4 && numerator % 3 === 0;
  if (isCompound || getBarDurationBeats(timeSig) % 2 !== 0) {
    return [1, 0.5];
  }
  return denominator === 4 ? [1, 2, 0.5] : [2, 1, 0.5];
}
