import { createSeededRandom } from '../../../dev/random';
import { arrangeFile } from '../../../test/support/import/importParts';
import { createMidiFile, listNoteEvents } from '../../../test/support/import/midiFiles';
import { formatMelody, parseNotes } from '../../../test/support/music/scores';

const TUNE =
  'G3:2 A3 B3 D4:1.5 C4:0.5 B3 A3 G3 F#3:0.5 G3:0.5 A3 D3 G3:3 r B3:2 C4 D4 E4:1.5 D4:0.5 C4 A3 G3:2';

const arrangeNotes = (notes) => arrangeFile(createMidiFile([listNoteEvents(notes)]));

/** Adds up to 25 ms of error at 120 BPM to each onset, and releases each note early. */
function performMelody(melody, getFileBeat = (beat) => beat) {
  const getRandom = createSeededRandom(7);
  return parseNotes(melody).map(({ midi, startBeat, durationBeats }) => ({
    midi,
    startBeat: 4 + getFileBeat(startBeat) + 0.1 * (getRandom() - 0.5),
    durationBeats: 0.92 * (getFileBeat(startBeat + durationBeats) - getFileBeat(startBeat)),
  }));
}

test('notes that a notation program releases early keep their written lengths', async () => {
  const written = 'C3:1.5 r:0.5 D3:0.75 E3:0.25 r F3:4';
  const notes = parseNotes(written).map((note) => ({
    ...note,
    durationBeats: 0.95 * note.durationBeats,
  }));

  expect(formatMelody((await arrangeNotes(notes)).melody.notes)).toBe(written);
});

test.each([
  ['entered notes', false, parseNotes(TUNE)],
  ['live playing', true, performMelody(TUNE)],
])('for %s, isQuantized is %s', async (_, isQuantized, notes) => {
  expect((await arrangeNotes(notes)).changes.isQuantized).toBe(isQuantized);
});

test('triplets stay triplets', async () => {
  const { melody } = await arrangeNotes(parseNotes(`C3:${1 / 3} D3:${1 / 3} E3:${1 / 3} F3`));

  expect(formatMelody(melody.notes)).toBe('C3:0.333 D3:0.333 E3:0.333 F3');
});

test('playing to a click is rounded to the written rhythm', async () => {
  expect(formatMelody((await arrangeNotes(performMelody(TUNE))).melody.notes)).toBe(TUNE);
});

test('playing that is steadily 60 ms behind the click is rounded to the written rhythm', async () => {
  const written = 'C3:0.5 D3:0.5 E3:0.5 F3:0.5 G3:0.5 A3:0.5 B3 '.repeat(4).trim();

  const { melody } = await arrangeNotes(performMelody(written, (beat) => beat + 0.12));

  expect(formatMelody(melody.notes)).toBe(written);
});

test('triplets of 32nd notes stay even', async () => {
  const notes = parseNotes(`E3:0.75 D3:${1 / 12} C3:${1 / 12} B2:${1 / 12} C3`);

  const { melody } = await arrangeNotes(notes);

  expect(formatMelody(melody.notes)).toBe('E3:0.75 D3:0.083 C3:0.083 B2:0.083 C3');
});

describe('playing without a click', () => {
  const slowDown = (beat) => 1.37 * beat + 0.003 * beat ** 2;

  test('is rounded to the written rhythm', async () => {
    expect(formatMelody((await arrangeNotes(performMelody(TUNE, slowDown))).melody.notes)).toBe(
      TUNE,
    );
  });

  test("gets the player's tempo and not the file's", async () => {
    const { melody } = await arrangeNotes(performMelody(TUNE, slowDown));

    expect(melody.quartersPerMinute).toBeCloseTo(83, -1);
  });
});

test('overlapping legato notes are all kept', async () => {
  const notes = parseNotes('G3 F3 E3 D3').map((note) => ({ ...note, durationBeats: 1.1 }));

  expect(formatMelody((await arrangeNotes(notes)).melody.notes)).toBe('G3 F3 E3 D3');
});

test('a slightly spread chord is one note', async () => {
  const notes = [48, 52, 55].map((midi, index) => ({
    midi,
    startBeat: index / 48,
    durationBeats: 2,
  }));

  const { melody, changes } = await arrangeNotes(notes);

  expect(formatMelody(melody.notes)).toBe('G3:2');
  expect(changes.omittedNoteCount).toBe(2);
});

test('a file with no key signature gets the key of its notes', async () => {
  expect((await arrangeNotes(parseNotes(TUNE))).melody.keySig).toBe('G');
});

test('a single short opening bar becomes a pickup', async () => {
  const meters = [
    [0, 0xff, 0x58, 2, 1, 2],
    [1, 0xff, 0x58, 2, 3, 2],
  ];
  const file = createMidiFile([meters, listNoteEvents(parseNotes('D3 G3:3'))]);

  const { melody } = await arrangeFile(file);

  expect(melody).toMatchObject({ timeSig: '3/4', pickupBeats: 1, meterChanges: [] });
});

describe('a pickup that the file does not mark', () => {
  const UPBEAT_TUNE = 'D3:0.5 G3 B3 A3:2 G3 E3 D3:2';

  async function findPickupBeats(melody, programName) {
    const creatorEvent = [0, 0xff, 0x01, programName.length, ...Buffer.from(programName)];
    const file = createMidiFile([[creatorEvent], listNoteEvents(parseNotes(melody))]);
    return (await arrangeFile(file)).melody.pickupBeats;
  }

  test('is found in a LilyPond file', async () => {
    expect(await findPickupBeats(UPBEAT_TUNE, 'LilyPond 2.24.1')).toBe(0.5);
  });

  test('is not assumed for a long second beat', async () => {
    expect(await findPickupBeats('D3 G3:3 E3 A3:3', 'LilyPond 2.24.1')).toBe(0);
  });

  test('is not assumed for an accompaniment on the offbeats', async () => {
    expect(await findPickupBeats('r:0.5 D3:0.5 '.repeat(8), 'LilyPond 2.24.1')).toBe(0);
  });

  test('is not assumed for the syncopation of a sequencer', async () => {
    expect(await findPickupBeats(UPBEAT_TUNE, 'Sequencer')).toBe(0);
  });
});
