import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { analyzeFile } from './progress';

const temporaryDirectory = createTemporaryDirectory();

const F_SHARP = {
  midi: 54,
  startBeat: 0,
  durationBeats: 1,
  bow: 'down',
  finger: 3,
  string: 'D',
  position: 'I',
};
const FLAT_F_SHARP = { string: 'D', midi: 54, medianCents: -18 };

const flatSessions = Array.from({ length: 9 }, (_, index) => ({
  scoreId: 'study',
  startedAt: `2020-03-0${index + 1}T12:00:00Z`,
  noteResults: [{ noteIndex: 0, centsOff: -18.2, onsetErrorMs: 0, verdict: 'flat' }],
}));

function analyzeInput(notes: object[], sessions: object[]) {
  const filePath = path.join(temporaryDirectory, 'input.json');
  writeFileSync(filePath, JSON.stringify({ scores: [{ id: 'study', notes }], sessions }));
  return analyzeFile(filePath);
}

test('a result takes its location from the score', () => {
  expect(analyzeInput([F_SHARP], flatSessions)).toMatchObject({ pitchBiases: [FLAT_F_SHARP] });
});

test('a note with no fingering takes the assigned one', () => {
  const note = { ...F_SHARP, finger: null, string: null, position: null };

  expect(analyzeInput([note], flatSessions)).toMatchObject({ pitchBiases: [FLAT_F_SHARP] });
});

test('the drill is a score', () => {
  expect(analyzeInput([F_SHARP], flatSessions)).toMatchObject({ drill: { kind: 'exercise' } });
});

test('practice sessions more than 30 days before the latest are left out', () => {
  const laterSession = { ...flatSessions[0], startedAt: '2020-06-01T12:00:00Z' };

  expect(analyzeInput([F_SHARP], [...flatSessions, laterSession])).toMatchObject({
    pitchBiases: [],
  });
});

test('practice sessions whose score is absent are left out', () => {
  const sessions = flatSessions.map((session) => ({ ...session, scoreId: 'deleted' }));

  expect(analyzeInput([F_SHARP], sessions)).toEqual({ pitchBiases: [], drill: null });
});

test('no practice sessions give no biases and no drill', () => {
  expect(analyzeInput([F_SHARP], [])).toEqual({ pitchBiases: [], drill: null });
});

test('a malformed field is named', () => {
  expect(() => analyzeInput([{ ...F_SHARP, string: 'E' }], [])).toThrow(
    'scores[0].notes[0].string',
  );
});
