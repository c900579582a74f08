import { isPlayable } from '../fingering/placements';
import { findBar, getEndBeat, listBars } from './bars';
import {
  BEAT_EPSILON,
  isInCelloRange,
  MAX_CELLO_MIDI,
  MAX_NOTE_COUNT,
  MAX_TEMPO_BPM,
  MAX_TITLE_LENGTH,
  MIN_CELLO_MIDI,
  MIN_TEMPO_BPM,
} from './limits';
import type { Note, Score } from './types';

export interface ScoreViolation {
  /** Printed number of the bar; 1 for a violation of the score as a whole. */
  barNumber: number;
  message: string;
}

const REQUIRED_FINGERING_FIELDS = ['string', 'finger', 'position'] as const;
const FINGERING_FIELDS = [
  ...REQUIRED_FINGERING_FIELDS,
  'positionOffset',
  'extension',
  'isThumb',
  'harmonicOffset',
] as const;

/** Lists what keeps `score` from being practised as written; empty for a valid score. */
export function validateScore(score: Score): ScoreViolation[] {
  // A note of infinite length would make the list of bars infinite.
  const bars = listBars({ ...score, notes: score.notes.filter(hasValidTiming) });
  const violations = listLimitMessages(score).map((message) => ({ barNumber: 1, message }));

  score.notes.forEach((note, index) => {
    const messages = [checkTiming(note, score.notes[index - 1]), checkPlayability(note)];
    for (const message of messages) {
      if (message !== null) {
        violations.push({ barNumber: findBar(bars, note.startBeat).number, message });
      }
    }
  });
  return violations;
}

function listLimitMessages({ title, tempo, notes }: Score): string[] {
  return [
    checkRange('title length', title.trim().length, 1, MAX_TITLE_LENGTH),
    checkRange('tempo', tempo, MIN_TEMPO_BPM, MAX_TEMPO_BPM),
    checkRange('note count', notes.length, 1, MAX_NOTE_COUNT),
  ].filter((message) => message !== null);
}

function checkRange(name: string, value: number, min: number, max: number): string | null {
  return value >= min && value <= max ? null : `${name} must be in [${min}, ${max}], got ${value}`;
}

function hasValidTiming(note: Note): boolean {
  return note.startBeat >= 0 && note.durationBeats > 0 && Number.isFinite(getEndBeat(note));
}

function checkTiming(note: Note, previousNote: Note | undefined): string | null {
  if (!hasValidTiming(note)) {
    return `${formatPitch(note)} must have a finite startBeat >= 0 and durationBeats > 0, got ${note.startBeat} and ${note.durationBeats}`;
  }
  if (previousNote && note.startBeat < getEndBeat(previousNote) - BEAT_EPSILON) {
    return `${formatPitch(note)} starts at beat ${note.startBeat} and overlaps the previous note, which ends at beat ${getEndBeat(previousNote)}`;
  }
  return null;
}

function checkPlayability(note: Note): string | null {
  if (!Number.isInteger(note.midi) || !isInCelloRange(note.midi)) {
    return `${formatPitch(note)} is out of range: midi must be an integer in [${MIN_CELLO_MIDI}, ${MAX_CELLO_MIDI}], got ${note.midi}`;
  }
  if (!isPlayable(note)) {
    return `fingering (${formatFingering(note)}) does not produce ${formatPitch(note)}`;
  }
  const missingField = REQUIRED_FINGERING_FIELDS.find((field) => note[field] === null);
  if (missingField) {
    return `${formatPitch(note)} has no ${missingField}`;
  }
  return note.bow === 'none' ? `${formatPitch(note)} has no bow direction` : null;
}

function formatPitch(note: Note): string {
  return note.spelling ?? `MIDI note ${note.midi}`;
}

function formatFingering(note: Note): string {
  return FINGERING_FIELDS.filter((field) => note[field] !== null && note[field] !== undefined)
    .map((field) => `${field} ${note[field]}`)
    .join(', ');
}
