import { DEFAULT_TIME_SIG } from '@/utils/arrangement/melody';
import { convertFifthsToKeySig, MAX_KEY_FIFTHS } from '@/utils/music/keys';

const MAX_METER_NUMERATOR = 32;
const METER_DENOMINATORS = [1, 2, 4, 8, 16, 32];
const FIFTHS_PER_CIRCLE = 12;

/** Returns one line of text, without the padding and control characters that files carry. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\0-\x1f]+/g, ' ').trim();
}

/** A meter that cannot be engraved, or none at all, is barred in 4/4. */
export function normalizeTimeSig(numerator: number, denominator: number): string {
  const isSupported =
    Number.isInteger(numerator) &&
    numerator >= 1 &&
    numerator <= MAX_METER_NUMERATOR &&
    METER_DENOMINATORS.includes(denominator);
  return isSupported ? `${numerator}/${denominator}` : DEFAULT_TIME_SIG;
}

/** A key of more than seven sharps or flats becomes its enharmonic equivalent. */
export function normalizeKeySig(fifths: number, isMinor: boolean): string {
  const circleCount =
    Math.abs(fifths) > MAX_KEY_FIFTHS ? Math.round(fifths / FIFTHS_PER_CIRCLE) : 0;
  const keyFifths = Math.round(fifths - circleCount * FIFTHS_PER_CIRCLE);
  return convertFifthsToKeySig(keyFifths, isMinor ? 'minor' : 'major');
}
