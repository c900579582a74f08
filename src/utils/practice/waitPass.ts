import type { Assessor } from '../assessment/assessor';
import { createNoteMatcher } from '../assessment/noteMatcher';
import type { NoteResult } from '../assessment/types';
import type { Passage } from './barRange';
import {
  applyAssessorUpdate,
  createInitialProgress,
  getAssessorOptions,
  getNextNoteIndex,
  type Pass,
  type PassProgress,
} from './pass';
import type { RunSettings } from './types';

/** A pass whose cursor stays on each note until it has been played. */
export function createWaitPass(settings: RunSettings, passage: Passage): Pass {
  let progress: PassProgress = {
    ...createInitialProgress(settings, passage),
    isAssessing: true,
    trace: [],
  };
  let matcher: Assessor | null = null;
  let durationSec = 0;

  function getAwaitedNoteIndex(): number | null {
    return getNextNoteIndex(passage, progress.noteResults.length);
  }

  function moveCursor(): void {
    const noteIndex = getAwaitedNoteIndex();
    if (noteIndex !== null && noteIndex !== progress.noteIndex) {
      progress = { ...progress, noteIndex, trace: [] };
    }
  }

  function createMatcher(sampleRateHz: number): Assessor {
    const notes = passage.notes.slice(progress.noteResults.length);
    const remainder = { notes, firstNoteIndex: progress.noteIndex };
    return createNoteMatcher(getAssessorOptions(settings, remainder, sampleRateHz));
  }

  return {
    getProgress: () => progress,
    isComplete: () => getAwaitedNoteIndex() === null,

    pushSamples(samples, sampleRateHz) {
      matcher ??= createMatcher(sampleRateHz);
      durationSec += samples.length / sampleRateHz;
      progress = applyAssessorUpdate(progress, matcher.pushSamples(samples), settings);
      moveCursor();
    },

    skipNote() {
      const { noteIndex, noteResults } = progress;
      const result: NoteResult = {
        noteIndex,
        centsOff: null,
        onsetErrorMs: null,
        verdict: 'unsure',
      };
      progress = { ...progress, noteResults: [...noteResults, result] };
      matcher = null;
      moveCursor();
    },

    getResult: () => ({
      noteResults: progress.noteResults,
      timingMode: 'untimed',
      durationSec,
      resumeNoteIndex: getAwaitedNoteIndex(),
    }),
  };
}
