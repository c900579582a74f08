import {
  applyDecay,
  assessSignal,
  generateClicks,
  generateToneAt,
  getNoteHz,
  listVerdicts,
  SAMPLE_RATE_HZ,
} from '../../../test/support/audio/assessment';
import { mixSignals } from '../../../test/support/audio/signals';
import { clampValue } from '../math/statistics';
import { shiftByCents } from '../music/tuning';

const HZ = getNoteHz('D3');

describe('a bow change that alters only the tone colour', () => {
  const CROSSFADE_SEC = 0.06;

  /** `changeSec` counts from the first sample. */
  function generateBowChange(changeSec) {
    const tone = { hz: HZ, durationSec: 2 };
    const downBow = generateToneAt(0, { ...tone, harmonics: [1, 0.6, 0.7, 0.3] });
    const upBow = generateToneAt(0, { ...tone, harmonics: [0.6, 1, 0.3, 0.7] });
    return downBow.map((sample, index) => {
      const upBowGain = clampValue((index / SAMPLE_RATE_HZ - changeSec) / CROSSFADE_SEC, 0, 1);
      return (1 - upBowGain) * sample + upBowGain * upBow[index];
    });
  }

  test.each([
    [1.85, 'early'],
    [2.15, 'late'],
  ])('at %f s, for a beat at 2 s, is %s', (changeSec, verdict) => {
    expect(listVerdicts(assessSignal('D3 D3', generateBowChange(changeSec)))).toBe(
      `inTune ${verdict}`,
    );
  });

  test('is not confused with the stronger change at the end of the note', () => {
    const samples = applyDecay(generateBowChange(2), 1.2, 150);
    expect(listVerdicts(assessSignal('D3 D3:0.5', samples))).toBe('inTune inTune');
  });
});

describe('a repeated note that sounds like a held one', () => {
  const untimedResult = { noteIndex: 1, centsOff: 0, onsetErrorMs: null, verdict: 'inTune' };
  const heldTone = generateToneAt(0, { hz: HZ, durationSec: 2 });

  test('counts for pitch and is left out of timing', () => {
    expect(assessSignal('D3 D3', heldTone).noteResults[1]).toEqual(untimedResult);
  });

  test('gets no onset from a loud metronome click', () => {
    const samples = mixSignals(heldTone, generateClicks([1, 2]));
    expect(assessSignal('D3 D3', samples).noteResults[1]).toEqual(untimedResult);
  });

  test('gets no onset from vibrato', () => {
    const hz = (timeSec) =>
      shiftByCents(getNoteHz('E4'), 30 * Math.sin(2 * Math.PI * 5.5 * timeSec));
    const { noteResults } = assessSignal('E4 E4', generateToneAt(0, { hz, durationSec: 2 }));
    expect(noteResults[1].onsetErrorMs).toBeNull();
  });
});
