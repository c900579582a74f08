import {
  arrangeFile,
  openValidFile,
  readPartNotes,
} from '../../../test/support/import/importParts';
import {
  createMidiFile,
  createTempoEvent,
  createTrackNameEvent,
  encodeChunk,
  listNoteEvents,
} from '../../../test/support/import/midiFiles';
import { formatMelody, parseNotes } from '../../../test/support/music/scores';
import { findDefaultPartIndex, listPlayableParts } from './parts';

const createTrack = (melody, channel = 0) => listNoteEvents(parseNotes(melody), channel);
const readMelody = async (bytes) => formatMelody(await readPartNotes(bytes));
const arrangeMelody = async (bytes) => (await arrangeFile(bytes)).melody;
const createMajorKeyEvent = (fifths) => [0, 0xff, 0x59, 2, fifths, 0];

test('each channel of a format 0 track is a part', async () => {
  const events = [...createTrack('C3', 0), ...createTrack('r G3', 1)];

  const notes = await readPartNotes(createMidiFile([events], { format: 0 }), 1);

  expect(formatMelody(notes)).toBe('r G3');
});

test('a format 1 part takes tempo, meter and key from the first track', async () => {
  const conductor = [
    createTempoEvent(66),
    [0, 0xff, 0x58, 4, 3, 2, 24, 8],
    [0, 0xff, 0x59, 2, 0xfe, 1],
  ];

  const melody = await arrangeMelody(createMidiFile([conductor, createTrack('G2 D3 G3')]));

  expect(melody).toMatchObject({
    quartersPerMinute: expect.closeTo(66),
    timeSig: '3/4',
    keySig: 'Gm',
  });
});

test('a format 2 track ignores the tempo of other tracks', async () => {
  const tracks = [createTrack('C3'), [createTempoEvent(50), ...createTrack('D3')]];

  expect((await arrangeMelody(createMidiFile(tracks, { format: 2 }))).quartersPerMinute).toBe(120);
});

test.each([
  ['a meta event', [0xff, 0x01, 1, 65]],
  ['a system exclusive message', [0xf0, 2, 0x7e, 0xf7]],
])('running status continues after %s', async (_, interruption) => {
  const events = [
    [0, 0x90, 48, 80],
    [1, 48, 0],
    [1, ...interruption],
    [1, 50, 80],
    [2, 50, 0],
  ];

  expect(await readMelody(createMidiFile([events]))).toBe('C3 D3');
});

test('a pitch struck again before its note-off gives two notes', async () => {
  const events = [
    [0, 0x90, 48, 80],
    [2, 48, 80],
    [2, 48, 0],
    [2.5, 48, 0],
  ];

  expect(await readMelody(createMidiFile([events]))).toBe('C3:2 C3:0.5');
});

test('a note that never stops does not hide the notes below it', async () => {
  const events = [[0, 0x90, 60, 80], ...createTrack('r D3 E3')];

  expect(formatMelody((await arrangeMelody(createMidiFile([events]))).notes)).toBe('C4 D3 E3');
});

test('one missing note-off does not lengthen the later notes of its pitch', async () => {
  const events = [[0, 0x90, 60, 80], ...createTrack('C4 D3 C4 E3 C4')];

  expect(formatMelody((await arrangeMelody(createMidiFile([events]))).notes)).toBe(
    'C4 D3 C4 E3 C4',
  );
});

test('a pizzicato channel belongs to the instrument of its track', async () => {
  const events = [[0, 0xc0, 42], [0, 0xc1, 45], ...createTrack('C3', 0), ...createTrack('r G3', 1)];

  expect(await readMelody(createMidiFile([events]))).toBe('C3 G3');
});

test("a part does not take the key of a transposing instrument's track", async () => {
  const cello = [createMajorKeyEvent(1), ...createTrack('G3')];
  const clarinet = [createMajorKeyEvent(3), ...createTrack('G4', 1)];

  expect((await arrangeMelody(createMidiFile([cello, clarinet]))).keySig).toBe('G');
});

test('a minor tune under a signature marked as major is minor', async () => {
  const events = [createMajorKeyEvent(1), ...createTrack('E3 G3 D#3 E3')];

  expect((await arrangeMelody(createMidiFile([events]))).keySig).toBe('Em');
});

test('the drum channel is not a part', async () => {
  const file = await openValidFile(createMidiFile([createTrack('C2', 9), createTrack('D3')]));

  expect(file.parts).toHaveLength(1);
});

describe('SMPTE timing', () => {
  const framesPerSecond = 24;
  const ticksPerFrame = 20;
  const division = (256 - framesPerSecond) * 256 + ticksPerFrame;

  test('is read as half a second per beat', async () => {
    expect(await readMelody(createMidiFile([createTrack('C3')], { division }))).toBe('C3:2');
  });

  test('is read in beats of the tempo when the file gives one', async () => {
    const events = [createTempoEvent(60), ...createTrack('C3')];

    expect(await readMelody(createMidiFile([events], { division }))).toBe('C3');
  });
});

test('an unknown chunk is skipped', async () => {
  const bytes = [...createMidiFile([createTrack('C3')])];
  bytes.splice(14, 0, ...encodeChunk('XFIH', [1, 2, 3]));

  expect(await readMelody(Uint8Array.from(bytes))).toBe('C3');
});

test('a RIFF container is unwrapped', async () => {
  const data = encodeChunk('data', [...createMidiFile([createTrack('C3')])]);
  const bytes = Uint8Array.from(encodeChunk('RIFF', [...Buffer.from('RMID'), ...data]));

  expect(await readMelody(bytes)).toBe('C3');
});

test('the cello program outranks a piano track that is named after the piece', async () => {
  const piano = [createTrackNameEvent('Cello Sonata'), [0, 0xc0, 0], ...createTrack('C4')];
  const cello = [[0, 0xc1, 42], ...createTrack('C3', 1)];

  const file = await openValidFile(createMidiFile([piano, cello]));

  expect(findDefaultPartIndex(file.parts)).toBe(1);
});

test('a track named Cello outranks a bass that borrows its program', async () => {
  const bass = [createTrackNameEvent('Bass'), [0, 0xc0, 42], ...createTrack('C2')];
  const cello = [createTrackNameEvent('Cello'), [0, 0xc1, 48], ...createTrack('C3', 1)];

  const file = await openValidFile(createMidiFile([bass, cello]));

  expect(findDefaultPartIndex(file.parts)).toBe(1);
});

test('the parts of a format 0 file are labelled by instrument, not by the title', async () => {
  const events = [
    createTrackNameEvent('Duo'),
    [0, 0xc0, 40],
    [0, 0xc1, 42],
    ...createTrack('C5', 0),
    ...createTrack('r C3', 1),
  ];

  const file = await openValidFile(createMidiFile([events], { format: 0 }));

  expect(listPlayableParts(file.parts).map((part) => part.label)).toEqual(['Violin', 'Cello']);
});

test('unnamed parts are labelled by instrument and numbered', async () => {
  const tracks = [0, 1, 42].map((program) => [[0, 0xc0, program], ...createTrack('C3')]);

  const file = await openValidFile(createMidiFile(tracks));

  expect(listPlayableParts(file.parts).map((part) => part.label)).toEqual([
    'Piano 1',
    'Piano 2',
    'Cello',
  ]);
});
