import type { SessionSummary } from '../assessment/types';
import { PITCH_TOLERANCE_CENTS } from '../assessment/verdict';
import { selectDrillTargets } from './drillTargets';
import { analyzeIntonation, type LocationStatistics } from './intonation';
import { isSameLocation, type SessionResults } from './pitchSamples';

export interface LocationComparison {
  before: LocationStatistics;
  after: LocationStatistics;
  outcome: 'inTune' | 'closer' | 'unchanged' | 'further' | 'overcorrected';
}

/** The median of fewer notes is too uncertain to compare. */
const MIN_DRILL_NOTE_COUNT = 4;
/** A smaller change is within the scatter of a few notes. */
const MIN_CHANGE_CENTS = 5;

/** Keeps the sessions before the first attempt at `drillId`: those that the drill was written from. */
export function selectBaselineSessions<Session extends SessionSummary>(
  sessions: readonly Session[],
  drillId: string,
): Session[] {
  const attempts = sessions.filter((session) => session.scoreId === drillId);
  return sessions.filter(({ startedAt }) =>
    attempts.every((attempt) => startedAt < attempt.startedAt),
  );
}

/** Compares the weakest locations of `earlierSessions` with how they sounded in `drillSession`. */
export function compareDrill(
  drillSession: SessionResults,
  earlierSessions: readonly SessionResults[],
): LocationComparison[] {
  const drilledLocations = analyzeIntonation([drillSession]).filter(
    (location) => location.noteCount >= MIN_DRILL_NOTE_COUNT,
  );
  const earlierLocations = analyzeIntonation(earlierSessions).filter((before) =>
    drilledLocations.some((after) => isSameLocation(before, after)),
  );
  return selectDrillTargets(earlierLocations).flatMap((before) =>
    drilledLocations
      .filter((after) => isSameLocation(before, after))
      .map((after) => ({
        before,
        after,
        outcome: selectOutcome(before.medianCents, after.medianCents),
      })),
  );
}

function selectOutcome(beforeCents: number, afterCents: number): LocationComparison['outcome'] {
  if (Math.abs(afterCents) < PITCH_TOLERANCE_CENTS) {
    return 'inTune';
  }
  if (Math.abs(beforeCents) >= PITCH_TOLERANCE_CENTS && beforeCents * afterCents < 0) {
    return 'overcorrected';
  }
  const improvementCents = Math.abs(beforeCents) - Math.abs(afterCents);
  if (Math.abs(improvementCents) < MIN_CHANGE_CENTS) {
    return 'unchanged';
  }
  return improvementCents > 0 ? 'closer' : 'further';
}
