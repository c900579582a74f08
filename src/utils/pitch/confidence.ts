import type { RankedFit } from './ranking';
import { DEFAULT_CONFIDENCE_THRESHOLD } from './thresholds';

/** The harmonics must hold as much power as everything else in the band. */
const REQUIRED_HARMONIC_TO_NOISE_RATIO = 1;
/** Noise peaks that line up by chance rarely reach this summed prominence. */
const REQUIRED_PROMINENCE_DB = 12;
/** A runner-up closer than this, usually an octave away, makes the frame ambiguous. */
const REQUIRED_LEAD = 0.08;

/**
 * Returns a value in [0, 1] for the first candidate of `ranking`, set by its weakest evidence.
 * Exactly the required evidence gives the default threshold, 0.8; twice as much gives 0.96.
 */
export function computeConfidence(ranking: readonly RankedFit[]): number {
  const { powerFraction, prominenceDb } = ranking[0].fit;
  const harmonicToNoiseRatio = powerFraction / Math.max(1 - powerFraction, Number.EPSILON);
  const lead = ranking.length > 1 ? ranking[1].deficit : Infinity;
  const evidence = Math.min(
    harmonicToNoiseRatio / REQUIRED_HARMONIC_TO_NOISE_RATIO,
    prominenceDb / REQUIRED_PROMINENCE_DB,
    lead / REQUIRED_LEAD,
  );
  return 1 - (1 - DEFAULT_CONFIDENCE_THRESHOLD) ** evidence;
}
