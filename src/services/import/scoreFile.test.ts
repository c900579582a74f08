import * as fc from 'fast-check';

import { createDraftScore, createIdeaScore } from '@/utils/arrangement/createIdeaScore';
import { applyRangeFix } from '@/utils/arrangement/range';
import { createCooperativeTask } from '@/utils/async/cooperativeTask';
import { MAX_NOTE_COUNT } from '@/utils/music/limits';
import { validateScore } from '@/utils/music/validateScore';
import { createEngraver } from '@/utils/notation/createEngraver';

import { importDefaultPart } from '../../../test/support/import/importParts';
import {
  createMidiFile,
  createTempoEvent,
  listNoteEvents,
} from '../../../test/support/import/midiFiles';
import {
  createMusicXmlFile,
  createMxlFile,
  createZipFile,
  encodeUtf8,
  formatNotesXml,
  formatNoteXml,
  formatScoreXml,
} from '../../../test/support/import/musicXmlFiles';
import { parseNotes } from '../../../test/support/music/scores';
import { describeImportProblem } from './importProblem';
import { MAX_DECOMPRESSED_BYTES, MAX_FILE_BYTES } from './limits';
import { openScoreFile } from './scoreFile';

const SCORE_XML = formatScoreXml([
  {
    attributes:
      '<key><fifths>2</fifths></key><time><beats>3</beats><beat-type>4</beat-type></time>',
    measures: [
      `<sound tempo="72"/>${formatNotesXml('A2')}`,
      formatNotesXml('D3+A3 F#3:0.5 r:0.5') + formatNoteXml('E3', 1, '<tie type="start"/>'),
      `${formatNotesXml('E3 D3:2')}<barline><repeat direction="backward" times="2"/></barline>`,
    ],
  },
]);
const MIDI_FILE = createMidiFile([
  [createTempoEvent(72), [0, 0xff, 0x58, 4, 6, 3, 24, 8], [0, 0xff, 0x59, 2, 2, 0]],
  listNoteEvents(parseNotes('D3 E3:0.5 F#3:0.5 r G3:0.25 A3:2')),
]);
const TOO_MANY_NOTES = { kind: 'partTooLong', unit: 'notes', maxCount: 10_000 };

const createLongMidiFile = (noteCount) =>
  createMidiFile([listNoteEvents(parseNotes('D3:0.5 '.repeat(noteCount)))]);
const getProblem = async (bytes) => (await importDefaultPart(await bytes)).problem;

describe('the cause is named for', () => {
  test.each([
    ['an empty file', () => new Uint8Array(), { kind: 'empty' }],
    ['a PDF', () => encodeUtf8('%PDF-1.7'), { kind: 'pdf' }],
    ['a photo', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), { kind: 'image' }],
    ['an MP3', () => encodeUtf8('ID3\x04'), { kind: 'audio' }],
    ['a WAV', () => encodeUtf8('RIFF0000WAVEfmt '), { kind: 'audio' }],
    [
      'a .mscz project',
      () => createZipFile({ 'a.mscx': '' }),
      { kind: 'project', program: 'MuseScore' },
    ],
    [
      'a .mscx project',
      () => encodeUtf8('<museScore version="4.2"/>'),
      { kind: 'project', program: 'MuseScore' },
    ],
    ['a web page', () => encodeUtf8('<!DOCTYPE html><html></html>'), { kind: 'unknownFormat' }],
    [
      'an unknown encoding',
      () => encodeUtf8(SCORE_XML.replace('UTF-8', 'EBCDIC')),
      { kind: 'unsupportedEncoding', encoding: 'EBCDIC' },
    ],
    ['truncated MusicXML', () => encodeUtf8(SCORE_XML.slice(0, -40)), { kind: 'truncated' }],
    ['truncated MIDI', () => MIDI_FILE.slice(0, -8), { kind: 'truncated' }],
    [
      'an unclosed note',
      () => encodeUtf8(SCORE_XML.replace('start"/></note>', 'start"/>')),
      { kind: 'malformed', barNumber: 2 },
    ],
    ['a score of rests', () => createMusicXmlFile('r:4'), { kind: 'noNotes' }],
    [
      'a file above 2 MB',
      () => encodeUtf8(SCORE_XML.padEnd(MAX_FILE_BYTES + 1)),
      { kind: 'fileTooLarge' },
    ],
    [
      'an archive above 20 MB',
      () => createMxlFile(new Uint8Array(MAX_DECOMPRESSED_BYTES + 1)),
      { kind: 'archiveTooLarge' },
    ],
    ['10,001 notes', () => createLongMidiFile(MAX_NOTE_COUNT + 1), TOO_MANY_NOTES],
    [
      'a note a million bars long',
      () => createMusicXmlFile('C3:4000000'),
      { kind: 'partTooLong', unit: 'bars', maxCount: 10_000 },
    ],
  ])('%s', async (_, createFile, expectedProblem) => {
    expect(await getProblem(createFile())).toEqual(expectedProblem);
  });
});

