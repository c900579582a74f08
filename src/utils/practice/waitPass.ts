import type { Assessor, AssessorUpdate } from '../assessment/assessor';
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

/** A note matches soon after it starts. This lets the last one end, and its verdict be seen. */
const LAST_NOTE_DELAY_SEC = 1.5;

/** A pass whose cursor stays on each note until it has been played. */
export function createWaitPass(settings: RunSettings, passage: Passage): Pass {
  let progress: PassProgress = {
    ...createInitialProgress(settings, passage),
    isAssessing: true,
    trace: [],
  };
  let matcher: Assessor | null = null;
  let currentTimeSec = 0;
  let lastResultTimeSec = 0;

  function getAwaitedNoteIndex(): number | null {
    return getNextNoteIndex(passage, progress.noteResults.length);
  }

  function applyUpdate(update: Pick<AssessorUpdate, 'noteResults' | 'frames'>): void {
    progress = applyAssessorUpdate(progress, update, settings);
    if (update.noteResults.length > 0) {
      lastResultTimeSec = currentTimeSec;
    }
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
    isComplete: () =>
      getAwaitedNoteIndex() === null && currentTimeSec >= lastResultTimeSec + LAST_NOTE_DELAY_SEC,

    pushSamples(samples, sampleRateHz) {
      matcher ??= createMatcher(sampleRateHz);
      currentTimeSec += samples.length / sampleRateHz;
      applyUpdate(matcher.pushSamples(samples));
    },

    skipNote() {
      const noteIndex = getAwaitedNoteIndex();
      if (noteIndex === null) {
        return;
      }
      const result: NoteResult = {
        noteIndex,
        centsOff: null,
        onsetErrorMs: null,
        verdict: 'unsure',
      };
      applyUpdate({ noteResults: [result], frames: [] });
      matcher = null;
    },

    getResult: () => ({
      noteResults: progress.noteResults,
      timingMode: 'untimed',
      durationSec: lastResultTimeSec,
      resumeNoteIndex: getAwaitedNoteIndex(),
    }),
  };
}
