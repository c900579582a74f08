import { getTransitionCost, isShift } from './costs';
import { FIRST_POSITION_SHAPE } from './handShapes';
import type { Placement } from './placements';

export interface Candidate {
  placement: Placement;
  cost: number;
}

/** The ways to play one note; at least one of `candidates` and `openString` is present. */
export interface PathStep {
  candidates: readonly Candidate[];
  /** An open string needs no finger, so it suits whichever hand shape a path arrives with. */
  openString: Placement | null;
  /** Factor on the cost of moving the hand to this note. */
  movementFactor: number;
}

/** The end of the cheapest path that plays the current step with `placement`. */
interface PathNode extends Candidate {
  followsShift: boolean;
  previous: PathNode | null;
}

/** A path that trails the best one by more than a long shift is dropped: shifting is cheaper. */
const MAX_PATH_COST_GAP = 5.5;
const MAX_PATH_COUNT = 24;
/** Shifts cost much the same from every path, so only this many of the cheapest may shift. */
const MAX_SHIFTING_PATH_COUNT = 4;

/** Every path starts and ends in first position, so leaving it always costs two shifts. */
const BOUNDARY_PLACEMENT: Placement = {
  string: 'D',
  stringIndex: 2,
  offset: 0,
  finger: 0,
  hand: FIRST_POSITION_SHAPE,
};

/** Viterbi search with a beam. Returns one placement per step, in time linear in their number. */
export function findCheapestPath(steps: readonly PathStep[]): Placement[] {
  let paths: PathNode[] = [
    { placement: BOUNDARY_PLACEMENT, cost: 0, followsShift: false, previous: null },
  ];
  for (const step of steps) {
    paths = selectCheapest(extendPaths(paths, step), MAX_PATH_COST_GAP).slice(0, MAX_PATH_COUNT);
  }

  const placements: Placement[] = [];
  let node = extendCheapestPath(paths, { placement: BOUNDARY_PLACEMENT, cost: 0 }, 1).previous;
  for (; node?.previous; node = node.previous) {
    placements.push(node.placement);
  }
  return placements.reverse();
}

/** Returns the items within `maxCostGap` of the cheapest, sorted by ascending cost. */
export function selectCheapest<Item extends Candidate>(
  items: readonly Item[],
  maxCostGap: number,
): Item[] {
  const maxCost = Math.min(...items.map((item) => item.cost)) + maxCostGap;
  return items.filter((item) => item.cost <= maxCost).sort((left, right) => left.cost - right.cost);
}

function extendPaths(paths: readonly PathNode[], step: PathStep): PathNode[] {
  const { candidates, openString, movementFactor } = step;
  const openPaths = openString ? paths.map((path) => extendWithOpenString(path, openString)) : [];
  return openPaths.concat(
    candidates.map((candidate) => extendCheapestPath(paths, candidate, movementFactor)),
  );
}

/** `paths` must be sorted by ascending cost, so that the search can stop early. */
function extendCheapestPath(
  paths: readonly PathNode[],
  { placement, cost: placementCost }: Candidate,
  movementFactor: number,
): PathNode {
  const { positionOffset } = placement.hand;
  let previous = paths[0];
  let minCost = Infinity;
  for (let index = 0; index < paths.length && paths[index].cost < minCost; index += 1) {
    const path = paths[index];
    if (index < MAX_SHIFTING_PATH_COUNT || path.placement.hand.positionOffset === positionOffset) {
      const cost =
        path.cost + getTransitionCost(path.placement, placement, movementFactor, path.followsShift);
      if (cost < minCost) {
        previous = path;
        minCost = cost;
      }
    }
  }
  const followsShift = isShift(previous.placement.hand, placement.hand);
  return { placement, cost: minCost + placementCost, followsShift, previous };
}

function extendWithOpenString(previous: PathNode, { string, stringIndex }: Placement): PathNode {
  const { hand } = previous.placement;
  const placement: Placement = { string, stringIndex, offset: 0, finger: 0, hand };
  const cost = previous.cost + getTransitionCost(previous.placement, placement, 1, false);
  return { placement, cost, followsShift: false, previous };
}
