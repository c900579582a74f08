import type { NoteResult } from '@/utils/assessment/types';
import { getSecondsPerQuarter } from '@/utils/music/bars';

import { assessRecording } from '../../../test/support/audio/assessRecording';
import { applyCondition, type Condition, CONDITIONS } from '../../support/conditions';
import type { Cello } from './sourceNotes';
import {
  type Fault,
  FIRST_BEAT_TIME_SEC,
  SPLICE_SAMPLE_RATE_HZ,
  splicePerformance,
  type SplicePlan,
  type SpliceStyle,
} from './splicePerformance';

export const STYLES: Record<string, SpliceStyle> = {
  'separate bows': { slurProbability: 0, releaseSec: 0.08 },
  slurred: { slurProbability: 0.75, releaseSec: 0.06 },
  'long releases': { slurProbability: 0.3, releaseSec: 0.25 },
  'fixed lengths': { slurProbability: 0.3, releaseSec: 0.06, heldFraction: 1 },
  detached: { slurProbability: 0, releaseSec: 0.1, heldFraction: 0.75 },
};

const RHYTHMS = [
  { tempoBpm: 60, durationsBeats: [0.5, 1, 1, 1.5] },
  { tempoBpm: 80, durationsBeats: [0.5, 1, 1, 2] },
  { tempoBpm: 100, durationsBeats: [0.5, 1, 1, 2] },
  { tempoBpm: 132, durationsBeats: [1, 1, 2] },
];

/** The phone condition after light reverberation. */
export const CONDITION: Condition = {
  ...CONDITIONS.phone,
  effects: `reverb 30 50 40 ${CONDITIONS.phone.effects}`,
};

/** One spliced note, its known fault and the app's result. */
export interface Trial {
  cello: string;
  style: string;
  tempo: string;
  fault: Fault;
  isRepeated: boolean;
  result: NoteResult;
}

/** Splices and assesses one melody for each cello, style and tempo. */
export function runSplicedTrials(cellos: readonly Cello[]): Trial[] {
  const trials: Trial[] = [];
  for (const { name: cello, sources } of cellos) {
    for (const [styleName, style] of Object.entries(STYLES)) {
      for (const rhythm of RHYTHMS) {
        const labels = { cello, style: styleName, tempo: `${rhythm.tempoBpm} BPM` };
        const plan = { sources, style, ...rhythm, seed: trials.length };
        trials.push(...assessPlan(plan).map((outcome) => ({ ...labels, ...outcome })));
      }
    }
  }
  return trials;
}

function assessPlan(plan: SplicePlan): Pick<Trial, 'fault' | 'isRepeated' | 'result'>[] {
  const { samples, notes, faults } = splicePerformance(plan);
  const audio = applyCondition({ samples, sampleRateHz: SPLICE_SAMPLE_RATE_HZ }, CONDITION);
  const { noteResults } = assessRecording(audio.samples, {
    sampleRateHz: audio.sampleRateHz,
    notes,
    secondsPerQuarter: getSecondsPerQuarter(plan.tempoBpm, 1),
    firstBeatTimeSec: FIRST_BEAT_TIME_SEC,
    latencySec: 0,
  });
  return noteResults.map((result, index) => ({
    fault: faults[index],
    isRepeated: notes[index].midi === notes[index - 1]?.midi,
    result,
  }));
}
