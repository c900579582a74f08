import { array, boolean, number, object, string } from 'yup';

import { TIME_SIG_PATTERN } from '@/utils/music/bars';
import { MAX_NOTE_COUNT, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/utils/music/limits';
import type { Score } from '@/utils/music/types';

import { decodeNote, encodeNote } from './noteCodec';
import { keySigField, scoreKindField, timestampField, validateStrictly } from './schemaFields';

const beatField = number().min(0).required();
const timeSigField = string().matches(TIME_SIG_PATTERN).required();

/** Validates everything but the contents of `notes`, which `decodeNote` checks. */
export const storedScoreSchema = object({
  id: string().required(),
  title: string().required(),
  kind: scoreKindField,
  clef: string().oneOf(['bass', 'tenor', 'mixed']).required(),
  keySig: keySigField,
  timeSig: timeSigField,
  tempo: number().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM).required(),
  beatUnit: number().positive().required(),
  pickupBeats: beatField,
  clefChanges: array(
    object({ startBeat: beatField, clef: string().oneOf(['bass', 'tenor', 'treble']).required() }),
  ).required(),
  keyChanges: array(object({ startBeat: beatField, keySig: keySigField })).required(),
  meterChanges: array(object({ startBeat: beatField, timeSig: timeSigField })).required(),
  notes: array().min(1).max(MAX_NOTE_COUNT).required(),
  chords: array(
    object({ symbol: string().required(), startBeat: beatField, durationBeats: beatField }),
  )
    .nullable()
    .defined(),
  tier: string().oneOf(['free', 'pro']).required(),
  ownerCreated: boolean().required(),
  createdAt: timestampField,
  composer: string(),
  compositionDate: string(),
  level: string().oneOf(['beginner', 'intermediate', 'advanced'] as const),
  description: string(),
  editionNote: string(),
  advice: string(),
});

export function encodeScore(score: Score): unknown {
  return { ...score, notes: score.notes.map(encodeNote) };
}

export function decodeScore(data: unknown): Score {
  const score = validateStrictly(storedScoreSchema, data);
  return { ...score, notes: score.notes.map(decodeNote) };
}
