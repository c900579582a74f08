import * as fc from 'fast-check';

import {
  assessMelody,
  assessSignal,
  createAssessorOptions,
  FIRST_BEAT_TIME_SEC,
  listVerdicts,
  SAMPLE_RATE_HZ,
  synthesizeMelody,
} from '../../../test/support/audio/assessment';
import { assessRecording } from '../../../test/support/audio/assessRecording';
import { parseNotes } from '../../../test/support/music/scores';
import { MAX_CELLO_MIDI, MIN_CELLO_MIDI } from '../music/limits';
import { spellMidi } from '../music/spelling';
import { createPracticeAssessor } from './practiceAssessor';

const MELODY = 'D3 E3 E3 G3';
const DEVIATIONS = { 1: { centsOff: 25 }, 3: { onsetErrorMs: 150 } };

function playUntil(beat) {
  const assessor = createPracticeAssessor(createAssessorOptions(MELODY));
  const samples = synthesizeMelody(MELODY).subarray(
    0,
    (FIRST_BEAT_TIME_SEC + beat) * SAMPLE_RATE_HZ,
  );
  return { assessor, update: assessor.pushSamples(samples) };
}

test('a note’s result arrives within half a second of its end', () => {
  expect(listVerdicts(playUntil(1.5).update)).toBe('inTune');
});

test('an attempt stopped part-way has no results for the notes that it did not reach', () => {
  expect(listVerdicts(playUntil(2.1).assessor.getAssessment())).toBe('inTune inTune');
});

test('an attempt stopped late in a note includes that note', () => {
  expect(listVerdicts(playUntil(0.8).assessor.getAssessment())).toBe('inTune');
});

test('a range that starts mid-score reports indices into the score', () => {
  const range = { notes: parseNotes(MELODY).slice(2), firstNoteIndex: 2, firstBeat: 2 };
  expect(assessSignal(MELODY, synthesizeMelody('E3 G3'), range).noteResults).toMatchObject([
    { noteIndex: 2, verdict: 'inTune' },
    { noteIndex: 3, verdict: 'inTune' },
  ]);
});

test('an assessor that joins a running capture keeps to the capture clock', () => {
  const options = { firstSampleTimeSec: 30, firstBeatTimeSec: 30 + FIRST_BEAT_TIME_SEC };
  const samples = synthesizeMelody(MELODY, { deviations: DEVIATIONS });
  expect(listVerdicts(assessSignal(MELODY, samples, options))).toBe('inTune sharp inTune late');
});

test.each([0.1, 3])('a gain of %f does not change the verdicts', (gain) => {
  const samples = synthesizeMelody(MELODY, { deviations: DEVIATIONS }).map(
    (sample) => sample * gain,
  );
  expect(listVerdicts(assessSignal(MELODY, samples))).toBe('inTune sharp inTune late');
});

describe('for any performance', () => {
  const RUNS = { seed: 3, numRuns: 15 };
  const FAULTS = {
    inTune: {},
    sharp: { centsOff: 25 },
    flat: { centsOff: -25 },
    early: { onsetErrorMs: -150 },
    late: { onsetErrorMs: 150 },
    unsure: { gain: 0 },
  };
  const formatMelody = (midis) => midis.map((midi) => spellMidi(midi, 'C')).join(' ');
  const melodyArbitrary = fc
    .tuple(
      fc.integer({ min: MIN_CELLO_MIDI, max: MAX_CELLO_MIDI - 12 }),
      fc.array(fc.constantFrom(0, 0, 1, 2, 5, 7, 12), { minLength: 5, maxLength: 5 }),
    )
    .map(([rootMidi, intervals]) => formatMelody(intervals.map((interval) => rootMidi + interval)));
  const tempoArbitrary = fc.integer({ min: 60, max: 110 });

  test('each note gets the verdict of its own fault', () => {
    const verdictsArbitrary = fc.array(fc.constantFrom(...Object.keys(FAULTS)), {
      minLength: 5,
      maxLength: 5,
    });
    const property = fc.property(
      melodyArbitrary,
      verdictsArbitrary,
      tempoArbitrary,
      (melody, verdicts, tempo) => {
        const deviations = verdicts.map((verdict) => ({ onsetErrorMs: 0, ...FAULTS[verdict] }));
        expect(listVerdicts(assessMelody(melody, { tempo, deviations }))).toBe(verdicts.join(' '));
      },
    );
    fc.assert(property, RUNS);
  });

  test('a semitone error is never in tune', () => {
    const property = fc.property(
      melodyArbitrary,
      fc.nat(4),
      fc.constantFrom(-100, 100),
      fc.integer({ min: 80, max: 480 }),
      (melody, noteIndex, centsOff, tempo) => {
        const { noteResults } = assessMelody(melody, {
          tempo,
          deviations: { [noteIndex]: { centsOff } },
        });
        expect(noteResults[noteIndex].verdict).toMatch(/sharp|flat|missed|unsure/);
      },
    );
    fc.assert(property, RUNS);
  });

  test('correct notes are never marked wrong, however fast', () => {
    const property = fc.property(
      melodyArbitrary,
      fc.integer({ min: 160, max: 900 }),
      (melody, tempo) => {
        expect(listVerdicts(assessMelody(melody, { tempo }))).not.toMatch(
          /sharp|flat|early|late|missed/,
        );
      },
    );
    fc.assert(property, RUNS);
  });

  test('the buffer size does not change the results', () => {
    const samples = synthesizeMelody(MELODY, { deviations: DEVIATIONS });
    const property = fc.property(
      fc.integer({ min: 64, max: 8192 }),
      fc.constantFrom(0, null),
      (bufferSize, latencySec) => {
        const options = createAssessorOptions(MELODY, { latencySec });
        expect(assessRecording(samples, options, bufferSize)).toEqual(
          assessRecording(samples, options),
        );
      },
    );
    fc.assert(property, { ...RUNS, numRuns: 5 });
  });
});
