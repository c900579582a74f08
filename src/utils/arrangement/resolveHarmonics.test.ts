import { arrangeMeasures, arrangeXml } from '../../../test/support/import/importParts';
import { formatNoteXml, formatScoreXml } from '../../../test/support/import/musicXmlFiles';
import { formatMelody } from '../../../test/support/music/scores';
import { createDraftScore, createIdeaScore } from './createIdeaScore';

const DIAMOND = '<notehead filled="no">diamond</notehead>';

const formatTechnical = (xml) => `<notations><technical>${xml}</technical></notations>`;
const formatArrangement = ({ melody }) => formatMelody(melody.notes);

test.each([
  ['E4', 'E5'],
  ['D4', 'A5'],
  ['A3', 'A4'],
  ['B2', 'B4'],
])('a diamond on %s sounds %s', async (touchedName, expectedName) => {
  const arrangement = await arrangeMeasures(formatNoteXml(touchedName, 1, DIAMOND));

  expect(formatArrangement(arrangement)).toBe(expectedName);
});

test('a string number decides which harmonic a diamond means', async () => {
  const onDString = formatTechnical('<string>2</string>');

  expect(
    formatArrangement(await arrangeMeasures(formatNoteXml('D4', 1, DIAMOND + onDString))),
  ).toBe('D4');
});

test('a diamond a fourth above a stopped note sounds two octaves above it', async () => {
  const chord = formatNoteXml('E3') + formatNoteXml('A3', 1, `<chord/>${DIAMOND}`);

  expect(formatArrangement(await arrangeMeasures(chord))).toBe('E5');
});

test('a circle is saved as a harmonic at its written pitch', async () => {
  const circle = formatTechnical('<harmonic/><fingering>0</fingering>');
  const { melody } = await arrangeMeasures(formatNoteXml('A4', 1, circle));

  const { notes } = createIdeaScore(createDraftScore(melody), { title: 'Idea' });

  expect(notes).toMatchObject([{ midi: 69, string: 'A', harmonicOffset: 12 }]);
});

test("another instrument's diamond is not read on the cello's strings", async () => {
  const xml = formatScoreXml([{ name: 'Voice', measures: [formatNoteXml('E4', 1, DIAMOND)] }]);

  expect(formatArrangement(await arrangeXml(xml))).toBe('E4');
});
