import { computeAccuracy } from '../assessment/accuracy';
import { SAME_NOTE_CENTS } from '../assessment/targetPitch';
import { PITCH_TOLERANCE_CENTS } from '../assessment/verdict';
import type { Score } from '../music/types';
import { formatBarName, formatBarTitle } from '../text/formatBarName';
import { formatSignedInteger } from '../text/formatSignedInteger';
import { getActiveRange, getFullRange } from './barRange';
import type { PracticeAttempt } from './practiceAttempt';
import type { PracticeState } from './practiceState';
import type { BarRange, PracticeMode } from './types';

export interface StatusText {
  title: string;
  detail: string;
}

export const MODE_TEXTS: Readonly<Record<PracticeMode, StatusText>> = {
  metronome: { title: 'Play in time', detail: 'Feedback on your pitch and timing.' },
  wait: {
    title: 'Wait for me',
    detail: 'No metronome. The music moves on when you play the note.',
  },
  reading: { title: 'Read silently', detail: 'The microphone stays off. Follow the cursor.' },
};

/** Keyed by length in quarter notes. */
const BEAT_UNIT_NAMES: Readonly<Record<number, string>> = {
  0.5: 'eighth',
  1: 'quarter',
  1.5: 'dotted quarter',
  2: 'half',
};

export function formatTempoUnit(beatUnit: number): string {
  return `${BEAT_UNIT_NAMES[beatUnit]} notes a minute`;
}

export function formatBarRange({ fromBar, toBar }: BarRange): string {
  if (fromBar === toBar) {
    return formatBarName(fromBar);
  }
  return fromBar === 0 ? `up to bar ${toBar}` : `bars ${fromBar}–${toBar}`;
}

export function formatBarPosition(barNumber: number, { bars, loopRange }: PracticeState): string {
  const position = formatBarTitle(barNumber);
  if (loopRange) {
    return `${position} · Looping ${formatBarRange(loopRange)}`;
  }
  return barNumber === 0 ? position : `${position} of ${getFullRange(bars).toBar}`;
}

export function formatAttempt({ noteResults }: PracticeAttempt): string {
  const { inTuneCount, assessedCount } = computeAccuracy(noteResults);
  return assessedCount > 0 ? `${inTuneCount} of ${assessedCount} in tune` : 'No clear notes yet';
}

/** Describes where a stopped run stands; null before anything has happened. */
export function describePause(state: PracticeState): StatusText | null {
  const barName = formatBarName(state.startBar);
  const detail = state.attempt ? formatAttempt(state.attempt) : 'Press play when ready';
  if (state.isFinished) {
    return { title: 'You reached the end', detail: 'Press play to go again' };
  }
  if (state.attempt) {
    return { title: `Paused at ${barName}`, detail };
  }
  return state.startBar === getActiveRange(state).fromBar
    ? null
    : { title: `Starting from ${barName}`, detail };
}

export function describeInterruption({ attempt }: PracticeState): string {
  const cause = 'A call, another app or a change of headphones stopped the music.';
  return attempt
    ? `${cause} Your notes so far are kept. Press play to carry on.`
    : `${cause} Press play when you are ready.`;
}

/** `centsOff` is null while the pitch is unclear. */
export function describeReading(centsOff: number | null): StatusText {
  if (centsOff === null) {
    return { title: '–', detail: 'Listening' };
  }
  if (Math.abs(centsOff) >= SAME_NOTE_CENTS) {
    return centsOff > 0 ? { title: '↓', detail: 'Go lower' } : { title: '↑', detail: 'Go higher' };
  }
  const direction = centsOff < 0 ? 'Flat' : 'Sharp';
  return {
    title: `${formatSignedInteger(centsOff)} ¢`,
    detail: Math.abs(centsOff) <= PITCH_TOLERANCE_CENTS ? 'In tune' : direction,
  };
}

/** The edition note comes first, because a short screen truncates the text. */
export function formatScoreFootnote({ editionNote, description, advice }: Score): string {
  const purpose = [description, advice].filter(Boolean).join('. ');
  return [editionNote, purpose].filter(Boolean).join(' ');
}
