import { BOWED_HARMONICS, mixSignals, SINE_HARMONICS } from '../../../test/support/audio/signals';
import { createTestTuner, generateSound, generateStroke } from '../../../test/support/audio/tuner';
import { shiftByCents } from '../music/tuning';

let tuner;

beforeEach(() => {
  tuner = createTestTuner();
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

  test('mains hum that remains when a C string near 60 Hz stops', () => {
    tuner.playSignals(generateStroke('C', [0, -140], 2), generateSound(60, 1, { levelDbfs: -30 }));

    expect(tuner.getReading()).toEqual({ hint: 'lowConfidence', cause: 'mainsHum' });
  });

  test('mains hum that the player has named as the C string', () => {
    tuner.playSignals(generateSound(50));
    tuner.applyEvent({ type: 'confirmString', string: 'C' });

    expect(tuner.playSignals(generateSound(50, 2))).toEqual(['lowConfidence']);
  });
});
