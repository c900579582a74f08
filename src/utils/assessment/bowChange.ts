import type { Onset } from './detectOnsets';
import type { ExpectedNote, NoteContext } from './noteContext';
import {
  findDecisiveAttack,
  findOnsetCues,
  listCandidates,
  type NoteOnset,
  type OnsetSearch,
  selectNearestOnset,
} from './onsetCues';

/** The new bow stroke of a repeated note is searched for this far on each side of its beat. */
const SEARCH_RADIUS_SEC = 0.25;
/** A bow change further into a short note than this is the next note's. */
const MAX_DELAY_FRACTION = 0.65;
/** About 1 held note in 25 has a candidate this strong. */
const MIN_STRENGTH_DB = { boundary: -4.4, change: 1.5 };
/** A large timing error takes more evidence: this much more at the search radius. */
const MAX_EXTRA_STRENGTH_DB = 1.4;

/** Finds a new bow stroke on an unchanged pitch; null when it cannot be told from a held note. */
export function findBowChange(
  context: NoteContext,
  note: ExpectedNote,
  earliestSec: number,
): NoteOnset | null {
  const maxDelaySec = MAX_DELAY_FRACTION * (note.endSec - note.startSec);
  const search = {
    startSec: Math.max(earliestSec, note.startSec - SEARCH_RADIUS_SEC),
    endSec: note.startSec + Math.min(maxDelaySec, SEARCH_RADIUS_SEC),
    expectedSec: note.startSec,
  };
  const cues = findOnsetCues(context, search);
  const attack = findDecisiveAttack(cues);
  if (attack) {
    return { timeSec: attack.timeSec, hasNewSound: cues.hasClearAttack };
  }
  // Two strokes with the same tone colour leave no boundary, only a brief change between them.
  const onset =
    findWeakOnset(context, 'boundary', search) ?? findWeakOnset(context, 'change', search);
  return onset && { timeSec: onset.timeSec, hasNewSound: false };
}

function findWeakOnset(
  context: NoteContext,
  kind: keyof typeof MIN_STRENGTH_DB,
  search: OnsetSearch,
): Onset | null {
  const candidates = listCandidates(context, kind, search).filter(({ timeSec, strengthDb }) => {
    const relativeError = (timeSec - search.expectedSec) / SEARCH_RADIUS_SEC;
    return strengthDb >= MIN_STRENGTH_DB[kind] + MAX_EXTRA_STRENGTH_DB * relativeError ** 2;
  });
  return selectNearestOnset(candidates, search.expectedSec);
}
