import { readFileSync } from 'node:fs';
import path from 'node:path';

import { array, number, object } from 'yup';

import { computeAccuracy } from '@/utils/assessment/accuracy';
import { getSecondsPerQuarter } from '@/utils/music/bars';
import { createNote } from '@/utils/music/score';

import { assessRecording } from '../../test/support/audio/assessRecording';
import { readWav } from '../support/wav';

const performanceSchema = object({
  tempo: number().required().positive(),
  firstBeatTimeSec: number().required(),
  notes: array(
    object({
      midi: number().required().integer(),
      startBeat: number().required(),
      durationBeats: number().required().positive(),
    }),
  ).required(),
});

/** Assesses NAME.wav against the notes in NAME.json. */
export function analyzeFile(filePath: string): object {
  const { dir, name } = path.parse(filePath);
  const { tempo, firstBeatTimeSec, notes } = performanceSchema.validateSync(
    JSON.parse(readFileSync(path.join(dir, `${name}.json`), 'utf8')),
  );
  const { samples, sampleRateHz } = readWav(filePath);
  const { noteResults } = assessRecording(samples, {
    sampleRateHz,
    notes: notes.map(createNote),
    secondsPerQuarter: getSecondsPerQuarter(tempo, 1),
    firstBeatTimeSec,
    // `firstBeatTimeSec` is measured in the recording, so it already includes any latency.
    latencySec: 0,
  });
  const { pitchAccuracy, timingAccuracy, unsureCount } = computeAccuracy(noteResults);
  return { noteResults, pitchAccuracy, timingAccuracy, unsureCount };
}
