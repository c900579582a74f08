import { BEAT_EPSILON } from '@/utils/music/limits';

import { type AnalyzedPart, analyzeFile } from '../../analyze/import';

type ExpectedNote = [midi: number, startBeat: number, durationBeats: number];

/** A part in an expected.json, as read by music21 (MusicXML) or mido (MIDI). */
export interface ExpectedPart {
  name: string;
  note_count: number;
  is_drum?: boolean;
  /** For MusicXML, whether a second reader agrees with music21. */
  cross_check?: string;
  notes?: ExpectedNote[];
  polyphonic_notes?: ExpectedNote[];
}

export interface PartComparison {
  name: string;
  /** False for a long or polyphonic part, of which only the note count is known. */
  hasExpectedNotes: boolean;
  isMatch: boolean;
}

/** Compares each pitched part on which the reference readers agree. */
export async function compareParts(
  filePath: string,
  expectedParts: readonly ExpectedPart[],
): Promise<PartComparison[]> {
  const analysis = await analyzeFile(filePath);
  const parts = 'parts' in analysis ? analysis.parts : [];
  return expectedParts
    .filter((expected) => !expected.is_drum)
    .flatMap((expected, index) => {
      if (expected.note_count === 0 || (expected.cross_check ?? 'agree') !== 'agree') {
        return [];
      }
      const notes = parts[index]?.notes ?? [];
      const expectedNotes = expected.notes ?? expected.polyphonic_notes;
      const isMatch =
        notes.length === expected.note_count &&
        (!expectedNotes || areNotesEqual(notes, expectedNotes));
      return { name: expected.name, hasExpectedNotes: expectedNotes !== undefined, isMatch };
    });
}

function areNotesEqual(notes: AnalyzedPart['notes'], expectedNotes: ExpectedNote[]): boolean {
  const values = sortNotes(
    notes.map((note) => [note.midi, note.startBeat, note.durationBeats]),
  ).flat();
  return sortNotes(expectedNotes)
    .flat()
    .every((expectedValue, index) => Math.abs(expectedValue - values[index]) < BEAT_EPSILON);
}

function sortNotes(notes: readonly ExpectedNote[]): ExpectedNote[] {
  return [...notes].sort(([leftMidi, leftBeat], [rightMidi, rightBeat]) =>
    Math.abs(leftBeat - rightBeat) < BEAT_EPSILON ? leftMidi - rightMidi : leftBeat - rightBeat,
  );
}
