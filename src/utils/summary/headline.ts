import { type Accuracy, computeAccuracy, hasEnoughAssessedNotes } from '../assessment/accuracy';
import { computeMedian, computeSum } from '../math/statistics';
import { formatSpokenName } from '../music/spelling';
import { type Fault, type FaultGroup, isTimingFault, needsTuning } from './faultGroups';
import { formatOccurrences, formatPlayedName } from './faultText';
import type { SessionReview } from './sessionReview';
import { formatNoteSubject } from './text';

/** Praise for pitch or timing takes this accuracy over at least this many notes. */
const MIN_PRAISED_ACCURACY = 0.9;
const MIN_PRAISED_NOTE_COUNT = 4;
/** One fault is the pattern when it makes up this share of the pitch or timing faults. */
const MIN_PATTERN_FRACTION = 0.7;
const MAX_SLIGHT_ERROR_CENTS = 25;

const FAULT_PREDICATES: Record<Fault, string> = {
  flat: 'low',
  sharp: 'high',
  wrongNote: 'not as written',
  wavered: 'centred but wavered',
  missed: 'missed',
  early: 'early',
  late: 'late',
};

/** States the session's main pattern, after praise for the other aspect where that is earned. */
export function composeHeadline(review: SessionReview, groups: readonly FaultGroup[]): string {
  const accuracy = computeAccuracy(review.session.noteResults);
  if (!hasEnoughAssessedNotes(accuracy)) {
    return 'Too little was heard to score this attempt.';
  }
  if (groups.length === 0) {
    return describeFaultlessAttempt(review, accuracy);
  }
  const timingGroups = groups.filter(({ fault }) => isTimingFault(fault));
  const pitchGroups = groups.filter(({ fault }) => !isTimingFault(fault));
  if (countResults(timingGroups) > countResults(pitchGroups)) {
    const praise = isPraised(accuracy.inTuneCount, accuracy.assessedCount) ? 'Well in tune. ' : '';
    return praise + describeFaults(timingGroups);
  }
  const pattern = describeNotePattern(pitchGroups, review) ?? describeFaults(pitchGroups);
  return getTimingPraise(accuracy) + pattern;
}

/** A few timed notes among many untimed ones say nothing about the pulse. */
function getTimingPraise({ onTimeCount, timedCount, assessedCount }: Accuracy): string {
  const isMostlyTimed = timedCount > assessedCount / 2;
  return isMostlyTimed && isPraised(onTimeCount, timedCount) ? 'Steady pulse. ' : '';
}

function describeFaultlessAttempt({ session }: SessionReview, accuracy: Accuracy): string {
  const subject = accuracy.unsureCount > 0 ? 'Every clear note' : 'Every note';
  if (accuracy.timedCount === accuracy.assessedCount && session.timingMode === 'measured') {
    return `${subject} was in tune and on time.`;
  }
  return `${getTimingPraise(accuracy)}${subject} was in tune.`;
}

/** Returns null unless one fault on one note makes up most of the pitch faults. */
function describeNotePattern(groups: readonly FaultGroup[], review: SessionReview): string | null {
  const [group] = groups;
  const { fault, results, occurrences } = group;
  if (results.length <= countResults(groups) / 2) {
    return null;
  }
  const name = formatSpokenName(group.spelling);
  if (fault === 'wrongNote') {
    return `You played ${formatPlayedName(results[0], review)} instead of ${name}.`;
  }
  const isUsual = results.length > 1 && results.length > occurrences.length / 2;
  if (isUsual && (fault === 'sharp' || fault === 'flat')) {
    return describeIntonationBias(group, name);
  }
  const predicate = fault === 'wavered' ? 'wavered' : `was ${FAULT_PREDICATES[fault]}`;
  return `Your ${name} ${predicate} ${formatOccurrences(results)}.`;
}

function describeIntonationBias(group: FaultGroup, name: string): string {
  const { fault, results } = group;
  if (needsTuning(group)) {
    return `Your ${results[0].string} string sounds ${fault}.`;
  }
  const errorCents = Math.abs(computeMedian(results.map(({ centsOff }) => centsOff ?? 0)));
  const degree = errorCents <= MAX_SLIGHT_ERROR_CENTS ? 'a little ' : '';
  return `Your ${name} sits ${degree}${FAULT_PREDICATES[fault]}.`;
}

/** Counts the prevailing fault, or all of them when none prevails. */
function describeFaults(groups: readonly FaultGroup[]): string {
  const totalCount = countResults(groups);
  for (const fault of new Set(groups.map((group) => group.fault))) {
    const count = countResults(groups.filter((group) => group.fault === fault));
    if (count >= MIN_PATTERN_FRACTION * totalCount) {
      return `${formatNoteSubject(count)} ${FAULT_PREDICATES[fault]}.`;
    }
  }
  return `${formatNoteSubject(totalCount)} ${getMixedPredicate(groups)}.`;
}

function getMixedPredicate(groups: readonly FaultGroup[]): string {
  if (isTimingFault(groups[0].fault)) return 'off the beat';
  return groups.some(({ fault }) => fault === 'missed') ? 'missed or off pitch' : 'off pitch';
}

function isPraised(correctCount: number, totalCount: number): boolean {
  return totalCount >= MIN_PRAISED_NOTE_COUNT && correctCount / totalCount >= MIN_PRAISED_ACCURACY;
}

function countResults(groups: readonly FaultGroup[]): number {
  return computeSum(groups.map(({ results }) => results.length));
}
