import * as fc from 'fast-check';

import { BOWED_HARMONICS, mixSignals, SINE_HARMONICS } from '../../../test/support/audio/signals';
import {
  createTestTuner,
  generatePause,
  generateSound,
  generateStroke,
} from '../../../test/support/audio/tuner';
import { shiftByCents } from '../music/tuning';

const BOW_CHANGE = generatePause(0.4);

let tuner;

beforeEach(() => {
  tuner = createTestTuner();
});

describe('a string that is followed', () => {
  test('a D raised 400 cents is a sharp D, not a flat A', () => {
    tuner.playSignals(generateStroke('D', [0, 400], 2), generateStroke('D', 400));

    expect(tuner.getReading()).toMatchObject({ string: 'D', hint: 'pegDown' });
  });

  test('it stays a D across bow changes, all the way to the pitch of the A', () => {
    tuner.playSignals(
      generateStroke('D', [0, 300]),
      BOW_CHANGE,
      generateStroke('D', [360, 600]),
      BOW_CHANGE,
      generateStroke('D', 650),
    );

    expect(tuner.getReading()).toMatchObject({ string: 'D', hint: 'pegDown' });
  });

  test('past +100 cents it is called too tight', () => {
    tuner.playSignals(generateStroke('G', [0, 130]));

    expect(tuner.getMessage()).toEqual({
      title: 'Turn peg down',
      detail: 'The G string is too tight and could break.',
    });
  });

  test('an overtightened D is not taken for a flat A after a long pause', () => {
    tuner.playSignals(
      generateStroke('D', [0, 650], 2),
      generatePause(20),
      generateStroke('D', 650),
    );

    expect(tuner.getReading().hint).toBe('confirmString');
  });

  test('a string raised in silent steps never gets "Turn peg up"', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('C', 'G', 'D'),
        fc.integer({ min: 80, max: 340 }),
        fc.constantFrom(0, 0.4, 3),
        (string, stepCents, pauseSec) => {
          const strokes = Array.from({ length: Math.ceil(700 / stepCents) }, (_, index) => [
            generateStroke(string, index * stepCents, 0.7),
            generatePause(pauseSec),
          ]);

          expect(createTestTuner().playSignals(...strokes.flat())).not.toContain('pegUp');
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  test('crossing to the next string needs no question', () => {
    const hints = tuner.playSignals(generateStroke('A', 0), generateStroke('D', -40));

    expect(hints).toEqual(['lowConfidence', 'inTunePending', 'pegUp']);
  });
});

describe('a sound that starts more than 100 cents from its target', () => {
  test('gets a question and no instruction in Auto mode', () => {
    expect(tuner.playSignals(generateStroke('A', -110))).toEqual([
      'lowConfidence',
      'confirmString',
    ]);
  });

  test('gets a question and no instruction with a string selected', () => {
    tuner.applyEvent({ type: 'selectString', string: 'A' });

    expect(tuner.playSignals(generateStroke('D', 0))).toEqual(['lowConfidence', 'confirmString']);
  });

  test('selecting another string while one is sounding also asks', () => {
    tuner.playSignals(generateStroke('D', 0));
    tuner.applyEvent({ type: 'selectString', string: 'A' });

    expect(tuner.playSignals(generateStroke('D', 0))).toEqual(['confirmString']);
  });

  test('stays unidentified when it is turned towards a target', () => {
    const hints = tuner.playSignals(generateStroke('D', [300, 650], 2), generateStroke('D', 650));

    expect(hints).toEqual(['lowConfidence', 'confirmString']);
  });

  test('the question waits while the player puts the bow down', () => {
    tuner.playSignals(generateStroke('A', -300), generatePause(5));

    expect(tuner.getMessage().title).toBe('Which string?');
  });

  test('the answer waits while the player picks the bow up', () => {
    tuner.playSignals(generateStroke('A', -300), generatePause(1));
    tuner.applyEvent({ type: 'confirmString', string: 'A' });
    tuner.playSignals(generatePause(5), generateStroke('A', -300));

    expect(tuner.getReading()).toMatchObject({ string: 'A', hint: 'pegUp' });
  });

  test('the answer holds while a slack A is brought up through D', () => {
    tuner.playSignals(generateStroke('A', -900));
    tuner.applyEvent({ type: 'confirmString', string: 'A' });

    expect(tuner.playSignals(generateStroke('A', [-900, -50], 4))).toEqual(['pegUp']);
  });

  test('a slack C is followed from 45 Hz', () => {
    tuner.playSignals(generateSound(45));
    tuner.applyEvent({ type: 'confirmString', string: 'C' });
    tuner.playSignals(generateSound(45));

    expect(tuner.getReading()).toMatchObject({ hint: 'pegUp', hz: expect.closeTo(45, 1) });
  });
});

describe('sounds that must not give "Turn peg up"', () => {
  describe.each([
    ['G', 'D'],
    ['D', 'A'],
    ['C', 'G'],
  ] as const)('%s with %s', (lower, upper) => {
    test.each([
      [0, 0],
      [-40, -40],
      [-40, 0],
      [0, -40],
    ])('at %d and %d cents is unclear throughout', (lowerCents, upperCents) => {
      const doubleStop = mixSignals(
        generateStroke(lower, lowerCents, 3),
        generateStroke(upper, upperCents, 3),
      );

      expect(tuner.playSignals(doubleStop)).toEqual(['lowConfidence']);
    });
  });

  test.each([
    ['bowed', BOWED_HARMONICS],
    ['sine', SINE_HARMONICS],
  ])('two %s tones at once ask for one string', (_, harmonics) => {
    tuner.playSignals(
      mixSignals(generateSound(98, 1, { harmonics }), generateSound(147, 1, { harmonics })),
    );

    expect(tuner.getMessage()).toEqual({
      title: 'Listening unclear',
      detail: expect.stringContaining('Bow one string'),
    });
  });

  test.each([
    ['C', 1200],
    ['C', 1902],
    ['G', 1200],
    ['D', 1200],
    ['D', 1902],
  ] as const)('a harmonic of the %s string, %d cents up', (string, cents) => {
    expect(tuner.playSignals(generateStroke(string), generateStroke(string, cents))).not.toContain(
      'pegUp',
    );
  });

  test('a flat D with the A string brushed 12 dB softer', () => {
    const samples = mixSignals(
      generateStroke('D', -40, 2),
      generateSound(220, 2, { levelDbfs: -32 }),
    );

    expect(tuner.playSignals(samples)).not.toContain('pegUp');
  });

  test('the harmonic of a sharp G string, which lands just below A', () => {
    const hints = tuner.playSignals(generateStroke('G', [0, 150]), generateStroke('G', 1350));

    expect(hints).not.toContain('pegUp');
  });

  test('a voice whose pitch wanders below the D string', () => {
    const getHz = (timeSec) => shiftByCents(142, 30 * Math.sin(2 * Math.PI * 2 * timeSec));

    expect(tuner.playSignals(generateSound(getHz, 4))).not.toContain('pegUp');
  });

  test.each([
    [50, 440],
    [60, 440],
    [60, 415],
    [100, 466],
    [150, 466],
  ])('mains hum at %d Hz with A4 = %d', (hz, a4Hz) => {
    expect(createTestTuner({ a4Hz }).playSignals(generateSound(hz, 2))).not.toContain('pegUp');
  });

  test('mains hum that the player has named as the C string', () => {
    tuner.playSignals(generateSound(50));
    tuner.applyEvent({ type: 'confirmString', string: 'C' });

    expect(tuner.playSignals(generateSound(50, 2))).toEqual(['lowConfidence']);
  });
});
