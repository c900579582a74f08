import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import { MIN_FRAME_COUNT, type NoteContext, sliceByTime } from './noteContext';
import { isDecayOfEarlierNote } from './noteDecay';
import { MAX_SLIDE_CENTS } from './noteOnset';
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
    if (!segment.onset?.hasNewSound) return { kind: 'missed' };
  }
  return { kind: 'played', cents, frameCents, onsetSec: segment.onset?.timeSec ?? null };
}

function getRequiredFrameCount({ note }: NoteContext, segment: NoteSegment): number {
  const coverage = note.isStaccato ? MIN_COVERAGE.staccato : MIN_COVERAGE.legato;
  const durationSec = Math.min(coverage * (note.endSec - note.startSec), SUFFICIENT_DURATION_SEC);
  return Math.max(MIN_FRAME_COUNT, Math.floor(durationSec / FRAME_HOP_SEC), MIN_AGREEMENT * segment.pitchedFrames.length);
}

/** Calling a note wrong takes more evidence than accepting the written one. */
function isClearlyOtherNote({ note }: NoteContext, segment: NoteSegment): boolean {
  const frameCount = sliceByTime(segment.pitchedFrames, note.startSec, note.endSec).length;
  // Such frames may be the written note mixed with a ringing string.
  const ambiguousCount = segment.frames.filter(({ isAmbiguous }) => isAmbiguous).length;
  const mayBeNextNote = (segment.onset?.timeSec ?? note.startSec) > (note.startSec + note.endSec) / 2;
  return (
    frameCount >= MIN_OTHER_NOTE_FRAME_COUNT &&
    ambiguousCount <= (1 - MIN_AGREEMENT) * frameCount &&
    !mayBeNextNote
  );
}
