import { arrangeMeasures } from '../../../test/support/import/importParts';
import { formatNotesXml, formatNoteXml } from '../../../test/support/import/musicXmlFiles';
import { formatMelody } from '../../../test/support/music/scores';

const BACKUP_TO_BAR_START = '<backup><duration>48</duration></backup>';
const BAR_REST = formatNoteXml('r', 4);

const hideNotes = (xml) => xml.replaceAll('<note>', '<note print-object="no">');
const formatMeasureRepeat = (type, count = '') =>
  `<attributes><measure-style><measure-repeat type="${type}">${count}</measure-repeat></measure-style></attributes>`;
const arrangeMelody = async (...measures) =>
  formatMelody((await arrangeMeasures(...measures)).melody.notes);

test('hidden notes that play back a trill do not replace the printed note', async () => {
  const trill = hideNotes(formatNotesXml('E3 D3 E3 D3'));

  expect(await arrangeMelody(formatNoteXml('D3', 4) + BACKUP_TO_BAR_START + trill)).toBe('D3:4');
});

test('a tie on a hidden note passes to the printed note of its pitch', async () => {
  const hiddenTie = hideNotes(formatNoteXml('D3', 4, '<tie type="start"/>'));

  const melody = await arrangeMelody(
    formatNoteXml('D3', 4) + BACKUP_TO_BAR_START + hiddenTie,
    formatNotesXml('D3:2 E3:2'),
  );

  expect(melody).toBe('D3:6 E3:2');
});

test('a bar rest that is too long for its meter lasts one bar', async () => {
  const meter = '<attributes><time><beats>3</beats><beat-type>4</beat-type></time></attributes>';

  const melody = await arrangeMelody(
    meter + formatNoteXml('C3', 3),
    BAR_REST,
    formatNoteXml('D3', 3),
  );

  expect(melody).toBe('C3:3 r:3 D3:3');
});

test('a part with no time signature takes it from the length of its bars', async () => {
  const { melody } = await arrangeMeasures(formatNoteXml('C3', 3), formatNoteXml('D3', 3));

  expect(melody).toMatchObject({ timeSig: '3/4', pickupBeats: 0, meterChanges: [] });
});

test('a % sign repeats its bars until it stops', async () => {
  const melody = await arrangeMelody(
    formatNoteXml('C3', 4),
    formatNoteXml('D3', 4),
    formatMeasureRepeat('start', 2) + BAR_REST,
    BAR_REST,
    formatMeasureRepeat('stop') + BAR_REST,
    formatNoteXml('E3', 4),
  );

  expect(melody).toBe('C3:4 D3:4 C3:4 D3:4 r:4 E3:4');
});

test('a % sign that never stops ends at the next notes', async () => {
  const melody = await arrangeMelody(
    formatNoteXml('C3', 4),
    formatMeasureRepeat('start'),
    formatNoteXml('D3', 4),
    BAR_REST,
  );

  expect(melody).toBe('C3:4 C3:4 D3:4');
});
