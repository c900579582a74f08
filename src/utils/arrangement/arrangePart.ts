import type { CooperativeTask } from '../async/cooperativeTask';
import { arrangeNotatedPart } from './arrangeNotatedPart';
import { arrangeSequencedPart } from './arrangeSequencedPart';
import type { Arrangement, SourcePart } from './types';

/**
 * Makes one readable line from a part of a file. Returns null when the part has no notes, and
 * rejects with a PartTooLongError when it has too many notes or bars.
 */
export async function arrangePart(
  part: SourcePart,
  task: CooperativeTask,
): Promise<Arrangement | null> {
  return part.kind === 'notated' ? arrangeNotatedPart(part) : arrangeSequencedPart(part, task);
}
