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
  const movements: SourceMeasure[][] = [];
  let isJumpPending = false;
  measures.forEach((measure, index) => {
    if (index === 0 || (!isJumpPending && startsMovement(measure, measures[index - 1]))) {
      movements.push([]);
    }
    movements[movements.length - 1].push(measure);
    const { isSegno, isFine, isToCoda, jump } = measure.directions;
    isJumpPending = !jump && Boolean(isJumpPending || isSegno || isFine || isToCoda);
  });
  return movements;
}

/** MusicXML does not mark movements, so they are inferred from how the previous measure closes. */
function startsMovement(measure: SourceMeasure, previousMeasure: SourceMeasure): boolean {
  const { isCoda, endingNumbers, quartersPerMinute } = measure.directions;
  const { jump, hasFinalBarline, repeatCount } = previousMeasure.directions;
  if (isCoda || endingNumbers) {
    return false;
  }
  const hasNewHeading =
    quartersPerMinute !== undefined || measure.timeSig !== previousMeasure.timeSig;
  return Boolean(jump || hasFinalBarline || (repeatCount && hasNewHeading));
}

/** An ending that never stops covers only its first measure, so that no music is skipped. */
function addRepeatMarks(
  measures: readonly SourceMeasure[],
): (RepeatMarks & { measure: SourceMeasure })[] {
  const endingsByMeasure = measures.map(({ directions }) => directions.endingNumbers);
  let endingStartIndex: number | null = null;
  measures.forEach(({ directions }, index) => {
    if (directions.endingNumbers) {
      endingStartIndex = index;
    }
    if (endingStartIndex !== null && directions.hasEndingStop) {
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
