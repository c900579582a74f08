import type { NoteResult } from '@/utils/assessment/types';
import { isOnTime } from '@/utils/assessment/verdict';
import { createNote } from '@/utils/music/score';

import { assessRecording } from '../../../test/support/audio/assessRecording';
import { applyCondition } from '../../support/conditions';
import { formatPercent, type TableRow } from '../../support/table';
import type { Cello, SourceNote } from './sourceNotes';
import { CONDITION } from './splicedTrials';

const WRITTEN_DURATIONS_SEC = [0.45, 0.6, 0.75];

/** Assesses each recorded bow stroke as two repeated notes, so that any second onset is false. */
export function countFalseOnsets({ name, sources }: Cello): TableRow {
  const results = sources.flatMap(assessAsRepeatedNotes);
  const timedResults = results.filter(({ onsetErrorMs }) => onsetErrorMs !== null);
  const offBeatResults = timedResults.filter((result) => !isOnTime(result));
  return {
    Cello: name,
    Trials: results.length,
    'False onset': formatPercent(timedResults.length, results.length),
    'Early or late': formatPercent(offBeatResults.length, results.length),
  };
}

function assessAsRepeatedNotes(source: SourceNote): NoteResult[] {
  const { samples, sampleRateHz } = applyCondition(source, CONDITION);
  const notes = [0, 1].map((startBeat) =>
    createNote({ midi: source.midi, startBeat, durationBeats: 1 }),
  );
  const options = { sampleRateHz, notes, firstBeatTimeSec: source.attackSec, latencySec: 0 };
  return WRITTEN_DURATIONS_SEC.map(
    (secondsPerQuarter) =>
      assessRecording(samples, { ...options, secondsPerQuarter }).noteResults[1],
  );
}
