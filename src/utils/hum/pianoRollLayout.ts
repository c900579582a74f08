import { estimateKeySig } from '../arrangement/estimateKeySig';
import type { PerformedNote } from '../arrangement/types';
import { formatPitchClass, spellMidi } from '../music/spelling';

export interface PianoRollRow {
  midi: number;
  /** Centre of the row, in points from the top. */
  y: number;
  /** Empty for some of the rows when they are too close to name them all. */
  label: string;
  notes: PerformedNote[];
}

export interface PianoRollLayout {
  rows: PianoRollRow[];
  noteHeight: number;
}

const MAX_ROW_HEIGHT = 52;
const MAX_NOTE_HEIGHT = 14;
const MIN_LABEL_SPACING = 14;

/**
 * Gives each hummed pitch one row, highest first, evenly spaced about the middle of `height`. A
 * note that ends before `firstVisibleSec` keeps its row, but is not listed in it.
 */
export function layOutPianoRoll(
  notes: readonly PerformedNote[],
  height: number,
  firstVisibleSec: number,
): PianoRollLayout {
  if (notes.length === 0) {
    return { rows: [], noteHeight: MAX_NOTE_HEIGHT };
  }
  const keySig = estimateKeySig(notes.map(({ midi }) => ({ midi, durationBeats: 1 })));
  const midis = [...new Set(notes.map((note) => note.midi))].sort((left, right) => right - left);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, height / midis.length);
  const firstY = (height - (midis.length - 1) * rowHeight) / 2;
  const rowsPerLabel = Math.ceil(MIN_LABEL_SPACING / rowHeight);
  return {
    noteHeight: Math.min(MAX_NOTE_HEIGHT, rowHeight),
    rows: midis.map((midi, index) => ({
      midi,
      y: firstY + index * rowHeight,
      label: index % rowsPerLabel === 0 ? formatPitchClass(spellMidi(midi, keySig)) : '',
      notes: notes.filter((note) => note.midi === midi && note.offsetSec >= firstVisibleSec),
    })),
  };
}
