import type { PracticeSession, SessionNoteResult } from '@/utils/assessment/types';

export function createTestNoteResult(
  overrides: Partial<SessionNoteResult> = {},
): SessionNoteResult {
  return {
    noteIndex: 0,
    barNumber: 1,
    midi: 54,
    string: 'D',
    finger: 3,
    isThumb: false,
    isHarmonic: false,
    verdict: 'inTune',
    centsOff: -4,
    onsetErrorMs: 20,
    ...overrides,
  };
}

/** `localDate` follows `startedAt` in UTC unless it is overridden. */
export function createTestSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  const startedAt = overrides.startedAt ?? '2027-01-08T12:00:00.000Z';
  return {
    id: `session-${startedAt}`,
    scoreId: 'test-score',
    scoreTitle: 'Test score',
    scoreKind: 'repertoire',
    keySig: 'D',
    startedAt,
    localDate: startedAt.slice(0, 'YYYY-MM-DD'.length),
    durationSec: 60,
    tempo: 80,
    pitchAccuracy: 1,
    timingAccuracy: 1,
    exerciseScore: 1,
    unsureCount: 0,
    isPartial: false,
    timingMode: 'measured',
    noteResults: [createTestNoteResult()],
    ...overrides,
  };
}
