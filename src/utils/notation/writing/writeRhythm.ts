import { findTuplets, getTupletRatio } from './findTuplets';
import { divideEvenly, getChildCells, type MeterCell } from './meterTree';
import {
  findNoteValue,
  getDurationBeats,
  isInside,
  isOnGrid,
  isSameBeat,
  MIN_VALUE,
  MIN_VALUE_BEATS,
  roundToGrid,
} from './noteValues';
import type { Interval, NoteValue, RhythmEvent, RhythmSpan, Tuplet } from './types';

interface ValueInterval extends Interval {
  value: NoteValue;
}

/**
 * Converts the notes and rests that fill a bar to note values, tied where the meter needs it.
 * A boundary that no value or tuplet reaches is rounded to the nearest 128th.
 */
export function writeRhythm(spans: readonly RhythmSpan[], meterTree: MeterCell): RhythmEvent[] {
  const boundaryBeats = [spans[0].startBeat, ...spans.map((span) => span.endBeat)];
  const tuplets = findTuplets(meterTree, boundaryBeats);
  const tupletEdges = tuplets.flatMap((tuplet) => [tuplet.startBeat, tuplet.endBeat]);

  return spans.flatMap((span) => {
    const isRest = span.noteIndex === null;
    const events = splitAtBeats(span, tupletEdges).flatMap((part) => {
      const tuplet = findEnclosing(tuplets, part) ?? null;
      const values = tuplet
        ? writeTupletValues(part, tuplet, isRest)
        : writePlainValues(part, meterTree, isRest);
      return values.map(({ startBeat, endBeat, value }) => ({
        startBeat,
        endBeat,
        value,
        tuplet,
        noteIndex: span.noteIndex,
      }));
    });
    // Rounding may remove a rest, but never a note or the only content of a bar.
    const isRequired = !isRest || spans.length === 1;
    return events.length === 0 && isRequired
      ? [{ ...span, value: MIN_VALUE, tuplet: null }]
      : events;
  });
}

function splitAtBeats(interval: Interval, sortedBeats: readonly number[]): Interval[] {
  const splitBeat = sortedBeats.find((beat) => isInside(beat, interval));
  if (splitBeat === undefined) {
    return [interval];
  }
  return [
    { startBeat: interval.startBeat, endBeat: splitBeat },
    ...splitAtBeats({ startBeat: splitBeat, endBeat: interval.endBeat }, sortedBeats),
  ];
}

function findEnclosing<Outer extends Interval>(
  candidates: readonly Outer[],
  interval: Interval,
): Outer | undefined {
  const middleBeat = (interval.startBeat + interval.endBeat) / 2;
  return candidates.find(
    ({ startBeat, endBeat }) => startBeat <= middleBeat && middleBeat < endBeat,
  );
}

/** Writes the interval as plain values in the tuplet's own time, then converts the times back. */
function writeTupletValues(interval: Interval, tuplet: Tuplet, isRest: boolean): ValueInterval[] {
  const ratio = getTupletRatio(tuplet);
  const convertToWritten = ({ startBeat, endBeat }: Interval): Interval => ({
    startBeat: (startBeat - tuplet.startBeat) * ratio,
    endBeat: (endBeat - tuplet.startBeat) * ratio,
  });
  const writtenTuplet = convertToWritten(tuplet);
  const cell = {
    ...writtenTuplet,
    beatCount: 1,
    children: divideEvenly(writtenTuplet, tuplet.count),
  };
  return writePlainValues(convertToWritten(interval), cell, isRest).map((written) => ({
    startBeat: tuplet.startBeat + written.startBeat / ratio,
    endBeat: tuplet.startBeat + written.endBeat / ratio,
    value: written.value,
  }));
}

function writePlainValues(interval: Interval, cell: MeterCell, isRest: boolean): ValueInterval[] {
  const startBeat = roundToGrid(interval.startBeat, MIN_VALUE_BEATS);
  const endBeat = roundToGrid(interval.endBeat, MIN_VALUE_BEATS);
  return startBeat < endBeat ? splitIntoValues({ startBeat, endBeat }, cell, isRest) : [];
}

/** Descends to the smallest cell that holds the interval, and splits it at that cell's divisions. */
function splitIntoValues(interval: Interval, cell: MeterCell, isRest: boolean): ValueInterval[] {
  const { startBeat, endBeat } = interval;
  if (getDurationBeats(interval) <= MIN_VALUE_BEATS) {
    return [{ startBeat, endBeat, value: MIN_VALUE }];
  }
  const children = getChildCells(cell);
  const crossedChildren = children.filter(
    (child, index) => index > 0 && isInside(child.startBeat, interval),
  );
  if (crossedChildren.length === 0) {
    const child = findEnclosing(children, interval);
    return child ? splitIntoValues(interval, child, isRest) : [];
  }
  const value = findNoteValue(getDurationBeats(interval));
  if (value && (isRest ? isReadableRest(interval, cell) : isReadableNote(interval, cell))) {
    return [{ startBeat, endBeat, value }];
  }
  // From a division, take the longest part first; from between two, complete the current one.
  const splitIndex = isDivision(startBeat, cell) ? crossedChildren.length - 1 : 0;
  const splitBeat = crossedChildren[splitIndex].startBeat;
  return [
    ...splitIntoValues({ startBeat, endBeat: splitBeat }, cell, isRest),
    ...splitIntoValues({ startBeat: splitBeat, endBeat }, cell, isRest),
  ];
}

/** A rest fills its cell, or opens a beat; it is never syncopated. */
function isReadableRest(interval: Interval, cell: MeterCell): boolean {
  return (
    isSameBeat(interval.startBeat, cell.startBeat) &&
    (cell.beatCount === 1 || isSameBeat(interval.endBeat, cell.endBeat))
  );
}

/**
 * A note may cross beats when it starts and ends on them. Simple meters also allow the common
 * syncopations: by half a beat within two or three beats, and by a beat across the half bar.
 */
function isReadableNote({ startBeat, endBeat }: Interval, cell: MeterCell): boolean {
  if (cell.beatCount === 1 || (isDivision(startBeat, cell) && isDivision(endBeat, cell))) {
    return true;
  }
  const meanBeatDuration = getDurationBeats(cell) / cell.beatCount;
  const isSimpleMeter = findNoteValue(meanBeatDuration)?.isDotted === false;
  const gridBeats = cell.beatCount <= 3 ? meanBeatDuration / 2 : meanBeatDuration;
  return isSimpleMeter && isOnGrid(startBeat, gridBeats) && isOnGrid(endBeat, gridBeats);
}

function isDivision(beat: number, cell: MeterCell): boolean {
  return (
    isSameBeat(beat, cell.endBeat) ||
    getChildCells(cell).some((child) => isSameBeat(beat, child.startBeat))
  );
}
