import {
  applyDecay,
  assessMelody,
  assessSignal,
  delaySignal,
  generateClicks,
  generateToneAt,
  getNoteHz,
  listVerdicts,
  SAMPLE_RATE_HZ,
  synthesizeMelody,
} from '../../../test/support/audio/assessment';
import { generateNoise, mixSignals, SINE_HARMONICS } from '../../../test/support/audio/signals';
import { parseNotes } from '../../../test/support/music/scores';

describe('pitch', () => {
  test.each([
    [9, 'inTune'],
    [-9, 'inTune'],
    [12, 'sharp'],
    [-25, 'flat'],
  ])('a note %i cents off is %s', (centsOff, verdict) => {
    const { noteResults } = assessMelody('D3 F#3 G3', { deviations: { 1: { centsOff } } });
    expect(noteResults[1]).toMatchObject({ centsOff, verdict });
  });

  test.each([
    ['no neighbour', 'D3 F#3 A3', -100],
    ['the previous note', 'E3 F3 A3', -100],
    ['the next note', 'D3 F#3 G3', 100],
    ['a repeated note', 'F#3 F#3 F#3', -100],
  ])('a semitone error is measured in full when it matches %s', (_, melody, centsOff) => {
    const { noteResults } = assessMelody(melody, { deviations: { 1: { centsOff } } });
    expect(noteResults.map((result) => result.centsOff)).toEqual([0, centsOff, 0]);
  });

  test('a wrong note corrected only near its end is not in tune', () => {
    const hz = (timeSec) => getNoteHz(timeSec < 0.7 ? 'F3' : 'F#3');
    const assessment = assessSignal('F#3', generateToneAt(0, { hz, durationSec: 1 }));
    expect(listVerdicts(assessment)).toBe('flat');
  });

  test('the next note’s pitch, corrected only near the end, is not in tune', () => {
    const hz = (timeSec) => getNoteHz(timeSec < 0.65 || timeSec > 1 ? 'G3' : 'F#3');
    const { noteResults } = assessSignal('F#3 G3', generateToneAt(0, { hz, durationSec: 2 }));
    expect(noteResults[0].verdict).toBe('sharp');
  });

  test('a note is measured against the reference pitch', () => {
    const tuning = { a4Hz: 415, temperament: 'equal' };
    const assessment = assessSignal('A3', generateToneAt(0, { hz: 207.5, durationSec: 1 }), {
      tuning,
    });
    expect(listVerdicts(assessment)).toBe('inTune');
  });

  test('a harmony chart accepts the root in any octave', () => {
    const assessment = assessSignal('G2 C3', synthesizeMelody('G3 C2'), { isHarmonyChart: true });
    expect(listVerdicts(assessment)).toBe('inTune inTune');
  });

  test('a harmony chart does not accept another note of the chord', () => {
    const assessment = assessSignal('G2', synthesizeMelody('B2'), { isHarmonyChart: true });
    expect(listVerdicts(assessment)).toBe('sharp');
  });

  test('a correct A3 over a D3 still ringing 6 dB lower is not marked wrong', () => {
    const samples = mixSignals(
      generateToneAt(0, { hz: getNoteHz('D3'), durationSec: 2, levelDbfs: -26 }),
      generateToneAt(1, { hz: getNoteHz('A3'), durationSec: 1, levelDbfs: -20 }),
    );
    expect(listVerdicts(assessSignal('D3 A3', samples))).toMatch(/^inTune (inTune|unsure)$/);
  });

  test('a staccato note needs to sound only briefly', () => {
    const notes = parseNotes('D3').map((note) => ({ ...note, articulation: 'staccato' }));
    expect(listVerdicts(assessSignal('D3', synthesizeMelody('D3:0.18'), { notes }))).toBe('inTune');
  });
});

