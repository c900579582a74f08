import { assertNoteCount } from '@/utils/arrangement/limits';
import { sortByStartBeat } from '@/utils/arrangement/timeline';
import type { SequencedPart } from '@/utils/arrangement/types';
import { computeSum } from '@/utils/math/statistics';

import type { MidiChannel, MidiTrack } from './midiTrack';
import type { PartSummary } from './types';

/** One instrument of one track. */
export interface MidiPart {
  summary: PartSummary;
  track: MidiTrack;
  channels: MidiChannel[];
}

/** General MIDI reserves channel 10 for percussion. */
const DRUM_CHANNEL_INDEX = 9;
const TREMOLO_PROGRAM = 44;
const PIZZICATO_PROGRAM = 45;

/** `hasInstrumentTracks` is false when one track holds every instrument. */
export function listMidiParts(
  tracks: readonly MidiTrack[],
  hasInstrumentTracks: boolean,
): MidiPart[] {
  const programs = collectPrograms(tracks);
  return tracks.flatMap((track) => {
    const channels = listPitchedChannels(track, programs);
    const groups = hasInstrumentTracks
      ? groupByInstrument(channels)
      : channels.map((channel) => [channel]);
    const name = hasInstrumentTracks || groups.length === 1 ? track.name : '';
    return groups.map((group) => ({
      summary: { name, program: group[0].program, pitchCount: countNotes(group) },
      track,
      channels: group,
    }));
  });
}

/** Takes the tempo and meter from all of `sharedTracks`, which includes `track`. */
export function createSequencedPart(
  track: MidiTrack,
  channels: readonly MidiChannel[],
  sharedTracks: readonly MidiTrack[],
): Omit<SequencedPart, 'mayHaveUnmarkedPickup'> {
  assertNoteCount(countNotes(channels));
  // The track of a transposing instrument or a drum kit can have a key signature of its own.
  const keyTrack = [track, ...sharedTracks].find(({ keyChanges }) => keyChanges.length > 0);
  return {
    kind: 'sequenced',
    notes: sortByStartBeat(channels.flatMap((channel) => channel.notes)),
    tempoChanges: sortByStartBeat(sharedTracks.flatMap(({ tempoChanges }) => tempoChanges)),
    meterChanges: sortByStartBeat(sharedTracks.flatMap(({ meterChanges }) => meterChanges)),
    keyChanges: keyTrack?.keyChanges ?? [],
  };
}

function listPitchedChannels(
  track: MidiTrack,
  programs: ReadonlyMap<number, number>,
): MidiChannel[] {
  return Array.from(track.channels)
    .filter(([index, channel]) => index !== DRUM_CHANNEL_INDEX && channel.noteCount > 0)
    .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex)
    .map(([index, channel]) => ({
      ...channel,
      program: channel.program ?? programs.get(index) ?? null,
    }));
}

/** Notation programs put the plucked and tremolo notes of a string part on channels of their own. */
function groupByInstrument(channels: readonly MidiChannel[]): MidiChannel[][] {
  const mainChannels = channels.filter((channel) => !isTechniqueChannel(channel));
  return mainChannels.length === 1
    ? [[...mainChannels, ...channels.filter(isTechniqueChannel)]]
    : channels.map((channel) => [channel]);
}

function isTechniqueChannel({ program }: MidiChannel): boolean {
  return program === TREMOLO_PROGRAM || program === PIZZICATO_PROGRAM;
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

function countNotes(channels: readonly MidiChannel[]): number {
  return computeSum(channels.map((channel) => channel.noteCount));
}
