import type { WrittenEvent, WrittenNote } from './types';

export function isSameBeam(previous: WrittenEvent, next: WrittenEvent): boolean {
  return (
    previous.beamIndex !== null &&
    previous.beamIndex === next.beamIndex &&
    previous.barNumber === next.barNumber
  );
}

export function isSameTuplet(previous: WrittenEvent, next: WrittenEvent): boolean {
  return previous.tuplet !== null && previous.tuplet === next.tuplet;
}

/** A slur covers every notehead of a tied note at either of its ends. */
export function hasSlurFromPreviousHead({ source, isTiedFromPrevious }: WrittenNote): boolean {
  return source.slur !== undefined && (source.slur !== 'start' || isTiedFromPrevious);
}

export function hasSlurToNextHead({ source, isTiedToNext }: WrittenNote): boolean {
  return source.slur !== undefined && (source.slur !== 'stop' || isTiedToNext);
}
