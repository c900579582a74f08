import type { CooperativeTask } from '../async/cooperativeTask';
import { computeMedian } from '../math/statistics';
import { createNote } from '../music/score';
import { chooseMeter } from './chooseMeter';
import { createBeatTracker, type TrackedOnset } from './createBeatTracker';
import { createMelody } from './melody';
import { quantizeDurations } from './quantizeDurations';
import type { Melody, PerformedNote } from './types';

/**
 * Finds a tempo, a meter and readable note values for a line played without a metronome. It keeps
 * every note. `performedNotes` must be sorted by onset and not empty. The key is left at C major.
 * `baseDeviationSec` is the expected timing error of a short interval; the default suits a keyboard.
 */
export function quantizeFreeRhythm(
  performedNotes: readonly PerformedNote[],
  baseDeviationSec?: number,
): Melody {
  const tracker = createBeatTracker(baseDeviationSec);
  performedNotes.forEach((note) => tracker.pushOnset(note.onsetSec));
  return createTrackedMelody(performedNotes, tracker.listOnsets());
}

/** `quantizeFreeRhythm` for a line long enough to hold up the screen. */
export async function quantizeFreeRhythmAsync(
  performedNotes: readonly PerformedNote[],
  task: CooperativeTask,
): Promise<Melody> {
  const tracker = createBeatTracker();
  for (const [index, note] of performedNotes.entries()) {
    tracker.pushOnset(note.onsetSec);
    if (task.shouldYield()) {
      await task.yieldProgress(index / performedNotes.length);
    }
  }
  return createTrackedMelody(performedNotes, tracker.listOnsets());
}

function createTrackedMelody(
  performedNotes: readonly PerformedNote[],
  onsets: readonly TrackedOnset[],
): Melody {
  const trackedNotes = performedNotes.map(({ midi, onsetSec, offsetSec }, index) => {
    const { secondsPerBeat } = onsets[index + 1] ?? onsets[index];
    const durationBeats = (offsetSec - onsetSec) / secondsPerBeat;
    return createNote({ midi, startBeat: onsets[index].beat, durationBeats });
  });
  const notes = quantizeDurations(trackedNotes, { isPlayedLive: true });
  return createMelody({
    notes,
    ...chooseMeter(notes),
    quartersPerMinute: 60 / computeMedian(onsets.map((onset) => onset.secondsPerBeat)),
  });
}
