import { PitchDetector } from 'pitchy';

import { groupBy } from '@/utils/math/groupBy';
import { convertHzToMidi, DEFAULT_TUNING } from '@/utils/music/tuning';
import { createPitchTracker, FRAME_DURATION_SEC } from '@/utils/pitch/createPitchTracker';
import { measureLevelDbfs } from '@/utils/pitch/level';
import { DEFAULT_CONFIDENCE_THRESHOLD } from '@/utils/pitch/thresholds';

import { applyCondition, CONDITIONS } from '../support/conditions';
import {
  type AnnotatedNote,
  listRecordings,
  readAnnotations,
  type Recording,
} from '../support/recordings';
import { decodeAudio } from '../support/sox';
import { formatPercent, printTable, type TableRow } from '../support/table';
import type { MonoAudio } from '../support/wav';

/** A note's frames count from this long after its onset, down to this far below its loudest. */
const ATTACK_SEC = 0.093;
const LEVEL_RANGE_DB = 12;
const MAX_ERROR_SEMITONES = 1;

type Outcome = 'correct' | 'gross' | 'unsure';

interface FrameOutcomes {
  tracker: Outcome;
  pitchy: Outcome;
}

interface ScoredFrame extends FrameOutcomes {
  source: string;
  condition: string;
}

export function printEvaluation(directory: string): void {
  const recordings = listRecordings(directory);
  const noteFrames = recordings.flatMap((recording) =>
    recording.midi === null
      ? []
      : scoreRecording(recording, [{ onsetSec: 0, offsetSec: Infinity, midi: recording.midi }]),
  );
  const phraseFrames = recordings.flatMap((recording) =>
    recording.annotationPath
      ? scoreRecording(recording, readAnnotations(recording.annotationPath))
      : [],
  );
  const getSourceLabel = (frame: ScoredFrame): string => `${frame.source}, ${frame.condition}`;
  printTable(
    'Pitch: single notes',
    summarizeFrames(noteFrames, (frame) => frame.condition),
  );
  printTable('Pitch: single notes by source', summarizeFrames(noteFrames, getSourceLabel));
  printTable('Pitch: annotated phrases', summarizeFrames(phraseFrames, getSourceLabel));
}

function scoreRecording({ filePath, source }: Recording, notes: AnnotatedNote[]): ScoredFrame[] {
  const audio = decodeAudio(filePath);
  return Object.entries(CONDITIONS).flatMap(([condition, settings]) =>
    scoreNotes(applyCondition(audio, settings), notes).map((outcomes) => ({
      ...outcomes,
      source,
      condition,
    })),
  );
}

/** Gives pitchy the same windows and the same confidence threshold as the tracker. */
function scoreNotes({ samples, sampleRateHz }: MonoAudio, notes: AnnotatedNote[]): FrameOutcomes[] {
  const windowSize = Math.round(FRAME_DURATION_SEC * sampleRateHz);
  const detector = PitchDetector.forFloat32Array(windowSize);
  const frames = createPitchTracker({ sampleRateHz })
    .pushSamples(samples)
    .map(({ timeSec, hz }) => {
      const start = Math.round(timeSec * sampleRateHz - windowSize / 2);
      const window = samples.subarray(start, start + windowSize);
      return { timeSec, hz, window, levelDbfs: measureLevelDbfs(window) };
    });

  return notes.flatMap(({ onsetSec, offsetSec, midi }) => {
    const noteFrames = frames.filter(({ timeSec }) => timeSec >= onsetSec && timeSec < offsetSec);
    const minLevelDbfs = Math.max(...noteFrames.map((frame) => frame.levelDbfs)) - LEVEL_RANGE_DB;
    return noteFrames
      .filter((frame) => frame.timeSec >= onsetSec + ATTACK_SEC && frame.levelDbfs >= minLevelDbfs)
      .map((frame) => {
        const [pitchyHz, clarity] = detector.findPitch(frame.window, sampleRateHz);
        return {
          tracker: classifyPitch(frame.hz, midi),
          pitchy: classifyPitch(clarity >= DEFAULT_CONFIDENCE_THRESHOLD ? pitchyHz : null, midi),
        };
      });
  });
}

function classifyPitch(hz: number | null, expectedMidi: number): Outcome {
  if (hz === null) return 'unsure';
  const errorSemitones = convertHzToMidi(hz, DEFAULT_TUNING.a4Hz) - expectedMidi;
  return Math.abs(errorSemitones) <= MAX_ERROR_SEMITONES ? 'correct' : 'gross';
}

function summarizeFrames(
  frames: ScoredFrame[],
  getLabel: (frame: ScoredFrame) => string,
): TableRow[] {
  return [...groupBy(frames, getLabel)].map(([label, group]) => {
    const formatRate = (detector: keyof FrameOutcomes, outcome: Outcome): string =>
      formatPercent(group.filter((frame) => frame[detector] === outcome).length, group.length, 2);
    return {
      Input: label,
      Frames: group.length,
      Correct: formatRate('tracker', 'correct'),
      'Gross errors': formatRate('tracker', 'gross'),
      'pitchy correct': formatRate('pitchy', 'correct'),
      'pitchy gross errors': formatRate('pitchy', 'gross'),
    };
  });
}
