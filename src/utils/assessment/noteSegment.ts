import { computeMedian } from '../math/statistics';
import { FRAME_DURATION_SEC } from '../pitch/createPitchTracker';
import { findBowChange } from './bowChange';
import {
  isPitched,
  MIN_FRAME_COUNT,
  MIN_ONSET_INTERVAL_SEC,
  type NoteContext,
  type NoteFrame,
  type PitchedFrame,
  SEARCH_MARGIN_SEC,
  sliceByTime,
} from './noteContext';
import type { NoteOnset } from './onsetCues';
import {
  findPitchChangeOnset,
  findToneStartSec,
  isPitchChange,
  MAX_SLIDE_CENTS,
} from './pitchChange';
import { isSameNote } from './targetPitch';

/** A pitch must fill this share of the note's confident frames to be taken as the one played. */
const MIN_PLAYED_FRACTION = 0.2;

/** The stretch of sound that belongs to one note. */
export interface NoteSegment {
  /** Null when the sound runs on from the previous note. */
  onset: NoteOnset | null;
  /** The sustained part: every frame from the end of the attack to the end of the note. */
  frames: NoteFrame[];
  /** Those of `frames` that are at the pitch played. */
  toneFrames: PitchedFrame[];
  /** Confident frames that are at neither that pitch nor a neighbour's. */
  outlierCount: number;
}

/** Returns null when no tone can be attributed to the note. */
export function findNoteSegment(context: NoteContext): NoteSegment | null {
  const playedCents = estimatePlayedCents(context);
  if (playedCents === null) {
    return null;
  }
  const toneStartSec = findToneStartSec(context, playedCents);
  const onset =
    toneStartSec === null
      ? findOnsetInSoundingTone(context, playedCents)
      : findPitchChangeOnset(context, toneStartSec);
  const startSec = onset?.timeSec ?? context.note.startSec;
  const frames = sliceByTime(
    context.frames,
    Math.max(startSec + FRAME_DURATION_SEC / 2, toneStartSec ?? -Infinity),
    findEndSec(context, playedCents, startSec),
  );
  const pitchedFrames = excludeNeighbors(frames.filter(isPitched), context, playedCents);
  const toneFrames = pitchedFrames.filter(
    ({ cents }) => Math.abs(cents - playedCents) < MAX_SLIDE_CENTS,
  );
  return { onset, frames, toneFrames, outlierCount: pitchedFrames.length - toneFrames.length };
}

/**
 * In order of preference: a pitch in the note's time that no neighbour explains; the written pitch
 * just outside that time, for a short note that is early or late; a neighbour's pitch.
 */
function estimatePlayedCents(context: NoteContext): number | null {
  const { note, searchStartSec } = context;
  const pitchedFrames = context.frames.filter(isPitched);
  const writtenFrames = sliceByTime(pitchedFrames, note.startSec, note.endSec);
  const nearbyFrames = sliceByTime(
    pitchedFrames,
    searchStartSec,
    note.startSec + SEARCH_MARGIN_SEC,
  );
  const isRepeatedPitch =
    !isPitchChange(context.previousCents, 0) || !isPitchChange(context.nextCents, 0);
  const minFrameCount = Math.max(MIN_FRAME_COUNT, MIN_PLAYED_FRACTION * writtenFrames.length);
  const candidates = [
    excludeNeighbors(writtenFrames, context, 0),
    isRepeatedPitch ? [] : nearbyFrames.filter(({ cents }) => isSameNote(cents, 0)),
    writtenFrames,
  ];
  const frames = candidates.find((candidate) => candidate.length >= minFrameCount);
  return frames ? computeMedian(frames.map(({ cents }) => cents)) : null;
}

/** Without a new bow stroke, a pitch other than the previous note's began before the search range. */
function findOnsetInSoundingTone(context: NoteContext, playedCents: number): NoteOnset | null {
  const { note, previousCents, searchStartSec } = context;
  const earlyOnset = isPitchChange(previousCents, playedCents)
    ? { timeSec: searchStartSec, hasNewSound: false }
    : null;
  return findBowChange(context, note, searchStartSec) ?? earlyOnset;
}

/** A late note keeps its length, unless the next note repeats its pitch and so has to end it. */
function findEndSec(context: NoteContext, playedCents: number, startSec: number): number {
  const { note, next, nextCents } = context;
  const endSec = note.endSec + Math.max(0, startSec - note.startSec);
  if (!next || isPitchChange(nextCents, playedCents)) {
    return endSec;
  }
  const nextOnset = findBowChange(context, next, startSec + MIN_ONSET_INTERVAL_SEC);
  const mayBeNextNote = !nextOnset?.hasNewSound && startSec > (note.startSec + next.startSec) / 2;
  const lastFrameSec =
    Math.min(endSec, nextOnset?.timeSec ?? next.startSec) - FRAME_DURATION_SEC / 2;
  return mayBeNextNote ? startSec : lastFrameSec;
}

/** Drops the previous note's pitch, and the next note's unless `ownCents` still follows it. */
function excludeNeighbors(
  frames: PitchedFrame[],
  context: NoteContext,
  ownCents: number,
): PitchedFrame[] {
  const isNeighbor = (cents: number, neighborCents: number | null): boolean =>
    neighborCents !== null &&
    isPitchChange(neighborCents, ownCents) &&
    isSameNote(cents, neighborCents) &&
    Math.abs(cents - neighborCents) < Math.abs(cents - ownCents);
  const lastOwnIndex = frames
    .map(({ cents }) => isSameNote(cents, ownCents) && !isNeighbor(cents, context.nextCents))
    .lastIndexOf(true);
  return frames.filter(
    ({ cents }, index) =>
      !isNeighbor(cents, context.previousCents) &&
      (index < lastOwnIndex || !isNeighbor(cents, context.nextCents)),
  );
}
