import { findPartitionIndex } from '../math/search';
import { computeCents } from '../music/tuning';
import type { PitchFrame } from '../pitch/types';
import { isDetectedBy, type Onset } from './detectOnsets';
import { computeUnambiguousCents, isSameNote } from './targetPitch';

/** A note's sound is searched for this far before its start and after its end. */
export const SEARCH_MARGIN_SEC = 0.3;

/** Two notes are told apart only when their onsets are at least this far apart. */
export const MIN_ONSET_INTERVAL_SEC = 0.08;

/** No pitch is measured from fewer confident frames. */
export const MIN_FRAME_COUNT = 3;

/** A score note on the capture clock. */
export interface ExpectedNote {
  /** The start without latency. */
  writtenStartSec: number;
  targetHz: number;
  startSec: number;
  endSec: number;
  isStaccato: boolean;
}

/** The sound before a note: as measured or, when it was unsure, as written. */
export interface PreviousSound {
  hz: number;
  startSec: number;
  /** True when `startSec` is a detected onset. */
  isTimed: boolean;
}

export interface SignalHistory {
  frames: PitchFrame[];
  /** In order of detection, which is not the order of `timeSec`. */
  onsets: Onset[];
}

export interface NoteFrame {
  timeSec: number;
  levelDbfs: number;
  purity: number;
  /** From the note's target; null when the frame is unsure or ambiguous. */
  cents: number | null;
  /** True for a confident reading that is an octave or more from the target. */
  isAmbiguous: boolean;
  /** True at the previous note's pitch, unless the two notes together also read as that pitch. */
  isPreviousPitch: boolean;
}

export type PitchedFrame = NoteFrame & { cents: number };

/** Everything that the measurement of one note reads. Pitches are cents from its target. */
export interface NoteContext {
  note: ExpectedNote;
  next?: ExpectedNote;
  frames: NoteFrame[];
  onsets: Onset[];
  /** The earliest time at which this note can have started. */
  searchStartSec: number;
  /** Null without such a note, or when it is an octave or more away. */
  previousCents: number | null;
  nextCents: number | null;
  isPreviousTimed: boolean;
}

export function createNoteContext(
  history: SignalHistory,
  notes: { previous?: PreviousSound; note: ExpectedNote; next?: ExpectedNote },
  acceptsAnyOctave: boolean,
): NoteContext {
  const { previous, note, next } = notes;
  const convertToCents = (hz: number | null = null): number | null =>
    hz === null ? null : computeUnambiguousCents(hz, note.targetHz, acceptsAnyOctave);
  const isPreviousPitch = (hz: number | null): boolean =>
    hz !== null &&
    previous !== undefined &&
    isSameNote(computeCents(hz, previous.hz), 0) &&
    !isPartialOf(note.targetHz, previous.hz);
  const searchStartSec = Math.max(
    note.startSec - SEARCH_MARGIN_SEC,
    previous ? previous.startSec + MIN_ONSET_INTERVAL_SEC : -Infinity,
  );
  const searchEndSec = note.endSec + SEARCH_MARGIN_SEC;
  const frames = sliceByTime(history.frames, searchStartSec - MIN_ONSET_INTERVAL_SEC, searchEndSec);
  return {
    note,
    next,
    frames: frames.map(({ timeSec, levelDbfs, purity, hz }) => {
      const cents = convertToCents(hz);
      return {
        timeSec,
        levelDbfs,
        purity,
        cents,
        isAmbiguous: hz !== null && cents === null,
        isPreviousPitch: isPreviousPitch(hz),
      };
    }),
    onsets: history.onsets.filter((onset) => isDetectedBy(onset, searchEndSec)),
    searchStartSec,
    isPreviousTimed: previous?.isTimed ?? false,
    previousCents: convertToCents(previous?.hz),
    nextCents: convertToCents(next?.targetHz),
  };
}

function isPartialOf(hz: number, fundamentalHz: number): boolean {
  return isSameNote(computeCents(hz, fundamentalHz * Math.round(hz / fundamentalHz)), 0);
}

export function isPitched(frame: NoteFrame): frame is PitchedFrame {
  return frame.cents !== null;
}

/** Returns the events in [startSec, endSec). `events` are sorted by time. */
export function sliceByTime<Event extends { timeSec: number }>(
  events: readonly Event[],
  startSec: number,
  endSec: number,
): Event[] {
  return events.slice(countEventsBefore(events, startSec), countEventsBefore(events, endSec));
}

function countEventsBefore(events: readonly { timeSec: number }[], timeSec: number): number {
  return findPartitionIndex(events, (event) => event.timeSec < timeSec);
}
