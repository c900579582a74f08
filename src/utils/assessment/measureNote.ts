import { clampValue, computeMedian } from '../math/statistics';
import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import {
  isPitched,
  MIN_FRAME_COUNT,
  MIN_ONSET_INTERVAL_SEC,
  type NoteContext,
  type NoteFrame,
  sliceByTime,
} from './noteContext';
import { MAX_SLIDE_CENTS, P } from './noteOnset';
import { findNoteSegment, type NoteSegment } from './noteSegment';
import { computeCentreCents } from './sustainedPitch';
import { isSameNote } from './targetPitch';

/** A shorter note often leaves too few frames that hold nothing of its neighbours. */
export const MIN_MEASURABLE_DURATION_SEC = 0.2;

/** A note needs confident frames over this share of its length, up to the following duration. */
const MIN_COVERAGE = { legato: 0.25, staccato: 0.1 };
const SUFFICIENT_DURATION_SEC = 0.25;
/** Share of the confident frames that must agree on the pitch. */
const MIN_AGREEMENT = 0.7;
/** Naming another note takes more frames than a click or a knock can fill. */
const MIN_OTHER_NOTE_FRAME_COUNT = 6;
/** A sound has died away when it ends this far below its start and is still falling. */
const MIN_DECAY_DB = P('DD', 6);
const MIN_CONTINUED_DECAY_DB = P('CD', 3);

export type NoteMeasurement =
  | { kind: 'unsure' }
  | { kind: 'missed' }
  | { kind: 'played'; cents: number; frameCents: number[]; onsetSec: number | null };

const UNSURE: NoteMeasurement = { kind: 'unsure' };

/** Measures one note. Whatever the evidence does not establish is unsure. */
export function measureNote(context: NoteContext): NoteMeasurement {
  const segment = findNoteSegment(context);
  if (segment === null) {
    return UNSURE;
  }
  const frameCents = segment.pitchedFrames
    .map(({ cents }) => cents)
    .filter((cents) => Math.abs(cents - segment.playedCents) < MAX_SLIDE_CENTS);
  if (frameCents.length < getRequiredFrameCount(context, segment) || isDecayOfEarlierNote(context, segment)) {
    return UNSURE;
  }

  const cents = computeCentreCents(frameCents);
  if (!isSameNote(cents, 0)) {
    if (!isClearlyOtherNote(context, segment)) return UNSURE;
    if (!segment.hasNewSound) return { kind: 'missed' };
  }
  return { kind: 'played', cents, frameCents, onsetSec: segment.onsetSec };
}

function getRequiredFrameCount({ note }: NoteContext, segment: NoteSegment): number {
  const coverage = note.isStaccato ? MIN_COVERAGE.staccato : MIN_COVERAGE.legato;
  const durationSec = clampValue(coverage * (note.endSec - note.startSec), 0, SUFFICIENT_DURATION_SEC);
  return Math.max(MIN_FRAME_COUNT, Math.floor(durationSec / FRAME_HOP_SEC), MIN_AGREEMENT * segment.pitchedFrames.length);
}

/** Detects a release, a ringing string or reverberation in the time of a note that was left out. */
function isDecayOfEarlierNote(context: NoteContext, segment: NoteSegment): boolean {
  const { frames, onsetSec, hasNewSound } = segment;
  if (hasNewSound) {
    return false;
  }
  const startSec = Math.min(onsetSec ?? Infinity, context.note.startSec);
  const earlierFrames = sliceByTime(context.frames, startSec - MIN_ONSET_INTERVAL_SEC, frames[1].timeSec);
  const thirdCount = Math.floor(frames.length / 3);
  const lastFrames = frames.slice(-thirdCount);
  const endLevelDbfs = computeMedian(listLevels(lastFrames));
  const middleLevelDbfs = computeMedian(listLevels(frames));
  return (
    endLevelDbfs < Math.max(...listLevels(earlierFrames)) - MIN_DECAY_DB &&
    (endLevelDbfs < middleLevelDbfs - MIN_CONTINUED_DECAY_DB || lastFrames.filter(isPitched).length < thirdCount / 2)
  );
}

/** Readings an octave or more away may be the written note mixed with a ringing string. */
function isClearlyOtherNote({ note }: NoteContext, segment: NoteSegment): boolean {
  const frameCount = sliceByTime(segment.pitchedFrames, note.startSec, note.endSec).length;
  const ambiguousCount = segment.frames.filter(({ isAmbiguous }) => isAmbiguous).length;
  return frameCount >= MIN_OTHER_NOTE_FRAME_COUNT && ambiguousCount <= (1 - MIN_AGREEMENT) * frameCount &&
   (segment.onsetSec ?? 0) < (note.startSec + note.endSec) / 2;
}

function listLevels(frames: readonly NoteFrame[]): number[] {
  return frames.map(({ levelDbfs }) => levelDbfs);
}
