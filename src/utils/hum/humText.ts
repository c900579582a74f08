import { format } from 'date-fns/format';

import type { Melody } from '../arrangement/types';
import { MAX_FIRST_POSITION_MIDI } from '../fingering/handShapes';
import { formatNoteName, spellMidi } from '../music/spelling';
import { formatCount } from '../text/formatCount';
import { MAX_HUM_DURATION_SEC } from './limits';

/** `secondCount` is a whole number below 60: 7 gives "0:07". */
export function formatElapsedTime(secondCount: number): string {
  return `0:${String(secondCount).padStart(2, '0')}`;
}

/** Follows the elapsed time: "of 30 seconds · 9 notes so far". */
export function describeHumProgress(noteCount: number): string {
  const status = noteCount === 0 ? 'listening' : `${formatCount(noteCount, 'note')} so far`;
  return `of ${MAX_HUM_DURATION_SEC} seconds · ${status}`;
}

/** Returns "G2 to E3, first position". */
export function describeMelodyRange({ notes, keySig }: Melody): string {
  const midis = notes.map((note) => note.midi);
  const highestMidi = Math.max(...midis);
  const [lowest, highest] = [Math.min(...midis), highestMidi].map((midi) =>
    formatNoteName(spellMidi(midi, keySig)),
  );
  const reach = highestMidi <= MAX_FIRST_POSITION_MIDI ? 'first position' : 'needs a shift';
  return `${lowest} to ${highest}, ${reach}`;
}

/** The time tells apart the ideas of one day: "Melody, 8 Jan 20:54". */
export function suggestHumTitle(now: Date): string {
  return `Melody, ${format(now, 'd MMM HH:mm')}`;
}
