import type { Note } from '@/utils/music/types';

const TICKS_PER_QUARTER = 480;

/** A beat, then the bytes of the event. */
export type TimedMidiEvent = [beat: number, ...bytes: number[]];

/** Returns note-on and note-off events in time order. */
export function listNoteEvents(
  notes: readonly Pick<Note, 'midi' | 'startBeat' | 'durationBeats'>[],
  channel = 0,
): TimedMidiEvent[] {
  return notes
    .flatMap(({ midi, startBeat, durationBeats }): TimedMidiEvent[] => [
      [startBeat, 0x90 + channel, midi, 80],
      [startBeat + durationBeats, 0x80 + channel, midi, 0],
    ])
    .sort((left, right) => left[0] - right[0]);
}

export function createTrackNameEvent(name: string): TimedMidiEvent {
  return [0, 0xff, 0x03, name.length, ...encodeAscii(name)];
}

export function createTempoEvent(quartersPerMinute: number, beat = 0): TimedMidiEvent {
  return [beat, 0xff, 0x51, 3, ...encodeUnsigned(Math.round(60_000_000 / quartersPerMinute), 3)];
}

export function createMidiFile(
  tracks: readonly TimedMidiEvent[][],
  { format = 1, division = TICKS_PER_QUARTER } = {},
): Uint8Array {
  const header = [format, tracks.length, division].flatMap((value) => encodeUnsigned(value, 2));
  return Uint8Array.from([
    ...encodeChunk('MThd', header),
    ...tracks.flatMap((events) => encodeChunk('MTrk', encodeTrack(events))),
  ]);
}

export function encodeChunk(type: string, data: readonly number[]): number[] {
  return [...encodeAscii(type), ...encodeUnsigned(data.length, 4), ...data];
}

function encodeTrack(events: readonly TimedMidiEvent[]): number[] {
  const ticks = events.map(([beat]) => Math.round(beat * TICKS_PER_QUARTER));
  const data = events.flatMap(([, ...bytes], index) => [
    ...encodeVariableLength(ticks[index] - (ticks[index - 1] ?? 0)),
    ...bytes,
  ]);
  return [...data, 0, 0xff, 0x2f, 0];
}

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) {
    bytes.unshift((rest & 0x7f) | 0x80);
  }
  return bytes;
}

function encodeUnsigned(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
