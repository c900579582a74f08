import { createPitchTracker, FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { PitchFrame } from '../pitch/types';
import { roundToInteger } from './assessNotes';
import type { Assessor, AssessorOptions } from './assessor';
import { createOnsetDetector, isClearAttack } from './detectOnsets';
import { computeCentreCents } from './sustainedPitch';
import { computeCentsOff, isSameNote } from './targetPitch';
import type { NoteResult } from './types';
import { selectVerdict } from './verdict';

/** A note matches once it has sounded for 0.35 s, which is two vibrato cycles. */
const MATCH_FRAME_COUNT = Math.round(0.35 / FRAME_HOP_SEC);
/** The attack is left out of the measured pitch. */
const ATTACK_FRAME_COUNT = 3;
/** A tone has ended after this many consecutive frames without it. */
const RELEASE_FRAME_COUNT = 4;

/**
 * Assesses without a metronome: waits for each note in turn and yields its pitch result once it
 * has been played to within a quarter tone. A repeated note needs a new bow stroke or a break.
 */
export function createNoteMatcher(options: AssessorOptions): Assessor {
  const { sampleRateHz, confidenceThreshold, notes, firstNoteIndex = 0 } = options;
  const pitchTracker = createPitchTracker({ sampleRateHz, confidenceThreshold });
  const onsetDetector = createOnsetDetector(sampleRateHz);
  const noteResults: NoteResult[] = [];
  let attackTimesSec: number[] = [];
  let matchingCents: number[] = [];
  let mismatchCount = 0;
  /** Time of the last match, while the tone that made it is still sounding. */
  let matchedToneTimeSec: number | null = null;

  function processFrame({ timeSec, hz }: PitchFrame): void {
    const cents = hz === null ? null : computeCentsOff(hz, notes[noteResults.length], options);
    if (cents === null || !isSameNote(cents, 0)) {
      mismatchCount += 1;
      if (mismatchCount >= RELEASE_FRAME_COUNT) {
        matchingCents = [];
        matchedToneTimeSec = null;
      }
      return;
    }
    mismatchCount = 0;
    if (isNewTone(timeSec)) {
      matchingCents.push(cents);
    }
    if (matchingCents.length >= MATCH_FRAME_COUNT) {
      acceptMatch(timeSec, hz);
    }
  }

  function isNewTone(timeSec: number): boolean {
    const sinceSec = matchedToneTimeSec;
    if (
      sinceSec !== null &&
      attackTimesSec.some((attackSec) => attackSec > sinceSec && attackSec < timeSec)
    ) {
      matchedToneTimeSec = null;
    }
    return matchedToneTimeSec === null;
  }

  function acceptMatch(timeSec: number, hz: number | null): void {
    const centsOff = roundToInteger(computeCentreCents(matchingCents.slice(ATTACK_FRAME_COUNT)));
    const measurements = { centsOff, onsetErrorMs: null };
    const noteIndex = firstNoteIndex + noteResults.length;
    noteResults.push({ noteIndex, ...measurements, verdict: selectVerdict(measurements) });
    const nextNote = notes[noteResults.length];
    const isRepeated =
      hz !== null && nextNote && isSameNote(computeCentsOff(hz, nextNote, options), 0);
    matchedToneTimeSec = isRepeated ? timeSec : null;
    matchingCents = [];
  }

  return {
    pushSamples(samples) {
      const firstIndex = noteResults.length;
      const frames = pitchTracker.pushSamples(samples);
      const attacks = onsetDetector.detectOnsets(samples).filter(isClearAttack);
      attackTimesSec = [...attackTimesSec.slice(-1), ...attacks.map(({ timeSec }) => timeSec)];
      for (const frame of frames) {
        if (noteResults.length < notes.length) {
          processFrame(frame);
        }
      }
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
