import { compileAbc } from './compileAbc';
import { compileCatalog } from './compileCatalog';

function createSource(body, { meter = '4/4', key = 'C', header = '' } = {}) {
  return `X:1\nT:Test\n${header}M:${meter}\nL:1/4\nQ:1/4=80\nK:${key} clef=bass\n${body}\n`;
}

function compileBody(body, options?) {
  return compileAbc(createSource(body, options), { id: 'test' });
}

function listSpellings(body, options?) {
  return compileBody(body, options)
    .notes.map((note) => note.spelling)
    .join(' ');
}

describe('pitch and rhythm', () => {
  test('notes follow the key signature', () => {
    expect(listSpellings('D,, F, C B, |]', { key: 'D' })).toBe('D2 F#3 C#4 B3');
  });

  test('an accidental holds in its own octave until the barline', () => {
    expect(listSpellings('^F, F, F,,2 | F,4 |]')).toBe('F#3 F#3 F2 F3');
  });

  test('a tie carries its accidental across the barline', () => {
    expect(compileBody('^F,4- | F,2 F,2 |]').notes).toMatchObject([
      { midi: 54, durationBeats: 6 },
      { midi: 53, durationBeats: 2 },
    ]);
  });

  test('the note after a tuplet starts exactly on its beat', () => {
    expect(compileBody('(3C,/D,/E,/ F,3 |]').notes[3].startBeat).toBe(1);
  });

  test('an incomplete first bar is a pickup', () => {
    expect(compileBody('G,, | C,4 | C,3 |]').pickupBeats).toBe(1);
  });
});

describe('form', () => {
  test('repeats and endings are written out', () => {
    expect(listSpellings('C,4 |: D,4 |1 E,4 |\nF,4 :|2 G,4 || A,4 |]')).toBe(
      'C3 D3 E3 F3 D3 G3 A3',
    );
  });

  test('a second ending may start a new line', () => {
    expect(listSpellings('D,4 |1 E,4 :|\n[2 G,4 |]')).toBe('D3 E3 D3 G3');
  });

  test('a repeat sign may split a bar', () => {
    expect(listSpellings('G,, | C,3 :|\n|: D, | E,3 :|')).toBe('G2 C3 G2 C3 D3 E3 D3 E3');
  });

  test('a da capo stops at the fine', () => {
    expect(listSpellings('C,4 !fine!|| D,4 !D.C.!|]')).toBe('C3 D3 C3');
  });

  test('a repeat restores the clef of its first bar', () => {
    const { clefChanges } = compileBody('C,4 | [K:clef=tenor] E4 :|');

    expect(clefChanges.map(({ clef }) => clef)).toEqual(['bass', 'tenor', 'bass', 'tenor']);
  });

  test.each([
    ['inside a line', 'C,4 | [K:Bb clef=tenor][M:3/4] B,3 |\nB,3 |]'],
    ['at the start of a line', 'C,4 |\n[K:Bb clef=tenor][M:3/4] B,3 |\nB,3 |]'],
    ['on their own lines', 'C,4 |\nM:3/4\nK:Bb clef=tenor\nB,3 |\nB,3 |]'],
  ])('clef, key and meter change %s', (_, body) => {
    expect(compileBody(body)).toMatchObject({
      clefChanges: [{ clef: 'bass' }, { startBeat: 4, clef: 'tenor' }],
      keyChanges: [{ startBeat: 4, keySig: 'Bb' }],
      meterChanges: [{ startBeat: 4, timeSig: '3/4' }],
    });
  });
});

describe('marks', () => {
  test('a slur may end on a tied note', () => {
    const { notes } = compileBody('(C, D, E,2- | E,2) F,2 |]');

    expect(notes.map((note) => note.slur)).toEqual(['start', 'continue', 'stop', undefined]);
  });

  test.each([
    ['u"_D:4"B,4', { bow: 'up', string: 'D', finger: 3, positionOffset: 7 }],
    ['"_G:1:forward"^C,4', { finger: 4, extension: 'forward' }],
    ['!thumb!"_A"A4', { finger: 0, isThumb: true }],
    ['!open!"_D"A4', { midi: 69, string: 'D', harmonicOffset: 7 }],
  ])('%s keeps its marks', (note, expectedFields) => {
    expect(compileBody(`${note} |]`).notes[0]).toMatchObject(expectedFields);
  });

  test('a chord lasts until the next one and has an ASCII symbol', () => {
    expect(compileBody('"F#m7b5"^F,4 | ^F,2 "Bb/D"D,2 |]').chords).toEqual([
      { symbol: 'F#m7b5', startBeat: 0, durationBeats: 6 },
      { symbol: 'Bb/D', startBeat: 6, durationBeats: 2 },
    ]);
  });

  test('directives set the metadata', () => {
    const header = '%%kind repertoire\n%%tier free\n%%date c. 1720\n';

    expect(compileBody('C,4 |]', { header })).toMatchObject({
      kind: 'repertoire',
      tier: 'free',
      compositionDate: 'c. 1720',
    });
  });
});

test('an excerpt needs no title or tempo and may stop inside a bar', () => {
  const score = compileAbc('L:1/4\nK:C clef=bass\nC, D, E, F, | G,', {
    id: 'test',
    isExcerpt: true,
  });

  expect(score.notes).toHaveLength(5);
});

test.each([
  ['an overfull bar', 'C,4 | C,4 D, | C,4 |]', 'bar 2: length is 5 quarter notes, expected 4'],
  ['a short bar', 'C,4 | C,3 | C,4 |]', 'bar 2: length is 3'],
  ['a short first bar', 'C,3 | C,4 | C,4 |]', 'bar 1: length is 3'],
  ['a short last bar', 'C,4 | C,4 | C,2 |]', 'bar 3: length is 2'],
  ['a note below the C string', 'C,4 :| B,,,4 |]', 'bar 2: '],
  ['a finger that does not produce its pitch', 'C,4 :| !1!"_D:1"G,4 |]', 'bar 2: '],
  ['a harmonic that the string lacks', 'C,4 | !open!"_A"B4 |]', 'bar 2: MIDI 71'],
  ['a double stop', 'C,4 | [G,,D,]4 |]', 'bar 2: grace notes and double stops'],
  ['a tie between two pitches', 'C,4- | D,4 |]', 'bar 2: a tie'],
  ['an unclosed slur', 'C,4 | (D,2 E,2 |]', 'bar 2: a slur is not closed'],
  ['an unknown chord', '"Cxyz"C,4 |]', 'bar 1: unknown chord symbol'],
  ['an empty line', 'C,4 |\n\nD,4 |]', 'an ABC tune must not contain an empty line'],
  ['an unknown directive', '%%teir free\nC,4 |]', 'unknown directive: teir'],
])('the build reports %s with its file', (_, body, expectedMessage) => {
  const { errors } = compileCatalog([
    { id: 'test', filePath: 'test.abc', abc: createSource(body) },
  ]);

  expect(errors).toEqual([expect.stringContaining(`test.abc: ${expectedMessage}`)]);
});
