import { PITCH_TOLERANCE_CENTS } from '../assessment/verdict';
import { roundToInteger } from '../math/roundToInteger';
import { computeMedian, computeQuantile } from '../math/statistics';
import { OPEN_STRING_MIDI, STRING_NAMES } from '../music/tuning';
import type { Finger, StringName } from '../music/types';
import {
  collectStringSamples,
  type ClearResult,
  type Location,
  type SessionResults,
} from './pitchSamples';
import { findSignificantErrors, MIN_SESSION_COUNT } from './significance';
import { estimateTuningErrors } from './stringTuning';

/** Where the finger lands at one stopped location. Cents are whole, and exclude string tuning. */
export interface LocationStatistics extends Location {
  /** The finger that the scores asked for most often. */
  finger: Finger | null;
  isThumb: boolean;
  noteCount: number;
  sessionCount: number;
  medianCents: number;
  lowerQuartileCents: number;
  upperQuartileCents: number;
  inTuneFraction: number;
  /** "sharp" and "flat" are supported tendencies; "undetermined" needs more playing. */
  status: 'inTune' | 'sharp' | 'flat' | 'undetermined';
}

interface LocationSamples extends Location {
  results: ClearResult[];
  /** Cents without the string's tuning error; one array per session that played the location. */
  series: number[][];
}

export const MIN_NOTE_COUNT = 8;
/** Keeps one long bad day, which can move the median of all notes, from counting as a tendency. */
const MIN_MEAN_ERROR_CENTS = 8;

/** Returns the statistics of each stopped location that was played, from the C string upward. */
export function analyzeIntonation(sessions: readonly SessionResults[]): LocationStatistics[] {
  const allSamples = STRING_NAMES.flatMap((string) => collectLocationSamples(sessions, string));
  const testedSamples = allSamples.filter(({ results, series }) =>
    hasEnoughNotes(results.length, series.length),
  );
  const meanErrors = findSignificantErrors(testedSamples.map((samples) => samples.series));
  return allSamples.map((samples) =>
    summarizeLocation(samples, meanErrors[testedSamples.indexOf(samples)] ?? null),
  );
}

export function hasEnoughNotes(noteCount: number, sessionCount: number): boolean {
  return noteCount >= MIN_NOTE_COUNT && sessionCount >= MIN_SESSION_COUNT;
}

export function hasPitchBias({ status }: Pick<LocationStatistics, 'status'>): boolean {
  return status === 'sharp' || status === 'flat';
}

/** Returns the locations with a supported tendency, the largest first. */
export function listPitchBiases(locations: readonly LocationStatistics[]): LocationStatistics[] {
  return locations
    .filter(hasPitchBias)
    .sort((left, right) => Math.abs(right.medianCents) - Math.abs(left.medianCents));
}

function collectLocationSamples(
  sessions: readonly SessionResults[],
  string: StringName,
): LocationSamples[] {
  const sessionSamples = sessions.map((session) => collectStringSamples(session, string));
  const tuningErrors = estimateTuningErrors(sessionSamples);
  const samplesByMidi = new Map<number, LocationSamples>();

  sessionSamples.forEach((stringSamples, sessionIndex) => {
    stringSamples.forEach((results, offset) => {
      const midi = OPEN_STRING_MIDI[string] + offset;
      const samples = samplesByMidi.get(midi) ?? { string, midi, results: [], series: [] };
      samples.results.push(...results);
      samples.series.push(results.map((result) => result.centsOff - tuningErrors[sessionIndex]));
      samplesByMidi.set(midi, samples);
    });
  });
  return [...samplesByMidi.values()]
    .filter(({ midi }) => midi > OPEN_STRING_MIDI[string])
    .sort((left, right) => left.midi - right.midi);
}

/** `meanError` is null for a location with too few notes to test, and 0 when not significant. */
function summarizeLocation(
  { string, midi, results, series }: LocationSamples,
  meanError: number | null,
): LocationStatistics {
  const errors = series.flat();
  const medianCents = roundToInteger(computeMedian(errors));
  const { finger, isThumb } = findUsualFinger(results);
  const inTuneErrors = errors.filter((cents) => Math.abs(cents) <= PITCH_TOLERANCE_CENTS);
  return {
    string,
    midi,
    finger,
    isThumb,
    noteCount: errors.length,
    sessionCount: series.length,
    medianCents,
    lowerQuartileCents: roundToInteger(computeQuantile(errors, 0.25)),
    upperQuartileCents: roundToInteger(computeQuantile(errors, 0.75)),
    inTuneFraction: inTuneErrors.length / errors.length,
    status: meanError === null ? 'undetermined' : selectStatus(medianCents, meanError),
  };
}

function selectStatus(medianCents: number, meanError: number): LocationStatistics['status'] {
  // With the median at the tolerance, half of the notes are outside it.
  if (medianCents >= PITCH_TOLERANCE_CENTS && meanError >= MIN_MEAN_ERROR_CENTS) {
    return 'sharp';
  }
  if (medianCents <= -PITCH_TOLERANCE_CENTS && meanError <= -MIN_MEAN_ERROR_CENTS) {
    return 'flat';
  }
  return Math.abs(medianCents) <= PITCH_TOLERANCE_CENTS ? 'inTune' : 'undetermined';
}

function findUsualFinger(results: readonly ClearResult[]): ClearResult {
  const counts = new Map<Finger | null, number>();
  let usualResult = results[0];
  let maxCount = 0;
  for (const result of results) {
    const count = (counts.get(result.finger) ?? 0) + 1;
    counts.set(result.finger, count);
    if (count > maxCount) {
      usualResult = result;
      maxCount = count;
    }
  }
  return usualResult;
}
