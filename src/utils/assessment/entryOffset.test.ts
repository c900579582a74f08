import {
  assessSignal,
  FIRST_BEAT_TIME_SEC,
  listVerdicts,
  synthesizeMelody,
} from '../../../test/support/audio/assessment';

/** Four notes a second, so that a latency can be as long as a note. */
const TEMPO_BPM = 240;
const CASES = [
  ['D3 D3 D3 E3 F#3 G3', 0.04],
  ['D3 D3 D3 E3 F#3 G3', 0.14],
  ['D3 D3 D3 E3 F#3 G3', 0.3],
  ['D3 D3 A3 A3 B3 B3', 0.04],
  ['D3 E3 D3 E3 F#3 G3', 0.04],
];

function assessWithHeadphones(melody, latencySec, deviations = {}) {
  const firstBeatTimeSec = FIRST_BEAT_TIME_SEC + latencySec;
  const samples = synthesizeMelody(melody, { tempo: TEMPO_BPM, firstBeatTimeSec, deviations });
  return assessSignal(melody, samples, { tempo: TEMPO_BPM, latencySec: null });
}

test.each(CASES)(
  '%s, delayed by %f s, stays aligned without its first note',
  (melody, latencySec) => {
    expect(listVerdicts(assessWithHeadphones(melody, latencySec, { 0: { gain: 0 } }))).toBe(
      'unsure inTune inTune inTune inTune inTune',
    );
  },
);

test.each(CASES)(
  '%s, delayed by %f s, is not taken to lack its first note',
  (melody, latencySec) => {
    expect(listVerdicts(assessWithHeadphones(melody, latencySec))).toBe(
      'inTune inTune inTune inTune inTune inTune',
    );
  },
);
