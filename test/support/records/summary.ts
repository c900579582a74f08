import type { Repositories } from '@/services/storage/repositories';
import {
  createPracticeSession,
  type PracticeSessionFields,
} from '@/utils/assessment/practiceSession';
import type { NoteResult, PracticeSession } from '@/utils/assessment/types';
import { selectVerdict } from '@/utils/assessment/verdict';
import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';
import type { Score } from '@/utils/music/types';
import { createSessionReview, type SessionReview } from '@/utils/summary/sessionReview';

import { createTestScore } from '../music/scores';

export const SESSION_ID = 'session-1';

type Outcome =
  | 'unsure'
  | 'missed'
  | { centsOff?: number; onsetErrorMs?: number | null; inTuneFraction?: number };

/** By note index. A note without an entry was played correctly. */
export type Outcomes = Record<number, Outcome | undefined>;
export type SessionFields = Partial<PracticeSessionFields> & { playedCount?: number };

export function createPlayedSession(
  score: Score,
  outcomes: Outcomes = {},
  fields: SessionFields = {},
): PracticeSession {
  return createPracticeSession({
    id: SESSION_ID,
    score,
    startedAt: new Date(),
    durationSec: 54,
    tempo: 72,
    timingMode: 'measured',
    isPartial: fields.playedCount !== undefined,
    isSustained: false,
    noteResults: score.notes
      .slice(0, fields.playedCount)
      .map((_, noteIndex) => createResult(noteIndex, outcomes[noteIndex])),
    ...fields,
  });
}

/** A fingered idea in D major. */
export function createIdeaScore(melody: string, overrides: Partial<Score> = {}): Score {
  return addFingeringAndBowing(
    createTestScore(melody, { id: 'idea-1', kind: 'idea', keySig: 'D', ...overrides }),
  );
}

export function createTestReview(
  melody: string,
  outcomes?: Outcomes,
  fields?: SessionFields,
): SessionReview {
  const score = createIdeaScore(melody);
  return createSessionReview(createPlayedSession(score, outcomes, fields), score);
}

export function saveAsIdea({ ideas }: Repositories, score: Score) {
  return ideas.saveIdea({
    scoreId: score.id,
    score,
    source: 'file',
    originalFileName: null,
    importMonth: '2027-01',
    importOrdinal: 1,
    updatedAt: score.createdAt,
  });
}

function createResult(noteIndex: number, outcome: Outcome = {}): NoteResult {
  if (typeof outcome === 'string') {
    return { noteIndex, centsOff: null, onsetErrorMs: null, verdict: outcome };
  }
  const measurements = { centsOff: 0, onsetErrorMs: 0, ...outcome };
  return { noteIndex, ...measurements, verdict: selectVerdict(measurements) };
}
