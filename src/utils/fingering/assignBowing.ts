import { groupAdjacent } from '../math/groupAdjacent';
import { type Bar, findBar, getEndBeat, getSecondsPerQuarter, listBars } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { isSlurredFromPrevious, isSlurredToNext } from '../music/score';
import type { BowDirection, Note, Score } from '../music/types';

type Direction = Exclude<BowDirection, 'none'>;

/** The notes that one bow plays: a single note or a slur. */
interface Stroke {
  notes: Note[];
  givenDirection: BowDirection;
}

/** The shortest rest in which the bow can be lifted and set down again. */
const MIN_RETAKE_SEC = 0.3;

/**
 * Gives every note a bow direction. Strokes alternate, a slur is one stroke, and given directions
 * are kept. The score, and each phrase after a rest, starts so that its first downbeat is a down-bow.
 */
export function assignBowing(score: Score): Note[] {
  const bars = listBars(score);
  const minRetakeBeats = MIN_RETAKE_SEC / getSecondsPerQuarter(score.tempo, score.beatUnit);
  const bowedNotes: Note[] = [];
  let nextDirection: Direction = score.pickupBeats > 0 ? 'up' : 'down';

  for (const phrase of splitIntoPhrases(groupIntoStrokes(score.notes), minRetakeBeats)) {
    nextDirection = findOpeningDirection(phrase, bars) ?? nextDirection;
    for (const { notes, givenDirection } of phrase) {
      const bow: Direction = givenDirection === 'none' ? nextDirection : givenDirection;
      notes.forEach((note) => bowedNotes.push({ ...note, bow }));
      nextDirection = reverseDirection(bow);
    }
  }
  return bowedNotes;
}

function groupIntoStrokes(notes: readonly Note[]): Stroke[] {
  const strokes: Stroke[] = [];
  notes.forEach((note, index) => {
    const stroke = strokes[strokes.length - 1];
    if (index === 0 || !isSlurred(notes[index - 1], note) || reversesStroke(note, stroke)) {
      strokes.push({ notes: [note], givenDirection: note.bow });
      return;
    }
    stroke.notes.push(note);
    if (note.bow !== 'none') {
      stroke.givenDirection = note.bow;
    }
  });
  return strokes;
}

function isSlurred(previousNote: Note, note: Note): boolean {
  return isSlurredToNext(previousNote) && isSlurredFromPrevious(note);
}

/** Editions mark a bow change under a long phrasing slur with an explicit opposite direction. */
function reversesStroke(note: Note, { givenDirection }: Stroke): boolean {
  return givenDirection !== 'none' && note.bow === reverseDirection(givenDirection);
}

function splitIntoPhrases(strokes: readonly Stroke[], minRestBeats: number): Stroke[][] {
  return groupAdjacent(strokes, (previous, next) => {
    const previousEndBeat = getEndBeat(previous.notes[previous.notes.length - 1]);
    return next.notes[0].startBeat - previousEndBeat <= minRestBeats - BEAT_EPSILON;
  });
}

/**
 * Counts back from the phrase's first downbeat, or from a given direction that comes before it.
 * Returns null when the phrase has neither, such as a single off-beat note between rests.
 */
function findOpeningDirection(phrase: readonly Stroke[], bars: readonly Bar[]): Direction | null {
  const downbeat = findNextDownbeat(bars, phrase[0].notes[0].startBeat);
  for (const [strokeIndex, { notes, givenDirection }] of phrase.entries()) {
    const { startBeat } = notes[0];
    if (startBeat > downbeat + BEAT_EPSILON) {
      break;
    }
    if (givenDirection !== 'none' || startBeat > downbeat - BEAT_EPSILON) {
      const direction = givenDirection === 'none' ? 'down' : givenDirection;
      return strokeIndex % 2 === 0 ? direction : reverseDirection(direction);
    }
  }
  return null;
}

/** Returns the first downbeat at or after `beat`. A pickup bar does not start on one. */
function findNextDownbeat(bars: readonly Bar[], beat: number): number {
  const bar = findBar(bars, beat);
  const isDownbeat = bar.number > 0 && beat < bar.startBeat + BEAT_EPSILON;
  return isDownbeat ? bar.startBeat : getEndBeat(bar);
}

function reverseDirection(direction: Direction): Direction {
  return direction === 'down' ? 'up' : 'down';
}
