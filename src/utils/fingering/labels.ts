import { isOpenString } from '../music/score';
import type { BowDirection, Note } from '../music/types';
import { capitalizeText } from '../summary/text';
import type { FingeredNote } from './placements';

type FingerFields = Pick<Note, 'finger' | 'isThumb'>;

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];
const EXTENSION_LABELS = { backward: 'extended back', forward: 'extended forward' };
const BOW_LABELS: Record<BowDirection, string> = { down: 'Down-bow', up: 'Up-bow', none: '' };

/** Returns "3rd finger", "thumb" or "open string"; empty when the note has no finger. */
export function formatFingerLabel({ finger, isThumb }: FingerFields): string {
  if (isThumb) {
    return 'thumb';
  }
  if (finger === null) {
    return '';
  }
  return finger === 0 ? 'open string' : `${ORDINALS[finger - 1]} finger`;
}

/** Returns "third finger", "thumb" or "open string", for use in a sentence. */
export function formatFingerName(note: FingerFields): string {
  return spellOutOrdinal(formatFingerLabel(note));
}

/** Turns a `Note.position` label into "First position" or "Upper second position". */
export function formatPositionName(position: string): string {
  return capitalizeText(`${spellOutOrdinal(position)} position`);
}

/** Returns "First position" or "First position, extended back"; empty without a position. */
export function formatHandLabel({ position, extension }: FingeredNote): string {
  if (position === null) {
    return '';
  }
  const positionName = formatPositionName(position);
  return extension ? `${positionName}, ${EXTENSION_LABELS[extension]}` : positionName;
}

/** Returns "D string · 3rd finger" or "Open D string". `noteName` replaces the string's name. */
export function formatPlacementLabel(note: FingeredNote, noteName?: string): string {
  if (isOpenString(note)) {
    return `Open ${note.string} string`;
  }
  const subject = noteName ?? (note.string && `${note.string} string`);
  const harmonicLabel = note.harmonicOffset !== undefined && 'harmonic';
  return [subject, formatFingerLabel(note), harmonicLabel].filter(Boolean).join(' · ');
}

/** Returns "Down-bow" or "Up-bow"; empty for "none". */
export function formatBowLabel(bow: BowDirection): string {
  return BOW_LABELS[bow];
}

function spellOutOrdinal(label: string): string {
  return label
    .split(' ')
    .map((word) => ORDINAL_WORDS[ORDINALS.indexOf(word)] ?? word)
    .join(' ');
}
