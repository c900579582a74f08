import { arrangeNotatedPart } from './arrangeNotatedPart';
import { arrangeSequencedPart } from './arrangeSequencedPart';
import type { Arrangement, SourcePart } from './types';

/**
 * Makes one readable line from a part of a file. Returns null when the part has no notes, and
 * throws a PartTooLongError when it has too many notes or bars.
 */
export function arrangePart(part: SourcePart): Arrangement | null {
  return part.kind === 'notated' ? arrangeNotatedPart(part) : arrangeSequencedPart(part);
}
