import { isInCelloRange } from '../music/limits';
import { OPEN_STRING_MIDI, STRING_NAMES } from '../music/tuning';
import type { Finger, Note, StringName } from '../music/types';
import { HAND_SHAPES, HARMONIC_INTERVALS, type HandShape } from './handShapes';

/** The fields of a note that say how the left hand plays it. */
export type FingeredNote = Pick<
  Note,
  | 'midi'
  | 'string'
  | 'finger'
  | 'position'
  | 'positionOffset'
  | 'extension'
  | 'isThumb'
  | 'harmonicOffset'
>;

/** One way to play a note. */
export interface Placement {
  string: StringName;
  /** Index into `STRING_NAMES`. */
  stringIndex: number;
  /** Semitones from the open string to the stopped or touched point; 0 for an open string. */
  offset: number;
  /** 0 is the open string when `offset` is 0, and the thumb otherwise. */
  finger: Finger;
  hand: HandShape;
}

export const FINGERS: readonly Finger[] = [0, 1, 2, 3, 4];

/** Bounded, because only playable notes are cached and there are finitely many of those. */
const placementCache = new Map<string, readonly Placement[]>();

/**
 * Lists the placements that produce `note.midi` and agree with each fingering field that is set.
 * Equal fingerings return the same array, so callers can use it as a cache key.
 */
export function listPlacements(note: FingeredNote): readonly Placement[] {
  const { midi, string, finger, position, positionOffset, extension, harmonicOffset } = note;
  const cacheKey = `${midi}|${string}|${finger}|${note.isThumb}|${position}|${positionOffset}|${extension}|${harmonicOffset}`;
  const cachedPlacements = placementCache.get(cacheKey);
  if (cachedPlacements) {
    return cachedPlacements;
  }
  const placements = searchPlacements(note);
  if (placements.length > 0) {
    placementCache.set(cacheKey, placements);
  }
  return placements;
}

export function isPlayable(note: FingeredNote): boolean {
  return listPlacements(note).length > 0;
}

function searchPlacements(note: FingeredNote): Placement[] {
  if (!isInCelloRange(note.midi)) {
    return [];
  }
  const placements = (note.string ? [note.string] : STRING_NAMES)
    .flatMap((string) => listPlacementsOnString(note, string))
    .filter((placement) => matchesFinger(placement, note) && matchesHand(placement.hand, note));
  return note.position === null ? placements : filterByPosition(placements, note.position);
}

function listPlacementsOnString(note: FingeredNote, string: StringName): Placement[] {
  const interval = note.midi - OPEN_STRING_MIDI[string];
  const { harmonicOffset } = note;
  if (harmonicOffset !== undefined && HARMONIC_INTERVALS.get(harmonicOffset) !== interval) {
    return [];
  }
  const offset = harmonicOffset ?? interval;
  const stringIndex = STRING_NAMES.indexOf(string);
  const placements: Placement[] = [];
  for (const hand of HAND_SHAPES) {
    const fingerIndex = offset === 0 ? 0 : hand.fingerOffsets.indexOf(offset);
    if (fingerIndex >= 0) {
      placements.push({ string, stringIndex, offset, finger: FINGERS[fingerIndex], hand });
    }
  }
  return placements;
}

export function usesThumb(placement: Placement): boolean {
  return placement.finger === 0 && placement.offset > 0;
}

function matchesFinger(placement: Placement, note: FingeredNote): boolean {
  if (note.finger === null) {
    return !note.isThumb || usesThumb(placement);
  }
  return placement.finger === note.finger && usesThumb(placement) === Boolean(note.isThumb);
}

function matchesHand(hand: HandShape, note: FingeredNote): boolean {
  return (
    (note.positionOffset === undefined || hand.positionOffset === note.positionOffset) &&
    (note.extension === undefined || hand.extension === note.extension)
  );
}

/** A plain label such as "2nd" or "5th" also covers its lower and upper forms. */
function filterByPosition(placements: Placement[], position: string): Placement[] {
  const exactMatches = placements.filter(({ hand }) => hand.position === position);
  return exactMatches.length > 0
    ? exactMatches
    : placements.filter(({ hand }) => hand.position.endsWith(` ${position}`));
}
