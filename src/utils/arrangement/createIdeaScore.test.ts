import { parseNotes } from '../../../test/support/music/scores';
import { validateScore } from '../music/validateScore';
import { createDraftScore, createIdeaScore } from './createIdeaScore';
import { createMelody } from './melody';

const DETAILS = { title: 'Air' };

const createDraft = (text, fields) =>
  createDraftScore(createMelody({ notes: parseNotes(text), ...fields }));

test.each([
  ['4/4', 96, 96, 1],
  ['4/4', 200, 100, 2],
  ['4/4', 30, 60, 0.5],
  ['2/2', 120, 60, 2],
  ['6/8', 150, 100, 1.5],
  ['6/8', 45, 90, 0.5],
  ['3/4', 210, 160, 1],
])(
  '%s at %d quarters a minute is %d beats of %d',
  (timeSig, quartersPerMinute, tempo, beatUnit) => {
    expect(createDraft('C3', { timeSig, quartersPerMinute })).toMatchObject({ tempo, beatUnit });
  },
);

test('one high note stays in bass clef', () => {
  expect(createDraft('C3:4 A4:4 C3:4').clef).toBe('bass');
});

test('a high passage moves to tenor clef and back', () => {
  const { clefChanges } = createDraft(`C2:4 ${'A4 B4 A4 G3 '.repeat(4)} C2:4`);

  expect(clefChanges.map(({ startBeat, clef }) => [startBeat, clef])).toEqual([
    [0, 'bass'],
    [4, 'tenor'],
    [20, 'bass'],
  ]);
});

test("the player's clef overrides the file's", () => {
  const melody = createMelody({
    notes: parseNotes('C3'),
    clefChanges: [{ startBeat: 0, clef: 'bass' }],
  });

  expect(createDraftScore(melody, 'tenor')).toMatchObject({ clef: 'tenor', clefChanges: [] });
});

test('a playable fingering from the file is kept', () => {
  const notes = [{ ...parseNotes('A3')[0], finger: 1, string: 'D' }];

  expect(createIdeaScore(createDraft('A3', { notes }), DETAILS).notes).toMatchObject([
    { finger: 1, string: 'D', position: '4th' },
  ]);
});

test('an impossible fingering from the file is replaced', () => {
  const notes = [{ ...parseNotes('E2')[0], finger: 0, string: 'A' }];

  expect(validateScore(createIdeaScore(createDraft('E2', { notes }), DETAILS))).toEqual([]);
});
