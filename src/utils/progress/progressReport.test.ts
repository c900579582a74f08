import { simulateSessions, type SimulatedPlayer } from '../../../dev/history/simulateSessions';
import { createTestNoteResult, createTestSession } from '../../../test/support/records/sessions';
import { createFirstPositionScore } from '../../../test/support/records/simulatedPlayers';
import type { Note } from '../music/types';
import { averageTrendEnds, listDailyTotals } from './dailyTotals';
import { compareDrill, selectBaselineSessions } from './drillComparison';
import { generateDrill } from './generateDrill';
import { analyzeIntonation } from './intonation';
import { describeSessionResult } from './progressText';
import { findTimingTendency } from './timingTendency';

const scores = [createFirstPositionScore(4)];

function simulatePlayer(traits: Partial<SimulatedPlayer>, sessionCount = 6) {
  return simulateSessions({ scatterCents: 2, ...traits }, { scores, sessionCount });
}

describe('timing tendency', () => {
  test.each([
    [-50, 'rushing'],
    [50, 'dragging'],
    [10, 'centred'],
  ])('a bias of %d ms is %s', (biasMs, expectedStatus) => {
    expect(findTimingTendency(simulatePlayer({ biasMs })).status).toBe(expectedStatus);
  });

  test('two practice sessions support no tendency', () => {
    expect(findTimingTendency(simulatePlayer({ biasMs: -50 }, 2)).status).toBe('undetermined');
  });

  test('practice sessions assessed for steadiness only support no tendency', () => {
    const sessions = simulatePlayer({}).map((session) => ({
      ...session,
      timingMode: 'steadiness' as const,
    }));

    expect(findTimingTendency(sessions).status).toBe('undetermined');
  });
});

describe('daily totals', () => {
  test('the durations of a day are added up, and days without practice are kept', () => {
    const sessions = [60, 90].map((durationSec) =>
      createTestSession({ durationSec, localDate: '2027-01-07' }),
    );

    expect(listDailyTotals(sessions, '2027-01-08', 3).map((day) => day.durationSec)).toEqual([
      0, 150, 0,
    ]);
  });

  test('the accuracy of a day weighs each note alike', () => {
    const sessions = [
      createTestSession({ noteResults: Array(9).fill(createTestNoteResult({ centsOff: 0 })) }),
      createTestSession({ noteResults: [createTestNoteResult({ centsOff: 30 })] }),
    ];

    expect(listDailyTotals(sessions, '2027-01-08', 1)[0].pitchAccuracy).toBe(0.9);
  });

  test('a trend compares the first third of the days with the last', () => {
    expect(averageTrendEnds([60, 70, 99, 10, 80, 90])).toEqual([65, 85]);
  });

  test('a day with one assessed note has no accuracy', () => {
    expect(listDailyTotals([createTestSession()], '2027-01-08', 1)[0].pitchAccuracy).toBeNull();
  });
});

test('a practice session that was mostly unsure lists no percentages', () => {
  const [session] = simulatePlayer({ unsureFraction: 0.8 }, 1);

  expect(describeSessionResult(session)).toBe('Too little was heard');
});

describe('drill headline', () => {
  test.each<[string, (note: Note) => boolean]>([
    ['Your third finger runs flat on D and A', (note) => note.finger === 3 && note.midi > 50],
    ['Your third finger runs flat on every string', (note) => note.finger === 3],
    ['Your F sharp on the D string sits low', (note) => note.midi === 54],
    ['Work on your least steady notes', () => false],
  ])('the title is %s', (expectedTitle, isFlat) => {
    const sessions = simulatePlayer({ getBiasCents: (note) => (isFlat(note) ? -18 : 0) });

    expect(generateDrill(analyzeIntonation(sessions), '2027-01-08')?.description).toBe(
      expectedTitle,
    );
  });
});

describe('drill comparison', () => {
  const simulateFSharp = (cents: number) =>
    simulatePlayer({ getBiasCents: (note) => (note.midi === 54 ? cents : 0) });
  const earlierSessions = simulateFSharp(-25);

  test.each([
    [-3, 'inTune'],
    [-15, 'closer'],
    [-25, 'unchanged'],
    [-35, 'further'],
    [20, 'overcorrected'],
  ])('moving from -25 to %d cents is %s', (cents, outcome) => {
    expect(compareDrill(simulateFSharp(cents)[0], earlierSessions)).toMatchObject([{ outcome }]);
  });

  test('a second attempt has the same baseline as the first', () => {
    const sessions = earlierSessions.map((session, index) =>
      index === 4 ? { ...session, scoreId: 'drill-2027-01-08' } : session,
    );

    expect(selectBaselineSessions(sessions, 'drill-2027-01-08')).toEqual(sessions.slice(0, 4));
  });

  test('a single note of the drill is not compared', () => {
    expect(compareDrill(createTestSession(), earlierSessions)).toEqual([]);
  });
});
