import path from 'node:path';

import { createDraftScore, createIdeaScore } from '@/utils/arrangement/createIdeaScore';
import { arrangeHum } from '@/utils/hum/arrangeHum';
import { truncateTitle } from '@/utils/ideas/title';
import { createPitchTracker } from '@/utils/pitch/createPitchTracker';
import { transcribeMelody } from '@/utils/transcription/transcribeMelody';

import { readWav } from '../support/wav';

/** Reads the whole file, also past the screen's 30 s. `score` is null with too few notes. */
export function analyzeFile(filePath: string): object {
  const { samples, sampleRateHz } = readWav(filePath);
  const detectedNotes = transcribeMelody(createPitchTracker({ sampleRateHz }).pushSamples(samples));
  const melody = arrangeHum(detectedNotes);
  const title = truncateTitle(path.parse(filePath).name);
  return { detectedNotes, score: melody && createIdeaScore(createDraftScore(melody), { title }) };
}
