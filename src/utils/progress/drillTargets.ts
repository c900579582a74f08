import { listPitchBiases, type LocationStatistics } from './intonation';

/** One for each section of the drill, which covers a finger that is off on every string. */
const MAX_TARGET_COUNT = 4;

/**
 * Returns the weakest locations, weakest first: the supported tendencies or, when there is none,
 * the well-measured locations that are least often in tune. Empty until enough has been played.
 */
export function selectDrillTargets(locations: readonly LocationStatistics[]): LocationStatistics[] {
  const biases = listPitchBiases(locations);
  if (biases.length > 0) {
    return biases.slice(0, MAX_TARGET_COUNT);
  }
  return locations
    .filter((location) => location.status === 'inTune')
    .sort((left, right) => left.inTuneFraction - right.inTuneFraction)
    .slice(0, MAX_TARGET_COUNT);
}
