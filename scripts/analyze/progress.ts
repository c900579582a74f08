import { array, boolean, number, object, string, type InferType } from 'yup';

import type { Verdict } from '@/utils/assessment/types';
import { assignFingering, clearUnplayableFingerings } from '@/utils/fingering/assignFingering';
import { FINGERS, isPlayable } from '@/utils/fingering/placements';
import { createNote } from '@/utils/music/score';
import { STRING_NAMES } from '@/utils/music/tuning';
import type { Finger, Note } from '@/utils/music/types';
import { generateDrill } from '@/utils/progress/generateDrill';
import { analyzeIntonation, listPitchBiases } from '@/utils/progress/intonation';
import type { LocatedResult } from '@/utils/progress/pitchSamples';
import { getReportStartTimestamp } from '@/utils/progress/progressReport';
import { formatLocalDate } from '@/utils/time/localDate';

import { readJson } from '../support/files';

const noteSchema = object({
  midi: number().integer().required(),
  startBeat: number().required(),
  durationBeats: number().required(),
  string: string().oneOf(STRING_NAMES).nullable().default(null),
  finger: number<Finger>().oneOf(FINGERS).nullable().default(null),
  isThumb: boolean(),
  harmonicOffset: number(),
});

const sessionSchema = object({
  scoreId: string().required(),
  startedAt: string()
    .required()
    .test('timestamp', '${path} must be a timestamp', (value) => !Number.isNaN(Date.parse(value))),
  noteResults: array(
    object({
      noteIndex: number().integer().min(0).required(),
      centsOff: number().nullable().default(null),
      onsetErrorMs: number().nullable().default(null),
      verdict: string<Verdict>().required(),
    }),
  ).required(),
});

/** Only the fields that the analysis reads; any others are ignored. */
const inputSchema = object({
  scores: array(
    object({ id: string().required(), notes: array(noteSchema).required() }),
  ).required(),
  sessions: array(sessionSchema).required(),
});

/** Reports on the 30 days that end with the file's latest practice session. */
export function analyzeFile(filePath: string): object {
  const input = inputSchema.validateSync(readJson(filePath), { stripUnknown: true });
  const notesByScoreId = new Map(input.scores.map(({ id, notes }) => [id, completeNotes(notes)]));
  const sessions = input.sessions.map((session) => ({
    startedAt: new Date(session.startedAt).toISOString(),
    noteResults: joinNoteFacts(session, notesByScoreId.get(session.scoreId) ?? []),
  }));
  const lastDate = sessions
    .map((session) => formatLocalDate(new Date(session.startedAt)))
    .sort()
    .pop();
  if (lastDate === undefined) {
    return { pitchBiases: [], drill: null };
  }

  const startedSince = getReportStartTimestamp(lastDate);
  const locations = analyzeIntonation(
    sessions.filter(({ startedAt }) => startedAt >= startedSince),
  );
  return {
    pitchBiases: listPitchBiases(locations).map((bias) => ({
      string: bias.string,
      midi: bias.midi,
      medianCents: bias.medianCents,
    })),
    drill: generateDrill(locations, lastDate),
  };
}

/** Gives each note a playable string and finger, keeping its string wherever that is possible. */
function completeNotes(inputNotes: InferType<typeof noteSchema>[]): Note[] {
  const notes = inputNotes
    .map(createNote)
    .map((note) => (isPlayable(note) ? note : { ...note, finger: null }));
  return assignFingering(clearUnplayableFingerings(notes));
}

/** Leaves out results whose score or note is not in the file, as after an idea was deleted. */
function joinNoteFacts(
  session: InferType<typeof sessionSchema>,
  notes: readonly Note[],
): LocatedResult[] {
  return session.noteResults
    .filter(({ noteIndex }) => noteIndex < notes.length)
    .map((result) => {
      const note = notes[result.noteIndex];
      return {
        ...note,
        ...result,
        isThumb: Boolean(note.isThumb),
        isHarmonic: note.harmonicOffset !== undefined,
      };
    });
}
