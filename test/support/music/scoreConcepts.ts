import { Key, Note as TonalNote } from 'tonal';

import { findBar, getEndBeat, listBars } from '@/utils/music/bars';
import { getClefAtBeat } from '@/utils/music/keys';
import { BEAT_EPSILON } from '@/utils/music/limits';
import { isOpenString } from '@/utils/music/score';
import { getNoteSpelling } from '@/utils/music/spelling';
import type { Score } from '@/utils/music/types';

/** Lists what the left hand must know for `score`, in the vocabulary of a step's `teaches`. */
export function listFingeringConcepts(score: Score): string[] {
  const stoppedNotes = score.notes.filter((note) => !isOpenString(note) && !note.harmonicOffset);
  const positions = new Set(stoppedNotes.map((note) => note.position));
  return listDistinct([
    ...score.notes.flatMap((note) => [
      `note:${getNoteSpelling(note, score)}`,
      !isOpenString(note) && `finger:${note.finger}`,
      !isOpenString(note) && `position:${note.position}`,
      note.extension !== undefined && `extension:${note.extension}`,
      note.harmonicOffset !== undefined && `harmonic:${note.harmonicOffset}`,
    ]),
    positions.size > 1 && 'shift',
  ]);
}

/** Lists the signs that a player must be able to read for `score`. */
export function listNotationConcepts(score: Score): string[] {
  const bars = listBars(score);
  const { scale } = Key.majorKey(score.keySig);
  const noteConcepts = score.notes.flatMap((note, noteIndex) => {
    const clef = getClefAtBeat(score, note.startBeat);
    const barEndBeat = getEndBeat(findBar(bars, note.startBeat));
    const restBeats = (score.notes[noteIndex + 1]?.startBeat ?? barEndBeat) - getEndBeat(note);
    return [
      `clef:${clef}`,
      score.keySig !== 'C' && `${clef === 'tenor' ? 'tenorKey' : 'key'}:${score.keySig}`,
      `beats:${note.durationBeats}`,
      restBeats > BEAT_EPSILON && `rest:${restBeats}`,
      getEndBeat(note) > barEndBeat + BEAT_EPSILON && 'tie',
      !scale.includes(TonalNote.pitchClass(getNoteSpelling(note, score))) && 'accidental',
      note.slur !== undefined && 'slur',
      note.articulation ?? false,
    ];
  });
  return listDistinct([
    ...noteConcepts,
    ...bars.map((bar) => `meter:${bar.timeSig}`),
    score.pickupBeats > 0 && 'pickup',
    score.clefChanges.length > 1 && 'clefChange',
    score.keyChanges.length > 0 && 'keyChange',
  ]);
}

function listDistinct(concepts: (string | false)[]): string[] {
  return [...new Set(concepts.filter((concept) => concept !== false))];
}
