import { arrangeMeasures, arrangeXml } from '../../../test/support/import/importParts';
import {
  formatNotesXml,
  formatNoteXml,
  formatScoreXml,
} from '../../../test/support/import/musicXmlFiles';
import { formatMelody } from '../../../test/support/music/scores';
import { listBars } from '../music/bars';
import { describeChanges } from './arrangementText';

const REPEAT_START = '<barline location="left"><repeat direction="forward"/></barline>';
const REPEAT_END = '<barline><repeat direction="backward"/></barline>';

const SIX_REST_BARS = new Array(6).fill(formatNoteXml('r', 4));

const formatSlur = (type) => `<notations><slur type="${type}"/></notations>`;
const formatClef = (sign, line) =>
  `<attributes><clef><sign>${sign}</sign><line>${line}</line></clef></attributes>`;
const formatBar = (name) => formatNoteXml(name, 4);

const arrangeDuet = (violinMarks) =>
  arrangeXml(
    formatScoreXml([
      { name: 'Violin', measures: [formatBar('E5') + violinMarks] },
      { name: 'Cello', measures: [formatBar('C3')] },
    ]),
  );
const listBarLengths = ({ melody }) => listBars(melody).map((bar) => bar.durationBeats);

describe('bars', () => {
  test('a short first measure is a pickup without implicit="yes"', async () => {
    const { melody } = await arrangeMeasures(formatNoteXml('G2'), formatBar('C3'));

    expect(melody.pickupBeats).toBe(1);
  });

  test('a bar that a repeat sign splits is joined', async () => {
    const arrangement = await arrangeMeasures(
      formatNoteXml('G2'),
      formatNoteXml('C3', 3) + REPEAT_END,
      REPEAT_START + formatNoteXml('D3'),
      formatBar('E3'),
    );

    expect(listBarLengths(arrangement)).toEqual([1, 4, 4, 4]);
  });

  test('later barlines stay in place after an overfull measure', async () => {
    const arrangement = await arrangeMeasures(formatNotesXml('C3:4 D3:2'), formatBar('E3'));

    expect(listBarLengths(arrangement)).toEqual([4, 2, 4]);
  });

  test('an additive meter change is summed', async () => {
    const meter =
      '<attributes><time><beats>3+2</beats><beat-type>8</beat-type></time></attributes>';

    const { melody } = await arrangeMeasures(formatBar('C3'), meter + formatNoteXml('D3', 2.5));

    expect(melody.meterChanges).toEqual([{ startBeat: 4, timeSig: '5/8' }]);
  });

  test('opening bars of rest are dropped', async () => {
    const { melody } = await arrangeMeasures(...SIX_REST_BARS, formatNotesXml('r C3:3'));

    expect(formatMelody(melody.notes)).toBe('r C3:3');
  });

  test('a long rest is shortened to four bars', async () => {
    const { melody } = await arrangeMeasures(formatBar('C3'), ...SIX_REST_BARS, formatBar('D3'));

    expect(formatMelody(melody.notes)).toBe('C3:4 r:16 D3:4');
  });

  test('omitted bars of rest are counted', async () => {
    const { changes } = await arrangeMeasures(
      ...SIX_REST_BARS,
      formatBar('C3'),
      ...SIX_REST_BARS,
      formatBar('D3'),
    );

    expect(changes.omittedRestBarCount).toBe(8);
  });

  test('triplets rounded to whole divisions become exact', async () => {
    const xml = formatScoreXml([{ measures: [formatNotesXml('C3 D3 E3')] }])
      .replace('<divisions>12', '<divisions>256')
      .replaceAll('<duration>12', '<duration>85');

    expect(formatMelody((await arrangeXml(xml)).melody.notes)).toBe('C3:0.333 D3:0.333 E3:0.333');
  });
});

