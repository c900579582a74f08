import type { StringName, Tuning } from './types';

const A4_MIDI = 69;

/** From the lowest string to the highest. */
export const STRING_NAMES: readonly StringName[] = ['C', 'G', 'D', 'A'];

export const OPEN_STRING_MIDI: Readonly<Record<StringName, number>> = {
  C: 36,
  G: 43,
  D: 50,
  A: 57,
};

export const DEFAULT_TUNING: Tuning = { a4Hz: 440, temperament: 'equal' };

/** Equal temperament: a4Hz · 2^((midi − 69) / 12). */
export function convertMidiToHz(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / 12);
}

/** Returns a fractional MIDI number. */
export function convertHzToMidi(hz: number, a4Hz: number): number {
  return A4_MIDI + 12 * Math.log2(hz / a4Hz);
}

/** 1200 · log2(hz / targetHz); positive when `hz` is sharp. */
export function computeCents(hz: number, targetHz: number): number {
  return 1200 * Math.log2(hz / targetHz);
}

/** The inverse of `computeCents`: hz · 2^(cents / 1200). */
export function shiftByCents(hz: number, cents: number): number {
  return hz * 2 ** (cents / 1200);
}

/** With pure fifths, each string is 2/3 of the frequency of the next higher one. */
export function getOpenStringHz(string: StringName, tuning: Tuning): number {
  if (tuning.temperament === 'equal') {
    return convertMidiToHz(OPEN_STRING_MIDI[string], tuning.a4Hz);
  }
  const fifthsBelowA = STRING_NAMES.indexOf('A') - STRING_NAMES.indexOf(string);
  return convertMidiToHz(OPEN_STRING_MIDI.A, tuning.a4Hz) * (2 / 3) ** fifthsBelowA;
}