test.each([
  ['exactly 2 MB', () => encodeUtf8(SCORE_XML.padEnd(MAX_FILE_BYTES))],
  ['exactly 10,000 notes', () => createLongMidiFile(MAX_NOTE_COUNT)],
])('a file of %s is accepted', async (_, createFile) => {
  expect((await importDefaultPart(createFile())).status).toBe('ok');
});

test('repeats count toward the note limit', async () => {
  const measure = `${formatNotesXml('D3').repeat(200)}<barline><repeat direction="backward" times="60"/></barline>`;

  expect(await getProblem(encodeUtf8(formatScoreXml([{ measures: [measure] }])))).toEqual(
    TOO_MANY_NOTES,
  );
});

test('a MusicXML part with too many notes is refused before its measures are parsed', async () => {
  const measures = ['<unclosed>', formatNotesXml('D3').repeat(MAX_NOTE_COUNT + 1)];

  expect(await getProblem(encodeUtf8(formatScoreXml([{ measures }])))).toEqual(TOO_MANY_NOTES);
});

test('the note limit applies only to the chosen part', async () => {
  const piano = listNoteEvents(parseNotes('D4:0.5 '.repeat(MAX_NOTE_COUNT + 1)));
  const cello = [[0, 0xc1, 42], ...listNoteEvents(parseNotes('D3'), 1)];

  expect((await importDefaultPart(createMidiFile([piano, cello]))).status).toBe('ok');
});

test.each([{ kind: 'pdf' }, { kind: 'audio' }, { kind: 'project', program: 'MuseScore' }])(
  'the message for $kind says how to get MusicXML',
  (problem) => {
    expect(describeImportProblem(problem)).toContain('MusicXML');
  },
);

describe('an import that outlasts its time slice', () => {
  const createSlowTask = (options) => ({
    ...createCooperativeTask(options),
    shouldYield: () => true,
  });

  test('reports rising progress', async () => {
    const fractions = [];

    await openScoreFile(
      await createMxlFile(SCORE_XML),
      createSlowTask({ onProgress: (value) => fractions.push(value) }),
    );

    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions.at(-1)).toBeGreaterThan(0.9);
  });

  test('stops at the next slice when a timer cancels it', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn();
    setTimeout(() => controller.abort());

    await importDefaultPart(
      encodeUtf8(SCORE_XML),
      createSlowTask({ signal: controller.signal, onProgress }),
    );

    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['MIDI', () => MIDI_FILE],
  ['MusicXML', () => encodeUtf8(SCORE_XML)],
  ['.mxl', () => createMxlFile(SCORE_XML)],
])('a damaged %s file', (_, createFile) => {
  test('is refused wherever it is cut short', async () => {
    const bytes = await createFile();
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
      expect((await importDefaultPart(bytes.slice(0, byteCount))).status).toBe('failed');
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('gives a valid score or a problem when bytes are changed', async () => {
    const bytes = await createFile();
    const mutations = fc.array(fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.asyncProperty(mutations, async (changes) => {
      const mutatedBytes = bytes.slice();
      changes.forEach(([offset, value]) => mutatedBytes.set([value], offset));
      await expectValidScoreOrProblem(mutatedBytes);
    });

    await fc.assert(property, { seed: 2, numRuns: 200 });
  });
});

test('MusicXML with any of its numbers replaced gives a valid score or a problem', async () => {
  const segments = SCORE_XML.split(/(?<=[>"])(\d+)(?=[<"])/);
  const numberIndex = fc.noBias(fc.nat((segments.length - 3) / 2)).map((index) => 2 * index + 1);
  const value = fc.oneof(
    fc.integer({ min: -9, max: 40 }),
    fc.constantFrom('', 'x', 0.5, 1e-9, 1e9, '1e999'),
  );
  const property = fc.asyncProperty(
    fc.array(fc.tuple(numberIndex, value), { maxLength: 3 }),
    async (changes) => {
      const mutatedSegments = Object.assign([...segments], Object.fromEntries(changes));
      await expectValidScoreOrProblem(encodeUtf8(mutatedSegments.join('')));
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 200 });
});

async function expectValidScoreOrProblem(bytes) {
  const result = await importDefaultPart(bytes);
  if (result.status === 'failed') {
    expect(describeImportProblem(result.problem)).toMatch(/\.$/);
    return;
  }
  const draft = createDraftScore(applyRangeFix(result.value.melody, 'moveNotes'));
  const score = createIdeaScore(draft, { title: 'Idea' });
  expect(validateScore(score)).toEqual([]);
  expect(() => createEngraver(score, 350).getSystem(0)).not.toThrow();
}
