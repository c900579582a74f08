import { WEAK_ODD_HARMONICS } from '../../../test/support/audio/signals';
import {
  createTestTuner,
  generatePause,
  generateSound,
  generateStroke,
} from '../../../test/support/audio/tuner';

let tuner;

beforeEach(() => {
  tuner = createTestTuner();
});

test.each(['C', 'G', 'D', 'A'] as const)('Auto mode names the %s string', (string) => {
  tuner.playSignals(generateStroke(string, -60));

  expect(tuner.getReading()).toMatchObject({ string, cents: expect.closeTo(-60, 0) });
});

test.each([
  [-26, 'pegUp'],
  [-25, 'fineTunerUp'],
  [-6, 'fineTunerUp'],
  [-5, 'inTunePending'],
  [5, 'inTunePending'],
  [6, 'fineTunerDown'],
  [25, 'fineTunerDown'],
  [26, 'pegDown'],
])('%d cents gives %s', (cents, expectedHint) => {
  tuner.playSignals(generateStroke('D', cents));

  expect(tuner.getReading().hint).toBe(expectedHint);
});

test('a flat string gets "Turn peg up" within 0.6 s', () => {
  tuner.playSignals(generateStroke('A', -40, 0.6));

  expect(tuner.getMessage().title).toBe('Turn peg up');
});

test.each([
  [-12, 'Turn it clockwise to raise the D.'],
  [12, 'Turn it anticlockwise to lower the D.'],
])('the fine tuner at %d cents comes with its direction', (cents, detail) => {
  tuner.playSignals(generateStroke('D', cents));

  expect(tuner.getMessage()).toEqual({ title: 'Use fine tuner', detail });
});

test('a bow change does not interrupt the instruction', () => {
  tuner.playSignals(generateStroke('G', -40));

  expect(tuner.playSignals(generatePause(0.2), generateStroke('G', -40))).toEqual(['pegUp']);
});

test.each([50, 60])('a C string loosened to %d Hz is not taken for mains hum', (hz) => {
  tuner.playSignals(generateSound((timeSec) => Math.max(hz, 65.41 - 5 * timeSec), 4));

  expect(tuner.getReading()).toMatchObject({ string: 'C', hint: 'pegUp' });
});

test('silence is reported as too quiet', () => {
  tuner.playSignals(generateStroke('G', -40), generatePause(1));

  expect(tuner.getReading()).toEqual({ hint: 'lowConfidence', cause: 'tooQuiet' });
});

test('pure fifths lower the target of the C string by 5.87 cents', () => {
  tuner = createTestTuner({ temperament: 'pureFifths' });
  tuner.playSignals(generateStroke('C', 0));

  expect(tuner.getReading().cents).toBeCloseTo(5.87, 1);
});

describe('in tune', () => {
  test('"Hold it" shows until a second has passed', () => {
    tuner.playSignals(generateStroke('G', 0, 1));

    expect(tuner.getMessage().title).toBe('Hold it');
  });

  test('leaving the tolerance starts the second again', () => {
    const hints = tuner.playSignals(
      generateStroke('G', 0, 0.9),
      generateStroke('G', 12, 0.4),
      generateStroke('G', 0, 0.9),
    );

    expect(hints).not.toContain('inTune');
  });

  test('time on one string does not count for the next', () => {
    expect(
      tuner.playSignals(generateStroke('A', 0, 0.9), generateStroke('D', 0, 0.9)),
    ).not.toContain('inTune');
  });

  test('a C2 with odd harmonics 20 dB down gets no instruction to turn anything', () => {
    const hints = tuner.playSignals(generateSound(65.41, 1.5, { harmonics: WEAK_ODD_HARMONICS }));

    expect(hints).toEqual(['lowConfidence', 'inTunePending', 'inTune']);
  });

  test('the next string is suggested', () => {
    tuner.playSignals(generateStroke('A', 0, 1.5));

    expect(tuner.getMessage()).toEqual({ title: 'In tune', detail: 'Next, the D string.' });
  });

  test('the fourth string completes the tuning', () => {
    tuner.playSignals(
      ...(['A', 'D', 'G', 'C'] as const).map((string) => generateStroke(string, 0, 1.5)),
    );

    expect(tuner.getMessage().detail).toBe('All four strings are ready.');
  });

  test('a tick survives a brief deviation', () => {
    tuner.playSignals(generateStroke('A', 0, 1.5), generateStroke('A', -9, 0.5));

    expect(tuner.getState().tunedStrings).toEqual(['A']);
  });

  test('a string that has slipped loses its tick', () => {
    tuner.playSignals(generateStroke('A', 0, 1.5), generateStroke('A', -20, 1.5));

    expect(tuner.getState().tunedStrings).toEqual([]);
  });
});

describe('the wrong peg', () => {
  test('10 s of "Turn peg up" with no change, over several strokes, asks for a check', () => {
    tuner.playSignals(generateStroke('A', -50, 6), generatePause(1), generateStroke('A', -50, 6));

    expect(tuner.getMessage().title).toBe('Check the peg');
  });

  test('strokes that each start sharp do not count as a change', () => {
    const stroke = [generateStroke('A', [-30, -50], 0.5), generateStroke('A', -50, 1.5)];

    tuner.playSignals(...Array(7).fill(stroke).flat());

    expect(tuner.getMessage().title).toBe('Check the peg');
  });

  test('silence does not count towards the 10 s', () => {
    tuner.playSignals(generateStroke('A', -50, 4), generatePause(5), generateStroke('A', -50, 4));

    expect(tuner.getMessage().title).toBe('Turn peg up');
  });

  test('a string that is rising gets no such check', () => {
    tuner.playSignals(generateStroke('A', [-90, -40], 12));

    expect(tuner.getMessage().title).toBe('Turn peg up');
  });
});
