import { getBarDurationBeats, getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { DEFAULT_TIME_SIG } from './melody';
import type { NotatedPart, SourceMeasure, SourceNote } from './types';

/** Divisions of a quarter note that written rhythms use, simplest first. */
const BEAT_DIVISIONS = [1, 2, 4, 3, 8, 6, 5, 16, 12, 7, 9, 10, 24, 32];
/** Two of Sibelius's 256 divisions, by which a `<backup>` over tuplets can miss its beat. */
const ROUNDING_TOLERANCE_BEATS = 0.008;
/** Any other position moves to the nearest 64th note. */
const FALLBACK_BEAT_DIVISION = 16;
/** The meters other than 4/4 that can be inferred from the length of a bar. */
const INFERABLE_TIME_SIGS = ['3/8', '2/4', '3/4', '9/8', '5/4', '6/4'];

/** Returns the measures as a player reads them, without the artefacts of their encoding. */
export function normalizeMeasures(part: NotatedPart): SourceMeasure[] {
  const measures = part.measures.map(snapMeasure).map(removeHiddenNotes);
  return fillMeasureRepeats(part.hasMeter ? measures.map(trimOverlongRest) : inferMeter(measures));
}

/** Undoes the rounding of tuplets to whole divisions. */
function snapMeasure(measure: SourceMeasure): SourceMeasure {
  const notes = measure.notes.map((note) => {
    const startBeat = snapBeat(note.startBeat);
    const durationBeats = snapBeat(getEndBeat(note)) - startBeat;
    const isExact = startBeat === note.startBeat && durationBeats === note.durationBeats;
    return isExact ? note : { ...note, startBeat, durationBeats };
  });
  return { ...measure, notes, durationBeats: snapBeat(measure.durationBeats) };
}

function snapBeat(beat: number): number {
  const division =
    findBeatDivision(beat, BEAT_EPSILON) ??
    findBeatDivision(beat, ROUNDING_TOLERANCE_BEATS) ??
    FALLBACK_BEAT_DIVISION;
  return Math.round(beat * division) / division;
}

function findBeatDivision(beat: number, toleranceBeats: number): number | undefined {
  return BEAT_DIVISIONS.find(
    (division) => Math.abs(Math.round(beat * division) / division - beat) < toleranceBeats,
  );
}

/**
 * Engravers add hidden notes to play back an ornament, or to carry a tie from one voice to another.
 * The visible note takes over such a tie. A measure with only hidden notes keeps them.
 */
function removeHiddenNotes(measure: SourceMeasure): SourceMeasure {
  const hiddenNotes = measure.notes.filter((note) => note.isHidden);
  if (hiddenNotes.length === 0 || hiddenNotes.length === measure.notes.length) {
    return measure;
  }
  const getTieKey = (note: SourceNote): string => `${note.midi}@${getEndBeat(note).toFixed(3)}`;
  const tieKeys = new Set(hiddenNotes.filter((note) => note.isTiedToNext).map(getTieKey));
  const notes = measure.notes
    .filter((note) => !note.isHidden)
    .map((note) => (tieKeys.has(getTieKey(note)) ? { ...note, isTiedToNext: true } : note));
  return { ...measure, notes };
}

/** Sibelius and scanning programs can give a whole-bar rest the length of another meter. */
function trimOverlongRest(measure: SourceMeasure): SourceMeasure {
  const barBeats = getBarDurationBeats(measure.timeSig);
  const isOverlong =
    measure.durationBeats > barBeats &&
    measure.notes.every((note) => getEndBeat(note) < barBeats + BEAT_EPSILON);
  return isOverlong ? { ...measure, durationBeats: barBeats } : measure;
}

/** A scan of any page but the first has no time signature. */
function inferMeter(measures: readonly SourceMeasure[]): SourceMeasure[] {
  const fitsMostMeasures = (candidate: string): boolean => {
    const barBeats = getBarDurationBeats(candidate);
    return (
      measures.filter(({ durationBeats }) => durationBeats === barBeats).length >
      measures.length / 2
    );
  };
  const timeSig = INFERABLE_TIME_SIGS.find(fitsMostMeasures) ?? DEFAULT_TIME_SIG;
  return measures.map((measure) => ({ ...measure, timeSig }));
}

function fillMeasureRepeats(measures: readonly SourceMeasure[]): SourceMeasure[] {
  const filledMeasures: SourceMeasure[] = [];
  for (const measure of measures) {
    const original = filledMeasures[filledMeasures.length - measure.repeatDistance];
    filledMeasures.push(
      measure.repeatDistance > 0 && original
        ? { ...measure, notes: original.notes, durationBeats: original.durationBeats }
        : measure,
    );
  }
  return filledMeasures;
}
