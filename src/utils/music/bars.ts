import { findPartitionIndex } from '../math/search';
import { BEAT_EPSILON } from './limits';
import type { Score } from './types';

export interface Bar {
  /** Printed bar number: 0 for a pickup, then 1, 2, 3, … */
  number: number;
  startBeat: number;
  /** Shorter than the meter for a pickup, or for a bar that a meter change cuts short. */
  durationBeats: number;
  timeSig: string;
}

export interface Meter {
  numerator: number;
  denominator: number;
}

type BarSource = Pick<Score, 'notes' | 'timeSig' | 'pickupBeats' | 'meterChanges'>;

export const TIME_SIG_PATTERN = /^([1-9]\d*)\/([1-9]\d*)$/;

export function parseTimeSig(timeSig: string): Meter {
  const match = TIME_SIG_PATTERN.exec(timeSig);
  if (!match) {
    throw new RangeError(`timeSig must have the form "3/4", got "${timeSig}"`);
  }
  return { numerator: Number(match[1]), denominator: Number(match[2]) };
}

/** Returns the length of a full bar in quarter notes. */
export function getBarDurationBeats(timeSig: string): number {
  const { numerator, denominator } = parseTimeSig(timeSig);
  return (4 * numerator) / denominator;
}

export function getEndBeat(event: { startBeat: number; durationBeats: number }): number {
  return event.startBeat + event.durationBeats;
}

/** Lists the bars from beat 0 through the end of the last note; always at least one. */
export function listBars(score: BarSource): Bar[] {
  const lastNote = score.notes[score.notes.length - 1];
  const scoreEndBeat = lastNote ? getEndBeat(lastNote) : 0;
  const firstNumber = score.pickupBeats > 0 ? 0 : 1;
  const bars: Bar[] = [];
  let timeSig = score.timeSig;
  let changeIndex = 0;
  let startBeat = 0;

  do {
    const number = firstNumber + bars.length;
    const fullEndBeat =
      startBeat + (number === 0 ? score.pickupBeats : getBarDurationBeats(timeSig));
    const change = score.meterChanges[changeIndex];
    const endsAtChange = change !== undefined && change.startBeat < fullEndBeat + BEAT_EPSILON;
    const endBeat = endsAtChange ? change.startBeat : fullEndBeat;

    bars.push({ number, startBeat, durationBeats: endBeat - startBeat, timeSig });
    startBeat = endBeat;
    if (endsAtChange) {
      timeSig = change.timeSig;
      changeIndex += 1;
    }
  } while (startBeat < scoreEndBeat - BEAT_EPSILON);

  return bars;
}

/** Returns the index of the bar that contains `beat`, clamped to the first and last bar. */
export function findBarIndex(bars: readonly Bar[], beat: number): number {
  const nextIndex = findPartitionIndex(bars, (bar) => bar.startBeat <= beat + BEAT_EPSILON);
  return Math.max(0, nextIndex - 1);
}

export function findBar(bars: readonly Bar[], beat: number): Bar {
  return bars[findBarIndex(bars, beat)];
}

/** Returns the duration of one quarter note at `tempoBpm` beats of `beatUnit` per minute. */
export function getSecondsPerQuarter(tempoBpm: number, beatUnit: number): number {
  return 60 / (tempoBpm * beatUnit);
}
