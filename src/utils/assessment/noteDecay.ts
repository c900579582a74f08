import { FRAME_DURATION_SEC } from '../pitch/createPitchTracker';
import { type NoteContext, sliceByTime } from './noteContext';
import type { NoteSegment } from './noteSegment';
import { isSameNote } from './targetPitch';
import { TIMING_TOLERANCE_SEC } from './verdict';

/** The previous note may be released this long into the time of a note that was left out. */
const MAX_RELEASE_DELAY_SEC = 0.16;
/** A bowed tone loses less than this over one frame's duration; a free string or a room loses more. */
const MAX_STEADY_DECAY_DB = 0.7;
/** A steady sound this far below the previous note is its echo on the noise floor. */
const MAX_LEVEL_DROP_DB = 15;

/**
 * Detects a release, a ringing string or reverberation in the time of a note that was left out:
 * nothing new starts, and once the previous note must have been released, the level never holds.
 */
export function isDecayOfEarlierNote(context: NoteContext, segment: NoteSegment): boolean {
  const { onset, toneFrames } = segment;
  const { note, frames } = context;
  if (onset?.hasNewSound && !mayBePreviousOnset(context, onset.timeSec)) {
    return false;
  }
  const earlierLevelsDbfs = sliceByTime(frames, -Infinity, note.startSec).map(
    (frame) => frame.levelDbfs,
  );
  const minLevelDbfs = Math.max(...earlierLevelsDbfs) - MAX_LEVEL_DROP_DB;
  // A weak onset may be that release. A short note is tested on its last two frames.
  const releaseSec = onset?.timeSec ?? note.startSec + MAX_RELEASE_DELAY_SEC;
  const latestTestSec = segment.frames[segment.frames.length - 2].timeSec;
  const firstTestSec = Math.min(
    Math.max(releaseSec, note.startSec) + FRAME_DURATION_SEC,
    latestTestSec,
  );

  return !sliceByTime(toneFrames, firstTestSec, Infinity).some(({ timeSec, levelDbfs }) => {
    const [earlierFrame] = sliceByTime(frames, timeSec - FRAME_DURATION_SEC, Infinity);
    return levelDbfs >= Math.max(minLevelDbfs, earlierFrame.levelDbfs - MAX_STEADY_DECAY_DB);
  });
}

/** An early onset on a repeated pitch may be the previous note's, if that has none of its own. */
function mayBePreviousOnset(context: NoteContext, onsetSec: number): boolean {
  const { note, previousCents, isPreviousTimed } = context;
  const isRepeated = previousCents !== null && isSameNote(previousCents, 0);
  const isEarly = onsetSec < note.startSec - TIMING_TOLERANCE_SEC;
  return isRepeated && isEarly && !isPreviousTimed && !note.isStaccato;
}