describe('unsure', () => {
  const withoutSecondNote = { deviations: { 1: { gain: 0 } } };

  test('silence is unsure and has no measurements', () => {
    expect(assessMelody('D3 E3 F#3', withoutSecondNote).noteResults[1]).toEqual({
      noteIndex: 1,
      centsOff: null,
      onsetErrorMs: null,
      verdict: 'unsure',
    });
  });

  test('noise is unsure', () => {
    const noise = delaySignal(generateNoise({ durationSec: 1, sampleRateHz: SAMPLE_RATE_HZ }), 1);
    const samples = mixSignals(synthesizeMelody('D3 E3 F#3', withoutSecondNote), noise);
    expect(listVerdicts(assessSignal('D3 E3 F#3', samples))).toBe('inTune unsure inTune');
  });

  test('a tone below −50 dBFS is unsure', () => {
    const samples = generateToneAt(0, { hz: getNoteHz('D3'), durationSec: 1, levelDbfs: -55 });
    expect(listVerdicts(assessSignal('D3', samples))).toBe('unsure');
  });

  test.each([
    ['reverberation', 'D3 E3', 60],
    ['a ringing string', 'D3 E3', 15],
    ['reverberation at the same pitch', 'D3 D3', 60],
    ['a ringing string at the same pitch', 'D3 D3', 15],
  ])('%s in the time of a note that was left out is unsure', (_, melody, dbPerSec) => {
    const samples = applyDecay(
      generateToneAt(0, { hz: getNoteHz('D3'), durationSec: 3 }),
      1,
      dbPerSec,
    );
    expect(listVerdicts(assessSignal(melody, samples))).toBe('inTune unsure');
  });

  test.each(['D3 D3 D3', 'D3 E3 F#3'])(
    'an early note does not fill the silence before it in %s',
    (melody) => {
      const deviations = { 1: { gain: 0 }, 2: { onsetErrorMs: -150 } };
      expect(listVerdicts(assessMelody(melody, { deviations, tempo: 160 }))).toBe(
        'inTune unsure early',
      );
    },
  );

  test('a late note does not fill the silence of its repetition', () => {
    const samples = applyDecay(
      generateToneAt(0.85, { hz: getNoteHz('D3'), durationSec: 1 }),
      1,
      60,
    );
    expect(assessSignal('D3 D3', samples).noteResults[1].verdict).toBe('unsure');
  });

  test('notes too short to measure are unsure', () => {
    const assessment = assessMelody('D3 E3:0.125 G3:0.125 B3:0.125 D4', { tempo: 160 });
    expect(listVerdicts(assessment)).toBe('inTune unsure unsure unsure inTune');
  });

  test.each([1200, -1200])('a reading %i cents away is an octave ambiguity', (centsOff) => {
    expect(listVerdicts(assessMelody('D3', { deviations: { 0: { centsOff } } }))).toBe('unsure');
  });

  test('metronome clicks alone credit no note', () => {
    const assessment = assessSignal('C2 A3 A5', generateClicks([1, 2, 3]));
    expect(listVerdicts(assessment)).toBe('unsure unsure unsure');
  });

  test('another metronome’s 880 Hz clicks credit no note', () => {
    const clicks = [0, 0.5, 1].map((startSec) =>
      generateToneAt(startSec, { hz: 880, durationSec: 0.04, harmonics: SINE_HARMONICS }),
    );
    const assessment = assessSignal('A5 E5 A4', mixSignals(...clicks), { tempo: 120 });
    expect(listVerdicts(assessment)).toBe('unsure unsure unsure');
  });
});

describe('missed', () => {
  test('each note through which the previous one is held on is missed', () => {
    const samples = generateToneAt(0, { hz: getNoteHz('D3'), durationSec: 3 });
    expect(listVerdicts(assessSignal('D3 E3 F#3', samples))).toBe('inTune missed missed');
  });

  test('the previous note bowed again is a wrong note, not a missed one', () => {
    const { noteResults } = assessSignal('D3 E3', synthesizeMelody('D3 D3'));
    expect(noteResults[1]).toMatchObject({ verdict: 'flat', centsOff: -200 });
  });
});
