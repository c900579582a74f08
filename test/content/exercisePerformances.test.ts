import { listLessons, loadExerciseScore } from '@/services/catalog/lessonCatalog';
import { computeExerciseScore } from '@/utils/assessment/accuracy';
import { getSecondsPerQuarter } from '@/utils/music/bars';

import {
  DEFAULT_SAMPLE_RATE_HZ,
  synthesizePerformance,
} from '../../dev/audio/synthesizePerformance';
import { assessRecording } from '../support/audio/assessRecording';

const FIRST_BEAT_TIME_SEC = 0.5;

test.each(listLessons())(
  'a correct performance of $exerciseScoreId scores at least 95%',
  (lesson) => {
    const score = loadExerciseScore(lesson);
    const isSustained = lesson.usesSustainedRule;
    const samples = synthesizePerformance(score, { firstBeatTimeSec: FIRST_BEAT_TIME_SEC });

    const { noteResults, timingMode } = assessRecording(samples, {
      sampleRateHz: DEFAULT_SAMPLE_RATE_HZ,
      notes: score.notes,
      secondsPerQuarter: getSecondsPerQuarter(score.tempo, score.beatUnit),
      firstBeatTimeSec: FIRST_BEAT_TIME_SEC,
      latencySec: 0,
      isSustained,
    });

    const attempt = { noteResults, timingMode, isSustained, noteCount: score.notes.length };
    expect(computeExerciseScore(attempt)).toBeGreaterThanOrEqual(0.95);
  },
);
