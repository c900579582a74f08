import * as fc from 'fast-check';

import { simulateSessions } from '../../../dev/history/simulateSessions';
import { createTestScore } from '../../../test/support/music/scores';
import { createFirstPositionScore } from '../../../test/support/records/simulatedPlayers';
import { addFingeringAndBowing } from '../fingering/addFingeringAndBowing';
import { computeSum } from '../math/statistics';
import { getEndBeat, getSecondsPerQuarter } from '../music/bars';
import { MAX_CELLO_MIDI, MIN_CELLO_MIDI } from '../music/limits';
import { createNote, isOpenString } from '../music/score';
import type { Note, Score } from '../music/types';
import { validateScore } from '../music/validateScore';
import { CLOSING_PHRASES, OPENING_PHRASES } from './drillPhrases';
import { generateDrill } from './generateDrill';
import { analyzeIntonation } from './intonation';

const F_SHARP_MIDI = 54;
const G_MIDI = 55;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const firstPositionScore = createFirstPositionScore(3);

function createDrill(
  score: Score,
  flatMidis: number[],
  localDate = '2027-01-08',
  sessionCount = 8,
) {
  const sessions = simulateSessions(
    { scatterCents: 4, getBiasCents: (note) => (flatMidis.includes(note.midi) ? -20 : 0) },
    { scores: [score], sessionCount },
  );
  return generateDrill(analyzeIntonation(sessions), localDate)!;
}

/** A melody anywhere on the cello, with the drill of a player who is flat on its first notes. */
const arbitraryHistory = fc
  .tuple(
    fc.array(fc.integer({ min: MIN_CELLO_MIDI, max: MAX_CELLO_MIDI }), { maxLength: 15 }),
    fc.integer({ min: 10, max: 28 }),
  )
  .map(([midis, day]) => {
    const notes = [...midis, F_SHARP_MIDI].map((midi, startBeat) =>
      createNote({ midi, startBeat, durationBeats: 1 }),
    );
    const score = addFingeringAndBowing(createTestScore('C3', { notes }));
    return { score, drill: createDrill(score, midis.slice(0, 3), `2027-01-${day}`) };
  });

test('every phrase is four bars long', () => {
  const lengths = [...OPENING_PHRASES, ...CLOSING_PHRASES].map((phrase) =>
    computeSum(phrase.map((note) => note.durationBeats)),
  );

  expect(new Set(lengths)).toEqual(new Set([16]));
});

test('every phrase has an even number of bow strokes', () => {
  const unevenPhrases = [...OPENING_PHRASES, ...CLOSING_PHRASES].filter(
    (phrase) => phrase.filter((note) => note.slur !== 'stop').length % 2 === 1,
  );

  expect(unevenPhrases).toEqual([]);
});

test('a drill lasts two minutes', () => {
  const { notes, tempo, beatUnit } = createDrill(firstPositionScore, [F_SHARP_MIDI]);

  expect(getEndBeat(notes.at(-1)!) * getSecondsPerQuarter(tempo, beatUnit)).toBe(120);
});

test('a drill is Pro content', () => {
  expect(createDrill(firstPositionScore, [F_SHARP_MIDI]).tier).toBe('pro');
});

test('the weak location makes up at least a quarter of the notes', () => {
  const { notes } = createDrill(firstPositionScore, [F_SHARP_MIDI]);
  const targetNotes = notes.filter((note) => note.midi === F_SHARP_MIDI);

  expect(targetNotes.length / notes.length).toBeGreaterThanOrEqual(0.25);
});

test('a finger that is flat on every string is drilled on every string', () => {
  const thirdFingerMidis = [40, 47, 54, 61];
  const { notes } = createDrill(firstPositionScore, thirdFingerMidis);

  expect(notes.map((note) => note.midi)).toEqual(expect.arrayContaining(thirdFingerMidis));
});

test('a weak location is never approached from another', () => {
  const weakMidis = [F_SHARP_MIDI, G_MIDI];
  const { notes } = createDrill(firstPositionScore, weakMidis);
  const approaches = notes.filter((_, index) => weakMidis.includes(notes[index + 1]?.midi));

  expect(approaches.filter((note) => weakMidis.includes(note.midi))).toEqual([]);
});

test.each([
  ['F#3', 'D'],
  ['F3', 'Dm'],
  ['Eb3', 'Gm'],
  ['G#3', 'A'],
])('a drill on %s is in the key %s', (noteName, expectedKeySig) => {
  const score = addFingeringAndBowing(createTestScore(noteName));

  expect(createDrill(score, []).keySig).toBe(expectedKeySig);
});

test('a first-position player who uses extensions stays in first position', () => {
  const score = addFingeringAndBowing(createTestScore('D3 E3 F#3 G#3 A3 Bb3 C4'));
  const { notes } = createDrill(score, [54, 56, 58]);

  expect(new Set(notes.map((note) => note.position))).toEqual(new Set(['1st']));
});

test('the tune changes from day to day', () => {
  const [first, second] = ['2027-01-08', '2027-01-09'].map((date) =>
    createDrill(firstPositionScore, [F_SHARP_MIDI], date),
  );

  expect(second.notes).not.toEqual(first.notes);
});

test('two practice sessions give no drill', () => {
  expect(createDrill(firstPositionScore, [F_SHARP_MIDI], '2027-01-08', 2)).toBeNull();
});

test('every drill passes the validation of the content build', () => {
  fc.assert(
    fc.property(arbitraryHistory, ({ drill }) => {
      expect(validateScore(drill)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every stopped note of a drill was played before with that string and finger', () => {
  const formatFingering = ({ midi, string, finger }: Note) => `${midi} ${string} ${finger}`;
  fc.assert(
    fc.property(arbitraryHistory, ({ score, drill }) => {
      const drillFingerings = drill.notes
        .filter((note) => !isOpenString(note))
        .map(formatFingering);

      expect(score.notes.map(formatFingering)).toEqual(expect.arrayContaining(drillFingerings));
    }),
    PROPERTY_OPTIONS,
  );
});
