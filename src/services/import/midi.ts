import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import { assertNoteCount } from '@/utils/arrangement/limits';
import { sortByStartBeat } from '@/utils/arrangement/timeline';
import type { CooperativeTask, SequencedPart } from '@/utils/arrangement/types';

import { ByteReader } from './byteReader';
import { readFilePrefix } from './detectFormat';
import { ImportError } from './importProblem';
import { createSubtask } from './importTask';
import { type MidiChannel, type MidiTrack, readMidiTrack } from './midiTrack';
import type { ScoreFile } from './types';

interface MidiHeader {
  format: number;
  trackCount: number;
  ticksPerQuarter: number;
}

/** The notes of one channel in one track. */
interface MidiPart {
  track: MidiTrack;
  channelIndex: number;
  channel: MidiChannel;
}

/** General MIDI reserves channel 10 for percussion. */
const DRUM_CHANNEL_INDEX = 9;
/** Each track of a format 2 file is a separate piece, with its own tempo, key and meter. */
const INDEPENDENT_TRACKS_FORMAT = 2;
/** A file timed in SMPTE frames has no beats, so it is read at MIDI's default of 120 BPM. */
const SMPTE_SECONDS_PER_QUARTER = 0.5;

/** Opens a Standard MIDI File of format 0, 1 or 2, bare or in a RIFF container. */
export async function openMidiFile(bytes: Uint8Array, task: CooperativeTask): Promise<ScoreFile> {
  const reader = new ByteReader(bytes.subarray(readFilePrefix(bytes).indexOf('MThd')));
  const header = readHeader(reader);
  const tracks = await readTracks(reader, header, task);
  const parts = tracks.flatMap(listTrackParts);
  const programs = collectPrograms(tracks);

  return {
    // Sequence names are mostly defaults such as "Tempo Track", so the file name serves better.
    title: '',
    composer: '',
    parts: parts.map(({ track, channel, channelIndex }) => ({
      name: track.name,
      program: channel.program ?? programs.get(channelIndex) ?? null,
      pitchCount: channel.noteCount,
    })),
    async readPart(partIndex) {
      const { track, channel } = parts[partIndex];
      return createPart(channel, header.format === INDEPENDENT_TRACKS_FORMAT ? [track] : tracks);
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
  const ticksPerQuarter =
    highByte >= 0x80
      ? (256 - highByte) * lowByte * SMPTE_SECONDS_PER_QUARTER
      : highByte * 256 + lowByte;
  if (format > INDEPENDENT_TRACKS_FORMAT || ticksPerQuarter === 0) {
    throw new ImportError(
      { kind: 'malformed' },
      `format must be in [0, 2] and ticksPerQuarter positive, got ${format} and ${ticksPerQuarter}`,
    );
  }
  return { format, trackCount, ticksPerQuarter };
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

function listTrackParts(track: MidiTrack): MidiPart[] {
  return Array.from(track.channels, ([channelIndex, channel]) => ({ track, channelIndex, channel }))
    .filter((part) => part.channelIndex !== DRUM_CHANNEL_INDEX && part.channel.noteCount > 0)
    .sort((left, right) => left.channelIndex - right.channelIndex);
}

/** Maps each channel to a program from any track, since one track may set up all of them. */
function collectPrograms(tracks: readonly MidiTrack[]): Map<number, number> {
  const programs = new Map<number, number>();
  for (const track of tracks) {
    track.channels.forEach(({ program }, channelIndex) => {
      if (program !== null && !programs.has(channelIndex)) {
        programs.set(channelIndex, program);
      }
    });
  }
  return programs;
}

function createPart(channel: MidiChannel, tracks: readonly MidiTrack[]): SequencedPart {
  assertNoteCount(channel.noteCount);
  return {
    kind: 'sequenced',
    notes: channel.notes,
    tempoChanges: sortByStartBeat(tracks.flatMap((track) => track.tempoChanges)),
    meterChanges: sortByStartBeat(tracks.flatMap((track) => track.meterChanges)),
    keyChanges: sortByStartBeat(tracks.flatMap((track) => track.keyChanges)),
  };
}
