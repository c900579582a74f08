import { findMinimum } from '../math/findMinimum';
import { computeMean } from '../math/statistics';
import { isClearAttack, type Onset, type OnsetKind } from './detectOnsets';
import { type NoteContext, type NoteFrame, sliceByTime } from './noteContext';

/** A bowed note swells, so each cue appears about this long after its onset. */
const CUE_DELAY_SEC = { attack: 0.015, change: 0.015, dip: 0.05 };
/** Vibrato alone moves the level by less. */
const MIN_DIP_DB = 4;
/** A candidate with this share of the strongest one's flux is equally plausible. */
const PLAUSIBLE_STRENGTH_RATIO = 0.6;
/** A dip is measured against the mean level of the vibrato cycle that ends shortly before it. */
const DIP_REFERENCE_SEC = { start: -0.25, end: -0.07 };
/** A deeper dip is a break between two notes. */
const MAX_LEGATO_DIP_DB = 12;

export interface NoteOnset {
  timeSec: number;
  /** True after a pitch change or a clear attack. Weaker cues can also be the end of a note. */
  hasNewSound: boolean;
  /** True when noise may have hidden an earlier start, so that `timeSec` is not assessed. */
  isMasked?: boolean;
}

interface OnsetCue {
  /** The onset time that the cue implies. */
  timeSec: number;
  strengthDb: number;
}

/** Independent signs of one onset. Each is null when absent. */
interface OnsetCues {
  attack: OnsetCue | null;
  /** True when `attack` is strong and sudden enough to date the onset alone. */
  hasClearAttack: boolean;
  change: OnsetCue | null;
  /** The fall in level between two bow strokes. */
  dip: OnsetCue | null;
}

export interface OnsetSearch {
  startSec: number;
  endSec: number;
  expectedSec: number;
}

export function findOnsetCues(context: NoteContext, search: OnsetSearch): OnsetCues {
  const attack = findFluxCue(context, 'attack', search);
  return {
    attack,
    hasClearAttack: attack !== null && isClearAttack(attack),
    change: findFluxCue(context, 'change', search),
    dip: findDeepestDip(context.frames, search),
  };
}

/** An attack dates the onset alone when it is clear or follows a break. */
export function findDecisiveAttack({ attack, hasClearAttack, dip }: OnsetCues): OnsetCue | null {
  const followsBreak =
    attack && dip && dip.strengthDb > MAX_LEGATO_DIP_DB && attack.timeSec >= dip.timeSec;
  return hasClearAttack || followsBreak ? attack : null;
}

export function listCandidates(
  { onsets }: NoteContext,
  kind: OnsetKind,
  { startSec, endSec }: OnsetSearch,
): Onset[] {
  return onsets.filter(
    (onset) => onset.kind === kind && onset.timeSec >= startSec && onset.timeSec < endSec,
  );
}

/** Of equally plausible candidates, the one nearest `expectedSec` gives the mildest verdict. */
export function selectNearestOnset(onsets: readonly Onset[], expectedSec: number): Onset | null {
  return onsets.length > 0
    ? findMinimum(onsets, ({ timeSec }) => Math.abs(timeSec - expectedSec))
    : null;
}

function findFluxCue(
  context: NoteContext,
  kind: 'attack' | 'change',
  search: OnsetSearch,
): Onset | null {
  const candidates = listCandidates(context, kind, search);
  const maxStrengthDb = Math.max(...candidates.map(({ strengthDb }) => strengthDb));
  const onset = selectNearestOnset(
    candidates.filter(({ strengthDb }) => strengthDb >= PLAUSIBLE_STRENGTH_RATIO * maxStrengthDb),
    search.expectedSec,
  );
  return onset && { ...onset, timeSec: onset.timeSec - CUE_DELAY_SEC[kind] };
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
