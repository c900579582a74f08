import * as fc from 'fast-check';

import { parseNotes } from '../../../test/support/music/scores';
import { getEndBeat } from '../music/bars';
import { quantizeFreeRhythm } from './quantizeFreeRhythm';

test('a waltz with an upbeat is barred in 3/4 with a pickup', () => {
  const notes = parseNotes('D3 G3:2 B3 A3:2 G3 E3:2 D3 G3:3').map((note) => ({
    midi: note.midi,
    onsetSec: 0.7 * note.startBeat,
    offsetSec: 0.7 * getEndBeat(note),
  }));

  expect(quantizeFreeRhythm(notes)).toMatchObject({ timeSig: '3/4', pickupBeats: 1 });
});

test('every note is kept, whatever the timing', () => {
  const property = fc.property(
    fc.array(fc.nat(5000), { minLength: 1, maxLength: 30 }),
    (intervalsMs) => {
      let onsetSec = 0;
      const notes = intervalsMs.map((intervalMs) => {
        onsetSec += intervalMs / 1000;
        return { midi: 50, onsetSec, offsetSec: onsetSec + 0.1 };
      });

      expect(quantizeFreeRhythm(notes).notes).toHaveLength(notes.length);
    },
  );

  fc.assert(property, { seed: 1 });
});
