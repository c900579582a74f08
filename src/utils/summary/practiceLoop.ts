import type { SessionNoteResult } from '../assessment/types';
import { MIN_TEMPO_BPM } from '../music/limits';

const MAX_LOOP_BAR_COUNT = 8;
const SLOWER_TEMPO_RATIO = 0.75;

export interface PracticeLoop {
  fromBar: number;
  toBar: number;
  tempo: number;
}

/** Returns a slower loop over the bars of `results`, or over the eight bars that hold the most. */
export function selectPracticeLoop(
  results: readonly SessionNoteResult[],
  tempoBpm: number,
): PracticeLoop {
  const barNumbers = results.map(({ barNumber }) => barNumber).sort((left, right) => left - right);
  let best = { firstIndex: 0, lastIndex: 0 };
  let firstIndex = 0;
  barNumbers.forEach((barNumber, lastIndex) => {
    while (barNumber - barNumbers[firstIndex] >= MAX_LOOP_BAR_COUNT) {
      firstIndex += 1;
    }
    if (lastIndex - firstIndex > best.lastIndex - best.firstIndex) {
      best = { firstIndex, lastIndex };
    }
  });
  return {
    fromBar: barNumbers[best.firstIndex],
    toBar: barNumbers[best.lastIndex],
    tempo: Math.max(MIN_TEMPO_BPM, Math.round(SLOWER_TEMPO_RATIO * tempoBpm)),
  };
}
