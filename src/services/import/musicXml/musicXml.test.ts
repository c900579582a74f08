import { openValidFile, readPartNotes } from '../../../../test/support/import/importParts';
import {
  createMxlFile,
  createZipFile,
  encodeUtf8,
  formatNotesXml,
  formatNoteXml,
  formatScoreXml,
} from '../../../../test/support/import/musicXmlFiles';
import { formatMelody } from '../../../../test/support/music/scores';
import { findDefaultPartIndex } from '../parts';

const TIE_START = '<tie type="start"/>';
const TIE_STOP = '<tie type="stop"/>';
const SCORE_XML = formatScoreXml(
  [{ measures: [formatNotesXml('C3 F3:3')] }],
  '<work><work-title>Träumerei</work-title></work>',
);

const readNotes = (part) => readPartNotes(encodeUtf8(formatScoreXml([part])));
const readMelody = async (...measures) => formatMelody(await readNotes({ measures }));
const declareEncoding = (encoding) => SCORE_XML.replace('UTF-8', encoding);
const insertBeforeNote = (xml) => encodeUtf8(SCORE_XML.replace('<note>', `${xml}<note>`));
const encodeUtf16 = (text) => Buffer.from(text, 'utf16le');

describe('the same score', () => {
  test.each([
    ['in UTF-8 with a byte order mark', () => encodeUtf8(`\ufeff${SCORE_XML}`)],
    ['in UTF-16LE', () => encodeUtf16(`\ufeff${declareEncoding('UTF-16')}`)],
    ['in UTF-16BE', () => encodeUtf16(`\ufeff${declareEncoding('UTF-16')}`).swap16()],
    ['in UTF-16 with no byte order mark', () => encodeUtf16(declareEncoding('UTF-16'))],
    ['in UTF-8 that still declares UTF-16', () => encodeUtf8(declareEncoding('UTF-16'))],
    ['in Latin-1', () => Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['with a numeric character reference', () => encodeUtf8(SCORE_XML.replace('ä', '&#228;'))],
    [
      'with CRLF and a leading blank line',
      () => encodeUtf8(`\n${SCORE_XML}`.replaceAll('\n', '\r\n')),
    ],
    ['with tags in a comment', () => insertBeforeNote('<!-- </measure> -->')],
    [
      'with tags in a CDATA section',
      () =>
        insertBeforeNote(
          '<direction><direction-type><words><![CDATA[</part><pitch>]]></words></direction-type></direction>',
        ),
    ],
    [
      'with tags in a processing instruction',
      () => insertBeforeNote('<?GP <root><string>3</string></root> ?>'),
    ],
    [
      'with an apostrophe in a processing instruction',
      () => insertBeforeNote("<?Dolet can't export this line?>"),
    ],
    ['with single-quoted attributes', () => encodeUtf8(SCORE_XML.replaceAll('"', "'"))],
    [
      'with a default namespace',
      () => encodeUtf8(SCORE_XML.replace('version="4.0"', 'xmlns="urn:musicxml"')),
    ],
    [
      'with a DOCTYPE',
      () =>
        encodeUtf8(
          SCORE_XML.replace(
            '<score-',
            '<!DOCTYPE score-partwise SYSTEM "partwise.dtd" [<!ENTITY a "b">]><score-',
          ),
        ),
    ],
    [
      'in UTF-16 inside .mxl',
      () => createMxlFile(encodeUtf16(`\ufeff${declareEncoding('UTF-16')}`)),
    ],
    ['zipped by hand', () => createZipFile({ '__MACOSX/._a.xml': 'x', 'a.xml': SCORE_XML })],
  ])('%s gives the same title and notes', async (_, createFile) => {
    const bytes = await createFile();

    expect((await openValidFile(bytes)).title).toBe('Träumerei');
    expect(formatMelody(await readPartNotes(bytes))).toBe('C3 F3:3');
  });
});

test('a timewise score is regrouped by part', async () => {
  const divisions = '<attributes><divisions>12</divisions></attributes>';
  const formatMeasure = (upper, lower) =>
    `<measure><part id="A">${divisions}${formatNotesXml(upper)}</part><part id="B">${divisions}${formatNotesXml(lower)}</part></measure>`;
  const xml = `<score-timewise>${formatMeasure('E5:4', 'C3:4')}${formatMeasure('D5:4', 'G2:4')}</score-timewise>`;

  expect(formatMelody(await readPartNotes(encodeUtf8(xml), 1))).toBe('C3:4 G2:4');
});

test('a tie across a barline makes one note', async () => {
  expect(
    await readMelody(formatNoteXml('D3', 4, TIE_START), formatNoteXml('D3', 2, TIE_STOP)),
  ).toBe('D3:6');
});

test('a tie that never stops does not swallow a later note of its pitch', async () => {
  expect(await readMelody(formatNoteXml('D3', 1, TIE_START) + formatNotesXml('E3 D3'))).toBe(
    'D3 E3 D3',
  );
});

test('each note of a tied double stop is merged with its own pitch', async () => {
  const formatChord = (tie) =>
    formatNoteXml('G2', 4, tie) + formatNoteXml('D3', 4, `<chord/>${tie}`);

  const notes = await readNotes({ measures: [formatChord(TIE_START), formatChord(TIE_STOP)] });

  expect(notes).toMatchObject([
    { spelling: 'G2', startBeat: 0, durationBeats: 8 },
    { spelling: 'D3', startBeat: 0, durationBeats: 8 },
  ]);
});

test('a second voice starts where backup and forward leave it', async () => {
  const move = '<backup><duration>48</duration></backup><forward><duration>12</duration></forward>';

  const notes = await readNotes({
    measures: [formatNoteXml('A3', 4) + move + formatNoteXml('D3')],
  });

  expect(notes[1]).toMatchObject({ spelling: 'D3', startBeat: 1 });
});

test('a change of divisions applies from where it stands', async () => {
  const divisions = '<attributes><divisions>24</divisions></attributes>';

  expect(await readMelody(formatNoteXml('C3') + divisions + formatNoteXml('D3'))).toBe('C3 D3:0.5');
});

test('rounded tuplet durations do not add up to an error', async () => {
  const sextuplet =
    '<type>16th</type><time-modification><actual-notes>6</actual-notes><normal-notes>4</normal-notes></time-modification>';
  const measure =
    '<attributes><divisions>256</divisions></attributes>' +
    formatNoteXml('C3', 1, sextuplet).replace('<duration>12', '<duration>42').repeat(24);

  const notes = await readNotes({ measures: [measure] });

  expect(notes[18].startBeat).toBeCloseTo(3);
});

test('an unescaped ampersand is text', async () => {
  const bytes = encodeUtf8(SCORE_XML.replace('Träumerei', 'Theme & Variations'));

  expect((await openValidFile(bytes)).title).toBe('Theme & Variations');
});

test('a cue note is a rest', async () => {
  expect(await readMelody(formatNoteXml('A4', 2, '<cue/>') + formatNoteXml('D3'))).toBe('r:2 D3');
});

test('a grace note takes no time', async () => {
  expect(await readMelody(formatNoteXml('E3', 1, '<grace/>') + formatNoteXml('D3'))).toBe('D3');
});

test('an empty measure is a full bar of rest', async () => {
  expect(await readMelody(formatNoteXml('C3', 4), '', formatNoteXml('D3'))).toBe('C3:4 r:4 D3');
});

test('a transposing part is spelled at sounding pitch', async () => {
  const attributes =
    '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic><octave-change>-1</octave-change></transpose>';

  const notes = await readNotes({ attributes, measures: [formatNotesXml('C5 F#4')] });

  expect(notes).toMatchObject([
    { midi: 58, spelling: 'Bb3' },
    { midi: 52, spelling: 'E3' },
  ]);
});

describe('technical marks', () => {
  const marks =
    '<notations><technical><up-bow/><fingering>1</fingering><string>2</string></technical></notations>';
  const measures = [formatNoteXml('A3', 1, marks)];

  test('a cello part keeps its bowing and fingering', async () => {
    expect(await readNotes({ name: 'Vc.', measures })).toMatchObject([
      { bow: 'up', finger: 1, string: 'D' },
    ]);
  });

  test("another instrument's fingering is dropped", async () => {
    const [note] = await readNotes({ name: 'Violin', measures });

    expect(note).not.toHaveProperty('finger');
  });
});

test.each([
  ['the cello', 'C3', 1],
  ['the first part with notes when the cello only rests', 'r', 0],
])('the default part is %s', async (_, celloNote, expectedIndex) => {
  const xml = formatScoreXml([
    { name: 'Violin', measures: [formatNoteXml('E5')] },
    { name: 'Violoncello', measures: [formatNoteXml(celloNote)] },
  ]);

  expect(findDefaultPartIndex((await openValidFile(encodeUtf8(xml))).parts)).toBe(expectedIndex);
});

test('a placeholder title gives way to the printed one', async () => {
  const header =
    '<work><work-title>Untitled score</work-title></work><credit><credit-type>title</credit-type><credit-words>Slow\nair</credit-words></credit>';
  const xml = formatScoreXml([{ measures: [formatNoteXml('C3')] }], header);

  expect((await openValidFile(encodeUtf8(xml))).title).toBe('Slow air');
});
