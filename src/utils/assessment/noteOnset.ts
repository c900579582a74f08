import { computeMedian, computeQuantile } from '../math/statistics';
import {
  type ExpectedNote,
  isPitched,
  type NoteContext,
  type NoteFrame,
  sliceByTime,
} from './noteContext';
import { findOnsetCues, type OnsetCue, type OnsetCues } from './onsetCues';
import { isSameNote } from './targetPitch';

/** A smaller step is not reliably told from vibrato. */
const MIN_PITCH_CHANGE_CENTS = 40;
/** A finger that lands within this of the note and slides to it has already started the note. */
export const MAX_SLIDE_CENTS = 150;
/** A tone continues across a run of unsure frames up to this long. */
const MAX_DROPOUT_SEC = 0.1;
/** More frames without any tone, or a deeper dip, make a break between two notes. */
const MAX_LEGATO_TONELESS_FRAME_COUNT = 3;
const MAX_LEGATO_DIP_DB = 12;

/** Time from an onset to the first frame at its pitch. Out of silence, that frame can come first. */
const PITCH_DELAY_SEC = { min: -0.06, typical: 0.09 };
/** Time from an onset to the last frame that holds the previous tone alone. */
const PREVIOUS_TONE_OVERLAP_SEC = { typical: 0.01, max: 0.08 };
const MIN_LONE_TONE_PURITY = 0.92;
/** A slow release or swell delays cues and nothing advances them, so the earlier ones weigh more. */
const LEGATO_CUE_QUANTILE = 0.25;

/** The new bow stroke of a repeated note is searched for this far on each side of its beat. */
const BOW_CHANGE_RADIUS_SEC = 0.25;
/** A bow change further into a short note than this is the next note's. */
const MAX_BOW_CHANGE_DELAY_FRACTION = 0.65;
/** Two cues this close confirm each other. */
const CUE_AGREEMENT_SEC = 0.06;
/** A held note's spectrum rarely changes this much, so such a change needs no second cue. */
export const MIN_UNCONFIRMED_FLUX_DB = 1.4;

export interface NoteOnset {
  timeSec: number;
  /** True after a pitch change or a clear attack. Weaker cues can also be the end of a note. */
  hasNewSound: boolean;
}

export function isPitchChange(fromCents: number | null, toCents: number): boolean {
  return fromCents === null || Math.abs(toCents - fromCents) >= MIN_PITCH_CHANGE_CENTS;
}

/** Returns the time of the first frame at `playedCents`, or null when that was already sounding. */
export function findToneStartSec(context: NoteContext, playedCents: number): number | null {
  const { note, previousCents, searchStartSec } = context;
  if (!isPitchChange(previousCents, playedCents)) {
    return null;
  }
  const frames = context.frames.filter(isPitched).filter(({ cents }) => {
    const distanceToPrevious = Math.abs(cents - (previousCents ?? Infinity));
    return Math.abs(cents - playedCents) < Math.min(MAX_SLIDE_CENTS, distanceToPrevious);
  });
  const firstWrittenIndex = frames.findIndex(
    ({ timeSec, cents }) => timeSec >= note.startSec && isSameNote(cents, playedCents),
  );
  let index = firstWrittenIndex >= 0 ? firstWrittenIndex : frames.length - 1;
  while (index > 0 && frames[index].timeSec - frames[index - 1].timeSec <= MAX_DROPOUT_SEC) {
    index -= 1;
  }
  const isNewTone = index >= 0 && frames[index].timeSec > searchStartSec;
  return isNewTone ? frames[index].timeSec : null;
}

