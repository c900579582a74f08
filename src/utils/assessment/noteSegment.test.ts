import {
  assessMelody,
  assessSignal,
  delaySignal,
  generateToneAt,
  getNoteHz,
  listVerdicts,
  SAMPLE_RATE_HZ,
  synthesizeMelody,
} from '../../../test/support/audio/assessment';
import { generateNoise, mixSignals } from '../../../test/support/audio/signals';

/** Onsets are dated to about one hop of 23 ms. */
const ONSET_PRECISION_MS = 40;

test.each([
  ['D3 E3 F#3', -150, 'early'],
  ['D3 E3 F#3', 150, 'late'],
  ['D3 E3 F#3', 40, 'inTune'],
  ['D3 D3 D3', -150, 'early'],
  ['D3 D3 D3', 150, 'late'],
  ['C2 C3 C2', 150, 'late'],
])('the middle note of %s, shifted by %i ms, is %s', (melody, onsetErrorMs, verdict) => {
  const assessment = assessMelody(melody, { deviations: { 1: { onsetErrorMs } }, tempo: 120 });
  expect(listVerdicts(assessment)).toBe(`inTune ${verdict} inTune`);
});

test.each([
  [500, 'late'],
  [-400, 'early'],
])('an entry that is %i ms out is still %s', (onsetErrorMs, verdict) => {
  const { noteResults } = assessMelody('D3:2 E3:2 F#3', { deviations: { 1: { onsetErrorMs } } });
  expect(noteResults[1].verdict).toBe(verdict);
});

test.each(['C2', 'D3', 'G4'])('five repetitions of %s a second are each on time', (name) => {
  const assessment = assessMelody(`${name} ${name} ${name} F3`, { tempo: 300 });
  expect(listVerdicts(assessment)).toBe('inTune inTune inTune inTune');
});

test('an early repetition is named although it ends just after its beat', () => {
  const samples = synthesizeMelody('D3:0.85 D3:0.2');
  expect(listVerdicts(assessSignal('D3 D3:0.3', samples))).toBe('inTune early');
});

test('a slurred pitch change is an onset', () => {
  const hz = (timeSec) => getNoteHz(timeSec < 1.15 ? 'E3' : 'F3');
  const { noteResults } = assessSignal('E3 F3', generateToneAt(0, { hz, durationSec: 2 }));
  expect(Math.abs(noteResults[1].onsetErrorMs - 150)).toBeLessThan(ONSET_PRECISION_MS);
});

test('a slow swell is dated from its start', () => {
  const swell = generateToneAt(1, { hz: getNoteHz('G2'), durationSec: 1 }).map(
    (sample, index) => sample * Math.min(1, (index / SAMPLE_RATE_HZ - 2) / 0.4),
  );
  const samples = mixSignals(generateToneAt(0, { hz: getNoteHz('D3'), durationSec: 1.05 }), swell);
  expect(listVerdicts(assessSignal('D3 G2', samples))).toBe('inTune inTune');
});

describe('a punctual note', () => {
  function assessWithNoise(noiseOptions) {
    const noise = generateNoise({ sampleRateHz: SAMPLE_RATE_HZ, ...noiseOptions });
    const tone = generateToneAt(1, { hz: getNoteHz('E3'), durationSec: 1, levelDbfs: -26 });
    return assessSignal('D3 E3', mixSignals(delaySignal(noise, 0), tone)).noteResults[1];
  }

  test.each([1, 2, 3])('is on time after loud noise of seed %i', (seed) => {
    const { onsetErrorMs } = assessWithNoise({ durationSec: 1, levelDbfs: -18, seed });
    expect(Math.abs(onsetErrorMs ?? Infinity)).toBeLessThan(ONSET_PRECISION_MS);
  });

  test('is not timed when noise hides its start', () => {
    expect(assessWithNoise({ durationSec: 1.2, levelDbfs: -14 })).toMatchObject({
      verdict: 'inTune',
      onsetErrorMs: null,
    });
  });
});
