import type { PerformedNote } from '../arrangement/types';
import { findPartitionIndex } from '../math/search';
import { createPitchTracker, FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { PitchFrame, PitchTrackerOptions } from '../pitch/types';
import {
  detectSungNotes,
  resolveMelody,
  transcribeMelody,
} from '../transcription/transcribeMelody';
import type { SungNote } from '../transcription/types';

export interface HumProgress {
  elapsedSec: number;
  levelDbfs: number;
  /** Provisional: later frames may change them. */
  notes: readonly PerformedNote[];
}

export interface HumRecording {
  /** Returns the progress about ten times a second, and null in between. */
  pushSamples(samples: Float32Array): HumProgress | null;
  transcribeNotes(): PerformedNote[];
}

const FRAMES_PER_UPDATE = 4;
export const HUM_UPDATE_INTERVAL_SEC = FRAMES_PER_UPDATE * FRAME_HOP_SEC;
/** An update detects only this many of the latest notes again, however long the hum is. */
const PENDING_NOTE_COUNT = 3;

/** Keeps the pitch frames of a hum. Its samples pass through the tracker and are not kept. */
export function createHumRecording({
  a4Hz,
  ...trackerOptions
}: PitchTrackerOptions & { a4Hz: number }): HumRecording {
  const tracker = createPitchTracker(trackerOptions);
  const frames: PitchFrame[] = [];
  const finalizedNotes: SungNote[] = [];
  let firstPendingFrameIndex = 0;
  let reportedFrameCount = 0;

  function updateNotes(): PerformedNote[] {
    const pendingNotes = detectSungNotes(frames.slice(firstPendingFrameIndex), a4Hz);
    if (pendingNotes.length > PENDING_NOTE_COUNT) {
      finalizedNotes.push(...pendingNotes.splice(0, pendingNotes.length - PENDING_NOTE_COUNT));
      const [{ onsetSec }] = pendingNotes;
      firstPendingFrameIndex = findPartitionIndex(frames, (frame) => frame.timeSec < onsetSec);
    }
    return resolveMelody([...finalizedNotes, ...pendingNotes], frames);
  }

  return {
    pushSamples(samples) {
      frames.push(...tracker.pushSamples(samples));
      if (frames.length < reportedFrameCount + FRAMES_PER_UPDATE) {
        return null;
      }
      reportedFrameCount = frames.length;
      const { timeSec, levelDbfs } = frames[frames.length - 1];
      return { elapsedSec: timeSec, levelDbfs, notes: updateNotes() };
    },
    transcribeNotes: () => transcribeMelody(frames, a4Hz),
  };
}
