import * as fc from 'fast-check';
import { Note } from 'tonal';

import {
  BOWED_HARMONICS,
  concatenateSignals,
  generateNoise,
  generateSilence,
  generateTone,
  mixSignals,
  SINE_HARMONICS,
  splitSignal,
  TEST_SAMPLE_RATE_HZ,
  WEAK_ODD_HARMONICS,
} from '../../../test/support/audio/signals';
import { computeMean } from '../math/statistics';
import { computeCents, convertMidiToHz, shiftByCents } from '../music/tuning';
import { createPitchTracker, FRAME_DURATION_SEC, FRAME_HOP_SEC } from './createPitchTracker';

function trackPitch(samples, options = {}) {
  return createPitchTracker({ sampleRateHz: TEST_SAMPLE_RATE_HZ, ...options }).pushSamples(samples);
}

function generateNote(name, options = {}) {
  return generateTone({ hz: Note.freq(name), durationSec: 0.4, ...options });
}

/** Returns the distinct note names in order of appearance; null stands for unsure frames. */
function listNoteNames(frames) {
  return [...new Set(frames.map(({ hz }) => hz && Note.fromFreq(hz)))];
}

function measureWorstErrorCents(
  hz,
  { sampleRateHz = TEST_SAMPLE_RATE_HZ, harmonics = BOWED_HARMONICS } = {},
) {
  const frames = trackPitch(generateTone({ hz, durationSec: 0.15, sampleRateHz, harmonics }), {
    sampleRateHz,
  });
  return findWorstErrorCents(frames, hz);
}

function findWorstErrorCents(frames, expectedHz) {
  return Math.max(...frames.map((frame) => Math.abs(computeCents(frame.hz ?? 0, expectedHz))));
}

describe.each([8000, 16_000, 44_100, 48_000])('at %d Hz', (sampleRateHz) => {
  const frequenciesHz = Array.from({ length: 136 }, (_, index) =>
    convertMidiToHz(36 + index / 3, 440),
  );

  test.each([
    ['sine', SINE_HARMONICS],
    ['bowed', BOWED_HARMONICS],
  ])('steady %s tones from C2 to A5 are within 0.5 cent', (_, harmonics) => {
    const errors = frequenciesHz.map((hz) =>
      measureWorstErrorCents(hz, { sampleRateHz, harmonics }),
    );

    expect(Math.max(...errors)).toBeLessThan(0.5);
  });

  test('there are at least 40 frames a second', () => {
    const frames = trackPitch(generateSilence(2, sampleRateHz), { sampleRateHz });

    expect(frames.length).toBeGreaterThanOrEqual(80);
  });
});

test.each([45, 1000])('the range reaches %d Hz', (hz) => {
  expect(measureWorstErrorCents(hz)).toBeLessThan(0.5);
});

test.each([11_025, 12_000, 22_050, 24_000, 32_000, 96_000])(
  'a sine at C2 is within 0.5 cent at a sample rate of %d Hz',
  (sampleRateHz) => {
    const options = { sampleRateHz, harmonics: SINE_HARMONICS };

    expect(measureWorstErrorCents(65.41, options)).toBeLessThan(0.5);
  },
);

describe('choice of octave', () => {
  test.each(['C2', 'G2', 'D3', 'A3'])(
    '%s with odd harmonics 20 dB down keeps its octave',
    (name) => {
      expect(
        listNoteNames(trackPitch(generateNote(name, { harmonics: WEAK_ODD_HARMONICS }))),
      ).toEqual([name]);
    },
  );

  test('weak odd harmonics that are close to the noise still decide the octave', () => {
    const samples = mixSignals(
      generateNote('G2', { harmonics: WEAK_ODD_HARMONICS, durationSec: 2 }),
      generateNoise({ durationSec: 2, levelDbfs: -25 }),
    );
    const sustainedFrames = trackPitch(samples).filter(({ timeSec }) => timeSec > 0.2);

    expect(listNoteNames(sustainedFrames)).toEqual(['G2']);
  });

  test('C2 is found without its lowest three harmonics', () => {
    const harmonics = BOWED_HARMONICS.map((amplitude, index) => (index < 3 ? 0 : amplitude));

    expect(listNoteNames(trackPitch(generateNote('C2', { harmonics })))).toEqual(['C2']);
  });

  test('one sympathetic partial an octave below does not lower the note', () => {
    const sympathetic = generateNote('A3', { harmonics: SINE_HARMONICS, levelDbfs: -40 });

    expect(
      listNoteNames(trackPitch(mixSignals(generateNote('A4'), sympathetic))).filter(Boolean),
    ).toEqual(['A4']);
  });
});

