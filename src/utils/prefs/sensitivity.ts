import { DEFAULT_CONFIDENCE_THRESHOLD, MAX_CONFIDENCE_THRESHOLD } from '../pitch/thresholds';

const THRESHOLD_STEP = 0.05;

/** Sensitivity rises as the confidence threshold falls. */
export function convertThresholdToStep(confidenceThreshold: number): number {
  return Math.round((MAX_CONFIDENCE_THRESHOLD - confidenceThreshold) / THRESHOLD_STEP);
}

export function convertStepToThreshold(stepIndex: number): number {
  return Number((MAX_CONFIDENCE_THRESHOLD - stepIndex * THRESHOLD_STEP).toFixed(2));
}

export function describeThreshold(confidenceThreshold: number): string {
  if (confidenceThreshold > DEFAULT_CONFIDENCE_THRESHOLD) {
    return 'Cautious: only very clear notes count, so more are marked unclear.';
  }
  if (confidenceThreshold < DEFAULT_CONFIDENCE_THRESHOLD) {
    return 'Sensitive: rougher notes count too, with more risk of mishearing.';
  }
  return 'Standard: the recommended setting for most rooms and cellos.';
}
