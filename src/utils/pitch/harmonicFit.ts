import type { SpectralPartial } from './partials';

/** How well the harmonic series of one candidate accounts for a frame's partials. */
export interface HarmonicFit {
  /** The fundamental, refined over every matched partial. */
  hz: number;
  /** Fraction of the partials' weight that lies on the series. */
  purity: number;
  /** Ranks the candidates of a frame; at most about 1. */
  salience: number;
  /** Sums over the matched partials. */
  prominenceDb: number;
  powerFraction: number;
}

/** A partial may lie this far from its harmonic: about one bin, plus the spread of vibrato. */
const BASE_TOLERANCE_HZ = 10;
const RELATIVE_TOLERANCE = 0.02;
/** Caps the tolerance, as a fraction of the fundamental, so that a low candidate cannot match everything. */
const MAX_TOLERANCE_RATIO = 0.18;

/** A subharmonic matches every partial too, but at least half of its harmonics are absent. */
const ABSENCE_PENALTY = 0.5;
/** Offsets the chance matches that a denser series collects. */
const PENALTY_PER_OCTAVE_DOWN = 0.02;
const UNPENALIZED_HZ = 1000;

/** Candidates of consecutive frames within this ratio (68 cents) are the same note. */
const SAME_NOTE_TOLERANCE = 0.04;

export function isSameNote(previousFit: HarmonicFit, fit: HarmonicFit): boolean {
  return Math.abs(previousFit.hz / fit.hz - 1) < SAME_NOTE_TOLERANCE;
}

/** Returns 1 when `partialHz` is exactly on the harmonic, falling to 0 and below outside the tolerance. */
export function computeMatch(partialHz: number, harmonic: number, candidateHz: number): number {
  const toleranceHz = Math.min(
    BASE_TOLERANCE_HZ + RELATIVE_TOLERANCE * partialHz,
    MAX_TOLERANCE_RATIO * candidateHz,
  );
  const deviation = (partialHz - harmonic * candidateHz) / toleranceHz;
  return harmonic > 0 ? 1 - deviation * deviation : 0;
}

/** `partials` are in ascending frequency. Returns null when none lies on the series. */
export function fitHarmonics(
  candidateHz: number,
  partials: readonly SpectralPartial[],
): HarmonicFit | null {
  let totalWeight = 0;
  let matchedWeight = 0;
  let weightedHz = 0;
  let weightedHarmonic = 0;
  let prominenceDb = 0;
  let powerFraction = 0;
  let presence = 0;
  let highestHarmonic = 0;
  let harmonicPresence = 0;

  for (const partial of partials) {
    totalWeight += partial.weight;
    const harmonic = Math.round(partial.hz / candidateHz);
    const match = computeMatch(partial.hz, harmonic, candidateHz);
    if (match <= 0) continue;

    const weight = match * partial.weight;
    matchedWeight += weight;
    weightedHz += weight * partial.hz;
    weightedHarmonic += weight * harmonic;
    prominenceDb += match * partial.prominenceDb;
    powerFraction += partial.powerFraction;

    // Several partials can match one harmonic, and only the clearest of them counts.
    if (harmonic > highestHarmonic) {
      presence += harmonicPresence;
      harmonicPresence = 0;
      highestHarmonic = harmonic;
    }
    const partialPresence = match * getImportance(harmonic) * partial.presence;
    if (partialPresence > harmonicPresence) harmonicPresence = partialPresence;
  }
  if (highestHarmonic === 0) return null;

  const hz = weightedHz / weightedHarmonic;
  const purity = matchedWeight / totalWeight;
  const absence = 1 - (presence + harmonicPresence) / sumImportance(highestHarmonic);
  const octavesDown = Math.log2(UNPENALIZED_HZ / hz);
  const salience = purity - ABSENCE_PENALTY * absence - PENALTY_PER_OCTAVE_DOWN * octavesDown;
  return { hz, purity, salience, prominenceDb, powerFraction };
}

/** The absence of a low harmonic says more than that of a high one. */
function getImportance(harmonic: number): number {
  return 1 / Math.sqrt(harmonic);
}

function sumImportance(highestHarmonic: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic <= highestHarmonic; harmonic += 1) sum += getImportance(harmonic);
  return sum;
}
