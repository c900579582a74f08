import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { SourceNote } from './types';

/** When the gap after a note is articulation rather than a rest. */
interface GapRule {
  /** A shorter gap is never a rest. */
  minRestBeats: number;
  /** A note that sounds for this much of the time until the next one is held until then. */
  legatoFraction: number;
}

/** Notation programs release a note at 90 to 100% of its length; a player leaves wider gaps. */
const ENTERED_GAP_RULE: GapRule = { minRestBeats: 0.3, legatoFraction: 0.89 };
const LIVE_GAP_RULE: GapRule = { minRestBeats: 0.75, legatoFraction: 0.75 };
/** However long the note before it, a gap of this length is a rest. */
const MAX_ARTICULATION_GAP_BEATS = 1;
/** Notes are released early far more often than late, so ends round up from this far into a step. */
const ROUND_UP_FRACTION = 0.25;

/**
 * Gives readable lengths to notes whose `startBeat` is quantized and whose `durationBeats` is as
 * played. Drops each note that shares its start with the next, as a grace note does.
 */
export function quantizeDurations<Event extends SourceNote>(
  notes: readonly Event[],
  { isPlayedLive }: { isPlayedLive: boolean },
): Event[] {
  const rule = isPlayedLive ? LIVE_GAP_RULE : ENTERED_GAP_RULE;
  return notes
    .map((note, index) => {
      const nextStartBeat = notes[index + 1]?.startBeat ?? Infinity;
      const endBeat = quantizeEndBeat(note, nextStartBeat, rule);
      return { ...note, durationBeats: endBeat - note.startBeat };
    })
    .filter((note) => note.durationBeats > BEAT_EPSILON);
}

function quantizeEndBeat(note: SourceNote, nextStartBeat: number, rule: GapRule): number {
  const gapBeats = nextStartBeat - getEndBeat(note);
  const isLegato =
    gapBeats < MAX_ARTICULATION_GAP_BEATS &&
    note.durationBeats >= rule.legatoFraction * (nextStartBeat - note.startBeat);
  if (isLegato || gapBeats < rule.minRestBeats) {
    return nextStartBeat;
  }
  const stepBeats = getEndStepBeats(note, nextStartBeat);
  const firstStep = Math.floor(note.startBeat / stepBeats + BEAT_EPSILON) + 1;
  const endStep = Math.ceil(getEndBeat(note) / stepBeats - ROUND_UP_FRACTION);
  return Math.min(Math.max(firstStep, endStep) * stepBeats, nextStartBeat);
}

/** A note before a rest ends on an eighth note, or on a triplet eighth within a triplet beat. */
function getEndStepBeats(note: SourceNote, nextStartBeat: number): number {
  const isInTripletBeat = [note.startBeat, nextStartBeat].some(
    (beat) => Math.floor(beat) === Math.floor(getEndBeat(note)) && isTripletPosition(beat),
  );
  return isInTripletBeat ? 1 / 3 : 1 / 2;
}

/** Every position that is not a multiple of a 64th note belongs to a triplet. */
export function isTripletPosition(beat: number): boolean {
  return Math.abs(beat * 16 - Math.round(beat * 16)) > BEAT_EPSILON;
}
