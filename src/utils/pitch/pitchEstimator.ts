import { isCommonPeriod } from './commonPeriod';
import { computeConfidence } from './confidence';
import { CUTOFF_RATIO } from './decimator';
import { fitHarmonics } from './harmonicFit';
import { createOctaveCorrector } from './lowerOctave';
import { findPartials } from './partials';
import { type RankedFit, rankFits } from './ranking';
import { measureSecondNote } from './secondNote';
import { createSpectrumAnalyzer } from './spectrum';
import { MIN_CONFIDENCE_THRESHOLD } from './thresholds';
import type { PitchFrame } from './types';
import { createCandidateFinder } from './yin';

const FFT_SIZE = 512;
/** Covers two notes, their common period and their octaves; the rest cannot win. */
const MAX_FIT_COUNT = 6;

/** Takes consecutive windows, because it remembers how the previous one's candidates ranked. */
export type PitchEstimator = (window: Float32Array) => Omit<PitchFrame, 'timeSec' | 'levelDbfs'>;

/** `windowSize` is at most 512 decimated samples. */
export function createPitchEstimator(windowSize: number, analysisRateHz: number): PitchEstimator {
  const analyzeSpectrum = createSpectrumAnalyzer(windowSize, FFT_SIZE);
  const findCandidates = createCandidateFinder();
  const correctOctaves = createOctaveCorrector();
  const layout = {
    binHz: analysisRateHz / FFT_SIZE,
    maxBin: Math.floor(CUTOFF_RATIO * FFT_SIZE),
  };
  let ranking: RankedFit[] = [];

  return (window) => {
    const partials = findPartials(analyzeSpectrum(window), layout);
    const fits = findCandidates(partials)
      .flatMap((candidateHz) => fitHarmonics(candidateHz, partials) ?? [])
      .sort((left, right) => right.salience - left.salience)
      .slice(0, MAX_FIT_COUNT)
      .filter((fit) => !isCommonPeriod(fit.hz, partials));
    ranking = rankFits(correctOctaves(fits, partials), ranking);
    if (ranking.length === 0) return { hz: null, confidence: 0, purity: 0, secondNoteFraction: 0 };

    const { fit } = ranking[0];
    const confidence = computeConfidence(ranking);
    const isUsable = confidence >= MIN_CONFIDENCE_THRESHOLD;
    return {
      hz: fit.hz,
      confidence,
      purity: fit.purity,
      secondNoteFraction: isUsable ? measureSecondNote(fit, partials, findCandidates) : 0,
    };
  };
}
