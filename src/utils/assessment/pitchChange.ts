import { computeMedian, computeQuantile } from '../math/statistics';
import {
  type ExpectedNote,
  isPitched,
  type NoteContext,
  type NoteFrame,
  sliceByTime,
} from './noteContext';
import { findDecisiveAttack, findOnsetCues, type NoteOnset } from './onsetCues';
import { isSameNote } from './targetPitch';
import { TIMING_TOLERANCE_SEC } from './verdict';

/** A smaller step is not reliably told from vibrato. */
const MIN_PITCH_CHANGE_CENTS = 40;
/** A finger that lands within this of the note and slides to it has already started the note. */
export const MAX_SLIDE_CENTS = 150;
/** A tone continues across a run of unsure frames up to this long. */
const MAX_DROPOUT_SEC = 0.1;
/** More frames without any tone make a break between two notes. */
const MAX_LEGATO_TONELESS_FRAME_COUNT = 3;

/** Time from an onset to the first frame at its pitch. Out of silence, that frame can come first. */
const PITCH_DELAY_SEC = { min: -0.06, afterNoise: 0.04, typical: 0.09 };
/** Time from an onset to the last frame that holds the previous tone alone. */
const PREVIOUS_TONE_OVERLAP_SEC = { typical: 0.01, max: 0.08 };
const MIN_LONE_TONE_PURITY = 0.92;
/** A slow release or swell delays cues and nothing advances them, so the earlier ones weigh more. */
const LEGATO_CUE_QUANTILE = 0.25;

/** Noise masks an onset when it fills most of this time before the tone, at nearly its level. */
const NOISE_TEST_SEC = 0.2;
const MIN_NOISY_FRACTION = 0.7;
const LOUD_NOISE_MARGIN_DB = 10;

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
  if (!cues.hasClearAttack && followsLoudNoise(frames, toneStartSec)) {
    return dateOnsetInNoise(note, toneStartSec);
  }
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

function followsLoudNoise(frames: readonly NoteFrame[], toneStartSec: number): boolean {
  const earlierFrames = sliceByTime(frames, toneStartSec - NOISE_TEST_SEC, toneStartSec);
  const laterFrames = sliceByTime(frames, toneStartSec, toneStartSec + NOISE_TEST_SEC);
  const minNoiseDbfs =
    Math.max(...laterFrames.map(({ levelDbfs }) => levelDbfs)) - LOUD_NOISE_MARGIN_DB;
  const noisyFrames = earlierFrames.filter(
    (frame) => isToneless(frame) && frame.levelDbfs >= minNoiseDbfs,
  );
  return noisyFrames.length > MIN_NOISY_FRACTION * earlierFrames.length;
}

/** Noise imitates weak cues, so only the pitch dates the onset. It can also hide a punctual start. */
function dateOnsetInNoise(note: ExpectedNote, toneStartSec: number): NoteOnset {
  const timeSec = toneStartSec - PITCH_DELAY_SEC.afterNoise;
  return { timeSec, hasNewSound: true, isMasked: timeSec > note.startSec + TIMING_TOLERANCE_SEC };
}

function containsBreak(frames: readonly NoteFrame[]): boolean {
  return frames.filter(isToneless).length > MAX_LEGATO_TONELESS_FRAME_COUNT;
}

function isToneless({ cents, isAmbiguous }: NoteFrame): boolean {
  return cents === null && !isAmbiguous;
}
