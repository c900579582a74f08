import { computeVertexOffset } from './parabola';

/** A sinusoid that stands out from the noise around it. */
export interface SpectralPartial {
  hz: number;
  /** Emphasized magnitude above the detection threshold. */
  weight: number;
  /** The emphasized detection threshold: a weaker partial at this frequency would go unseen. */
  thresholdWeight: number;
  /** Height above the tallest peaks that noise makes; 0 below them. */
  prominenceDb: number;
  /** From 0 at the detection threshold to 1 where noise could not have caused it. */
  presence: number;
  /** Fraction of the emphasized power of the whole band, noise included. */
  powerFraction: number;
}

/** Lower bins hold only rumble. */
const MIN_BIN = 3;
/** The noise floor at a peak is the geometric mean of this many valleys on each side. */
const FLOOR_VALLEY_COUNT = 10;
/** The detection threshold: about the height of a typical noise peak. */
const MIN_PEAK_TO_FLOOR_RATIO = 3.2;
/** 50 dB below the strongest peak, where window side lobes and aliases lie. */
const MIN_PEAK_TO_MAX_RATIO = 0.003;
/** Heights above the detection threshold that noise peaks seldom, and almost never, reach. */
const NOISE_PEAK_DB = 5;
const FULL_PRESENCE_DB = 9;
/** Rumble and body resonances lie below this; a note's harmonics continue far above it. */
const EMPHASIS_CORNER_HZ = 500;
/** Raised to this power, the main lobe of a Hann window is a parabola near its top. */
const PARABOLA_EXPONENT = 0.23;

interface Peak {
  bin: number;
  /** Count of valleys at lower bins. */
  valleyIndex: number;
}

export interface SpectrumLayout {
  binHz: number;
  maxBin: number;
}

/** Lists the partials in bins up to `maxBin`, in ascending frequency. */
export function findPartials(
  magnitudes: Float64Array,
  { binHz, maxBin }: SpectrumLayout,
): SpectralPartial[] {
  const { peaks, valleyLogSums } = findExtrema(magnitudes, maxBin);
  const maxMagnitude = peaks.reduce((max, peak) => Math.max(max, magnitudes[peak.bin]), 0);
  const cornerBin = EMPHASIS_CORNER_HZ / binHz;
  const bandPower = sumEmphasizedPower(magnitudes, MIN_BIN - 1, maxBin + 1, cornerBin);
  const partials: SpectralPartial[] = [];

  for (const { bin, valleyIndex } of peaks) {
    const magnitude = magnitudes[bin];
    const threshold = Math.max(
      MIN_PEAK_TO_FLOOR_RATIO * estimateNoiseFloor(valleyLogSums, valleyIndex),
      MIN_PEAK_TO_MAX_RATIO * maxMagnitude,
    );
    if (magnitude <= threshold) continue;

    const emphasis = computeEmphasis(bin, cornerBin);
    const heightDb = 20 * Math.log10(magnitude / threshold);
    partials.push({
      hz: (bin + computePeakOffset(magnitudes, bin)) * binHz,
      weight: emphasis * (magnitude - threshold),
      thresholdWeight: emphasis * threshold,
      prominenceDb: Math.max(0, heightDb - NOISE_PEAK_DB),
      presence: Math.min(1, heightDb / FULL_PRESENCE_DB),
      powerFraction: sumEmphasizedPower(magnitudes, bin - 1, bin + 1, cornerBin) / bandPower,
    });
  }
  return partials;
}

/** `valleyLogSums[n]` is the sum of the log magnitudes of the first n local minima. */
function findExtrema(
  magnitudes: Float64Array,
  maxBin: number,
): { peaks: Peak[]; valleyLogSums: number[] } {
  const peaks: Peak[] = [];
  const valleyLogSums = [0];
  let logSum = 0;
  let wasRising = magnitudes[MIN_BIN] > magnitudes[MIN_BIN - 1];
  for (let bin = MIN_BIN; bin <= maxBin; bin += 1) {
    const isRising = magnitudes[bin + 1] > magnitudes[bin];
    if (wasRising && !isRising) {
      peaks.push({ bin, valleyIndex: valleyLogSums.length - 1 });
    } else if (isRising && !wasRising) {
      logSum += Math.log(magnitudes[bin] + Number.EPSILON);
      valleyLogSums.push(logSum);
    }
    wasRising = isRising;
  }
  return { peaks, valleyLogSums };
}

function estimateNoiseFloor(valleyLogSums: readonly number[], valleyIndex: number): number {
  const start = Math.max(0, valleyIndex - FLOOR_VALLEY_COUNT);
  const end = Math.min(valleyLogSums.length - 1, valleyIndex + FLOOR_VALLEY_COUNT);
  return end > start ? Math.exp((valleyLogSums[end] - valleyLogSums[start]) / (end - start)) : 0;
}

/** A gain that rises 6 dB per octave up to `cornerBin`, then levels off at 1. */
function computeEmphasis(bin: number, cornerBin: number): number {
  return bin / (bin + cornerBin);
}

function sumEmphasizedPower(
  magnitudes: Float64Array,
  firstBin: number,
  lastBin: number,
  cornerBin: number,
): number {
  let power = 0;
  for (let bin = firstBin; bin <= lastBin; bin += 1) {
    power += computeEmphasis(bin, cornerBin) * magnitudes[bin] * magnitudes[bin];
  }
  return power;
}

/** Returns the distance, in bins, from the peak at `bin` to its sinusoid's frequency. */
function computePeakOffset(magnitudes: Float64Array, bin: number): number {
  return computeVertexOffset(
    magnitudes[bin - 1] ** PARABOLA_EXPONENT,
    magnitudes[bin] ** PARABOLA_EXPONENT,
    magnitudes[bin + 1] ** PARABOLA_EXPONENT,
  );
}
