import { isSlurredToNext } from '../music/score';
import { convertMidiToHz } from '../music/tuning';
import type { Note } from '../music/types';
import { TONE_RELEASE_SEC } from './tone';
import type { ToneSound } from './types';

const STACCATO_FRACTION = 0.5;

export interface MelodyTiming {
  secondsPerQuarter: number;
  /** The score beat that falls at `firstBeatTimeSec`. */
  firstBeat: number;
  firstBeatTimeSec: number;
}

export function getBeatTimeSec(timing: MelodyTiming, beat: number): number {
  return timing.firstBeatTimeSec + (beat - timing.firstBeat) * timing.secondsPerQuarter;
}

/** Returns one cello tone for each of `notes`. */
export function createMelodySounds(
  notes: readonly Note[],
  timing: MelodyTiming,
  a4Hz: number,
): ToneSound[] {
  return notes.map((note) => ({
    kind: 'tone',
    timbre: 'cello',
    hz: convertMidiToHz(note.midi, a4Hz),
    startTimeSec: getBeatTimeSec(timing, note.startBeat),
    durationSec: getSoundingSec(note, note.durationBeats * timing.secondsPerQuarter),
  }));
}

/** A slurred note fades into the next; any other has died away by then, as at a bow change. */
function getSoundingSec(note: Note, writtenSec: number): number {
  const staccatoSec = STACCATO_FRACTION * writtenSec;
  if (note.articulation === 'staccato') {
    return staccatoSec;
  }
  return isSlurredToNext(note) ? writtenSec : Math.max(staccatoSec, writtenSec - TONE_RELEASE_SEC);
}
