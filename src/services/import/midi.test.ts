import {
  formatMelody,
  getImportedValue,
  importDefaultPart,
  openValidFile,
  readPartNotes,
} from '../../../test/support/importParts';
import {
  createMidiFile,
  createTempoEvent,
  createTrackNameEvent,
  encodeChunk,
  listNoteEvents,
} from '../../../test/support/midiFiles';
import { parseNotes } from '../../../test/support/scores';
import { findDefaultPartIndex, listPlayableParts } from './parts';

const createTrack = (melody, channel = 0) => listNoteEvents(parseNotes(melody), channel);
const readMelody = async (bytes) => formatMelody(await readPartNotes(bytes));
const arrangeFile = async (bytes) => getImportedValue(await importDefaultPart(bytes)).melody;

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

  const melody = await arrangeFile(createMidiFile([conductor, createTrack('G2 D3 G3')]));

  expect(melody).toMatchObject({
    quartersPerMinute: expect.closeTo(66),
    timeSig: '3/4',
    keySig: 'Gm',
  });
});

test('a format 2 track ignores the tempo of other tracks', async () => {
  const tracks = [createTrack('C3'), [createTempoEvent(50), ...createTrack('D3')]];

  expect((await arrangeFile(createMidiFile(tracks, { format: 2 }))).quartersPerMinute).toBe(120);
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

  expect(formatMelody((await arrangeFile(createMidiFile([events]))).notes)).toBe('C4 D3 E3');
});

test('the drum channel is not a part', async () => {
  const file = await openValidFile(createMidiFile([createTrack('C2', 9), createTrack('D3')]));

  expect(file.parts).toHaveLength(1);
});

test('SMPTE timing is read as half a second per beat', async () => {
  const framesPerSecond = 24;
  const ticksPerFrame = 20;
  const division = (256 - framesPerSecond) * 256 + ticksPerFrame;

  expect(await readMelody(createMidiFile([createTrack('C3')], { division }))).toBe('C3:2');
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

test('unnamed parts are labelled by instrument and numbered', async () => {
  const tracks = [0, 1, 42].map((program) => [[0, 0xc0, program], ...createTrack('C3')]);

  const file = await openValidFile(createMidiFile(tracks));

  expect(listPlayableParts(file.parts).map((part) => part.label)).toEqual([
    'Piano 1',
    'Piano 2',
    'Cello',
  ]);
});
