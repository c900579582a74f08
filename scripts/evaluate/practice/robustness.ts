import { computeExerciseScore } from '@/utils/assessment/accuracy';
import type { Verdict } from '@/utils/assessment/types';
import { createNote } from '@/utils/music/score';
import { OPEN_STRING_MIDI } from '@/utils/music/tuning';
import { convertDbToGain } from '@/utils/pitch/level';

import { createSeededRandom } from '../../../dev/random';
import { generateClicks } from '../../../test/support/audio/assessment';
import { assessRecording } from '../../../test/support/audio/assessRecording';
import {
  concatenateSignals,
  generateSilence,
  mixSignals,
  scaleToLevel,
} from '../../../test/support/audio/signals';
import { applyCondition, CONDITIONS } from '../../support/conditions';
import { formatPercent, type TableRow } from '../../support/table';
import type { Cello } from './sourceNotes';
import { CONDITION, STYLES } from './splicedTrials';
import {
  FIRST_BEAT_TIME_SEC,
  listNearbySources,
  renderNote,
  SPLICE_SAMPLE_RATE_HZ as sampleRateHz,
  splicePerformance,
} from './splicePerformance';

const STYLE = STYLES['separate bows'];
const COUNT_IN_TIMES_SEC = [0, 0.5];
const SECONDS_PER_QUARTER = 0.5;
const RINGING_INTERVALS_SEMITONES = [2, 5, 7, 9, 12];

interface Capture {
  gainDb?: number;
  bufferSize?: number;
  latencySec?: number;
  hasHeadphones?: boolean;
}

const CAPTURES: Record<string, Capture> = {
  Reference: {},
  '−12 dB': { gainDb: -12 },
  '+10 dB': { gainDb: 10 },
  'Buffer 256': { bufferSize: 256 },
  'Buffer 4800': { bufferSize: 4800 },
  '40 ms': { latencySec: 0.04 },
  '140 ms': { latencySec: 0.14 },
  '250 ms': { latencySec: 0.25 },
  '250 ms, headphones': { latencySec: 0.25, hasHeadphones: true },
};

/** Scores one spliced performance as different devices would capture it. */
export function compareCaptures({ name, sources }: Cello): TableRow {
  const plan = {
    sources,
    style: STYLE,
    tempoBpm: 60 / SECONDS_PER_QUARTER,
    durationsBeats: [1, 1, 2],
    seed: 1,
  };
  const { samples, notes } = splicePerformance(plan);
  const recording = applyCondition({ samples, sampleRateHz }, CONDITION).samples;
  const beatCount = Math.floor(samples.length / sampleRateHz / SECONDS_PER_QUARTER);
  const clicks = generateClicks(
    Array.from({ length: beatCount }, (_, beat) => beat * SECONDS_PER_QUARTER),
    sampleRateHz,
  );
  const options = {
    sampleRateHz,
    notes,
    secondsPerQuarter: SECONDS_PER_QUARTER,
    firstBeatTimeSec: FIRST_BEAT_TIME_SEC,
    countInClickTimesSec: COUNT_IN_TIMES_SEC,
  };

  function scoreCapture({
    gainDb = 0,
    bufferSize,
    latencySec = 0,
    hasHeadphones,
  }: Capture): string {
    const gain = convertDbToGain(gainDb);
    const input = concatenateSignals(
      generateSilence(latencySec, sampleRateHz),
      hasHeadphones ? recording : mixSignals(recording, clicks),
    ).map((sample) => sample * gain);
    const assessment = assessRecording(input, options, bufferSize);
    const score = computeExerciseScore({
      ...assessment,
      noteCount: notes.length,
      isSustained: false,
    });
    return score === null ? '–' : formatPercent(score, 1);
  }

  const scores = Object.entries(CAPTURES).map(([label, capture]) => [label, scoreCapture(capture)]);
  return { Cello: name, ...Object.fromEntries(scores) };
}

/** Plays several intervals above each open string while that string goes on sounding. */
export function assessOverRingingString(cello: Cello): TableRow {
  const isPlayable = (midi: number): boolean => listNearbySources(cello.sources, midi).length > 0;
  const verdicts = Object.values(OPEN_STRING_MIDI)
    .filter(isPlayable)
    .flatMap((openMidi) =>
      RINGING_INTERVALS_SEMITONES.map((interval) => openMidi + interval)
        .filter(isPlayable)
        .flatMap((midi) => assessInterval(cello, openMidi, midi)),
    );
  const inTuneCount = verdicts.filter((verdict) => verdict === 'inTune').length;
  const unsureCount = verdicts.filter((verdict) => verdict === 'unsure').length;
  return {
    Cello: cello.name,
    Notes: verdicts.length,
    'In tune': inTuneCount,
    Unsure: unsureCount,
    Wrong: verdicts.length - inTuneCount - unsureCount,
  };
}

function assessInterval({ sources }: Cello, openMidi: number, midi: number): Verdict[] {
  const durationSec = 0.7;
  const getRandom = createSeededRandom(midi);
  const plan = { sources, style: STYLE };
  const samples = mixSignals(
    scaleToLevel(
      renderNote(plan, { midi: openMidi, durationSec: 2 * durationSec }, getRandom),
      -30,
    ),
    concatenateSignals(
      generateSilence(durationSec, sampleRateHz),
      scaleToLevel(renderNote(plan, { midi, durationSec }, getRandom), -24),
    ),
  );
  const notes = [
    createNote({ midi: openMidi, startBeat: 0, durationBeats: 1 }),
    createNote({ midi, startBeat: 1, durationBeats: 1 }),
  ];
  const options = {
    sampleRateHz,
    notes,
    secondsPerQuarter: durationSec,
    firstBeatTimeSec: 0,
    latencySec: 0,
  };
  return [CONDITIONS.clean, CONDITION].map((condition) => {
    const recording = applyCondition({ samples, sampleRateHz }, condition).samples;
    return assessRecording(recording, options).noteResults[1].verdict;
  });
}
