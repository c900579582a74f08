import { computeMean } from '../math/statistics';
import { getOpenStringHz } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { MIN_LEVEL_DBFS } from '../pitch/thresholds';
import type { PitchFrame } from '../pitch/types';
import { formatSignedInteger } from '../text/formatSignedInteger';
import type { TunerReading } from './types';

interface ReadoutText {
  deviation: string;
  frequencies: string;
  accessibilityLabel: string;
}

const NO_DEVIATION = '–';
/** The tracker can be sure of one of two strings; a full bar would contradict "Listening unclear". */
const MAX_UNCLEAR_CONFIDENCE = 0.5;

export function computeDisplayedConfidence(
  frames: readonly PitchFrame[],
  reading: TunerReading,
): number {
  const confidence = computeMean(
    frames.map((frame) => (frame.levelDbfs < MIN_LEVEL_DBFS ? 0 : frame.confidence)),
  );
  return reading.hint === 'lowConfidence'
    ? Math.min(confidence, MAX_UNCLEAR_CONFIDENCE)
    : confidence;
}

export function formatReadout(
  reading: TunerReading,
  string: StringName,
  tuning: Tuning,
): ReadoutText {
  if (reading.hint === 'confirmString') {
    const frequencies = formatHz(reading.hz);
    return {
      deviation: NO_DEVIATION,
      frequencies,
      accessibilityLabel: `Unknown string, ${frequencies}`,
    };
  }

  const target = `target ${formatHz(getOpenStringHz(string, tuning))}`;
  if (reading.hint === 'lowConfidence') {
    return {
      deviation: NO_DEVIATION,
      frequencies: target,
      accessibilityLabel: `${string} string, ${target}`,
    };
  }

  const cents = Math.round(reading.cents);
  const deviation = `${formatSignedInteger(cents)} ${Math.abs(cents) === 1 ? 'cent' : 'cents'}`;
  return {
    deviation,
    frequencies: `${formatHz(reading.hz)} · ${target}`,
    accessibilityLabel: `${string} string, ${deviation}`,
  };
}

function formatHz(hz: number): string {
  return `${hz.toFixed(2)} Hz`;
}
