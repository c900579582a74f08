import {
  applyDecay,
  generateToneAt,
  getNoteHz,
  listVerdicts,
  SAMPLE_RATE_HZ,
  synthesizeMelody,
} from '../../../test/support/audio/assessment';
import { concatenateSignals, splitSignal } from '../../../test/support/audio/signals';
import { parseNotes } from '../../../test/support/music/scores';
import { createNoteMatcher } from './noteMatcher';

function matchSignal(melody, samples, options = {}) {
  const matcher = createNoteMatcher({
    sampleRateHz: SAMPLE_RATE_HZ,
    notes: parseNotes(melody),
    ...options,
  });
  const updates = splitSignal(samples, 1024).map((buffer) => matcher.pushSamples(buffer));
  return { ...matcher.getAssessment(), isComplete: updates.at(-1).isComplete };
}

test('notes match in any rhythm and are not timed', () => {
  expect(matchSignal('D3 E3', synthesizeMelody('D3:0.5 r:2 E3:2'))).toMatchObject({
    isComplete: true,
    timingMode: 'untimed',
    noteResults: [
      { verdict: 'inTune', onsetErrorMs: null },
      { verdict: 'inTune', onsetErrorMs: null },
    ],
  });
});

test.each(['F3', 'F#4'])('%s does not match F#3', (playedNote) => {
  expect(matchSignal('F#3', synthesizeMelody(playedNote)).noteResults).toEqual([]);
});

test('a note that is only passed through does not match', () => {
  expect(matchSignal('F#3', synthesizeMelody('E3 F#3:0.1 G3')).noteResults).toEqual([]);
});

test('an out-of-tune note matches with its verdict', () => {
  const samples = synthesizeMelody('F#3', { deviations: { 0: { centsOff: -25 } } });
  expect(matchSignal('F#3', samples).noteResults).toMatchObject([
    { verdict: 'flat', centsOff: -25 },
  ]);
});

describe('repeated notes', () => {
  const generateOpenD = (durationSec) => generateToneAt(0, { hz: getNoteHz('D3'), durationSec });

  test('one bow stroke matches only the first', () => {
    expect(listVerdicts(matchSignal('D3 D3', generateOpenD(1.4)))).toBe('inTune');
  });

  test.each([16_000, 44_100])('each new bow stroke matches one, at %i Hz', (sampleRateHz) => {
    const samples = synthesizeMelody('D3 D3 D3', { tempo: 66, sampleRateHz });
    expect(listVerdicts(matchSignal('D3:4 D3:4 D3:4 D3:4', samples, { sampleRateHz }))).toBe(
      'inTune inTune inTune',
    );
  });

  test('an inaudible bow change does not stall', () => {
    expect(matchSignal('D3 D3', generateOpenD(2)).isComplete).toBe(true);
  });

  test('each pluck matches one, although it decays', () => {
    const pluck = applyDecay(generateOpenD(1), 0, 20).slice(-SAMPLE_RATE_HZ);
    const samples = concatenateSignals(pluck, pluck, pluck);
    expect(listVerdicts(matchSignal('D3 D3 D3 D3', samples))).toBe('inTune inTune inTune');
  });

  test('a string left ringing does not match the second', () => {
    expect(listVerdicts(matchSignal('D3 D3', applyDecay(generateOpenD(3), 1, 15)))).toBe('inTune');
  });
});

test('a harmony chart matches the root in any octave', () => {
  expect(matchSignal('G2', synthesizeMelody('G3'), { isHarmonyChart: true }).isComplete).toBe(true);
});
