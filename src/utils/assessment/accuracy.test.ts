import * as fc from 'fast-check';

import { computeAccuracy, computeExerciseScore } from './accuracy';
import { selectVerdict } from './verdict';

function createResult(centsOff, onsetErrorMs, fields = {}) {
  const measurements = { centsOff, onsetErrorMs, ...fields };
  return { noteIndex: 0, ...measurements, verdict: selectVerdict(measurements) };
}

const CORRECT = createResult(0, 0);
const LATE = createResult(0, 150);
const FLAT = createResult(-25, 0);
const UNTIMED = createResult(0, null);
const UNSURE = { noteIndex: 0, centsOff: null, onsetErrorMs: null, verdict: 'unsure' };
const MISSED = { ...UNSURE, verdict: 'missed' };

function scoreAttempt(noteResults, fields = {}) {
  const attempt = { noteCount: noteResults.length, timingMode: 'measured', isSustained: false };
  return computeExerciseScore({ noteResults, ...attempt, ...fields });
}

describe('selectVerdict', () => {
  test.each([
    [10, 80, 'inTune'],
    [-10, -80, 'inTune'],
    [11, 0, 'sharp'],
    [-11, 0, 'flat'],
    [0, 81, 'late'],
    [0, -81, 'early'],
    [-25, 150, 'flat'],
  ])('%i cents and %i ms is %s', (centsOff, onsetErrorMs, verdict) => {
    expect(selectVerdict({ centsOff, onsetErrorMs })).toBe(verdict);
  });

  test.each([
    [0.7, 'inTune'],
    [0.69, 'flat'],
  ])('a sustained note held in tune for %f of its length is %s', (inTuneFraction, verdict) => {
    expect(createResult(-2, 0, { inTuneFraction }).verdict).toBe(verdict);
  });
});

describe('computeAccuracy', () => {
  test.each([
    ['a late note that is in tune counts as in tune', LATE, 1, 0.5],
    ['a flat note that is on time counts as on time', FLAT, 0.5, 1],
    ['a flat note that is late counts against both', createResult(-25, 150), 0.5, 0.5],
    ['a missed note counts against both', MISSED, 0.5, 0.5],
    [
      'a note that wavered counts against pitch',
      createResult(0, 0, { inTuneFraction: 0.5 }),
      0.5,
      1,
    ],
    ['an unsure note is left out of both', UNSURE, 1, 1],
    ['an untimed note is left out of timing only', createResult(-25, null), 0.5, 1],
  ])('%s', (_, result, pitchAccuracy, timingAccuracy) => {
    expect(computeAccuracy([CORRECT, result])).toMatchObject({ pitchAccuracy, timingAccuracy });
  });

  test('0 / 0 is null', () => {
    expect(computeAccuracy([UNSURE])).toMatchObject({ pitchAccuracy: null, timingAccuracy: null });
  });
});

describe('computeExerciseScore', () => {
  test('is the mean of pitch and timing accuracy', () => {
    expect(scoreAttempt([CORRECT, FLAT, LATE, LATE])).toBe(0.625);
  });

  test('is pitch accuracy alone in a sustained-intonation lesson', () => {
    expect(scoreAttempt([CORRECT, FLAT, LATE, LATE], { isSustained: true })).toBe(0.75);
  });

  test('is pitch accuracy alone when no onset was timed', () => {
    expect(scoreAttempt([UNTIMED, createResult(25, null)])).toBe(0.5);
  });

  test.each([
    [7, 1],
    [6, null],
    [1, null],
  ])('with %i of 10 notes assessed it is %s', (assessedCount, expectedScore) => {
    const results = Array(10).fill(UNSURE).fill(CORRECT, 0, assessedCount);
    expect(scoreAttempt(results)).toBe(expectedScore);
  });

  test('does not exist for part of a score', () => {
    expect(scoreAttempt([CORRECT], { noteCount: 2 })).toBeNull();
  });

  test('does not exist without the metronome', () => {
    expect(scoreAttempt([UNTIMED], { timingMode: 'untimed' })).toBeNull();
  });

  test('never falls when a note is corrected', () => {
    const resultsArbitrary = fc.array(fc.constantFrom(CORRECT, LATE, FLAT, MISSED), {
      minLength: 1,
    });
    const property = fc.property(resultsArbitrary, (results) => {
      expect(scoreAttempt([CORRECT, ...results.slice(1)])).toBeGreaterThanOrEqual(
        scoreAttempt(results),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
