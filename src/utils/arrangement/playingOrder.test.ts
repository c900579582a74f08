import { arrangeMeasures } from '../../../test/support/import/importParts';
import { formatNoteXml } from '../../../test/support/import/musicXmlFiles';

const REPEAT_END = '<barline><repeat direction="backward"/></barline>';
const FINAL_BARLINE = '<barline><bar-style>light-heavy</bar-style></barline>';

const formatEnding = (number, type) =>
  `<barline><ending number="${number}" type="${type}"/></barline>`;
const formatMark = (xml) => `<direction><direction-type>${xml}</direction-type></direction>`;
const formatWords = (text) => formatMark(`<words>${text}</words>`);
const formatBar = (name) => formatNoteXml(name, 4);
const listPitches = ({ melody }) => melody.notes.map((note) => note.spelling).join(' ');

test('a repeat with two endings is written out', async () => {
  const arrangement = await arrangeMeasures(
    formatBar('C3'),
    formatEnding(1, 'start') + formatBar('D3'),
    formatBar('E3') + formatEnding(1, 'stop') + REPEAT_END,
    formatEnding(2, 'start') + formatBar('F3') + formatEnding(2, 'discontinue'),
  );

  expect(listPitches(arrangement)).toBe('C3 D3 E3 C3 F3');
});

test('a D.C. returns to the start of its own movement', async () => {
  const arrangement = await arrangeMeasures(
    formatBar('C3') + FINAL_BARLINE,
    `${formatBar('D3')}<sound fine="yes"/>${FINAL_BARLINE}`,
    `${formatBar('E3')}<sound dacapo="yes"/>`,
    formatBar('F3'),
  );

  expect(listPitches(arrangement)).toBe('C3 D3 E3 D3 F3');
});

test('a first ending with no stop runs to its repeat sign', async () => {
  const arrangement = await arrangeMeasures(
    formatBar('C3'),
    formatEnding(1, 'start') + formatBar('D3'),
    formatBar('E3') + REPEAT_END,
    formatEnding(2, 'start') + formatBar('F3'),
  );

  expect(listPitches(arrangement)).toBe('C3 D3 E3 C3 F3');
});

test.each(['D.C. al Fine', 'Menuetto da capo', 'M. D. C.'])(
  'the words "%s" are a jump',
  async (text) => {
    const arrangement = await arrangeMeasures(
      formatBar('C3') + formatWords('Fine') + FINAL_BARLINE,
      formatBar('D3') + formatWords(text) + FINAL_BARLINE,
    );

    expect(listPitches(arrangement)).toBe('C3 D3 C3');
  },
);

test('a remark about a jump is not a jump', async () => {
  const arrangement = await arrangeMeasures(
    formatBar('C3') + formatWords('pizz. on D.C.') + FINAL_BARLINE,
  );

  expect(listPitches(arrangement)).toBe('C3');
});

test('a heading that contains "da capo" is not a jump', async () => {
  expect(listPitches(await arrangeMeasures(formatWords('Aria da capo') + formatBar('C3')))).toBe(
    'C3',
  );
});

test('a D.S. al Coda follows signs that have no playback element', async () => {
  const arrangement = await arrangeMeasures(
    formatBar('C3'),
    formatMark('<segno/>') + formatBar('D3'),
    formatBar('E3') + formatMark('<coda/>'),
    formatBar('F3') + formatWords('D.S. al') + formatMark('<coda/>'),
    formatMark('<coda/>') + formatBar('G3'),
  );

  expect(listPitches(arrangement)).toBe('C3 D3 E3 F3 D3 E3 G3');
});

test('a coda after a D.C. al Fine is kept', async () => {
  const arrangement = await arrangeMeasures(
    `${formatBar('C3')}<sound fine="yes"/>`,
    `${formatBar('D3')}<sound dacapo="yes"/>`,
    `<sound coda="coda"/>${formatBar('E3')}`,
  );

  expect(listPitches(arrangement)).toBe('C3 D3 C3 E3');
});

test('a Fine that closes an earlier movement is not the end of a later D.C.', async () => {
  const arrangement = await arrangeMeasures(
    formatBar('C3') + formatWords('Fine') + FINAL_BARLINE,
    formatBar('D3') + formatWords('Fine'),
    formatBar('E3') + formatWords('D.C. al Fine'),
  );

  expect(listPitches(arrangement)).toBe('C3 D3 E3 D3');
});

test('a repeat restores the key of its first bar', async () => {
  const keyChange = '<attributes><key><fifths>2</fifths></key></attributes>';

  const { melody } = await arrangeMeasures(
    formatBar('C3'),
    keyChange + formatBar('D3') + REPEAT_END,
  );

  expect(melody.keyChanges.map(({ startBeat, keySig }) => [startBeat, keySig])).toEqual([
    [4, 'D'],
    [8, 'C'],
    [12, 'D'],
  ]);
});
