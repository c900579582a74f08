import type { Performer } from './synthesizedAudioService';
import type { ScheduledTone } from './synthesizePerformance';

/** A note is rendered this long before it starts. */
const RENDER_AHEAD_SEC = 1;

/** Plays `notes`, which are sorted by start time, once. */
export function createPhrasePerformer(notes: readonly ScheduledTone[]): Performer {
  let nextIndex = 0;
  return (timeSec) => {
    const firstIndex = nextIndex;
    while (notes[nextIndex]?.startTimeSec <= timeSec + RENDER_AHEAD_SEC) {
      nextIndex += 1;
    }
    return notes.slice(firstIndex, nextIndex);
  };
}

/** Repeats `notes` without a break. */
export function createLoopPerformer(notes: readonly ScheduledTone[]): Performer {
  const durationSec = Math.max(...notes.map((note) => note.startTimeSec + note.durationSec));
  let takeDueNotes = createPhrasePerformer(notes);
  let repeatTimeSec = durationSec;

  return (timeSec) => {
    const dueNotes = takeDueNotes(timeSec);
    if (repeatTimeSec <= timeSec + RENDER_AHEAD_SEC) {
      takeDueNotes = createPhrasePerformer(
        notes.map((note) => ({ ...note, startTimeSec: repeatTimeSec + note.startTimeSec })),
      );
      repeatTimeSec += durationSec;
    }
    return dueNotes;
  };
}
