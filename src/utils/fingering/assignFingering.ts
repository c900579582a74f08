import type { Note } from '../music/types';
import { findCheapestPath, selectCheapest, type PathStep } from './cheapestPath';
import { getMovementFactor, getPlacementCost } from './costs';
import { FIRST_POSITION_SHAPE, type HandShape, MAX_FIRST_POSITION_MIDI } from './handShapes';
import { isPlayable, listPlacements, usesThumb, type Placement } from './placements';

type NoteOptions = Omit<PathStep, 'movementFactor'>;

/** Excludes placements that no context justifies, such as thumb position for a low note. */
const MAX_CANDIDATE_COST_GAP = 2;

const optionsCache = new WeakMap<readonly Placement[], NoteOptions>();

/**
 * Completes each note's string, finger and position along the lowest-cost path. A melody that fits
 * first position with extensions stays there. Fields that a note already has are constraints.
 * A note that is out of range, or whose fields cannot produce its pitch, is returned unchanged for
 * `validateScore` to report.
 */
export function assignFingering(notes: readonly Note[]): Note[] {
  const fingeredNotes = notes.every(fitsFirstPosition)
    ? notes.map((note) => ({ ...note, position: FIRST_POSITION_SHAPE.position }))
    : [...notes];
  const playableIndices: number[] = [];
  const steps: PathStep[] = [];
  fingeredNotes.forEach((note, index) => {
    const { candidates, openString } = getNoteOptions(note);
    if (candidates.length > 0 || openString) {
      const movementFactor = index === 0 ? 1 : getMovementFactor(notes[index - 1], note);
      steps.push({ candidates, openString, movementFactor });
      playableIndices.push(index);
    }
  });

  const placements = findCheapestPath(steps);
  let hand = FIRST_POSITION_SHAPE;
  for (let stepIndex = steps.length - 1; stepIndex >= 0; stepIndex -= 1) {
    const noteIndex = playableIndices[stepIndex];
    hand = selectHand(fingeredNotes[noteIndex], placements[stepIndex], hand);
    fingeredNotes[noteIndex] = applyPlacement(notes[noteIndex], placements[stepIndex], hand);
  }
  return fingeredNotes;
}

/** Returns `note` with no string, finger, position, extension, thumb or harmonic. */
export function clearFingering(note: Note): Note {
  const { positionOffset, extension, isThumb, harmonicOffset, ...otherFields } = note;
  return { ...otherFields, finger: null, string: null, position: null };
}

/** Clears each fingering that cannot produce its pitch, so that `assignFingering` replaces it. */
export function clearUnplayableFingerings(notes: readonly Note[]): Note[] {
  return notes.map((note) => (isPlayable(note) ? note : clearFingering(note)));
}

function fitsFirstPosition(note: Note): boolean {
  return (
    note.midi <= MAX_FIRST_POSITION_MIDI &&
    listPlacements(note).some(({ hand }) => hand.position === FIRST_POSITION_SHAPE.position)
  );
}

function hasGivenPosition(note: Note): boolean {
  return note.position !== null || note.positionOffset !== undefined;
}

function getNoteOptions(note: Note): NoteOptions {
  const placements = listPlacements(note);
  let options = optionsCache.get(placements);
  if (!options) {
    options = selectOptions(placements, hasGivenPosition(note));
    optionsCache.set(placements, options);
  }
  return options;
}

function selectOptions(placements: readonly Placement[], isPositionGiven: boolean): NoteOptions {
  const candidates = selectCheapest(
    placements.map((placement) => ({ placement, cost: getPlacementCost(placement) })),
    MAX_CANDIDATE_COST_GAP,
  );
  if (isPositionGiven) {
    return { candidates, openString: null };
  }
  return {
    candidates: candidates.filter(({ placement }) => placement.offset > 0),
    openString: placements.find((placement) => placement.offset === 0) ?? null,
  };
}

/** Between two positions an open string shows the lower: the hand leaves late and returns early. */
function selectHand(note: Note, { offset, hand }: Placement, nextHand: HandShape): HandShape {
  const isHandFree = offset === 0 && !hasGivenPosition(note);
  return isHandFree && nextHand.positionOffset < hand.positionOffset ? nextHand : hand;
}

function applyPlacement(note: Note, placement: Placement, hand: HandShape): Note {
  const { string, finger, offset } = placement;
  const { position, positionOffset, extension } = hand;
  const fingeredNote: Note = { ...note, string, finger, position, positionOffset };
  if (extension && offset > 0) {
    fingeredNote.extension = extension;
  }
  if (usesThumb(placement)) {
    fingeredNote.isThumb = true;
  }
  return fingeredNote;
}
