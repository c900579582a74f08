import type { Score } from '@/utils/music/types';
import { createBarWriter } from '@/utils/notation/writing/createBarWriter';

/** Returns the written events of every bar. */
export function writeBars(score: Score) {
  const writeNextBar = createBarWriter(score);
  const bars = [];
  for (let bar = writeNextBar(); bar !== null; bar = writeNextBar()) {
    bars.push(bar.events);
  }
  return bars;
}
