import type { Assessor } from '../assessment/assessor';
import { createPracticeAssessor } from '../assessment/practiceAssessor';
import type { NoteResult } from '../assessment/types';
import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { getBeatTimeSec } from '../synthesis/melody';
import type { Passage } from './barRange';
import {
  applyAssessorUpdate,
  createInitialProgress,
  getAssessorOptions,
  getNextNoteIndex,
  type Pass,
} from './pass';
import type { Timeline } from './timeline';
import type { RunSettings } from './types';

/** A shorter note is over before the player could read a trace and correct it. */
const MIN_TRACED_NOTE_SEC = 1.2;

/** A pass whose cursor follows the clock. It is assessed if it receives samples. */
export function createTimedPass(settings: RunSettings, passage: Passage, timeline: Timeline): Pass {
  const { notes, firstNoteIndex } = passage;
  const { beats, secondsPerQuarter, firstBeat, firstBeatTimeSec } = timeline;
  const noteTimesSec = notes.map((note) => getBeatTimeSec(timeline, note.startBeat));
  let progress = createInitialProgress(settings, passage);
  let assessor: Assessor | null = null;
  let currentTimeSec = 0;
  let startedBeatCount = 0;
  let startedNoteCount = 0;

  function startNextNote(): void {
    const durationSec = notes[startedNoteCount].durationBeats * secondsPerQuarter;
    const isAssessing = assessor !== null;
    const trace = isAssessing && durationSec >= MIN_TRACED_NOTE_SEC ? [] : null;
    progress = { ...progress, noteIndex: firstNoteIndex + startedNoteCount, isAssessing, trace };
    startedNoteCount += 1;
  }

  /** In a bar that opens with a rest, the cursor waits on the next note, which scrolls it into view. */
  function previewNextNote(downbeatTimeSec: number): void {
    if (startedNoteCount === 0 || startedNoteCount === notes.length) {
      return;
    }
    const downbeat = firstBeat + (downbeatTimeSec - firstBeatTimeSec) / secondsPerQuarter;
    if (getEndBeat(notes[startedNoteCount - 1]) < downbeat + BEAT_EPSILON) {
      progress = { ...progress, noteIndex: firstNoteIndex + startedNoteCount, trace: null };
    }
  }

  function startNextBeat(): void {
    const beat = beats[startedBeatCount];
    progress = { ...progress, beat };
    startedBeatCount += 1;
    if (beat.number === 1) {
      previewNextNote(beat.timeSec);
    }
  }

  return {
    getProgress: () => progress,

    advanceTo(timeSec) {
      currentTimeSec = timeSec;
      while (beats[startedBeatCount]?.timeSec <= timeSec) {
        startNextBeat();
      }
      while (noteTimesSec[startedNoteCount] <= timeSec) {
        startNextNote();
      }
    },

    pushSamples(samples, sampleRateHz, firstSampleTimeSec) {
      assessor ??= createPracticeAssessor({
        ...getAssessorOptions(settings, passage, sampleRateHz),
        firstBeat,
        firstBeatTimeSec,
        firstSampleTimeSec,
        countInClickTimesSec: beats.filter((beat) => beat.isCountIn).map((beat) => beat.timeSec),
        isSustained: settings.isSustained,
      });
      progress = applyAssessorUpdate(progress, assessor.pushSamples(samples), settings);
    },

    // The last note reaches the microphone after its written end, by the device's latency.
    isComplete: () =>
      currentTimeSec >= timeline.endTimeSec &&
      (assessor === null || progress.noteResults.length === notes.length),

    getResult() {
      const { noteResults = [], timingMode = 'untimed' } = assessor?.getAssessment() ?? {};
      const endedNoteCount =
        currentTimeSec >= timeline.endTimeSec ? notes.length : Math.max(0, startedNoteCount - 1);
      return {
        noteResults,
        timingMode,
        durationSec: Math.max(0, Math.min(currentTimeSec, timeline.endTimeSec) - firstBeatTimeSec),
        resumeNoteIndex: getNextNoteIndex(
          passage,
          assessor ? countPlayedNotes(noteResults, notes.length) : endedNoteCount,
        ),
      };
    },
  };
}

/** A player stops before they reach for Pause, so trailing unsure notes are still to be played. */
function countPlayedNotes(noteResults: readonly NoteResult[], noteCount: number): number {
  return noteResults.length === noteCount
    ? noteCount
    : noteResults.findLastIndex(({ verdict }) => verdict !== 'unsure') + 1;
}
