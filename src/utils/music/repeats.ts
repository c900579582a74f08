/** The signs on one written bar that determine the playing order. */
export interface RepeatMarks {
  startsRepeat?: boolean;
  /** Set on the bar that closes a repeat: the total number of passes, usually 2. */
  repeatCount?: number;
  /** Set on every bar under a volta bracket: the passes that play it. */
  endings?: readonly number[];
  /** Target of a dal segno. */
  isSegno?: boolean;
  /** First bar of the coda. */
  isCoda?: boolean;
  /** After a jump, the coda follows this bar. */
  isToCoda?: boolean;
  /** After a jump, the piece ends with this bar. */
  isFine?: boolean;
  /** Taken once, after this bar. */
  jump?: 'daCapo' | 'dalSegno';
}

/** Returns `bars` in playing order. After a jump, repeats are omitted and last endings taken. */
export function expandRepeats<T extends RepeatMarks>(bars: readonly T[]): T[] {
  const repeatedBars = splitRepeatSections(bars).flatMap(expandSection);
  const jumpIndex = repeatedBars.map((bar) => bar.jump !== undefined).lastIndexOf(true);
  if (jumpIndex === -1) return repeatedBars;
  return [
    ...repeatedBars.slice(0, jumpIndex + 1),
    ...listBarsAfterJump(bars, repeatedBars[jumpIndex]),
  ];
}

/** A section is a repeated passage with its endings, or an unrepeated passage. */
function splitRepeatSections<T extends RepeatMarks>(bars: readonly T[]): T[][] {
  const sections: T[][] = [];
  bars.forEach((bar, index) => {
    if (index === 0 || startsSection(bar, bars[index - 1])) sections.push([]);
    sections[sections.length - 1].push(bar);
  });
  return sections;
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

function listPassBars<T extends RepeatMarks>(section: readonly T[], pass: number): T[] {
  return section.filter((bar) => bar.endings?.includes(pass) ?? true);
}

function expandSection<T extends RepeatMarks>(section: readonly T[]): T[] {
  const passCount = countPasses(section);
  if (passCount === 1) return [...section];
  return Array.from({ length: passCount }, (_, index) => listPassBars(section, index + 1)).flat();
}

function listLastPassBars<T extends RepeatMarks>(section: readonly T[]): T[] {
  const passCount = countPasses(section);
  return passCount === 1 ? [...section] : listPassBars(section, passCount);
}

function listBarsAfterJump<T extends RepeatMarks>(bars: readonly T[], jumpBar: T): T[] {
  const unrepeatedBars = splitRepeatSections(bars).flatMap(listLastPassBars);
  const segnoIndex = unrepeatedBars.findIndex((bar) => bar.isSegno);
  const replayedBars = unrepeatedBars.slice(
    jumpBar.jump === 'dalSegno' ? Math.max(segnoIndex, 0) : 0,
  );

  const exitIndex = replayedBars.findIndex((bar) => bar.isFine || bar.isToCoda);
  if (exitIndex === -1) return replayedBars;
  const codaIndex = bars.findIndex((bar) => bar.isCoda);
  const codaBars =
    replayedBars[exitIndex].isToCoda && codaIndex !== -1 ? bars.slice(codaIndex) : [];
  return [
    ...replayedBars.slice(0, exitIndex + 1),
    ...splitRepeatSections(codaBars).flatMap(expandSection),
  ];
}
