import { assessSignal, generateToneAt, getNoteHz } from '../../../test/support/audio/assessment';
import { shiftByCents } from '../music/tuning';
import { hasWavered } from './verdict';

function assessContour(getCents, { durationSec = 3, isSustained = true } = {}) {
  const hz = (timeSec) => shiftByCents(getNoteHz('E3'), getCents(timeSec));
  const samples = generateToneAt(0, { hz, durationSec });
  return assessSignal(`E3:${durationSec}`, samples, { isSustained }).noteResults[0];
}

function createVibrato(rateHz, centerCents = 0) {
  return (timeSec) => centerCents + 30 * Math.sin(2 * Math.PI * rateHz * timeSec);
}

test.each([0.3, 0.5, 2])('vibrato of ±30 cents on a note of %f s is in tune', (durationSec) => {
  const result = assessContour(createVibrato(5.5), { durationSec, isSustained: false });
  expect(result.verdict).toBe('inTune');
});

test.each([4, 5, 6, 7])('vibrato of ±30 cents at %i Hz passes the sustained rule', (rateHz) => {
  expect(assessContour(createVibrato(rateHz))).toMatchObject({
    verdict: 'inTune',
    inTuneFraction: 1,
  });
});

test('vibrato is assessed at its centre', () => {
  expect(assessContour(createVibrato(5.5, -20))).toMatchObject({ verdict: 'flat', centsOff: -20 });
});

describe('a note that drifts from flat to sharp', () => {
  const getDriftCents = (timeSec) => -27 + 18 * timeSec;

  test('has wavered in a sustained-intonation lesson', () => {
    expect(hasWavered(assessContour(getDriftCents))).toBe(true);
  });

  test('is in tune elsewhere, by its median', () => {
    expect(assessContour(getDriftCents, { isSustained: false }).verdict).toBe('inTune');
  });
});

test('inTuneFraction is the share of the note held in tune', () => {
  const result = assessContour((timeSec) => (timeSec < 2.4 ? 0 : 30));
  expect(result.inTuneFraction).toBeCloseTo(0.8, 1);
});
