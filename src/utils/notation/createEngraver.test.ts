import { createTestScore } from '../../../test/support/music/scores';
import { createEngraver, DEFAULT_NOTATION_OPTIONS, engraveScore } from './createEngraver';
import { getSignDrawing } from './drawing/drawSign';
import { STAFF_SPACE } from './metrics';

const WIDTH = 350;
const SINGLE_BARLINE = { kind: 'barline', style: 'single' };

function listBarNumbers(systems) {
  return systems.map((system) => system.bars.map((bar) => bar.barNumber));
}

function listLabels(systems, kind) {
  const labels = systems.flatMap((system) => system.bars).flatMap((bar) => bar.labels);
  return labels.filter((label) => label.kind === kind);
}

function expectSigns(signs, expectedSigns) {
  expect(signs.map((sign) => sign.drawing)).toEqual(expectedSigns.map(getSignDrawing));
}

describe('pitch', () => {
  test.each([
    ['C2', 'bass', 60],
    ['F3', 'bass', 10],
    ['C4', 'tenor', 10],
    ['G4', 'treble', 30],
  ])('draws %s in %s clef at y = %i', (name, clef, expectedY) => {
    const score = createTestScore(`${name}:4`, {
      clef: 'mixed',
      clefChanges: [{ startBeat: 0, clef }],
    });
    const { bottom } = engraveScore(score, WIDTH)[0].bars[0].notes[0].drawing.bounds;
    expect(bottom - STAFF_SPACE / 2).toBeCloseTo(expectedY, 0);
  });

  test('puts the first sharp of a tenor key signature on the second line', () => {
    const { top, bottom } = getSignDrawing({
      kind: 'key',
      clef: 'tenor',
      fifths: 1,
      previousFifths: 0,
    }).bounds;
    expect((top + bottom) / 2).toBeCloseTo(30, 0);
  });
});

describe('line breaks', () => {
  const score = createTestScore('D3 '.repeat(16), { keySig: 'D' });

  test('sets two bars of quarter notes to a line on a phone', () => {
    expect(listBarNumbers(engraveScore(score, WIDTH))).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  test('sets more bars to a line on a tablet', () => {
    expect(listBarNumbers(engraveScore(score, 760))).toEqual([[1, 2, 3, 4]]);
  });

  test('divides a dense bar evenly between beams', () => {
    const systems = engraveScore(createTestScore('D3:0.125 '.repeat(32)), 280);
    expect(systems.map((system) => system.bars[0].notes.length)).toEqual([16, 16]);
  });

  test('keeps a pickup on the line of a dense first bar', () => {
    const systems = engraveScore(
      createTestScore('D3:0.25 '.repeat(17), { pickupBeats: 0.25, keySig: 'G' }),
      280,
    );
    expect(listBarNumbers(systems)).toEqual([[0, 1]]);
  });

  test('finds the system in which a note starts', () => {
    const engraver = createEngraver(score, WIDTH);
    expect([0, 7, 8, 15].map(engraver.findSystemIndex)).toEqual([0, 0, 1, 1]);
  });

  test('rejects a system past the end', () => {
    expect(() => createEngraver(score, WIDTH).getSystem(2)).toThrow('[0, 1], got 2');
  });

  test('reads no pitch beyond the bar after the requested system', () => {
    const longScore = createTestScore('D3 '.repeat(400));
    const readSpelling = jest.fn(() => 'D3');
    Object.defineProperty(longScore.notes[20], 'spelling', { get: readSpelling });
    createEngraver(longScore, WIDTH).getSystem(0);
    expect(readSpelling).not.toHaveBeenCalled();
  });
});

test('magnifies the staff within the same width', () => {
  const score = createTestScore('D3:4');
  const [regular] = engraveScore(score, WIDTH);
  const [large] = engraveScore(score, WIDTH, { ...DEFAULT_NOTATION_OPTIONS, magnification: 1.5 });
  expect(large.scale / regular.scale).toBeCloseTo(1.5);
  expect(large.scale * large.width).toBeCloseTo(WIDTH);
});

describe('changes', () => {
  test('draws a clef change between the notes of a bar', () => {
    const clefChanges = [
      { startBeat: 0, clef: 'bass' },
      { startBeat: 2, clef: 'tenor' },
    ];
    const [{ signs, bars }] = engraveScore(
      createTestScore('D3:2 D4:2', { clef: 'mixed', clefChanges }),
      WIDTH,
    );
    const [first, second] = bars[0].notes;
    expectSigns(
      signs.filter(({ x }) => x > first.x && x < second.x),
      [{ kind: 'clef', clef: 'tenor', isChange: true }],
    );
  });

  test('ends a line with the key of the next line', () => {
    const keyChanges = [{ startBeat: 4, keySig: 'F' }];
    const [system] = engraveScore(createTestScore('D3:0.25 '.repeat(32), { keyChanges }), WIDTH);
    expectSigns(system.signs.slice(-2), [
      { kind: 'barline', style: 'double' },
      { kind: 'key', clef: 'bass', fifths: -1, previousFifths: 0 },
    ]);
  });

  test('shows a new meter on both sides of a line break', () => {
    const meter = { kind: 'meter', timeSig: '3/4' };
    const meterChanges = [{ startBeat: 4, timeSig: '3/4' }];
    const [first, second] = engraveScore(
      createTestScore('D3:0.25 '.repeat(28), { meterChanges }),
      WIDTH,
    );
    expectSigns([...first.signs.slice(-2), second.signs[1]], [SINGLE_BARLINE, meter, meter]);
  });
});

describe('marks', () => {
  /** The second bar holds one whole note on its own line, so its only marks are curves. */
  function engraveLastBar(score) {
    const [, { bars }] = engraveScore(score, 280);
    return bars[0];
  }

  test('continues a tie on the next line', () => {
    const { drawing, notes } = engraveLastBar(createTestScore(`${'D3:0.25 '.repeat(15)} E3:4.25`));
    expect(drawing.fillPath).not.toBe('');
    expect(drawing.bounds.right).toBeLessThan(notes[0].x);
  });

  test('continues a slur on the next line', () => {
    const score = createTestScore(`${'D3:0.25 '.repeat(16)} E3:4`);
    score.notes[15].slur = 'start';
    score.notes[16].slur = 'stop';
    const { drawing, notes } = engraveLastBar(score);
    expect(drawing.bounds.left).toBeLessThan(notes[0].drawing.bounds.left);
  });

  test('sets chord symbols on one baseline over high and low notes', () => {
    const chords = ['C', 'Bb7'].map((symbol, index) => ({
      symbol,
      startBeat: 2 * index,
      durationBeats: 2,
    }));
    const [first, second] = listLabels(
      engraveScore(createTestScore('C2:2 Bb4:2', { chords }), WIDTH),
      'chord',
    );
    expect(second).toMatchObject({ text: 'B♭7', y: first.y });
  });

  test('names a tied note once', () => {
    const options = { ...DEFAULT_NOTATION_OPTIONS, showNoteNames: true };
    const labels = listLabels(
      engraveScore(createTestScore('F#3:6 G3:2'), WIDTH, options),
      'noteName',
    );
    expect(labels.map((label) => label.text)).toEqual(['F♯', 'G']);
  });
});
