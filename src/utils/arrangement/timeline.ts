import { BEAT_EPSILON } from '../music/limits';

interface TimedEvent {
  startBeat: number;
}

/** The sort is stable, so simultaneous events keep their order. */
export function sortByStartBeat<Event extends TimedEvent>(events: readonly Event[]): Event[] {
  return [...events].sort((left, right) => left.startBeat - right.startBeat);
}

/** Keeps the last of simultaneous changes, then drops each that restates the value before it. */
export function removeRedundantChanges<Change extends TimedEvent>(
  sortedChanges: readonly Change[],
  valueKey: keyof Change,
): Change[] {
  return sortedChanges
    .filter((change, index, changes) => {
      const nextBeat = changes[index + 1]?.startBeat ?? Infinity;
      return nextBeat > change.startBeat + BEAT_EPSILON;
    })
    .filter((change, index, changes) => change[valueKey] !== changes[index - 1]?.[valueKey]);
}
