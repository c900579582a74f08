/** The cost model of `assignFingering`. Costs have no unit; a short shift costs about 3. */
import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { isSlurredFromPrevious } from '../music/score';
import type { Note, StringName } from '../music/types';
import { FIRST_POSITION_OFFSET, type HandShape } from './handShapes';
import { usesThumb, type Placement } from './placements';

/** Per note, indexed by `positionOffset - 1`. The neck's heel makes 4th the easiest to find. */
const POSITION_COSTS = [0.8, 0, 0.5, 0.55, 0.5, 0.8, 0.5, 1.3, 1.3, 1.4, 1.5, 1.4];
/** The thumb is most secure on the harmonic at the middle of the string. */
const BASIC_THUMB_OFFSET = 12;
const BASIC_THUMB_POSITION_COST = 1.8;
const HIGH_THUMB_POSITION_COST = 2.3;
const LOW_THUMB_POSITION_COST = 5;
const THUMB_NOTE_COST = 0.3;
const EXTENSION_COST = 0.35;
const UPPER_FOURTH_FINGER_COST = 4;
/** Above first position, lower strings sound duller and are harder to reach past the shoulder. */
const NECK_STRING_COSTS: Record<StringName, number> = { A: 0, D: 0.3, G: 0.8, C: 0.9 };
const UPPER_STRING_COSTS: Record<StringName, number> = { A: 0, D: 0.6, G: 2, C: 3 };

const SHIFT_COST = 2.4;
const SHIFT_COST_PER_SEMITONE = 0.18;
/** The hand travels closed, so this applies to each end of a shift that is extended. */
const EXTENDED_SHIFT_COST = 0.5;
/** Applies instead where the extension only replaces one finger by its neighbour. */
const REDUNDANT_EXTENSION_COST = 2;
/** Added to a shift that directly follows another, which leaves the hand no time to arrive. */
const CONSECUTIVE_SHIFT_COST = 1.5;
/** Two different notes in a row with one finger, indexed by finger; the first slides best. */
const SAME_FINGER_COSTS = [1.5, 0.6, 1.4, 1.6, 2];
/** The hand moves one way while the melody moves the other on the same string. */
const CONTRARY_SHIFT_COST = 1;
/** A position is found with the first finger, so an upward shift is safest when it leads. */
const UNGUIDED_SHIFT_COST = 0.6;
const RESHAPE_COST = 0.2;
/** The hand opens or closes while neither finger can stay on the string as a pivot. */
const UNANCHORED_RESHAPE_COST = 2.8;
const CROSSING_COST_PER_STRING = 0.15;

/** Factors on the cost of moving the hand, by the time that the music leaves for it. */
const FREE_HAND_FACTOR = 0.6;
const LONG_NOTE_FACTOR = 0.85;
const SHORT_OR_SLURRED_FACTOR = 1.2;
const LONG_NOTE_BEATS = 1.5;
const SHORT_NOTE_BEATS = 0.5;

/** Returns the cost of playing one note with `placement`, whatever its neighbours are. */
export function getPlacementCost(placement: Placement): number {
  const { hand, finger, string } = placement;
  if (hand.region === 'neck') {
    return (
      getPositionCost(hand) +
      (hand.positionOffset > FIRST_POSITION_OFFSET ? NECK_STRING_COSTS[string] : 0) +
      (hand.extension ? EXTENSION_COST : 0)
    );
  }
  return (
    getPositionCost(hand) +
    UPPER_STRING_COSTS[string] +
    (finger === 4 ? UPPER_FOURTH_FINGER_COST : 0) +
    (usesThumb(placement) ? THUMB_NOTE_COST : 0)
  );
}

function getPositionCost(hand: HandShape): number {
  const thumbOffset = hand.fingerOffsets[0];
  if (thumbOffset === null) {
    return POSITION_COSTS[hand.positionOffset - 1];
  }
  if (thumbOffset === BASIC_THUMB_OFFSET) {
    return BASIC_THUMB_POSITION_COST;
  }
  return thumbOffset > BASIC_THUMB_OFFSET ? HIGH_THUMB_POSITION_COST : LOW_THUMB_POSITION_COST;
}

/** Returns the factor on the cost of a hand movement between two consecutive notes. */
export function getMovementFactor(previousNote: Note, note: Note): number {
  if (note.startBeat > getEndBeat(previousNote) + BEAT_EPSILON) {
    return FREE_HAND_FACTOR;
  }
  if (isSlurredFromPrevious(note) || previousNote.durationBeats < SHORT_NOTE_BEATS) {
    return SHORT_OR_SLURRED_FACTOR;
  }
  return previousNote.durationBeats >= LONG_NOTE_BEATS ? LONG_NOTE_FACTOR : 1;
}

/**
 * Returns the cost, never negative, of playing `to` directly after `from`.
 * `followsShift` says that the hand reached `from` by a shift.
 */
export function getTransitionCost(
  from: Placement,
  to: Placement,
  movementFactor: number,
  followsShift: boolean,
): number {
  const crossingCost = CROSSING_COST_PER_STRING * Math.abs(to.stringIndex - from.stringIndex);
  if (from.hand === to.hand) {
    return crossingCost;
  }
  const movementCost = isShift(from.hand, to.hand)
    ? getShiftCost(from, to) + (followsShift ? CONSECUTIVE_SHIFT_COST : 0)
    : getReshapeCost(from, to);
  if (from.offset === 0) {
    return crossingCost + FREE_HAND_FACTOR * movementCost;
  }
  const isSlide = from.finger === to.finger && from.offset !== to.offset;
  const slideCost = isSlide ? SAME_FINGER_COSTS[to.finger] : 0;
  return crossingCost + movementFactor * (movementCost + slideCost);
}

export function isShift(from: HandShape, to: HandShape): boolean {
  return from.positionOffset !== to.positionOffset || from.region !== to.region;
}

function getShiftCost(from: Placement, to: Placement): number {
  const semitones = to.hand.positionOffset - from.hand.positionOffset;
  const isContrary =
    from.offset > 0 && from.string === to.string && semitones * (to.offset - from.offset) < 0;
  const isUnguided = semitones > 0 && to.finger > 1;
  return (
    SHIFT_COST +
    SHIFT_COST_PER_SEMITONE * Math.abs(semitones) +
    getExtendedShiftCost(from) +
    getExtendedShiftCost(to) +
    (isContrary ? CONTRARY_SHIFT_COST : 0) +
    (isUnguided ? UNGUIDED_SHIFT_COST : 0)
  );
}

function getExtendedShiftCost({ hand, finger, offset }: Placement): number {
  if (!hand.extension || offset === 0) {
    return 0;
  }
  const isOuterFinger = finger === 1 || (finger === 4 && hand.extension === 'forward');
  return isOuterFinger ? EXTENDED_SHIFT_COST : REDUNDANT_EXTENSION_COST;
}

function getReshapeCost(from: Placement, to: Placement): number {
  // The thumb travels with the second finger, so the hand is anchored while that finger stays.
  const isAnchored =
    from.offset === 0 ||
    from.hand.fingerOffsets[2] === to.hand.fingerOffsets[2] ||
    to.hand.fingerOffsets[from.finger] === from.offset ||
    from.hand.fingerOffsets[to.finger] === to.offset;
  return isAnchored ? RESHAPE_COST : UNANCHORED_RESHAPE_COST;
}
