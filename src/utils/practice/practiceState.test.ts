import { createTestScore } from '../../../test/support/scores';
import { createPracticeState, reducePracticeState } from './practiceState';

/** Four bars of two notes. */
const SCORE = createTestScore('C3:2 D3:2 E3:2 F3:2 G3:2 A3:2 B3:2 C4:2');

function reduceActions(actions, options) {
  return actions.reduce(reducePracticeState, createPracticeState(SCORE, options));
}

function endPass(noteIndices, resumeNoteIndex, { verdict = 'inTune', attemptId = 'first' } = {}) {
  const noteResults = noteIndices.map((noteIndex) => ({
    noteIndex,
    centsOff: 0,
    onsetErrorMs: 0,
    verdict,
  }));
  const result = { noteResults, timingMode: 'measured', durationSec: 5, resumeNoteIndex };
  return { type: 'passEnded', result, attemptId, startedAt: new Date(0) };
}

test('a pause resumes from the bar of the first note that has no result', () => {
  expect(reduceActions([endPass([0, 1, 2], 3)]).startBar).toBe(2);
});

test('resuming to the end completes the same attempt', () => {
  const { attempt } = reduceActions([
    endPass([0, 1, 2], 3),
    endPass([2, 3, 4, 5, 6, 7], null, { attemptId: 'second' }),
  ]);

  expect(attempt).toMatchObject({ id: 'first', isPartial: false, durationSec: 10 });
});

test('a replayed note keeps only its later result', () => {
  const { attempt } = reduceActions([endPass([0], 1, { verdict: 'flat' }), endPass([0], 1)]);

  expect(attempt.noteResults.map((result) => result.verdict)).toEqual(['inTune']);
});

test('a pause during the count-in creates no attempt', () => {
  expect(reduceActions([endPass([], 0)]).attempt).toBeNull();
});

test('an attempt records the slowest tempo used', () => {
  const actions = [endPass([0, 1], 2), { type: 'tempoChanged', tempo: 120 }, endPass([2], 3)];

  expect(reduceActions(actions, { tempo: 60 }).attempt.tempo).toBe(60);
});

test('selecting another bar closes the attempt', () => {
  const actions = [endPass([0, 1], 2), { type: 'barSelected', barNumber: 1 }];

  expect(reduceActions(actions)).toMatchObject({ attempt: null, startBar: 1 });
});

test('touching a bar during a run changes nothing', () => {
  const actions = [{ type: 'playingStarted' }, { type: 'barSelected', barNumber: 3 }];

  expect(reduceActions(actions).startBar).toBe(1);
});

test('selecting a bar outside the loop ends the loop', () => {
  const state = reduceActions([{ type: 'barSelected', barNumber: 4 }], { fromBar: 1, toBar: 2 });

  expect(state).toMatchObject({ loopRange: null, startBar: 4 });
});

test('a loop stopped after one complete pass is not partial', () => {
  const state = reduceActions([endPass([0, 1], null), endPass([0], 1)], { fromBar: 1, toBar: 1 });

  expect(state.attempt.isPartial).toBe(false);
});

test('options outside their limits are clamped', () => {
  expect(createPracticeState(SCORE, { fromBar: 9, toBar: -2, tempo: 500 })).toMatchObject({
    loopRange: { fromBar: 4, toBar: 4 },
    tempo: 160,
  });
});

test('the silence before stopping a loop keeps the results of its last pass', () => {
  const actions = [endPass([0], null), endPass([0], 1, { verdict: 'unsure' })];
  const { attempt } = reduceActions(actions, { fromBar: 1, toBar: 1 });

  expect(attempt.noteResults[0].verdict).toBe('inTune');
});

test('reaching the end finishes the attempt', () => {
  expect(reduceActions([endPass([7], null)]).isFinished).toBe(true);
});

test('a denied permission is no problem while reading', () => {
  const actions = [
    { type: 'modeSelected', mode: 'reading' },
    { type: 'permissionChecked', isGranted: false },
  ];

  expect(reduceActions(actions).problem).toBeNull();
});
