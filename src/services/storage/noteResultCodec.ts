import type { SessionNoteResult } from '@/utils/assessment/types';

import { decodeIntegers, encodeInteger } from './vlq';

// The index of each value is its stored code, so these tables may only be appended to.
const STRINGS = [null, 'C', 'G', 'D', 'A'] as const;
const FINGERS = [null, 0, 1, 2, 3, 4] as const;
const VERDICTS = ['inTune', 'sharp', 'flat', 'early', 'late', 'unsure', 'missed'] as const;

const THUMB_FLAG = 1;
const HARMONIC_FLAG = 2;
const FIELDS_PER_RESULT = 10;
const DELTA_ORIGIN = { noteIndex: 0, barNumber: 0, midi: 0 };

/**
 * Encodes each result as ten base64 VLQ integers, about 12 characters in all. The note index, bar
 * number and MIDI number are differences from the previous result, which keeps them short.
 */
export function encodeNoteResults(results: readonly SessionNoteResult[]): string {
  const encodedResults = results.map((result, index) => {
    const previous = results[index - 1] ?? DELTA_ORIGIN;
    const codes = [
      result.noteIndex - previous.noteIndex,
      result.barNumber - previous.barNumber,
      result.midi - previous.midi,
      STRINGS.indexOf(result.string),
      FINGERS.indexOf(result.finger),
      (result.isThumb ? THUMB_FLAG : 0) | (result.isHarmonic ? HARMONIC_FLAG : 0),
      VERDICTS.indexOf(result.verdict),
      encodeNullable(result.centsOff),
      encodeNullable(result.onsetErrorMs),
      encodeNullable(result.inTuneFraction === undefined ? null : 100 * result.inTuneFraction),
    ];
    return codes.map(encodeInteger).join('');
  });
  return encodedResults.join('');
}

export function decodeNoteResults(text: string): SessionNoteResult[] {
  const codes = decodeIntegers(text);
  if (codes.length % FIELDS_PER_RESULT !== 0) {
    throw new RangeError(
      `text must hold a multiple of ${FIELDS_PER_RESULT} integers, got ${codes.length}`,
    );
  }

  const results: SessionNoteResult[] = [];
  let offset = 0;
  const readCode = (): number => codes[offset++];

  while (offset < codes.length) {
    const previous = results[results.length - 1] ?? DELTA_ORIGIN;
    results.push(readResult(readCode, previous));
  }
  return results;
}

function readResult(readCode: () => number, previous: typeof DELTA_ORIGIN): SessionNoteResult {
  const noteIndex = previous.noteIndex + readCode();
  const barNumber = previous.barNumber + readCode();
  const midi = previous.midi + readCode();
  if (noteIndex < 0 || barNumber < 0 || midi < 0 || midi > 127) {
    throw new RangeError(
      `Invalid result: noteIndex ${noteIndex}, barNumber ${barNumber}, midi ${midi}`,
    );
  }
  const string = lookUpCode(STRINGS, readCode());
  const finger = lookUpCode(FINGERS, readCode());
  const flags = readCode();
  const result: SessionNoteResult = {
    noteIndex,
    barNumber,
    midi,
    string,
    finger,
    isThumb: (flags & THUMB_FLAG) !== 0,
    isHarmonic: (flags & HARMONIC_FLAG) !== 0,
    verdict: lookUpCode(VERDICTS, readCode()),
    centsOff: decodeNullable(readCode()),
    onsetErrorMs: decodeNullable(readCode()),
  };
  const inTunePercent = decodeNullable(readCode());
  return inTunePercent === null ? result : { ...result, inTuneFraction: inTunePercent / 100 };
}

/** Code 0 is null, so values from 0 upward are stored one higher. */
function encodeNullable(value: number | null): number {
  if (value === null) {
    return 0;
  }
  const integer = Math.round(value);
  return integer >= 0 ? integer + 1 : integer;
}

function decodeNullable(code: number): number | null {
  if (code === 0) {
    return null;
  }
  return code > 0 ? code - 1 : code;
}

function lookUpCode<Value>(table: readonly Value[], code: number): Value {
  if (code < 0 || code >= table.length) {
    throw new RangeError(`code must be in [0, ${table.length - 1}], got ${code}`);
  }
  return table[code];
}
