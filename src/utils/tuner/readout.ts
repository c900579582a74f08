import { getOpenStringHz } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { formatSignedInteger } from '../text/formatSignedInteger';
import type { TunerReading } from './types';

interface ReadoutText {
  deviation: string;
  frequencies: string;
  spokenText: string;
}

const NO_DEVIATION = '–';

export function formatReadout(
  reading: TunerReading,
  string: StringName,
  tuning: Tuning,
): ReadoutText {
  if (reading.hint === 'confirmString') {
    const frequencies = formatHz(reading.hz);
    return { deviation: NO_DEVIATION, frequencies, spokenText: `Unknown string, ${frequencies}` };
  }

  const target = `target ${formatHz(getOpenStringHz(string, tuning))}`;
  if (reading.hint === 'lowConfidence') {
    return {
      deviation: NO_DEVIATION,
      frequencies: target,
      spokenText: `${string} string, ${target}`,
    };
  }

  const cents = Math.round(reading.cents);
  const deviation = `${formatSignedInteger(cents)} ${Math.abs(cents) === 1 ? 'cent' : 'cents'}`;
  return {
    deviation,
    frequencies: `${formatHz(reading.hz)} · ${target}`,
    spokenText: `${string} string, ${deviation}`,
  };
}

function formatHz(hz: number): string {
  return `${hz.toFixed(2)} Hz`;
}
