import { computeMedian, computeQuantile } from '../math/statistics';
import { isPitched, type NoteContext, type NoteFrame, sliceByTime } from './noteContext';
import { findDecisiveAttack, findOnsetCues, type NoteOnset } from './onsetCues';
import { isSameNote } from './targetPitch';

/** A smaller step is not reliably told from vibrato. */
const MIN_PITCH_CHANGE_CENTS = 40;
/** A finger that lands within this of the note and slides to it has already started the note. */
export const MAX_SLIDE_CENTS = 150;
/** A tone continues across a run of unsure frames up to this long. */
const MAX_DROPOUT_SEC = 0.1;
/** More frames without any tone make a break between two notes. */
const MAX_LEGATO_TONELESS_FRAME_COUNT = 3;

/** Time from an onset to the first frame at its pitch. Out of silence, that frame can come first. */
const PITCH_DELAY_SEC = { min: -0.06, typical: 0.09 };
/** Time from an onset to the last frame that holds the previous tone alone. */
const PREVIOUS_TONE_OVERLAP_SEC = { typical: 0.01, max: 0.08 };
const MIN_LONE_TONE_PURITY = 0.92;
/** A slow release or swell delays cues and nothing advances them, so the earlier ones weigh more. */
const LEGATO_CUE_QUANTILE = 0.25;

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
    ...[cues.attack, cues.change, cues.dip].flatMap((cue) => cue?.timeSec ?? []),
    toneStartSec - PITCH_DELAY_SEC.typical,
    ...(previousEndSec === undefined ? [] : [previousEndSec - PREVIOUS_TONE_OVERLAP_SEC.typical]),
  ];
  const estimateSec = hasBreak
    ? computeMedian(timesSec)
    : computeQuantile(timesSec, LEGATO_CUE_QUANTILE);
  return { timeSec: decisiveCue?.timeSec ?? estimateSec, hasNewSound: true };
}

function containsBreak(frames: readonly NoteFrame[]): boolean {
  const tonelessFrames = frames.filter(({ cents, isAmbiguous }) => cents === null && !isAmbiguous);
  return tonelessFrames.length > MAX_LEGATO_TONELESS_FRAME_COUNT;
}
