import { listLessons, loadExerciseScore } from '@/services/catalog/lessonCatalog';
import { computeAccuracy } from '@/utils/assessment/accuracy';
import type { AssessorOptions } from '@/utils/assessment/assessor';
import { createNoteMatcher } from '@/utils/assessment/noteMatcher';
import type { NoteResult } from '@/utils/assessment/types';
import { getEndBeat, getSecondsPerQuarter } from '@/utils/music/bars';
import type { Note, Score } from '@/utils/music/types';

import { mixSamples } from '../../dev/audio/mixSamples';
import { createSeededRandom } from '../../dev/random';
import { assessRecording } from '../../test/support/audio/assessRecording';
import { generateSilence, splitSignal } from '../../test/support/audio/signals';
import { listRecordings } from '../support/recordings';
import { formatPercent, printTable, type TableRow } from '../support/table';
import { loadCellos, type SourceNote } from './practice/sourceNotes';
import {
  FIRST_BEAT_TIME_SEC,
  listNearbySources,
  renderNote,
  SPLICE_SAMPLE_RATE_HZ,
} from './practice/splicePerformance';

const BUFFER_SIZE = 2048;
const SEEDS = [1, 2, 3, 4];
const PLUCK_STYLE = { slurProbability: 0, releaseSec: 0.03 };
/** The length of the longest recording. */
const MAX_RING_SEC = 3;

interface PluckPlan {
  score: Score;
  sources: readonly SourceNote[];
  /** False lets each string ring until it is plucked again. */
  isDamped: boolean;
}

/** Assesses the plucked exercises, spliced from recorded pizzicato notes. */
export function printEvaluation(directory: string): void {
  const scores = listLessons()
    .map(loadExerciseScore)
    .filter(({ notes }) => notes.every(({ bow }) => bow === 'none'));
  const rows = loadCellos(listRecordings(directory), 'pizzicato').flatMap(({ name, sources }) =>
    scores
      .filter(({ notes }) => notes.every(({ midi }) => listNearbySources(sources, midi).length > 0))
      .flatMap((score) => [true, false].map((isDamped) => ({ score, sources, isDamped })))
      .map((plan) => ({ Cello: name, ...summarizePlan(plan) })),
  );
  printTable('Plucked exercises', rows);
}

function summarizePlan(plan: PluckPlan): TableRow {
  const { notes, tempo, beatUnit } = plan.score;
  const options = {
    sampleRateHz: SPLICE_SAMPLE_RATE_HZ,
    notes,
    secondsPerQuarter: getSecondsPerQuarter(tempo, beatUnit),
    firstBeatTimeSec: FIRST_BEAT_TIME_SEC,
    latencySec: 0,
  };
  const performances = SEEDS.map((seed) => splicePlucks(plan, seed));
  const noteResults = performances.flatMap(
    (samples) => assessRecording(samples, options).noteResults,
  );
  const matchedResults = performances.flatMap((samples) => matchNotes(samples, options));
  const accuracy = computeAccuracy(noteResults);
  return {
    Exercise: plan.score.title,
    Strings: plan.isDamped ? 'damped' : 'left ringing',
    Notes: noteResults.length,
    Unsure: formatPercent(accuracy.unsureCount, noteResults.length),
    'In tune': formatPercent(accuracy.inTuneCount, accuracy.assessedCount),
    'On time': formatPercent(accuracy.onTimeCount, accuracy.timedCount),
    'Followed in wait mode': formatPercent(matchedResults.length, noteResults.length),
    'In tune in wait mode': formatPercent(
      computeAccuracy(matchedResults).inTuneCount,
      matchedResults.length,
    ),
  };
}

function matchNotes(samples: Float32Array, options: AssessorOptions): NoteResult[] {
  const matcher = createNoteMatcher(options);
  return splitSignal(samples, BUFFER_SIZE).flatMap(
    (buffer) => matcher.pushSamples(buffer).noteResults,
  );
}

function splicePlucks({ score, sources, isDamped }: PluckPlan, seed: number): Float32Array {
  const { notes } = score;
  const getRandom = createSeededRandom(seed);
  const secondsPerQuarter = getSecondsPerQuarter(score.tempo, score.beatUnit);
  const getTimeSec = (beat: number): number => FIRST_BEAT_TIME_SEC + beat * secondsPerQuarter;
  const lastStartSec = getTimeSec(notes[notes.length - 1].startBeat);
  const samples = generateSilence(lastStartSec + MAX_RING_SEC, SPLICE_SAMPLE_RATE_HZ);

  for (const note of notes) {
    const startSec = getTimeSec(note.startBeat);
    const endSec = getTimeSec(isDamped ? getEndBeat(note) : findNextPluckBeat(notes, note));
    const tone = { midi: note.midi, durationSec: Math.min(endSec - startSec, MAX_RING_SEC) };
    const pluck = renderNote({ sources, style: PLUCK_STYLE }, tone, getRandom);
    mixSamples(samples, pluck, Math.round(startSec * SPLICE_SAMPLE_RATE_HZ));
  }
  return samples;
}

function findNextPluckBeat(notes: readonly Note[], { string, startBeat }: Note): number {
  const nextNote = notes.find((note) => note.string === string && note.startBeat > startBeat);
  return nextNote?.startBeat ?? Infinity;
}
