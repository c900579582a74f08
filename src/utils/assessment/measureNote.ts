import { computeMedian } from '../math/statistics';
import { FRAME_DURATION_SEC, FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import { MIN_FRAME_COUNT, type NoteContext, sliceByTime } from './noteContext';
import { isDecayOfEarlierNote } from './noteDecay';
import { findNoteSegment, type NoteSegment } from './noteSegment';
import { computeCenterCents } from './sustainedPitch';
import { isSameNote } from './targetPitch';

/** A shorter note often leaves too few frames that hold nothing of its neighbours. */
export const MIN_RELIABLE_DURATION_SEC = 0.2;
/** A shorter note leaves at most one such frame, and is always unsure. */
const MIN_MEASURABLE_DURATION_SEC = FRAME_DURATION_SEC + FRAME_HOP_SEC;

/** A note needs confident frames over this share of its length, up to the following duration. */
const MIN_COVERAGE = { legato: 0.25, staccato: 0.1 };
const SUFFICIENT_DURATION_SEC = 0.25;
/** Frames that may contradict the pitch, for each frame that supports it. */
const MAX_OUTLIER_RATIO = 0.4;
/** Naming another note takes more frames than a click or a knock can fill. */
const MIN_OTHER_NOTE_FRAME_COUNT = 6;
/** A lone note is near 1, and two strings of similar level are near 0.7. */
const MIN_OTHER_NOTE_PURITY = 0.85;

export type NoteMeasurement =
  | { kind: 'unsure' }
  | { kind: 'missed' }
  | { kind: 'played'; cents: number; frameCents: number[]; onsetSec: number | null };

const UNSURE: NoteMeasurement = { kind: 'unsure' };

/** Measures one note. Whatever the evidence does not establish is unsure. */
export function measureNote(context: NoteContext): NoteMeasurement {
  const segment = findNoteSegment(context);
  if (!segment || !hasEnoughFrames(context, segment) || isDecayOfEarlierNote(context, segment)) {
    return UNSURE;
  }
  const frameCents = segment.toneFrames.map((frame) => frame.cents);
  const cents = computeCenterCents(frameCents);
  if (!isSameNote(cents, 0)) {
    if (!isClearlyOtherNote(context, segment)) return UNSURE;
    if (!segment.onset?.hasNewSound) return { kind: 'missed' };
  }
  const onsetSec = segment.onset && !segment.onset.isMasked ? segment.onset.timeSec : null;
  return { kind: 'played', cents, frameCents, onsetSec };
}

function hasEnoughFrames(
  { note }: NoteContext,
  { toneFrames, outlierCount }: NoteSegment,
): boolean {
  const coverage = note.isStaccato ? MIN_COVERAGE.staccato : MIN_COVERAGE.legato;
  const durationSec = note.endSec - note.startSec;
  const requiredSec = Math.min(coverage * durationSec, SUFFICIENT_DURATION_SEC);
  return (
    durationSec >= MIN_MEASURABLE_DURATION_SEC &&
    toneFrames.length >= Math.max(MIN_FRAME_COUNT, Math.floor(requiredSec / FRAME_HOP_SEC)) &&
    outlierCount <= MAX_OUTLIER_RATIO * toneFrames.length
  );
}

/**
 * Calling a note wrong takes more evidence than accepting the written one. Ambiguous or impure
 * frames may hold the written note, mixed with a string that is still ringing.
 */
function isClearlyOtherNote({ note }: NoteContext, segment: NoteSegment): boolean {
  const frames = sliceByTime(segment.toneFrames, note.startSec, note.endSec);
  const ambiguousCount = segment.frames.filter(({ isAmbiguous }) => isAmbiguous).length;
  const mayBeNextNote =
    (segment.onset?.timeSec ?? note.startSec) > (note.startSec + note.endSec) / 2;
  return (
    frames.length >= MIN_OTHER_NOTE_FRAME_COUNT &&
    ambiguousCount <= MAX_OUTLIER_RATIO * frames.length &&
    computeMedian(frames.map(({ purity }) => purity)) >= MIN_OTHER_NOTE_PURITY &&
    !mayBeNextNote
  );
}