describe('one line', () => {
  test('a chord keeps its top note and counts the others', async () => {
    const { melody, changes } = await arrangeMeasures(formatNotesXml('G2+D3+B3:2 A3:2'));

    expect(formatMelody(melody.notes)).toBe('B3:2 A3:2');
    expect(changes.omittedNoteCount).toBe(2);
  });

  test('cue notes are reported as left out', async () => {
    const { changes } = await arrangeMeasures(
      formatNoteXml('A4', 2, '<cue/>') + formatNoteXml('D3', 2),
    );

    expect(describeChanges(changes)).toBe('Left out: 1 cue note.');
  });

  test('a moving lower voice does not interrupt a held note', async () => {
    const backup = '<backup><duration>48</duration></backup>';

    const { melody } = await arrangeMeasures(
      formatBar('A3') + backup + formatNotesXml('r D3 E3 F3'),
    );

    expect(formatMelody(melody.notes)).toBe('A3:4');
  });

  test('the lower staff does not fill the rests of the upper one', async () => {
    const measure =
      formatNoteXml('C3', 1, '<staff>2</staff>') + formatNoteXml('E4', 3, '<staff>1</staff>');

    expect(formatMelody((await arrangeMeasures(measure)).melody.notes)).toBe('r E4:3');
  });
});

describe('markings', () => {
  const listSlurs = ({ melody }) => melody.notes.map((note) => note.slur);

  test('a slur on the lowest note of a chord passes to the top note', async () => {
    const chord = formatNoteXml('G2', 1, formatSlur('start')) + formatNoteXml('D3', 1, '<chord/>');

    const arrangement = await arrangeMeasures(
      chord + formatNoteXml('E3') + formatNoteXml('F3', 1, formatSlur('stop')),
    );

    expect(listSlurs(arrangement)).toEqual(['start', 'continue', 'stop']);
  });

  test('a slur that never stops is dropped', async () => {
    const arrangement = await arrangeMeasures(
      formatNoteXml('C3', 1, formatSlur('start')) + formatNoteXml('D3'),
    );

    expect(listSlurs(arrangement)).toEqual([undefined, undefined]);
  });

  test('a slur that ends on a grace note does not reach the next note', async () => {
    const arrangement = await arrangeMeasures(
      formatNoteXml('D3', 2, formatSlur('start')) +
        formatNoteXml('E3', 0, `<grace/>${formatSlur('stop')}`) +
        formatNoteXml('C3', 2),
    );

    expect(listSlurs(arrangement)).toEqual([undefined, undefined]);
  });

  test('a jump in the top part applies to the cello', async () => {
    const { melody } = await arrangeDuet('<sound dacapo="yes"/>');

    expect(formatMelody(melody.notes)).toBe('C3:4 C3:4');
  });

  test('a tempo in the top part applies to the cello', async () => {
    expect((await arrangeDuet('<sound tempo="54"/>')).melody.quartersPerMinute).toBe(54);
  });

  test('a passage in the relative minor does not make the piece minor', async () => {
    const measures = ['C3 E3 G3 C4', 'A3 G#3 A3 G#3', 'A3 G#3 A3 B3', 'C4:4'].map(formatNotesXml);

    expect((await arrangeMeasures(...measures)).melody.keySig).toBe('C');
  });

  test('a key signature with no mode takes it from the notes', async () => {
    const key = '<attributes><key><fifths>-2</fifths></key></attributes>';

    expect((await arrangeMeasures(key + formatNotesXml('G2 D3 F#3 G3'))).melody.keySig).toBe('Gm');
  });

  test('a B flat instrument is given its sounding key', async () => {
    const attributes =
      '<attributes><key><fifths>2</fifths><mode>major</mode></key><transpose><chromatic>-2</chromatic></transpose></attributes>';

    expect((await arrangeMeasures(attributes + formatBar('D4'))).melody.keySig).toBe('C');
  });

  test('clef changes are kept', async () => {
    const { melody } = await arrangeMeasures(
      formatClef('F', 4) + formatBar('C3'),
      formatClef('C', 4) + formatBar('E4'),
    );

    expect(melody.clefChanges).toEqual([
      { startBeat: 0, clef: 'bass' },
      { startBeat: 4, clef: 'tenor' },
    ]);
  });

  test("a viola's alto clef is not kept", async () => {
    expect(
      (await arrangeMeasures(formatClef('C', 3) + formatBar('C3'))).melody.clefChanges,
    ).toEqual([]);
  });
});
