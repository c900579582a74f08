import { getBarDurationBeats } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { MeterChange } from '../music/types';
import { MIN_VALUE_BEATS } from '../notation/writing/noteValues';
import { createBarredMelody } from './createBarredMelody';
import { inferKeyMode } from './estimateKeySig';
import { assertNoteCount } from './limits';
import { DEFAULT_QUARTERS_PER_MINUTE } from './melody';
import { normalizeMeasures } from './normalizeMeasures';
import { concatenateMeasures, countNotes, listMeasureStartBeats } from './partNotes';
import { listPlayedMeasures } from './playingOrder';
import { resolveHarmonics } from './resolveHarmonics';
import { selectTopLine } from './selectTopLine';
import type { Arrangement, NotatedPart, SourceMeasure, SourceNote } from './types';

/** A staff with a smaller share of the part's notes is an ossia or a stray, not the melody. */
const MIN_STAFF_NOTE_FRACTION = 0.15;

export function arrangeNotatedPart(part: NotatedPart): Arrangement | null {
  const measures = listPlayedMeasures(normalizeMeasures(part));
  assertMeasureNoteCount(measures);
  const allNotes = concatenateMeasures(measures);
  assertNoteCount(allNotes.length);
  const staffNotes = selectTopStaff(allNotes).filter(isWritable);
  const notes = selectTopLine(resolveHarmonics(staffNotes, part.isCello));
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
    omittedCueNoteCount: part.cueNoteCount,
    omittedRestBarCount,
    roundedMicrotoneCount: notes.filter(({ midi }) => !Number.isInteger(midi)).length,
    rewrittenHarmonicCount: notes.filter((note) => note.harmonicSign === 'diamond').length,
    hasExpandedRepeats: measures.length > part.measures.length,
    isQuantized: false,
  };
  return { melody: part.hasKeyMode ? melody : inferKeyMode(melody), changes };
}

/** Stops at the limit, since repeats can multiply a part many times over. */
function assertMeasureNoteCount(measures: readonly SourceMeasure[]): void {
  let noteCount = 0;
  for (const measure of measures) {
    noteCount += countNotes(measure);
    assertNoteCount(noteCount);
  }
}

function isWritable(note: SourceNote): boolean {
  return note.durationBeats > MIN_VALUE_BEATS - BEAT_EPSILON;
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
