import type { Onset } from './detectOnsets';
import { isPitched, type NoteContext, type NoteFrame, sliceByTime } from './noteContext';
import { isSameNote } from './targetPitch';

export const P = (k: string, d: number): number => Number(process.env[k] ?? d);

/** A smaller step is not reliably told from vibrato. */
const MIN_PITCH_CHANGE_CENTS = 40;
/** A finger that lands within this of the note and slides to it has already started the note. */
export const MAX_SLIDE_CENTS = 150;
/** A longer run of unsure frames separates two tones. */
const MAX_DROPOUT_SEC = 0.1;
/** A swelling note can take this long after its onset to give a confident pitch. */
const MAX_PITCH_DELAY_SEC = P('PD', 0.3);
/** The previous pitch can still be read this long after the next onset. */
const MAX_PITCH_OVERLAP_SEC = P('PO', 0.1);
/** A frame reads a tone out of silence up to half its window before the tone starts. */
const MAX_PITCH_LEAD_SEC = 0.06;
/** The new bow stroke of a repeated note is searched for this far on each side of its beat. */
const BOW_CHANGE_RADIUS_SEC = P('BR', 0.25);
const MIN_BOW_CHANGE_DB = P('BC', 1);
/** A candidate with this share of the strongest one's flux is equally plausible. */
const PLAUSIBLE_STRENGTH_RATIO = P('PR', 0.7);
const AT = P('AT', 2.2), CB = P('CB', 0.015), TE = P('TE', 0.03);

export function isAttack({ kind, strengthDb }: Onset): boolean {
  return kind === 'attack' && strengthDb >= AT;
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
  const frames = context.frames.filter(isPitched).filter(({ cents }) => {
    const distanceToPrevious = Math.abs(cents - (previousCents ?? Infinity));
    return Math.abs(cents - playedCents) < Math.min(MAX_SLIDE_CENTS, distanceToPrevious);
  });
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

/** Dates a new tone, whose pitch becomes readable only some time after its onset. */
export function findToneOnsetSec(context: NoteContext, toneStartSec: number): number {
  const { frames, onsets, note, previousCents } = context;
  const earliestSec = toneStartSec - MAX_PITCH_DELAY_SEC;
  const isPrevious = ({ cents }: NoteFrame): boolean =>
    cents !== null && previousCents !== null && isSameNote(cents, previousCents);
  const previousEndSec = sliceByTime(frames, earliestSec, toneStartSec).filter(isPrevious).pop()?.timeSec;
  const candidates = sliceByTime(
    onsets,
    previousEndSec === undefined ? earliestSec : previousEndSec - MAX_PITCH_OVERLAP_SEC,
    toneStartSec + MAX_PITCH_LEAD_SEC,
  );
  const onset = selectOnset(candidates, note.startSec);
  if (onset && isAttack(onset)) return onset.timeSec;
  if (previousEndSec === undefined) return onset ? onset.timeSec - CB : toneStartSec;
  return onset ? Math.min(onset.timeSec - CB, previousEndSec + TE) : previousEndSec - 0.02;
}

/** Returns the new bow stroke near `expectedSec` on an unchanged pitch, or null without one. */
export function findBowChange(onsets: readonly Onset[], expectedSec: number): Onset | null {
  const candidates = sliceByTime(
    onsets,
    expectedSec - BOW_CHANGE_RADIUS_SEC,
    expectedSec + BOW_CHANGE_RADIUS_SEC,
  );
  const onset = selectOnset(candidates, expectedSec);
  return onset && onset.strengthDb >= MIN_BOW_CHANGE_DB ? {...onset, timeSec: onset.timeSec - (isAttack(onset) ? 0 : CB)} : null;
}

/** Prefers attacks. Of the plausible candidates, the nearest wins: doubt favours the player. */
function selectOnset(onsets: readonly Onset[], expectedSec: number): Onset | null {
  const candidates = onsets.some(isAttack) ? onsets.filter(isAttack) : onsets.filter((o) => o.kind === 'change');
  const maxStrengthDb = Math.max(...candidates.map(({ strengthDb }) => strengthDb));
  const getDistanceSec = ({ timeSec }: Onset): number => Math.abs(timeSec - expectedSec);
  const [nearest = null] = candidates
    .filter(({ strengthDb }) => strengthDb >= PLAUSIBLE_STRENGTH_RATIO * maxStrengthDb)
    .sort((left, right) => getDistanceSec(left) - getDistanceSec(right));
  return nearest;
}
