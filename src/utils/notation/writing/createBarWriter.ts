import { type Bar, getEndBeat, listBars } from '../../music/bars';
import { convertKeySigToFifths, getClefAtBeat, getKeySigAtBeat } from '../../music/keys';
import { getNoteSpelling } from '../../music/spelling';
import type { Score } from '../../music/types';
import { createAccidentalTracker } from './accidentals';
import { assignBeams } from './assignBeams';
import {
  countRestBars,
  getDownbeat,
  listBarSpans,
  listChordSymbols,
  soundsAfter,
} from './barContents';
import { createPositionMarker } from './fingerMarks';
import { getMeterTree } from './meterTree';
import { getDurationBeats, WHOLE_VALUE } from './noteValues';
import type { RhythmEvent, StaffState, WrittenBar, WrittenEvent, WrittenNote } from './types';
import { writeRhythm } from './writeRhythm';

/** Returns a function that writes out the next bar of `score` on each call, and null at the end. */
export function createBarWriter(score: Score): () => WrittenBar | null {
  const bars = listBars(score);
  const accidentals = createAccidentalTracker();
  const markPosition = createPositionMarker();
  let nextBarIndex = 0;
  let lastNoteIndex = -1;

  function writeNote(noteIndex: number, bar: Bar, nextEvent: RhythmEvent | undefined): WrittenNote {
    const source = score.notes[noteIndex];
    const spelling = getNoteSpelling(source, score);
    const isTiedFromPrevious = noteIndex === lastNoteIndex;
    lastNoteIndex = noteIndex;
    return {
      noteIndex,
      source,
      spelling,
      accidental: accidentals.addNote(spelling, isTiedFromPrevious),
      isTiedFromPrevious,
      isTiedToNext: nextEvent
        ? nextEvent.noteIndex === noteIndex
        : soundsAfter(source, getEndBeat(bar)),
      positionMark: markPosition(source),
    };
  }

  function writeEvents(bar: Bar): WrittenEvent[] {
    const meterTree = getMeterTree(bar.timeSig);
    const rhythm = writeRhythm(listBarSpans(score, bar, bar === bars[bars.length - 1]), meterTree);
    const beamIndices = assignBeams(rhythm, meterTree);
    const downbeat = getDownbeat(bar);
    const edgeBeats = [
      bar.startBeat,
      ...rhythm.slice(1).map((event) => downbeat + event.startBeat),
      getEndBeat(bar),
    ];
    return rhythm.map((event, index) => ({
      barNumber: bar.number,
      staff: getStaffState(score, bar, edgeBeats[index]),
      durationBeats: getDurationBeats(event),
      value: event.value,
      tuplet: event.tuplet,
      beamIndex: beamIndices.get(event) ?? null,
      note: event.noteIndex === null ? null : writeNote(event.noteIndex, bar, rhythm[index + 1]),
      restBarCount: 0,
      chordSymbols: listChordSymbols(score, edgeBeats[index], edgeBeats[index + 1]),
    }));
  }

  return () => {
    const bar = bars[nextBarIndex];
    if (!bar) {
      return null;
    }
    accidentals.startBar(getStaffState(score, bar).keyFifths);
    const restBarCount = countRestBars(score, bars, nextBarIndex);
    nextBarIndex += Math.max(1, restBarCount);
    const nextBar = bars[nextBarIndex];
    return {
      events: restBarCount > 0 ? [writeBarRest(score, bar, restBarCount)] : writeEvents(bar),
      nextStaff: nextBar ? getStaffState(score, nextBar) : null,
    };
  };
}

/** The clef can change within a bar; the key and meter cannot. */
function getStaffState(score: Score, bar: Bar, beat: number = bar.startBeat): StaffState {
  return {
    clef: getClefAtBeat(score, beat),
    keyFifths: convertKeySigToFifths(getKeySigAtBeat(score, bar.startBeat)),
    timeSig: bar.timeSig,
  };
}

function writeBarRest(score: Score, bar: Bar, restBarCount: number): WrittenEvent {
  return {
    barNumber: bar.number,
    staff: getStaffState(score, bar),
    durationBeats: bar.durationBeats,
    value: WHOLE_VALUE,
    tuplet: null,
    beamIndex: null,
    note: null,
    restBarCount,
    chordSymbols: listChordSymbols(score, bar.startBeat, getEndBeat(bar)),
  };
}
