import {
  createHumNotes,
  HUM_SAMPLE_RATE_HZ,
  synthesizeHum,
  trackPitch,
  TWINKLE,
} from '../../../test/support/audio/hums';
import {
  generateNoise,
  generateSilence,
  generateTone,
  mixSignals,
} from '../../../test/support/audio/signals';
import { transcribeMelody } from './transcribeMelody';

const SCALE = 'C3 D3 E3 F3 G3 A3 B3 C4';
const sampleRateHz = HUM_SAMPLE_RATE_HZ;

const synthesizeMelody = (melody, voice = {}) => synthesizeHum(createHumNotes(melody), voice);
const transcribeSamples = (samples) => transcribeMelody(trackPitch(samples));
const listMidis = (notes) => notes.map((note) => note.midi);
const parseMidis = (melody) => listMidis(createHumNotes(melody));

test.each([
  ['a bass voice', 'C2 D2 E2 F2 G2', {}],
  ['a soprano voice', 'E5 F#5 G5 A5 B5', {}],
  ['a quiet voice', SCALE, { levelDbfs: -45 }],
  ['short, detached notes', SCALE, { gapSec: 0.48 }],
  ['repeated notes with a 20 ms break', 'G3 G3 G3 A3 A3', { gapSec: 0.02 }],
  ['slurred semitones', 'E3 F3 E3 D#3 E3', { gapSec: 0 }],
  ['slurred sixteenth notes', 'C3:0.25 D3:0.25 E3:0.25 F3:0.25 G3', { gapSec: 0 }],
  ['a slurred octave leap', 'C3 C4:0.5 C3', { gapSec: 0 }],
  ['half-second slides', 'C3:2 G3:2 E3:2 C4:2', { gapSec: 0, slideSec: 0.5 }],
  ['scoops from a tone below', SCALE, { scoopCents: 200 }],
  ['a vibrato a semitone either way', 'G3:3 A3:3 B3:3', { vibratoCents: 100 }],
  ['a note held for six seconds', 'G3:10', {}],
])('finds exactly the notes of %s', (_, melody, voice) => {
  expect(listMidis(transcribeSamples(synthesizeMelody(melody, voice)))).toEqual(parseMidis(melody));
});

test('keeps the intervals of a voice that drifts across the boundary between semitones', () => {
  const samples = synthesizeMelody(TWINKLE, { offsetCents: 75, driftCents: -80 });

  expect(listMidis(transcribeSamples(samples))).toEqual(parseMidis(TWINKLE));
});

test('names notes from the reference pitch', () => {
  const frames = trackPitch(synthesizeMelody('G#3 A#3 C4'));

  expect(listMidis(transcribeMelody(frames, 415))).toEqual(parseMidis('A3 B3 C#4'));
});

test('places each onset within 40 ms', () => {
  const notes = transcribeSamples(synthesizeMelody(TWINKLE));

  createHumNotes(TWINKLE).forEach((expected, index) => {
    expect(Math.abs(notes[index].onsetSec - expected.onsetSec)).toBeLessThan(0.04);
  });
});

test.each([
  ['an octave too low', (hz) => hz / 2],
  ['an octave too high', (hz) => hz * 2],
  ['unsure', () => null],
])('keeps a note whole when 100 ms of its frames are %s', (_, changeHz) => {
  const frames = trackPitch(synthesizeMelody('G3:3')).map((frame) =>
    frame.timeSec > 1 && frame.timeSec < 1.1 ? { ...frame, hz: changeHz(frame.hz) } : frame,
  );

  expect(listMidis(transcribeMelody(frames))).toEqual(parseMidis('G3'));
});

test.each([50, 100, 120])('ignores a %i Hz drone in the pauses', (hz) => {
  const melody = 'r:2 G3 A3 r:2 B3 C4';
  const drone = generateTone({
    hz,
    harmonics: [1, 0.5, 0.3],
    levelDbfs: -38,
    durationSec: 7,
    sampleRateHz,
  });

  expect(listMidis(transcribeSamples(mixSignals(synthesizeMelody(melody), drone)))).toEqual(
    parseMidis(melody),
  );
});

test.each([
  ['silence', generateSilence(3, sampleRateHz)],
  ['noise', generateNoise({ durationSec: 3, sampleRateHz })],
])('finds no notes in %s', (_, samples) => {
  expect(transcribeSamples(samples)).toEqual([]);
});
