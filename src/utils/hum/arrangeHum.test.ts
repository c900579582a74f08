import * as fc from 'fast-check';

import { createHumNotes, TWINKLE } from '../../../test/support/audio/hums';
import { formatMelody } from '../../../test/support/music/scores';
import { createDraftScore, createIdeaScore } from '../arrangement/createIdeaScore';
import { validateScore } from '../music/validateScore';
import { arrangeHum } from './arrangeHum';

const arrangeMelody = (melody, tempoBpm = 100) => arrangeHum(createHumNotes(melody, tempoBpm));

test('two notes are not a melody', () => {
  expect(arrangeMelody('C3 D3')).toBeNull();
});

test('suggests the key and meter of the tune', () => {
  expect(arrangeMelody(TWINKLE)).toMatchObject({ keySig: 'G', timeSig: '4/4' });
});

test.each([72, 90, 112])('suggests a tempo within 3%% of %i BPM', (tempoBpm) => {
  expect(Math.abs(arrangeMelody(TWINKLE, tempoBpm).quartersPerMinute / tempoBpm - 1)).toBeLessThan(
    0.03,
  );
});

test('writes even notes when one comes 80 ms late', () => {
  const notes = createHumNotes('C3 D3:0.5 E3:0.5 F3 G3 F3 E3 D3:2');
  notes[2].onsetSec += 0.08;

  expect(formatMelody(arrangeHum(notes).notes)).toBe('C3 D3:0.5 E3:0.5 F3 G3 F3 E3 D3:2');
});

test.each([
  ['leaves a tune that lies in first position', 'G3 A3 D4', 'G3 A3 D4'],
  ['moves a high voice down into first position', 'C5 E5 G5', 'C3 E3 G3'],
  ['moves a tune below the C string up', 'B1 D2 G2', 'B2 D3 G3'],
  ['puts a tune too wide for first position as low as it goes', 'A3 E4 A5', 'A2 E3 A4'],
  ['moves single notes when no octave holds the tune', 'B1 D3 B5', 'B2 D3 B4'],
])('%s', (_, melody, expected) => {
  expect(formatMelody(arrangeMelody(melody).notes)).toBe(expected);
});

test('any notes become a valid score for the cello', () => {
  const noteArbitrary = fc.record({
    midi: fc.integer({ min: 35, max: 84 }),
    durationMs: fc.integer({ min: 70, max: 1500 }),
    gapMs: fc.integer({ min: 0, max: 1000 }),
  });
  fc.assert(
    fc.property(fc.array(noteArbitrary, { minLength: 3, maxLength: 20 }), (fields) => {
      let offsetSec = 0;
      const notes = fields.map(({ midi, durationMs, gapMs }) => {
        const onsetSec = offsetSec + gapMs / 1000;
        offsetSec = onsetSec + durationMs / 1000;
        return { midi, onsetSec, offsetSec };
      });

      const score = createIdeaScore(createDraftScore(arrangeHum(notes)), { title: 'Hum' });

      expect(validateScore(score)).toEqual([]);
      expect(score.notes).toHaveLength(notes.length);
    }),
    { seed: 7, numRuns: 40 },
  );
});
