import { roundToInteger } from '../math/roundToInteger';
import { clampValue, computeMedian } from '../math/statistics';
import { shiftByCents } from '../music/tuning';
import {
  type EntryInput,
  estimateEntryOffset,
  MAX_FOLLOWED_OFFSET_SEC,
  MAX_REMOVED_OFFSET_SEC,
} from './entryOffset';
import { measureNote } from './measureNote';
import { createNoteContext, type ExpectedNote, type PreviousSound } from './noteContext';
import { computeInTuneFraction } from './sustainedPitch';
import type { NoteResult } from './types';
import { selectVerdict } from './verdict';

/** Notes whose onsets make up the running median. */
const RUNNING_MEDIAN_NOTE_COUNT = 32;

export interface AssessmentInput extends EntryInput {
  /** Null until measured. */
  latencySec: number | null;
  isSustained: boolean;
}

/** What is retained of a note. Its verdict follows once the offset to remove is known. */
export type AssessedNote = { sound: PreviousSound } & (
  | { kind: 'unsure' | 'missed' }
  | {
      kind: 'played';
      pitch: { centsOff: number; inTuneFraction?: number };
      /** From the written start, latency included. */
      onsetOffsetSec: number | null;
    }
);

/** Appends to `assessedNotes` each following note for which `isDue` holds. */
export function assessNotes(
  input: AssessmentInput,
  assessedNotes: AssessedNote[],
  isDue: (note: ExpectedNote) => boolean,
): void {
  while (assessedNotes.length < input.notes.length) {
    const offsetSec = estimateRunningOffsetSec(input, assessedNotes);
    const index = assessedNotes.length;
    const [note, next] = input.notes
      .slice(index, index + 2)
      .map((written) => shiftNote(written, offsetSec));
    if (!isDue(note)) {
      return;
    }
    assessedNotes.push(assessNote(input, assessedNotes[index - 1]?.sound, note, next));
  }
}

/** The delay at which notes currently arrive. */
export function estimateRunningOffsetSec(
  input: AssessmentInput,
  assessedNotes: readonly AssessedNote[],
): number {
  return estimateOffsetSec(input, assessedNotes.slice(-RUNNING_MEDIAN_NOTE_COUNT));
}

/** Returns the measured latency, or else the median onset offset of `assessedNotes`. */
export function estimateOffsetSec(
  input: AssessmentInput,
  assessedNotes: readonly AssessedNote[],
): number {
  if (input.latencySec !== null) {
    return input.latencySec;
  }
  const offsetsSec = assessedNotes.flatMap((note) =>
    note.kind === 'played' && note.onsetOffsetSec !== null ? [note.onsetOffsetSec] : [],
  );
  return offsetsSec.length > 0
    ? clampValue(computeMedian(offsetsSec), -MAX_REMOVED_OFFSET_SEC, MAX_FOLLOWED_OFFSET_SEC)
    : estimateEntryOffset(input).offsetSec;
}

export function createNoteResult(
  note: AssessedNote,
  noteIndex: number,
  removedOffsetSec: number,
): NoteResult {
  if (note.kind !== 'played') {
    return { noteIndex, centsOff: null, onsetErrorMs: null, verdict: note.kind };
  }
  const onsetErrorMs =
    note.onsetOffsetSec === null
      ? null
      : roundToInteger(1000 * (note.onsetOffsetSec - removedOffsetSec));
  const measurements = { ...note.pitch, onsetErrorMs };
  return { noteIndex, ...measurements, verdict: selectVerdict(measurements) };
}

function assessNote(
  { history, isSustained, isHarmonyChart }: AssessmentInput,
  previous: PreviousSound | undefined,
  note: ExpectedNote,
  next: ExpectedNote | undefined,
): AssessedNote {
  const measurement = measureNote(
    createNoteContext(history, { previous, note, next }, isHarmonyChart),
  );
  if (measurement.kind !== 'played') {
    const hz = measurement.kind === 'missed' && previous ? previous.hz : note.targetHz;
    return { kind: measurement.kind, sound: { hz, startSec: note.startSec, isTimed: false } };
  }
  const { cents, frameCents, onsetSec } = measurement;
  const centsOff = roundToInteger(cents);
  return {
    kind: 'played',
    pitch: isSustained
      ? { centsOff, inTuneFraction: Number(computeInTuneFraction(frameCents).toFixed(2)) }
      : { centsOff },
    onsetOffsetSec: onsetSec === null ? null : onsetSec - note.writtenStartSec,
    sound: {
      hz: shiftByCents(note.targetHz, cents),
      startSec: onsetSec ?? note.startSec,
      isTimed: onsetSec !== null,
    },
  };
}

function shiftNote(note: ExpectedNote, offsetSec: number): ExpectedNote {
  return { ...note, startSec: note.startSec + offsetSec, endSec: note.endSec + offsetSec };
}
