import type { Note } from '../music/types';
import { getMovementFactor, getPlacementCost, getTransitionCost } from './costs';
import { FIRST_POSITION_SHAPE, type HandShape } from './handShapes';
import { isPlayable, listPlacements, usesThumb, type Placement } from './placements';

interface Candidate {
  placement: Placement;
  cost: number;
}

/** The last step of the cheapest path that plays the note at `noteIndex` with `placement`. */
interface PathNode extends Candidate {
  noteIndex: number;
  previous: PathNode | null;
}

/** A path that trails the best one by more than a long shift is dropped: shifting is cheaper. */
const MAX_PATH_COST_GAP = 5.5;
/** Excludes placements that no context justifies, such as thumb position for a low note. */
const MAX_CANDIDATE_COST_GAP = 2.5;

/** Every path starts and ends in first position, so leaving it always costs two shifts. */
const REST_PLACEMENT: Placement = {
  string: 'D',
  stringIndex: 2,
  offset: 0,
  finger: 0,
  hand: FIRST_POSITION_SHAPE,
};
const START_NODE: PathNode = { placement: REST_PLACEMENT, cost: 0, noteIndex: -1, previous: null };

const candidateCache = new WeakMap<readonly Placement[], Candidate[]>();

/**
 * Completes each note's string, finger and position along the lowest-cost path (Viterbi search).
 * Fields that a note already has are constraints. A note that is out of range, or whose fields
 * cannot produce its pitch, is returned unchanged for `validateScore` to report.
 */
export function assignFingering(notes: readonly Note[]): Note[] {
  let paths = [START_NODE];
  notes.forEach((note, noteIndex) => {
    const movementFactor = noteIndex === 0 ? 1 : getMovementFactor(notes[noteIndex - 1], note);
    const extendedPaths = extendPaths(paths, note, noteIndex, movementFactor);
    if (extendedPaths.length > 0) {
      paths = keepCheapest(extendedPaths, MAX_PATH_COST_GAP);
    }
  });

  return applyPath(notes, findCheapestPredecessor(paths, REST_PLACEMENT, 1).previous);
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

function extendPaths(
  paths: readonly PathNode[],
  note: Note,
  noteIndex: number,
  movementFactor: number,
): PathNode[] {
  const extendedPaths: PathNode[] = [];
  for (const { placement, cost: placementCost } of listCandidates(note)) {
    if (placement.offset === 0 && !hasGivenPosition(note)) {
      extendedPaths.push(...extendWithOpenString(paths, placement, noteIndex));
      continue;
    }
    const { previous, cost } = findCheapestPredecessor(paths, placement, movementFactor);
    extendedPaths.push({ placement, cost: cost + placementCost, noteIndex, previous });
  }
  return extendedPaths;
}

/** `paths` must be sorted by ascending cost, so that the search can stop early. */
function findCheapestPredecessor(
  paths: readonly PathNode[],
  placement: Placement,
  movementFactor: number,
): { previous: PathNode; cost: number } {
  let previous = paths[0];
  let minCost = Infinity;
  for (let index = 0; index < paths.length && paths[index].cost < minCost; index += 1) {
    const path = paths[index];
    const cost = path.cost + getTransitionCost(path.placement, placement, movementFactor);
    if (cost < minCost) {
      previous = path;
      minCost = cost;
    }
  }
  return { previous, cost: minCost };
}

/** An open string needs no finger, so each path keeps its hand shape. */
function extendWithOpenString(
  paths: readonly PathNode[],
  { string, stringIndex }: Placement,
  noteIndex: number,
): PathNode[] {
  return paths.map((previous) => {
    const { hand } = previous.placement;
    const placement: Placement = { string, stringIndex, offset: 0, finger: 0, hand };
    const cost = previous.cost + getTransitionCost(previous.placement, placement, 1);
    return { placement, cost, noteIndex, previous };
  });
}

function hasGivenPosition(note: Note): boolean {
  return note.position !== null || note.positionOffset !== undefined;
}

function listCandidates(note: Note): Candidate[] {
  const placements = listPlacements(note);
  let candidates = candidateCache.get(placements);
  if (!candidates) {
    candidates = selectCandidates(placements, hasGivenPosition(note));
    candidateCache.set(placements, candidates);
  }
  return candidates;
}

function selectCandidates(placements: readonly Placement[], isPositionGiven: boolean): Candidate[] {
  const candidates = keepCheapest(
    placements.map((placement) => ({ placement, cost: getPlacementCost(placement) })),
    MAX_CANDIDATE_COST_GAP,
  );
  if (isPositionGiven) {
    return candidates;
  }
  // One open-string candidate stands for all hand shapes; see `extendWithOpenString`.
  const openCandidate = candidates.find(({ placement }) => placement.offset === 0);
  return candidates.filter(
    (candidate) => candidate === openCandidate || candidate.placement.offset > 0,
  );
}

/** Returns the items within `maxCostGap` of the cheapest, sorted by ascending cost. */
function keepCheapest<Item extends Candidate>(items: readonly Item[], maxCostGap: number): Item[] {
  const minCost = items.reduce((cost, item) => Math.min(cost, item.cost), Infinity);
  return items
    .filter((item) => item.cost <= minCost + maxCostGap)
    .sort((left, right) => left.cost - right.cost);
}

function applyPath(notes: readonly Note[], lastNode: PathNode): Note[] {
  const fingeredNotes = [...notes];
  let hand = REST_PLACEMENT.hand;
  for (let node = lastNode; node.previous !== null; node = node.previous) {
    const note = notes[node.noteIndex];
    // The hand shifts while an open string sounds, so that note shows the position that follows.
    if (node.placement.offset > 0 || hasGivenPosition(note)) {
      hand = node.placement.hand;
    }
    fingeredNotes[node.noteIndex] = applyPlacement(note, node.placement, hand);
  }
  return fingeredNotes;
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
