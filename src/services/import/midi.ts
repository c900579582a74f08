import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import type { SequencedPart } from '@/utils/arrangement/types';
import { type CooperativeTask, createSubtask } from '@/utils/async/cooperativeTask';

import { ByteReader } from './byteReader';
import { readFilePrefix } from './detectFormat';
import { ImportError } from './importProblem';
import { createSequencedPart, listMidiParts } from './midiParts';
import { type MidiTrack, readMidiTrack } from './midiTrack';
import type { ScoreFile } from './types';

interface MidiHeader {
  format: number;
  trackCount: number;
  ticksPerQuarter: number;
  isSmpte: boolean;
}

/** The one track of a format 0 file is named after the piece, not after its instruments. */
const SINGLE_TRACK_FORMAT = 0;
/** Each track of a format 2 file is a separate piece, with its own tempo, key and meter. */
const INDEPENDENT_TRACKS_FORMAT = 2;
/** A file timed in SMPTE frames has no beats, so it is read at MIDI's default of 120 BPM. */
const SMPTE_SECONDS_PER_QUARTER = 0.5;

/** Opens a Standard MIDI File of format 0, 1 or 2, bare or in a RIFF container. */
export async function openMidiFile(bytes: Uint8Array, task: CooperativeTask): Promise<ScoreFile> {
  const prefix = readFilePrefix(bytes);
  const reader = new ByteReader(bytes.subarray(prefix.indexOf('MThd')));
  const header = readHeader(reader);
  const tracks = await readTracks(reader, header, task);
  const parts = listMidiParts(tracks, header.format !== SINGLE_TRACK_FORMAT);

  return {
    // Sequence names are mostly defaults such as "Tempo Track", so the file name serves better.
    title: '',
    composer: '',
    parts: parts.map((part) => part.summary),
    async readPart(partIndex) {
      const { track, channels } = parts[partIndex];
      const sharedTracks = header.format === INDEPENDENT_TRACKS_FORMAT ? [track] : tracks;
      const part = {
        ...createSequencedPart(track, channels, sharedTracks),
        mayHaveUnmarkedPickup: prefix.includes('LilyPond'),
      };
      return header.isSmpte ? applyOpeningTempo(part) : part;
    },
  };
}

function readHeader(reader: ByteReader): MidiHeader {
  reader.readBytes('MThd'.length);
  const fields = new ByteReader(reader.readBytes(reader.readUnsigned(4)));
  const format = fields.readUnsigned(2);
  const trackCount = fields.readUnsigned(2);
  const [highByte, lowByte] = fields.readBytes(2);
  // With the top bit set, the high byte is a negated frame rate and the low byte ticks per frame.
  const isSmpte = highByte >= 0x80;
  const ticksPerQuarter = isSmpte
    ? (256 - highByte) * lowByte * SMPTE_SECONDS_PER_QUARTER
    : highByte * 256 + lowByte;
  if (format > INDEPENDENT_TRACKS_FORMAT || ticksPerQuarter === 0) {
    throw new ImportError(
      { kind: 'malformed' },
      `format must be in [0, 2] and ticksPerQuarter positive, got ${format} and ${ticksPerQuarter}`,
    );
  }
  return { format, trackCount, ticksPerQuarter, isSmpte };
}

/** Skips unknown chunks, and accepts an overstated length if the track itself is complete. */
async function readTracks(
  reader: ByteReader,
  header: MidiHeader,
  task: CooperativeTask,
): Promise<MidiTrack[]> {
  const fileByteCount = reader.offset + reader.remainingByteCount;
  const tracks: MidiTrack[] = [];
  while (tracks.length < header.trackCount) {
    const startFraction = reader.offset / fileByteCount;
    const chunkType = isomorphicDecode(reader.readBytes(4));
    const declaredByteCount = reader.readUnsigned(4);
    const data = reader.readBytes(Math.min(declaredByteCount, reader.remainingByteCount));
    if (chunkType !== 'MTrk') {
      continue;
    }
    const trackTask = createSubtask(task, startFraction, reader.offset / fileByteCount);
    const track = await readMidiTrack(data, header.ticksPerQuarter, trackTask);
    if (data.length < declaredByteCount && !track.hasEndOfTrack) {
      throw new ImportError(
        { kind: 'truncated' },
        `track ${tracks.length} declares ${declaredByteCount} bytes, got ${data.length}`,
      );
    }
    tracks.push(track);
  }
  return tracks;
}

/** Converts the half-second beats of a SMPTE file to beats of its first tempo, if it has one. */
function applyOpeningTempo(part: SequencedPart): SequencedPart {
  if (part.tempoChanges.length === 0) {
    return part;
  }
  const [{ quartersPerMinute }] = part.tempoChanges;
  const scale = (SMPTE_SECONDS_PER_QUARTER * quartersPerMinute) / 60;
  const scaleStart = <Event extends { startBeat: number }>(event: Event): Event => ({
    ...event,
    startBeat: event.startBeat * scale,
  });
  return {
    ...part,
    notes: part.notes.map((note) =>
      scaleStart({ ...note, durationBeats: note.durationBeats * scale }),
    ),
    tempoChanges: [{ startBeat: 0, quartersPerMinute }],
    meterChanges: part.meterChanges.map(scaleStart),
    keyChanges: part.keyChanges.map(scaleStart),
  };
}
