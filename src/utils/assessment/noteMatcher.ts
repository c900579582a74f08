import { roundToInteger } from '../math/roundToInteger';
import { createPitchTracker, FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { PitchFrame } from '../pitch/types';
import type { Assessor, AssessorOptions } from './assessor';
import { createOnsetDetector, isClearAttack, type Onset } from './detectOnsets';
import { computeCenterCents } from './sustainedPitch';
import { computeCentsOff, isSameNote } from './targetPitch';
import type { NoteResult } from './types';
import { selectVerdict } from './verdict';

/** A note matches once it has sounded this long, which covers its attack and a vibrato cycle. */
const MATCH_FRAME_COUNT = Math.round(0.28 / FRAME_HOP_SEC);
/** The attack is left out of the measured pitch. */
const ATTACK_FRAME_COUNT = 3;
/** A tone has ended after this many consecutive frames without it. */
const RELEASE_FRAME_COUNT = 4;
/** A string that is only ringing loses more than this during a match. */
const MAX_BOWED_DECAY_DB = 2;
/** A held note's spectral flux rarely reaches this. Boundaries are detected too late to use. */
const MIN_BOW_CHANGE_FLUX_DB = 1.4;
/** A tone held for this multiple of its written length may hide a smooth bow change. */
const MAX_HELD_LENGTH_RATIO = 1.25;

export interface NoteMatcherOptions extends AssessorOptions {
  /** The expected pace, used only to separate repeated notes. */
  secondsPerQuarter?: number;
}

interface ToneFrame {
  timeSec: number;
  hz: number;
  cents: number;
  levelDbfs: number;
}

/**
 * Assesses without a metronome: waits for each note in turn and yields its pitch result once it
 * has been played to within a quarter tone. A repeated note needs a break or a bow change, or
 * else a tone that clearly outlasts the first note.
 */
export function createNoteMatcher(options: NoteMatcherOptions): Assessor {
  const {
    sampleRateHz,
    confidenceThreshold,
    notes,
    firstNoteIndex = 0,
    secondsPerQuarter = 1,
  } = options;
  const pitchTracker = createPitchTracker({ sampleRateHz, confidenceThreshold });
  const onsetDetector = createOnsetDetector(sampleRateHz);
  const noteResults: NoteResult[] = [];
  let toneFrames: ToneFrame[] = [];
  let mismatchCount = 0;
  /** Set while the tone that made the last match could also match the awaited note. */
  let previousTone: { matchSec: number; endSec: number } | null = null;

  function processOnset(onset: Onset): void {
    if (!previousTone || onset.timeSec <= previousTone.matchSec) {
      return;
    }
    if (isClearAttack(onset)) {
      // The new tone may decay, as a plucked one does.
      previousTone = null;
      toneFrames = [];
    } else if (onset.kind !== 'boundary' && onset.strengthDb >= MIN_BOW_CHANGE_FLUX_DB) {
      previousTone.endSec = Math.min(previousTone.endSec, onset.timeSec);
    }
  }

  function processFrame({ timeSec, hz, levelDbfs }: PitchFrame): void {
    const note = notes[noteResults.length];
    const cents = note && hz !== null ? computeCentsOff(hz, note, options) : Infinity;
    if (hz === null || !isSameNote(cents, 0)) {
      mismatchCount += 1;
      if (mismatchCount >= RELEASE_FRAME_COUNT) {
        toneFrames = [];
        previousTone = null;
      }
      return;
    }
    mismatchCount = 0;
    if (previousTone === null || timeSec >= previousTone.endSec) {
      toneFrames = [...toneFrames, { timeSec, hz, cents, levelDbfs }].slice(-MATCH_FRAME_COUNT);
    }
    if (toneFrames.length === MATCH_FRAME_COUNT && !(previousTone && isDecaying(toneFrames))) {
      acceptMatch();
    }
  }

  function acceptMatch(): void {
    const [note, nextNote] = notes.slice(noteResults.length, noteResults.length + 2);
    const { timeSec, hz } = toneFrames[MATCH_FRAME_COUNT - 1];
    const isRepeated = nextNote && isSameNote(computeCentsOff(hz, nextNote, options), 0);
    const maxHeldSec = MAX_HELD_LENGTH_RATIO * note.durationBeats * secondsPerQuarter;
    previousTone = isRepeated
      ? { matchSec: timeSec, endSec: toneFrames[0].timeSec + maxHeldSec }
      : null;
    noteResults.push(createUntimedResult(firstNoteIndex + noteResults.length, toneFrames));
    toneFrames = [];
  }

  return {
    pushSamples(samples) {
      const firstIndex = noteResults.length;
      const frames = pitchTracker.pushSamples(samples);
      onsetDetector.detectOnsets(samples).forEach(processOnset);
      frames.forEach(processFrame);
      return {
        frames,
        noteResults: noteResults.slice(firstIndex),
        isComplete: noteResults.length === notes.length,
      };
    },

    getAssessment: () => ({
      noteResults: [...noteResults],
      timingMode: 'untimed',
      latencySec: null,
    }),
  };
}

function isDecaying(frames: readonly ToneFrame[]): boolean {
  return frames[frames.length - 1].levelDbfs < frames[0].levelDbfs - MAX_BOWED_DECAY_DB;
}

function createUntimedResult(noteIndex: number, frames: readonly ToneFrame[]): NoteResult {
  const frameCents = frames.slice(ATTACK_FRAME_COUNT).map(({ cents }) => cents);
  const measurements = {
    centsOff: roundToInteger(computeCenterCents(frameCents)),
    onsetErrorMs: null,
  };
  return { noteIndex, ...measurements, verdict: selectVerdict(measurements) };
}
