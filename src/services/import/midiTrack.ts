import type { SequencedPart, SourceNote } from '@/utils/arrangement/types';
import type { CooperativeTask } from '@/utils/async/cooperativeTask';
import { findPartitionIndex } from '@/utils/math/search';
import { MAX_NOTE_COUNT } from '@/utils/music/limits';

import { ByteReader } from './byteReader';
import { createEventReader, type MidiEvent } from './midiEvents';
import { normalizeKeySig, normalizeText, normalizeTimeSig } from './normalize';

export interface MidiChannel {
  program: number | null;
  /** Counts every note, including those beyond MAX_NOTE_COUNT, which `notes` leaves out. */
  noteCount: number;
  notes: SourceNote[];
  eventsByMidi: Map<number, PitchEvents>;
}

/** The notes of one pitch and its note-offs, both in time order. */
interface PitchEvents {
  notes: SourceNote[];
  releaseBeats: number[];
}

export interface MidiTrack extends Pick<
  SequencedPart,
  'tempoChanges' | 'meterChanges' | 'keyChanges'
> {
  name: string;
  channels: Map<number, MidiChannel>;
  hasEndOfTrack: boolean;
}

/** Length given to a note whose note-off never comes. */
const UNTERMINATED_NOTE_BEATS = 1;
/** An event takes less time to parse than the clock takes to read. */
const EVENTS_PER_CLOCK_CHECK = 512;

/** Reads the data of one MTrk chunk. */
export async function readMidiTrack(
  bytes: Uint8Array,
  ticksPerQuarter: number,
  task: CooperativeTask,
): Promise<MidiTrack> {
  const reader = new ByteReader(bytes);
  const readEvent = createEventReader(reader);
  const track: MidiTrack = {
    name: '',
    channels: new Map(),
    tempoChanges: [],
    meterChanges: [],
    keyChanges: [],
    hasEndOfTrack: false,
  };
  let tick = 0;
  for (let eventIndex = 0; reader.offset < bytes.length && !track.hasEndOfTrack; eventIndex++) {
    tick += reader.readVariableLength();
    applyEvent(track, readEvent(), tick / ticksPerQuarter);
    if (eventIndex % EVENTS_PER_CLOCK_CHECK === 0 && task.shouldYield()) {
      await task.yieldProgress(reader.offset / bytes.length);
    }
  }
  track.channels.forEach((channel) => channel.eventsByMidi.forEach(setDurations));
  return track;
}

function applyEvent(track: MidiTrack, event: MidiEvent, beat: number): void {
  switch (event.kind) {
    case 'noteOn':
      startNote(getChannel(track, event.channel), event.midi, beat);
      break;
    case 'noteOff':
      stopNote(getChannel(track, event.channel), event.midi, beat);
      break;
    case 'program':
      setProgram(getChannel(track, event.channel), event.program);
      break;
    case 'trackName':
      track.name ||= normalizeText(event.name);
      break;
    case 'tempo':
      track.tempoChanges.push({ startBeat: beat, quartersPerMinute: event.quartersPerMinute });
      break;
    case 'meter':
      track.meterChanges.push({
        startBeat: beat,
        timeSig: normalizeTimeSig(event.numerator, event.denominator),
      });
      break;
    case 'key':
      track.keyChanges.push({
        startBeat: beat,
        keySig: normalizeKeySig(event.fifths, event.isMinor),
      });
      break;
    case 'endOfTrack':
      track.hasEndOfTrack = true;
      break;
  }
}

function getChannel(track: MidiTrack, channelIndex: number): MidiChannel {
  let channel = track.channels.get(channelIndex);
  if (!channel) {
    channel = { program: null, noteCount: 0, notes: [], eventsByMidi: new Map() };
    track.channels.set(channelIndex, channel);
  }
  return channel;
}

/** Keeps the program of the first note, so that a later pizzicato does not rename the part. */
function setProgram(channel: MidiChannel, program: number): void {
  if (channel.noteCount === 0) {
    channel.program = program;
  }
}

function startNote(channel: MidiChannel, midi: number, startBeat: number): void {
  channel.noteCount += 1;
  if (channel.noteCount > MAX_NOTE_COUNT) {
    return;
  }
  const note = { midi, startBeat, durationBeats: UNTERMINATED_NOTE_BEATS };
  const events = channel.eventsByMidi.get(midi) ?? { notes: [], releaseBeats: [] };
  events.notes.push(note);
  channel.eventsByMidi.set(midi, events);
  channel.notes.push(note);
}

/** Ignores a note-off with no note to end. */
function stopNote(channel: MidiChannel, midi: number, releaseBeat: number): void {
  const events = channel.eventsByMidi.get(midi);
  if (events && events.releaseBeats.length < events.notes.length) {
    events.releaseBeats.push(releaseBeat);
  }
}

/**
 * Pairs notes and note-offs in order. A missing note-off would then lengthen every later note of
 * the pitch, so in that case each note-off ends the last note that starts before it.
 */
function setDurations({ notes, releaseBeats }: PitchEvents): void {
  const hasAllReleases = releaseBeats.length === notes.length;
  releaseBeats.forEach((releaseBeat, releaseIndex) => {
    const noteIndex = hasAllReleases
      ? releaseIndex
      : Math.max(0, findPartitionIndex(notes, (note) => note.startBeat < releaseBeat) - 1);
    notes[noteIndex].durationBeats = releaseBeat - notes[noteIndex].startBeat;
  });
}
