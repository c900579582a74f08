import { convertDbToGain } from '../pitch/level';

/** A bowed note changes gradually, so a spectrum is compared with those from this many hops back. */
const FLUX_LAG_HOP_COUNT = 2;
/** One vibrato cycle. */
const RANGE_HOP_COUNT = 8;
/** Partials this far below the strongest recent one count little, whatever the input gain. */
const RELATIVE_FLOOR = convertDbToGain(-44);
const ABSOLUTE_FLOOR = convertDbToGain(-96);
const PEAK_DECAY_PER_HOP = convertDbToGain(-0.2);
const DB_PER_NEPER = 20 / Math.LN10;

/** Means over all bins, in decibels. */
export interface SpectralFlux {
  /** Rise above the latest earlier spectrum, plus rise above the last vibrato cycle. */
  attack: number;
  /** Distance, in either direction, from the range that the last vibrato cycle covered. */
  change: number;
}

/** Returns a function that takes the `binCount` magnitudes of each successive hop, and keeps them. */
export function createFluxMeter(binCount: number): (spectrum: number[]) => SpectralFlux {
  const silence = new Array<number>(binCount).fill(0);
  // Oldest first.
  const spectra = new Array<number[]>(RANGE_HOP_COUNT + FLUX_LAG_HOP_COUNT).fill(silence);
  let peakMagnitude = 0;

  return (spectrum) => {
    spectra.shift();
    spectra.push(spectrum);
    peakMagnitude = Math.max(peakMagnitude * PEAK_DECAY_PER_HOP, ...spectrum);
    const floor = Math.max(ABSOLUTE_FLOOR, peakMagnitude * RELATIVE_FLOOR);
    const riseDb = measureRiseDb(spectrum, spectra[RANGE_HOP_COUNT - 1], floor);
    const { aboveDb, belowDb } = measureDeparture(
      spectrum,
      spectra.slice(0, RANGE_HOP_COUNT),
      floor,
    );
    return { attack: riseDb + aboveDb, change: aboveDb + belowDb };
  };
}

/** Comparing with the largest neighbouring bin discounts vibrato. */
function measureRiseDb(spectrum: number[], earlierSpectrum: number[], floor: number): number {
  const binCount = spectrum.length;
  let sumNepers = 0;
  for (let bin = 1; bin < binCount - 1; bin += 1) {
    if (spectrum[bin] > earlierSpectrum[bin]) {
      const reference = Math.max(
        earlierSpectrum[bin - 1],
        earlierSpectrum[bin],
        earlierSpectrum[bin + 1],
      );
      sumNepers += Math.max(0, Math.log((spectrum[bin] + floor) / (reference + floor)));
    }
  }
  return (DB_PER_NEPER * sumNepers) / binCount;
}

function measureDeparture(
  spectrum: number[],
  earlierSpectra: number[][],
  floor: number,
): { aboveDb: number; belowDb: number } {
  const binCount = spectrum.length;
  const spectrumCount = earlierSpectra.length;
  let aboveNepers = 0;
  let belowNepers = 0;
  for (let bin = 0; bin < binCount; bin += 1) {
    let min = earlierSpectra[0][bin];
    let max = min;
    for (let index = 1; index < spectrumCount; index += 1) {
      const earlierMagnitude = earlierSpectra[index][bin];
      if (earlierMagnitude < min) min = earlierMagnitude;
      if (earlierMagnitude > max) max = earlierMagnitude;
    }
    const magnitude = spectrum[bin];
    if (magnitude > max) aboveNepers += Math.log((magnitude + floor) / (max + floor));
    if (magnitude < min) belowNepers += Math.log((min + floor) / (magnitude + floor));
  }
  return {
    aboveDb: (DB_PER_NEPER * aboveNepers) / binCount,
    belowDb: (DB_PER_NEPER * belowNepers) / binCount,
  };
}
