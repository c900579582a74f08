/** C2, the open C string. */
export const MIN_CELLO_MIDI = 36;
/** A5, the top of the supported range. */
export const MAX_CELLO_MIDI = 81;

export const MIN_TEMPO_BPM = 40;
export const MAX_TEMPO_BPM = 160;

export const MIN_A4_HZ = 415;
export const MAX_A4_HZ = 466;

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_COUNT = 10_000;

/** Tolerance for comparing beat positions, which tuplets make inexact. */
export const BEAT_EPSILON = 1e-4;

export function isInCelloRange(midi: number): boolean {
  return midi >= MIN_CELLO_MIDI && midi <= MAX_CELLO_MIDI;
}
