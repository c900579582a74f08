import { getEndBeat } from '../music/bars';
import { createPitchTracker } from '../pitch/createPitchTracker';
import type { PitchFrame } from '../pitch/types';
import {
  type AssessedNote,
  assessNotes,
  createNoteResult,
  estimateOffsetSec,
  estimateRunningOffsetSec,
  type AssessmentInput,
} from './assessNotes';
import type { Assessor, AssessorOptions } from './assessor';
import { createOnsetDetector } from './detectOnsets';
import { estimateEntryOffset, MAX_REMOVED_OFFSET_SEC } from './entryOffset';
import { createLatencyMeter } from './latency';
import { type ExpectedNote, SEARCH_MARGIN_SEC, sliceByTime } from './noteContext';
import { getTargetHz } from './targetPitch';
import type { NoteResult } from './types';

/** Analysis retained before the next note's written start; covers the offset and search margin. */
const HISTORY_MARGIN_SEC = 1;

/** All times are on the capture clock: seconds of samples since the microphone started. */
export interface PracticeAssessorOptions extends AssessorOptions {
  secondsPerQuarter: number;
  /** The score beat that is scheduled at `firstBeatTimeSec`. */
  firstBeat?: number;
  firstBeatTimeSec: number;
  /** Scheduled starts of the count-in clicks. */
  countInClickTimesSec?: readonly number[];
  /** A round trip measured earlier; the count-in replaces it when its clicks are detected. */
  latencySec?: number | null;
  /** Time of the first sample that this assessor receives. */
  firstSampleTimeSec?: number;
  /** Applies the sustained-intonation rule and reports `inTuneFraction`. */
  isSustained?: boolean;
}

/** Assesses pitch and timing of an attempt with the metronome. */
export function createPracticeAssessor(options: PracticeAssessorOptions): Assessor {
  const { sampleRateHz, confidenceThreshold, firstNoteIndex = 0, firstSampleTimeSec = 0 } = options;
  const pitchTracker = createPitchTracker({ sampleRateHz, confidenceThreshold });
  const onsetDetector = createOnsetDetector(sampleRateHz);
  const measureLatencySec = createLatencyMeter(
    sampleRateHz,
    (options.countInClickTimesSec ?? []).map((timeSec) => timeSec - firstSampleTimeSec),
  );
  const input: AssessmentInput = {
    notes: listExpectedNotes(options),
    history: { frames: [], onsets: [] },
    latencySec: options.latencySec ?? null,
    isSustained: options.isSustained ?? false,
    isHarmonyChart: options.isHarmonyChart ?? false,
  };
  const { notes, history } = input;
  const assessedNotes: AssessedNote[] = [];
  let sampleCount = 0;

  const getTimeSec = (): number => firstSampleTimeSec + sampleCount / sampleRateHz;

  function analyzeSamples(samples: Float32Array): PitchFrame[] {
    sampleCount += samples.length;
    input.latencySec = measureLatencySec(samples) ?? input.latencySec;
    const frames = delayEvents(pitchTracker.pushSamples(samples), firstSampleTimeSec);
    const onsets = delayEvents(onsetDetector.detectOnsets(samples), firstSampleTimeSec);
    const oldestSec = (notes[assessedNotes.length]?.startSec ?? Infinity) - HISTORY_MARGIN_SEC;
    history.frames = sliceByTime(history.frames, oldestSec, Infinity).concat(frames);
    history.onsets = history.onsets.filter(({ timeSec }) => timeSec >= oldestSec).concat(onsets);
    return frames;
  }

  function isEntryAmbiguous(): boolean {
    const isAtEntry = input.latencySec === null && assessedNotes.length === 0;
    return isAtEntry && getTimeSec() < estimateEntryOffset(input).ambiguousUntilSec;
  }

  function assessEndedNotes(): NoteResult[] {
    const firstIndex = assessedNotes.length;
    assessNotes(input, assessedNotes, (note) => note.endSec + SEARCH_MARGIN_SEC <= getTimeSec());
    return assessedNotes.length > firstIndex
      ? listResults(assessedNotes, firstIndex, estimateRunningOffsetSec(input, assessedNotes))
      : [];
  }

  function listResults(
    allNotes: AssessedNote[],
    firstIndex: number,
    offsetSec: number,
  ): NoteResult[] {
    const removedOffsetSec = input.latencySec ?? Math.min(offsetSec, MAX_REMOVED_OFFSET_SEC);
    return allNotes
      .slice(firstIndex)
      .map((note, index) =>
        createNoteResult(note, firstNoteIndex + firstIndex + index, removedOffsetSec),
      );
  }

  return {
    pushSamples(samples) {
      const frames = analyzeSamples(samples);
      const noteResults = isEntryAmbiguous() ? [] : assessEndedNotes();
      return { frames, noteResults, isComplete: assessedNotes.length === notes.length };
    },

    getAssessment() {
      // An attempt that stops inside a note includes it once half of it has arrived.
      const finalNotes = [...assessedNotes];
      assessNotes(input, finalNotes, (note) => (note.startSec + note.endSec) / 2 <= getTimeSec());
      return {
        noteResults: listResults(finalNotes, 0, estimateOffsetSec(input, finalNotes)),
        timingMode: input.latencySec === null ? 'steadiness' : 'measured',
        latencySec: input.latencySec,
      };
    },
  };
}

function listExpectedNotes(options: PracticeAssessorOptions): ExpectedNote[] {
  const { firstBeat = 0, firstBeatTimeSec, secondsPerQuarter } = options;
  const convertBeatToSec = (beat: number): number =>
    firstBeatTimeSec + (beat - firstBeat) * secondsPerQuarter;
  return options.notes.map((note) => ({
    targetHz: getTargetHz(note, options.tuning),
    writtenStartSec: convertBeatToSec(note.startBeat),
    startSec: convertBeatToSec(note.startBeat),
    endSec: convertBeatToSec(getEndBeat(note)),
    isStaccato: note.articulation === 'staccato',
  }));
}

function delayEvents<Event extends { timeSec: number }>(
  events: Event[],
  delaySec: number,
): Event[] {
  return events.map((event) => ({ ...event, timeSec: event.timeSec + delaySec }));
}
