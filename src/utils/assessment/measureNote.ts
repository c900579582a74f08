import { clampValue, computeMedian } from '../math/statistics';
import { FRAME_DURATION_SEC, FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import {
  isPitched,
  type NoteContext,
  type NoteFrame,
  type PitchedFrame,
  sliceByTime,
} from './noteContext';
import { findAttackSec, findToneOnsetSec, findToneStartSec, isPitchChange } from './noteOnset';
import { computeCentreCents } from './sustainedPitch';
import { isSameNote } from './targetPitch';

const MIN_FRAME_COUNT = 3;

/** A shorter note often leaves too few frames that hold nothing of its neighbours. */
export const MIN_MEASURABLE_DURATION_SEC = 0.2;

export type NoteMeasurement =
  | { kind: 'unsure' }
  | { kind: 'missed' }
  | { kind: 'played'; cents: number; frameCents: number[]; onsetSec: number | null };

const UNSURE: NoteMeasurement = { kind: 'unsure' };

export function measureNote(context: NoteContext): NoteMeasurement {
  const { note, nextCents, nextStartSec } = context;
  const playedCents = estimatePlayedCents(context);
  if (playedCents === null) return UNSURE;
  const toneStartSec = findToneStartSec(context, playedCents);
  const onsetSec =
    toneStartSec === null
      ? findAttackSec(context.onsets, note.startSec)
      : findToneOnsetSec(context, toneStartSec);
  const startSec = onsetSec ?? note.startSec;
  const writtenEndSec = note.endSec + Math.max(0, startSec - note.startSec);
  const endSec = isPitchChange(nextCents, playedCents)
    ? writtenEndSec
    : Math.min(writtenEndSec, findAttackSec(context.onsets, nextStartSec) ?? nextStartSec);
  const span = sliceByTime(
    context.frames,
    Math.max(toneStartSec ?? 0, startSec + FRAME_DURATION_SEC / 2),
    endSec,
  );
  const frames = excludeNeighbours(span.filter(isPitched), context, playedCents);
  const requiredCount = clampValue(
    (0.3 * (note.endSec - note.startSec)) / FRAME_HOP_SEC,
    MIN_FRAME_COUNT,
    note.isStaccato ? 4 : 8,
  );
  if (frames.length < requiredCount) return UNSURE;
  const frameCents = frames
    .map(({ cents }) => cents)
    .filter((cents) => Math.abs(cents - playedCents) < 150);
  if (frameCents.length < 0.7 * frames.length) return UNSURE;
  const cents = computeCentreCents(frameCents);
  const levels = (list: NoteFrame[]): number[] => list.map(({ levelDbfs }) => levelDbfs);
  const before = Math.max(...levels(sliceByTime(context.frames, startSec - 0.08, startSec)));
  const endLevel = computeMedian(levels(span.slice(-Math.ceil(span.length / 3))));
  if (endLevel < before - 12) {
    if (onsetSec === null) return UNSURE;
    if (Math.max(...levels(sliceByTime(span, onsetSec + 0.12, Infinity))) < before - 5)
      return UNSURE;
  }
  if (!isSameNote(cents, 0)) {
    if (frames.length < 6 || span.filter((frame) => frame.isAmbiguous).length > 0.2 * frames.length)
      return UNSURE;
    if (onsetSec === null) return { kind: 'missed' };
  }
  return { kind: 'played', cents, frameCents, onsetSec };
}

function estimatePlayedCents(context: NoteContext): number | null {
  const { note, searchStartSec } = context;
  const written = sliceByTime(context.frames, note.startSec, note.endSec).filter(isPitched);
  const nearby = sliceByTime(context.frames, searchStartSec, note.startSec + 0.35).filter(
    isPitched,
  );
  const frames = [
    excludeNeighbours(written, context, 0),
    nearby.filter(({ cents }) => isSameNote(cents, 0)),
    written,
  ].find(({ length }) => length >= Math.max(MIN_FRAME_COUNT, 0.2 * written.length));
  return frames ? computeMedian(frames.map(({ cents }) => cents)) : null;
}

function excludeNeighbours(
  frames: PitchedFrame[],
  context: NoteContext,
  ownCents: number,
): PitchedFrame[] {
  const neighbours = [context.previousCents, context.nextCents].filter(
    (cents): cents is number => cents !== null && isPitchChange(cents, ownCents),
  );
  return frames.filter(({ cents }) =>
    neighbours.every(
      (other) => !isSameNote(cents, other) || Math.abs(cents - ownCents) < Math.abs(cents - other),
    ),
  );
}
