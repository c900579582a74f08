import * as fc from 'fast-check';

import { listEngravingFaults } from '../../../test/support/music/engravingFaults';
import { createTestScore } from '../../../test/support/music/scores';
import { writeBars } from '../../../test/support/music/writeBars';
import { computeSum } from '../math/statistics';
import { KEY_SIGS } from '../music/keys';
import { createNote } from '../music/score';
import { DEFAULT_NOTATION_OPTIONS, engraveScore } from './createEngraver';
import { getTupletRatio } from './writing/findTuplets';
import { getValueBeats } from './writing/noteValues';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 60 };

const plainDuration = fc.constantFrom(1 / 16, 1 / 8, 0.25, 0.375, 0.5, 0.75, 1, 1.5, 1.75, 2, 3, 9);
const anyDuration = fc.oneof(
  { weight: 4, arbitrary: plainDuration },
  { weight: 2, arbitrary: fc.constantFrom(1 / 3, 2 / 3, 1 / 5, 1 / 6, 1 / 7) },
  { weight: 1, arbitrary: fc.double({ min: 0.001, max: 5, noNaN: true }) },
);
const anyTimeSig = fc
  .tuple(fc.integer({ min: 1, max: 13 }), fc.constantFrom(1, 2, 4, 8, 16, 32))
  .map((meter) => meter.join('/'));

const noteFields = fc.record({
  midi: fc.oneof(
    { weight: 9, arbitrary: fc.integer({ min: 36, max: 81 }) },
    { weight: 1, arbitrary: fc.integer({ min: 0, max: 127 }) },
  ),
  bow: fc.constantFrom('none', 'down', 'up'),
  finger: fc.constantFrom(null, 0, 1, 2, 3, 4),
  string: fc.constantFrom('C', 'G', 'D', 'A'),
  position: fc.constantFrom('1st', 'upper 2nd', '4th', 'thumb'),
  extension: fc.constantFrom(undefined, 'forward', 'backward'),
  isThumb: fc.constantFrom(false, false, true),
  harmonicOffset: fc.constantFrom(undefined, 12),
  slur: fc.constantFrom(undefined, 'start', 'continue', 'stop'),
  articulation: fc.constantFrom(undefined, 'staccato', 'tenuto', 'accent'),
});

/** A run of notes and rests (null) of equal duration. */
function createRunArbitrary(duration) {
  return fc.record({
    duration,
    members: fc.array(fc.option(noteFields), { minLength: 1, maxLength: 7 }),
  });
}

/** One quarter note divided evenly. */
const tupletRun = createRunArbitrary(fc.constant(1)).map(({ members }) => ({
  members,
  duration: 1 / members.length,
}));

function convertRunsToNotes(runs) {
  let endBeat = 0;
  return runs.flatMap(({ duration, members }) =>
    members.flatMap((fields) => {
      const startBeat = endBeat;
      endBeat += duration;
      return fields ? [createNote({ ...fields, startBeat, durationBeats: duration })] : [];
    }),
  );
}

/** Changes at distinct, increasing beats after beat 0. */
function createChangesArbitrary(fields) {
  const startBeat = fc.integer({ min: 1, max: 60 }).map((eighthCount) => eighthCount / 2);
  return fc
    .uniqueArray(fc.record({ startBeat, ...fields }), {
      selector: (change) => change.startBeat,
      maxLength: 5,
    })
    .map((changes) => changes.sort((left, right) => left.startBeat - right.startBeat));
}

const anyScore = fc
  .record({
    notes: fc.array(createRunArbitrary(anyDuration)).map(convertRunsToNotes),
    keySig: fc.constantFrom(...KEY_SIGS),
    timeSig: anyTimeSig,
    pickupBeats: fc.constantFrom(0, 1 / 8, 1 / 3, 1),
    clef: fc.constant('mixed'),
    clefChanges: createChangesArbitrary({ clef: fc.constantFrom('bass', 'tenor', 'treble') }),
    keyChanges: createChangesArbitrary({ keySig: fc.constantFrom(...KEY_SIGS) }),
    meterChanges: createChangesArbitrary({ timeSig: anyTimeSig }),
    chords: createChangesArbitrary({
      symbol: fc.constantFrom('C', 'F#m7b5/C#'),
      durationBeats: fc.constant(0.5),
    }),
  })
  .map((fields) => createTestScore('r', fields));

test('draws any score without an overflow or a collision', () => {
  fc.assert(
    fc.property(
      anyScore,
      fc.integer({ min: 240, max: 1000 }),
      fc.boolean(),
      (score, width, showNoteNames) => {
        const systems = engraveScore(score, width, { ...DEFAULT_NOTATION_OPTIONS, showNoteNames });
        expect(systems.flatMap(listEngravingFaults)).toEqual([]);
      },
    ),
    RUN_PARAMETERS,
  );
});

test('draws every note of any score once, in order', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const noteIndices = engraveScore(score, 280)
        .flatMap((system) => system.bars.flatMap((bar) => bar.notes))
        .filter((note) => !note.isTiedFromPrevious)
        .map((note) => note.noteIndex);
      expect(noteIndices).toEqual([...score.notes.keys()]);
    }),
    RUN_PARAMETERS,
  );
});

test.each([
  ['plain values in any meter', createRunArbitrary(plainDuration), anyTimeSig],
  ['tuplets in simple meters', tupletRun, fc.constantFrom('2/4', '3/4', '4/4', '5/4', '2/2')],
])('preserves the duration of each note for %s', (_, run, timeSigArbitrary) => {
  fc.assert(
    fc.property(fc.array(run).map(convertRunsToNotes), timeSigArbitrary, (notes, timeSig) => {
      const events = writeBars(createTestScore('r', { notes, timeSig })).flat();
      notes.forEach((note, noteIndex) => {
        const durations = events
          .filter((event) => event.note?.noteIndex === noteIndex)
          .map(({ value, tuplet }) => getValueBeats(value) / (tuplet ? getTupletRatio(tuplet) : 1));
        expect(computeSum(durations)).toBeCloseTo(note.durationBeats, 6);
      });
    }),
    RUN_PARAMETERS,
  );
});
