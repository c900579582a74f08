import { isOpenString } from '../music/score';
import type { BowDirection, Note } from '../music/types';
import { capitalizeText } from '../text/capitalizeText';
import type { FingeredNote } from './placements';

type FingerFields = Pick<Note, 'finger' | 'isThumb'>;

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];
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

/** Turns a `Note.position` label into "First position" or "Upper 2nd position". */
export function formatPositionName(position: string): string {
  return capitalizeText(`${spellOutOrdinal(position)} position`);
}

/** Turns a `Note.position` label into "1st pos.", as editions print it. */
export function formatShortPositionName(position: string): string {
  return capitalizeText(`${position} pos.`);
}

/** Returns "Harmonic", "Forward extension" or "Backward extension"; empty for a plain note. */
export function formatTechniqueLabel({ harmonicOffset, extension }: FingeredNote): string {
  if (harmonicOffset !== undefined) {
    return 'Harmonic';
  }
  return extension ? capitalizeText(`${extension} extension`) : '';
}

/** Returns "D string · 3rd finger" or "Open D string". `noteName` replaces the string's name. */
export function formatPlacementLabel(note: FingeredNote, noteName?: string): string {
  if (isOpenString(note)) {
    return `Open ${note.string} string`;
  }
  const subject = noteName ?? (note.string && `${note.string} string`);
  return [subject, formatFingerLabel(note)].filter(Boolean).join(' · ');
}

/** Returns the way to move a finger whose note has `fault`. */
export function formatCorrection(fault: 'flat' | 'sharp'): string {
  return fault === 'flat' ? 'toward the bridge' : 'toward the scroll';
}

/** Returns "Down-bow" or "Up-bow"; empty for "none". */
export function formatBowLabel(bow: BowDirection): string {
  return BOW_LABELS[bow];
}

/** Spells out a leading ordinal only, which keeps "upper 2nd" short enough for one line. */
function spellOutOrdinal(label: string): string {
  const [firstWord, ...otherWords] = label.split(' ');
  return [ORDINAL_WORDS[ORDINALS.indexOf(firstWord)] ?? firstWord, ...otherWords].join(' ');
}
