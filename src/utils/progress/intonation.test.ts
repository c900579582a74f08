import { createTestNoteResult } from '../../../test/support/records/sessions';
import {
  createFirstPositionScore,
  PLAYER_COUNT,
  runScenario,
  SCENARIOS,
} from '../../../test/support/records/simulatedPlayers';
import type { SessionNoteResult } from '../assessment/types';
import { analyzeIntonation, listPitchBiases } from './intonation';
import { listMistunedStrings } from './openStrings';

const OPEN_D = { midi: 50, finger: 0 } as const;
const E = { midi: 52, finger: 1 } as const;
const F_SHARP = { midi: 54, finger: 3 } as const;
const G = { midi: 55, finger: 4 } as const;

/** Each session plays each of `notes` four times on the D string. */
function createSessions(sessionCount: number, notes: Partial<SessionNoteResult>[]) {
  const noteResults = notes.flatMap((note) => Array(4).fill(createTestNoteResult(note)));
  return Array(sessionCount).fill({ noteResults });
}

function listBiasedMidis(sessions: { noteResults: SessionNoteResult[] }[]) {
  return listPitchBiases(analyzeIntonation(sessions)).map((bias) => bias.midi);
}

test('a location that is flat in three practice sessions is a tendency', () => {
  const sessions = createSessions(3, [{ ...F_SHARP, centsOff: -18 }]);

  expect(analyzeIntonation(sessions)).toMatchObject([
    { status: 'flat', medianCents: -18, noteCount: 12 },
  ]);
});

test('two practice sessions support no tendency', () => {
  const sessions = createSessions(2, [{ ...F_SHARP, centsOff: -30 }]);

  expect(analyzeIntonation(sessions)[0].status).toBe('undetermined');
});

test('a consistent error within the tolerance is in tune', () => {
  const sessions = createSessions(10, [{ ...F_SHARP, centsOff: -7 }]);

  expect(analyzeIntonation(sessions)[0].status).toBe('inTune');
});

test('one long flat practice session does not outweigh several good ones', () => {
  const flatSession = createSessions(1, Array(50).fill({ ...F_SHARP, centsOff: -25 }));
  const goodSessions = createSessions(4, [{ ...F_SHARP, centsOff: -1 }]);

  expect(listBiasedMidis([...flatSession, ...goodSessions])).toEqual([]);
});

test.each<[string, Partial<SessionNoteResult>]>([
  ['an unsure note', { verdict: 'unsure', centsOff: -20 }],
  ['a missed note', { verdict: 'missed', centsOff: -20 }],
  ['a wrong note', { verdict: 'flat', centsOff: -100 }],
  ['a harmonic', { isHarmonic: true }],
  ['an open string', OPEN_D],
])('%s is left out of the map', (_name, note) => {
  expect(analyzeIntonation(createSessions(5, [note]))).toEqual([]);
});

test('a flat open string is reported as tuning', () => {
  const sessions = createSessions(5, [{ ...OPEN_D, centsOff: -20 }]);

  expect(listMistunedStrings(sessions)).toEqual([{ string: 'D', medianCents: -20 }]);
});

test('a whole hand that is flat on a tuned string is a tendency of each finger', () => {
  const flatNotes = [E, F_SHARP, G].map((note) => ({ ...note, centsOff: -20 }));
  const sessions = createSessions(5, [{ ...OPEN_D, centsOff: 0 }, ...flatNotes]);

  expect(listBiasedMidis(sessions)).toEqual([52, 54, 55]);
});

test('an error shared by a string that was never played open is not blamed on the fingers', () => {
  const flatNotes = [E, F_SHARP, G].map((note) => ({ ...note, centsOff: -20 }));

  expect(listBiasedMidis(createSessions(5, flatNotes))).toEqual([]);
});

test('a shared error that a few open notes cannot rule out is not blamed on the fingers', () => {
  const flatNotes = [E, F_SHARP, G].map((note) => ({ ...note, centsOff: -15 }));
  const sessions = createSessions(3, [{ ...OPEN_D, centsOff: -8 }, ...flatNotes]);

  expect(listBiasedMidis(sessions)).toEqual([]);
});

test('a flat note is found beside the only other note of its string', () => {
  const sessions = createSessions(5, [
    { ...E, centsOff: -5 },
    { ...F_SHARP, centsOff: -20 },
  ]);

  expect(listBiasedMidis(sessions)).toEqual([54]);
});

test('a flat finger on a flat string is not taken for a wrong note', () => {
  const tunedNotes = [OPEN_D, E, G].map((note) => ({ ...note, centsOff: -35 }));
  const sessions = createSessions(5, [...tunedNotes, { ...F_SHARP, centsOff: -55 }]);

  expect(listBiasedMidis(sessions)).toEqual([54]);
});

describe('200 simulated players with 12 cents of scatter and ten practice sessions', () => {
  const score = createFirstPositionScore(2);

  test.each(['one location biased', 'one finger biased'] as const)(
    'with %s by 18 cents, at least 95%% are told of it',
    (name) => {
      const { detectedCount } = runScenario(SCENARIOS[name], score);

      expect(detectedCount / PLAYER_COUNT).toBeGreaterThanOrEqual(0.95);
    },
  );

  test.each(Object.entries(SCENARIOS))(
    'with %s, at most 5%% are told of a false tendency',
    (_name, scenario) => {
      const { falseClaimCount } = runScenario(scenario, score);

      expect(falseClaimCount / PLAYER_COUNT).toBeLessThanOrEqual(0.05);
    },
  );
});
