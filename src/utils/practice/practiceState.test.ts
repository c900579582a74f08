import { createTestScore } from '../../../test/support/music/scores';
import { createPracticeState, reducePracticeState } from './practiceState';

/** Four bars of two notes. */
const SCORE = createTestScore('C3:2 D3:2 E3:2 F3:2 G3:2 A3:2 B3:2 C4:2');

function reduceActions(actions, options) {
  return actions.reduce(reducePracticeState, createPracticeState(SCORE, options));
}

function endPass(noteIndices, resumeNoteIndex) {
  const noteResults = noteIndices.map((noteIndex) => ({
    noteIndex,
    centsOff: 0,
    onsetErrorMs: 0,
    verdict: 'inTune',
  }));
  const result = { noteResults, timingMode: 'measured', durationSec: 5, resumeNoteIndex };
  return { type: 'passEnded', result, attemptId: 'attempt-1', startedAt: new Date(0) };
}

test('a pause resumes from the bar of the first note that has no result', () => {
  expect(reduceActions([endPass([0, 1, 2], 3)]).startBar).toBe(2);
});

test('a pass is recorded at the tempo chosen for it', () => {
  const actions = [{ type: 'tempoChanged', tempo: 120 }, endPass([0], 1)];

  expect(reduceActions(actions).attempt.tempo).toBe(120);
});

test('changing the mode closes the attempt and keeps the paused bar', () => {
  const actions = [endPass([0, 1], 2), { type: 'modeSelected', mode: 'wait' }];

  expect(reduceActions(actions)).toMatchObject({ attempt: null, startBar: 2 });
});

test('listening during a pause keeps the attempt', () => {
  const actions = [endPass([0, 1], 2), { type: 'listeningStarted' }, { type: 'runStopped' }];

  expect(reduceActions(actions).attempt.noteResults).toHaveLength(2);
});

test('listening clears the notice of an interruption', () => {
  const actions = [{ type: 'runStopped', problem: 'interrupted' }, { type: 'listeningStarted' }];

  expect(reduceActions(actions).problem).toBeNull();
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

test('options outside their limits are clamped', () => {
  expect(createPracticeState(SCORE, { fromBar: 9, toBar: -2, tempo: 500 })).toMatchObject({
    loopRange: { fromBar: 4, toBar: 4 },
    tempo: 160,
  });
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
