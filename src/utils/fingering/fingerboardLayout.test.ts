import { parseNotes } from '../../../test/support/music/scores';
import { MAX_CELLO_MIDI, MIN_CELLO_MIDI } from '../music/limits';
import { createNote } from '../music/score';
import type { Note } from '../music/types';
import { assignFingering } from './assignFingering';
import { getViewportFraction, layOutFingerboard } from './fingerboardLayout';

function layOutNote(noteName: string, givenFields: Partial<Note> = {}) {
  const [note] = assignFingering([{ ...parseNotes(noteName)[0], ...givenFields }]);
  return layOutFingerboard(note, []);
}

test('the playing finger is active and the rest of the hand is idle', () => {
  const roles = layOutNote('F#3').markers.map((marker) => marker.role);

  expect(roles).toEqual(['idle', 'idle', 'active', 'idle']);
});

test('a forward extension opens between the first and second fingers', () => {
  expect(layOutNote('G#3').markers.map((marker) => marker.offset)).toEqual([2, 4, 5, 6]);
});

test('an open string is marked at the nut', () => {
  expect(layOutNote('D3').markers[0]).toMatchObject({ offset: 0, role: 'active' });
});

test('a harmonic is marked where the string is touched', () => {
  const { markers } = layOutNote('A4', { harmonicOffset: 7 });

  expect(markers.find((marker) => marker.isHarmonic)).toMatchObject({ string: 'D', offset: 7 });
});

test('fingers whose spacing the note does not determine are left out', () => {
  const { markers } = layOutNote('G4', { string: 'A', finger: 1, position: '6th' });

  expect(markers.map((marker) => marker.finger)).toEqual([1]);
});

test('the viewport leaves the nut in fourth position', () => {
  expect(layOutNote('G4', { position: '4th' }).viewport.startOffset).toBeGreaterThan(0);
});

test('the first octave is twice as long as the second', () => {
  expect(getViewportFraction(12, { startOffset: 0, endOffset: 24 })).toBeCloseTo(2 / 3);
});

test('the whole hand is in view for every pitch in range', () => {
  for (let midi = MIN_CELLO_MIDI; midi <= MAX_CELLO_MIDI; midi += 1) {
    const [note] = assignFingering([createNote({ midi, startBeat: 0, durationBeats: 1 })]);
    const { markers, viewport } = layOutFingerboard(note, []);
    const fractions = markers.map((marker) => getViewportFraction(marker.offset, viewport));

    expect(fractions.filter((fraction) => fraction < 0 || fraction >= 1)).toEqual([]);
  }
});

test('a location that is marked twice gets one marker', () => {
  const { markers } = layOutFingerboard(null, assignFingering(parseNotes('E3 F#3 E3')));

  expect(markers).toHaveLength(2);
});

test('the viewport widens to hold every marked location', () => {
  const { viewport } = layOutFingerboard(null, assignFingering(parseNotes('D2 A4')));

  expect(viewport).toEqual({ startOffset: 0, endOffset: 14 });
});
