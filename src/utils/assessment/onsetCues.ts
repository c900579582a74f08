import { computeMean } from '../math/statistics';
import { isClearAttack, type Onset } from './detectOnsets';
import { type NoteContext, type NoteFrame, sliceByTime } from './noteContext';

/** A bowed note swells, so each cue appears about this long after its onset. */
const CUE_DELAY_SEC = { attack: 0.015, change: 0.015, dip: 0.05, overlap: 0.04 };
/** Vibrato alone moves the level by less. */
const MIN_DIP_DB = 4;
/** A candidate with this share of the strongest one's flux is equally plausible. */
const PLAUSIBLE_STRENGTH_RATIO = 0.6;
/** A dip is measured against the mean level of the vibrato cycle that ends shortly before it. */
const DIP_REFERENCE_SEC = { start: -0.25, end: -0.07 };

/** Purity falls this far, this quickly, as a second bow stroke joins the first. */
const OVERLAP = { fromPurity: 0.96, toPurity: 0.9, maxFallSec: 0.15 };

export interface OnsetCue {
  /** The onset time that the cue implies. */
  timeSec: number;
  strengthDb: number;
}

/** Independent signs of one onset. Each is null when absent. */
export interface OnsetCues {
  /** New partials that are strong and sudden enough to date the onset alone. */
  clearAttack: OnsetCue | null;
  attack: OnsetCue | null;
  change: OnsetCue | null;
  /** The fall in level between two bow strokes. */
  dip: OnsetCue | null;
  /** The loss of purity while two bow strokes sound together. */
  overlap: { timeSec: number } | null;
}

export interface OnsetSearch {
  startSec: number;
  endSec: number;
  expectedSec: number;
}

export function findOnsetCues(context: NoteContext, search: OnsetSearch): OnsetCues {
  const onsets = sliceByTime(context.onsets, search.startSec, search.endSec);
  const attack = selectOnset(onsets, 'attack', search.expectedSec);
  const change = selectOnset(onsets, 'change', search.expectedSec);
  return {
    clearAttack: attack && isClearAttack(attack) ? removeDelay(attack) : null,
    attack: attack && removeDelay(attack),
    change: change && removeDelay(change),
    dip: findDeepestDip(context.frames, search),
    overlap: findOverlap(context.frames, search),
  };
}

/** Of the plausible candidates, the one nearest `expectedSec` wins: doubt favours the player. */
function selectOnset(
  onsets: readonly Onset[],
  kind: Onset['kind'],
  expectedSec: number,
): Onset | null {
  const candidates = onsets.filter((onset) => onset.kind === kind);
  const maxStrengthDb = Math.max(...candidates.map(({ strengthDb }) => strengthDb));
  const getDistanceSec = ({ timeSec }: Onset): number => Math.abs(timeSec - expectedSec);
  const [nearest = null] = candidates
    .filter(({ strengthDb }) => strengthDb >= PLAUSIBLE_STRENGTH_RATIO * maxStrengthDb)
    .sort((left, right) => getDistanceSec(left) - getDistanceSec(right));
  return nearest;
}

function removeDelay({ kind, timeSec, strengthDb }: Onset): OnsetCue {
  return { timeSec: timeSec - CUE_DELAY_SEC[kind], strengthDb };
}

function findDeepestDip(frames: readonly NoteFrame[], search: OnsetSearch): OnsetCue | null {
  const delaySec = CUE_DELAY_SEC.dip;
  const [deepest = null] = sliceByTime(frames, search.startSec + delaySec, search.endSec + delaySec)
    .map((frame) => ({
      timeSec: frame.timeSec - delaySec,
      strengthDb: measureDipDb(frames, frame),
    }))
    .filter(({ strengthDb }) => strengthDb >= MIN_DIP_DB)
    .sort((left, right) => right.strengthDb - left.strengthDb);
  return deepest;
}

function measureDipDb(frames: readonly NoteFrame[], { timeSec, levelDbfs }: NoteFrame): number {
  const { start, end } = DIP_REFERENCE_SEC;
  const levelsDbfs = sliceByTime(frames, timeSec + start, timeSec + end).map(
    (frame) => frame.levelDbfs,
  );
  return levelsDbfs.length > 0 ? computeMean(levelsDbfs) - levelDbfs : 0;
}

/** Finds the least pure frame after a pure one; earlier impurity is from the previous onset. */
function findOverlap(frames: readonly NoteFrame[], search: OnsetSearch): OnsetCues['overlap'] {
  const delaySec = CUE_DELAY_SEC.overlap;
  const followsPureFrame = ({ timeSec }: NoteFrame): boolean =>
    sliceByTime(frames, timeSec - OVERLAP.maxFallSec, timeSec).some(
      ({ purity }) => purity > OVERLAP.fromPurity,
    );
  const [frame] = sliceByTime(frames, search.startSec + delaySec, search.endSec + delaySec)
    .filter(({ purity }) => purity < OVERLAP.toPurity)
    .filter(followsPureFrame)
    .sort((left, right) => left.purity - right.purity);
  return frame ? { timeSec: frame.timeSec - delaySec } : null;
}
