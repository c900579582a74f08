import { computeAccuracy, hasEnoughAssessedNotes } from '../assessment/accuracy';
import type { PracticeSession } from '../assessment/types';
import { STRING_NAMES } from '../music/tuning';
import { isDrillId } from '../progress/generateDrill';
import { formatBarName } from '../text/formatBarName';
import { formatList } from '../text/formatList';
import { type FaultGroup, needsTuning } from './faultGroups';
import type { SessionReview } from './sessionReview';
import { formatNoteSubject } from './text';
import { findTooShortNotes, type TooShortNotes } from './tooShortNotes';

export function describePartialAttempt({ noteResults }: PracticeSession): string {
  const lastResult = noteResults[noteResults.length - 1];
  return lastResult
    ? `This attempt stopped in ${formatBarName(lastResult.barNumber)}, so only the notes up to there count.`
    : 'This attempt stopped before the first note.';
}

export function describeUnsureNotes(review: SessionReview): string | null {
  const accuracy = computeAccuracy(review.session.noteResults);
  const { unsureCount } = accuracy;
  if (unsureCount === 0) {
    return null;
  }
  const consequence = unsureCount === 1 ? 'it doesn’t' : 'they don’t';
  const message = `${formatNoteSubject(unsureCount)} unclear, so ${consequence} count for or against you.`;
  const isTempoTheCause = (findTooShortNotes(review)?.noteCount ?? 0) > unsureCount / 2;
  return hasEnoughAssessedNotes(accuracy) || isTempoTheCause
    ? message
    : `${message} Bring the phone closer, or find a quieter room.`;
}

/** Follows the message of `describeUnsureNotes`. */
export function describeTooShortNotes(shortNotes: TooShortNotes, session: PracticeSession): string {
  const { noteCount } = shortNotes;
  const subject = noteCount === 1 ? '1 unclear note was' : `${noteCount} of them were`;
  const message = `${subject} too quick to measure.`;
  return shortNotes.tempo < session.tempo ? `${message} A slower tempo will help.` : message;
}

/** Explains why the score cannot be shown; null when it can. */
export function describeScoreStatus({ session, scoreStatus }: SessionReview): string | null {
  switch (scoreStatus) {
    case 'unchanged':
      return null;
    case 'changed':
      return 'This score has been corrected since you played it, so your notes can’t be shown on it.';
    case 'deleted':
      return isDrillId(session.scoreId)
        ? 'Only your latest drill can be played again. Your results are kept.'
        : 'This music is no longer on your phone. Your results are kept.';
  }
}

/** Names the strings whose tuning can explain a fault; null when there are none. */
export function describeTuning(groups: readonly FaultGroup[]): string | null {
  const strings = STRING_NAMES.filter((string) =>
    groups.some((group) => needsTuning(group) && group.results[0].string === string),
  );
  const noun = strings.length === 1 ? 'string' : 'strings';
  return strings.length > 0 ? `Your ${formatList(strings)} ${noun} may need tuning.` : null;
}
