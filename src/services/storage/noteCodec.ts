import { STRING_NAMES } from '@/utils/music/tuning';
import type { Note } from '@/utils/music/types';

type Validator = (value: unknown) => boolean;

interface Column {
  field: keyof Note;
  isValid: Validator;
  /** What a null cell means: an error, a null field or an absent field. */
  nullability: 'required' | 'nullable' | 'optional';
}

/**
 * A note is stored as an array in this order, so columns may only be appended. Arrays keep 10,000
 * notes within Android's 2 MB row, and plain predicates check them far faster than a yup schema.
 */
const COLUMNS: readonly Column[] = [
  { field: 'midi', isValid: createIntegerValidator(0, 127), nullability: 'required' },
  {
    field: 'startBeat',
    isValid: (value) => typeof value === 'number' && value >= 0,
    nullability: 'required',
  },
  {
    field: 'durationBeats',
    isValid: (value) => typeof value === 'number' && value > 0,
    nullability: 'required',
  },
  { field: 'bow', isValid: createEnumValidator(['down', 'up', 'none']), nullability: 'required' },
  { field: 'finger', isValid: createIntegerValidator(0, 4), nullability: 'nullable' },
  { field: 'string', isValid: createEnumValidator(STRING_NAMES), nullability: 'nullable' },
  { field: 'position', isValid: (value) => typeof value === 'string', nullability: 'nullable' },
  { field: 'positionOffset', isValid: Number.isInteger, nullability: 'optional' },
  {
    field: 'spelling',
    isValid: (value) => typeof value === 'string' && /^[A-G][#b]*-?\d$/.test(value),
    nullability: 'optional',
  },
  {
    field: 'slur',
    isValid: createEnumValidator(['start', 'continue', 'stop']),
    nullability: 'optional',
  },
  {
    field: 'articulation',
    isValid: createEnumValidator(['staccato', 'tenuto', 'accent']),
    nullability: 'optional',
  },
  {
    field: 'extension',
    isValid: createEnumValidator(['forward', 'backward']),
    nullability: 'optional',
  },
  { field: 'isThumb', isValid: (value) => typeof value === 'boolean', nullability: 'optional' },
  { field: 'harmonicOffset', isValid: Number.isInteger, nullability: 'optional' },
];

export function encodeNote(note: Note): unknown[] {
  const row = COLUMNS.map(({ field }) => note[field] ?? null);
  while (row[row.length - 1] === null) {
    row.pop();
  }
  return row;
}

export function decodeNote(row: unknown): Note {
  if (!Array.isArray(row)) {
    throw new TypeError(`row must be an array, got ${typeof row}`);
  }
  const note: Partial<Record<keyof Note, unknown>> = {};
  COLUMNS.forEach(({ field, isValid, nullability }, index) => {
    const value = row[index] ?? null;
    if (value === null ? nullability === 'required' : !isValid(value)) {
      throw new RangeError(`note.${field} is invalid, got ${JSON.stringify(value)}`);
    }
    if (value !== null || nullability === 'nullable') {
      note[field] = value;
    }
  });
  return note as Note;
}

function createIntegerValidator(min: number, max: number): Validator {
  return (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

function createEnumValidator(allowedValues: readonly unknown[]): Validator {
  return (value) => allowedValues.includes(value);
}
