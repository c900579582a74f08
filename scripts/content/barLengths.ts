import { computeSum } from '@/utils/math/statistics';
import { getBarDurationBeats } from '@/utils/music/bars';

import { createBarError, TICKS_PER_QUARTER, type WrittenBar } from './abcTypes';

type BarContent = Pick<WrittenBar, 'events' | 'timeSig'>;

function countWrittenTicks(bar: BarContent): number {
  return computeSum(bar.events.map((event) => event.durationTicks));
}

/** Returns the length of `firstBar` if it is incomplete, otherwise 0. */
export function countPickupTicks(firstBar: BarContent): number {
  const writtenTicks = countWrittenTicks(firstBar);
  return writtenTicks < countMeterTicks(firstBar) ? writtenTicks : 0;
}

/** Both parts of a bar that a repeat sign splits have the same number. */
export function computeBarNumber(bar: BarContent, previousBar: WrittenBar | undefined): number {
  if (!previousBar) return countPickupTicks(bar) > 0 ? 0 : 1;
  return previousBar.number + (isSplitBar(previousBar, bar) ? 0 : 1);
}

/** Checks every bar of `playedBars` between a pickup and the last bar; abcjs checks none. */
export function assertInnerBarLengths(playedBars: readonly WrittenBar[]): void {
  const firstIndex = countPickupTicks(playedBars[0]) > 0 ? 1 : 0;
  for (let index = firstIndex; index < playedBars.length; index += 1) {
    const bar = playedBars[index];
    const nextBar = playedBars[index + 1];
    const excessTicks = countWrittenTicks(bar) - countMeterTicks(bar);
    if (nextBar && isSplitBar(bar, nextBar)) {
      index += 1;
    } else if (excessTicks > 0 || (excessTicks < 0 && nextBar)) {
      throw createLengthError(bar);
    }
  }
}

/** The last bar must complete a pickup, which tells a pickup from a first bar that is too short. */
export function assertOuterBarLengths(playedBars: readonly WrittenBar[]): void {
  const firstBar = playedBars[0];
  const lastBar = playedBars[playedBars.length - 1];
  const missingTicks = countMeterTicks(lastBar) - countWrittenTicks(lastBar);
  if (missingTicks === countPickupTicks(firstBar)) return;
  if (missingTicks !== 0) throw createLengthError(lastBar, ' less any pickup');
  throw createLengthError({ ...firstBar, number: 1 }, ', or a last bar that completes this pickup');
}

function countMeterTicks(bar: BarContent): number {
  return getBarDurationBeats(bar.timeSig) * TICKS_PER_QUARTER;
}

function isSplitBar(firstPart: WrittenBar, secondPart: BarContent): boolean {
  const writtenTicks = countWrittenTicks(firstPart) + countWrittenTicks(secondPart);
  return firstPart.endsSection && writtenTicks === countMeterTicks(firstPart);
}

function createLengthError(bar: WrittenBar, qualifier = ''): Error {
  const writtenBeats = countWrittenTicks(bar) / TICKS_PER_QUARTER;
  const expected = `${getBarDurationBeats(bar.timeSig)} in ${bar.timeSig}${qualifier}`;
  return createBarError(
    bar.number,
    `length is ${writtenBeats} quarter notes, expected ${expected}`,
  );
}
