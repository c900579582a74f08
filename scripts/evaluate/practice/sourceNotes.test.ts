import { generateSilence, TEST_SAMPLE_RATE_HZ } from '../../../test/support/audio/signals';
import { decodeAudio } from '../../support/sox';
import { loadCellos } from './sourceNotes';

jest.mock('../../support/sox');

test('a source whose recordings have no measurable pitch is not a cello', () => {
  jest
    .mocked(decodeAudio)
    .mockReturnValue({ samples: generateSilence(0.2), sampleRateHz: TEST_SAMPLE_RATE_HZ });
  const recording = { source: 'silent', kind: 'note', articulation: 'sustain', midi: 57 };

  expect(loadCellos([recording])).toEqual([]);
});
