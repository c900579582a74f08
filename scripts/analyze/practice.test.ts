import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  FIRST_BEAT_TIME_SEC,
  SAMPLE_RATE_HZ,
  synthesizeMelody,
} from '../../test/support/audio/assessment';
import { parseNotes } from '../../test/support/music/scores';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { writeWav } from '../support/wav';
import { analyzeFile } from './practice';

const directory = createTemporaryDirectory();

/** The recording is of "D3 E3" with a sharp E, and ends with that note. */
function analyzeRecording(description) {
  const wavPath = path.join(directory, 'take.wav');
  const samples = synthesizeMelody('D3 E3', { deviations: { 1: { centsOff: 25 } } });
  writeWav(wavPath, {
    samples: samples.slice(0, (FIRST_BEAT_TIME_SEC + 2) * SAMPLE_RATE_HZ),
    sampleRateHz: SAMPLE_RATE_HZ,
  });
  writeFileSync(path.join(directory, 'take.json'), JSON.stringify(description));
  return analyzeFile(wavPath);
}

test('every note gets a result, and those after the end of the recording are unsure', () => {
  const notes = parseNotes('D3 E3 F#3');
  expect(
    analyzeRecording({ tempo: 60, firstBeatTimeSec: FIRST_BEAT_TIME_SEC, notes }),
  ).toMatchObject({
    noteResults: [{ verdict: 'inTune' }, { verdict: 'sharp' }, { verdict: 'unsure' }],
    pitchAccuracy: 0.5,
    timingAccuracy: 1,
    unsureCount: 1,
  });
});

test('a missing field is named', () => {
  expect(() => analyzeRecording({ tempo: 60, notes: [] })).toThrow('firstBeatTimeSec');
});
