import { simulatePlayer } from '../../../test/support/records/simulatedPlayers';
import type { Note } from '../music/types';
import { generateDrill } from './generateDrill';
import { analyzeIntonation } from './intonation';

test.each<[string, (note: Note) => boolean]>([
  ['Your third finger runs flat on D and A', (note) => note.finger === 3 && note.midi > 50],
  ['Your third finger runs flat on every string', (note) => note.finger === 3],
  ['Your F sharp on the D string sits low', (note) => note.midi === 54],
  ['Work on your least steady notes', () => false],
])('the drill is headed "%s"', (expectedTitle, isFlat) => {
  const sessions = simulatePlayer({ getBiasCents: (note) => (isFlat(note) ? -18 : 0) });

  expect(generateDrill(analyzeIntonation(sessions), '2027-01-08')?.description).toBe(expectedTitle);
});
