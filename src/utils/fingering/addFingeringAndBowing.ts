import type { Score } from '../music/types';
import { assignBowing } from './assignBowing';
import { assignFingering } from './assignFingering';

/** Completes each note's string, finger, position and bow direction, keeping those that it has. */
export function addFingeringAndBowing(score: Score): Score {
  return { ...score, notes: assignFingering(assignBowing(score)) };
}
