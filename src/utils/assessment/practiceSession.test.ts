import { createTestScore } from '../../../test/support/music/scores';
import { addFingeringAndBowing } from '../fingering/addFingeringAndBowing';
import { createPracticeSession, mergeNoteResults } from './practiceSession';

function createResult(noteIndex, centsOff = 0) {
  return { noteIndex, centsOff, onsetErrorMs: 0, verdict: 'inTune' };
}

const FIELDS = {
  id: 'session',
  score: addFingeringAndBowing(createTestScore('D3:4 E3 F#3')),
  startedAt: new Date(2027, 0, 8, 23, 59),
  durationSec: 5,
  tempo: 60,
  noteResults: [createResult(0), createResult(1), createResult(2)],
  timingMode: 'measured',
  isPartial: false,
  isSustained: false,
};

test('a session stores the facts of each note, so that it outlives its score', () => {
  expect(createPracticeSession(FIELDS).noteResults[2]).toMatchObject({
    midi: 54,
    string: 'D',
    finger: 3,
    barNumber: 2,
  });
});

test('a session is dated by the local calendar day', () => {
  expect(createPracticeSession(FIELDS).localDate).toBe('2027-01-08');
});

test.each([
  [false, 1],
  [true, null],
])('with isPartial %s the exercise score is %s', (isPartial, exerciseScore) => {
  expect(createPracticeSession({ ...FIELDS, isPartial }).exerciseScore).toBe(exerciseScore);
});

test('a later pass replaces the results of the notes that it repeats', () => {
  const merged = mergeNoteResults(
    [createResult(1), createResult(2)],
    [createResult(0, 5), createResult(1, 5)],
  );
  expect(merged).toEqual([createResult(0, 5), createResult(1, 5), createResult(2)]);
});
