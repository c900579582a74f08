import type { RepeatMarks } from '../music/repeats';
import type { Clef, KeyChange, MeterChange, Note, Score } from '../music/types';

/** A note as a file gives it: it may overlap others, and lie between semitones. */
export interface SourceNote extends Partial<
  Pick<
    Note,
    'spelling' | 'bow' | 'finger' | 'string' | 'isThumb' | 'harmonicOffset' | 'articulation'
  >
> {
  /** Sounding pitch; fractional for a microtone. */
  midi: number;
  startBeat: number;
  durationBeats: number;
  isTiedToNext?: boolean;
  isSlurredToNext?: boolean;
  /** Played back, but not printed. */
  isHidden?: boolean;
  /** Under a diamond, `midi` is the touched pitch until `resolveHarmonics` replaces it. */
  harmonicSign?: 'circle' | 'diamond';
  /** 1 for the top staff of the part. */
  staffNumber?: number;
  /** Absent for a clef that cellists do not read. */
  clef?: Clef;
}

/** The marks of one measure that determine the order and speed of playing. */
export interface MeasureDirections extends Omit<RepeatMarks, 'endings'> {
  /** Passes on which the ending that starts at this measure is played. */
  endingNumbers?: number[];
  hasEndingStop?: boolean;
  /** A final barline that is not a repeat sign. */
  hasFinalBarline?: boolean;
  quartersPerMinute?: number;
}

export interface SourceMeasure {
  /** Length of the content, which may differ from the meter. */
  durationBeats: number;
  timeSig: string;
  keySig: string;
  /** `startBeat` is relative to the measure, and ties are not merged. */
  notes: SourceNote[];
  /** For an empty measure under a % sign, how many measures back its notes are; otherwise 0. */
  repeatDistance: number;
  directions: MeasureDirections;
}

/** A part of a MusicXML file. */
export interface NotatedPart {
  kind: 'notated';
  measures: SourceMeasure[];
  isCello: boolean;
  graceNoteCount: number;
  cueNoteCount: number;
  hasMeter: boolean;
  /** False when the key signatures do not say major or minor, as MuseScore's do not. */
  hasKeyMode: boolean;
}

/** A part of a MIDI file. All lists are sorted by `startBeat`. */
export interface SequencedPart {
  kind: 'sequenced';
  notes: SourceNote[];
  tempoChanges: { startBeat: number; quartersPerMinute: number }[];
  meterChanges: MeterChange[];
  keyChanges: KeyChange[];
  /** LilyPond starts a pickup at beat 0, with neither a rest before it nor a meter of its own. */
  mayHaveUnmarkedPickup: boolean;
}

export type SourcePart = NotatedPart | SequencedPart;

/** One line of music with its signatures. Its notes may lie outside the cello's range. */
export interface Melody extends Pick<
  Score,
  'notes' | 'keySig' | 'timeSig' | 'pickupBeats' | 'keyChanges' | 'meterChanges'
> {
  quartersPerMinute: number;
  /** The file's own clefs, the first at beat 0. Empty when they do not suit a cellist. */
  clefChanges: Score['clefChanges'];
}

/** How a melody differs from the part that it was made from. */
export interface ArrangementChanges {
  /** Lower notes of chords and other voices. */
  omittedNoteCount: number;
  omittedGraceNoteCount: number;
  omittedCueNoteCount: number;
  omittedRestBarCount: number;
  roundedMicrotoneCount: number;
  /** Harmonics that the file writes with a diamond, at the touched pitch. */
  rewrittenHarmonicCount: number;
  hasExpandedRepeats: boolean;
  /** The part was played live, and its rhythm was rounded to note values. */
  isQuantized: boolean;
}

export interface Arrangement {
  melody: Melody;
  changes: ArrangementChanges;
}

/** A note as played or sung, timed in seconds. */
export interface PerformedNote {
  midi: number;
  onsetSec: number;
  offsetSec: number;
}
