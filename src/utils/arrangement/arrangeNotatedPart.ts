import { getBarDurationBeats, getEndBeat } from '../music/bars';
import { convertKeySigToFifths, KEY_SIGS } from '../music/keys';
import { BEAT_EPSILON } from '../music/limits';
import type { MeterChange } from '../music/types';
import { createBarredMelody } from './createBarredMelody';
import { estimateKeySig } from './estimateKeySig';
import { assertNoteCount } from './limits';
import { DEFAULT_QUARTERS_PER_MINUTE } from './melody';
import { concatenateMeasures, countNotes, listMeasureStartBeats } from './partNotes';
import { listPlayedMeasures } from './playingOrder';
import { selectTopLine } from './selectTopLine';
import type { Arrangement, Melody, NotatedPart, SourceMeasure, SourceNote } from './types';

/** Divisions of a quarter note that written rhythms use, simplest first. */
const BEAT_DIVISIONS = [1, 2, 4, 3, 8, 6, 5, 16, 12, 7, 9, 10, 24, 32];
/** Sibelius writes a triplet eighth as 85 of 256 divisions, and the error adds up over a bar. */
const ROUNDING_TOLERANCE_BEATS = 0.008;
/** Any other position moves to the nearest 64th note. */
const FALLBACK_BEAT_DIVISION = 16;
/** A 128th note, the shortest that is engraved. */
const MIN_NOTE_BEATS = 1 / 32;
/** A staff with a smaller share of the part's notes is an ossia or a stray, not the melody. */
const MIN_STAFF_NOTE_FRACTION = 0.15;

export function arrangeNotatedPart(part: NotatedPart): Arrangement | null {
  const measures = listPlayedMeasures(part.measures.map(snapMeasure));
  assertMeasureNoteCount(measures);
  const allNotes = concatenateMeasures(measures);
  assertNoteCount(allNotes.length);
  const notes = selectTopLine(selectTopStaff(allNotes).filter(isWritable));
  if (notes.length === 0) {
    return null;
  }

  const startBeats = listMeasureStartBeats(measures);
  const pickupBeats = getPickupBeats(measures);
  const { melody, omittedRestBarCount } = createBarredMelody({
    notes,
    pickupBeats,
    quartersPerMinute: findOpeningTempo(
      measures.filter((_, index) => startBeats[index] <= notes[0].startBeat + pickupBeats),
    ),
    meterChanges: listMeterChanges(measures, startBeats, pickupBeats),
    keyChanges: measures.map(({ keySig }, index) => ({ startBeat: startBeats[index], keySig })),
    shouldKeepClefs: notes.some(({ clef }) => clef !== 'treble'),
  });
  const changes = {
    omittedNoteCount: allNotes.length - notes.length,
    omittedGraceNoteCount: part.graceNoteCount,
    omittedRestBarCount,
    roundedMicrotoneCount: notes.filter(({ midi }) => !Number.isInteger(midi)).length,
    hasExpandedRepeats: measures.length > part.measures.length,
    isQuantized: false,
  };
  return { melody: part.hasKeyMode ? melody : inferKeyMode(melody), changes };
}

/** Chooses between the major and the minor key of the opening signature. */
function inferKeyMode(melody: Melody): Melody {
  const fifths = convertKeySigToFifths(melody.keySig);
  const candidates = KEY_SIGS.filter((keySig) => convertKeySigToFifths(keySig) === fifths);
  const endBeat = melody.keyChanges[0]?.startBeat ?? Infinity;
  const openingNotes = melody.notes.filter((note) => note.startBeat < endBeat);
  return { ...melody, keySig: estimateKeySig(openingNotes, candidates) };
}

/** Stops at the limit, since repeats can multiply a part many times over. */
function assertMeasureNoteCount(measures: readonly SourceMeasure[]): void {
  let noteCount = 0;
  for (const measure of measures) {
    noteCount += countNotes(measure);
    assertNoteCount(noteCount);
  }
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

function isWritable(note: SourceNote): boolean {
  return note.durationBeats > MIN_NOTE_BEATS - BEAT_EPSILON;
}

/** In a keyboard part, the left hand would otherwise fill every rest of the melody. */
function selectTopStaff(notes: readonly SourceNote[]): SourceNote[] {
  const noteCounts = new Map<number, number>();
  for (const { staffNumber = 1 } of notes) {
    noteCounts.set(staffNumber, (noteCounts.get(staffNumber) ?? 0) + 1);
  }
  const mainStaffNumbers = Array.from(noteCounts)
    .filter(([, noteCount]) => noteCount >= MIN_STAFF_NOTE_FRACTION * notes.length)
    .map(([staffNumber]) => staffNumber);
  const topStaffNumber = Math.min(...mainStaffNumbers);
  return notes.filter(({ staffNumber = 1 }) => staffNumber <= topStaffNumber);
}

/** A short first measure is a pickup, whether or not the file marks it `implicit`. */
function getPickupBeats([first, second]: readonly SourceMeasure[]): number {
  const isShort = first.durationBeats < getBarDurationBeats(first.timeSig) - BEAT_EPSILON;
  return isShort && second ? first.durationBeats : 0;
}

/** Returns the last tempo mark of the measures up to the first full bar of playing. */
function findOpeningTempo(measures: readonly SourceMeasure[]): number {
  return measures.reduce(
    (tempo, { directions }) => directions.quartersPerMinute ?? tempo,
    DEFAULT_QUARTERS_PER_MINUTE,
  );
}

/**
 * Restates the meter after an irregular measure, so that later barlines stay in place. Two
 * measures that add up to one bar, as around a repeat sign, are joined instead.
 */
function listMeterChanges(
  measures: readonly SourceMeasure[],
  startBeats: readonly number[],
  pickupBeats: number,
): MeterChange[] {
  const changes = [{ startBeat: 0, timeSig: measures[0].timeSig }];
  let downbeat = pickupBeats;
  measures.forEach(({ timeSig, durationBeats }, index) => {
    const startBeat = startBeats[index];
    const previousChange = changes[changes.length - 1];
    const isAligned =
      isWholeBarCount(startBeat - downbeat, timeSig) ||
      isWholeBarCount(startBeat + durationBeats - downbeat, timeSig);
    if (
      startBeat > previousChange.startBeat &&
      (timeSig !== previousChange.timeSig || !isAligned)
    ) {
      changes.push({ startBeat, timeSig });
      downbeat = startBeat;
    }
  });
  return changes;
}

function isWholeBarCount(beats: number, timeSig: string): boolean {
  const barCount = beats / getBarDurationBeats(timeSig);
  return Math.abs(barCount - Math.round(barCount)) < BEAT_EPSILON;
}
