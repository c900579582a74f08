import path from 'node:path';

import type { PerformedNote } from '@/utils/arrangement/types';
import { MIN_HUM_NOTE_COUNT } from '@/utils/hum/limits';
import { computeMean } from '@/utils/math/statistics';
import { transcribeMelody } from '@/utils/transcription/transcribeMelody';

import {
  generateHumNotes,
  HUM_SAMPLE_RATE_HZ,
  synthesizeHum,
  trackPitch,
  type Voice,
} from '../../test/support/audio/hums';
import { applyCondition, CONDITIONS } from '../support/conditions';
import { listRecordings, readAnnotations, type Recording } from '../support/recordings';
import { decodeAudio } from '../support/sox';
import { printTable, type TableRow } from '../support/table';
import type { MonoAudio } from '../support/wav';
import { computeNoteF1 } from './humming/noteF1';

type ScoresByColumn = Record<string, number>;

const VOICES: Readonly<Record<string, Partial<Voice>>> = {
  'Clear and detached': {},
  '45 cents sharp, drifting 90 cents down': { offsetCents: 45, driftCents: -90 },
  'Scoops of 200 cents': { scoopCents: 200 },
  'Vibrato of ±50 cents': { vibratoCents: 50 },
  'Vibrato of ±100 cents': { vibratoCents: 100 },
  'Slurred, with 200 ms slides': { gapSec: 0, slideSec: 0.2 },
  'Slurred, with scoops, vibrato and drift': {
    gapSec: 0,
    slideSec: 0.12,
    scoopCents: 120,
    vibratoCents: 35,
    offsetCents: 30,
    driftCents: -60,
  },
};
const TUNE_COUNT = 12;
const TUNE_DURATION_SEC = 10;

export function printEvaluation(directory: string): void {
  const recordings = listRecordings(directory);
  printTable('Humming: note F1 on recordings, within a semitone', listRecordingRows(recordings));
  printTable('Humming: note F1 on synthesized voices, exact semitone', listVoiceRows());
  printTable('Humming: sounds that are no melody', listNoiseRows(recordings));
}

function listRecordingRows(recordings: readonly Recording[]): TableRow[] {
  const results = recordings.flatMap(({ kind, filePath, annotationPath }) =>
    kind === 'hum' && annotationPath
      ? { name: path.parse(filePath).name, scores: scoreRecording(filePath, annotationPath) }
      : [],
  );
  const rows = results.map(({ name, scores }) => createMeanRow(name, [scores]));
  const allScores = results.map(({ scores }) => scores);
  return rows.length > 0 ? [...rows, createMeanRow('Mean', allScores)] : [];
}

function scoreRecording(filePath: string, annotationPath: string): ScoresByColumn {
  const audio = decodeAudio(filePath);
  const expectedNotes = readAnnotations(annotationPath);
  return {
    unprocessed: computeNoteF1(transcribeAudio(audio), expectedNotes),
    ...scoreConditions(audio, (notes) => computeNoteF1(notes, expectedNotes)),
  };
}

function listVoiceRows(): TableRow[] {
  return Object.entries(VOICES).map(([name, voice]) => {
    const scores = Array.from({ length: TUNE_COUNT }, (_, seed) => {
      const expectedNotes = generateHumNotes(seed, TUNE_DURATION_SEC);
      const audio = {
        samples: synthesizeHum(expectedNotes, voice),
        sampleRateHz: HUM_SAMPLE_RATE_HZ,
      };
      return scoreConditions(audio, (notes) => computeNoteF1(notes, expectedNotes, 0));
    });
    return createMeanRow(name, scores);
  });
}

function listNoiseRows(recordings: readonly Recording[]): TableRow[] {
  const noises = recordings.filter(({ kind }) => kind === 'noise');
  if (noises.length === 0) return [];
  const acceptedNames = noises
    .filter(({ filePath }) => transcribeAudio(decodeAudio(filePath)).length >= MIN_HUM_NOTE_COUNT)
    .map(({ filePath }) => path.parse(filePath).name);
  return [{ Recordings: noises.length, 'Taken for a melody': acceptedNames.join(', ') || 'none' }];
}

function scoreConditions(
  audio: MonoAudio,
  scoreNotes: (notes: PerformedNote[]) => number,
): ScoresByColumn {
  return Object.fromEntries(
    Object.entries(CONDITIONS).map(([name, condition]) => [
      name,
      scoreNotes(transcribeAudio(applyCondition(audio, condition))),
    ]),
  );
}

function transcribeAudio({ samples, sampleRateHz }: MonoAudio): PerformedNote[] {
  return transcribeMelody(trackPitch(samples, sampleRateHz));
}

function createMeanRow(name: string, results: readonly ScoresByColumn[]): TableRow {
  const means = Object.keys(results[0]).map((column) => [
    column,
    computeMean(results.map((scores) => scores[column])).toFixed(3),
  ]);
  return { Input: name, ...Object.fromEntries(means) };
}
