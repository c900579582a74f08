import { findBar, listBars } from '../music/bars';
import { formatKeyName } from '../music/keys';
import { MIN_CELLO_MIDI } from '../music/limits';
import type { Note, Score } from '../music/types';
import { formatBarName } from '../text/formatBarName';
import { formatCount } from '../text/formatCount';
import {
  canApplyRangeFix,
  findSmallestOctaveShift,
  listOutOfRangeIndices,
  type RangeFix,
} from './range';
import type { ArrangementChanges, Melody } from './types';

export interface RangeFixText {
  title: string;
  /** What the fix does to the music, or why it cannot be used. */
  subtitle: string;
  /** Shown once the fix is applied. */
  outcome: string;
}

/** Returns "G major · 24 notes · 80 BPM". */
export function describeDraft({ keySig, notes, tempo }: Score): string {
  return `${formatKeyName(keySig)} · ${formatCount(notes.length, 'note')} · ${tempo} BPM`;
}

/** Tells the player how the line differs from the file; empty when it does not. */
export function describeChanges(changes: ArrangementChanges): string {
  const omissions = [
    changes.omittedNoteCount > 0 &&
      `${formatCount(changes.omittedNoteCount, 'note')} below the top line`,
    changes.omittedGraceNoteCount > 0 && formatCount(changes.omittedGraceNoteCount, 'grace note'),
    changes.omittedCueNoteCount > 0 && formatCount(changes.omittedCueNoteCount, 'cue note'),
    changes.omittedRestBarCount > 0 && `${formatCount(changes.omittedRestBarCount, 'bar')} of rest`,
  ].filter(Boolean);
  return [
    omissions.length > 0 && `Left out: ${omissions.join(', ')}.`,
    changes.roundedMicrotoneCount > 0 &&
      `${formatCount(changes.roundedMicrotoneCount, 'microtone')} moved to the nearest note.`,
    changes.rewrittenHarmonicCount > 0 && 'Harmonics are written as they sound.',
    changes.hasExpandedRepeats && 'Repeats are written out.',
    changes.isQuantized && 'This was played live, so the rhythm is a best guess.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** `melody` must have at least one note out of range. */
export function describeRangeProblem(melody: Melody): string {
  const notes = listOutOfRangeNotes(melody);
  const location = formatBarName(findBar(listBars(melody), notes[0].startBeat).number);
  const direction = describeDirection(notes);
  return notes.length === 1
    ? `1 note is ${direction} the cello’s range, in ${location}.`
    : `${formatCount(notes.length, 'note')} are ${direction} the cello’s range, the first in ${location}.`;
}

/** `melody` must have at least one note out of range. */
export function describeRangeFix(melody: Melody, fix: RangeFix): RangeFixText {
  const notes = listOutOfRangeNotes(melody);
  const count = formatCount(notes.length, 'note');
  const target = notes.length === 1 ? 'that note' : 'those notes';
  const isPossible = canApplyRangeFix(melody, fix);
  switch (fix) {
    case 'moveNotes': {
      const shifts = new Set(notes.map((note) => findSmallestOctaveShift([note])));
      const move = describeOctaveShift(shifts.size === 1 ? findSmallestOctaveShift(notes) : null);
      return {
        title: `Move ${target} ${move}`,
        subtitle: 'Everything else stays as written.',
        outcome: `Moved ${count} ${move}.`,
      };
    }
    case 'movePart': {
      const move = describeOctaveShift(findSmallestOctaveShift(melody.notes));
      return {
        title: `Move the whole part ${move}`,
        subtitle: isPossible ? 'The tune keeps its shape.' : 'It doesn’t fit in any octave.',
        outcome: `Moved the whole part ${move}.`,
      };
    }
    case 'removeNotes':
      return {
        title: `Remove ${target}`,
        subtitle: isPossible ? 'Rests fill the gaps.' : 'Nothing would be left to play.',
        outcome: `Removed ${count}.`,
      };
  }
}

/** Returns "up an octave" or "down 2 octaves"; null stands for no single distance. */
export function describeOctaveShift(octaveCount: number | null): string {
  if (octaveCount === null) {
    return 'by octaves';
  }
  const distance = Math.abs(octaveCount) === 1 ? 'an octave' : `${Math.abs(octaveCount)} octaves`;
  return `${octaveCount > 0 ? 'up' : 'down'} ${distance}`;
}

function describeDirection(notes: readonly Note[]): string {
  const lowCount = notes.filter((note) => note.midi < MIN_CELLO_MIDI).length;
  if (lowCount === 0) {
    return 'above';
  }
  return lowCount === notes.length ? 'below' : 'outside';
}

function listOutOfRangeNotes({ notes }: Melody): Note[] {
  return listOutOfRangeIndices(notes).map((index) => notes[index]);
}
