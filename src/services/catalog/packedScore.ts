import type { Note, Score } from '@/utils/music/types';

type LeftHand = Omit<Note, keyof Stroke | 'startBeat'>;
type Stroke = Pick<Note, 'durationBeats' | 'bow' | 'slur' | 'articulation'>;

/** Dictionary encoding: `indices` has one entry per note, which selects one of `values`. */
interface EncodedColumn<Value> {
  values: Value[];
  indices: number[];
}

/** The bundled form of a score, which stores each distinct fingering and stroke once. */
export interface PackedScore extends Omit<Score, 'notes'> {
  startBeats: number[];
  leftHands: EncodedColumn<LeftHand>;
  strokes: EncodedColumn<Stroke>;
}

export function packScore({ notes, ...fields }: Score): PackedScore {
  const rows = notes.map(({ startBeat, durationBeats, bow, slur, articulation, ...leftHand }) => ({
    startBeat,
    leftHand,
    stroke: { durationBeats, bow, slur, articulation },
  }));
  return {
    ...fields,
    startBeats: rows.map((row) => row.startBeat),
    leftHands: encodeColumn(rows.map((row) => row.leftHand)),
    strokes: encodeColumn(rows.map((row) => row.stroke)),
  };
}

export function unpackScore({ startBeats, leftHands, strokes, ...fields }: PackedScore): Score {
  const notes = startBeats.map((startBeat, noteIndex) => ({
    startBeat,
    ...leftHands.values[leftHands.indices[noteIndex]],
    ...strokes.values[strokes.indices[noteIndex]],
  }));
  return { ...fields, notes };
}

function encodeColumn<Value>(rows: readonly Value[]): EncodedColumn<Value> {
  const keys = rows.map((row) => JSON.stringify(row));
  const distinctKeys = [...new Set(keys)];
  return {
    values: distinctKeys.map((key) => rows[keys.indexOf(key)]),
    indices: keys.map((key) => distinctKeys.indexOf(key)),
  };
}
