import {
  assessSignal,
  createAssessorOptions,
  generateClicks,
  listVerdicts,
  SAMPLE_RATE_HZ,
  synthesizeMelody,
} from '../../../test/support/audio/assessment';
import { generateNoise, mixSignals, splitSignal } from '../../../test/support/audio/signals';
import { estimateLatencySec } from './latency';
import { createPracticeAssessor } from './practiceAssessor';

const MELODY = 'D3 D3 E3:0.5 F#3:0.5 G3 A3';
const ALL_CORRECT = 'inTune inTune inTune inTune inTune inTune';
const COUNT_IN_TIMES_SEC = [0.2, 0.7, 1.2, 1.7];
const OPTIONS = {
  tempo: 120,
  firstBeatTimeSec: 2.2,
  countInClickTimesSec: COUNT_IN_TIMES_SEC,
  latencySec: null,
};

function recordWithHeadphones(latencySec, options = {}) {
  const firstBeatTimeSec = OPTIONS.firstBeatTimeSec + latencySec;
  return synthesizeMelody(MELODY, { ...OPTIONS, ...options, firstBeatTimeSec });
}

function recordWithSpeaker(latencySec, options = {}) {
  const clickTimesSec = Array.from({ length: 9 }, (_, beat) => 0.2 + beat / 2 + latencySec);
  return mixSignals(
    recordWithHeadphones(latencySec, options),
    generateClicks(clickTimesSec, options.sampleRateHz),
  );
}

describe('when the count-in reaches the microphone', () => {
  test.each([16_000, 44_100, 48_000])('the round trip is measured at %i Hz', (sampleRateHz) => {
    const samples = recordWithSpeaker(0.14, { sampleRateHz });
    expect(assessSignal(MELODY, samples, { ...OPTIONS, sampleRateHz })).toMatchObject({
      timingMode: 'measured',
      latencySec: expect.closeTo(0.14, 2),
    });
  });

  test.each([0.04, 0.14, 0.25])(
    'a correct performance delayed by %f s is on time',
    (latencySec) => {
      expect(listVerdicts(assessSignal(MELODY, recordWithSpeaker(latencySec), OPTIONS))).toBe(
        ALL_CORRECT,
      );
    },
  );

  test('a player who is always behind the click is late', () => {
    const deviations = Array(6).fill({ onsetErrorMs: 150 });
    const assessment = assessSignal(MELODY, recordWithSpeaker(0.04, { deviations }), OPTIONS);
    expect(listVerdicts(assessment)).toBe('late late late late late late');
  });

  test('faint clicks are found under a cello and noise', () => {
    const samples = mixSignals(
      generateClicks(COUNT_IN_TIMES_SEC.map((timeSec) => timeSec + 0.1)).map(
        (sample) => sample / 10,
      ),
      synthesizeMelody('G2:3', { firstBeatTimeSec: 0 }),
      generateNoise({ durationSec: 3, levelDbfs: -45, sampleRateHz: SAMPLE_RATE_HZ }),
    );
    expect(assessSignal(MELODY, samples, OPTIONS).latencySec).toBeCloseTo(0.1, 2);
  });

  test('listening continues until the delayed last note has arrived', () => {
    const assessor = createPracticeAssessor(createAssessorOptions(MELODY, OPTIONS));
    const writtenEndSec = 4.7;
    const samples = recordWithSpeaker(0.25).subarray(0, (writtenEndSec + 0.25) * SAMPLE_RATE_HZ);
    expect(assessor.pushSamples(samples).isComplete).toBe(false);
  });
});

describe('with headphones', () => {
  test('timing is assessed for steadiness only', () => {
    expect(assessSignal(MELODY, recordWithHeadphones(0.14), OPTIONS)).toMatchObject({
      timingMode: 'steadiness',
      latencySec: null,
    });
  });

  test.each([0, 0.04, 0.14, 0.25, 0.4])('a constant offset of %f s is removed', (latencySec) => {
    expect(listVerdicts(assessSignal(MELODY, recordWithHeadphones(latencySec), OPTIONS))).toBe(
      ALL_CORRECT,
    );
  });

  test('no more than 400 ms is removed', () => {
    const samples = synthesizeMelody('D3 E3 F#3', {
      ...OPTIONS,
      firstBeatTimeSec: OPTIONS.firstBeatTimeSec + 0.55,
    });
    expect(listVerdicts(assessSignal('D3 E3 F#3', samples, OPTIONS))).toBe('late late late');
  });

  describe('a late first note', () => {
    const samples = recordWithHeadphones(0.1, {
      deviations: { 0: { onsetErrorMs: 150 }, 1: { onsetErrorMs: 0 } },
    });

    test('passes while playing', () => {
      const assessor = createPracticeAssessor(createAssessorOptions(MELODY, OPTIONS));
      const liveResults = splitSignal(samples, 1024).flatMap(
        (buffer) => assessor.pushSamples(buffer).noteResults,
      );
      expect(liveResults[0].verdict).toBe('inTune');
    });

    test('is reassessed as late at the end', () => {
      expect(listVerdicts(assessSignal(MELODY, samples, OPTIONS))).toBe(
        'late inTune inTune inTune inTune inTune',
      );
    });
  });

  test('noise is not taken for the count-in', () => {
    const noise = generateNoise({ durationSec: 3, sampleRateHz: SAMPLE_RATE_HZ });
    expect(assessSignal(MELODY, noise, OPTIONS).latencySec).toBeNull();
  });
});

describe('estimateLatencySec', () => {
  test('one stray click is not a measurement', () => {
    expect(estimateLatencySec([0, 1, 2, 3], [1.2])).toBeNull();
  });

  test('a stray click does not disturb the count-in', () => {
    expect(estimateLatencySec([0, 1, 2], [0.1, 1.1, 1.3, 2.1])).toBeCloseTo(0.1);
  });

  test('a latency longer than one beat is not mistaken for a shorter one', () => {
    expect(estimateLatencySec([0, 0.375, 0.75], [0.4, 0.775, 1.15])).toBeCloseTo(0.4);
  });
});
