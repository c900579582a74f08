import * as fc from 'fast-check';

import { mixSignals } from '../../../test/support/audio/signals';
import {
  createTestTuner,
  generatePause,
  generateSound,
  generateStroke,
} from '../../../test/support/audio/tuner';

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

  test('it stays a D when another string rings during the turn', () => {
    const ringingC = generateSound(65.41, 1, { levelDbfs: -26 });

    tuner.playSignals(
      generateStroke('D'),
      mixSignals(generateStroke('D', [0, 300]), ringingC),
      generateStroke('D', 300),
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

  test('a sound as short as a syllable leaves no question', () => {
    tuner.playSignals(generateSound(180, 0.3), generatePause(1));

    expect(tuner.getMessage().title).toBe('Play a string');
  });

  test('stays unidentified when it is turned towards a target in short strokes', () => {
    const shortStrokes = [400, 500].flatMap((cents) => [
      generateStroke('D', cents, 0.3),
      generatePause(1),
    ]);

    tuner.playSignals(...shortStrokes, generateStroke('D', 640));

    expect(tuner.getReading().hint).toBe('confirmString');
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
