import type { SessionNoteResult } from '../assessment/types';
import { formatCorrection, formatFingerLabel } from '../fingering/labels';
import { computeMedian } from '../math/statistics';
import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { isOpenString } from '../music/score';
import { formatSpokenName, spellMidi } from '../music/spelling';
import type { Note } from '../music/types';
import { capitalizeText } from '../text/capitalizeText';
import { formatBarName } from '../text/formatBarName';
import { formatSignedInteger } from '../text/formatSignedInteger';
import {
  type Fault,
  type FaultGroup,
  getPitchFault,
  getPlayedMidi,
  getResultSpelling,
  getTimingFault,
  isTimingFault,
  needsTuning,
} from './faultGroups';
import type { SessionReview } from './sessionReview';

interface FaultText {
  /** What was heard: "Flat 6 times". */
  title: string;
  /** What to change: "3rd finger: toward the bridge". */
  advice: string;
  /** The median error, such as "−18 ¢"; empty for a missed note. */
  amount: string;
}

/** One aspect of one note, in words. */
export interface Finding {
  label: string;
  amount: string;
  status: 'correct' | 'fault' | 'unassessed';
}

export function describeFaultGroup(group: FaultGroup, review: SessionReview): FaultText {
  const { fault, results } = group;
  const label = formatFaultLabel(fault, results[0], review);
  return {
    title: `${label} ${formatOccurrences(results)}`,
    advice: getAdvice(group, review),
    amount: formatAmount(fault, results),
  };
}

export function describePitch(result: SessionNoteResult, review: SessionReview): Finding {
  if (result.verdict === 'unsure') {
    return { label: 'Unclear', amount: 'Not counted', status: 'unassessed' };
  }
  const fault = getPitchFault(result);
  return fault === null
    ? { label: 'In tune', amount: formatCents(result.centsOff ?? 0), status: 'correct' }
    : describeFault(fault, result, review);
}

export function describeTiming(result: SessionNoteResult, review: SessionReview): Finding {
  const fault = result.verdict === 'missed' ? 'missed' : getTimingFault(result);
  if (fault !== null) {
    return describeFault(fault, result, review);
  }
  return result.onsetErrorMs === null
    ? { label: 'Not timed', amount: 'Not counted', status: 'unassessed' }
    : { label: 'On time', amount: formatMilliseconds(result.onsetErrorMs), status: 'correct' };
}

/** Names a wrong note, with "natural" where only the accidental differs from the written one. */
export function formatPlayedName(result: SessionNoteResult, review: SessionReview): string {
  const playedName = formatSpokenName(spellMidi(getPlayedMidi(result), review.session.keySig));
  const [writtenLetter] = getResultSpelling(result, review);
  return playedName === writtenLetter ? `${playedName} natural` : playedName;
}

/** Returns "in bar 5", "twice" or "3 times". */
export function formatOccurrences(results: readonly SessionNoteResult[]): string {
  if (results.length === 1) return `in ${formatBarName(results[0].barNumber)}`;
  return results.length === 2 ? 'twice' : `${results.length} times`;
}

function describeFault(fault: Fault, result: SessionNoteResult, review: SessionReview): Finding {
  const label = formatFaultLabel(fault, result, review);
  return { label, amount: formatAmount(fault, [result]), status: 'fault' };
}

function formatFaultLabel(fault: Fault, result: SessionNoteResult, review: SessionReview): string {
  return fault === 'wrongNote'
    ? `Played ${formatPlayedName(result, review)}`
    : capitalizeText(fault);
}

function getAdvice(group: FaultGroup, review: SessionReview): string {
  if (needsTuning(group)) {
    return `Check the ${group.results[0].string} string’s tuning`;
  }
  switch (group.fault) {
    case 'sharp':
    case 'flat':
      return getIntonationAdvice(group.results[0], group.fault);
    case 'wrongNote':
      return getLocationAdvice(group.results[0]);
    case 'wavered':
      return 'Keep the bow’s speed and weight even';
    case 'missed':
      return 'The note before it was held on';
    case 'early':
      return 'Keep counting and wait for its beat';
    case 'late':
      return getLatenessAdvice(group.results, review);
  }
}

function getIntonationAdvice(result: SessionNoteResult, fault: 'sharp' | 'flat'): string {
  if (isOpenString(result) || result.isHarmonic) {
    return 'Uneven bow weight can bend the pitch';
  }
  return `${capitalizeText(formatFingerLabel(result) || 'finger')}: ${formatCorrection(fault)}`;
}

function getLocationAdvice(result: SessionNoteResult): string {
  if (result.string === null || result.finger === null) {
    return 'Check the clef and the key signature';
  }
  return isOpenString(result)
    ? `It is the open ${result.string} string`
    : `It is ${formatFingerLabel(result)} on the ${result.string} string`;
}

/** Names a shift or a string crossing only when it precedes every late occurrence. */
function getLatenessAdvice(
  results: readonly SessionNoteResult[],
  { score }: SessionReview,
): string {
  const notes = score?.notes ?? [];
  const [advice, ...otherAdvice] = results.map(({ noteIndex }) =>
    getMovementAdvice(notes[noteIndex - 1], notes[noteIndex]),
  );
  return advice !== null && otherAdvice.every((other) => other === advice)
    ? advice
    : 'Have it ready just before the beat';
}

/** Returns null when the hand and bow stay where they are, or a rest leaves time to move them. */
function getMovementAdvice(previousNote?: Note, note?: Note): string | null {
  if (!previousNote || !note || note.startBeat > getEndBeat(previousNote) + BEAT_EPSILON) {
    return null;
  }
  const changesPosition =
    previousNote.position && note.position && previousNote.position !== note.position;
  if (changesPosition && !isOpenString(note)) {
    return 'Start the shift sooner';
  }
  const changesString = previousNote.string && note.string && previousNote.string !== note.string;
  return changesString ? `Cross to the ${note.string} string sooner` : null;
}

function formatAmount(fault: Fault, results: readonly SessionNoteResult[]): string {
  const computeMedianOf = (field: 'centsOff' | 'onsetErrorMs' | 'inTuneFraction'): number =>
    computeMedian(results.map((result) => result[field] ?? 0));
  if (fault === 'missed') return '';
  if (fault === 'wavered') return `${Math.round(100 * computeMedianOf('inTuneFraction'))}% held`;
  return isTimingFault(fault)
    ? formatMilliseconds(computeMedianOf('onsetErrorMs'))
    : formatCents(computeMedianOf('centsOff'));
}

function formatCents(cents: number): string {
  return `${formatSignedInteger(cents)} ¢`;
}

function formatMilliseconds(milliseconds: number): string {
  return `${formatSignedInteger(milliseconds)} ms`;
}
