/** A frame that has a pitch. */
export interface ContourPoint {
  timeSec: number;
  /** Fractional MIDI number. */
  pitch: number;
  levelDbfs: number;
  /** See `PitchFrame`. */
  purity: number;
}

/** The sound from one attack to the next attack or silence. It may hold several slurred notes. */
export interface Syllable {
  onsetSec: number;
  offsetSec: number;
  points: ContourPoint[];
}

/** A note at the pitch that was sung, before it is rounded to a semitone. */
export interface SungNote {
  onsetSec: number;
  offsetSec: number;
  /** Fractional MIDI number. */
  pitch: number;
  levelDbfs: number;
  purity: number;
}
