import { computeMedian, computeQuantile } from '../math/statistics';
import { isPitched, type NoteContext, sliceByTime } from './noteContext';
import { findOnsetCues, type OnsetCue, type OnsetCues } from './onsetCues';
import { isSameNote } from './targetPitch';

/** A smaller step is not reliably told from vibrato. */
const MIN_PITCH_CHANGE_CENTS = 40;
/** A finger that lands within this of the note and slides to it has already started the note. */
export const MAX_SLIDE_CENTS = 150;
/** A longer run of unsure frames, or a deeper dip, is a break between two tones. */
const MAX_DROPOUT_SEC = 0.1;
const MAX_LEGATO_DIP_DB = 12;

/** Time from an onset to the first frame at its pitch. Out of silence, that frame can come first. */
const PITCH_DELAY_SEC = { min: -0.06, typical: 0.09, max: 0.4 };
/** Time from an onset to the last frame at the previous pitch. */
const PITCH_OVERLAP_SEC = { typical: 0.03, long: 0.07, max: 0.22 };
/** A slow release or swell delays cues and nothing advances them, so the earlier ones weigh more. */
const CUE_QUANTILE = 0.25;

/** The new bow stroke of a repeated note is searched for this far on each side of its beat. */
const BOW_CHANGE_RADIUS_SEC = 0.25;
/** Two cues this close confirm each other. */
const CUE_AGREEMENT_SEC = 0.07;
/** A held note's spectrum rarely changes this much, so such a change needs no second cue. */
const MIN_UNCONFIRMED_CHANGE_DB = 1.4;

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
  const previousEndSec = findPreviousToneEndSec(context, toneStartSec);
  const earliestSec =
    previousEndSec === null
      ? toneStartSec - PITCH_DELAY_SEC.max
      : previousEndSec - PITCH_OVERLAP_SEC.max;
  const cues = findOnsetCues(context, {
    startSec: Math.max(context.searchStartSec, earliestSec),
    endSec: toneStartSec - PITCH_DELAY_SEC.min,
    expectedSec: context.note.startSec,
  });
  const { attack, change, dip } = cues;

  // The other cues mark the previous note's end, which is the onset only in legato.
  const isLegato =
    previousEndSec !== null &&
    toneStartSec - previousEndSec <= MAX_DROPOUT_SEC &&
    previousEndSec - (attack?.timeSec ?? Infinity) <= PITCH_OVERLAP_SEC.long;
  const decisiveCue = findDecisiveAttack(cues) ?? (isLegato ? null : attack);
  const timesSec = [
    ...listTimesSec([attack, change, dip]),
    toneStartSec - PITCH_DELAY_SEC.typical,
    ...(previousEndSec === null ? [] : [previousEndSec - PITCH_OVERLAP_SEC.typical]),
  ];
  return {
    timeSec: decisiveCue?.timeSec ?? computeQuantile(timesSec, CUE_QUANTILE),
    hasNewSound: true,
  };
}

/** Finds a new bow stroke on an unchanged pitch; null when it cannot be told from a held note. */
export function findBowChange(
  context: NoteContext,
  expectedSec: number,
  earliestSec: number,
): NoteOnset | null {
  const cues = findOnsetCues(context, {
    startSec: Math.max(earliestSec, expectedSec - BOW_CHANGE_RADIUS_SEC),
    endSec: expectedSec + BOW_CHANGE_RADIUS_SEC,
    expectedSec,
  });
  const decisiveAttack = findDecisiveAttack(cues);
  if (decisiveAttack) {
    return { timeSec: decisiveAttack.timeSec, hasNewSound: cues.clearAttack !== null };
  }
  const timesSec = listConfirmedTimesSec(cues);
  return timesSec.length > 0 ? { timeSec: computeMedian(timesSec), hasNewSound: false } : null;
}

/** Ambiguous frames count as the previous tone, which they usually contain. */
function findPreviousToneEndSec(context: NoteContext, toneStartSec: number): number | null {
  const { frames, previousCents } = context;
  const lastFrame = sliceByTime(frames, toneStartSec - PITCH_DELAY_SEC.max, toneStartSec)
    .filter(
      ({ cents, isAmbiguous }) =>
        isAmbiguous || (cents !== null && isSameNote(cents, previousCents ?? Infinity)),
    )
    .pop();
  return lastFrame?.timeSec ?? null;
}

/** An attack dates the onset alone when it is clear or follows a break. */
function findDecisiveAttack({ clearAttack, attack, dip }: OnsetCues): OnsetCue | null {
  const followsBreak =
    attack && dip && dip.strengthDb > MAX_LEGATO_DIP_DB && attack.timeSec >= dip.timeSec;
  return clearAttack ?? (followsBreak ? attack : null);
}

/** Vibrato in a reverberant room imitates any one weak cue, but rarely a dip with another. */
function listConfirmedTimesSec({ attack, change, dip }: OnsetCues): number[] {
  const timesNearDipSec = listTimesSec([attack, change, dip]).filter(
    (timeSec) => dip !== null && Math.abs(timeSec - dip.timeSec) <= CUE_AGREEMENT_SEC,
  );
  if (timesNearDipSec.length > 1) {
    return timesNearDipSec;
  }
  return change && change.strengthDb >= MIN_UNCONFIRMED_CHANGE_DB ? [change.timeSec] : [];
}

function listTimesSec(cues: readonly (OnsetCue | null)[]): number[] {
  return cues.flatMap((cue) => cue?.timeSec ?? []);
}
