import { groupAdjacent } from '../math/groupAdjacent';
import type { ContourPoint } from './types';

/** An octave, less the movement of a voice between two frames. */
const MIN_JUMP_SEMITONES = 10;
/** A sung leap is held for longer than this (about 160 ms); a creak or a tracker error is not. */
const MAX_ERROR_FRAME_COUNT = 7;

/** Drops each short run of `points` that jumps an octave or more from a longer run beside it. */
export function removeOctaveErrors(points: readonly ContourPoint[]): ContourPoint[] {
  const runs = groupAdjacent(
    points,
    (previous, next) => Math.abs(next.pitch - previous.pitch) < MIN_JUMP_SEMITONES,
  );
  return runs
    .filter((run, index) => {
      const neighborLength = Math.max(runs[index - 1]?.length ?? 0, runs[index + 1]?.length ?? 0);
      return run.length > MAX_ERROR_FRAME_COUNT || run.length >= neighborLength;
    })
    .flat();
}
