import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { ByteReader } from './byteReader';
import { ImportError } from './importProblem';

export type MidiEvent =
  | { kind: 'noteOn' | 'noteOff'; channel: number; midi: number }
  | { kind: 'program'; channel: number; program: number }
  | { kind: 'trackName'; name: string }
  | { kind: 'tempo'; quartersPerMinute: number }
  | { kind: 'meter'; numerator: number; denominator: number }
  | { kind: 'key'; fifths: number; isMinor: boolean }
  | { kind: 'endOfTrack' }
  | { kind: 'ignored' };

const STATUS = {
  noteOff: 0x80,
  noteOn: 0x90,
  programChange: 0xc0,
  channelPressure: 0xd0,
  systemExclusive: 0xf0,
  escape: 0xf7,
  meta: 0xff,
};
const META_TYPE = { trackName: 0x03, endOfTrack: 0x2f, tempo: 0x51, meter: 0x58, key: 0x59 };
/** Data bytes of the system messages that some recorders leave in a file. The others have none. */
const SYSTEM_DATA_BYTE_COUNTS: Readonly<Record<number, number>> = { 0xf1: 1, 0xf2: 2, 0xf3: 1 };

const MICROSECONDS_PER_MINUTE = 60_000_000;
const IGNORED: MidiEvent = { kind: 'ignored' };

/**
 * Returns a function that reads the event after a delta time. Running status survives meta and
 * system events: the standard cancels it there, but real files rely on it.
 */
export function createEventReader(reader: ByteReader): () => MidiEvent {
  let runningStatus: number | null = null;
  return () => {
    const status = reader.peekByte() >= STATUS.noteOff ? reader.readByte() : runningStatus;
    if (status === null) {
      throw new ImportError(
        { kind: 'malformed' },
        `data byte at track offset ${reader.offset} has no status byte before it`,
      );
    }
    if (status >= STATUS.systemExclusive) {
      return readSystemEvent(reader, status);
    }
    runningStatus = status;
    return readChannelEvent(reader, status);
  };
}

function readChannelEvent(reader: ByteReader, status: number): MidiEvent {
  const command = status & 0xf0;
  const channel = status & 0x0f;
  const firstValue = reader.readByte() & 0x7f;
  if (command === STATUS.programChange) {
    return { kind: 'program', channel, program: firstValue };
  }
  if (command === STATUS.channelPressure) {
    return IGNORED;
  }
  const secondValue = reader.readByte();
  if (command !== STATUS.noteOn && command !== STATUS.noteOff) {
    return IGNORED;
  }
  const isNoteOn = command === STATUS.noteOn && secondValue > 0;
  return { kind: isNoteOn ? 'noteOn' : 'noteOff', channel, midi: firstValue };
}

function readSystemEvent(reader: ByteReader, status: number): MidiEvent {
  if (status === STATUS.meta) {
    const type = reader.readByte();
    return parseMetaEvent(type, reader.readBytes(reader.readVariableLength()));
  }
  const hasLength = status === STATUS.systemExclusive || status === STATUS.escape;
  reader.readBytes(
    hasLength ? reader.readVariableLength() : (SYSTEM_DATA_BYTE_COUNTS[status] ?? 0),
  );
  return IGNORED;
}

function parseMetaEvent(type: number, data: Uint8Array): MidiEvent {
  if (type === META_TYPE.endOfTrack) {
    return { kind: 'endOfTrack' };
  }
  if (type === META_TYPE.trackName) {
    return { kind: 'trackName', name: legacyHookDecode(data) };
  }
  if (type === META_TYPE.tempo && data.length === 3) {
    const microsecondsPerQuarter = new ByteReader(data).readUnsigned(3);
    return microsecondsPerQuarter === 0
      ? IGNORED
      : { kind: 'tempo', quartersPerMinute: MICROSECONDS_PER_MINUTE / microsecondsPerQuarter };
  }
  if (type === META_TYPE.meter && data.length >= 2) {
    return { kind: 'meter', numerator: data[0], denominator: 2 ** data[1] };
  }
  if (type === META_TYPE.key && data.length === 2) {
    return { kind: 'key', fifths: Int8Array.from(data)[0], isMinor: data[1] === 1 };
  }
  return IGNORED;
}