/** Dates a change of pitch, which the frames show only once the new tone prevails. */
export function findPitchChangeOnset(context: NoteContext, toneStartSec: number): NoteOnset {
  const { frames, note, searchStartSec } = context;
  const previousEndSec = sliceByTime(frames, -Infinity, toneStartSec)
    .filter(({ isPreviousPitch, purity }) => isPreviousPitch && purity >= MIN_LONE_TONE_PURITY)
    .pop()?.timeSec;
  const startSec = Math.max(
    searchStartSec,
    (previousEndSec ?? -Infinity) - PREVIOUS_TONE_OVERLAP_SEC.max,
  );
  const cues = findOnsetCues(context, {
    startSec,
    endSec: toneStartSec - PITCH_DELAY_SEC.min,
    expectedSec: note.startSec,
  });
  const hasBreak = containsBreak(sliceByTime(frames, startSec, toneStartSec));

  // The other cues mark the previous note's end, which is the onset only when no break follows it.
  const decisiveCue = findDecisiveAttack(cues) ?? (hasBreak ? cues.attack : null);
  const timesSec = [
    ...listTimesSec([cues.attack, cues.change, cues.dip]),
    toneStartSec - PITCH_DELAY_SEC.typical,
    ...(previousEndSec === undefined ? [] : [previousEndSec - PREVIOUS_TONE_OVERLAP_SEC.typical]),
  ];
  const estimateSec = hasBreak
    ? computeMedian(timesSec)
    : computeQuantile(timesSec, LEGATO_CUE_QUANTILE);
  return { timeSec: decisiveCue?.timeSec ?? estimateSec, hasNewSound: true };
}

/** Finds a new bow stroke on an unchanged pitch; null when it cannot be told from a held note. */
export function findBowChange(
  context: NoteContext,
  note: ExpectedNote,
  earliestSec: number,
): NoteOnset | null {
  const maxDelaySec = MAX_BOW_CHANGE_DELAY_FRACTION * (note.endSec - note.startSec);
  const cues = findOnsetCues(context, {
    startSec: Math.max(earliestSec, note.startSec - BOW_CHANGE_RADIUS_SEC),
    endSec: note.startSec + Math.min(maxDelaySec, BOW_CHANGE_RADIUS_SEC),
    expectedSec: note.startSec,
  });
  const decisiveAttack = findDecisiveAttack(cues);
  if (decisiveAttack) {
    return { timeSec: decisiveAttack.timeSec, hasNewSound: cues.clearAttack !== null };
  }
  const timesSec = listConfirmedTimesSec(cues);
  return timesSec.length > 0
    ? { timeSec: computeQuantile(timesSec, LEGATO_CUE_QUANTILE), hasNewSound: false }
    : null;
}

function containsBreak(frames: readonly NoteFrame[]): boolean {
  const tonelessFrames = frames.filter(({ cents, isAmbiguous }) => cents === null && !isAmbiguous);
  return tonelessFrames.length > MAX_LEGATO_TONELESS_FRAME_COUNT;
}

/** An attack dates the onset alone when it is clear or follows a break. */
function findDecisiveAttack({ clearAttack, attack, dip }: OnsetCues): OnsetCue | null {
  const followsBreak =
    attack && dip && dip.strengthDb > MAX_LEGATO_DIP_DB && attack.timeSec >= dip.timeSec;
  return clearAttack ?? (followsBreak ? attack : null);
}

/** Vibrato in a reverberant room imitates any one weak cue, but rarely two independent ones. */
function listConfirmedTimesSec({ attack, change, dip, overlap }: OnsetCues): number[] {
  const timesSec = listTimesSec([attack, change, dip, overlap]);
  const [agreeingTimesSec = []] = listTimesSec([dip, overlap])
    .map((centreSec) =>
      timesSec.filter((timeSec) => Math.abs(timeSec - centreSec) <= CUE_AGREEMENT_SEC),
    )
    .sort((left, right) => right.length - left.length);
  if (agreeingTimesSec.length > 1) {
    return agreeingTimesSec;
  }
  return change && change.strengthDb >= MIN_UNCONFIRMED_FLUX_DB ? [change.timeSec] : [];
}

function listTimesSec(cues: readonly ({ timeSec: number } | null)[]): number[] {
  return cues.flatMap((cue) => cue?.timeSec ?? []);
}
