import { findMinimum } from '../math/findMinimum';
import { groupAdjacent } from '../math/groupAdjacent';
import { computeMedian } from '../math/statistics';
import { flattenVibrato } from './flattenVibrato';
import { segmentContour } from './segmentContour';
import type { ContourPoint, SungNote, Syllable } from './types';

type Segment = readonly ContourPoint[];

/** About 90 ms. A shorter sound is a click, a knock or part of a slide. */
const MIN_NOTE_FRAME_COUNT = 4;
/** Under 6 semitones a second. A slide is steeper than this between every two frames. */
const MAX_HELD_STEP_SEMITONES = 0.13;
/** Singers narrow a semitone, but a smaller change is one note that wavers. */
const MIN_INTERVAL_SEMITONES = 0.65;

/** A scoop rests briefly after the attack, a little below a clearly longer note. */
const MAX_SCOOP_FRAME_COUNT = 4;
const MAX_SCOOP_SEMITONES = 3.5;
const MIN_NOTE_TO_SCOOP_RATIO = 1.5;

/** Returns the pitches that a syllable holds. Scoops and slides join the notes beside them. */
export function splitNotes({ onsetSec, offsetSec, points }: Syllable): SungNote[] {
  const contour = flattenVibrato(points);
  const segments = removeScoop(mergeUnisons(selectHeldSegments(segmentContour(contour))));
  const changeTimesSec = segments
    .slice(1)
    .map((segment, index) => getChangeTimeSec(segments[index], segment));
  const boundariesSec = [onsetSec, ...changeTimesSec, offsetSec];
  return segments.map((segment, index) => ({
    onsetSec: boundariesSec[index],
    offsetSec: boundariesSec[index + 1],
    pitch: computePitch(segment),
    levelDbfs: computeMedian(segment.map((point) => point.levelDbfs)),
    purity: computeMedian(segment.map((point) => point.purity)),
  }));
}

/** A syllable that never settles is still one note, at the pitch where it stays longest. */
function selectHeldSegments(segments: readonly Segment[]): Segment[] {
  const candidates = segments.filter((segment) => segment.length >= MIN_NOTE_FRAME_COUNT);
  const heldSegments = candidates.filter(isHeld);
  return heldSegments.length === 0 && candidates.length > 0
    ? [findMinimum(candidates, (segment) => -segment.length)]
    : heldSegments;
}

function isHeld(segment: Segment): boolean {
  return segment
    .slice(1)
    .some(({ pitch }, index) => Math.abs(pitch - segment[index].pitch) <= MAX_HELD_STEP_SEMITONES);
}

function mergeUnisons(segments: readonly Segment[]): Segment[] {
  return groupAdjacent(
    segments,
    (previous, next) => Math.abs(computeInterval(previous, next)) < MIN_INTERVAL_SEMITONES,
  ).map((group) => group.flat());
}

function removeScoop(segments: readonly Segment[]): readonly Segment[] {
  return segments.length > 1 && isScoop(segments[0], segments[1]) ? segments.slice(1) : segments;
}

function isScoop(segment: Segment, next: Segment): boolean {
  const riseSemitones = computeInterval(segment, next);
  return (
    segment.length <= MAX_SCOOP_FRAME_COUNT &&
    next.length >= MIN_NOTE_TO_SCOOP_RATIO * segment.length &&
    riseSemitones > 0 &&
    riseSemitones <= MAX_SCOOP_SEMITONES
  );
}

function computeInterval(previous: Segment, next: Segment): number {
  return computePitch(next) - computePitch(previous);
}

function computePitch(segment: Segment): number {
  return computeMedian(segment.map((point) => point.pitch));
}

function getChangeTimeSec(previous: Segment, next: Segment): number {
  return (previous[previous.length - 1].timeSec + next[0].timeSec) / 2;
}
