import {
  computeCentsOff,
  computeUnambiguousCents,
  getTargetHz,
  isSameNote,
} from '../assessment/targetPitch';
import { PITCH_TOLERANCE_CENTS } from '../assessment/verdict';
import { formatCorrection, formatFingerName, formatPlacementLabel } from '../fingering/labels';
import { isOpenString } from '../music/score';
import { formatSpokenName, getNoteSpelling, spellMidi } from '../music/spelling';
import { convertHzToMidi } from '../music/tuning';
import type { Note, Score, Tuning } from '../music/types';
import type { ExampleAttempt } from './exampleListener';
import type { StepQuestion } from './types';

export interface StepFeedback {
  tone: 'prompt' | 'correct' | 'correction' | 'unclear';
  title: string;
  detail: string;
}

/** Within a half step and a half, a wrong pitch is taken for the correct finger, misplaced. */
const MAX_ADJUSTABLE_CENTS = 150;

const UNCLEAR_FEEDBACK: StepFeedback = {
  tone: 'unclear',
  title: 'Listening unclear',
  detail: 'Sound one string at a time, closer to the phone.',
};

export function getAnswerFeedback(question: StepQuestion, choice: string): StepFeedback {
  return choice === question.answer
    ? { tone: 'correct', title: 'That’s right', detail: question.explanation }
    : { tone: 'correction', title: 'Not quite', detail: question.hint };
}

/** Says what "Try it" has heard and what to play next. */
export function getAttemptFeedback(
  attempt: ExampleAttempt,
  score: Score,
  tuning: Tuning,
): StepFeedback {
  const { noteResults, steadyHz } = attempt;
  const expectedNote: Note | undefined = score.notes[noteResults.length];
  const matchedNote: Note | undefined = score.notes[noteResults.length - 1];

  const heldCents =
    matchedNote && steadyHz !== null ? computeCentsOff(steadyHz, matchedNote, { tuning }) : null;
  if (heldCents !== null && isSameNote(heldCents, 0)) {
    return describeHeldNote(matchedNote, Math.round(heldCents), expectedNote, score);
  }
  if (!expectedNote) {
    return summarizeAttempt(attempt, score);
  }
  if (attempt.isUnclear) {
    return UNCLEAR_FEEDBACK;
  }
  const correction =
    steadyHz === null ? null : describeWrongNote(steadyHz, expectedNote, score, tuning);
  return (
    correction ?? {
      tone: 'prompt',
      title: `Play ${getNoteName(expectedNote, score)}`,
      detail: formatPlacementLabel(expectedNote),
    }
  );
}

function describeHeldNote(
  note: Note,
  centsOff: number,
  nextNote: Note | undefined,
  score: Score,
): StepFeedback {
  const name = getNoteName(note, score);
  if (Math.abs(centsOff) > PITCH_TOLERANCE_CENTS) {
    const title = `${name} is ${formatDeviation(centsOff)}`;
    return { tone: 'correction', title, detail: getPitchAdvice(note, centsOff) };
  }
  const detail = nextNote
    ? `Next, play ${getNoteName(nextNote, score)}.`
    : 'Stop when you are ready.';
  return { tone: 'correct', title: `${name} is in tune`, detail };
}

/** Returns null when `hz` is the expected note, or so far from it that it may be a partial. */
function describeWrongNote(
  hz: number,
  expectedNote: Note,
  score: Score,
  tuning: Tuning,
): StepFeedback | null {
  const centsOff = computeUnambiguousCents(hz, getTargetHz(expectedNote, tuning), false);
  if (centsOff === null || isSameNote(centsOff, 0)) {
    return null;
  }
  const expectedName = getNoteName(expectedNote, score);
  if (Math.abs(centsOff) < MAX_ADJUSTABLE_CENTS) {
    const title = `Too ${centsOff < 0 ? 'low' : 'high'} for ${expectedName}`;
    return { tone: 'correction', title, detail: getPitchAdvice(expectedNote, centsOff) };
  }
  const playedMidi = Math.round(convertHzToMidi(hz, tuning.a4Hz));
  const playedName = formatSpokenName(spellMidi(playedMidi, score.keySig));
  return {
    tone: 'correction',
    title: `That sounds like ${playedName}. Play ${expectedName}`,
    detail: formatPlacementLabel(expectedNote),
  };
}

function summarizeAttempt({ noteResults }: ExampleAttempt, score: Score): StepFeedback {
  const deviationsCents = noteResults.map(({ centsOff }) => centsOff ?? 0);
  const magnitudesCents = deviationsCents.map(Math.abs);
  const worstIndex = magnitudesCents.indexOf(Math.max(...magnitudesCents));
  if (magnitudesCents[worstIndex] <= PITCH_TOLERANCE_CENTS) {
    const subject = noteResults.length === 1 ? 'That note' : 'Every note';
    const detail = `${subject} landed within ${PITCH_TOLERANCE_CENTS} cents.`;
    return { tone: 'correct', title: 'In tune', detail };
  }
  const note = score.notes[worstIndex];
  return {
    tone: 'correction',
    title: `${getNoteName(note, score)} landed ${formatDeviation(deviationsCents[worstIndex])}`,
    detail: getPitchAdvice(note, deviationsCents[worstIndex]),
  };
}

/** Gives no direction for an open string: only the tuner has the safeguards for turning a peg. */
function getPitchAdvice(note: Note, centsOff: number): string {
  if (isOpenString(note) || note.harmonicOffset !== undefined) {
    return `Check the ${note.string} string with the tuner.`;
  }
  return `Move your ${formatFingerName(note)} ${formatCorrection(centsOff < 0 ? 'flat' : 'sharp')}.`;
}

function formatDeviation(centsOff: number): string {
  return `${Math.abs(centsOff)} cents ${centsOff < 0 ? 'low' : 'high'}`;
}

function getNoteName(note: Note, score: Score): string {
  return formatSpokenName(getNoteSpelling(note, score));
}