describe('changes of note', () => {
  test.each([
    ['A3', 'D3'],
    ['D3', 'G2'],
    ['G2', 'D3'],
    ['G3', 'D3'],
    ['E3', 'D3'],
  ])('%s is reported over %s ringing 6 dB lower', (name, ringingName) => {
    const samples = mixSignals(generateNote(name), generateNote(ringingName, { levelDbfs: -26 }));

    expect(listNoteNames(trackPitch(samples)).filter(Boolean)).toEqual([name]);
  });

  test.each([
    ['C2', 'C3'],
    ['C3', 'C2'],
    ['A3', 'A4'],
    ['D3', 'Eb3'],
  ])('after %s, %s is reported as soon as it fills the window', (firstName, secondName) => {
    const frames = trackPitch(
      concatenateSignals(generateNote(firstName), generateNote(secondName)),
    );
    const laterFrames = frames.filter(({ timeSec }) => timeSec > 0.4 + FRAME_DURATION_SEC / 2);

    expect(listNoteNames(laterFrames)).toEqual([secondName]);
  });

  test('each note of a slur at ten notes a second is reported at its centre', () => {
    const names = ['G2', 'D3', 'B3', 'A3', 'C4', 'C3', 'E3', 'F3'];
    const hz = (timeSec) => Note.freq(names[Math.floor(10 * timeSec)]);
    const frames = trackPitch(generateTone({ hz, durationSec: 0.8 }));
    const centerFrames = frames.filter(
      ({ timeSec }) => Math.abs((timeSec % 0.1) - 0.05) < FRAME_HOP_SEC / 2,
    );

    expect(listNoteNames(centerFrames)).toEqual(names);
  });

  test('vibrato of ±30 cents averages to its centre', () => {
    const hz = (timeSec) => shiftByCents(220, 30 * Math.sin(2 * Math.PI * 6 * timeSec));
    const frames = trackPitch(generateTone({ hz, durationSec: 1 + FRAME_DURATION_SEC }));

    expect(Math.abs(computeMean(frames.map((frame) => computeCents(frame.hz, 220))))).toBeLessThan(
      1,
    );
  });

  test('timeSec is the centre of the window', () => {
    const getHz = (timeSec) => 200 + 20 * timeSec;
    const frame = trackPitch(generateTone({ hz: getHz, durationSec: 0.5 }))[10];

    expect(frame.hz).toBeCloseTo(getHz(frame.timeSec), 1);
  });
});

describe('confidence', () => {
  test('silence is unsure', () => {
    expect(trackPitch(generateSilence(0.1))).toMatchObject([{ hz: null, confidence: 0 }]);
  });

  test('noise is unsure', () => {
    expect(listNoteNames(trackPitch(generateNoise({ durationSec: 10 })))).toEqual([null]);
  });

  test.each([
    [-52, null],
    [-48, 'D3'],
  ])('a tone at %d dBFS gives %s', (levelDbfs, expectedName) => {
    expect(listNoteNames(trackPitch(generateNote('D3', { levelDbfs })))).toEqual([expectedName]);
  });

  test.each([0.8, 0.95])(
    'exactly the frames below a threshold of %d are unsure',
    (confidenceThreshold) => {
      const fadingNote = generateNote('D3', { durationSec: 1 }).map(
        (sample, index, { length }) => sample * (1 - index / length),
      );
      const samples = mixSignals(fadingNote, generateNoise({ durationSec: 1 }));
      const frames = trackPitch(samples, { confidenceThreshold });

      expect(frames.map(({ hz }) => hz === null)).toEqual(
        frames.map(({ confidence }) => confidence < confidenceThreshold),
      );
    },
  );
});

describe('input', () => {
  test('frames do not depend on the buffer size', () => {
    const samples = mixSignals(
      generateNote('G2'),
      generateNoise({ durationSec: 0.4, levelDbfs: -30 }),
    );
    const expectedFrames = trackPitch(samples);

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 8192 }), (bufferSize) => {
        const tracker = createPitchTracker({ sampleRateHz: TEST_SAMPLE_RATE_HZ });
        const frames = splitSignal(samples, bufferSize).flatMap((buffer) =>
          tracker.pushSamples(buffer),
        );

        expect(frames).toEqual(expectedFrames);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test.each([16_000, 44_100, 48_000])(
    'a DC offset does not move the pitch at %d Hz',
    (sampleRateHz) => {
      const note = generateNote('C2', { sampleRateHz, harmonics: SINE_HARMONICS, levelDbfs: -40 });
      const frames = trackPitch(
        note.map((sample) => sample + 0.5),
        { sampleRateHz },
      );

      expect(findWorstErrorCents(frames, Note.freq('C2'))).toBeLessThan(0.5);
    },
  );

  test('tracking recovers after a buffer of NaN', () => {
    const frames = trackPitch(
      concatenateSignals(generateSilence(0.1).fill(NaN), generateNote('D3')),
    );

    expect(listNoteNames(frames)).toEqual([null, 'D3']);
  });

  test('an impossible sample rate is rejected', () => {
    expect(() => createPitchTracker({ sampleRateHz: 0 })).toThrow('sampleRateHz must be in');
  });
});
