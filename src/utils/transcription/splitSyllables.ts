import { groupAdjacent } from '../math/groupAdjacent';
import { convertHzToMidi } from '../music/tuning';
import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { PitchFrame } from '../pitch/types';
import { removeOctaveErrors } from './removeOctaveErrors';
import type { ContourPoint, Syllable } from './types';

/** A 40 ms break lowers a 93 ms window by about this much; the tremor of a held note by less. */
const MIN_DIP_DB = 2.2;
/** A rise this large is an attack even without a fall before it, as out of a slow decay. */
const MIN_ATTACK_DB = 4.5;
/** The level must fall and recover within this many frames. A slower change is a swell. */
const DIP_RADIUS_FRAME_COUNT = 5;
/** The tracker loses a quick slide for a few frames. A longer gap is a silence. */
const MAX_GAP_SEC = 0.15;
/** Frames this far below a syllable's peak, before or after it, are breath or reverberation. */
const MAX_EDGE_DROP_DB = 15;
/** A window is centred on an onset when it is half full, which is 3 dB below the full level. */
const ONSET_DROP_DB = 3;
/** A slower rise is a crescendo within the note. */
const MAX_ATTACK_FRAME_COUNT = 4;
/** Above mains hum, and below the lowest note of a bass. */
const MIN_VOICE_HZ = 62;

/** Splits at silences and at dips in level, which are all that separates repeated notes. */
export function splitSyllables(frames: readonly PitchFrame[], a4Hz: number): Syllable[] {
  return splitAtLevelDips(frames).flatMap((section) =>
    groupAdjacent(
      removeOctaveErrors(listContourPoints(section, a4Hz)),
      (previous, next) => next.timeSec - previous.timeSec <= MAX_GAP_SEC,
    )
      .map(trimQuietEdges)
      .map(trimAttack)
      .map((points) => ({
        onsetSec: points[0].timeSec,
        offsetSec: points[points.length - 1].timeSec + FRAME_HOP_SEC / 2,
        points,
      })),
  );
}

function splitAtLevelDips(frames: readonly PitchFrame[]): PitchFrame[][] {
  const levels = frames.map((frame) => frame.levelDbfs);
  const dipFrames = new Set(frames.filter((_, index) => isLevelDip(levels, index)));
  return groupAdjacent(frames, (_, next) => !dipFrames.has(next));
}

function isLevelDip(levels: readonly number[], index: number): boolean {
  const level = levels[index];
  const isLocalMinimum = level <= levels[index - 1] && level < levels[index + 1];
  if (!isLocalMinimum) {
    return false;
  }
  const peakBefore = Math.max(...levels.slice(Math.max(0, index - DIP_RADIUS_FRAME_COUNT), index));
  const peakAfter = Math.max(...levels.slice(index + 1, index + 1 + DIP_RADIUS_FRAME_COUNT));
  return (
    Math.min(peakBefore, peakAfter) - level >= MIN_DIP_DB || peakAfter - level >= MIN_ATTACK_DB
  );
}

function listContourPoints(frames: readonly PitchFrame[], a4Hz: number): ContourPoint[] {
  return frames.flatMap(({ timeSec, hz, levelDbfs, purity }) =>
    hz === null || hz < MIN_VOICE_HZ
      ? []
      : { timeSec, pitch: convertHzToMidi(hz, a4Hz), levelDbfs, purity },
  );
}

function trimQuietEdges(points: ContourPoint[]): ContourPoint[] {
  const peakDbfs = findPeakDbfs(points);
  const isLoud = points.map((point) => point.levelDbfs >= peakDbfs - MAX_EDGE_DROP_DB);
  return points.slice(isLoud.indexOf(true), isLoud.lastIndexOf(true) + 1);
}

function trimAttack(points: ContourPoint[]): ContourPoint[] {
  const onsetDbfs = findPeakDbfs(points.slice(0, MAX_ATTACK_FRAME_COUNT + 1)) - ONSET_DROP_DB;
  return points.slice(points.findIndex((point) => point.levelDbfs >= onsetDbfs));
}

function findPeakDbfs(points: readonly ContourPoint[]): number {
  return points.reduce((peakDbfs, point) => Math.max(peakDbfs, point.levelDbfs), -Infinity);
}
