import { findPartitionIndex } from '../../math/search';
import { type Bar, getEndBeat } from '../../music/bars';
import { getKeySigAtBeat } from '../../music/keys';
import { BEAT_EPSILON } from '../../music/limits';
import type { Note, Score } from '../../music/types';
import { getMeterTree } from './meterTree';
import { isSameBeat, RHYTHM_TOLERANCE_BEATS } from './noteValues';
import type { RhythmSpan } from './types';

/** Returns the score beat of the bar's first beat, which lies before beat 0 for a pickup. */
export function getDownbeat(bar: Bar): number {
  const missingBeats = Math.max(0, getMeterTree(bar.timeSig).endBeat - bar.durationBeats);
  return bar.number === 0 ? bar.startBeat - missingBeats : bar.startBeat;
}

/** Lists the notes that sound in `bar`, cut at its barlines, with rests in the gaps. */
export function listBarSpans({ notes }: Score, bar: Bar, isLastBar: boolean): RhythmSpan[] {
  const downbeat = getDownbeat(bar);
  const barEndBeat = getEndBeat(bar);
  const firstIndex = countStartsBefore(notes, bar.startBeat);
  const endIndex = isLastBar ? notes.length : countStartsBefore(notes, barEndBeat);
  const hasTiedNote = firstIndex > 0 && soundsAfter(notes[firstIndex - 1], bar.startBeat);
  const spans: RhythmSpan[] = [];
  let currentBeat = bar.startBeat;

  function appendSpan(noteIndex: number | null, endBeat: number): void {
    spans.push({ noteIndex, startBeat: currentBeat - downbeat, endBeat: endBeat - downbeat });
    currentBeat = endBeat;
  }

  for (let index = hasTiedNote ? firstIndex - 1 : firstIndex; index < endIndex; index += 1) {
    if (notes[index].startBeat > currentBeat + BEAT_EPSILON) {
      appendSpan(null, notes[index].startBeat);
    }
    appendSpan(index, Math.min(getEndBeat(notes[index]), barEndBeat));
  }
  if (spans.length === 0 || barEndBeat > currentBeat + BEAT_EPSILON) {
    appendSpan(null, barEndBeat);
  }
  return spans;
}

export function soundsAfter(note: Note, beat: number): boolean {
  return getEndBeat(note) > beat + RHYTHM_TOLERANCE_BEATS;
}

/** Lists the symbols of the chords that start in [startBeat, endBeat). */
export function listChordSymbols({ chords }: Score, startBeat: number, endBeat: number): string[] {
  if (chords === null) {
    return [];
  }
  return chords
    .slice(countStartsBefore(chords, startBeat), countStartsBefore(chords, endBeat))
    .map((chord) => chord.symbol);
}

/** Counts the silent full bars from `firstIndex` that one rest can stand for. */
export function countRestBars(score: Score, bars: readonly Bar[], firstIndex: number): number {
  let index = firstIndex;
  while (
    index < bars.length &&
    isSilentFullBar(score, bars[index]) &&
    (index === firstIndex || continuesRest(score, bars[index], bars[firstIndex]))
  ) {
    index += 1;
  }
  return index - firstIndex;
}

function isSilentFullBar({ notes }: Score, bar: Bar): boolean {
  const endIndex = findPartitionIndex(
    notes,
    (note) => note.startBeat < getEndBeat(bar) - BEAT_EPSILON,
  );
  const hasOnset = endIndex > countStartsBefore(notes, bar.startBeat);
  const isSilent =
    !hasOnset && (endIndex === 0 || !soundsAfter(notes[endIndex - 1], bar.startBeat));
  return isSilent && isSameBeat(bar.durationBeats, getMeterTree(bar.timeSig).endBeat);
}

/** A change of meter, key or chord ends a multi-bar rest. */
function continuesRest(score: Score, bar: Bar, firstBar: Bar): boolean {
  return (
    bar.timeSig === firstBar.timeSig &&
    getKeySigAtBeat(score, bar.startBeat) === getKeySigAtBeat(score, firstBar.startBeat) &&
    listChordSymbols(score, bar.startBeat, getEndBeat(bar)).length === 0
  );
}

function countStartsBefore(items: readonly { startBeat: number }[], beat: number): number {
  return findPartitionIndex(items, (item) => item.startBeat < beat - RHYTHM_TOLERANCE_BEATS);
}
