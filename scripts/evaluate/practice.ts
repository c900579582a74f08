import { computeAccuracy } from '@/utils/assessment/accuracy';
import { isSameNote } from '@/utils/assessment/targetPitch';
import type { Verdict } from '@/utils/assessment/types';
import { isInTune } from '@/utils/assessment/verdict';
import { groupBy } from '@/utils/math/groupBy';
import { computeMedian } from '@/utils/math/statistics';
import { createNote } from '@/utils/music/score';

import { assessRecording } from '../../test/support/audio/assessRecording';
import { listRecordings, readAnnotations, type Recording } from '../support/recordings';
import { decodeAudio } from '../support/sox';
import { formatPercent, printTable, type TableRow } from '../support/table';
import { countFalseOnsets } from './practice/heldNotes';
import { assessOverRingingString, compareCaptures } from './practice/robustness';
import { loadCellos } from './practice/sourceNotes';
import { runSplicedTrials, type Trial } from './practice/splicedTrials';
import type { Fault } from './practice/splicePerformance';

const VERDICTS: Verdict[] = ['inTune', 'sharp', 'flat', 'early', 'late', 'missed', 'unsure'];

export function printEvaluation(directory: string): void {
  const recordings = listRecordings(directory);
  const cellos = loadCellos(recordings);
  printTable('Assessment of spliced performances', summarizeTrials(runSplicedTrials(cellos)));
  printTable('Held notes assessed as two repeated notes', cellos.map(countFalseOnsets));
  printTable('Exercise score of one performance, by capture', cellos.map(compareCaptures));
  printTable('Correct notes over a string ringing 6 dB lower', cellos.map(assessOverRingingString));
  printTable('Assessment of recorded phrases', recordings.flatMap(summarizePhrase));
}

function summarizeTrials(trials: readonly Trial[]): TableRow[] {
  const groupings = [
    () => 'all',
    (trial: Trial) => trial.cello,
    (trial: Trial) => trial.style,
    (trial: Trial) => trial.tempo,
    (trial: Trial) => (trial.isRepeated ? 'repeated pitch' : 'new pitch'),
  ];
  return groupings.flatMap((getLabel) =>
    [...groupBy(trials, getLabel)].map(([label, group]) => summarizeGroup(label, group)),
  );
}

function summarizeGroup(label: string, trials: readonly Trial[]): TableRow {
  const formatShare = (faults: Fault[], isCounted: (trial: Trial) => boolean): string => {
    const selectedTrials = trials.filter(({ fault }) => faults.includes(fault));
    return formatPercent(selectedTrials.filter(isCounted).length, selectedTrials.length);
  };
  const isUnsure = ({ result }: Trial): boolean => result.verdict === 'unsure';
  const isWrong = (trial: Trial): boolean => !isUnsure(trial) && trial.result.verdict !== 'inTune';
  const isNamed = ({ result, fault }: Trial): boolean => result.verdict === fault;
  return {
    Group: label,
    Notes: trials.length,
    'Correct: wrong': formatShare(['none'], isWrong),
    'Correct: unsure': formatShare(['none'], isUnsure),
    '25 cents named': formatShare(['sharp', 'flat'], isNamed),
    '150 ms named': formatShare(['early', 'late'], isNamed),
    '150 ms untimed': formatShare(['early', 'late'], ({ result }) => result.onsetErrorMs === null),
    'Semitone: in tune': formatShare(['semitone'], ({ result }) => isInTune(result)),
    'Silent: unsure': formatShare(['silent'], isUnsure),
  };
}

/** The annotation serves as the score, at one quarter note a second. */
function summarizePhrase({ kind, source, filePath, annotationPath }: Recording): TableRow[] {
  if (kind !== 'phrase' || annotationPath === null) return [];
  const { samples, sampleRateHz } = decodeAudio(filePath);
  const notes = readAnnotations(annotationPath).map(({ midi, onsetSec, offsetSec }) =>
    createNote({ midi, startBeat: onsetSec, durationBeats: offsetSec - onsetSec }),
  );
  const options = { sampleRateHz, notes, secondsPerQuarter: 1, firstBeatTimeSec: 0, latencySec: 0 };
  const { noteResults } = assessRecording(samples, options);
  const { onTimeCount, timedCount } = computeAccuracy(noteResults);
  const deviationsCents = noteResults.flatMap(({ centsOff }) => centsOff ?? []);
  const verdictCounts = VERDICTS.map((verdict) => [
    verdict,
    noteResults.filter((result) => result.verdict === verdict).length,
  ]);
  return [
    {
      Source: source,
      Notes: notes.length,
      ...Object.fromEntries(verdictCounts),
      'Other note': deviationsCents.filter((cents) => !isSameNote(cents, 0)).length,
      'Median cents': deviationsCents.length > 0 ? computeMedian(deviationsCents) : '–',
      'On time': formatPercent(onTimeCount, timedCount),
    },
  ];
}
