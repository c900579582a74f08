import { getChildCells, type MeterCell } from './meterTree';
import {
  findNoteValue,
  getDurationBeats,
  isInside,
  isOnGrid,
  isSameBeat,
  MIN_VALUE_BEATS,
} from './noteValues';
import type { Tuplet } from './types';

/** Even counts follow from these: a sextuplet is written as two triplets. */
const TUPLET_COUNTS = [3, 5, 7, 9, 11, 13];

/** Within a beat, a tuplet's notes may be halved, quartered or dotted. */
const MAX_SUBDIVISION = 4;

/**
 * Finds the tuplets that explain the note boundaries that plain values cannot reach. Prefers
 * the shortest tuplets that need no tie between them.
 */
export function findTuplets(cell: MeterCell, boundaryBeats: readonly number[]): Tuplet[] {
  const innerBeats = boundaryBeats.filter((beat) => isInside(beat, cell));
  const isPlain = innerBeats.every((beat) => isOnGrid(beat, MIN_VALUE_BEATS));
  if (isPlain || getDurationBeats(cell) <= MIN_VALUE_BEATS) {
    return [];
  }
  const children = getChildCells(cell);
  const dividesWithoutTies = children
    .slice(1)
    .every((child) => innerBeats.some((beat) => isSameBeat(beat, child.startBeat)));
  const count = dividesWithoutTies ? undefined : findTupletCount(cell, innerBeats);
  return count === undefined
    ? children.flatMap((child) => findTuplets(child, innerBeats))
    : [{ startBeat: cell.startBeat, endBeat: cell.endBeat, count }];
}

/** Returns written duration / sounding duration: 3/2 in a triplet and 5/4 in a quintuplet. */
export function getTupletRatio(tuplet: Tuplet): number {
  const unitBeats = getDurationBeats(tuplet) / tuplet.count;
  return 2 ** Math.ceil(Math.log2(unitBeats)) / unitBeats;
}

function findTupletCount(cell: MeterCell, innerBeats: readonly number[]): number | undefined {
  const cellValue = findNoteValue(getDurationBeats(cell));
  if (!cellValue) {
    return undefined;
  }
  const offsets = innerBeats.map((beat) => beat - cell.startBeat);
  const counts = TUPLET_COUNTS.filter(
    (count) =>
      // A dotted cell divides in three without a tuplet.
      !(cellValue.isDotted && count % 3 === 0) &&
      // With no note on its main divisions, a tuplet belongs to a shorter cell.
      offsets.some((offset) => isOnGrid(offset, getDurationBeats(cell) / count)),
  );
  const maxSubdivision = cell.beatCount === 1 ? MAX_SUBDIVISION : 1;
  for (let subdivision = 1; subdivision <= maxSubdivision; subdivision *= 2) {
    const matchingCount = counts.find((count) => {
      const gridBeats = getDurationBeats(cell) / count / subdivision;
      const isPrintable = 2 * gridBeats > MIN_VALUE_BEATS;
      return isPrintable && offsets.every((offset) => isOnGrid(offset, gridBeats));
    });
    if (matchingCount !== undefined) {
      return matchingCount;
    }
  }
  return undefined;
}
