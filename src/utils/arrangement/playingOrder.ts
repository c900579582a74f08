import { groupAdjacent } from '../math/groupAdjacent';
import { expandRepeats, type RepeatMarks } from '../music/repeats';
import { assertBarCount } from './limits';
import type { SourceMeasure } from './types';

/** Returns the measures with repeats, endings, D.C. and D.S. written out. */
export function listPlayedMeasures(measures: readonly SourceMeasure[]): SourceMeasure[] {
  const playedMeasures = splitMovements(measures)
    .flatMap((movement) => expandRepeats(addRepeatMarks(movement)))
    .map(({ measure }) => measure);
  assertBarCount(playedMeasures.length);
  return playedMeasures;
}

/** One file can hold a whole sonata, and a D.C. returns to the start of its own movement. */
function splitMovements(measures: readonly SourceMeasure[]): SourceMeasure[][] {
  const sections = groupAdjacent(measures, (previous, next) => !endsAtJump(previous, next));
  return sections.flatMap((section) => {
    const linkedMeasures = new Set(section.slice(findJumpMarkIndex(section) + 1));
    return groupAdjacent(
      section,
      (previous, next) => linkedMeasures.has(next) || !startsMovement(next, previous),
    );
  });
}

function endsAtJump(measure: SourceMeasure, nextMeasure: SourceMeasure): boolean {
  return measure.directions.jump !== undefined && !nextMeasure.directions.endingNumbers;
}

/**
 * Returns the index of the earliest segno, Fine or coda sign that the jump of `section` refers to,
 * or its length when there is none. No movement can start between that sign and the jump.
 */
function findJumpMarkIndex(section: readonly SourceMeasure[]): number {
  const marks = section.map((measure) => measure.directions);
  if (!marks.some(({ jump }) => jump)) {
    return section.length;
  }
  const indices = [
    marks.map(({ isSegno }) => isSegno).lastIndexOf(true),
    marks.map(({ isFine }) => isFine).lastIndexOf(true),
    // A sign on the first measure opens the coda of the previous jump.
    marks.map(({ isToCoda }, index) => isToCoda && index > 0).lastIndexOf(true),
  ];
  return Math.min(section.length, ...indices.filter((index) => index !== -1));
}

/** MusicXML does not mark movements, so they are inferred from how the previous measure closes. */
function startsMovement(measure: SourceMeasure, previousMeasure: SourceMeasure): boolean {
  const { endingNumbers, quartersPerMinute } = measure.directions;
  const { hasFinalBarline, repeatCount } = previousMeasure.directions;
  if (endingNumbers) {
    return false;
  }
  const hasNewHeading =
    quartersPerMinute !== undefined || measure.timeSig !== previousMeasure.timeSig;
  return Boolean(hasFinalBarline || (repeatCount && hasNewHeading));
}

/** An ending with no stop runs to the repeat sign before the next one, or else for one measure. */
function addRepeatMarks(
  measures: readonly SourceMeasure[],
): (RepeatMarks & { measure: SourceMeasure })[] {
  const endingsByMeasure = measures.map(({ directions }) => directions.endingNumbers);
  let endingStartIndex: number | null = null;
  measures.forEach(({ directions }, index) => {
    if (directions.endingNumbers) {
      endingStartIndex = index;
    }
    const precedesEnding = directions.repeatCount && measures[index + 1]?.directions.endingNumbers;
    if (endingStartIndex !== null && (directions.hasEndingStop || precedesEnding)) {
      endingsByMeasure.fill(endingsByMeasure[endingStartIndex], endingStartIndex, index + 1);
      endingStartIndex = null;
    }
  });
  return measures.map((measure, index) => ({
    ...measure.directions,
    endings: endingsByMeasure[index],
    measure,
  }));
}
