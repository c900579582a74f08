import { listPitchBiases, type LocationStatistics } from './intonation';

/** A two-minute drill gives each of three locations at least eight bars. */
const MAX_TARGET_COUNT = 3;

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
