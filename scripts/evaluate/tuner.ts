import { computeMedian } from '@/utils/math/statistics';
import { OPEN_STRING_MIDI } from '@/utils/music/tuning';

import { applyCondition, CONDITIONS } from '../support/conditions';
import { listRecordings, type Recording } from '../support/recordings';
import { applyEffects, decodeAudio } from '../support/sox';
import { formatPercent, printTable, type TableRow } from '../support/table';
import { listTunerReadings, type TimedReading } from '../support/tunerReadings';
import type { MonoAudio } from '../support/wav';

const FLAT_CENTS = 65;

export function printEvaluation(directory: string): void {
  const recordings = listRecordings(directory);
  const distractors = {
    noise: recordings.filter(({ kind }) => kind === 'noise'),
    speech: recordings.filter(({ kind }) => kind === 'speech'),
    singing: recordings.filter(({ kind }) => kind === 'hum'),
    'double stops': recordings.filter(({ articulation }) => articulation === 'double-stop'),
  };
  printTable(
    'Tuner: sounds that are not one string',
    Object.entries(distractors).flatMap(([sound, group]) => evaluateDistractors(sound, group)),
  );
  printTable(
    `Tuner: bowed notes, ${FLAT_CENTS} cents below an open string`,
    evaluateFlatStrings(recordings.filter(({ articulation }) => articulation === 'sustain')),
  );
  printTable(
    `Tuner: plucked notes, ${FLAT_CENTS} cents below an open string`,
    evaluateFlatStrings(recordings.filter(({ articulation }) => articulation === 'pizzicato')),
  );
}

/** Resamples a note to a flat open string. Returns null unless it is within a semitone of one. */
function createFlatString({ filePath, midi }: Recording): MonoAudio | null {
  if (midi === null) return null;
  const openMidi = Object.values(OPEN_STRING_MIDI).find((open) => Math.abs(open - midi) <= 1);
  if (openMidi === undefined) return null;
  const shiftCents = 100 * (openMidi - midi) - FLAT_CENTS;
  return applyEffects(decodeAudio(filePath), `gain -3 speed ${shiftCents}c`);
}

/** Returns one row per condition; `summarize` receives the readings of each clip. */
function summarizeConditions(
  clips: MonoAudio[],
  summarize: (readings: TimedReading[][]) => TableRow,
): TableRow[] {
  if (clips.length === 0) return [];
  return Object.entries(CONDITIONS).map(([name, condition]) => ({
    Condition: name,
    Files: clips.length,
    ...summarize(clips.map((clip) => listTunerReadings(applyCondition(clip, condition)))),
  }));
}

function evaluateDistractors(sound: string, recordings: Recording[]): TableRow[] {
  const clips = recordings.map(({ filePath }) => decodeAudio(filePath));
  const rows = summarizeConditions(clips, (readingsByClip) => {
    const readings = readingsByClip.flat();
    return {
      '"Turn peg up" frames': readings.filter(({ hint }) => hint === 'pegUp').length,
      'No instruction': formatPercent(
        readings.filter(({ cents }) => cents === null).length,
        readings.length,
      ),
    };
  });
  return rows.map((row) => ({ Sound: sound, ...row }));
}

function evaluateFlatStrings(recordings: Recording[]): TableRow[] {
  const clips = recordings.flatMap((recording) => createFlatString(recording) ?? []);
  return summarizeConditions(clips, (readingsByClip) => {
    const delaysSec = readingsByClip.flatMap(
      (readings) => readings.find(({ hint }) => hint === 'pegUp')?.timeSec ?? [],
    );
    return {
      'Files with "Turn peg up"': delaysSec.length,
      'Median delay': delaysSec.length > 0 ? `${computeMedian(delaysSec).toFixed(2)} s` : '–',
      'Longest delay': delaysSec.length > 0 ? `${Math.max(...delaysSec).toFixed(2)} s` : '–',
    };
  });
}
