import * as fc from 'fast-check';

import { generateHumNotes, synthesizeHum, trackPitch } from '../../../test/support/audio/hums';
import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import { transcribeMelody } from './transcribeMelody';

const SEED = 7;

const frameRunArbitrary = fc.record({
  frameCount: fc.integer({ min: 1, max: 12 }),
  hz: fc.option(fc.integer({ min: 45, max: 1000 })),
  levelDbfs: fc.integer({ min: -50, max: -10 }),
});
const framesArbitrary = fc.array(frameRunArbitrary, { maxLength: 60, size: 'max' }).map((runs) =>
  runs
    .flatMap(({ frameCount, ...fields }) => new Array(frameCount).fill(fields))
    .map((fields, index) => ({
      ...fields,
      timeSec: index * FRAME_HOP_SEC,
      confidence: 1,
      purity: 1,
    })),
);

test('a clear, detached hum gives every note, at its pitch and within 50 ms of its onset', () => {
  const voiceArbitrary = fc.record({
    offsetCents: fc.integer({ min: -40, max: 40 }),
    vibratoCents: fc.integer({ min: 0, max: 30 }),
    levelDbfs: fc.integer({ min: -40, max: -12 }),
  });
  fc.assert(
    fc.property(fc.nat(), voiceArbitrary, (tuneSeed, voice) => {
      const expectedNotes = generateHumNotes(tuneSeed, 4);

      expect(transcribeMelody(trackPitch(synthesizeHum(expectedNotes, voice)))).toMatchObject(
        expectedNotes.map(({ midi, onsetSec }) => ({
          midi,
          onsetSec: expect.closeTo(onsetSec, 1),
        })),
      );
    }),
    { seed: SEED, numRuns: 20 },
  );
});

test('any frames give whole MIDI numbers, in order and without overlaps', () => {
  fc.assert(
    fc.property(framesArbitrary, (frames) =>
      transcribeMelody(frames).every(
        ({ midi, onsetSec, offsetSec }, index, notes) =>
          Number.isInteger(midi) &&
          onsetSec < offsetSec &&
          offsetSec <= (notes[index + 1]?.onsetSec ?? Infinity),
      ),
    ),
    { seed: SEED },
  );
});
