import { findMinimum } from '../math/findMinimum';
import { findPartitionIndex } from '../math/search';
import { computeSum } from '../math/statistics';
import type { PitchFrame } from '../pitch/types';
import { type ExpectedNote, type SignalHistory, sliceByTime } from './noteContext';
import { computeUnambiguousCents, isSameNote } from './targetPitch';
import { TIMING_TOLERANCE_SEC } from './verdict';

/** Without a measured latency, a constant onset offset up to this size is not counted as an error. */
export const MAX_REMOVED_OFFSET_SEC = 0.4;
/** A larger offset is still followed, so that late notes are not taken for wrong ones. */
export const MAX_FOLLOWED_OFFSET_SEC = 0.7;
/** Assumed until a note is detected. The search margin around it covers any removable offset. */
const DEFAULT_OFFSET_SEC = 0.2;
/** Limits how long the first results can be deferred. */
const MAX_OPENING_DURATION_SEC = 8;

export interface EntryInput {
  /** Timed as if the latency were 0. */
  notes: readonly ExpectedNote[];
  history: SignalHistory;
  isHarmonyChart: boolean;
}

export interface EntryOffset {
  offsetSec: number;
  /** Input up to this time can still move the offset by a whole note. */
  ambiguousUntilSec: number;
}

/**
 * Estimates the delay of the playing from its first tone, before any onset is timed. If the first
 * pitch is repeated quickly, that tone can be any of several notes, and the first change of pitch
 * decides among them.
 */
export function estimateEntryOffset(input: EntryInput): EntryOffset {
  const offsetsSec = listCandidateOffsetsSec(input);
  if (offsetsSec.length <= 1) {
    return { offsetSec: offsetsSec[0] ?? DEFAULT_OFFSET_SEC, ambiguousUntilSec: -Infinity };
  }
  const openingNotes = listOpeningNotes(input.notes);
  const lastStartSec = openingNotes[openingNotes.length - 1].startSec;
  return {
    offsetSec: findMinimum(offsetsSec, (offsetSec) =>
      countContradictingFrames(input, openingNotes, offsetSec),
    ),
    ambiguousUntilSec: lastStartSec + MAX_FOLLOWED_OFFSET_SEC,
  };
}

/** Returns one offset for each note that the first tone can be. */
function listCandidateOffsetsSec(input: EntryInput): number[] {
  const [firstNote] = input.notes;
  if (firstNote === undefined) {
    return [];
  }
  const { targetHz, startSec } = firstNote;
  const frames = sliceByTime(input.history.frames, startSec, startSec + MAX_FOLLOWED_OFFSET_SEC);
  const frame = frames.find((candidate) => isAtPitch(input, candidate, firstNote));
  if (frame === undefined) {
    return [];
  }
  const offsetsSec = listNotesBefore(input.notes, frame.timeSec + TIMING_TOLERANCE_SEC)
    .filter((note) => note.targetHz === targetHz)
    .map((note) => frame.timeSec - note.startSec);
  const removableOffsetsSec = offsetsSec.filter(
    (offsetSec) => offsetSec <= MAX_REMOVED_OFFSET_SEC + TIMING_TOLERANCE_SEC,
  );
  return removableOffsetsSec.length > 0 ? removableOffsetsSec : offsetsSec;
}

/** Returns the notes up to and including the first at another pitch. */
function listOpeningNotes(notes: readonly ExpectedNote[]): ExpectedNote[] {
  const earlyNotes = listNotesBefore(notes, notes[0].startSec + MAX_OPENING_DURATION_SEC);
  const changeIndex = earlyNotes.findIndex(({ targetHz }) => targetHz !== notes[0].targetHz);
  return changeIndex >= 0 ? earlyNotes.slice(0, changeIndex + 1) : earlyNotes;
}

function listNotesBefore(notes: readonly ExpectedNote[], timeSec: number): ExpectedNote[] {
  const noteCount = findPartitionIndex(notes, (note) => note.startSec < timeSec);
  return notes.slice(0, noteCount);
}

function countContradictingFrames(
  input: EntryInput,
  notes: readonly ExpectedNote[],
  offsetSec: number,
): number {
  const frameCounts = notes.map((note) => {
    const frames = sliceByTime(
      input.history.frames,
      note.startSec + offsetSec,
      note.endSec + offsetSec,
    );
    return frames.filter((frame) => frame.hz !== null && !isAtPitch(input, frame, note)).length;
  });
  return computeSum(frameCounts);
}

function isAtPitch(
  { isHarmonyChart }: EntryInput,
  { hz }: PitchFrame,
  note: ExpectedNote,
): boolean {
  const cents = hz === null ? null : computeUnambiguousCents(hz, note.targetHz, isHarmonyChart);
  return cents !== null && isSameNote(cents, 0);
}
