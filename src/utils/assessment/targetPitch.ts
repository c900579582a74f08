import { isOpenString } from '../music/score';
import {
  computeCents,
  convertMidiToHz,
  DEFAULT_TUNING,
  getOpenStringHz,
  OPEN_STRING_MIDI,
} from '../music/tuning';
import type { Note, Tuning } from '../music/types';

const OCTAVE_CENTS = 1200;

/** Pitches closer than a quarter tone count as the same note. */
export const SAME_NOTE_CENTS = 50;

export interface TargetOptions {
  tuning?: Tuning;
  /** Accepts each note in any octave. */
  isHarmonyChart?: boolean;
}

/** An open string or natural harmonic follows its string's tuning; other notes are tempered. */
export function getTargetHz(note: Note, tuning: Tuning = DEFAULT_TUNING): number {
  const temperedHz = convertMidiToHz(note.midi, tuning.a4Hz);
  if (note.string === null) {
    return temperedHz;
  }
  const openStringHz = getOpenStringHz(note.string, tuning);
  if (note.harmonicOffset !== undefined) {
    return openStringHz * Math.round(temperedHz / openStringHz);
  }
  const isOpen = isOpenString(note) && note.midi === OPEN_STRING_MIDI[note.string];
  return isOpen ? openStringHz : temperedHz;
}

/** Returns unrounded cents from the note's target; positive when `hz` is sharp. */
export function computeCentsOff(hz: number, note: Note, options: TargetOptions = {}): number {
  const cents = computeCents(hz, getTargetHz(note, options.tuning));
  return options.isHarmonyChart ? reduceToNearestOctave(cents) : cents;
}

/** Returns a value in [−600, 600]. */
function reduceToNearestOctave(cents: number): number {
  return cents - OCTAVE_CENTS * Math.round(cents / OCTAVE_CENTS);
}

export function isSameNote(leftCents: number, rightCents: number): boolean {
  return Math.abs(leftCents - rightCents) < SAME_NOTE_CENTS;
}

/**
 * Returns the cents from `targetHz`, or null when `hz` is an octave or more away. Such a reading
 * can be a partial of the correct note, a squeak, or the longer period that the note shares with a
 * string still ringing: A3 over D3 repeats at a third of A3.
 */
export function computeUnambiguousCents(
  hz: number,
  targetHz: number,
  acceptsAnyOctave: boolean,
): number | null {
  const cents = computeCents(hz, targetHz);
  const reducedCents = acceptsAnyOctave ? reduceToNearestOctave(cents) : cents;
  const isWithinOctave = Math.abs(cents) <= OCTAVE_CENTS - SAME_NOTE_CENTS;
  return isWithinOctave || isSameNote(reducedCents, 0) ? reducedCents : null;
}
