import { groupAdjacent } from '../math/groupAdjacent';

/** The signs on one written bar that determine the playing order. */
export interface RepeatMarks {
  startsRepeat?: boolean;
  /** Set on the bar that closes a repeat: the total number of passes, usually 2. */
  repeatCount?: number;
  /** Set on every bar under a volta bracket: the passes that play it. */
  endings?: readonly number[];
  /** Target of a dal segno. */
  isSegno?: boolean;
  /** After a jump, this bar leads to the coda, which is written after the jump. */
  isToCoda?: boolean;
  /** After a jump, the replay ends with this bar. */
  isFine?: boolean;
  /** Taken once, after this bar. */
  jump?: 'daCapo' | 'dalSegno';
}

/** Returns `bars` in playing order. After a jump, repeats are omitted and last endings taken. */
export function expandRepeats<MarkedBar extends RepeatMarks>(
  bars: readonly MarkedBar[],
): MarkedBar[] {
  const repeatedBars = splitRepeatSections(bars).flatMap(expandSection);
  const jumpIndex = repeatedBars.map((bar) => bar.jump !== undefined).lastIndexOf(true);
  if (jumpIndex === -1) return repeatedBars;
  return [
    ...repeatedBars.slice(0, jumpIndex + 1),
    ...listReplayedBars(bars, repeatedBars[jumpIndex]),
    ...repeatedBars.slice(jumpIndex + 1),
  ];
}

/** A section is a repeated passage with its endings, or an unrepeated passage. */
function splitRepeatSections<MarkedBar extends RepeatMarks>(
  bars: readonly MarkedBar[],
): MarkedBar[][] {
  return groupAdjacent(bars, (previousBar, bar) => !startsSection(bar, previousBar));
}

function startsSection(bar: RepeatMarks, previousBar: RepeatMarks): boolean {
  if (bar.startsRepeat) return true;
  const followsRepeat = previousBar.repeatCount !== undefined || previousBar.endings !== undefined;
  return followsRepeat && bar.endings === undefined;
}

function countPasses(section: readonly RepeatMarks[]): number {
  if (section.every((bar) => bar.repeatCount === undefined)) return 1;
  return section.reduce(
    (passCount, bar) => Math.max(passCount, bar.repeatCount ?? 1, ...(bar.endings ?? [])),
    1,
  );
}

function listPassBars<MarkedBar extends RepeatMarks>(
  section: readonly MarkedBar[],
  pass: number,
): MarkedBar[] {
  return section.filter((bar) => bar.endings?.includes(pass) ?? true);
}

function expandSection<MarkedBar extends RepeatMarks>(section: readonly MarkedBar[]): MarkedBar[] {
  const passCount = countPasses(section);
  if (passCount === 1) return [...section];
  return Array.from({ length: passCount }, (_, index) => listPassBars(section, index + 1)).flat();
}

function listLastPassBars<MarkedBar extends RepeatMarks>(
  section: readonly MarkedBar[],
): MarkedBar[] {
  const passCount = countPasses(section);
  return passCount === 1 ? [...section] : listPassBars(section, passCount);
}

/** A dal segno with no segno before it replays nothing. */
function listReplayedBars<MarkedBar extends RepeatMarks>(
  bars: readonly MarkedBar[],
  jumpBar: MarkedBar,
): MarkedBar[] {
  const earlierBars = bars.slice(0, bars.indexOf(jumpBar) + 1);
  const unrepeatedBars = splitRepeatSections(earlierBars).flatMap(listLastPassBars);
  const startIndex = jumpBar.jump === 'daCapo' ? 0 : unrepeatedBars.findIndex((bar) => bar.isSegno);
  if (startIndex === -1) return [];
  const replayedBars = unrepeatedBars.slice(startIndex);
  const exitIndex = replayedBars.findIndex((bar) => bar.isFine || bar.isToCoda);
  return exitIndex === -1 ? replayedBars : replayedBars.slice(0, exitIndex + 1);
}
