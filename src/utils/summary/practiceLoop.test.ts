import { createTestNoteResult } from '../../../test/support/records/sessions';
import { selectPracticeLoop } from './practiceLoop';

function selectLoop(barNumbers, tempoBpm = 80) {
  return selectPracticeLoop(
    barNumbers.map((barNumber) => createTestNoteResult({ barNumber })),
    tempoBpm,
  );
}

test('the loop spans the faults at three quarters of the tempo', () => {
  expect(selectLoop([5, 2, 3])).toEqual({ fromBar: 2, toBar: 5, tempo: 60 });
});

test('faults far apart give the stretch that holds the most', () => {
  expect(selectLoop([1, 20, 21, 24, 40])).toMatchObject({ fromBar: 20, toBar: 24 });
});

test('the tempo does not fall below 40', () => {
  expect(selectLoop([1], 44).tempo).toBe(40);
});
