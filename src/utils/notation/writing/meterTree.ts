import { parseTimeSig } from '../../music/bars';
import { findNoteValue, getDurationBeats } from './noteValues';
import type { Interval } from './types';

/** A node in the hierarchy of a bar: the bar, a group of beats, a beat or a part of a beat. */
export interface MeterCell extends Interval {
  /** The number of beats that the cell covers; 1 for a beat and for its parts. */
  beatCount: number;
  /** Filled in on first use below the beat; read it through `getChildCells`. */
  children?: MeterCell[];
}

const treesByTimeSig = new Map<string, MeterCell>();

export function getMeterTree(timeSig: string): MeterCell {
  const tree =
    treesByTimeSig.get(timeSig) ?? groupBeats(createCells(0, listBeatDurations(timeSig)));
  treesByTimeSig.set(timeSig, tree);
  return tree;
}

/** A dotted beat divides in three, and every other beat or part of one in two. */
export function getChildCells(cell: MeterCell): MeterCell[] {
  cell.children ??= divideEvenly(cell, findNoteValue(getDurationBeats(cell))?.isDotted ? 3 : 2);
  return cell.children;
}

export function divideEvenly(interval: Interval, partCount: number): MeterCell[] {
  const durations = new Array<number>(partCount).fill(getDurationBeats(interval) / partCount);
  return createCells(interval.startBeat, durations);
}

/** 3/4 has three beats, 6/8 has two dotted beats, and 7/8 is grouped 2 + 2 + 3. */
function listBeatDurations(timeSig: string): number[] {
  const { numerator, denominator } = parseTimeSig(timeSig);
  const unitBeats = 4 / denominator;
  if (numerator % 3 === 0 && (numerator > 3 || denominator >= 8)) {
    return new Array<number>(numerator / 3).fill(3 * unitBeats);
  }
  if (denominator < 8 || numerator === 1) {
    return new Array<number>(numerator).fill(unitBeats);
  }
  const durations = new Array<number>(Math.floor(numerator / 2)).fill(2 * unitBeats);
  durations[durations.length - 1] += (numerator % 2) * unitBeats;
  return durations;
}

function createCells(startBeat: number, durations: readonly number[]): MeterCell[] {
  let endBeat = startBeat;
  return durations.map((durationBeats) => {
    endBeat += durationBeats;
    return { startBeat: endBeat - durationBeats, endBeat, beatCount: 1 };
  });
}

function groupBeats(beats: MeterCell[]): MeterCell {
  if (beats.length === 1) {
    return beats[0];
  }
  const middleIndex = Math.ceil(beats.length / 2);
  return {
    startBeat: beats[0].startBeat,
    endBeat: beats[beats.length - 1].endBeat,
    beatCount: beats.length,
    children:
      beats.length <= 3
        ? beats
        : [groupBeats(beats.slice(0, middleIndex)), groupBeats(beats.slice(middleIndex))],
  };
}
