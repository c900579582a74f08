export type StringName = 'C' | 'G' | 'D' | 'A';

/** 0 is an open string, or the thumb when `Note.isThumb` is set. */
export type Finger = 0 | 1 | 2 | 3 | 4;

export type BowDirection = 'down' | 'up' | 'none';
export type Clef = 'bass' | 'tenor' | 'treble';
export type Tier = 'free' | 'pro';
export type ScoreKind = 'repertoire' | 'harmonyChart' | 'idea' | 'exercise';
export type ScoreLevel = 'beginner' | 'intermediate' | 'advanced';

/** One sounding note. Ties are merged, rests are gaps, and beats count quarter notes. */
export interface Note {
  /** Sounding pitch, also for a harmonic. */
  midi: number;
  /** Beat 0 is the start of the first bar; a pickup is not padded. */
  startBeat: number;
  durationBeats: number;
  bow: BowDirection;
  finger: Finger | null;
  string: StringName | null;
  /** Label derived from `positionOffset`, such as "1st" or "upper 2nd". */
  position: string | null;
  /** Semitones from the open string to the first finger of the closed hand; 2 in first position. */
  positionOffset?: number;
  extension?: 'forward' | 'backward';
  isThumb?: boolean;
  /** Semitones from the open string to the touched node of a natural harmonic. */
  harmonicOffset?: number;
  /** Scientific pitch name such as "F#3". When absent, the spelling follows the key. */
  spelling?: string;
  slur?: 'start' | 'continue' | 'stop';
  articulation?: 'staccato' | 'tenuto' | 'accent';
}

export interface Chord {
  /** ASCII symbol such as "F#m7" or "C/G". */
  symbol: string;
  startBeat: number;
  durationBeats: number;
}

export interface ClefChange {
  startBeat: number;
  clef: Clef;
}

export interface KeyChange {
  startBeat: number;
  keySig: string;
}

/** Starts a new bar at `startBeat`, even when the previous bar is incomplete. */
export interface MeterChange {
  startBeat: number;
  timeSig: string;
}

/** A monophonic score with repeats written out. `notes` are sorted and do not overlap. */
export interface Score {
  id: string;
  title: string;
  kind: ScoreKind;
  /** "mixed" when the score uses more than one clef, or the treble clef. */
  clef: 'bass' | 'tenor' | 'mixed';
  /** Opening key: a tonic, with "m" for minor, such as "D", "Bb" or "F#m". */
  keySig: string;
  /** Opening meter, such as "6/8". */
  timeSig: string;
  /** Beats of `beatUnit` per minute. */
  tempo: number;
  /** Length of one metronome beat in quarter notes: 0.5, 1, 1.5 or 2. */
  beatUnit: number;
  /** Length of the incomplete first bar in quarter notes; 0 without a pickup. */
  pickupBeats: number;
  /** Empty unless `clef` is "mixed"; then the first entry is at beat 0. */
  clefChanges: ClefChange[];
  /** Changes after beat 0, each at the start of a bar. */
  keyChanges: KeyChange[];
  /** Changes after beat 0. */
  meterChanges: MeterChange[];
  notes: Note[];
  chords: Chord[] | null;
  tier: Tier;
  ownerCreated: boolean;
  /** ISO 8601 timestamp. */
  createdAt: string;
  composer?: string;
  /** Date of composition as displayed, such as "c. 1720". */
  compositionDate?: string;
  level?: ScoreLevel;
  /** One sentence on what the piece trains. */
  description?: string;
  /** How this edition differs from the original, such as chords reduced to one line. */
  editionNote?: string;
  /** On a drill, how to correct the fault that `description` names. */
  advice?: string;
}

/** The settings that determine target frequencies. */
export interface Tuning {
  a4Hz: number;
  temperament: 'equal' | 'pureFifths';
}
