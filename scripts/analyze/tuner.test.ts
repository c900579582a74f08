import path from 'node:path';

import { generateTone } from '../../test/support/audio/signals';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { writeWav } from '../support/wav';
import { analyzeFile } from './tuner';

const directory = createTemporaryDirectory();

test('a WAV file is analysed at its own sample rate', () => {
  const filePath = path.join(directory, 'g-string.wav');
  const sampleRateHz = 48_000;
  writeWav(filePath, {
    samples: generateTone({ hz: 98, durationSec: 1.5, sampleRateHz }),
    sampleRateHz,
  });

  expect(analyzeFile(filePath).readings.at(-1)).toEqual({
    timeSec: expect.closeTo(1.45, 1),
    string: 'G',
    cents: expect.closeTo(0, 0),
    hint: 'inTune',
  });
});
