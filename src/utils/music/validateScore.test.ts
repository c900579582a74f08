import { createTestScore } from '../../../test/support/music/scores';
import { addFingeringAndBowing } from '../fingering/addFingeringAndBowing';
import type { Note } from './types';
import { validateScore } from './validateScore';

const validScore = addFingeringAndBowing(createTestScore('D3:4 F#3:4'));

function validateSecondNote(fields: Partial<Note>) {
  const [firstNote, secondNote] = validScore.notes;
  return validateScore({ ...validScore, notes: [firstNote, { ...secondNote, ...fields }] });
}

test('a fingered and bowed score is valid', () => {
  expect(validateScore(validScore)).toEqual([]);
});

test.each<[string, Partial<Note>, string]>([
  ['a note below C2', { midi: 35 }, 'out of range'],
  ['a note above A5', { midi: 82 }, 'out of range'],
  ['a finger that does not produce the pitch', { finger: 4 }, 'does not produce F#3'],
  ['a string that does not produce the pitch', { string: 'A' }, 'does not produce F#3'],
  ['a missing string', { string: null }, 'has no string'],
  ['a missing finger', { finger: null }, 'has no finger'],
  ['a missing position', { position: null }, 'has no position'],
  ['a missing bow direction', { bow: 'none' }, 'has no bow direction'],
])('%s is reported with its bar', (_name, fields, expectedText) => {
  expect(validateSecondNote(fields)).toEqual([
    { barNumber: 2, message: expect.stringContaining(expectedText) },
  ]);
});

test('overlapping notes are reported', () => {
  expect(validateSecondNote({ startBeat: 3 })[0].message).toContain('overlaps');
});

test.each([0, NaN, Infinity])('a duration of %d beats is reported', (durationBeats) => {
  expect(validateSecondNote({ durationBeats })[0].message).toContain('durationBeats > 0');
});

test.each([
  [{ tempo: 39 }, 'tempo must be in [40, 160], got 39'],
  [{ tempo: 161 }, 'tempo must be in [40, 160], got 161'],
  [{ title: ' ' }, 'title length must be in [1, 80], got 0'],
  [{ title: 'a'.repeat(81) }, 'title length must be in [1, 80], got 81'],
  [{ notes: [] }, 'note count must be in [1, 10000], got 0'],
])('a score with %j is reported', (fields, message) => {
  expect(validateScore({ ...validScore, ...fields })).toEqual([{ barNumber: 1, message }]);
});
