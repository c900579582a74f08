import { getEndBeat } from '../music/bars';
import { sortByStartBeat } from './timeline';
import type { SourceMeasure, SourceNote, SourcePart } from './types';

/** Allows for tuplets whose durations a file rounds to whole divisions. */
const TIE_GAP_TOLERANCE_BEATS = 0.02;
/** Voices of one part that can hold the same pitch at once; bounds the search for a tie. */
const MAX_UNISON_TIE_COUNT = 8;
/** Further ties count as notes, so that a part cannot pass the limit by tying every note. */
const MAX_TIES_PER_MEASURE = 16;

/** Returns the notes as the file has them: ties merged, repeats not written out, not quantized. */
export function listPartNotes(part: SourcePart): SourceNote[] {
  return part.kind === 'notated' ? concatenateMeasures(part.measures) : part.notes;
}

/** Returns the notes of consecutive measures on one timeline, sorted, with ties merged. */
export function concatenateMeasures(measures: readonly SourceMeasure[]): SourceNote[] {
  const startBeats = listMeasureStartBeats(measures);
  const notes = measures.flatMap((measure, index) =>
    sortByStartBeat(measure.notes).map((note) => ({
      ...note,
      startBeat: startBeats[index] + note.startBeat,
    })),
  );
  return mergeTies(notes);
}

/** Counts the notes that end in a measure, so that a long part is refused before ties are merged. */
export function countNotes(measure: SourceMeasure): number {
  const untiedCount = measure.notes.filter((note) => !note.isTiedToNext).length;
  return Math.max(untiedCount, measure.notes.length - MAX_TIES_PER_MEASURE);
}

export function listMeasureStartBeats(measures: readonly SourceMeasure[]): number[] {
  let endBeat = 0;
  return measures.map((measure) => {
    const startBeat = endBeat;
    endBeat += measure.durationBeats;
    return startBeat;
  });
}

/**
 * Extends `notes` in place. A tie joins a note to the one of the same pitch that starts where it
 * ends. The stop mark is not consulted: files omit it, and a tie that reaches no note just ends.
 */
function mergeTies(notes: readonly SourceNote[]): SourceNote[] {
  const mergedNotes: SourceNote[] = [];
  const tiedNotesByMidi = new Map<number, SourceNote[]>();
  for (const note of notes) {
    const tiedNotes = (tiedNotesByMidi.get(note.midi) ?? []).filter(
      (tied) => tied.isTiedToNext && getEndBeat(tied) > note.startBeat - TIE_GAP_TOLERANCE_BEATS,
    );
    const firstNote = tiedNotes.find(
      (tied) => getEndBeat(tied) < note.startBeat + TIE_GAP_TOLERANCE_BEATS,
    );
    if (firstNote) {
      firstNote.durationBeats = getEndBeat(note) - firstNote.startBeat;
      firstNote.isTiedToNext = note.isTiedToNext;
      firstNote.isSlurredToNext = note.isSlurredToNext;
      continue;
    }
    mergedNotes.push(note);
    if (note.isTiedToNext && tiedNotes.length < MAX_UNISON_TIE_COUNT) {
      tiedNotesByMidi.set(note.midi, [...tiedNotes, note]);
    }
  }
  return mergedNotes;
}
