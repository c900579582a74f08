import type { Onset } from './detectOnsets';
import {
  isPitched,
  type NoteContext,
  type PitchedFrame,
  SEARCH_MARGIN_SEC,
  sliceByTime,
} from './noteContext';
import { isSameNote } from './targetPitch';

/** A smaller step is not reliably told from vibrato. */
const MIN_PITCH_CHANGE_CENTS = 40;
/** A finger that lands within this of the note and slides to it has already started the note. */
const MAX_SLIDE_CENTS = 150;
/** A longer run of unsure frames separates two tones. */
const MAX_DROPOUT_SEC = 0.1;
/** The pitch can take this long after the attack to prevail over the previous note's release. */
const MAX_PITCH_DELAY_SEC = 0.35;
/** A frame reads a tone out of silence up to half its window before the tone starts. */
const MAX_PITCH_LEAD_SEC = 0.06;
/** Flux that counts as a new bow stroke where the pitch gives no evidence. */
const MIN_ATTACK_STRENGTH_DB = 1.2;
/** A candidate with this share of the strongest one's flux is equally plausible. */
const PLAUSIBLE_STRENGTH_RATIO = 0.5;

export function isAttack({ strengthDb }: Onset): boolean {
  return strengthDb >= MIN_ATTACK_STRENGTH_DB;
}

export function isPitchChange(fromCents: number | null, toCents: number): boolean {
  return fromCents === null || Math.abs(toCents - fromCents) >= MIN_PITCH_CHANGE_CENTS;
}

/** Returns when the tone at `playedCents` starts, or null when it was already sounding. */
export function findToneStartSec(context: NoteContext, playedCents: number): number | null {
  const { note, previousCents, searchStartSec } = context;
  if (!isPitchChange(previousCents, playedCents)) {
    return null;
  }
  const maxDistanceCents = ({ cents }: PitchedFrame): number =>
    Math.min(MAX_SLIDE_CENTS, Math.abs(cents - (previousCents ?? Infinity)));
  const frames = context.frames
    .filter(isPitched)
    .filter((frame) => Math.abs(frame.cents - playedCents) < maxDistanceCents(frame));
  const anchorIndex = frames.findIndex(
    ({ timeSec, cents }) => timeSec >= note.startSec && isSameNote(cents, playedCents),
  );
  let index = anchorIndex >= 0 ? anchorIndex : frames.length - 1;
  while (index > 0 && frames[index].timeSec - frames[index - 1].timeSec <= MAX_DROPOUT_SEC) {
    index -= 1;
  }
  const isNewTone = index >= 0 && frames[index].timeSec > searchStartSec - MAX_PITCH_LEAD_SEC / 2;
  return isNewTone ? frames[index].timeSec : null;
}

/** Dates a new tone by the flux peak that began it, as its pitch becomes readable only later. */
export function findToneOnsetSec(context: NoteContext, toneStartSec: number): number {
  const candidates = sliceByTime(
    context.onsets,
    toneStartSec - MAX_PITCH_DELAY_SEC,
    toneStartSec + MAX_PITCH_LEAD_SEC,
  );
  return selectOnsetSec(candidates, context.note.startSec) ?? toneStartSec;
}

/** Returns the bow attack near `expectedSec` on an unchanged pitch, or null without a clear one. */
export function findAttackSec(onsets: readonly Onset[], expectedSec: number): number | null {
  const candidates = sliceByTime(
    onsets,
    expectedSec - SEARCH_MARGIN_SEC,
    expectedSec + SEARCH_MARGIN_SEC,
  );
  return selectOnsetSec(candidates.filter(isAttack), expectedSec);
}

/** Of the plausible candidates, the one nearest `expectedSec`: doubt favours the player. */
function selectOnsetSec(candidates: readonly Onset[], expectedSec: number): number | null {
  const maxStrengthDb = Math.max(...candidates.map(({ strengthDb }) => strengthDb));
  const [nearestSec = null] = candidates
    .filter(({ strengthDb }) => strengthDb >= PLAUSIBLE_STRENGTH_RATIO * maxStrengthDb)
    .map(({ timeSec }) => timeSec)
    .sort((left, right) => Math.abs(left - expectedSec) - Math.abs(right - expectedSec));
  return nearestSec;
}
