import { listLessons, loadLesson } from '@/services/catalog/lessonCatalog';
import { createExampleListener } from '@/utils/course/exampleListener';
import { getAttemptFeedback } from '@/utils/course/stepFeedback';
import { getSecondsPerQuarter } from '@/utils/music/bars';
import { DEFAULT_TUNING } from '@/utils/music/tuning';

import { synthesizePerformance } from '../../dev/audio/synthesizePerformance';
import { splitSignal } from '../support/audio/signals';

const SAMPLE_RATE_HZ = 16_000;
const BUFFER_SIZE = 768;

const playableSteps = listLessons()
  .flatMap((lesson) => loadLesson(lesson).steps)
  .filter((step) => step.example && !step.question);

test.each(playableSteps)('"Try it" accepts a correct performance of $title', ({ example }) => {
  const { score } = example;
  const processSamples = createExampleListener({
    sampleRateHz: SAMPLE_RATE_HZ,
    notes: score.notes,
    secondsPerQuarter: getSecondsPerQuarter(score.tempo, score.beatUnit),
  });
  const samples = synthesizePerformance(score, { sampleRateHz: SAMPLE_RATE_HZ });

  const feedbackSequence = splitSignal(samples, BUFFER_SIZE)
    .flatMap((buffer) => processSamples(buffer) ?? [])
    .map((attempt) => getAttemptFeedback(attempt, score, DEFAULT_TUNING));

  expect(feedbackSequence.filter(({ tone }) => tone === 'correction')).toEqual([]);
  expect(feedbackSequence.at(-1).title).toBe('In tune');
});
