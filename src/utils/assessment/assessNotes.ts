import { clampValue } from '../math/statistics';
import { computeRemovedOffsetSec, MAX_REMOVED_OFFSET_SEC } from './latency';
import { measureNote } from './measureNote';
import {
  createNoteContext,
  type ExpectedNote,
  type PreviousSound,
  SEARCH_MARGIN_SEC,
  type SignalHistory,
  sliceByTime,
} from './noteContext';
import { computeInTuneFraction } from './sustainedPitch';
import type { NoteResult } from './types';
import { selectVerdict } from './verdict';

/** Notes whose onsets make up the running median. */
const RUNNING_MEDIAN_NOTE_COUNT = 32;

export interface Performance {
  /** Timed as if the latency were 0. */
  notes: readonly ExpectedNote[];
  history: SignalHistory;
  /** Null until measured. */
  latencySec: number | null;
  isSustained: boolean;
  isHarmonyChart: boolean;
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
  performance: Performance,
  assessedNotes: AssessedNote[],
  isDue: (note: ExpectedNote) => boolean,
): void {
  while (assessedNotes.length < performance.notes.length) {
    const offsetSec = estimateRunningOffsetSec(performance, assessedNotes);
    const index = assessedNotes.length;
    const [note, next] = performance.notes
      .slice(index, index + 2)
      .map((written) => shiftNote(written, offsetSec));
    if (!isDue(note)) {
      return;
    }
    assessedNotes.push(assessNote(performance, assessedNotes[index - 1]?.sound, note, next));
  }
}

/** The delay at which notes currently arrive: the latency, or else the recent median. */
export function estimateRunningOffsetSec(
  performance: Performance,
  assessedNotes: readonly AssessedNote[],
): number {
  return estimateOffsetSec(performance, assessedNotes.slice(-RUNNING_MEDIAN_NOTE_COUNT));
}

export function estimateOffsetSec(
  performance: Performance,
  assessedNotes: readonly AssessedNote[],
): number {
  if (performance.latencySec !== null) {
    return performance.latencySec;
  }
  const offsetsSec = assessedNotes.flatMap((note) =>
    note.kind === 'played' && note.onsetOffsetSec !== null ? [note.onsetOffsetSec] : [],
  );
  return offsetsSec.length > 0
    ? computeRemovedOffsetSec(offsetsSec)
    : estimateEntryOffsetSec(performance);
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

/** Never returns −0, which JSON would not preserve. */
export function roundToInteger(value: number): number {
  return Math.round(value) + 0;
}

function assessNote(
  { history, isSustained, isHarmonyChart }: Performance,
  previous: PreviousSound | undefined,
  note: ExpectedNote,
  next: ExpectedNote | undefined,
): AssessedNote {
  const measurement = measureNote(
    createNoteContext(history, { previous, note, next }, isHarmonyChart),
  );
  if (measurement.kind !== 'played') {
    const hz = measurement.kind === 'missed' && previous ? previous.hz : note.targetHz;
    return { kind: measurement.kind, sound: { hz, startSec: note.startSec } };
  }
  const { cents, frameCents, onsetSec } = measurement;
  const centsOff = roundToInteger(cents);
  return {
    kind: 'played',
    pitch: isSustained
      ? { centsOff, inTuneFraction: Number(computeInTuneFraction(frameCents).toFixed(2)) }
      : { centsOff },
    onsetOffsetSec: onsetSec === null ? null : onsetSec - note.writtenStartSec,
    sound: { hz: note.targetHz * 2 ** (cents / 1200), startSec: onsetSec ?? note.startSec },
  };
}

function shiftNote(note: ExpectedNote, offsetSec: number): ExpectedNote {
  return { ...note, startSec: note.startSec + offsetSec, endSec: note.endSec + offsetSec };
}

/** Before any onset is timed, the first tone after the first written start gives the offset. */
function estimateEntryOffsetSec({ notes, history }: Performance): number {
  const startSec = notes[0]?.startSec ?? 0;
  const frames = sliceByTime(
    history.frames,
    startSec,
    startSec + MAX_REMOVED_OFFSET_SEC + SEARCH_MARGIN_SEC / 3,
  );
  const firstFrame = frames.find(({ hz }) => hz !== null);
  return firstFrame
    ? clampValue(firstFrame.timeSec - startSec, 0, MAX_REMOVED_OFFSET_SEC)
    : MAX_REMOVED_OFFSET_SEC / 2;
}
