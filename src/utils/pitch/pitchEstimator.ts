import { isCommonPeriod } from './commonPeriod';
import { computeConfidence } from './confidence';
import { CUTOFF_RATIO } from './decimator';
import { fitHarmonics } from './harmonicFit';
import { findPartials } from './partials';
import { type RankedFit, rankFits } from './ranking';
import { measureSecondNote } from './secondNote';
import { createSpectrumAnalyzer } from './spectrum';
import type { PitchFrame } from './types';
import { createCandidateFinder } from './yin';

const FFT_SIZE = 512;

/** Takes consecutive windows, because it remembers how the previous one's candidates ranked. */
export type PitchEstimator = (window: Float32Array) => Omit<PitchFrame, 'timeSec' | 'levelDbfs'>;

/** `windowSize` is at most 512 decimated samples. */
export function createPitchEstimator(windowSize: number, analysisRateHz: number): PitchEstimator {
  const analyzeSpectrum = createSpectrumAnalyzer(windowSize, FFT_SIZE);
  const findCandidates = createCandidateFinder();
  const layout = {
    binHz: analysisRateHz / FFT_SIZE,
    maxBin: Math.floor(CUTOFF_RATIO * FFT_SIZE),
    paddingRatio: FFT_SIZE / windowSize,
  };
  let ranking: RankedFit[] = [];

  return (window) => {
    const partials = findPartials(analyzeSpectrum(window), layout);
    const fits = findCandidates(partials)
      .filter((candidateHz) => !isCommonPeriod(candidateHz, partials))
      .map((candidateHz) => fitHarmonics(candidateHz, partials))
      .filter((fit) => fit !== null);
    ranking = rankFits(fits, ranking);
    if (ranking.length === 0) return { hz: null, confidence: 0, purity: 0, secondNoteFraction: 0 };

    const { fit } = ranking[0];
    return {
      hz: fit.hz,
      confidence: computeConfidence(ranking),
      purity: fit.purity,
      secondNoteFraction: measureSecondNote(fit, partials, findCandidates),
    };
  };
}
